import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Camera, CapturedPhoto } from './types';

/** Enough to read a receipt, at a tenth of a full-size photo's bytes. */
const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

/** Writing the image again also removes its metadata, which can contain a position. */
async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<CapturedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS)
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, sizeBytes: new File(saved.uri).size };
}

async function readPhoto({ assets }: ImagePicker.ImagePickerResult): Promise<CapturedPhoto | null> {
  return assets?.[0] ? resizePhoto(assets[0]) : null;
}

export const nativeCamera: Camera = {
  async capturePhoto(source) {
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return readPhoto(await launchPicker(OPTIONS));
  },
  async takePendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return null;
    if ('code' in result) throw new Error(`the pending capture failed with ${result.code}: ${result.message}`);
    return readPhoto(result);
  },
};
