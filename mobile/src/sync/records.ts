/** Converts between the database's rows, with epoch milliseconds, and the API's records. */
import {
  CATCH_FIELDS,
  type FieldTimes,
  type FieldVersions,
  listUnsentFields,
  pickFieldValues,
  WAYPOINT_FIELDS,
} from '@/domain/syncStatus';
import { findTimeZone, isKnownTimeZone } from '@/domain/time/timeZones';
import type { Schemas } from '@/services/api/client';

import type { CatchRow, Changes, WaypointRow } from './changes';

const SYNCED = { syncState: 'synced', rejectionCode: null } as const;

function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** `fieldUpdatedAt` lists only the fields whose time is not `updatedAt`. */
function toRecordTimes(row: FieldVersions, fields: string[]) {
  const getVersion = (field: string) => row.fieldUpdatedAt[field] ?? 0;
  const updatedAt = Math.max(...fields.map(getVersion));
  const earlierFields = fields.filter((field) => getVersion(field) < updatedAt);
  return {
    updatedAt: toIsoTime(updatedAt),
    fieldUpdatedAt: Object.fromEntries(
      earlierFields.map((field) => [field, toIsoTime(getVersion(field))]),
    ),
  };
}

function toFieldVersions(
  fields: object,
  record: Schemas['CatchRecord'] | Schemas['WaypointRecord'],
): FieldVersions {
  const updatedAt = Date.parse(record.updatedAt);
  const fieldUpdatedAt: FieldTimes = {};
  for (const field of Object.keys(fields)) {
    const time = record.fieldUpdatedAt[field];
    fieldUpdatedAt[field] = time === undefined ? updatedAt : Date.parse(time);
  }
  return { ...SYNCED, updatedAt, fieldUpdatedAt, fieldEditedAt: {}, unsentFields: [] };
}

function toCatchChange(row: CatchRow): Schemas['CatchChange'] {
  const fields = listUnsentFields(CATCH_FIELDS, row);
  const record = { ...row, caughtAt: toIsoTime(row.caughtAt) };
  return {
    ...pickFieldValues(CATCH_FIELDS, record, fields),
    ...toRecordTimes(row, fields),
    id: row.id,
    basePhotoKey: fields.includes('photoKey') ? row.basePhotoKey : undefined,
  };
}

function toWaypointChange(row: WaypointRow): Schemas['WaypointChange'] {
  const fields = listUnsentFields(WAYPOINT_FIELDS, row);
  const record = { ...row, createdAt: toIsoTime(row.createdAt) };
  return {
    ...pickFieldValues(WAYPOINT_FIELDS, record, fields),
    ...toRecordTimes(row, fields),
    id: row.id,
  };
}

export function toRequestRecords(batch: Changes): Omit<Schemas['SyncRequest'], 'cursor'> {
  return {
    catches: batch.catches.map(toCatchChange),
    snapshots: batch.snapshots.map(({ syncState, rejectionCode, ...snapshot }) => ({
      ...snapshot,
      caughtAt: toIsoTime(snapshot.caughtAt),
      fetchedAt: snapshot.fetchedAt === null ? null : toIsoTime(snapshot.fetchedAt),
    })),
    waypoints: batch.waypoints.map(toWaypointChange),
    tombstones: batch.tombstones.map(({ recordType, id, updatedAt, seenPhotoKeys }) => ({
      kind: recordType,
      id,
      updatedAt: toIsoTime(updatedAt),
      seenPhotoKeys: seenPhotoKeys ?? undefined,
    })),
  };
}

export function toPulledChanges(response: Schemas['SyncResponse']): Changes {
  return {
    catches: response.catches.map((record) => ({
      ...record,
      ...toFieldVersions(CATCH_FIELDS, record),
      // A newer release on another phone may name a zone that this one's table lacks.
      timeZone: isKnownTimeZone(record.timeZone) ? record.timeZone : findTimeZone(record),
      caughtAt: Date.parse(record.caughtAt),
      basePhotoKey: record.photoKey,
    })),
    snapshots: response.snapshots.map((record) => ({
      ...record,
      ...SYNCED,
      caughtAt: Date.parse(record.caughtAt),
      fetchedAt: record.fetchedAt === null ? null : Date.parse(record.fetchedAt),
      staleValues: record.staleValues ?? null,
    })),
    waypoints: response.waypoints.map((record) => ({
      ...record,
      ...toFieldVersions(WAYPOINT_FIELDS, record),
      createdAt: Date.parse(record.createdAt),
    })),
    tombstones: response.tombstones.map(({ kind, id, updatedAt }) => ({
      recordType: kind,
      id,
      updatedAt: Date.parse(updatedAt),
    })),
  };
}
