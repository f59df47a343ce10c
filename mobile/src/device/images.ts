import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { fitWithin, JPEG_QUALITY } from '@/domain/photo/photo';
import type { ImagePicker, ImageProcessor, PickedImage } from '@/services/types';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };

function toPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}

function toPickedImage(result: ImagePickerResult): PickedImage | null {
  return toPickedImages(result)[0] ?? null;
}

export const deviceImagePicker: ImagePicker = {
  pickFromGallery: async () => toPickedImage(await launchImageLibraryAsync(PICKER_OPTIONS)),
  pickManyFromGallery: async () =>
    toPickedImages(
      await launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: true }),
    ),
  takeWithSystemCamera: async () => toPickedImage(await launchCameraAsync(PICKER_OPTIONS)),
  async getPendingImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImage(result) : null;
  },
};

export const deviceImageProcessor: ImageProcessor = {
  async createJpeg(uri, { maxSide, crop }) {
    // Each holds a bitmap in native memory until it is released.
    const nativeObjects: { release(): void }[] = [];
    try {
      // The manipulator would decode at full size, which takes 200 MB for 50 megapixels.
      const uprightImage = await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide });
      nativeObjects.push(uprightImage);
      const context = ImageManipulator.manipulate(uprightImage);
      nativeObjects.push(context);
      if (crop) context.crop(crop);
      // Only a rendered image reports its size in pixels; `uprightImage` reports points.
      const croppedImage = await context.renderAsync();
      nativeObjects.push(croppedImage);
      const resizedImage = await context.resize(fitWithin(croppedImage, maxSide)).renderAsync();
      nativeObjects.push(resizedImage);
      const jpeg = await resizedImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
  async deleteOriginal(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
    // On iOS, `Image.loadAsync` keeps a copy of the original file in this cache.
    await Image.clearDiskCache();
  },
};
