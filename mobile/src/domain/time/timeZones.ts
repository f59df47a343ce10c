import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinates } from '../geo/geo';

interface TimeZoneTable {
  /** IANA zone name to its index in `histories`. */
  zones: Record<string, number>;
  /** Each is [offset, transition, offset, ...]: minutes east of UTC and minutes since the epoch. */
  histories: number[][];
}

/** The table replaces Intl, whose time zone support on Hermes depends on the phone's OS version. */
function loadTable(): TimeZoneTable {
  // Unlike an import, `require` defers the table's evaluation to its first use.
  return require('../../../assets/data/timeZones.json') as TimeZoneTable;
}

/** The IANA zone at a position; on the open sea, a nautical zone such as "Etc/GMT+5". */
export function findTimeZone({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(lat, lon);
}

export function isKnownTimeZone(timeZone: string): boolean {
  return Object.hasOwn(loadTable().zones, timeZone);
}

/**
 * Minutes to add to UTC for the zone's wall clock (Denver in winter: -420). Exact from 2000 to
 * 2039; outside that range the offset at its nearer end applies.
 *
 * @throws RangeError if `timeZone` is not an IANA zone name.
 */
export function getUtcOffsetMinutes(timeZone: string, epochMs: number): number {
  if (!isKnownTimeZone(timeZone)) {
    throw new RangeError(`timeZone must be an IANA zone name, got "${timeZone}"`);
  }
  const { zones, histories } = loadTable();
  const history = histories[zones[timeZone]];
  const epochMinute = epochMs / 60_000;

  // Binary search for the count of transitions at or before epochMinute.
  let low = 0;
  let high = (history.length - 1) / 2;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (history[2 * middle + 1] <= epochMinute) low = middle + 1;
    else high = middle;
  }
  return history[2 * low];
}
