/**
 * Wall-clock time without Intl, which is unreliable on Hermes. Instants are epoch milliseconds.
 * An omitted `timeZone` means the phone's own zone.
 */
import { getUtcOffsetMinutes } from './timeZones';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
/** Indexed by `LocalTime.weekday`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export interface LocalTime {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  /** 0 is Sunday. */
  weekday: number;
}

function getOffsetMinutes(epochMs: number, timeZone?: string): number {
  return timeZone === undefined
    ? -new Date(epochMs).getTimezoneOffset()
    : getUtcOffsetMinutes(timeZone, epochMs);
}

export function toLocalTime(epochMs: number, timeZone?: string): LocalTime {
  const shifted = new Date(epochMs + getOffsetMinutes(epochMs, timeZone) * MINUTE_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    weekday: shifted.getUTCDay(),
  };
}

/**
 * Fields may overflow, so `day + 1` is tomorrow. A repeated time gives its first occurrence;
 * a skipped time moves forward by the length of the gap.
 */
export function toEpochMs(local: Omit<LocalTime, 'weekday'>, timeZone?: string): number {
  const wallClockMs = Date.UTC(local.year, local.month - 1, local.day, local.hour, local.minute);
  const offsets = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getOffsetMinutes(wallClockMs + shiftMs, timeZone),
  );
  const validOffset = offsets.find(
    (offset) => getOffsetMinutes(wallClockMs - offset * MINUTE_MS, timeZone) === offset,
  );
  return wallClockMs - (validOffset ?? offsets[0]) * MINUTE_MS;
}

/** The start of the local day that is `dayOffset` days after the one containing `epochMs`. */
export function getStartOfDay(epochMs: number, timeZone?: string, dayOffset = 0): number {
  const local = toLocalTime(epochMs, timeZone);
  return toEpochMs({ ...local, day: local.day + dayOffset, hour: 0, minute: 0 }, timeZone);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "07:05" or "7:05 am". */
export function formatTime(
  local: Pick<LocalTime, 'hour' | 'minute'>,
  uses24HourClock: boolean,
): string {
  const minutes = padTwoDigits(local.minute);
  if (uses24HourClock) return `${padTwoDigits(local.hour)}:${minutes}`;
  return `${local.hour % 12 || 12}:${minutes} ${local.hour % 24 < 12 ? 'am' : 'pm'}`;
}

/** An axis label: "06:00" or "6 am". */
export function formatHour(hour: number, uses24HourClock: boolean): string {
  const time = formatTime({ hour, minute: 0 }, uses24HourClock);
  return uses24HourClock ? time : time.replace(':00', '');
}

/** "9 May", with the year when it differs from `currentYear`. */
export function formatDate(local: LocalTime, currentYear: number = local.year): string {
  const dayAndMonth = `${local.day} ${MONTH_NAMES[local.month - 1].slice(0, 3)}`;
  return local.year === currentYear ? dayAndMonth : `${dayAndMonth} ${local.year}`;
}

/** "UTC+11" or "UTC−3:30" when the spot's clock differs from the phone's at `epochMs`, else null. */
export function getZoneLabel(epochMs: number, timeZone: string): string | null {
  const offset = getOffsetMinutes(epochMs, timeZone);
  if (offset === getOffsetMinutes(epochMs)) return null;
  if (offset === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
}
