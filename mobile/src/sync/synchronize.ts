/** The phone's side of the protocol in docs/sync.md. */
import { hasErrorCode } from '@/domain/errors';
import type { Clock } from '@/domain/sources';
import type { ToServerTime } from '@/domain/syncStatus';
import { getResponseData, type Schemas } from '@/services/api/client';

import { acknowledgeBatch } from './acknowledgements';
import { applyChanges } from './applyChanges';
import { type Changes, hasChanges, NO_CHANGES } from './changes';
import { FailureTracker } from './failureTracker';
import { clearTransientRejections, markAllRowsUnsent, prepareBatch } from './outbox';
import { replaceLostPhotos, replaceUploadQueue } from './photoQueue';
import {
  deleteUnusedPhotos,
  hasPhotoFile,
  type PhotoQueueContext,
  uploadNextPhoto,
} from './photoTransfer';
import {
  getPullProgress,
  PULL_FORMAT_VERSION,
  restartPull,
  savePullProgress,
} from './pullProgress';
import { toPulledChanges, toRequestRecords } from './records';

export interface SyncContext extends PhotoQueueContext {
  clock: Clock;
}

interface Exchange {
  hasMore: boolean;
  toServerTime: ToServerTime;
}

/** Call it when the response arrives: its latency then keeps every result in the server's past. */
function createTimeConverter(clock: Clock, serverTime: string): ToServerTime {
  const offsetMs = Date.parse(serverTime) - clock.now();
  return (phoneTime) => Math.min(phoneTime, clock.now()) + offsetMs;
}

async function storeResponse(
  context: SyncContext,
  batch: Changes,
  response: Schemas['SyncResponse'],
): Promise<void> {
  const hasPhoto = (key: string) => hasPhotoFile(context, key);
  const recoverablePhotos = response.lostPhotos.filter(
    ({ photoKey }) => hasPhoto(photoKey) || !response.missingPhotoKeys.includes(photoKey),
  );
  const releasedPhotoKeys = await context.database.write(async (transaction) => {
    await acknowledgeBatch(transaction, batch, response.rejections);
    const previousKeys = await applyChanges(transaction, toPulledChanges(response));
    const expiredKeys = await replaceLostPhotos(transaction, recoverablePhotos);
    await replaceUploadQueue(transaction, response.missingPhotoKeys, hasPhoto);
    const progress = await getPullProgress(transaction);
    await savePullProgress(transaction, {
      ...progress,
      cursor: response.cursor,
      hasCompletedPull: progress.hasCompletedPull || !response.hasMore,
    });
    return [...previousKeys, ...expiredKeys];
  }, 'sync');
  await deleteUnusedPhotos(context, releasedPhotoKeys);
}

/** Sends `batch` and stores one page of changes. */
async function exchangeBatch(context: SyncContext, batch: Changes): Promise<Exchange> {
  const { api, clock, database, signal } = context;
  const { cursor } = await database.read(getPullProgress);
  try {
    const response = await getResponseData(
      api.POST('/sync', { body: { cursor, ...toRequestRecords(batch) } }),
    );
    const toServerTime = createTimeConverter(clock, response.serverTime);
    if (!signal?.aborted) await storeResponse(context, batch, response);
    return { hasMore: response.hasMore, toServerTime };
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_unknown') || signal?.aborted) throw error;
    await database.write(async (transaction) => {
      await markAllRowsUnsent(transaction);
      await restartPull(transaction);
    }, 'sync');
    return exchangeBatch(context, NO_CHANGES);
  }
}

/** The first request of a run pushes nothing, because edits need the server's time. */
async function startRun(context: SyncContext): Promise<Exchange> {
  const { database, signal } = context;
  await database.write(clearTransientRejections, 'sync');
  const exchange = await exchangeBatch(context, NO_CHANGES);
  // The old cursor was sent first, so that a server that was restored from a backup is detected.
  const { formatVersion } = await database.read(getPullProgress);
  if (formatVersion === PULL_FORMAT_VERSION || signal?.aborted) return exchange;
  await database.write(restartPull, 'sync');
  return { ...exchange, hasMore: true };
}

/** Runs until nothing is left to push or pull. Rows go before photos, also between two uploads. */
export async function syncLogbook(
  context: SyncContext,
  uploadFailures = new FailureTracker(),
): Promise<void> {
  const { database, signal } = context;
  let exchange = await startRun(context);
  // Only a complete pull shows which imported records the account already has.
  while (exchange.hasMore && !signal?.aborted) exchange = await exchangeBatch(context, NO_CHANGES);
  while (!signal?.aborted) {
    const { hasMore, toServerTime } = exchange;
    const batch = await database.write(
      (transaction) => prepareBatch(transaction, toServerTime),
      'silent',
    );
    if (hasMore || hasChanges(batch)) exchange = await exchangeBatch(context, batch);
    else if (!(await uploadNextPhoto(context, uploadFailures))) return uploadFailures.finishPass();
  }
}
