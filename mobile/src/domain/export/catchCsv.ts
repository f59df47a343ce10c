/** The log as a spreadsheet that Excel opens by a double click, and that Creel can import again. */
import Papa from 'papaparse';

import { getCatchName, getCatchSpecies } from '../catch/catchNames';
import { getMoon, MOON_PHASE_NAMES } from '../forecast/moon';
import type { ImportedCatch } from '../import/records';
import { MINUTE_MS } from '../time/dateTime';
import { getUtcOffsetMinutes } from '../time/timeZones';
import { getDisplayUnit, KG_PER_POUND, type Quantity, type Units } from '../units/units';

export interface CsvOptions {
  units: Units;
  /** Excel splits at semicolons in the regions whose decimal mark is a comma. */
  decimalMark: '.' | ',';
}

type Cell = string | number | null;
type Column = [header: string, getCell: (record: ImportedCatch) => Cell];

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

function roundNumber(value: number | null, decimalCount: number): number | null {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

/** "2023-08-20T15:18:00" on the spot's clock. */
export function formatLocalTime({
  caughtAt,
  timeZone,
}: Pick<ImportedCatch, 'caughtAt' | 'timeZone'>) {
  const offsetMs = getUtcOffsetMinutes(timeZone, caughtAt) * MINUTE_MS;
  return new Date(caughtAt + offsetMs).toISOString().slice(0, 19);
}

/** "UTC-04:00"; a bare "-04:00" would be a formula. */
function formatUtcOffset({ caughtAt, timeZone }: ImportedCatch): string {
  const offset = getUtcOffsetMinutes(timeZone, caughtAt);
  const clock = new Date(Math.abs(offset) * MINUTE_MS).toISOString().slice(11, 16);
  return `UTC${offset < 0 ? '-' : '+'}${clock}`;
}

function listColumns(units: Units): Column[] {
  function createQuantityColumn(
    label: string,
    quantity: Quantity,
    getValue: (record: ImportedCatch) => number | null,
    decimalCount: number,
  ): Column {
    const { symbol, convert } = getDisplayUnit(quantity, units);
    return [
      `${label} (${symbol})`,
      (record) => {
        const value = getValue(record);
        return roundNumber(value === null ? null : convert(value), decimalCount);
      },
    ];
  }
  const kgPerUnit = units.weight === 'kg' ? 1 : KG_PER_POUND;
  return [
    ['Date', (record) => formatLocalTime(record).slice(0, 10)],
    ['Time', (record) => formatLocalTime(record).slice(11)],
    ['UTC offset', formatUtcOffset],
    ['Species', getCatchName],
    ['Scientific name', (record) => getCatchSpecies(record)?.scientificName ?? null],
    createQuantityColumn('Length', 'length', ({ lengthCm }) => lengthCm, 3),
    [
      `Weight (${units.weight})`,
      ({ weightKg }) => roundNumber(weightKg === null ? null : weightKg / kgPerUnit, 4),
    ],
    ['Bait', ({ bait }) => bait],
    ['Kept or released', ({ disposition }) => disposition],
    ['Latitude', ({ lat }) => roundNumber(lat, 6)],
    ['Longitude', ({ lon }) => roundNumber(lon, 6)],
    ['Notes', ({ notes }) => notes],
    createQuantityColumn('Air temperature', 'temperature', ({ weather }) => weather.tempC, 1),
    createQuantityColumn('Pressure', 'pressure', ({ weather }) => weather.pressureMb, 2),
    ['Pressure trend', ({ weather }) => weather.pressureTrend],
    createQuantityColumn('Wind', 'speed', ({ weather }) => weather.windKph, 1),
    ['Wind from', ({ weather }) => weather.windDir],
    ['Cloud (%)', ({ weather }) => weather.cloudPct],
    ['Tide', ({ weather }) => (weather.tideState === 'none' ? null : weather.tideState)],
    ['Moon', ({ caughtAt }) => MOON_PHASE_NAMES[getMoon(caughtAt).phase]],
    ['Creel ID', ({ id }) => id],
  ];
}

/** Papa Parse's `escapeFormulae` would also disarm a negative number with a decimal comma. */
function formatCell(cell: Cell, decimalMark: string): string {
  if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
  return FORMULA_PATTERN.test(cell ?? '') ? `'${cell}` : (cell ?? '');
}

function formatRows(rows: Cell[][], { decimalMark }: CsvOptions): string {
  const text = Papa.unparse(
    rows.map((cells) => cells.map((cell) => formatCell(cell, decimalMark))),
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      newline: LINE_END,
      // A spreadsheet set to another delimiter must not start a cell in the middle of a text.
      quotes: (cell: string) => /[;,\t]/.test(cell) && !/^-?\d+,\d+$/.test(cell),
    },
  );
  return text + LINE_END;
}

export function formatCsvHeader(options: CsvOptions): string {
  const headers = listColumns(options.units).map(([header]) => header);
  return BYTE_ORDER_MARK + formatRows([headers], options);
}

export function formatCsvRows(catches: ImportedCatch[], options: CsvOptions): string {
  const columns = listColumns(options.units);
  const rows = catches.map((record) => columns.map(([, getCell]) => getCell(record)));
  return formatRows(rows, options);
}
