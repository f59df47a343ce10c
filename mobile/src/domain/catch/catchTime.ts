import type { CaptureTime } from '../photo/photo';
import {
  formatDate,
  formatTime,
  getStartOfDay,
  getZoneLabel,
  type LocalTime,
  MINUTE_MS,
  MONTH_NAMES,
  toEpochMs,
  toLocalTime,
  WEEKDAY_NAMES,
} from '../time/dateTime';
import type { Catch } from './catch';

type WallClock = Omit<LocalTime, 'weekday'>;

/**
 * An instant in epoch milliseconds, or a reading of the spot's clock. The reading keeps a time
 * that the angler chose unchanged when the pin is then moved to another zone.
 */
export type TimeInput = number | WallClock;

export type CatchTime = Pick<Catch, 'caughtAt'> & { timeZone: string | undefined };

export function resolveTimeInput(time: TimeInput, timeZone: string | undefined): number {
  return typeof time === 'number' ? time : toEpochMs(time, timeZone);
}

/** Without an EXIF offset, the camera is taken to have shown the spot's clock. */
export function toTimeInput({ localTime, utcOffsetMinutes }: CaptureTime): TimeInput {
  const wallClockMs = Date.parse(`${localTime}Z`);
  return utcOffsetMinutes === null
    ? toLocalTime(wallClockMs, 'UTC')
    : wallClockMs - utcOffsetMinutes * MINUTE_MS;
}

/** "Today", "Yesterday", "Sun 9 May" or "9 May 2025", by the spot's calendar. */
export function formatCatchDay({ caughtAt, timeZone }: CatchTime, now: number): string {
  // "Today" would be ambiguous where the spot's clock is not the phone's.
  if (timeZone === undefined || getZoneLabel(caughtAt, timeZone) === null) {
    const startOfDay = getStartOfDay(caughtAt, timeZone);
    if (startOfDay === getStartOfDay(now, timeZone)) return 'Today';
    if (startOfDay === getStartOfDay(now, timeZone, -1)) return 'Yesterday';
  }
  const local = toLocalTime(caughtAt, timeZone);
  const currentYear = toLocalTime(now, timeZone).year;
  const date = formatDate(local, currentYear);
  return local.year === currentYear ? `${WEEKDAY_NAMES[local.weekday].slice(0, 3)} ${date}` : date;
}

/** "17:21", or "17:21 UTC+11" when the spot's clock differs from the phone's. */
export function formatCatchClock(
  { caughtAt, timeZone }: CatchTime,
  uses24HourClock: boolean,
): string {
  const time = formatTime(toLocalTime(caughtAt, timeZone), uses24HourClock);
  const zoneLabel = timeZone === undefined ? null : getZoneLabel(caughtAt, timeZone);
  return zoneLabel === null ? time : `${time} ${zoneLabel}`;
}

export function formatCatchTime(time: CatchTime, now: number, uses24HourClock: boolean): string {
  return `${formatCatchDay(time, now)}, ${formatCatchClock(time, uses24HourClock)}`;
}

/** Months since January of year 0, by the spot's calendar. */
export function getMonthIndex({ caughtAt, timeZone }: CatchTime): number {
  const { year, month } = toLocalTime(caughtAt, timeZone);
  return year * 12 + month - 1;
}

/** "May", with the year when it is not the current one. */
export function formatMonth(monthIndex: number, now: number): string {
  const year = Math.floor(monthIndex / 12);
  const name = MONTH_NAMES[monthIndex % 12];
  return year === toLocalTime(now).year ? name : `${name} ${year}`;
}
