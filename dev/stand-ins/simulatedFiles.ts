import { MAX_PHOTO_BYTES } from '@dutyline/core';
import { decodeBase64, encodeBase64 } from '@dutyline/mobile/src/adapters/bluetooth/base64';
import type { Camera, CapturedPhoto, Documents, PhotoFiles } from '@dutyline/mobile/src/adapters/types';
import type { AxiosInstance } from 'axios';
import { buildFileForm } from '../api/testRecords';
import samplePhoto from '../samples/photo.json';
import type { Simulation } from './Simulation';

const SAMPLE_PHOTO_URI = `data:image/jpeg;base64,${samplePhoto.base64}`;

export function buildSamplePhotoForm(): FormData {
  return buildFileForm(decodeBase64(samplePhoto.base64), 'image/jpeg');
}

/** Every photo is the same drawing of a cut tire. */
export function createSimulatedCamera({ store }: Simulation): Camera {
  const readPhoto = (): CapturedPhoto => ({
    uri: SAMPLE_PHOTO_URI,
    sizeBytes: store.getState().takesOversizedPhotos ? MAX_PHOTO_BYTES + 1 : samplePhoto.base64.length,
  });
  return {
    async capturePhoto() {
      if (!store.getState().endsAppBehindCamera) return readPhoto();
      store.setState({ hasPendingPhoto: true });
      return new Promise(() => undefined);
    },
    async takePendingPhoto() {
      if (!store.getState().hasPendingPhoto) return null;
      store.setState({ hasPendingPhoto: false });
      return readPhoto();
    },
  };
}

export function createSimulatedPhotoFiles({ store }: Simulation, httpClient: AxiosInstance): PhotoFiles {
  return {
    importPhoto: async (_uri, key) => store.setState(({ photoKeys }) => ({ photoKeys: [...photoKeys, key] })),
    findPhotoUri: (key) => (store.getState().photoKeys.includes(key) ? SAMPLE_PHOTO_URI : null),
    deletePhoto: (key) =>
      store.setState(({ photoKeys }) => ({ photoKeys: photoKeys.filter((otherKey) => otherKey !== key) })),
    buildUploadForm: buildSamplePhotoForm,
    async readDataUri(key, { uri, headers }) {
      if (store.getState().photoKeys.includes(key)) return SAMPLE_PHOTO_URI;
      const { data } = await httpClient.get(uri, { headers, responseType: 'arraybuffer' });
      return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(data))}`;
    },
    // A browser's image and video elements cannot send the Authorization header.
    resolveRemoteSource: async ({ uri, headers }) => ({
      uri: URL.createObjectURL((await httpClient.get(uri, { headers, responseType: 'blob' })).data),
    }),
  };
}

export function createSimulatedDocuments(simulation: Simulation): Documents {
  const shareFile = async (name: string, text: string): Promise<void> => {
    simulation.sharedFiles.push({ name, text });
  };
  return {
    shareCsv: shareFile,
    shareJson: shareFile,
    sharePdf: shareFile,
    shareZip: (name, { uri }) => shareFile(name, uri),
    async pickFile() {
      const text = simulation.pickedFileText;
      return text === null
        ? null
        : { name: 'picked.csv', sizeBytes: text.length, readBytes: async () => new TextEncoder().encode(text) };
    },
  };
}
