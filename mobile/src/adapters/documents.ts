import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { downloadFile } from './downloadFile';
import type { Documents } from './types';

/** Half an inch, in points. Android takes its margins from the CSS. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function shareTextFile(
  fileName: string,
  text: string,
  fileType: { mimeType: string; UTI: string },
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, fileType);
}

export const nativeDocuments: Documents = {
  shareCsv: (fileName, text) =>
    shareTextFile(fileName, text, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  shareJson: (fileName, text) => shareTextFile(fileName, text, { mimeType: 'application/json', UTI: 'public.json' }),

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareZip(fileName, source, { onProgress, signal }) {
    // An archive can have gigabytes, so only the latest one is kept.
    const directory = new Directory(Paths.cache, 'archives');
    directory.create({ overwrite: true });
    const file = await downloadFile(source, new File(directory, fileName), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
  async pickFile() {
    const { result: file } = await File.pickFileAsync({});
    return file && { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
