import { useQuery } from '@tanstack/react-query';

import { createThumbnail, getPhotoPath, type PhotoSize } from '@/services/catchPhotos';
import { useServices } from '@/services/ServicesContext';
import { useOwnerId } from '@/stores/sessionStore';

/** The URI of a catch's photo; null while there is no file. A thumbnail is made on first use. */
export function useCatchPhoto(photoKey: string | null, size: PhotoSize): string | null {
  const services = useServices();
  const ownerId = useOwnerId();

  function findStoredUri(key: string): string | undefined {
    const path = getPhotoPath(ownerId, key, size);
    return services.files.hasFile(path) ? services.files.getUri(path) : undefined;
  }

  async function loadUri(key: string): Promise<string> {
    if (size === 'thumbnail') await createThumbnail(services, ownerId, key);
    const uri = findStoredUri(key);
    if (uri === undefined) throw new Error(`No file for photoKey "${key}".`);
    return uri;
  }

  const { data: uri } = useQuery({
    queryKey: ['catchPhoto', photoKey, size],
    queryFn: () => (photoKey === null ? null : loadUri(photoKey)),
    initialData: () => (photoKey === null ? null : findStoredUri(photoKey)),
    staleTime: Infinity,
    gcTime: 0,
  });
  return uri ?? null;
}
