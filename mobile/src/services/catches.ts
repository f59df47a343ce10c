/** Writes that involve both a catch's row and its photo file. None of them uses the network. */
import { createCatch, deleteCatch, updateCatch } from '@/database/catchWrites';
import type { WriteContext } from '@/database/writeContext';
import type { Catch, CatchFields } from '@/domain/catch/catch';
import { type CatchDraft, getChangedFields } from '@/domain/catch/catchForm';

import { createPhotoKey, deletePhoto, getPhotoPath, storePhoto } from './catchPhotos';
import type { FileStore } from './types';

export interface CatchContext extends WriteContext {
  files: FileStore;
  ownerId: string;
}

/** A file that no row refers to only takes space, so a failure here must not fail the write. */
async function discardPhoto(context: CatchContext, photoKey: string | null): Promise<void> {
  if (photoKey !== null) await deletePhoto(context, context.ownerId, photoKey).catch(() => {});
}

async function writeCatch(
  context: CatchContext,
  fields: CatchFields,
  original: Catch | null,
): Promise<string> {
  if (!original) return (await createCatch(context, fields)).id;
  const changes = getChangedFields(original, fields);
  if (Object.keys(changes).length > 0) {
    const previous = await updateCatch(context, original.id, changes, original);
    if ('photoKey' in changes) await discardPhoto(context, previous.photoKey);
  }
  return original.id;
}

/** Creates a catch, or updates `original`, and resolves to its id. */
export async function saveCatch(
  context: CatchContext,
  { fields, newPhoto }: CatchDraft,
  original: Catch | null,
): Promise<string> {
  // The file is stored first, so that no row ever refers to a missing photo.
  const newPhotoKey = newPhoto && (await storePhoto(context, context.ownerId, newPhoto));
  try {
    const photoKey = newPhotoKey ?? fields.photoKey;
    return await writeCatch(context, { ...fields, photoKey }, original);
  } catch (error) {
    await discardPhoto(context, newPhotoKey);
    throw error;
  }
}

/** Saves the edit of a deleted catch. `photoBytes` replace the file of its `photoKey`. */
export async function saveCatchAsNew(
  context: CatchContext,
  { fields, newPhoto }: CatchDraft,
  photoBytes: Uint8Array<ArrayBuffer> | null,
): Promise<string> {
  if (!photoBytes)
    return saveCatch(context, { fields: { ...fields, photoKey: null }, newPhoto }, null);
  const photoKey = createPhotoKey(context);
  try {
    await context.files.writeBytes(getPhotoPath(context.ownerId, photoKey), photoBytes);
    return (await createCatch(context, { ...fields, photoKey })).id;
  } catch (error) {
    await discardPhoto(context, photoKey);
    throw error;
  }
}

/** Gives a catch the stored photo `photoKey`, and deletes the photo that it had. */
export async function replaceCatchPhoto(
  context: CatchContext,
  id: string,
  photoKey: string,
): Promise<void> {
  const previous = await updateCatch(context, id, { photoKey });
  if (previous.photoKey !== photoKey) await discardPhoto(context, previous.photoKey);
}

export async function deleteCatchAndPhoto(context: CatchContext, id: string): Promise<void> {
  const deleted = await deleteCatch(context, id);
  await discardPhoto(context, deleted?.photoKey ?? null);
}
