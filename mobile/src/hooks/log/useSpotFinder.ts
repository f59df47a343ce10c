import { useMemo } from 'react';

import { createSpotFinder, type SpotFinder } from '@/domain/geo/spots';

import { usePlaces } from '../usePlaces';
import { useWaypoints } from './useWaypoints';

interface SpotFinderState {
  findSpot: SpotFinder;
  /** While true, `findSpot` lacks the waypoints or the towns. */
  isLoading: boolean;
}

/** Names a position after the nearest waypoint, else the nearest town. */
export function useSpotFinder(): SpotFinderState {
  const waypoints = useWaypoints();
  const places = usePlaces();
  const findSpot = useMemo(
    () => createSpotFinder(waypoints.data ?? [], places.data),
    [waypoints.data, places.data],
  );
  return { findSpot, isLoading: waypoints.isPending || places.isPending };
}
