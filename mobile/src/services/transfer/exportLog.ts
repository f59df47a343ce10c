/** Writes the log to a temporary file for the share sheet. None of it uses the network. */
import type { Database } from '@/database/database';
import { listExportCatches, listPhotoKeys } from '@/database/exports';
import { countRecords, type RecordCounts } from '@/database/recordCounts';
import { listWaypoints } from '@/database/waypoints';
import { writeBackupArchive } from '@/domain/export/backupArchive';
import { type CsvOptions, formatCsvHeader, formatCsvRows } from '@/domain/export/catchCsv';
import { formatGpxWaypoint, GPX_END, GPX_START } from '@/domain/export/waypointGpx';
import type { ImportedWaypoint } from '@/domain/import/records';
import { processInBatches, type ReportProgress } from '@/domain/progress';
import { toEpochMs, toLocalTime } from '@/domain/time/dateTime';

import { getPhotoPath } from '../catchPhotos';
import type { Services } from '../types';
import type { ExportFile, ExportFormat } from './documents';

const BATCH_SIZE = 250;

export interface ExportContext extends Pick<Services, 'clock' | 'documents' | 'files'> {
  database: Database;
  ownerId: string;
}

function writeText(file: ExportFile, text: string): void {
  file.writeBytes(new TextEncoder().encode(text));
}

async function createExportFile(
  { clock, documents }: ExportContext,
  subject: string,
  format: ExportFormat,
  writeContent: (file: ExportFile) => Promise<void>,
): Promise<ExportFile> {
  const localDate = new Date(toEpochMs(toLocalTime(clock.now()), 'UTC')).toISOString().slice(0, 10);
  const file = documents.createExportFile(`creel-${subject}-${localDate}.${format}`, format);
  try {
    await writeContent(file);
    return file;
  } catch (error) {
    file.discard();
    throw error;
  }
}

async function listExportWaypoints(database: Database): Promise<ImportedWaypoint[]> {
  const waypoints = await listWaypoints(database);
  return waypoints.map(({ id, name, note, lat, lon, createdAt }) => {
    return { id, name, note, lat, lon, createdAt };
  });
}

export async function createCatchCsv(
  context: ExportContext,
  options: CsvOptions,
  reportProgress: ReportProgress,
): Promise<ExportFile> {
  const catches = await listExportCatches(context.database);
  return createExportFile(context, 'catches', 'csv', (file) => {
    writeText(file, formatCsvHeader(options));
    return processInBatches(catches, BATCH_SIZE, reportProgress, (batch) =>
      writeText(file, formatCsvRows(batch, options)),
    );
  });
}

export async function createWaypointGpx(
  context: ExportContext,
  reportProgress: ReportProgress,
): Promise<ExportFile> {
  const waypoints = await listExportWaypoints(context.database);
  return createExportFile(context, 'waypoints', 'gpx', async (file) => {
    writeText(file, GPX_START);
    await processInBatches(waypoints, BATCH_SIZE, reportProgress, (batch) =>
      writeText(file, batch.map(formatGpxWaypoint).join('')),
    );
    writeText(file, GPX_END);
  });
}

/** Includes the photos that are on this phone; a second phone may still be downloading others. */
export async function createBackup(
  context: ExportContext,
  reportProgress: ReportProgress,
): Promise<ExportFile> {
  const { database, files, ownerId, clock } = context;
  const catches = await listExportCatches(database);
  const photoKeys = new Set(catches.flatMap(({ photoKey }) => photoKey ?? []));
  const content = {
    createdAt: clock.now(),
    catches,
    waypoints: await listExportWaypoints(database),
    photoKeys: [...photoKeys].filter((key) => files.hasFile(getPhotoPath(ownerId, key))),
    readPhoto: (photoKey: string) => files.readBytes(getPhotoPath(ownerId, photoKey)),
  };
  return createExportFile(context, 'backup', 'zip', (file) =>
    writeBackupArchive(content, (bytes) => file.writeBytes(bytes), reportProgress),
  );
}

export interface ExportCounts extends RecordCounts {
  photoCount: number;
  /** Photos that are on the server only. */
  missingPhotoCount: number;
}

export async function countExportContent(context: ExportContext): Promise<ExportCounts> {
  const { database, files, ownerId } = context;
  const photoKeys = await listPhotoKeys(database);
  const photoCount = photoKeys.filter((key) => files.hasFile(getPhotoPath(ownerId, key))).length;
  const missingPhotoCount = photoKeys.length - photoCount;
  return { ...(await countRecords(database)), photoCount, missingPhotoCount };
}
