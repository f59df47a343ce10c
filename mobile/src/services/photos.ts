import { AppError } from '@/domain/errors';
import type { Coordinates } from '@/domain/geo/geo';
import { readExifCaptureTime, readExifPosition } from '@/domain/photo/exif';
import { MAX_PHOTO_SIDE_PX, type Photo } from '@/domain/photo/photo';

import type { PickedImage, Services } from './types';

/** Consumes the original at `uri`, whose metadata can hold the exact position. */
async function createDownscaledJpeg({ imageProcessor }: Services, uri: string) {
  try {
    return await imageProcessor.createJpeg(uri, { maxSide: MAX_PHOTO_SIDE_PX });
  } catch (cause) {
    throw new AppError('photo_unreadable', { cause });
  } finally {
    // A failed cleanup of the cache must not lose the photo.
    await imageProcessor.deleteOriginal(uri).catch(() => undefined);
  }
}

/** Never asks for the permission and never waits for a fix. */
async function getKnownPosition({ location }: Services): Promise<Coordinates | null> {
  if ((await location.getPermission()) !== 'granted') return null;
  return location.getLastKnownPosition().catch(() => null);
}

export async function prepareCameraPhoto(services: Services, uri: string): Promise<Photo> {
  const [jpeg, position] = await Promise.all([
    createDownscaledJpeg(services, uri),
    getKnownPosition(services),
  ]);
  // An identified photo can be logged days later, when the editor offers this time.
  const localTime = new Date(services.clock.now()).toISOString().replace(/\.\d+Z$/, '');
  return { ...jpeg, source: 'camera', position, captureTime: { localTime, utcOffsetMinutes: 0 } };
}

export async function prepareGalleryPhoto(services: Services, image: PickedImage): Promise<Photo> {
  return {
    ...(await createDownscaledJpeg(services, image.uri)),
    source: 'gallery',
    position: readExifPosition(image.exif),
    captureTime: readExifCaptureTime(image.exif),
  };
}

/** Null when the user cancels. */
export async function pickGalleryPhoto(services: Services): Promise<Photo | null> {
  const image = await services.imagePicker.pickFromGallery();
  return image && prepareGalleryPhoto(services, image);
}
