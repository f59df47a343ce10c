/** Which column holds what, and how its values are written. The guess leaves open what it must. */
import { parseCoordinates } from '../../geo/parseCoordinates';
import { type DateOrder, detectDateOrder } from './dateCell';
import { type Field, FIELDS, findColumns, getHeaderKey, namesPoundsAndOunces } from './headers';
import { detectHemispheres, type Hemispheres } from './positionCell';
import {
  findSizeUnit,
  listSizeUnits,
  needsUnit,
  type SizeQuantity,
  type SizeUnit,
} from './sizeCell';
import { type CsvRow, type CsvTable, getCell, listColumnValues } from './table';

/** For each field its columns, of which a row's first non-empty cell is read. */
export type Columns = Partial<Record<Field, number[]>>;

export interface Mapping {
  kind: 'catches' | 'waypoints';
  columns: Columns;
  /** These four are null while the file leaves them open and the angler has not answered. */
  dateOrder: DateOrder | null;
  lengthUnit: SizeUnit | null;
  weightUnit: SizeUnit | null;
  hemispheres: Hemispheres | null;
  /** Appends the cells of unmapped columns to each note. */
  keepsOtherColumns: boolean;
}

export type SettingName = 'dateOrder' | 'lengthUnit' | 'weightUnit' | 'hemispheres';

/** A setting that changes how this file is read, with a cell that it applies to. */
export interface Setting {
  name: SettingName;
  header: string;
  example: string;
}

const POSITION_FIELDS = [
  'lat',
  'latMinutes',
  'latSeconds',
  'latHemisphere',
  'lon',
  'lonMinutes',
  'lonSeconds',
  'lonHemisphere',
  'position',
] as const;

export const KIND_FIELDS: Record<Mapping['kind'], readonly Field[]> = {
  catches: FIELDS.filter((field) => field !== 'name'),
  waypoints: ['name', ...POSITION_FIELDS, 'place', 'notes'],
};
/** Rows fill one of several columns: a lure where there is no bait, a lake where there is no spot. */
const FIELDS_WITH_FALLBACK: Field[] = ['species', 'bait', 'place'];
/** Pairs of a field that only completes a value, as "PM" does "7:00", and the field of that value. */
const SUFFIX_FIELDS: [Field, Field][] = [
  ['halfDay', 'time'],
  ['lengthUnit', 'length'],
  ['weightUnit', 'weight'],
  ['latHemisphere', 'lat'],
  ['lonHemisphere', 'lon'],
];
const SAMPLE_ROW_COUNT = 200;

/** The header of the first of `columns`; empty for an unmapped field. */
export function getHeader(table: CsvTable, columns: readonly number[] = []): string {
  return table.headers[columns[0]] ?? '';
}

/** The size cell, followed by the row's unit cell if it names no unit itself. */
export function getSizeText(row: CsvRow, columns: Columns, quantity: SizeQuantity): string {
  const text = getCell(row, columns[quantity]);
  const unitName = getCell(row, columns[`${quantity}Unit`]);
  return unitName !== '' && needsUnit(text) ? `${text} ${unitName}` : text;
}

/** Shares of a trip's catch (1, 0.5, 0.3333333), which an analysis calls "weight". */
function isStatisticalWeight(values: string[]): boolean {
  const isReciprocal = (value: string) => Math.abs(Math.round(1 / +value) * +value - 1) < 1e-5;
  return values.some((value) => /\.\d{6}/.test(value)) && values.every(isReciprocal);
}

function choosePositionColumns(headers: string[], latColumns: number[], lonColumns: number[]) {
  if (latColumns.length === 0 || lonColumns.length === 0) return {};
  const isPrivate = (column: number) => getHeaderKey(headers[column]).startsWith('private');
  const lat = latColumns.slice(0, isPrivate(latColumns[0]) ? 2 : 1);
  // In Spanish "Longitud" heads the length too; the longitude is the one beside the latitude.
  const getDistance = (column: number, latColumn: number) => Math.abs(column - latColumn - 0.25);
  const lon = lat.map((latColumn) =>
    lonColumns.reduce((best, column) =>
      getDistance(column, latColumn) < getDistance(best, latColumn) ? column : best,
    ),
  );
  return { lat, lon };
}

function removeMisleadingColumns(table: CsvTable, guessed: Columns): Columns {
  const columns = { ...guessed };
  const sample = { ...table, rows: table.rows.slice(0, SAMPLE_ROW_COUNT) };
  const listSample = (field: Field) => listColumnValues(sample, columns[field]);

  if (isStatisticalWeight(listColumnValues(table, columns.weight))) delete columns.weight;
  // "Fish caught" can hold the number of fish.
  const speciesColumns = columns.species?.filter((column) =>
    listColumnValues(sample, [column]).some((text) => Number.isNaN(Number(text))),
  );
  if (speciesColumns?.length) columns.species = speciesColumns;
  else delete columns.species;
  if (!listSample('time').some((text) => /\d/.test(text))) delete columns.time;
  // Without a year and a month, "Day" holds either the date or the weekday.
  if (columns.date || !columns.year || !columns.month) {
    if (!columns.date && listSample('day').some((text) => /\d/.test(text)))
      columns.date = columns.day;
    for (const field of ['year', 'month', 'day'] as const) delete columns[field];
  }
  if (!columns.lat && !columns.position) {
    const [place] = listSample('place');
    if (place !== undefined && /\d[.,°]/.test(place) && parseCoordinates(place).isValid) {
      columns.position = columns.place;
      delete columns.place;
    }
  }
  for (const [suffixField, field] of SUFFIX_FIELDS) {
    if (!columns[field]) delete columns[suffixField];
  }
  return columns;
}

function guessColumns(table: CsvTable, kind: Mapping['kind']): Columns {
  const { headers } = table;
  const usedColumns = new Set<number>();
  const findUnused = (field: Field) =>
    findColumns(headers, field).filter((column) => !usedColumns.has(column));
  const columns: Columns = {};
  for (const field of FIELDS.filter((name) => KIND_FIELDS[kind].includes(name))) {
    if (field === 'lat') {
      Object.assign(columns, choosePositionColumns(headers, findUnused('lat'), findUnused('lon')));
    } else if (field !== 'lon' && findUnused(field).length > 0) {
      columns[field] = findUnused(field).slice(0, FIELDS_WITH_FALLBACK.includes(field) ? 3 : 1);
    }
    columns[field]?.forEach((column) => usedColumns.add(column));
  }
  // A column that is headed only "Unit" belongs to the size on its left.
  for (const quantity of ['length', 'weight'] as const) {
    const nextColumns = columns[quantity]?.map((column) => column + 1);
    const isUnitColumn = /^units?$/.test(getHeaderKey(getHeader(table, nextColumns)));
    if (isUnitColumn) columns[`${quantity}Unit`] = nextColumns;
  }
  return removeMisleadingColumns(table, columns);
}

/** The unit that ends a header: "Length (in)", "size_cm", "WeightLb", "Weight (lb/oz)". */
function findHeaderUnit(header: string, quantity: SizeQuantity): SizeUnit | null {
  const key = getHeaderKey(header);
  if (quantity === 'weight' && namesPoundsAndOunces(header)) return 'lb';
  // "Length (cm or in)" names no unit.
  if (/(cm|kg)(or)?(in|lb)|(in|inches|lbs?)(or)(cm|kg)|lbs?kg/.test(key)) return null;
  const suffixUnits = [...key].map((_, index) => findSizeUnit(key.slice(index)));
  return suffixUnits.find((unit) => unit && listSizeUnits(quantity).includes(unit)) ?? null;
}

function listDateValues(table: CsvTable, { date, time }: Columns): string[] {
  return [...listColumnValues(table, date), ...listColumnValues(table, time)];
}

function guessSettings(table: CsvTable, columns: Columns): Pick<Mapping, SettingName> {
  const headerOrder = /(dd?mm?|mm?dd?)yy/.exec(
    getHeaderKey(getHeader(table, columns.date)),
  )?.[1][0];
  const { dateOrder } = detectDateOrder(listDateValues(table, columns));
  return {
    dateOrder: dateOrder ?? (headerOrder === 'd' ? 'dmy' : headerOrder === 'm' ? 'mdy' : null),
    lengthUnit: findHeaderUnit(getHeader(table, columns.length), 'length'),
    weightUnit:
      findHeaderUnit(getHeader(table, columns.weight), 'weight') ?? (columns.ounces ? 'lb' : null),
    hemispheres: detectHemispheres(table, columns).hemispheres,
  };
}

/** Without `kind`, a table with positions holds waypoints, unless it has dates and species or baits. */
export function guessMapping(table: CsvTable, kind?: Mapping['kind']): Mapping {
  if (kind === undefined) {
    const mapping = guessMapping(table, 'catches');
    const { species, scientificName, bait, date, day } = mapping.columns;
    const describesFish = Boolean(species ?? scientificName ?? bait);
    const isLog = describesFish && Boolean(date ?? day ?? mapping.columns.time);
    const hasPosition = Boolean(mapping.columns.lat ?? mapping.columns.position);
    return hasPosition && !isLog ? guessMapping(table, 'waypoints') : mapping;
  }
  const columns = guessColumns(table, kind);
  return { kind, columns, ...guessSettings(table, columns), keepsOtherColumns: false };
}

/** Maps `field` to `column`, or to none, and guesses again the settings that depend on it. */
export function assignColumn(
  table: CsvTable,
  mapping: Mapping,
  field: Field,
  column: number | null,
): Mapping {
  const otherEntries = Object.entries(mapping.columns)
    .map(([name, indexes]) => [name, indexes.filter((index) => index !== column)] as const)
    .filter(([name, indexes]) => name !== field && indexes.length > 0);
  const columns: Columns = Object.fromEntries(otherEntries);
  if (column !== null) columns[field] = [column];

  const isChanged = (...fields: Field[]) =>
    fields.some((name) => String(columns[name]) !== String(mapping.columns[name]));
  const guessed = guessSettings(table, columns);
  return {
    ...mapping,
    columns,
    dateOrder: (isChanged('date', 'time') ? guessed : mapping).dateOrder,
    lengthUnit: (isChanged('length') ? guessed : mapping).lengthUnit,
    weightUnit: (isChanged('weight', 'ounces') ? guessed : mapping).weightUnit,
    hemispheres: (isChanged(...POSITION_FIELDS) ? guessed : mapping).hemispheres,
  };
}

function findSizeWithoutUnit(table: CsvTable, columns: Columns, quantity: SizeQuantity) {
  const texts = new Set(table.rows.map((row) => getSizeText(row, columns, quantity)));
  return [...texts].find(needsUnit);
}

export function listSettings(table: CsvTable, columns: Columns): Setting[] {
  const examples: [SettingName, Field, string | null | undefined][] = [
    [
      'dateOrder',
      columns.date ? 'date' : 'time',
      detectDateOrder(listDateValues(table, columns)).example,
    ],
    ['lengthUnit', 'length', findSizeWithoutUnit(table, columns, 'length')],
    ['weightUnit', 'weight', findSizeWithoutUnit(table, columns, 'weight')],
    ['hemispheres', columns.lon ? 'lon' : 'position', detectHemispheres(table, columns).example],
  ];
  return examples.flatMap(([name, field, example]) =>
    example ? [{ name, example, header: table.headers[columns[field]?.[0] ?? 0] }] : [],
  );
}

/** The column without which no row can be read, if it is unmapped. */
export function findMissingField({ kind, columns }: Mapping): 'date' | 'lat' | 'lon' | null {
  if (kind === 'catches' && !columns.date && !columns.day && !columns.time) return 'date';
  if (columns.lat && !columns.lon) return 'lon';
  const needsLatitude = Boolean(columns.lon) || (kind === 'waypoints' && !columns.position);
  return needsLatitude && !columns.lat ? 'lat' : null;
}

/** The columns whose values no field of a record stores. */
export function listOtherColumns(table: CsvTable, { kind, columns }: Mapping): number[] {
  const unstoredFields = kind === 'catches' ? ['quantity', 'place'] : [];
  const storedColumns = Object.entries(columns)
    .filter(([field]) => !unstoredFields.includes(field))
    .flatMap(([, indexes]) => indexes);
  return [...table.headers.keys()].filter((column) => !storedColumns.includes(column));
}

/** The bait columns that `row` fills after the one that is read, such as a lure beside a bait. */
function listUnreadBaitColumns(row: CsvRow, { bait = [] }: Columns): number[] {
  return bait.filter((column) => getCell(row, [column]) !== getCell(row, bait));
}

/** Lines such as "Water temp: 54", for the note of `row`. */
export function listOtherCells(table: CsvTable, mapping: Mapping, row: CsvRow): string[] {
  const otherColumns = mapping.keepsOtherColumns ? listOtherColumns(table, mapping) : [];
  return [...listUnreadBaitColumns(row, mapping.columns), ...otherColumns].flatMap((column) => {
    const text = getCell(row, [column]);
    return text === '' ? [] : [`${table.headers[column]}: ${text}`];
  });
}
