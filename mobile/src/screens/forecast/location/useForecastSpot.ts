import { useMemo } from 'react';

import type { ForecastSpot } from '@/domain/forecast/forecast';
import { roundPosition, snapToCachedPosition } from '@/domain/forecast/forecastData';
import { findTimeZone } from '@/domain/time/timeZones';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';

import { useForecastCache } from '../useForecastData';
import { useLocationSettings } from '@/hooks/useLocationSettings';

export const CURRENT_LOCATION_NAME = 'Current location';

/** Why there is no spot: `loading` reads the device's storage, `locating` waits for a GPS fix. */
export type MissingSpotReason =
  'loading' | 'locating' | 'undetermined' | 'denied' | 'blocked' | 'noFix';

/** The chosen place or waypoint; a waypoint that was deleted counts as no choice. */
function useChosenLocation() {
  const { choice, isLoading } = useLocationSettings();
  const waypoints = useWaypoints();
  if (choice.kind !== 'waypoint') {
    return { isLoading, location: choice.kind === 'place' ? choice.place : undefined };
  }
  const waypoint = waypoints.data?.find(({ id }) => id === choice.waypointId);
  return {
    isLoading: waypoints.isPending,
    location: waypoint && { ...waypoint, timeZone: findTimeZone(waypoint) },
  };
}

/** The spot to forecast for, with rounded coordinates: the chosen one, else the phone's position. */
export function useForecastSpot() {
  const chosen = useChosenLocation();
  const cache = useForecastCache();
  const { status: permission } = usePermission('location');
  const isLoading = chosen.isLoading || cache.isLoading;
  const usesPosition = !isLoading && !chosen.location && permission === 'granted';
  const { position, isSettled, isAwaitingFix, refreshPosition } = usePosition({
    isWatching: usesPosition,
  });

  function resolveLocation(): ForecastSpot | undefined {
    if (chosen.location) return chosen.location;
    if (!usesPosition || !position) return undefined;
    return {
      ...snapToCachedPosition(cache.value, position),
      name: CURRENT_LOCATION_NAME,
      timeZone: findTimeZone(position),
    };
  }

  function getMissingReason(): MissingSpotReason {
    if (isLoading || permission === undefined) return 'loading';
    if (permission !== 'granted') return permission;
    if (!isSettled) return 'loading';
    return isAwaitingFix ? 'locating' : 'noFix';
  }

  // The week is recomputed when `spot` changes identity, so it is keyed by value.
  const location = resolveLocation();
  const { name, timeZone } = location ?? {};
  const { lat, lon } = location ? roundPosition(location) : { lat: 0, lon: 0 };
  const spot = useMemo(
    () => (name === undefined || timeZone === undefined ? undefined : { name, timeZone, lat, lon }),
    [name, timeZone, lat, lon],
  );

  return {
    spot,
    missingReason: getMissingReason(),
    refreshPosition: () => usesPosition && refreshPosition(),
  };
}
