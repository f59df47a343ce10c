/** Dates and times as people and spreadsheets write them. `Date.parse` is reliable only for ISO. */
import { foldText } from '../../text';
import { DAY_MS, MINUTE_MS } from '../../time/dateTime';

/** The order of day, month and year in a date whose year does not lead with four digits. */
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

export interface ClockTime {
  hour: number;
  minute: number;
  second: number;
  utcOffsetMinutes: number | null;
}

export interface DateTimeCell {
  date: CalendarDate | null;
  time: ClockTime | null;
}

export interface DateOptions {
  dateOrder: DateOrder;
  /** A two-digit year is the latest such year up to this one. */
  currentYear: number;
}

const MAX_CELL_LENGTH = 80;
/** English, German, French, Spanish, Portuguese, Italian, Dutch and Swedish, without accents. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa|maer)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mei|maj|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|out|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
const OFFSET = String.raw`(?:utc|gmt)? ?([+-])(\d\d?):?(\d\d)?|(z|utc|gmt)`;
const OFFSET_PATTERN = new RegExp(`^(?:${OFFSET})$`);
/** Hour, minute and second; am or pm; the offset; and a zone abbreviation or unit, which is ignored. */
const CLOCK_PATTERN = new RegExp(
  String.raw`(?:^|[t, _])(\d\d?)(?:[:h時](\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?= ?[ap]\.? ?m\b))` +
    String.raw`(?: ?([ap])(?:\.? ?m)?\b\.?)?(?: ?(${OFFSET})\b)?(?: ?(?:\(?[a-z]{1,3}t\b\)?|uhr|hrs|h\b|分))?`,
);
/** Its second half would pass for a UTC offset. */
const TIME_RANGE_PATTERN = /(^| )\d\d?:\d\d ?- ?\d\d?:\d\d/;
const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;
const NUMERIC_DATE_PATTERN = /^\D*(\d\d?)[/. -]+(\d\d?)[/. -]+(?:\d{4}|\d\d)(?![\d:])/;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** "UTC-04:00", "+0530" or "Z" as minutes east of UTC; null for any other text. */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text.toLowerCase().replace('−', '-'));
  if (!match) return null;
  const [, sign, hours = '0', minutes = '0'] = match;
  const offset = Number(hours) * 60 + Number(minutes);
  if (offset > 14 * 60) return null;
  return sign === '-' ? -offset : offset;
}

function createDate(year: number, month: number, day: number): CalendarDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? { year, month, day } : null;
}

function expandYear(digits: string, currentYear: number): number {
  if (digits.length === 4) return Number(digits);
  if (digits.length !== 2) return NaN;
  return 2000 + Number(digits) <= currentYear ? 2000 + Number(digits) : 1900 + Number(digits);
}

/** The last month name, since a weekday before it can resemble one ("martes", "mardi"). */
function findNamedMonth(text: string): number | undefined {
  return (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter((month) => month > 0)
    .at(-1);
}

function parseDate(text: string, { dateOrder, currentYear }: DateOptions): CalendarDate | null {
  const isoParts = ISO_DATE_PATTERN.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  const numbers = isoParts?.slice(1) ?? text.match(/\d+/g) ?? [];
  const isYearFirst = numbers[0]?.length === 4;
  if (numbers.length === 2) {
    const [day, year] = isYearFirst ? [numbers[1], numbers[0]] : numbers;
    return createDate(expandYear(year, currentYear), findNamedMonth(text) ?? NaN, Number(day));
  }
  if (numbers.length !== 3) return null;
  // "5-6 July 2019" is a range of days, while "martes 5/6/2019" only starts with a weekday.
  if (findNamedMonth(text) && !/\d([/.-])\d+\1\d/.test(text)) return null;
  const order = isYearFirst ? 'ymd' : dateOrder;
  const [year, month, day] = [...'ymd'].map((part) => numbers[order.indexOf(part)]);
  return createDate(expandYear(year, currentYear), Number(month), Number(day));
}

function toClockTime(match: RegExpExecArray): ClockTime | null {
  const [, hourText, minuteText = '0', secondText = '0', halfDay, offsetText] = match;
  const [clockHour, minute, second] = [hourText, minuteText, secondText].map(Number);
  if (clockHour > 23 || minute > 59 || second > 59) return null;
  if (halfDay === 'a' && clockHour > 12) return null;
  const hour = halfDay ? (clockHour % 12) + (halfDay === 'p' ? 12 : 0) : clockHour;
  return { hour, minute, second, utcOffsetMinutes: offsetText ? parseUtcOffset(offsetText) : null };
}

function splitInstant(epochMs: number, utcOffsetMinutes: number | null): DateTimeCell {
  const date = new Date(epochMs);
  const [hour, minute, second] = [date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()];
  return {
    date: { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() },
    time: { hour, minute, second, utcOffsetMinutes },
  };
}

/** A serial date's fraction is often cut to a few digits, so it is rounded to the minute. */
function convertSerialDate(dayCount: number): DateTimeCell {
  const minuteCount = Math.round((dayCount * DAY_MS) / MINUTE_MS);
  return splitInstant(SERIAL_EPOCH_MS + minuteCount * MINUTE_MS, null);
}

/** A spreadsheet's serial date, or Unix time in seconds or milliseconds. */
function parseNumericInstant(text: string): DateTimeCell | null {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const { date, time } = convertSerialDate(Number(text.replace(',', '.')));
    return { date, time: /[.,]/.test(text) ? time : null };
  }
  if (/^1\d{9}(\.\d+)?$/.test(text)) return splitInstant(Number(text) * 1000, 0);
  if (/^1\d{12}$/.test(text)) return splitInstant(Number(text), 0);
  return null;
}

/** Reads a date, a time or both. Null if any part of `cellText` is neither. */
export function parseDateCell(cellText: string, options: DateOptions): DateTimeCell | null {
  if (cellText.length > MAX_CELL_LENGTH || TIME_RANGE_PATTERN.test(cellText)) return null;
  // After a date, a point can separate the hour from the minute.
  const text = foldText(cellText).replace(/(\d,? \d\d?)\.(\d\d)$/, '$1:$2');
  const instant = parseNumericInstant(text);
  if (instant) return instant;
  const clockMatch = CLOCK_PATTERN.exec(text);
  const time = clockMatch && toClockTime(clockMatch);
  if (clockMatch && !time) return null;
  const dateText = clockMatch ? text.replace(clockMatch[0], ' ').trim() : text;
  if (dateText === '') return { date: null, time };
  const date = parseDate(dateText, options);
  return date && { date, time };
}

/** Also reads what is a time only in a column of times: "15.30", "0730", "7", a fraction of a day. */
export function parseTimeCell(text: string, options: DateOptions): DateTimeCell | null {
  if (/^0?[.,](\d|\d{3,}|[6-9]\d|25)$/.test(text)) {
    return { date: null, time: convertSerialDate(Number(text.replace(',', '.'))).time };
  }
  const match = /^(\d\d?)(?:\.?(\d\d))? ?([ap]\.?m?\.?|h|hrs|uhr)?$/i.exec(text);
  if (!match) return parseDateCell(text, options);
  const [, hour, minute = '00', suffix = ''] = match;
  const halfDay = /^[ap]/i.test(suffix) ? ` ${suffix[0]}m` : '';
  return parseDateCell(`${hour}:${minute}${halfDay}`, options);
}

export interface DateOrderEvidence {
  /** Null when the dates fit both orders, or contradict each other. */
  dateOrder: DateOrder | null;
  /** A date that the order changes; null when there is none. */
  example: string | null;
}

export function detectDateOrder(cellTexts: string[]): DateOrderEvidence {
  const dates = cellTexts.flatMap((text) => {
    const match = NUMERIC_DATE_PATTERN.exec(text);
    // In "Aug 20, 23 15:18" the numbers are not day and month.
    if (!match || findNamedMonth(foldText(text))) return [];
    return [{ text, first: Number(match[1]), second: Number(match[2]) }];
  });
  const unequalDates = dates.filter(({ first, second }) => first !== second);
  if (unequalDates.length === 0) return { dateOrder: 'dmy', example: null };
  const hasDayFirst = dates.some(({ first }) => first > 12);
  const hasMonthFirst = dates.some(({ second }) => second > 12);
  const ambiguousDate = unequalDates.find(({ first, second }) => first <= 12 && second <= 12);
  const example = (ambiguousDate ?? unequalDates[0]).text;
  if (hasDayFirst === hasMonthFirst) return { dateOrder: null, example };
  return { dateOrder: hasDayFirst ? 'dmy' : 'mdy', example };
}
