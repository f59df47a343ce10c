import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { fitWithin, JPEG_QUALITY } from '@/domain/photo/photo';
import type { ImagePicker, ImageProcessor, PickedImage } from '@/services/types';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };

function toPickedImage(result: ImagePickerResult): PickedImage | null {
  if (result.canceled) return null;
  return { uri: result.assets[0].uri, exif: result.assets[0].exif ?? {} };
}

export const deviceImagePicker: ImagePicker = {
  pickFromGallery: async () => toPickedImage(await launchImageLibraryAsync(PICKER_OPTIONS)),
  takeWithSystemCamera: async () => toPickedImage(await launchCameraAsync(PICKER_OPTIONS)),
};

export const deviceImageProcessor: ImageProcessor = {
  async createJpeg(uri, { maxSide, crop }) {
    const context = ImageManipulator.manipulate(uri);
    if (crop) context.crop(crop);
    // Rendering applies the EXIF rotation, so only this image knows the upright size.
    const uprightImage = await context.renderAsync();
    const resizedImage = await context.resize(fitWithin(uprightImage, maxSide)).renderAsync();
    const jpeg = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A full-size bitmap holds about 50 MB of native memory until it is released.
    [context, uprightImage, resizedImage].forEach((nativeObject) => nativeObject.release());
    return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
  },
};
