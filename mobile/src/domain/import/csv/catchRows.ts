/** Reads each row of a catch table as far as the file alone decides it. */
import type { CatchFields } from '../../catch/catch';
import { MIN_CAUGHT_AT, TEXT_LIMITS } from '../../catch/catchForm';
import { MAX_WEIGHT_KG } from '../../catch/measurementInput';
import type { Coordinates } from '../../geo/geo';
import type { ReportProgress } from '../../progress';
import { foldText } from '../../text';
import { DAY_MS, toLocalTime } from '../../time/dateTime';
import { findTimeZone } from '../../time/timeZones';
import {
  collapseWhiteSpace,
  joinNote,
  quoteValue,
  shortenText,
  warnAboutEncoding,
} from '../importedText';
import { createIdGenerator, RowError, type RowProblem, type WarnAboutRow } from '../records';
import { createSpeciesMatcher, type SpeciesMatch } from '../speciesMatching';
import { namesPoundsAndOunces } from './headers';
import { getHeader, getSizeText, listOtherCells, type Mapping } from './mapping';
import { readPosition } from './positionCell';
import { readTableRows } from './rows';
import { findHeaderOffset, readRowTime, resolveRowTime, type RowTime } from './rowTime';
import { parseSizeCell, type SizeQuantity, type SizeUnit } from './sizeCell';
import { type CsvRow, type CsvTable, getCell } from './table';

export interface RowSpot extends Coordinates {
  timeZone: string;
}

export interface CatchRow extends Pick<
  CatchFields,
  'lengthCm' | 'weightKg' | 'bait' | 'notes' | 'disposition'
> {
  id: string;
  line: number;
  species: SpeciesMatch;
  time: RowTime;
  /** Null when the angler has to pick the spot of `placeName`. */
  spot: RowSpot | null;
  placeName: string;
  /** True when the row counts several fish; it still becomes one catch. */
  hasSeveralFish: boolean;
}

export interface CatchReading {
  rows: CatchRow[];
  problems: RowProblem[];
}

/** Reads the values of one row that can be left out, and collects for its note those that are. */
interface RowContext {
  row: CsvRow;
  mapping: Mapping;
  /** Warns with `message` and adds `noteLine` to the note. */
  keepInNote(noteLine: string, message: string): void;
}

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** "7-4" or "7.04", which are 7 lb 4 oz only under a header that names both units. */
const POUNDS_AND_OUNCES_PATTERN = /^(\d+)[-:. ]+(0?\d|1[0-5])$/;
const YES_PATTERN = /^(y|yes|true|1(\.0)?|x|si|ja|oui|sim|✓)$/;
const NO_PATTERN = /^(n|no|false|0(\.0)?|nein|nee|nej|non|nao)$/;

function readSize(
  context: RowContext,
  text: string,
  quantity: SizeQuantity,
  unit: SizeUnit | null,
) {
  try {
    return parseSizeCell(text, quantity, unit);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    context.keepInNote(`${quantity === 'length' ? 'Length' : 'Weight'}: ${text}`, error.message);
    return null;
  }
}

function readWeight(context: RowContext, isPoundsAndOunces: boolean): number | null {
  const { row, mapping } = context;
  const cellText = getSizeText(row, mapping.columns, 'weight');
  const text = isPoundsAndOunces
    ? cellText.replace(POUNDS_AND_OUNCES_PATTERN, '$1 lb $2 oz')
    : cellText;
  const weightKg = readSize(context, text, 'weight', mapping.weightUnit);
  if (!mapping.columns.ounces) return weightKg;
  const ouncesKg = readSize(context, getCell(row, mapping.columns.ounces), 'weight', 'oz');
  return Math.min((weightKg ?? 0) + (ouncesKg ?? 0), MAX_WEIGHT_KG) || null;
}

function readShortText(context: RowContext, text: string, label: string, maxLength: number) {
  const shortText = shortenText(collapseWhiteSpace(text), maxLength);
  if (shortText !== collapseWhiteSpace(text)) {
    context.keepInNote(`${label}: ${text}`, `${quoteValue(text)} is too long and is shortened.`);
  }
  return shortText;
}

function readDisposition({ row, mapping: { columns } }: RowContext): CatchFields['disposition'] {
  const releasedText = foldText(getCell(row, columns.released));
  const keptText = foldText(getCell(row, columns.kept));
  const text = releasedText || keptText;
  if (/^(release|returned|c ?& ?r$|r$)/.test(text)) return 'released';
  if (/^(kept|keep|harvest|retain|k$)/.test(text)) return 'kept';
  if (YES_PATTERN.test(releasedText) || NO_PATTERN.test(keptText)) return 'released';
  return NO_PATTERN.test(releasedText) || YES_PATTERN.test(keptText) ? 'kept' : null;
}

function checkTime(time: RowTime, spot: RowSpot | null, now: number): void {
  // Noon stands for the whole day, so today's date is valid in the morning too.
  const earliestTime = time.hasClockTime ? time : { ...time, hour: 0 };
  const caughtAt = resolveRowTime(earliestTime, spot?.timeZone);
  if (caughtAt > now) throw new RowError('The date is in the future.');
  // The margin covers the zone of a spot that is still to be chosen.
  if (caughtAt < MIN_CAUGHT_AT + DAY_MS)
    throw new RowError(`The year ${time.year} is too long ago.`);
}

/** Every number of a size cell, in one spelling: "5lb 3oz" gives "5.00 3.00". */
function formatAmounts(text: string): string {
  const amounts = text.normalize('NFKD').match(/\d*[.,]?\d+/g) ?? [];
  return amounts.map((amount) => Number(amount.replace(',', '.')).toFixed(2)).join(' ');
}

/** Uses the sizes as written, so that no answer about units makes the same row a new catch. */
function getRowKey({ row, mapping }: RowContext, values: Omit<CatchRow, 'id'>): string {
  const { year, month, day, hour, minute } = values.time;
  const { length, weight, ounces } = mapping.columns;
  const amounts = [length, weight, ounces].map((columns) => formatAmounts(getCell(row, columns)));
  const { spot, placeName, species } = values;
  const place = spot ? `${spot.lat.toFixed(4)} ${spot.lon.toFixed(4)}` : foldText(placeName);
  return ['catch', year, month, day, hour, minute, species.key, ...amounts, place].join(' ');
}

/** An open unit leaves its sizes null. `mapping.dateOrder` and `hemispheres` must be settled. */
export async function readCatchRows(
  table: CsvTable,
  mapping: Mapping,
  now: number,
  reportProgress: ReportProgress,
): Promise<CatchReading> {
  const { columns } = mapping;
  const timeOptions = {
    dateOrder: mapping.dateOrder ?? 'dmy',
    currentYear: toLocalTime(now).year,
    headerOffsetMinutes: findHeaderOffset(table, columns),
  };
  const isPoundsAndOunces = namesPoundsAndOunces(getHeader(table, columns.weight));
  const matchSpecies = createSpeciesMatcher();
  const generateId = createIdGenerator();
  const exportedIds = new Set<string>();

  /** A row of Creel's own export keeps its id, unless it is a copy of an earlier row. */
  function claimExportedId(row: CsvRow): string | null {
    const id = getCell(row, columns.id);
    if (!UUID_PATTERN.test(id) || exportedIds.has(id)) return null;
    exportedIds.add(id);
    return id;
  }

  function readCatchRow(row: CsvRow, warn: WarnAboutRow): CatchRow {
    const noteLines = [getCell(row, columns.notes)];
    function keepInNote(noteLine: string, message: string) {
      noteLines.push(noteLine);
      warn(`${message} It is kept in the notes.`);
    }
    const context = { row, mapping, keepInNote };

    const time = readRowTime(row, columns, timeOptions, (text) =>
      keepInNote(`Time: ${text}`, `${quoteValue(text)} isn’t a time of day.`),
    );
    const position = readPosition(row, columns, mapping.hemispheres ?? 'NE');
    const spot = position && { ...position, timeZone: findTimeZone(position) };
    checkTime(time, spot, now);

    const speciesText = getCell(row, columns.species);
    const baitText = getCell(row, columns.bait);
    warnAboutEncoding([speciesText, baitText, noteLines[0]], warn);
    const speciesName = readShortText(context, speciesText, 'Species', TEXT_LIMITS.speciesText);
    const scientificName = shortenText(
      getCell(row, columns.scientificName),
      TEXT_LIMITS.speciesText,
    );
    const bait = readShortText(context, baitText, 'Bait', TEXT_LIMITS.bait) || null;
    const lengthText = getSizeText(row, columns, 'length');
    const lengthCm = readSize(context, lengthText, 'length', mapping.lengthUnit);
    const weightKg = readWeight(context, isPoundsAndOunces);
    noteLines.push(...listOtherCells(table, mapping, row));

    const values = {
      line: row.line,
      species: matchSpecies(speciesName, scientificName),
      time,
      spot,
      placeName: collapseWhiteSpace(getCell(row, columns.place)),
      lengthCm,
      weightKg,
      bait,
      notes: joinNote(noteLines, TEXT_LIMITS.notes, warn),
      disposition: readDisposition(context),
      hasSeveralFish: parseFloat(getCell(row, columns.quantity)) > 1,
    };
    return { ...values, id: claimExportedId(row) ?? generateId(getRowKey(context, values)) };
  }

  const { results, problems } = await readTableRows(table, reportProgress, readCatchRow);
  return { rows: results, problems };
}
