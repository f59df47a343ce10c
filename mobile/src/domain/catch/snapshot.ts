import { type Coordinates, getDistanceKm } from '../geo/geo';
import type { SyncStatus } from '../syncStatus';
import { MINUTE_MS } from '../time/dateTime';

export type SnapshotStatus = 'ok' | 'pending' | 'unavailable';
export type PressureTrend = 'rising' | 'steady' | 'falling';
export type TideState = 'rising' | 'falling' | 'high' | 'low' | 'none';
/** The values to fetch again: `all` after a small edit, or only the `tide`. */
export type StaleValues = 'all' | 'tide';

const SMALL_EDIT_DISTANCE_KM = 5;
const SMALL_EDIT_DURATION_MS = 30 * MINUTE_MS;
/** From the least complete snapshot to the most, as on the server. */
const STATUS_ORDER: SnapshotStatus[] = ['pending', 'unavailable', 'ok'];
const FRESHNESS_ORDER: (StaleValues | null)[] = ['all', 'tide', null];

/** The time and position that a snapshot is for. */
export interface SnapshotKey extends Coordinates {
  caughtAt: number;
}

/** The readings are null unless `status` is `ok`; trend and cloud can be null even then. */
export interface SnapshotWeather {
  status: SnapshotStatus;
  tempC: number | null;
  pressureMb: number | null;
  pressureTrend: PressureTrend | null;
  windKph: number | null;
  /** The origin of the wind, as in NNW. */
  windDir: string | null;
  cloudPct: number | null;
  tideState: TideState | null;
  fetchedAt: number | null;
}

/** The moon is not stored: it follows from `caughtAt`, so it is known in every status. */
export interface Snapshot extends SnapshotKey, SnapshotWeather, SyncStatus {
  catchId: string;
  staleValues: StaleValues | null;
}

export const PENDING_WEATHER: SnapshotWeather = {
  status: 'pending',
  tempC: null,
  pressureMb: null,
  pressureTrend: null,
  windKph: null,
  windDir: null,
  cloudPct: null,
  tideState: null,
  fetchedAt: null,
};

export function isSameSnapshotKey(first: SnapshotKey, second: SnapshotKey): boolean {
  return first.caughtAt === second.caughtAt && first.lat === second.lat && first.lon === second.lon;
}

/** Recorded weather is kept through an edit of at most 5 km and 30 minutes. */
export function isSmallEdit(before: SnapshotKey, after: SnapshotKey): boolean {
  return (
    Math.abs(after.caughtAt - before.caughtAt) <= SMALL_EDIT_DURATION_MS &&
    getDistanceKm(before, after) <= SMALL_EDIT_DISTANCE_KM
  );
}

/** Of two snapshots with the same key, the one with the higher rank wins in sync. */
export function getSnapshotRank({
  status,
  staleValues,
}: Pick<Snapshot, 'status' | 'staleValues'>): number {
  return (
    STATUS_ORDER.indexOf(status) * FRESHNESS_ORDER.length + FRESHNESS_ORDER.indexOf(staleValues)
  );
}

export function needsFetch({ status, staleValues }: Snapshot): boolean {
  return status === 'pending' || staleValues !== null;
}

export function createPendingSnapshot({
  id,
  caughtAt,
  lat,
  lon,
}: SnapshotKey & { id: string }): Snapshot {
  return {
    ...PENDING_WEATHER,
    catchId: id,
    caughtAt,
    lat,
    lon,
    staleValues: null,
    syncState: 'local',
    rejectionCode: null,
  };
}

/** The snapshot of `record`, whose time or position may have changed since `stored` was saved. */
export function adaptSnapshot(
  stored: Snapshot | undefined,
  record: SnapshotKey & { id: string },
): Snapshot {
  if (stored && isSameSnapshotKey(stored, record)) return stored;
  if (stored?.status !== 'ok' || !isSmallEdit(stored, record)) return createPendingSnapshot(record);
  const { caughtAt, lat, lon } = record;
  return {
    ...stored,
    caughtAt,
    lat,
    lon,
    staleValues: 'all',
    syncState: 'local',
    rejectionCode: null,
  };
}

/** Recorded readings are replaced only by new readings, and not at all for a stale tide. */
export function applyFetchedWeather(stored: Snapshot, fetched: SnapshotWeather): Snapshot {
  const keepsReadings =
    stored.staleValues === 'tide' || (stored.status === 'ok' && fetched.status !== 'ok');
  return {
    ...stored,
    ...(keepsReadings ? { tideState: fetched.tideState } : fetched),
    staleValues: null,
    syncState: 'dirty',
    rejectionCode: null,
  };
}
