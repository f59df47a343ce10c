import { useQuery } from '@tanstack/react-query';

import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useServices } from '@/hooks/useServices';
import { getPhotoPath } from '@/services/catchPhotos';
import { useOwnerId } from '@/stores/sessionStore';

/**
 * The bytes of a stored photo, held in memory because sync deletes the file together with its
 * catch. Null if the file has not been on this phone since the editor opened.
 */
export function usePhotoBackup(photoKey: string | null): Uint8Array<ArrayBuffer> | null {
  const { files } = useServices();
  const ownerId = useOwnerId();
  const hasFile = useCatchPhoto(photoKey, 'full') !== null;
  const { data: bytes } = useQuery({
    queryKey: ['photoBackup', photoKey],
    queryFn: () => (photoKey === null ? null : files.readBytes(getPhotoPath(ownerId, photoKey))),
    enabled: hasFile,
    staleTime: Infinity,
    gcTime: 0,
  });
  return bytes ?? null;
}
