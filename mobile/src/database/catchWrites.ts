import { and, between, eq, inArray, isNotNull, ne } from 'drizzle-orm';

import type { Catch, CatchFields } from '@/domain/catch/catch';
import { chooseApproximatePoint, SHARED_POINT_RADIUS_KM } from '@/domain/catch/privacy';
import {
  adaptSnapshot,
  createPendingSnapshot,
  type SnapshotWeather,
} from '@/domain/catch/snapshot';
import { AppError } from '@/domain/errors';
import { getDistanceKm } from '@/domain/geo/geo';
import type { RandomSource } from '@/domain/sources';
import { CATCH_FIELDS, listChangedFields, recordEdit } from '@/domain/syncStatus';
import { findTimeZone } from '@/domain/time/timeZones';

import { splitIntoBatches, upsertRows } from './bulkWrites';
import type { Queries } from './database';
import { catches, lostPhotos, snapshots } from './schema';
import { removeTombstones, saveTombstones } from './tombstones';
import type { WriteContext } from './writeContext';

const SHARED_POINT_RADIUS_DEGREES =
  SHARED_POINT_RADIUS_KM / getDistanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

async function addApproximatePoint<Row extends Catch>(
  transaction: Queries,
  random: RandomSource,
  record: Row,
): Promise<Row> {
  const { id, lat, lon, approximateLat, approximateLon } = catches;
  const nearbyPins = await transaction
    .selectDistinct({ lat, lon, approximateLat, approximateLon })
    .from(catches)
    .where(
      and(
        isNotNull(approximateLat),
        between(
          lat,
          record.lat - SHARED_POINT_RADIUS_DEGREES,
          record.lat + SHARED_POINT_RADIUS_DEGREES,
        ),
        ne(id, record.id),
      ),
    );
  const point = chooseApproximatePoint(record, nearbyPins, () => random.getRandomFraction());
  return { ...record, approximateLat: point.lat, approximateLon: point.lon };
}

function lacksApproximatePoint({ privacy, approximateLat }: Catch): boolean {
  return privacy === 'approximate' && approximateLat === null;
}

/**
 * Inserts `records`, whose `syncState` must be `local` and whose `updatedAt` must be the current
 * time. Each gets a snapshot, which is pending unless `weatherById` has its weather.
 */
export async function insertCatches(
  transaction: Queries,
  records: Catch[],
  weatherById: ReadonlyMap<string, SnapshotWeather> = new Map(),
): Promise<void> {
  await upsertRows(transaction, catches, await removeTombstones(transaction, 'catch', records));
  await upsertRows(
    transaction,
    snapshots,
    records.map((record) => ({
      ...createPendingSnapshot(record),
      ...weatherById.get(record.id),
    })),
  );
}

/** Also creates the catch's pending snapshot. */
export function createCatch(
  { database, clock, random }: WriteContext,
  fields: CatchFields,
): Promise<Catch> {
  return database.write(async (transaction) => {
    let record: Catch = {
      ...fields,
      id: random.createUuid(),
      timeZone: findTimeZone(fields),
      approximateLat: null,
      approximateLon: null,
      updatedAt: clock.now(),
      syncState: 'local',
      rejectionCode: null,
    };
    if (lacksApproximatePoint(record))
      record = await addApproximatePoint(transaction, random, record);
    await insertCatches(transaction, [record]);
    const [stored] = await transaction.select().from(catches).where(eq(catches.id, record.id));
    return stored;
  });
}

/**
 * Resolves to the catch as it was before. Only the values that differ count as edited. `original`
 * is the catch as an editor showed it: replacing a photo that arrived since then is a conflict.
 */
export function updateCatch(
  { database, clock, random }: WriteContext,
  id: string,
  changes: Partial<CatchFields>,
  original?: Pick<Catch, 'photoKey'>,
): Promise<Catch> {
  return database.write(async (transaction) => {
    const [previous] = await transaction.select().from(catches).where(eq(catches.id, id));
    if (!previous) throw new AppError('catch_deleted');
    let record = { ...previous, ...changes };
    const editedFields = listChangedFields(CATCH_FIELDS, previous, record);
    if (editedFields.length === 0 && !lacksApproximatePoint(record)) return previous;
    record = recordEdit(record, editedFields, clock.now());
    if (editedFields.includes('photoKey') && original && original.photoKey !== previous.photoKey)
      record.basePhotoKey = original.photoKey;

    if (editedFields.includes('position')) {
      // A move always carries a point, since another phone may set the privacy to `approximate`.
      record = await addApproximatePoint(transaction, random, record);
      record.timeZone = findTimeZone(record);
    } else if (lacksApproximatePoint(record)) {
      record = await addApproximatePoint(transaction, random, record);
      // The earliest possible time makes the new point lose to a move on another phone.
      record = recordEdit(record, ['position'], record.fieldEditedAt.position ?? 0);
    }
    await transaction.update(catches).set(record).where(eq(catches.id, id));

    if (editedFields.includes('position') || editedFields.includes('caughtAt')) {
      const [stored] = await transaction.select().from(snapshots).where(eq(snapshots.catchId, id));
      await upsertRows(transaction, snapshots, [adaptSnapshot(stored, record)]);
    }
    return previous;
  });
}

/** The server may still hold `basePhotoKey`, if this phone replaced it and has not synced since. */
function listSeenPhotoKeys(
  { id, photoKey, basePhotoKey }: typeof catches.$inferSelect,
  lostRows: (typeof lostPhotos.$inferSelect)[],
): string[] {
  const lostKeys = lostRows.filter(({ catchId }) => catchId === id).map((row) => row.photoKey);
  return [...new Set([photoKey, basePhotoKey, ...lostKeys])].filter((key) => key !== null);
}

/** Resolves to the deleted catches. The caller deletes their photos. */
export async function deleteCatches(
  transaction: Queries,
  ids: string[],
  now: number,
): Promise<Catch[]> {
  const deleted = [];
  for (const batch of splitIntoBatches(ids))
    deleted.push(
      ...(await transaction.delete(catches).where(inArray(catches.id, batch)).returning()),
    );
  const lostRows = await transaction.select().from(lostPhotos);
  const deletions = deleted.map((row) => ({
    ...row,
    seenPhotoKeys: listSeenPhotoKeys(row, lostRows),
  }));
  await saveTombstones(transaction, 'catch', deletions, now);
  return deleted;
}

/** Resolves to the deleted catch, or to null if there was none. The caller deletes the photo. */
export async function deleteCatch(
  { database, clock }: WriteContext,
  id: string,
): Promise<Catch | null> {
  const [deleted] = await database.write((transaction) =>
    deleteCatches(transaction, [id], clock.now()),
  );
  return deleted ?? null;
}
