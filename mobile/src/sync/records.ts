/** Converts between the database's epoch milliseconds and the API's ISO 8601 records. */
import { findTimeZone, isKnownTimeZone } from '@/domain/time/timeZones';
import type { Schemas } from '@/services/api/client';

import type { Changes } from './changes';

type Records = Pick<Schemas['SyncResponse'], keyof Changes>;

const LOCAL_FIELDS = {
  syncState: undefined,
  rejectionCode: undefined,
  uploadedPhotoKey: undefined,
};

function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** JSON leaves out the undefined LOCAL_FIELDS. */
export function toRecords({ catches, snapshots, waypoints, tombstones }: Changes): Records {
  return {
    catches: catches.map((row) => ({
      ...row,
      ...LOCAL_FIELDS,
      caughtAt: toIsoTime(row.caughtAt),
      updatedAt: toIsoTime(row.updatedAt),
    })),
    snapshots: snapshots.map((row) => ({
      ...row,
      ...LOCAL_FIELDS,
      caughtAt: toIsoTime(row.caughtAt),
      fetchedAt: row.fetchedAt === null ? null : toIsoTime(row.fetchedAt),
    })),
    waypoints: waypoints.map((row) => ({
      ...row,
      ...LOCAL_FIELDS,
      createdAt: toIsoTime(row.createdAt),
      updatedAt: toIsoTime(row.updatedAt),
    })),
    tombstones: tombstones.map(({ recordType, id, updatedAt }) => ({
      kind: recordType,
      id,
      updatedAt: toIsoTime(updatedAt),
    })),
  };
}

export function toChanges({ catches, snapshots, waypoints, tombstones }: Records): Changes {
  return {
    catches: catches.map((record) => ({
      ...record,
      // A newer release on another phone may name a zone that this one's table lacks.
      timeZone: isKnownTimeZone(record.timeZone) ? record.timeZone : findTimeZone(record),
      caughtAt: Date.parse(record.caughtAt),
      updatedAt: Date.parse(record.updatedAt),
    })),
    snapshots: snapshots.map((record) => ({
      ...record,
      caughtAt: Date.parse(record.caughtAt),
      fetchedAt: record.fetchedAt === null ? null : Date.parse(record.fetchedAt),
    })),
    waypoints: waypoints.map((record) => ({
      ...record,
      createdAt: Date.parse(record.createdAt),
      updatedAt: Date.parse(record.updatedAt),
    })),
    tombstones: tombstones.map(({ kind, id, updatedAt }) => ({
      recordType: kind,
      id,
      updatedAt: Date.parse(updatedAt),
    })),
  };
}
