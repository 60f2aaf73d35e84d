import type { Sharing } from '@/adapters/sharing';

export interface SharedItem {
  fileName: string;
  /** The text, the CSV, or the HTML that a PDF is printed from. */
  content: string;
}

/** Passes each item to `onShare` in place of the share sheet. */
export function createFakeSharing(onShare: (item: SharedItem) => void): Sharing {
  return {
    shareText: async (content) => onShare({ fileName: 'message.txt', content }),
    async shareCsv(fileName, writeContent) {
      const parts: string[] = [];
      await writeContent((text) => parts.push(text));
      onShare({ fileName, content: parts.join('') });
    },
    sharePdf: async (fileName, content) => onShare({ fileName: `${fileName}.html`, content }),
  };
}
