import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type HistoryContext,
  type IdentificationRecord,
  loadHistory,
} from '@/services/identification/history';
import { useOwnerId } from '@/stores/sessionStore';

import { useServices } from './useServices';

const HISTORY_KEY = 'identificationHistory';

function useHistoryContext(): HistoryContext {
  return { ...useServices(), ownerId: useOwnerId() };
}

export function useIdentificationHistory(): UseQueryResult<IdentificationRecord[]> {
  const context = useHistoryContext();
  return useQuery({
    queryKey: [HISTORY_KEY],
    queryFn: () => loadHistory(context),
    staleTime: Infinity,
  });
}

/** Runs `change` after every earlier change of the history, then reloads the history. */
export function useHistoryMutation<Data, Variables>(
  change: (context: HistoryContext, variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const context = useHistoryContext();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: HISTORY_KEY },
    mutationFn: (variables: Variables) => change(context, variables),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [HISTORY_KEY], refetchType: 'all' }),
  });
}
