/**
 * An attempt is one submitted photo with its idempotency key. It stays on the phone until its
 * result has been shown, so that a reply lost to a timeout or a restart is not paid for twice.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { type CropRectangle, MAX_PHOTO_SIDE_PX, type Photo } from '@/domain/photo';

import { type ApiClient, getResponseData, type Schemas } from './api/client';
import type { FileStore, Services } from './types';

export type Identification = Schemas['Identification'];

export interface IdentificationAttempt {
  idempotencyKey: string;
  /** Holds the whole photo, which the catch gets, and the crop, which the server gets. */
  directoryPath: string;
  photo: Omit<Photo, 'uri'>;
  /** The logged catch that is being identified, if any. */
  catchId?: string;
}

function getStorageKey(ownerId: string): string {
  return `creel.${ownerId}.identification-attempt.v1`;
}

function getCropPath(attempt: IdentificationAttempt): string {
  return `${attempt.directoryPath}/crop.jpg`;
}

function getPhotoPath(attempt: IdentificationAttempt): string {
  return `${attempt.directoryPath}/photo.jpg`;
}

export function getAttemptPhoto(files: FileStore, attempt: IdentificationAttempt): Photo {
  return { ...attempt.photo, uri: files.getUri(getPhotoPath(attempt)) };
}

export function getAttemptCropUri(files: FileStore, attempt: IdentificationAttempt): string {
  return files.getUri(getCropPath(attempt));
}

/** Replaces the owner's earlier attempt and its files. */
export async function createAttempt(
  { files, imageProcessor, random }: Services,
  ownerId: string,
  {
    photo: { uri, ...photo },
    crop,
    catchId,
  }: { photo: Photo; crop: CropRectangle; catchId?: string },
): Promise<IdentificationAttempt> {
  const idempotencyKey = random.createUuid();
  const parentPath = `${ownerId}/identification`;
  const attempt = {
    idempotencyKey,
    directoryPath: `${parentPath}/${idempotencyKey}`,
    photo,
    catchId,
  };
  const croppedJpeg = await imageProcessor.createJpeg(uri, { crop, maxSide: MAX_PHOTO_SIDE_PX });
  await AsyncStorage.removeItem(getStorageKey(ownerId));
  await files.deleteDirectory(parentPath);
  await files.importFile(uri, getPhotoPath(attempt));
  await files.importFile(croppedJpeg.uri, getCropPath(attempt));
  await AsyncStorage.setItem(getStorageKey(ownerId), JSON.stringify(attempt));
  return attempt;
}

export async function loadUnfinishedAttempt(
  ownerId: string,
): Promise<IdentificationAttempt | null> {
  return JSON.parse((await AsyncStorage.getItem(getStorageKey(ownerId))) ?? 'null');
}

/** Leaves a newer attempt in place. */
export async function finishAttempt(
  ownerId: string,
  attempt: IdentificationAttempt,
): Promise<void> {
  const storedAttempt = await loadUnfinishedAttempt(ownerId);
  if (storedAttempt?.idempotencyKey === attempt.idempotencyKey)
    await AsyncStorage.removeItem(getStorageKey(ownerId));
}

export function submitAttempt(
  api: ApiClient,
  files: FileStore,
  attempt: IdentificationAttempt,
): Promise<Identification> {
  const form = new FormData();
  form.append('photo', files.getUploadPart(getCropPath(attempt)));
  const { position } = attempt.photo;
  if (position) {
    // One decimal is about 11 km: enough to favour local species, too coarse to reveal a spot.
    form.append('lat', position.lat.toFixed(1));
    form.append('lon', position.lon.toFixed(1));
  }
  return getResponseData(
    api.POST('/identify', {
      params: { header: { 'Idempotency-Key': attempt.idempotencyKey } },
      // The generated type describes the parts; openapi-fetch sends FormData as it is.
      body: form as unknown as { photo: string },
    }),
  );
}
