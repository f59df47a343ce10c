/**
 * An attempt is one submitted photo with its idempotency key. It stays on the phone until its
 * result has been shown, so that a reply lost to a timeout or a restart is not paid for twice.
 */
import { type CropRectangle, MAX_PHOTO_SIDE_PX, type Photo } from '@/domain/photo/photo';

import { defineAccountValue } from './accounts/accountStorage';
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

const unfinishedAttempt = defineAccountValue<IdentificationAttempt>('identificationAttempt.v1');

function getCropPath(attempt: IdentificationAttempt): string {
  return `${attempt.directoryPath}/crop.jpg`;
}

function getWholePhotoPath(attempt: IdentificationAttempt): string {
  return `${attempt.directoryPath}/photo.jpg`;
}

export function getAttemptPhoto(files: FileStore, attempt: IdentificationAttempt): Photo {
  return { ...attempt.photo, uri: files.getUri(getWholePhotoPath(attempt)) };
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
  await unfinishedAttempt.remove(ownerId);
  await files.deleteDirectory(parentPath);
  await files.importFile(uri, getWholePhotoPath(attempt));
  await files.importFile(croppedJpeg.uri, getCropPath(attempt));
  await unfinishedAttempt.write(ownerId, attempt);
  return attempt;
}

export function loadUnfinishedAttempt(ownerId: string): Promise<IdentificationAttempt | null> {
  return unfinishedAttempt.read(ownerId);
}

/** Leaves a newer attempt in place. */
export async function finishAttempt(
  ownerId: string,
  attempt: IdentificationAttempt,
): Promise<void> {
  const storedAttempt = await loadUnfinishedAttempt(ownerId);
  if (storedAttempt?.idempotencyKey === attempt.idempotencyKey)
    await unfinishedAttempt.remove(ownerId);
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
