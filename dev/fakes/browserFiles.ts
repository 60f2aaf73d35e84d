import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/adapters/documentPicker';

import type { SharedItem } from './fakeSharing';

export function downloadSharedItem({ fileName, content }: SharedItem): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
