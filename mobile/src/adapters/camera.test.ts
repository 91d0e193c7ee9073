import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { nativeCamera } from './camera';
import { contentByUri } from './testing/fakeFileSystem';

jest.mock('expo-file-system', () => require('./testing/fakeFileSystem'));
jest.mock('expo-image-picker');

it('measures the file, because fileSize is optional in the result', async () => {
  const uri = 'file:///cache/ImagePicker/photo.jpg';
  contentByUri.set(uri, 'JPEG');
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [{ uri, width: 4, height: 3 }] });

  expect(await nativeCamera.capturePhoto('camera')).toEqual({ uri, sizeBytes: 4 });
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCamera.capturePhoto('library')).toBeNull();
});
