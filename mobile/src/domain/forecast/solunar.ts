import { getMoonTimes, getTimes } from 'suncalc';

import type { Coordinates } from '../geo/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';

/** A half-open interval in epoch milliseconds: `end` is excluded. */
export interface TimeRange {
  start: number;
  end: number;
}

export interface BiteWindow extends TimeRange {
  kind: 'major' | 'minor';
}

/** Instants rounded to the minute, so that a score agrees with the times shown beside it. */
export interface SkyEvents {
  sunrises: number[];
  sunsets: number[];
  moonrises: number[];
  moonsets: number[];
  upperTransits: number[];
  lowerTransits: number[];
}

const WINDOW_DURATIONS_MS = { major: 2 * HOUR_MS, minor: HOUR_MS };
/**
 * suncalc reports one event of a kind in 24 hours, but two can fall within them, as moonrises do
 * at high latitudes. Scans that overlap find both.
 */
const SCAN_STEP_MS = 20 * HOUR_MS;
/** Events of one kind that are closer than this are one event found by two scans. */
const DUPLICATE_TOLERANCE_MS = 10 * MINUTE_MS;

export function isInRange(time: number, { start, end }: TimeRange): boolean {
  return time >= start && time < end;
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function getMidpoint({ start, end }: TimeRange): number {
  return (start + end) / 2;
}

/** The events in the 24 hours from `start`, a whole minute. */
function scanDay({ lat, lon }: Coordinates, start: number) {
  const date = new Date(start);
  // suncalc scans a civil day, so this is the offset of a zone whose midnight is `start`.
  const utcOffsetMinutes = -(start % DAY_MS) / MINUTE_MS;
  return {
    sun: getTimes(date, lat, lon, 0, utcOffsetMinutes),
    moon: getMoonTimes(date, lat, lon, utcOffsetMinutes),
  };
}

function collectInstants(dates: (Date | null | undefined)[], range: TimeRange): number[] {
  return dates
    .flatMap((date) => (date ? [Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS] : []))
    .sort((first, second) => first - second)
    .filter((time, index, times) => index === 0 || time - times[index - 1] > DUPLICATE_TOLERANCE_MS)
    .filter((time) => isInRange(time, range));
}

/** Every event in `range`, in time order. A day may have none of a kind, or two. */
export function findSkyEvents(position: Coordinates, range: TimeRange): SkyEvents {
  const firstScanIndex = Math.floor(range.start / SCAN_STEP_MS);
  const scans = Array.from(
    { length: Math.ceil(range.end / SCAN_STEP_MS) - firstScanIndex },
    (_, index) => scanDay(position, (firstScanIndex + index) * SCAN_STEP_MS),
  );
  const collectEvents = (getDate: (scan: (typeof scans)[number]) => Date | null | undefined) =>
    collectInstants(scans.map(getDate), range);
  return {
    sunrises: collectEvents(({ sun }) => sun.sunrise),
    sunsets: collectEvents(({ sun }) => sun.sunset),
    moonrises: collectEvents(({ moon }) => moon.rise),
    moonsets: collectEvents(({ moon }) => moon.set),
    upperTransits: collectEvents(({ moon }) => moon.transit),
    lowerTransits: collectEvents(({ moon }) => moon.lowerTransit),
  };
}

/** Major windows are centred on the moon's transits, minor ones on its rise and set. */
export function getBiteWindows(events: SkyEvents): BiteWindow[] {
  const createWindows = (kind: BiteWindow['kind'], centers: number[]) =>
    centers.map((center) => ({
      kind,
      start: center - WINDOW_DURATIONS_MS[kind] / 2,
      end: center + WINDOW_DURATIONS_MS[kind] / 2,
    }));
  return [
    ...createWindows('major', [...events.upperTransits, ...events.lowerTransits]),
    ...createWindows('minor', [...events.moonrises, ...events.moonsets]),
  ].sort((first, second) => first.start - second.start);
}

/** The window that contains `time`; a major one takes precedence where two overlap. */
export function findActiveWindow(windows: BiteWindow[], time: number): BiteWindow | undefined {
  const activeWindows = windows.filter((window) => isInRange(time, window));
  return activeWindows.find((window) => window.kind === 'major') ?? activeWindows[0];
}

/** The parts of `range` in which the sun is down: all of it in a polar night. */
export function findNights(
  position: Coordinates,
  events: SkyEvents,
  range: TimeRange,
): TimeRange[] {
  const crossings = [...events.sunrises, ...events.sunsets]
    .filter((time) => isInRange(time, range))
    .sort((first, second) => first - second);
  const startsAtNight =
    crossings.length > 0
      ? events.sunrises.includes(crossings[0])
      : getTimes(new Date(getMidpoint(range)), position.lat, position.lon).alwaysDown === true;
  return [range.start, ...crossings]
    .map((start, index) => ({ start, end: crossings[index] ?? range.end }))
    .filter((_, index) => (index % 2 === 0) === startsAtNight);
}
