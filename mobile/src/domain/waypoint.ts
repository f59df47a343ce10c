import type { SyncStatus } from './catch';
import type { Coordinates } from './geo';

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
