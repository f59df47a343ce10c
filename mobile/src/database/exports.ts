import { eq, isNotNull } from 'drizzle-orm';

import type { ImportedCatch } from '@/domain/import/records';

import type { Database } from './database';
import { catches, snapshots } from './schema';

/** Oldest first, with everything but the sync state. */
export function listExportCatches(database: Database): Promise<ImportedCatch[]> {
  return database.read((queries) =>
    queries
      .select({
        id: catches.id,
        speciesId: catches.speciesId,
        speciesText: catches.speciesText,
        photoKey: catches.photoKey,
        lengthCm: catches.lengthCm,
        weightKg: catches.weightKg,
        bait: catches.bait,
        disposition: catches.disposition,
        lat: catches.lat,
        lon: catches.lon,
        caughtAt: catches.caughtAt,
        timeZone: catches.timeZone,
        notes: catches.notes,
        privacy: catches.privacy,
        approximateLat: catches.approximateLat,
        approximateLon: catches.approximateLon,
        weather: {
          status: snapshots.status,
          tempC: snapshots.tempC,
          pressureMb: snapshots.pressureMb,
          pressureTrend: snapshots.pressureTrend,
          windKph: snapshots.windKph,
          windDir: snapshots.windDir,
          cloudPct: snapshots.cloudPct,
          tideState: snapshots.tideState,
          fetchedAt: snapshots.fetchedAt,
        },
      })
      .from(catches)
      .innerJoin(snapshots, eq(snapshots.catchId, catches.id))
      .orderBy(catches.caughtAt, catches.id),
  );
}

export async function listPhotoKeys(database: Database): Promise<string[]> {
  const rows = await database.read((queries) =>
    queries.select({ photoKey: catches.photoKey }).from(catches).where(isNotNull(catches.photoKey)),
  );
  return rows.flatMap(({ photoKey }) => photoKey ?? []);
}
