import { File, Paths } from 'expo-file-system';
import { downloadFile } from './downloadFile';
import type { PhotoFiles } from './types';

// The document directory, because the system can empty the picker's cache before the upload.
function getPhotoFile(key: string): File {
  return new File(Paths.document, `${key}.jpg`);
}

export const nativePhotoFiles: PhotoFiles = {
  importPhoto: (uri, key) => new File(uri).copy(getPhotoFile(key)),

  findPhotoUri: (key) => (getPhotoFile(key).exists ? getPhotoFile(key).uri : null),

  deletePhoto(key) {
    if (getPhotoFile(key).exists) getPhotoFile(key).delete();
  },

  buildUploadForm(key) {
    // React Native streams a part that names a file by `uri`. The DOM type of FormData does not know that form.
    const part: object = { uri: getPhotoFile(key).uri, name: `${key}.jpg`, type: 'image/jpeg' };
    const form = new FormData();
    form.append('file', part as Blob);
    return form;
  },

  async readDataUri(key, source) {
    const file = getPhotoFile(key).exists
      ? getPhotoFile(key)
      : await downloadFile(source, new File(Paths.cache, 'downloaded-photo'));
    return `data:image/jpeg;base64,${await file.base64()}`;
  },
  resolveRemoteSource: async (source) => source,
};
