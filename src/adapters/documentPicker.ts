import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the owner cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers label CSV files with many MIME types, so the picker filters none.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
