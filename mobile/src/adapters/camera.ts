import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { Camera } from './types';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // Recompresses a JPEG, which keeps a phone photo far below the size limit.
  quality: 0.6,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const nativeCamera: Camera = {
  async capturePhoto(source) {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(OPTIONS)
      : ImagePicker.launchImageLibraryAsync(OPTIONS));
    const uri = assets?.[0]?.uri;
    return uri ? { uri, sizeBytes: new File(uri).size } : null;
  },
};
