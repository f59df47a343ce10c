import type { Coordinates } from '../geo/geo';
import type { SyncStatus } from '../syncStatus';

export type SnapshotStatus = 'ok' | 'pending' | 'unavailable';
export type PressureTrend = 'rising' | 'steady' | 'falling';
export type TideState = 'rising' | 'falling' | 'high' | 'low' | 'none';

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

export function isSameSubject(first: SnapshotKey, second: SnapshotKey): boolean {
  return first.caughtAt === second.caughtAt && first.lat === second.lat && first.lon === second.lon;
}
