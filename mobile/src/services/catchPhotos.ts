import type { Photo } from '@/domain/photo/photo';

import type { Services } from './types';

/** Fills a row's 84 pt thumbnail at three pixels a point, in portrait too. */
const THUMBNAIL_SIDE_PX = 340;

export type PhotoSize = 'full' | 'thumbnail';

/** Relative to the file store, whose base directory can change. */
export function getPhotoPath(ownerId: string, photoKey: string, size: PhotoSize = 'full'): string {
  return `${ownerId}/${size === 'full' ? 'photos' : 'thumbnails'}/${photoKey}`;
}

export function createPhotoKey({ random }: Pick<Services, 'random'>): string {
  return `${random.createUuid()}.jpg`;
}

/** Copies `photo` to permanent storage and resolves to its new key. */
export async function storePhoto(
  { files, random }: Pick<Services, 'files' | 'random'>,
  ownerId: string,
  photo: Photo,
): Promise<string> {
  const photoKey = createPhotoKey({ random });
  await files.importFile(photo.uri, getPhotoPath(ownerId, photoKey));
  return photoKey;
}

export async function createThumbnail(
  { files, imageProcessor }: Pick<Services, 'files' | 'imageProcessor'>,
  ownerId: string,
  photoKey: string,
): Promise<void> {
  const photoUri = files.getUri(getPhotoPath(ownerId, photoKey));
  const { uri } = await imageProcessor.createJpeg(photoUri, { maxSide: THUMBNAIL_SIDE_PX });
  await files.importFile(uri, getPhotoPath(ownerId, photoKey, 'thumbnail'));
}

export async function deletePhoto(
  { files }: Pick<Services, 'files'>,
  ownerId: string,
  photoKey: string,
): Promise<void> {
  await files.deleteFile(getPhotoPath(ownerId, photoKey));
  await files.deleteFile(getPhotoPath(ownerId, photoKey, 'thumbnail'));
}
