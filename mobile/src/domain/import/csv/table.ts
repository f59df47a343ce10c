/** Splits CSV text into a header and rows, whatever its delimiter and whatever stands above it. */
import Papa from 'papaparse';

import { cleanText, REPLACEMENT_CHARACTER } from '../importedText';
import { ImportError, MAX_ROW_COUNT } from '../importError';
import { createLineCounter } from '../xmlElements';
import { countKnownHeaders } from './headers';
import { isUnitName } from './sizeCell';

export interface CsvRow {
  line: number;
  /** As in the file; `getCell` cleans them. */
  cells: string[];
  /** Set when a quotation mark is misplaced: the last line that the row has swallowed. */
  malformedUntilLine: number | null;
}

export interface CsvTable {
  headers: string[];
  rows: CsvRow[];
}

interface Layout {
  delimiter: string;
  /** Counts the rows that are not blank. */
  headerIndex: number;
  knownHeaderCount: number;
  columnCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { textLength: 32 * 1024, rowCount: 30 };
const MAX_COLUMN_COUNT = 1000;
const NUMBER_PATTERN = /^[+-]?\d+[.,]\d+$/;

/** Papa Parse takes a quotation mark after a space for text; `a, "b, c"` is meant as two cells. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

/** Returns the first `maxRowCount` rows that are not blank. */
function splitRows(rawText: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const text = removeSpacesBeforeQuotes(rawText, delimiter);
  const getLine = createLineCounter(text);
  const rows: CsvRow[] = [];
  let rowStartIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row, which would defeat `abort`.
    fastMode: false,
    step({ data: cells, errors, meta }, parser) {
      const line = getLine(rowStartIndex);
      rowStartIndex = meta.cursor;
      const malformedUntilLine = errors.length > 0 ? getLine(meta.cursor - 1) : null;
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells, malformedUntilLine });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** The header is the first row with the most known column names, or else with the most cells. */
function findLayout(text: string): Layout {
  const head = text.slice(0, HEADER_SEARCH.textLength);
  const layouts = DELIMITERS.flatMap((delimiter) =>
    splitRows(head, delimiter, HEADER_SEARCH.rowCount).map(({ cells }, headerIndex) => {
      const knownHeaderCount = countKnownHeaders(cells.slice(0, MAX_COLUMN_COUNT));
      // One match is no evidence: a data row can hold the word "Lake".
      return {
        delimiter,
        headerIndex,
        knownHeaderCount: knownHeaderCount > 1 ? knownHeaderCount : 0,
        columnCount: cells.length,
      };
    }),
  );
  if (layouts.length === 0) throw new ImportError('empty_file');
  return layouts.reduce((best, layout) => (isBetterLayout(layout, best) ? layout : best));
}

function isBetterLayout(layout: Layout, best: Layout): boolean {
  if (layout.knownHeaderCount + best.knownHeaderCount > 0) {
    return layout.knownHeaderCount > best.knownHeaderCount;
  }
  // The first row that a delimiter splits stands for it: decimal commas split only data rows.
  if (best.columnCount === 1 || layout.columnCount === 1) return layout.columnCount > 1;
  if (layout.headerIndex !== best.headerIndex) return layout.headerIndex < best.headerIndex;
  return layout.columnCount > best.columnCount;
}

function isUnitRow({ cells }: CsvRow): boolean {
  return cells.some(isUnitName) && !cells.some((cell) => /\d/.test(cell));
}

/** `text` has line feeds as its line ends. */
export function parseCsvTable(text: string): CsvTable {
  const { delimiter, headerIndex, knownHeaderCount, columnCount } = findLayout(text);
  if (knownHeaderCount === 0 && text.includes(REPLACEMENT_CHARACTER)) {
    throw new ImportError('not_utf8');
  }
  if (columnCount === 1 || columnCount > MAX_COLUMN_COUNT) throw new ImportError('unknown_format');

  const maxRowCount = MAX_ROW_COUNT + HEADER_SEARCH.rowCount + 2;
  const rows = splitRows(text, delimiter, maxRowCount).slice(headerIndex);
  const hasHeader = !rows[0].cells.some((cell) => NUMBER_PATTERN.test(cell.trim()));
  const names = knownHeaderCount > 0 || hasHeader ? rows.splice(0, 1)[0].cells : [];
  const units = rows.length > 0 && isUnitRow(rows[0]) ? rows.splice(0, 1)[0].cells : [];
  if (rows.length === 0) throw new ImportError('no_rows');
  if (rows.length > MAX_ROW_COUNT) throw new ImportError('too_many_rows');

  const headers = Array.from({ length: columnCount }, (_, index) => {
    const unit = isUnitName(units[index] ?? '') ? units[index] : '';
    return cleanText(`${names[index] ?? ''} ${unit}`) || `Column ${index + 1}`;
  });
  return { headers, rows };
}

/** The first non-empty cell of `columns`, without the apostrophe that disarms a formula. */
export function getCell({ cells }: CsvRow, columns: readonly number[] = []): string {
  for (const column of columns) {
    const text = cleanText(cells[column] ?? '');
    if (text !== '') return /^'[=+\-@]/.test(text) ? text.slice(1) : text;
  }
  return '';
}

/** The distinct, non-empty cells of `columns`. */
export function listColumnValues(table: CsvTable, columns: readonly number[] = []): string[] {
  if (columns.length === 0) return [];
  const values = new Set(table.rows.map((row) => getCell(row, columns)));
  values.delete('');
  return [...values];
}
