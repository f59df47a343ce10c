import type { tombstones } from '@/database/schema';
import type { Catch } from '@/domain/catch/catch';
import type { Snapshot } from '@/domain/catch/snapshot';
import type { Waypoint } from '@/domain/map/waypoint';
import type { SyncStatus } from '@/domain/syncStatus';

/** The fields that travel between phones, without this phone's own bookkeeping. */
export type CatchChange = Omit<Catch, keyof SyncStatus | 'uploadedPhotoKey'>;
export type SnapshotChange = Omit<Snapshot, keyof SyncStatus>;
type WaypointChange = Omit<Waypoint, keyof SyncStatus>;
export type Tombstone = Omit<typeof tombstones.$inferSelect, keyof SyncStatus>;

export interface Changes {
  catches: CatchChange[];
  snapshots: SnapshotChange[];
  waypoints: WaypointChange[];
  tombstones: Tombstone[];
}

export interface Rejection {
  kind: 'catch' | 'snapshot' | 'waypoint';
  id: string;
  code: string;
}

export function isEmpty({ catches, snapshots, waypoints, tombstones }: Changes): boolean {
  return [catches, snapshots, waypoints, tombstones].every((records) => records.length === 0);
}
