import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { nativeCamera } from './camera';
import { contentByUri } from './testing/fakeFileSystem';

const mockSavedUri = 'file:///cache/ImageManipulator/photo.jpg';
const mockResize = jest.fn();
jest.mock('expo-file-system', () => require('./testing/fakeFileSystem'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: mockSavedUri }) }),
    }),
  },
}));

beforeEach(() => {
  mockResize.mockClear();
  contentByUri.set(mockSavedUri, 'JPEG');
});

function buildResult(width: number, height: number) {
  return { canceled: false as const, assets: [{ uri: 'file:///cache/ImagePicker/photo.jpg', width, height }] };
}

it('measures the saved file', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(buildResult(4, 3));

  expect(await nativeCamera.capturePhoto('camera')).toEqual({ uri: mockSavedUri, sizeBytes: 4 });
});

it.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [1600, 1200, []],
])('limits the longer side of a %i by %i photo to 2,000 pixels', async (width, height, expectedCalls) => {
  jest.mocked(launchCameraAsync).mockResolvedValue(buildResult(width, height));

  await nativeCamera.capturePhoto('camera');

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCamera.capturePhoto('library')).toBeNull();
});

it('returns the photo of a capture that outlived the app', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(buildResult(4, 3));

  expect(await nativeCamera.takePendingPhoto()).toMatchObject({ uri: mockSavedUri });
});
