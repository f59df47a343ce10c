import { and, between, eq, isNotNull, ne } from 'drizzle-orm';

import type { Catch, CatchFields } from '@/domain/catch/catch';
import { chooseApproximatePoint, SHARED_POINT_RADIUS_KM } from '@/domain/catch/privacy';
import { isSameSubject } from '@/domain/catch/snapshot';
import { AppError } from '@/domain/errors';
import { getDistanceKm } from '@/domain/geo/geo';
import type { RandomSource } from '@/domain/sources';
import { getNextUpdatedAt, getSyncStatusAfterEdit } from '@/domain/syncStatus';
import { findTimeZone } from '@/domain/time/timeZones';

import type { Queries } from './database';
import { catches } from './schema';
import { resetSnapshot } from './snapshots';
import { saveTombstone } from './tombstones';
import type { WriteContext } from './writeContext';

const SHARED_POINT_RADIUS_DEGREES =
  SHARED_POINT_RADIUS_KM / getDistanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

async function addApproximatePoint(
  transaction: Queries,
  random: RandomSource,
  record: Catch,
  isMoved: boolean,
): Promise<Catch> {
  const needsPoint = record.approximateLat === null ? record.privacy === 'approximate' : isMoved;
  if (!needsPoint) return record;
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

/** Also creates the catch's pending snapshot. */
export function createCatch(
  { database, clock, random }: WriteContext,
  fields: CatchFields,
): Promise<Catch> {
  return database.write(async (transaction) => {
    const created: Catch = {
      ...fields,
      id: random.createUuid(),
      timeZone: findTimeZone(fields),
      approximateLat: null,
      approximateLon: null,
      uploadedPhotoKey: null,
      updatedAt: clock.now(),
      syncState: 'local',
      rejectionCode: null,
    };
    const record = await addApproximatePoint(transaction, random, created, false);
    await transaction.insert(catches).values(record);
    await resetSnapshot(transaction, record);
    return record;
  });
}

/** Resolves to the catch as it was before. A new time or position resets the snapshot. */
export function updateCatch(
  { database, clock, random }: WriteContext,
  id: string,
  changes: Partial<CatchFields>,
): Promise<Catch> {
  return database.write(async (transaction) => {
    const [previous] = await transaction.select().from(catches).where(eq(catches.id, id));
    if (!previous) throw new AppError('catch_deleted');
    const changed = { ...previous, ...changes };
    const isMoved = changed.lat !== previous.lat || changed.lon !== previous.lon;
    const updated: Catch = {
      ...changed,
      ...getSyncStatusAfterEdit(previous),
      timeZone: isMoved ? findTimeZone(changed) : previous.timeZone,
      updatedAt: getNextUpdatedAt(previous.updatedAt, clock.now()),
    };
    const record = await addApproximatePoint(transaction, random, updated, isMoved);
    await transaction.update(catches).set(record).where(eq(catches.id, id));
    if (!isSameSubject(previous, record)) await resetSnapshot(transaction, record);
    return previous;
  });
}

/** Resolves to the deleted catch, or to null if there was none. The caller deletes the photo. */
export function deleteCatch({ database, clock }: WriteContext, id: string): Promise<Catch | null> {
  return database.write(async (transaction) => {
    const [deleted] = await transaction.delete(catches).where(eq(catches.id, id)).returning();
    if (!deleted) return null;
    const updatedAt = getNextUpdatedAt(deleted.updatedAt, clock.now());
    await saveTombstone(transaction, { recordType: 'catch', id, updatedAt });
    return deleted;
  });
}
