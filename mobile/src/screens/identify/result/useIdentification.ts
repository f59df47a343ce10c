import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACCOUNT_QUERY_KEY, useSetQuota } from '@/hooks/account/useAccount';
import { useApi } from '@/hooks/useApi';
import { useHistoryMutation } from '@/hooks/useIdentificationHistory';
import { useServices } from '@/hooks/useServices';
import {
  type IdentificationRecord,
  type IdentificationResult,
  saveResult,
} from '@/services/identification/history';
import { requestIdentification } from '@/services/identification/request';

interface IdentificationState {
  result: IdentificationResult | null;
  error: Error | null;
  retryRequest: () => void;
}

/** Sends a `record` that has no result once, on mount. Only `retryRequest` sends it again. */
export function useIdentification(record: IdentificationRecord): IdentificationState {
  const api = useApi();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const setQuota = useSetQuota();
  const resultSaving = useHistoryMutation(saveResult);
  const { mutate, data, error, isIdle } = useMutation({
    mutationFn: () => requestIdentification(api, files, record),
    onSuccess({ quota, ...result }) {
      setQuota(quota);
      resultSaving.mutate({ id: record.id, result });
    },
    // The server may have counted a request whose reply was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });

  const needsRequest = isIdle && record.result === null;
  useEffect(() => {
    if (needsRequest) mutate();
  }, [needsRequest, mutate]);

  return { result: record.result ?? data ?? null, error, retryRequest: () => mutate() };
}
