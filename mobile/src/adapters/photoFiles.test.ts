import { nativePhotoFiles } from './photoFiles';
import { contentByUri } from './testing/fakeFileSystem';

jest.mock('expo-file-system', () => require('./testing/fakeFileSystem'));

const PICKED_URI = 'file:///cache/ImagePicker/picked.jpg';

beforeEach(async () => {
  contentByUri.clear();
  contentByUri.set(PICKED_URI, 'JPEG');
  await nativePhotoFiles.importPhoto(PICKED_URI, 'key');
});

it('keeps an imported photo after the system empties the cache', () => {
  contentByUri.delete(PICKED_URI);

  expect(nativePhotoFiles.findPhotoUri('key')).toBe('file:///documents/key.jpg');
});

it('has no URI for a deleted photo', () => {
  nativePhotoFiles.deletePhoto('key');

  expect(nativePhotoFiles.findPhotoUri('key')).toBeNull();
});

it('ignores the deletion of a missing photo', () => {
  expect(() => nativePhotoFiles.deletePhoto('missing')).not.toThrow();
});

it('builds a file part with the uri, name and type that React Native requires', () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');

  nativePhotoFiles.buildUploadForm('key');

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/key.jpg',
    name: 'key.jpg',
    type: 'image/jpeg',
  });
});

describe('readDataUri', () => {
  const source = { uri: 'https://dutyline.example/media/other', headers: {} };

  it('reads a photo of this phone without a download', async () => {
    expect(await nativePhotoFiles.readDataUri('key', source)).toBe(`data:image/jpeg;base64,${btoa('JPEG')}`);
  });

  it('downloads a photo of another phone', async () => {
    contentByUri.set(source.uri, 'REMOTE');

    expect(await nativePhotoFiles.readDataUri('other', source)).toBe(`data:image/jpeg;base64,${btoa('REMOTE')}`);
  });
});
