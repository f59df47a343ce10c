import { toImportedCatches } from '@/domain/import/catchChoices';
import { type CatchReading, readCatchRows } from '@/domain/import/csv/catchRows';
import { guessMapping, type Mapping } from '@/domain/import/csv/mapping';
import { readTable } from '@/domain/import/csv/readTable';
import type { CsvTable } from '@/domain/import/csv/table';
import { type ImportFile, readImportFile } from '@/domain/import/importFile';
import type { ImportedCatch } from '@/domain/import/records';
import type { WaypointReading } from '@/domain/import/waypointRecords';
import { ignoreProgress } from '@/domain/progress';

import { createByteSource } from './memoryDocuments';

export const IMPORT_NOW = Date.parse('2027-05-11T11:41:00Z');

type Content = string | Uint8Array;

export function openFile(content: Content, name = 'file'): Promise<ImportFile> {
  return readImportFile({ ...createByteSource(content), name }, IMPORT_NOW, ignoreProgress);
}

export async function openTable(content: Content): Promise<CsvTable> {
  const file = await openFile(content);
  if (file.format !== 'csv') throw new Error(`Expected format "csv", got "${file.format}".`);
  return file.table;
}

/** Reads `content` with the guessed mapping, changed by `answers`. */
export async function readCatchFile(
  content: Content,
  answers: Partial<Mapping> = {},
): Promise<CatchReading> {
  const table = await openTable(content);
  return readCatchRows(table, { ...guessMapping(table), ...answers }, IMPORT_NOW, ignoreProgress);
}

/** The catches of the rows that need no choice. */
export async function readCatches(
  content: Content,
  answers: Partial<Mapping> = {},
): Promise<ImportedCatch[]> {
  const { rows } = await readCatchFile(content, answers);
  return toImportedCatches(rows, { species: new Map(), spots: new Map() }, IMPORT_NOW);
}

export async function readWaypointFile(
  content: Content,
  answers: Partial<Mapping> = {},
): Promise<WaypointReading> {
  const file = await openFile(content);
  if (file.format === 'xml') return file.reading;
  const table = await openTable(content);
  const reading = await readTable(
    table,
    { ...guessMapping(table), ...answers },
    IMPORT_NOW,
    ignoreProgress,
  );
  if (reading.kind !== 'waypoints') throw new Error('Expected kind "waypoints", got "catches".');
  return reading;
}

/** A log in inches and pounds with a position in every row. */
export function createCatchCsvText(rowCount: number): string {
  const species = ['Largemouth bass', 'Bluegill', 'Walleye', 'Northern pike', 'Mirror carp'];
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const time = new Date(Date.UTC(2015, 0, 1) + index * 67 * 60_000).toISOString();
    const position = [39.6 + (index % 997) / 1e4, -79.9 - (index % 991) / 1e4].map((degrees) =>
      degrees.toFixed(6),
    );
    const sizes = [8 + (index % 40) / 2, (0.5 + (index % 70) / 10).toFixed(1)];
    const texts = ['Crankbait', `"By the bridge, cast ${index}"`];
    return [
      time.slice(0, 10),
      time.slice(11, 16),
      species[index % species.length],
      ...sizes,
      ...position,
      ...texts,
    ].join();
  });
  return ['Date,Time,Species,Length (in),Weight (lb),Latitude,Longitude,Bait,Notes', ...rows].join(
    '\n',
  );
}
