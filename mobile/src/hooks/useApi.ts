import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '@/services/api/client';
import { markSessionExpired, useSession } from '@/stores/sessionStore';

import { useServices } from './useServices';

/** The API client, with the session's token when there is one. */
export function useApi(): ApiClient {
  const { transport } = useServices();
  const token = useSession()?.token;
  return useMemo(
    () =>
      createApiClient(
        transport,
        token ? { token, onUnauthorized: () => markSessionExpired(token) } : {},
      ),
    [transport, token],
  );
}
