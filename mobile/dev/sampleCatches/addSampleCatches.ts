import { createCatch } from '@/database/catchWrites';
import { type Database, getOwnerDatabase } from '@/database/database';
import { fillSnapshots } from '@/database/snapshots';
import { createWaypoint } from '@/database/waypoints';
import type { WriteContext } from '@/database/writeContext';
import type { Services } from '@/services/types';

import { createSampleLog, SAMPLE_WAYPOINTS, type SampleCatch } from './sampleCatches';

/** Writes `samples` in one transaction, so that no snapshot is fetched while it is pending. */
export function insertSampleCatches(context: WriteContext, samples: SampleCatch[]): Promise<void> {
  return context.database.write(async (transaction) => {
    const database: Database = { ...context.database, write: async (run) => run(transaction) };
    for (const { fields, weather } of samples) {
      const { id } = await createCatch({ ...context, database }, fields);
      await fillSnapshots(database, [{ requested: { ...fields, catchId: id }, weather }]);
    }
  });
}

/** Adds 48 catches with snapshots, and three waypoints, to the log of an account or the guest. */
export async function addSampleCatches(
  { openDatabase, clock, random }: Pick<Services, 'openDatabase' | 'clock' | 'random'>,
  ownerId: string,
): Promise<void> {
  const context = { database: await getOwnerDatabase(openDatabase, ownerId), clock, random };
  await insertSampleCatches(context, createSampleLog(clock.now()));
  for (const waypoint of SAMPLE_WAYPOINTS) await createWaypoint(context, waypoint);
}
