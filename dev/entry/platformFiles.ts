import { nativeCamera } from '@dutyline/mobile/src/adapters/camera';
import { nativeDocuments } from '@dutyline/mobile/src/adapters/documents';
import { nativePhotoFiles } from '@dutyline/mobile/src/adapters/photoFiles';
import type { AppAdapters, Documents } from '@dutyline/mobile/src/adapters/types';
import axios from 'axios';
import { Platform } from 'react-native';

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** A download stands in for the share sheet, and a PDF is saved as the HTML that a phone would print. */
const browserDocuments: Documents = {
  shareCsv: async (fileName, text) => downloadFile(fileName, text),
  shareJson: async (fileName, text) => downloadFile(fileName, text),
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
  async shareZip(fileName, { uri, headers }, { onProgress, signal }) {
    const { data } = await axios.get(uri, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    downloadFile(fileName, data);
  },
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
      : null;
  },
};

/** Returns the browser's file dialogs or, in a development build, the phone's own camera and files. */
export function createPlatformFiles(): Partial<AppAdapters> {
  return Platform.OS === 'web'
    ? { documents: browserDocuments }
    : { documents: nativeDocuments, camera: nativeCamera, photoFiles: nativePhotoFiles };
}
