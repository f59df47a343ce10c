import type { Coordinates } from './geo';
import type { SyncStatus } from './syncStatus';

export interface WaypointFields extends Coordinates {
  name: string;
  note: string;
}

/** Instants are epoch milliseconds. */
export interface Waypoint extends WaypointFields, SyncStatus {
  id: string;
  createdAt: number;
  updatedAt: number;
}
