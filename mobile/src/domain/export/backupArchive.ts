import { Zip, ZipPassThrough } from 'fflate';

import { AppError } from '../errors';
import {
  BACKUP_LOG_NAME,
  BACKUP_VERSION,
  type BackupLine,
  getBackupPhotoName,
} from '../import/backup';
import type { ImportedRecords } from '../import/records';
import { processInBatches, type ReportProgress, scaleProgress } from '../progress';

/** The limits of a ZIP file without the ZIP64 extension, which fflate does not write. */
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const MAX_ENTRY_COUNT = 2 ** 16 - 1;
const LINE_BATCH_SIZE = 500;

export interface BackupContent extends ImportedRecords {
  createdAt: number;
  /** The photos to include; `readPhoto` is called once for each, one at a time. */
  photoKeys: string[];
  readPhoto(photoKey: string): Promise<Uint8Array>;
}

/** Passes the archive to `writeBytes` piece by piece, so that one photo is in memory at a time. */
export async function writeBackupArchive(
  { createdAt, catches, waypoints, photoKeys, readPhoto }: BackupContent,
  writeBytes: (bytes: Uint8Array) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  if (photoKeys.length >= MAX_ENTRY_COUNT) throw new AppError('backup_too_large');
  let archiveSize = 0;
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    archiveSize += bytes.length;
    if (archiveSize > MAX_ARCHIVE_BYTES) throw new AppError('backup_too_large');
    writeBytes(bytes);
  });
  // Entries are not compressed: photos would not shrink, and the log is small beside them.
  function addEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    return entry;
  }

  const lines: BackupLine[] = [
    { version: BACKUP_VERSION, createdAt },
    ...catches.map((record) => ({ catch: record })),
    ...waypoints.map((waypoint) => ({ waypoint })),
  ];
  // A photo takes about as long as a batch of lines.
  const batchCount = lines.length / LINE_BATCH_SIZE;
  const logShare = batchCount / (batchCount + photoKeys.length);

  const logEntry = addEntry(BACKUP_LOG_NAME);
  const reportLogProgress = scaleProgress(reportProgress, 0, logShare);
  await processInBatches(lines, LINE_BATCH_SIZE, reportLogProgress, (batch) => {
    const text = batch.map((line) => `${JSON.stringify(line)}\n`).join('');
    logEntry.push(new TextEncoder().encode(text));
  });
  logEntry.push(new Uint8Array(), true);

  const reportPhotoProgress = scaleProgress(reportProgress, logShare, 1);
  await processInBatches(photoKeys, 1, reportPhotoProgress, async ([photoKey]) => {
    const bytes = await readPhoto(photoKey);
    addEntry(getBackupPhotoName(photoKey)).push(bytes, true);
  });
  archive.end();
}
