/**
 * The photos that were submitted on this phone, newest first, with their results. A record is
 * stored before its request is sent, so that a lost reply can be fetched again with the same key.
 */
import { type CropRectangle, MAX_PHOTO_SIDE_PX, type Photo } from '@/domain/photo/photo';

import { defineAccountValue } from '../accounts/accountStorage';
import type { Schemas } from '../api/client';
import type { FileStore, Services } from '../types';

/** Two premium quotas. */
export const MAX_RECORD_COUNT = 50;

export type IdentificationResult = Omit<Schemas['Identification'], 'quota'>;

export interface IdentificationRecord {
  id: string;
  /** Of the whole photo, whatever its crop. One digest has at most one record. */
  photoDigest: string;
  idempotencyKey: string;
  /** Holds the whole photo, which the catch gets, and the crop, which the server gets. */
  directoryPath: string;
  photo: Omit<Photo, 'uri'>;
  createdAt: number;
  /** The catch that has this photo. It may have been deleted since. */
  catchId?: string;
  /** Null until a reply has arrived. */
  result: IdentificationResult | null;
}

export type HistoryContext = Pick<Services, 'files' | 'imageProcessor' | 'random' | 'clock'> & {
  ownerId: string;
};

/** Format 1 stored only the last submitted photo, until its result had been shown. */
type AttemptV1 = Pick<
  IdentificationRecord,
  'idempotencyKey' | 'directoryPath' | 'photo' | 'catchId'
>;

const storedRecords = defineAccountValue<IdentificationRecord[]>('identifications.v2');
const storedAttemptV1 = defineAccountValue<AttemptV1>('identificationAttempt.v1');

export function getCropPath({ directoryPath }: { directoryPath: string }): string {
  return `${directoryPath}/crop.jpg`;
}

function getWholePhotoPath({ directoryPath }: { directoryPath: string }): string {
  return `${directoryPath}/photo.jpg`;
}

function getHistoryPath(ownerId: string): string {
  return `${ownerId}/identification`;
}

export function getWholePhoto(files: FileStore, record: IdentificationRecord): Photo {
  const uri = files.getUri(getWholePhotoPath(record));
  return { ...record.photo, uri, digest: record.photoDigest };
}

export function isFailed(record: IdentificationRecord): boolean {
  return record.result?.status === 'failed';
}

async function migrateAttemptV1(context: HistoryContext): Promise<IdentificationRecord[]> {
  const { files, clock, ownerId } = context;
  const attempt = await storedAttemptV1.read(ownerId);
  if (!attempt || !files.hasFile(getWholePhotoPath(attempt))) {
    // Format 1 also kept the files of an attempt whose result had been shown.
    await files.deleteDirectory(getHistoryPath(ownerId));
    return [];
  }
  const photoDigest = await files.computeDigest(files.getUri(getWholePhotoPath(attempt)));
  const id = attempt.idempotencyKey;
  return [{ ...attempt, id, photoDigest, createdAt: clock.now(), result: null }];
}

export async function loadHistory(context: HistoryContext): Promise<IdentificationRecord[]> {
  const records = await storedRecords.read(context.ownerId);
  if (records) return records;
  const migratedRecords = await migrateAttemptV1(context);
  await storedRecords.write(context.ownerId, migratedRecords);
  await storedAttemptV1.remove(context.ownerId);
  return migratedRecords;
}

/** Stores what `update` returns, and deletes the files of the records that it left out. */
async function updateHistory(
  context: HistoryContext,
  update: (records: IdentificationRecord[]) => IdentificationRecord[],
): Promise<void> {
  const oldRecords = await loadHistory(context);
  const newRecords = update(oldRecords);
  await storedRecords.write(context.ownerId, newRecords);
  for (const { id, directoryPath } of oldRecords) {
    const isKept = newRecords.some((record) => record.id === id);
    if (!isKept) await context.files.deleteDirectory(directoryPath);
  }
}

export interface PhotoSubmission {
  photo: Photo;
  photoDigest: string;
  crop: CropRectangle;
  catchId?: string;
}

/**
 * Resolves to the id of the photo's record. A photo that has matches keeps its record; any other
 * gets a new one with this crop, under the same idempotency key as before.
 */
export async function addRecord(
  context: HistoryContext,
  { photo: { uri, ...photo }, photoDigest, crop, catchId }: PhotoSubmission,
): Promise<string> {
  const { files, imageProcessor, random, clock, ownerId } = context;
  const history = await loadHistory(context);
  const earlierRecord = history.find((record) => record.photoDigest === photoDigest);
  if (earlierRecord?.result?.status === 'done') {
    if (catchId !== undefined) await linkCatch(context, { photoDigest, catchId });
    return earlierRecord.id;
  }

  const id = random.createUuid();
  const newRecord: IdentificationRecord = {
    id,
    photoDigest,
    // The digest lets the server recognize the photo from another phone, or without its record.
    idempotencyKey: earlierRecord?.idempotencyKey ?? `photo-${photoDigest}`,
    directoryPath: `${getHistoryPath(ownerId)}/${id}`,
    photo,
    createdAt: clock.now(),
    catchId: catchId ?? earlierRecord?.catchId,
    result: null,
  };
  const croppedJpeg = await imageProcessor.createJpeg(uri, { crop, maxSide: MAX_PHOTO_SIDE_PX });
  await files.importFile(uri, getWholePhotoPath(newRecord));
  await files.importFile(croppedJpeg.uri, getCropPath(newRecord));
  await updateHistory(context, (records) => {
    const otherRecords = records.filter(
      (record) => record.photoDigest !== photoDigest && !isFailed(record),
    );
    return [newRecord, ...otherRecords].slice(0, MAX_RECORD_COUNT);
  });
  return id;
}

export function saveResult(
  context: HistoryContext,
  { id, result }: { id: string; result: IdentificationResult },
): Promise<void> {
  return updateHistory(context, (records) =>
    records.map((record) => (record.id === id ? { ...record, result } : record)),
  );
}

export function linkCatch(
  context: HistoryContext,
  { photoDigest, catchId }: { photoDigest: string; catchId: string },
): Promise<void> {
  return updateHistory(context, (records) =>
    records.map((record) => (record.photoDigest === photoDigest ? { ...record, catchId } : record)),
  );
}

export function removeRecord(context: HistoryContext, id: string): Promise<void> {
  return updateHistory(context, (records) => records.filter((record) => record.id !== id));
}
