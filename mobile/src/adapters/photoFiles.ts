import { File, Paths } from 'expo-file-system';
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

  resolveRemoteSource: async (source) => source,
};
