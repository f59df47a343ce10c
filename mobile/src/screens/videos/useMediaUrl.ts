import { useServices } from '@/services/ServicesContext';

/** The address of a video or thumbnail. Both are public, so the request needs no token. */
export function useMediaUrl(key: string): string {
  return `${useServices().transport.baseUrl}/media/${key}`;
}
