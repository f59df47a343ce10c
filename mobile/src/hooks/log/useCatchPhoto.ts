import { useQuery } from '@tanstack/react-query';

import { createThumbnail, getPhotoPath, type PhotoSize } from '@/services/catchPhotos';
import { useIsSignedIn, useOwnerId } from '@/stores/sessionStore';
import { downloadPhoto } from '@/sync/photoTransfer';

import { useApi } from '../useApi';
import { useServices } from '../useServices';

/** The phone that took a photo may still be uploading it. */
const RETRY_INTERVAL_MS = 15_000;

/**
 * The URI of a catch's photo; null while this phone has no file for it. A photo from another
 * phone is downloaded, and a thumbnail is made, on first use.
 */
export function useCatchPhoto(photoKey: string | null, size: PhotoSize): string | null {
  const services = useServices();
  const api = useApi();
  const ownerId = useOwnerId();
  const canDownload = useIsSignedIn();
  const { files } = services;

  function findStoredUri(key: string): string | undefined {
    const path = getPhotoPath(ownerId, key, size);
    return files.hasFile(path) ? files.getUri(path) : undefined;
  }

  async function loadUri(key: string, signal: AbortSignal): Promise<string | null> {
    if (!files.hasFile(getPhotoPath(ownerId, key))) {
      if (!canDownload) return null;
      await downloadPhoto({ api, files, ownerId }, key, signal);
    }
    if (size === 'thumbnail') await createThumbnail(services, ownerId, key);
    return files.getUri(getPhotoPath(ownerId, key, size));
  }

  const { data: uri } = useQuery({
    queryKey: ['catchPhoto', photoKey, size, canDownload],
    queryFn: ({ signal }) => (photoKey === null ? null : loadUri(photoKey, signal)),
    initialData: () => (photoKey === null ? null : findStoredUri(photoKey)),
    retry: 3,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    staleTime: Infinity,
    gcTime: 0,
  });
  return uri ?? null;
}
