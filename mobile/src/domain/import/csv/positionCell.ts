import type { Coordinates } from '../../geo/geo';
import { parseAngle, parseCoordinates } from '../../geo/parseCoordinates';
import { createValueError } from '../importedText';
import { type Field, getHeaderKey } from './headers';
import { isMissingValue } from './sizeCell';
import { type CsvRow, type CsvTable, getCell } from './table';

/** Where the positions lie that are written without a sign or a letter. */
export type Hemispheres = 'NE' | 'NW' | 'SE' | 'SW';

type PositionColumns = Partial<Record<Field, number[]>>;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const WKT_POINT_PATTERN = /^POINT\s*Z?\s*\(\s*(\S+)\s+([^\s)]+)/i;
const HEMISPHERE_MARK_PATTERN = /^[-−–+]|[ ,;(][-−–+]\d|[NSEW]/i;
const MINUTES_PATTERN = /^\d+[ °º˚-]+\d+[\d.]*([ ,'′’]|$)/;

/** The cells of one axis joined, since some lists have a column each for degrees, minutes and N or S. */
function getAngleText(row: CsvRow, columns: PositionColumns, axis: keyof Coordinates): string {
  const degrees = getCell(row, columns[axis]);
  const minutes = getCell(row, columns[`${axis}Minutes`]);
  const seconds = getCell(row, columns[`${axis}Seconds`]);
  const text = `${degrees} ${minutes} ${seconds}`.trim();
  // "South" is cut to its letter.
  const letter = getCell(row, columns[`${axis}Hemisphere`]).slice(0, 1);
  const needsLetter = letter !== '' && /\d/.test(text) && !/[a-z]/i.test(text);
  return needsLetter ? `${text} ${letter}` : text;
}

function getPositionText(row: CsvRow, columns: PositionColumns): string {
  if (!columns.lat) return getCell(row, columns.position);
  const texts = [getAngleText(row, columns, 'lat'), getAngleText(row, columns, 'lon')];
  return texts.includes('') ? '' : texts.join(', ');
}

export interface HemisphereEvidence {
  /** Null when the file leaves them open. */
  hemispheres: Hemispheres | null;
  /** A position that they change; null when the file has signs or letters. */
  example: string | null;
}

/**
 * Decimal degrees without a sign are north and east by convention. Lists in degrees and minutes
 * often leave out the W or S that their readers take for granted, so there the angler is asked.
 */
export function detectHemispheres(table: CsvTable, columns: PositionColumns): HemisphereEvidence {
  let example: string | null = null;
  for (const row of table.rows) {
    const text = getPositionText(row, columns);
    if (!/\d/.test(text)) continue;
    if (HEMISPHERE_MARK_PATTERN.test(text)) return { hemispheres: 'NE', example: null };
    example ??= text;
  }
  const [latKey, lonKey] = [columns.lat, columns.lon].map((indexes) =>
    getHeaderKey(table.headers[indexes?.[0] ?? -1] ?? ''),
  );
  const latLetter = /south|^slat|(lat|tude|deg)s$/.test(latKey) ? 'S' : 'N';
  const isWest = /west|^w|w$/.test(lonKey);
  const isEast = /east|^elon|(lon|long|tude|deg)e$/.test(lonKey);
  const isOpen = example !== null && MINUTES_PATTERN.test(example) && !isWest && !isEast;
  return { hemispheres: isOpen ? null : `${latLetter}${isWest ? 'W' : 'E'}`, example };
}

function parseAxis(text: string, axis: keyof Coordinates): number {
  if (DECIMAL_PATTERN.test(text)) return Number(text);
  const angle = parseAngle(text.replace(/(\d)-(?=\d)/g, '$1 '));
  // The parser ignores brackets, in which a spreadsheet can show a negative number.
  const isValid = angle && (angle.axis ?? axis) === axis && !text.startsWith('(');
  const description = axis === 'lat' ? 'latitude' : 'longitude';
  if (!isValid) throw createValueError(text, `isn’t a ${description}.`);
  return angle.degrees;
}

function parsePositionCell(text: string): Coordinates {
  const point = WKT_POINT_PATTERN.exec(text);
  if (point) return { lat: parseAxis(point[2], 'lat'), lon: parseAxis(point[1], 'lon') };
  const result = parseCoordinates(text);
  if (!result.isValid) throw createValueError(text, 'isn’t a latitude and longitude.');
  return result.coordinates;
}

function parseWrittenPosition(row: CsvRow, columns: PositionColumns): Coordinates | null {
  const latText = getAngleText(row, columns, 'lat');
  const lonText = getAngleText(row, columns, 'lon');
  if (isMissingValue(latText) && isMissingValue(lonText)) {
    const text = getCell(row, columns.position);
    return isMissingValue(text) ? null : parsePositionCell(text);
  }
  if (lonText === '') throw createValueError(latText, 'has no longitude beside it.');
  if (latText === '') throw createValueError(lonText, 'has no latitude beside it.');
  const position = { lat: parseAxis(latText, 'lat'), lon: parseAxis(lonText, 'lon') };
  if (Math.abs(position.lat) > 90) throw createValueError(latText, 'isn’t a latitude (-90 to 90).');
  if (Math.abs(position.lon) > 180) {
    throw createValueError(lonText, 'isn’t a longitude (-180 to 180).');
  }
  return position;
}

/**
 * Null for a row without a position; loggers write 0, 0 for that too.
 *
 * @throws RowError if the row has a position that cannot be read.
 */
export function readPosition(
  row: CsvRow,
  columns: PositionColumns,
  hemispheres: Hemispheres,
): Coordinates | null {
  const position = parseWrittenPosition(row, columns);
  if (!position || (position.lat === 0 && position.lon === 0)) return null;
  return {
    lat: hemispheres.includes('S') ? -position.lat : position.lat,
    lon: hemispheres.includes('W') ? -position.lon : position.lon,
  };
}
