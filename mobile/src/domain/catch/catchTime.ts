import type { CaptureTime } from '../photo/photo';
import {
  DAY_MS,
  formatDate,
  formatTime,
  getStartOfDay,
  getZoneLabel,
  type LocalTime,
  MINUTE_MS,
  toEpochMs,
  toLocalTime,
  WEEKDAY_NAMES,
} from '../time/dateTime';
import { getUtcOffsetMinutes } from '../time/timeZones';
import type { Catch } from './catch';

type WallClock = Omit<LocalTime, 'weekday'>;

type StoredTime = Pick<Catch, 'caughtAt' | 'timeZone'>;

/**
 * An instant in epoch milliseconds, a reading of the spot's clock, or a stored catch's time. The
 * last two keep their reading when the pin is moved to another zone.
 */
export type TimeInput = number | WallClock | StoredTime;

export type CatchTime = Pick<Catch, 'caughtAt'> & { timeZone: string | undefined };

/** Keeps the instant instead of the reading where the reading would be after `now`. */
function convertStoredTime(stored: StoredTime, timeZone: string, now: number): number {
  const storedOffsetMinutes = getUtcOffsetMinutes(stored.timeZone, stored.caughtAt);
  const shiftMinutes = storedOffsetMinutes - getUtcOffsetMinutes(timeZone, stored.caughtAt);
  const caughtAt = stored.caughtAt + shiftMinutes * MINUTE_MS;
  return caughtAt <= now ? caughtAt : stored.caughtAt;
}

export function resolveTimeInput(
  time: TimeInput,
  timeZone: string | undefined,
  now: number,
): number {
  if (typeof time === 'number') return time;
  if ('caughtAt' in time) return convertStoredTime(time, timeZone ?? time.timeZone, now);
  return toEpochMs(time, timeZone);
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

/** Months since January of year 0. */
export function toMonthIndex({ year, month }: LocalTime): number {
  return year * 12 + month - 1;
}

export function getMonthIndex({ caughtAt, timeZone }: CatchTime): number {
  return toMonthIndex(toLocalTime(caughtAt, timeZone));
}

/** Days since 1 January 1970, by the spot's calendar. */
export function getDayIndex({ caughtAt, timeZone }: Pick<Catch, 'caughtAt' | 'timeZone'>): number {
  return Math.floor((caughtAt + getUtcOffsetMinutes(timeZone, caughtAt) * MINUTE_MS) / DAY_MS);
}
