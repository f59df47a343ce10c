import { catches, snapshots, waypoints } from '@/database/schema';
import type { Clock } from '@/domain/sources';
import { createApiClient } from '@/services/api/client';
import type { Transport } from '@/services/types';
import { FailureTracker } from '@/sync/failureTracker';
import { syncLogbook } from '@/sync/synchronize';

import { createMemoryWriteContext } from './memoryDatabase';
import { createMemoryFileStore } from './memoryFileStore';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A phone's database, files and sync engine, without the screens. */
export async function createPhone(transport: Transport, token: string, clock: Clock) {
  const context = {
    ...(await createMemoryWriteContext(clock)),
    api: createApiClient(transport, { token }),
    files: createMemoryFileStore(),
    ownerId: 'owner',
  };
  const uploadFailures = new FailureTracker();
  return {
    ...context,
    synchronize: () => syncLogbook(context, uploadFailures),
    readRows: () =>
      context.database.read(async (queries) => ({
        catches: await queries.select().from(catches).orderBy(catches.id),
        snapshots: await queries.select().from(snapshots).orderBy(snapshots.catchId),
        waypoints: await queries.select().from(waypoints).orderBy(waypoints.id),
      })),
  };
}
