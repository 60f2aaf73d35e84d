import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Writes a file's content by calling `append` for each part, so that it is never whole in memory. */
export type ContentWriter = (append: (text: string) => void) => Promise<void>;

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, writeContent: ContentWriter): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
}

// In points. The default paper is US Letter, and only Android takes margins from the HTML's @page.
const A4_PAGE = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };

/**
 * The receiving app may read a file after the share sheet closes, so the previous file is deleted
 * only when the next one is created.
 */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsv(fileName, writeContent) {
    const file = prepareSharedFile(fileName);
    file.create();
    await writeContent((text) => file.write(text, { append: true }));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
