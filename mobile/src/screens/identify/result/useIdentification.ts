import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSetQuota } from '@/hooks/account/useAccount';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import {
  finishAttempt,
  type Identification,
  type IdentificationAttempt,
  submitAttempt,
} from '@/services/identification';
import { useOwnerId } from '@/stores/sessionStore';

/** Submits `attempt` once on mount; only `refetch`, which the user asks for, sends it again. */
export function useIdentification(attempt: IdentificationAttempt): UseQueryResult<Identification> {
  const api = useApi();
  const { files } = useServices();
  const ownerId = useOwnerId();
  const setQuota = useSetQuota();
  const query = useQuery({
    queryKey: ['identification', attempt.idempotencyKey],
    async queryFn() {
      const identification = await submitAttempt(api, files, attempt);
      setQuota(identification.quota);
      return identification;
    },
    staleTime: Infinity,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  useEffect(() => {
    if (query.isSuccess) void finishAttempt(ownerId, attempt);
  }, [query.isSuccess, ownerId, attempt]);

  return query;
}
