import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '@/domain/geo';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';

const REFRESH_INTERVAL_MS = 10_000;
const CURRENT_POSITION_KEY = ['mapPosition', 'current'];

export interface OwnPosition {
  position: Coordinates | null;
  /** False until the phone has said whether it already has a position. */
  isSettled: boolean;
  /** Takes a fix from elsewhere, which also resumes polling after a failure. */
  setPosition: (position: Coordinates) => void;
}

/** The last known position at once, then fresh fixes while the screen is in front. */
export function useOwnPosition(): OwnPosition {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { status } = usePermission('location');
  const isGranted = status === 'granted';
  const isFocused = useIsFocused();
  const lastKnown = useQuery({
    queryKey: ['mapPosition', 'lastKnown'],
    queryFn: () => location.getLastKnownPosition(),
    enabled: isGranted,
  });
  const current = useQuery({
    queryKey: CURRENT_POSITION_KEY,
    queryFn: () => location.getCurrentPosition(),
    enabled: isGranted && isFocused,
    // With location services off every request fails, so a failure ends polling.
    refetchInterval: ({ state }) => state.status !== 'error' && REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: false,
  });
  // After a failure the last fix may be old, and a distance from it would mislead.
  const position = isGranted && !current.isError ? (current.data ?? lastKnown.data ?? null) : null;
  return {
    position,
    isSettled: status !== undefined && (!isGranted || !lastKnown.isPending),
    setPosition: (fix) => queryClient.setQueryData(CURRENT_POSITION_KEY, fix),
  };
}
