/**
 * `npm run import:preview -- [--units metric|imperial] [--date-order dmy|mdy|ymd]
 * [--hemispheres NE|NW|SE|SW] FILE` runs the app's import reader with its guessed mapping. It prints
 * one JSON line a record, and problems on stderr. The options answer what the app would ask.
 *
 * Exits with 1 if the file is refused, a question is open or no row can be read.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { formatLocalTime } from '@/domain/export/catchCsv';
import { getRowSpecies, listPlaces, listUnmatchedSpecies } from '@/domain/import/catchChoices';
import type { CatchRow } from '@/domain/import/csv/catchRows';
import {
  findMissingField,
  guessMapping,
  listSettings,
  type Mapping,
  type SettingName,
} from '@/domain/import/csv/mapping';
import { readTable } from '@/domain/import/csv/readTable';
import { resolveRowTime } from '@/domain/import/csv/rowTime';
import type { CsvTable } from '@/domain/import/csv/table';
import { readImportFile } from '@/domain/import/importFile';
import type { ImportedCatch, RowProblem } from '@/domain/import/records';
import type { WaypointFields } from '@/domain/map/waypoint';
import { ignoreProgress } from '@/domain/progress';

const optionsSchema = z.object({
  units: z.enum(['metric', 'imperial']).optional(),
  'date-order': z.enum(['dmy', 'mdy', 'ymd']).optional(),
  hemispheres: z.enum(['NE', 'NW', 'SE', 'SW']).optional(),
});
type Options = z.infer<typeof optionsSchema>;

const UNIT_PRESETS = {
  metric: { lengthUnit: 'cm', weightUnit: 'kg' },
  imperial: { lengthUnit: 'in', weightUnit: 'lb' },
} as const;
const UNITS_QUESTION = 'names no unit. Pass --units metric or --units imperial.';
const QUESTIONS: Record<SettingName, string> = {
  dateOrder: 'could have the day or the month first. Pass --date-order dmy or --date-order mdy.',
  lengthUnit: UNITS_QUESTION,
  weightUnit: UNITS_QUESTION,
  hemispheres: 'names no hemisphere. Pass --hemispheres NE, NW, SE or SW.',
};
const FIELD_NAMES = { date: 'date', lat: 'latitude', lon: 'longitude' };
const NO_CHOICES = { species: new Map(), spots: new Map() };

function printCatch(
  record: Pick<
    ImportedCatch,
    'speciesId' | 'speciesText' | 'lengthCm' | 'weightKg' | 'bait' | 'notes'
  >,
  position: { lat: number | null; lon: number | null },
  time: Pick<ImportedCatch, 'caughtAt' | 'timeZone'>,
): void {
  const { speciesId, speciesText, lengthCm, weightKg, bait, notes } = record;
  const { lat, lon } = position;
  const localTime = formatLocalTime(time).slice(0, 16);
  const line = { speciesId, speciesText, lengthCm, weightKg, bait, notes, lat, lon, localTime };
  console.log(JSON.stringify(line));
}

function printWaypoint({ name, note, lat, lon }: WaypointFields): void {
  console.log(JSON.stringify({ name, note, lat, lon }));
}

function printProblems(problems: RowProblem[], recordCount: number): void {
  for (const { line, message, isSkipped } of problems) {
    console.error(`Line ${line}: ${message}${isSkipped ? ' Skipped.' : ''}`);
  }
  if (recordCount === 0) process.exitCode = 1;
}

/** A row without a spot has no zone yet, so its time is printed as the file gives it. */
function printCatchRow(row: CatchRow): void {
  const species = getRowSpecies(row, NO_CHOICES) ?? { speciesId: null, speciesText: null };
  const timeZone = row.spot?.timeZone ?? 'UTC';
  const time = row.spot ? row.time : { ...row.time, utcOffsetMinutes: null, timeZone: null };
  const caughtAt = resolveRowTime(time, timeZone);
  printCatch({ ...row, ...species }, row.spot ?? { lat: null, lon: null }, { caughtAt, timeZone });
}

function printOpenChoices(rows: CatchRow[]): void {
  for (const { name, candidates, rowCount } of listUnmatchedSpecies(rows)) {
    if (candidates.length === 0) continue;
    const names = candidates.map(({ commonName }) => commonName).join(', ');
    console.error(`"${name}" (${rowCount} rows) stays as typed; the app offers: ${names}.`);
  }
  for (const { name, rowCount } of listPlaces(rows)) {
    console.error(`${name || 'No place name'} (${rowCount} rows): the app asks for the spot.`);
  }
}

function answerQuestions(mapping: Mapping, options: Options): Mapping {
  const preset = options.units && UNIT_PRESETS[options.units];
  return {
    ...mapping,
    dateOrder: options['date-order'] ?? mapping.dateOrder,
    lengthUnit: mapping.lengthUnit ?? preset?.lengthUnit ?? null,
    weightUnit: mapping.weightUnit ?? preset?.weightUnit ?? null,
    hemispheres: mapping.hemispheres ?? options.hemispheres ?? null,
  };
}

async function previewTable(table: CsvTable, options: Options): Promise<void> {
  const mapping = answerQuestions(guessMapping(table), options);
  const missingField = findMissingField(mapping);
  if (missingField) {
    const headers = table.headers.join(', ');
    throw new Error(`No ${FIELD_NAMES[missingField]} column was recognised among: ${headers}.`);
  }
  for (const { name, header, example } of listSettings(table, mapping.columns)) {
    if (mapping[name] !== null) continue;
    console.error(`"${example}" in column "${header}" ${QUESTIONS[name]}`);
    process.exitCode = 1;
  }
  // Sizes can be left null, but a record needs its date and position.
  if (mapping.dateOrder === null || mapping.hemispheres === null) return;

  const reading = await readTable(table, mapping, Date.now(), ignoreProgress);
  if (reading.kind === 'waypoints') {
    reading.waypoints.forEach(printWaypoint);
    return printProblems(reading.problems, reading.waypoints.length);
  }
  const { rows, problems } = reading;
  const namedRows = rows.filter(({ species }) => species.name !== '');
  const unnamedRowProblems = rows
    .filter(({ species }) => species.name === '')
    .map(({ line }) => ({ line, message: 'The row has no species.', isSkipped: true }));
  namedRows.forEach(printCatchRow);
  printProblems([...problems, ...unnamedRowProblems], namedRows.length);
  printOpenChoices(namedRows);
}

async function previewFile(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { units: stringOption, 'date-order': stringOption, hemispheres: stringOption },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  if (positionals.length !== 1) throw new Error('Expected one argument: the file to read.');

  // npm runs scripts in the repository root; INIT_CWD is where the command was typed.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', positionals[0]));
  const source = {
    name: positionals[0],
    size: bytes.length,
    readBytes: (offset: number, length: number) => bytes.subarray(offset, offset + length),
  };
  const file = await readImportFile(source, Date.now(), ignoreProgress);
  if (file.format === 'csv') return previewTable(file.table, options.data);
  if (file.format === 'xml') {
    file.reading.waypoints.forEach(printWaypoint);
    return printProblems(file.reading.problems, file.reading.waypoints.length);
  }
  file.backup.catches.forEach((record) => printCatch(record, record, record));
  file.backup.waypoints.forEach(printWaypoint);
}

previewFile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
