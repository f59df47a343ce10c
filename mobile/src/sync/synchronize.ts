/** The phone's side of the protocol in docs/sync.md. */
import type { Database } from '@/database/database';
import { hasErrorCode } from '@/domain/errors';
import { getResponseData, type Schemas } from '@/services/api/client';
import { deletePhoto } from '@/services/catchPhotos';

import { applyChanges } from './applyChanges';
import { type Changes, isEmpty } from './changes';
import {
  clearTransientRejections,
  getCursor,
  getNextBatch,
  hasTransientRejections,
  markBatchSent,
  resetSyncState,
  saveCursor,
} from './outbox';
import { markPhotosMissing } from './photoQueue';
import { type PhotoContext, uploadNextPhoto } from './photoTransfer';
import { toChanges, toRecords } from './records';

export interface SyncContext extends PhotoContext {
  database: Database;
  /** Aborted when the account is closed on this phone; no reply is stored after that. */
  signal?: AbortSignal;
}

async function storeResponse(
  context: SyncContext,
  batch: Changes,
  response: Schemas['SyncResponse'],
): Promise<void> {
  const catchesWithoutPhoto = batch.catches.filter(
    ({ photoKey }) => photoKey !== null && response.missingPhotoKeys.includes(photoKey),
  );
  const unusedPhotoKeys = await context.database.write(async (transaction) => {
    await markBatchSent(transaction, batch, response.rejections);
    await markPhotosMissing(
      transaction,
      catchesWithoutPhoto.map(({ id }) => id),
    );
    await saveCursor(transaction, response.cursor);
    return applyChanges(transaction, toChanges(response));
  }, 'sync');
  for (const key of unusedPhotoKeys) await deletePhoto(context, context.ownerId, key);
}

/** Sends `batch` and stores one page of changes. Resolves to true if the server has more. */
async function exchangeBatch(context: SyncContext, batch: Changes): Promise<boolean> {
  const { api, database, signal } = context;
  const cursor = await database.read(getCursor);
  try {
    const response = await getResponseData(
      api.POST('/sync', { body: { cursor, ...toRecords(batch) } }),
    );
    const hasNews = !isEmpty(batch) || response.cursor !== cursor;
    if (hasNews && !signal?.aborted) await storeResponse(context, batch, response);
    return response.hasMore;
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_unknown')) throw error;
    await database.write(resetSyncState, 'sync');
    return true;
  }
}

/** Runs until nothing is left to push or pull. Rows go before photos, also between two uploads. */
export async function syncLogbook(context: SyncContext): Promise<void> {
  const { database, signal } = context;
  if (await database.read(hasTransientRejections))
    await database.write(clearTransientRejections, 'sync');
  let needsPull = true;
  while (!signal?.aborted) {
    const batch = await database.read(getNextBatch);
    if (needsPull || !isEmpty(batch)) needsPull = await exchangeBatch(context, batch);
    else if (!(await uploadNextPhoto(context))) return;
  }
}
