/** The time of a catch from a row's date, time and zone columns. */
import { MINUTE_MS, toEpochMs } from '../../time/dateTime';
import { isKnownTimeZone } from '../../time/timeZones';
import { createValueError } from '../importedText';
import { RowError } from '../records';
import {
  type CalendarDate,
  type ClockTime,
  type DateOptions,
  type DateTimeCell,
  parseDateCell,
  parseTimeCell,
  parseUtcOffset,
} from './dateCell';
import { type Columns, getHeader } from './mapping';
import { isMissingValue } from './sizeCell';
import { type CsvRow, type CsvTable, getCell } from './table';

/** As the file gives it. Without an offset or a zone, it is a reading of the spot's clock. */
export interface RowTime extends CalendarDate, ClockTime {
  timeZone: string | null;
  /** False when the row has only a date, and the time is noon. */
  hasClockTime: boolean;
}

export interface RowTimeOptions extends DateOptions {
  /** Applies to the rows that name no offset or zone themselves. */
  headerOffsetMinutes: number | null;
}

/** Keeps the date the same in any zone within twelve hours. */
const NOON: ClockTime = { hour: 12, minute: 0, second: 0, utcOffsetMinutes: null };
const ORDER_DESCRIPTIONS = { dmy: 'day', mdy: 'month', ymd: 'year' };

/** The offset in a header such as "Time (UTC)" or "Date/time (GMT-5)". */
export function findHeaderOffset(table: CsvTable, columns: Columns): number | null {
  const headers = `${getHeader(table, columns.time)}, ${getHeader(table, columns.date)}`;
  const match = /(utc|gmt)( ?[+-]\d\d?(:?\d\d)?)?(?![a-z])/i.exec(headers);
  return match && parseUtcOffset(match[0]);
}

function getTimeText(row: CsvRow, columns: Columns): string {
  const text = getCell(row, columns.time);
  return /\d$/.test(text) ? `${text} ${getCell(row, columns.halfDay)}`.trim() : text;
}

function getDateText(row: CsvRow, columns: Columns): string {
  if (columns.date || !columns.day) return getCell(row, columns.date);
  const parts = [columns.year, columns.month, columns.day].map((part) => getCell(row, part));
  return parts.every((part) => part === '') ? '' : parts.join('-');
}

function readDateCell(text: string, options: DateOptions): DateTimeCell {
  if (isMissingValue(text)) return { date: null, time: null };
  const cell = parseDateCell(text, options);
  if (cell) return cell;
  const dateOrder = options.dateOrder === 'dmy' ? 'mdy' : 'dmy';
  if (parseDateCell(text, { ...options, dateOrder })) {
    const firstPart = ORDER_DESCRIPTIONS[options.dateOrder];
    throw createValueError(text, `isn’t a date with the ${firstPart} first.`);
  }
  throw createValueError(text, 'isn’t a date with day, month and year, like 2024-05-31.');
}

function isMidnight({ hour, minute, second }: ClockTime): boolean {
  return hour === 0 && minute === 0 && second === 0;
}

/** Anglers' Log writes "America/New York". Null for a name such as "Eastern Time". */
function findZoneName(text: string): string | null {
  const name = text.replaceAll(' ', '_');
  return name !== '' && isKnownTimeZone(name) ? name : null;
}

/**
 * Calls `keepUnreadableTime` for a time cell such as "dusk", and reads the row as having only a date.
 *
 * @throws RowError if the row has no date that can be read.
 */
export function readRowTime(
  row: CsvRow,
  columns: Columns,
  options: RowTimeOptions,
  keepUnreadableTime: (text: string) => void,
): RowTime {
  const dateCell = readDateCell(getDateText(row, columns), options);
  const timeText = getTimeText(row, columns);
  const hasTimeText = !isMissingValue(timeText);
  const timeCell = hasTimeText ? parseTimeCell(timeText, options) : null;
  // Spreadsheets show a bare time as one on 30 December 1899 or 1 January 1900.
  const timeCellDate = timeCell?.date && timeCell.date.year > 1904 ? timeCell.date : null;
  const date = timeCellDate ?? dateCell.date;
  if (!date) throw new RowError('The row has no date.');
  if (hasTimeText && !timeCell) keepUnreadableTime(timeText);

  // A date column of a spreadsheet or a database pads each date with 00:00:00.
  const isPadded = dateCell.time !== null && isMidnight(dateCell.time);
  const isLocalPadding = isPadded && dateCell.time?.utcOffsetMinutes === null;
  const time = timeCell?.time ?? (isLocalPadding ? null : dateCell.time);
  if (!time) return { ...date, ...NOON, timeZone: null, hasClockTime: false };
  const zoneText = getCell(row, columns.timeZone);
  const offsetMinutes = zoneText ? parseUtcOffset(zoneText) : options.headerOffsetMinutes;
  return {
    ...date,
    ...time,
    utcOffsetMinutes: time.utcOffsetMinutes ?? offsetMinutes,
    timeZone: findZoneName(zoneText),
    hasClockTime: true,
  };
}

/** Epoch milliseconds. An omitted `spotTimeZone` means the phone's zone. */
export function resolveRowTime(time: RowTime, spotTimeZone?: string): number {
  const { year, month, day, hour, minute, second, utcOffsetMinutes, timeZone } = time;
  if (utcOffsetMinutes === null) return toEpochMs(time, timeZone ?? spotTimeZone) + second * 1000;
  return Date.UTC(year, month - 1, day, hour, minute, second) - utcOffsetMinutes * MINUTE_MS;
}
