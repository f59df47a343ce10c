import { useServices } from '@/hooks/useServices';

/** The address of a video or thumbnail. Both are public, so the request needs no token. */
export function useMediaUrl(key: string): string {
  return `${useServices().transport.baseUrl}/media/${key}`;
}
