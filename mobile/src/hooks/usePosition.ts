import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Coordinates } from '@/domain/geo/geo';
import { MINUTE_MS } from '@/domain/time/dateTime';
import type { PermissionStatus } from '@/services/types';

import { useHasTimedOut } from './useHasTimedOut';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

export const FIX_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_FIX_AGE_MS = 5 * MINUTE_MS;
const FIX_QUERY_KEY = ['position', 'fix'];

export type PositionRequestStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface PositionOptions {
  /** Keeps `position` current while the permission is granted. */
  isWatching?: boolean;
  /** Without it, a fix is renewed on mount and foreground once it is DEFAULT_MAX_FIX_AGE_MS old. */
  pollIntervalMs?: number;
}

export interface PositionState {
  /** While watching: the last known position, replaced by each fix. It can be an hour old. */
  position: Coordinates | null;
  /** False until the permission and the last known position have been read. */
  isSettled: boolean;
  /** True for at most FIX_TIMEOUT_MS of each fix that watching takes. */
  isAwaitingFix: boolean;
  /** The latest fix that watching took has failed, as it does with location services off. */
  hasFixFailed: boolean;
  refreshPosition: () => void;
  /** The status of the latest `requestPosition` call. */
  requestStatus: PositionRequestStatus;
  /** Takes a new fix. After the timeout the status is `unavailable`, but `onFix` can still follow. */
  requestPosition: (
    onFix: (position: Coordinates) => void,
    getPermission: () => Promise<PermissionStatus>,
  ) => Promise<void>;
  /** Discards the result of the pending `requestPosition` call. */
  cancelRequest: () => void;
}

/** The phone's position, watched or on request. Every screen reads the GPS through this hook. */
export function usePosition({
  isWatching = false,
  pollIntervalMs,
}: PositionOptions = {}): PositionState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const permission = usePermission('location').status;
  const isGranted = permission === 'granted';
  const isEnabled = isWatching && isGranted;
  const [requestStatus, setRequestStatus] = useState<PositionRequestStatus>('idle');
  const latestRequestId = useRef(0);

  const lastKnown = useQuery({
    queryKey: ['position', 'lastKnown'],
    queryFn: () => location.getLastKnownPosition(),
    enabled: isEnabled,
  });
  const fix = useQuery({
    queryKey: FIX_QUERY_KEY,
    queryFn: () => location.getCurrentPosition(),
    enabled: isEnabled,
    staleTime: pollIntervalMs ?? DEFAULT_MAX_FIX_AGE_MS,
    // With location services off every request fails, so a failure ends polling.
    refetchInterval: ({ state }) => state.status !== 'error' && pollIntervalMs,
  });
  const isFetchingFix = isEnabled && fix.isFetching;
  const hasFixTimedOut = useHasTimedOut(isFetchingFix, FIX_TIMEOUT_MS);
  const hasRequestTimedOut = useHasTimedOut(requestStatus === 'locating', FIX_TIMEOUT_MS);

  const requestPosition: PositionState['requestPosition'] = async (onFix, getPermission) => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    const isLatestRequest = () => requestId === latestRequestId.current;
    setRequestStatus('idle');

    const permissionStatus = await getPermission();
    if (!isLatestRequest() || permissionStatus === 'undetermined') return;
    if (permissionStatus !== 'granted') return setRequestStatus('denied');

    setRequestStatus('locating');
    const position = await location.getCurrentPosition().catch(() => null);
    if (!isLatestRequest()) return;
    if (!position) return setRequestStatus('unavailable');

    setRequestStatus('idle');
    queryClient.setQueryData(FIX_QUERY_KEY, position);
    onFix(position);
  };

  function cancelRequest() {
    latestRequestId.current += 1;
    setRequestStatus('idle');
  }

  return {
    position: isGranted ? (fix.data ?? lastKnown.data ?? null) : null,
    isSettled: permission !== undefined && !(isGranted && lastKnown.isPending),
    isAwaitingFix: isFetchingFix && !hasFixTimedOut,
    hasFixFailed: fix.isError,
    refreshPosition: () => void fix.refetch(),
    requestStatus: hasRequestTimedOut ? 'unavailable' : requestStatus,
    requestPosition,
    cancelRequest,
  };
}
