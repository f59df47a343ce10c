/**
 * The backup format and its reader. A backup is a ZIP file with `photos/<photoKey>` and a log in
 * JSON Lines: a header, then one line for each catch and waypoint.
 */
import { z } from 'zod';

import { DISPOSITIONS, PRIVACY_LEVELS } from '../catch/catch';
import { TEXT_LIMITS } from '../catch/catchForm';
import { MAX_LENGTH_CM, MAX_WEIGHT_KG } from '../catch/measurementInput';
import { MAX_WAYPOINT_NAME_LENGTH, MAX_WAYPOINT_NOTE_LENGTH } from '../map/waypoint';
import { processInBatches, type ReportProgress } from '../progress';
import { findTimeZone, isKnownTimeZone } from '../time/timeZones';
import { ImportError } from './importError';
import type { ImportedCatch, ImportedRecords, ImportedWaypoint } from './records';
import { type ByteSource, readZipEntry, type ZipEntry } from './zipArchive';

export const BACKUP_VERSION = 1;
export const BACKUP_LOG_NAME = 'creel-log.jsonl';

const MAX_LOG_BYTES = 100 * 1024 * 1024;
const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
/** JPEG data does not compress, so photos that outgrow their archive this much are not photos. */
const MAX_PHOTO_EXPANSION = 2;
const BATCH_SIZE = 250;

export interface Backup extends ImportedRecords {
  createdAt: number;
  /** By the `photoKey` of a catch. A photo that the old phone had not downloaded is absent. */
  photoEntries: Map<string, ZipEntry>;
}

function createLimitedTextSchema(maxLength: number) {
  return z.string().refine((text) => text.length <= maxLength || [...text].length <= maxLength);
}

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const instantSchema = z.int().min(Date.UTC(1000, 0)).max(Date.UTC(9000, 0));
const recordFields = { id: z.guid(), lat: latitudeSchema, lon: longitudeSchema };

const catchSchema: z.ZodType<ImportedCatch> = z.object({
  ...recordFields,
  speciesId: z.string().max(100).nullable(),
  speciesText: createLimitedTextSchema(TEXT_LIMITS.speciesText).nullable(),
  photoKey: z.string().nullable(),
  lengthCm: z.number().min(0).max(MAX_LENGTH_CM).nullable(),
  weightKg: z.number().min(0).max(MAX_WEIGHT_KG).nullable(),
  bait: createLimitedTextSchema(TEXT_LIMITS.bait).nullable(),
  caughtAt: instantSchema,
  timeZone: z.string(),
  notes: createLimitedTextSchema(TEXT_LIMITS.notes),
  disposition: z.enum(DISPOSITIONS).nullable(),
  privacy: z.enum(PRIVACY_LEVELS),
  approximateLat: latitudeSchema.nullable(),
  approximateLon: longitudeSchema.nullable(),
  weather: z.object({
    status: z.enum(['ok', 'pending', 'unavailable']),
    tempC: z.number().nullable(),
    pressureMb: z.number().nullable(),
    pressureTrend: z.enum(['rising', 'steady', 'falling']).nullable(),
    windKph: z.number().nullable(),
    windDir: z.string().max(3).nullable(),
    cloudPct: z.int().nullable(),
    tideState: z.enum(['rising', 'falling', 'high', 'low', 'none']).nullable(),
    fetchedAt: instantSchema.nullable(),
  }),
});

const waypointSchema: z.ZodType<ImportedWaypoint> = z.object({
  ...recordFields,
  name: createLimitedTextSchema(MAX_WAYPOINT_NAME_LENGTH).min(1),
  note: createLimitedTextSchema(MAX_WAYPOINT_NOTE_LENGTH),
  createdAt: instantSchema,
});

const headerSchema = z.object({ version: z.int(), createdAt: instantSchema });
const lineSchema = z.object({ catch: catchSchema.optional(), waypoint: waypointSchema.optional() });

export type BackupLine = z.infer<typeof headerSchema> | z.infer<typeof lineSchema>;

export function getBackupPhotoName(photoKey: string): string {
  return `photos/${photoKey}`;
}

function parseLine<Value>(schema: z.ZodType<Value>, line: string): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw new ImportError('backup_damaged');
  }
}

/** `directory` is empty, unless the backup was unpacked and then packed again with its directory. */
function findPhotoEntries(catches: ImportedCatch[], entries: ZipEntry[], directory: string) {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  for (const { photoKey } of catches) {
    const entry = photoKey && entriesByName.get(directory + getBackupPhotoName(photoKey));
    if (entry) photoEntries.set(photoKey, entry);
  }
  return photoEntries;
}

function checkUnpackedSize({ catches, photoEntries }: Backup, archiveSize: number): void {
  const sizes = catches.map(({ photoKey }) => photoEntries.get(photoKey ?? '')?.size ?? 0);
  const totalSize = sizes.reduce((sum, size) => sum + size, 0);
  const isTooLarge =
    totalSize > MAX_PHOTO_EXPANSION * archiveSize || sizes.some((size) => size > MAX_PHOTO_BYTES);
  if (isTooLarge) throw new ImportError('archive_too_large');
}

export function isBackupLog({ name }: ZipEntry): boolean {
  return name.endsWith(BACKUP_LOG_NAME);
}

/** Reads and validates the log; the photos stay in the archive until `readBackupPhoto`. */
export async function readBackup(
  source: ByteSource,
  entries: ZipEntry[],
  reportProgress: ReportProgress,
): Promise<Backup> {
  const [logEntry] = entries.filter(isBackupLog);
  const text = new TextDecoder().decode(readZipEntry(source, logEntry, MAX_LOG_BYTES));
  const [headerLine, ...lines] = text.trimEnd().split('\n');
  const { version, createdAt } = parseLine(headerSchema, headerLine);
  if (version > BACKUP_VERSION) throw new ImportError('backup_too_new');

  const catches: ImportedCatch[] = [];
  const waypoints: ImportedWaypoint[] = [];
  await processInBatches(lines, BATCH_SIZE, reportProgress, (batch) => {
    for (const { catch: record, waypoint } of batch.map((line) => parseLine(lineSchema, line))) {
      // A newer release can know a zone that this one does not.
      if (record && !isKnownTimeZone(record.timeZone)) record.timeZone = findTimeZone(record);
      if (record) catches.push(record);
      if (waypoint) waypoints.push(waypoint);
    }
  });
  const ids = new Set([...catches, ...waypoints].map(({ id }) => id));
  if (ids.size !== lines.length) throw new ImportError('backup_damaged');

  const directory = logEntry.name.slice(0, -BACKUP_LOG_NAME.length);
  const photoEntries = findPhotoEntries(catches, entries, directory);
  const backup = { createdAt, catches, waypoints, photoEntries };
  checkUnpackedSize(backup, source.size);
  return backup;
}

export function readBackupPhoto(source: ByteSource, entry: ZipEntry): Uint8Array<ArrayBuffer> {
  return readZipEntry(source, entry, MAX_PHOTO_BYTES);
}
