import type { Database } from '@/database/database';
import { listKnownRecords } from '@/database/imports';
import { hasErrorCode } from '@/domain/errors';
import { createPhotoDraft, type PhotoDraft, sortPhotoDrafts } from '@/domain/import/photoDrafts';
import { processInBatches, type ReportProgress } from '@/domain/progress';

import { prepareGalleryPhoto } from '../photos';
import type { PickedImage, Services } from '../types';

export interface PreparedPhotos {
  drafts: PhotoDraft[];
  /** Photos that an earlier import added, or that were picked twice. */
  knownCount: number;
  unreadableCount: number;
}

/** Null for an image that cannot be decoded. */
async function prepareDraft(services: Services, image: PickedImage): Promise<PhotoDraft | null> {
  try {
    const photo = await prepareGalleryPhoto(services, image);
    const digest = await services.files.computeDigest(photo.uri);
    return createPhotoDraft(photo, digest, services.clock.now());
  } catch (error) {
    if (hasErrorCode(error, 'photo_unreadable')) return null;
    throw error;
  }
}

/** Downscales one photo at a time, so that hundreds of them need the memory of one. */
export async function preparePhotos(
  services: Services,
  database: Database,
  images: PickedImage[],
  reportProgress: ReportProgress,
): Promise<PreparedPhotos> {
  const results: (PhotoDraft | null)[] = [];
  try {
    await processInBatches(images, 1, reportProgress, async ([image]) => {
      results.push(await prepareDraft(services, image));
    });
  } finally {
    // After a cancellation, the remaining originals would keep their positions in the cache.
    const deletions = images
      .slice(results.length)
      .map(({ uri }) => services.imageProcessor.deleteOriginal(uri));
    await Promise.allSettled(deletions);
  }

  const { catchIds } = await listKnownRecords(database);
  const readableDrafts = results.filter((draft) => draft !== null);
  const draftsById = new Map(readableDrafts.map((draft) => [draft.id, draft]));
  const newDrafts = [...draftsById.values()].filter(({ id }) => !catchIds.has(id));
  return {
    drafts: sortPhotoDrafts(newDrafts, services.clock.now()),
    knownCount: readableDrafts.length - newDrafts.length,
    unreadableCount: results.length - readableDrafts.length,
  };
}
