import type { catches, waypoints } from '@/database/schema';
import type { Snapshot } from '@/domain/catch/snapshot';
import type { RecordType } from '@/domain/syncStatus';

export type CatchRow = typeof catches.$inferSelect;
export type WaypointRow = typeof waypoints.$inferSelect;

export interface Tombstone {
  recordType: RecordType;
  id: string;
  updatedAt: number;
  /** Only in a push. */
  seenPhotoKeys?: string[] | null;
}

/** The rows of one push, or of one pulled page. */
export interface Changes {
  catches: CatchRow[];
  snapshots: Snapshot[];
  waypoints: WaypointRow[];
  tombstones: Tombstone[];
}

export const NO_CHANGES: Changes = { catches: [], snapshots: [], waypoints: [], tombstones: [] };

export function hasChanges({ catches, snapshots, waypoints, tombstones }: Changes): boolean {
  return [catches, snapshots, waypoints, tombstones].some((rows) => rows.length > 0);
}
