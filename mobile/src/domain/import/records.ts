/** What the readers of all formats produce. */
import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';

import type { Catch, CatchFields } from '../catch/catch';
import { PENDING_WEATHER, type SnapshotWeather } from '../catch/snapshot';
import type { Waypoint, WaypointFields } from '../map/waypoint';
import { foldText } from '../text';

export interface ImportedCatch
  extends CatchFields, Pick<Catch, 'id' | 'timeZone' | 'approximateLat' | 'approximateLon'> {
  weather: SnapshotWeather;
}

/** The values of what a spreadsheet or a photo does not give. */
export const NEW_CATCH_DEFAULTS = {
  photoKey: null,
  lengthCm: null,
  weightKg: null,
  bait: null,
  notes: '',
  disposition: null,
  privacy: 'hidden',
  approximateLat: null,
  approximateLon: null,
  weather: PENDING_WEATHER,
} satisfies Partial<ImportedCatch>;

export interface ImportedWaypoint extends WaypointFields, Pick<Waypoint, 'id' | 'createdAt'> {}

export interface ImportedRecords {
  catches: ImportedCatch[];
  waypoints: ImportedWaypoint[];
}

export interface RowProblem {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Written for the user; names the value and the cause. */
  message: string;
  /** False when the row is imported without the value that `message` names. */
  isSkipped: boolean;
}

/** Makes a row unreadable. `message` is written for the user. */
export class RowError extends Error {}

/** Adds a problem with `isSkipped` false to the row being read. */
export type WarnAboutRow = (message: string) => void;

/** Returns null, and appends the cause to `problems`, if `read` throws a RowError. */
export function readRow<Result>(
  line: number,
  problems: RowProblem[],
  read: (warn: WarnAboutRow) => Result,
): Result | null {
  const warnings: RowProblem[] = [];
  try {
    const result = read((message) => warnings.push({ line, message, isSkipped: false }));
    problems.push(...warnings);
    return result;
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    problems.push({ line, message: error.message, isSkipped: true });
    return null;
  }
}

/** A name-based UUID (version 3). */
export function createContentId(content: string | Uint8Array): string {
  const hash = md5(content);
  hash[6] = (hash[6] & 0x0f) | 0x30;
  hash[8] = (hash[8] & 0x3f) | 0x80;
  return bytesToHex(hash).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * Returns a function from a row's identifying text to its id. A repeated import therefore gives
 * the same ids, while equal rows of one file, which are separate fish, get different ones.
 */
export function createIdGenerator(): (rowKey: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (rowKey) => {
    const occurrence = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrence + 1);
    return createContentId(`${occurrence} ${rowKey}`);
  };
}

/** Equal for one waypoint in two files: the same name within about a meter. */
export function getWaypointKey({ name, lat, lon }: Omit<WaypointFields, 'note'>): string {
  return `waypoint ${foldText(name)} ${lat.toFixed(5)} ${lon.toFixed(5)}`;
}

/** What the log already holds. */
export interface KnownRecords {
  catchIds: ReadonlySet<string>;
  waypoints: Omit<ImportedWaypoint, 'note' | 'createdAt'>[];
}

/** A waypoint also counts as known by its name and position, since GPX carries no id. */
export function removeKnownRecords(records: ImportedRecords, known: KnownRecords): ImportedRecords {
  const waypointIds = new Set(known.waypoints.map(({ id }) => id));
  const waypointKeys = new Set(known.waypoints.map(getWaypointKey));
  return {
    catches: records.catches.filter(({ id }) => !known.catchIds.has(id)),
    waypoints: records.waypoints.filter(
      (waypoint) => !waypointIds.has(waypoint.id) && !waypointKeys.has(getWaypointKey(waypoint)),
    ),
  };
}
