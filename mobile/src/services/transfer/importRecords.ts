/** Adds imported records and their photos to the log, all or nothing, and takes them out again. */
import { listPhotoKeys } from '@/database/exports';
import {
  deleteImport,
  type ImportContent,
  type ImportSummary,
  insertImport,
  listKnownRecords,
} from '@/database/imports';
import { type Backup, readBackupPhoto } from '@/domain/import/backup';
import { type ImportedCatch, removeKnownRecords } from '@/domain/import/records';
import type { ByteSource } from '@/domain/import/zipArchive';
import { processInBatches, type ReportProgress, scaleProgress } from '@/domain/progress';

import type { CatchContext } from '../catches';
import { createPhotoKey, deletePhoto, getPhotoPath } from '../catchPhotos';
import type { FileStore } from '../types';

export interface ImportRequest extends ImportContent {
  /** Writes the photo that a catch's `photoKey` stands for to `path` in the file store. */
  copyPhoto?: (photoKey: string, path: string) => Promise<void>;
}

/** Copying a photo takes about as long as inserting this many records. */
const RECORDS_PER_PHOTO = 100;

/** Lists the photos that an import or its undoing has in hand, in case the OS ends the app. */
function getJournalPath(ownerId: string): string {
  return `${ownerId}/import-photos.json`;
}

async function writeJournal({ files, ownerId }: CatchContext, photoKeys: string[]): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(photoKeys));
  await files.writeBytes(getJournalPath(ownerId), bytes);
}

/** Deletes the photos in the journal that no catch refers to, and then the journal. */
export async function deleteUnusedImportPhotos(context: CatchContext): Promise<void> {
  const { database, files, ownerId } = context;
  const journalPath = getJournalPath(ownerId);
  if (!files.hasFile(journalPath)) return;
  const photoKeys: string[] = JSON.parse(
    new TextDecoder().decode(await files.readBytes(journalPath)),
  );
  const usedKeys = new Set(await listPhotoKeys(database));
  for (const photoKey of photoKeys) {
    if (!usedKeys.has(photoKey)) await deletePhoto(context, ownerId, photoKey);
  }
  await files.deleteFile(journalPath);
}

/** Each photo gets a new key, so an import never overwrites or deletes a photo of the log. */
async function copyPhotos(
  context: CatchContext,
  catches: ImportedCatch[],
  copyPhoto: NonNullable<ImportRequest['copyPhoto']>,
  reportProgress: ReportProgress,
): Promise<ImportedCatch[]> {
  const storedCatches = catches.map((record) => ({
    ...record,
    photoKey: record.photoKey === null ? null : createPhotoKey(context),
  }));
  const copies = storedCatches.flatMap(({ photoKey }, index) => {
    const sourceKey = catches[index].photoKey;
    return photoKey !== null && sourceKey !== null ? [{ sourceKey, photoKey }] : [];
  });
  await writeJournal(
    context,
    copies.map(({ photoKey }) => photoKey),
  );
  await processInBatches(copies, 1, reportProgress, ([{ sourceKey, photoKey }]) =>
    copyPhoto(sourceKey, getPhotoPath(context.ownerId, photoKey)),
  );
  return storedCatches;
}

/** Leaves out the records that the log already has. A failure or a cancellation changes nothing. */
export async function importRecords(
  context: CatchContext,
  request: ImportRequest,
  reportProgress: ReportProgress,
): Promise<ImportSummary> {
  const { copyPhoto } = request;
  const { catches, waypoints } = removeKnownRecords(
    request,
    await listKnownRecords(context.database),
  );
  const photoWork = RECORDS_PER_PHOTO * catches.filter(({ photoKey }) => photoKey !== null).length;
  const photoShare = photoWork / (photoWork + catches.length + waypoints.length + 1);
  try {
    // The files are stored first, so that no row ever refers to a missing photo.
    const storedCatches = copyPhoto
      ? await copyPhotos(context, catches, copyPhoto, scaleProgress(reportProgress, 0, photoShare))
      : catches;
    const content = { ...request, catches: storedCatches, waypoints };
    return await insertImport(context, content, scaleProgress(reportProgress, photoShare, 1));
  } finally {
    // The outcome stands if this fails: the journal stays, and the next start tries again.
    await deleteUnusedImportPhotos(context).catch(() => {});
  }
}

/** Deletes the records that the import added, on every phone of the account. */
export async function undoImport(context: CatchContext, importId: string): Promise<void> {
  const photoKeys = await deleteImport(context, importId);
  if (photoKeys.length === 0) return;
  await writeJournal(context, photoKeys);
  await deleteUnusedImportPhotos(context);
}

/** A catch whose photo is not in the archive is restored without one. */
export function createRestoreRequest(
  files: FileStore,
  sourceName: string,
  { createdAt, catches, waypoints, photoEntries }: Backup,
  source: ByteSource,
): ImportRequest {
  return {
    sourceName,
    backupTime: createdAt,
    waypoints,
    catches: catches.map((record) =>
      photoEntries.has(record.photoKey ?? '') ? record : { ...record, photoKey: null },
    ),
    async copyPhoto(photoKey, path) {
      const entry = photoEntries.get(photoKey);
      if (!entry) throw new Error(`The backup has no entry for photoKey "${photoKey}".`);
      await files.writeBytes(path, readBackupPhoto(source, entry));
    },
  };
}
