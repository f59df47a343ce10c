import type { ForecastSpot } from '@/domain/forecast/forecast';
import { snapToCachedPosition } from '@/domain/forecast/forecastCache';
import { roundPosition } from '@/domain/forecast/forecastData';
import { findStationChoice, getPlaceTitle, type StationChoice } from '@/domain/forecast/location';
import { findTimeZone } from '@/domain/time/timeZones';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { useLocationSettings } from '@/hooks/useLocationSettings';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';
import { type StoredValueDefinition, useStoredValue } from '@/hooks/useStoredValue';

import { useForecastCache } from '../useForecastData';

export const CURRENT_LOCATION_NAME = 'Current location';

const STATION_CHOICES: StoredValueDefinition<StationChoice[]> = {
  name: 'tideStations.v1',
  defaultValue: [],
};

/** Why there is no spot: `loading` reads the device's storage, `locating` waits for a GPS fix. */
export type MissingSpotReason =
  'loading' | 'locating' | 'undetermined' | 'denied' | 'blocked' | 'noFix';

interface NamedLocation extends ForecastSpot {
  name: string;
  stationId?: string | null;
}

/** A spot with rounded coordinates. */
export interface SelectedSpot extends NamedLocation {
  /** Null lets the server select the tide station. */
  stationId: string | null;
  isCurrentLocation: boolean;
}

export function useStationChoices() {
  return useStoredValue(STATION_CHOICES);
}

/** The chosen place or waypoint; a waypoint that was deleted counts as no choice. */
function useChosenLocation(): { isLoading: boolean; location?: NamedLocation } {
  const { choice, isLoading } = useLocationSettings();
  const waypoints = useWaypoints();
  if (choice.kind === 'current') return { isLoading };
  if (choice.kind === 'place') {
    return { isLoading, location: { ...choice.place, name: getPlaceTitle(choice.place) } };
  }
  const waypoint = waypoints.data?.find(({ id }) => id === choice.waypointId);
  return {
    isLoading: waypoints.isPending,
    location: waypoint && { ...waypoint, timeZone: findTimeZone(waypoint) },
  };
}

/** The spot to forecast for: the chosen one, else the phone's position. */
export function useForecastSpot() {
  const chosen = useChosenLocation();
  const cache = useForecastCache();
  const stationChoices = useStationChoices();
  const { status: permission } = usePermission('location');
  const isLoading = chosen.isLoading || cache.isLoading || stationChoices.isLoading;
  const usesPosition = !isLoading && !chosen.location && permission === 'granted';
  const { position, isSettled, isAwaitingFix, refreshPosition } = usePosition({
    isWatching: usesPosition,
  });

  function getCurrentLocation(): NamedLocation | undefined {
    if (!usesPosition || !position) return undefined;
    return {
      ...snapToCachedPosition(cache.entries, position),
      name: CURRENT_LOCATION_NAME,
      timeZone: findTimeZone(position),
    };
  }

  function getSpot(): SelectedSpot | undefined {
    const location = chosen.location ?? getCurrentLocation();
    if (isLoading || !location) return undefined;
    const roundedPosition = roundPosition(location);
    const stationSource = findStationChoice(stationChoices.value, roundedPosition) ?? location;
    return {
      ...roundedPosition,
      name: location.name,
      timeZone: location.timeZone,
      stationId: stationSource.stationId ?? null,
      isCurrentLocation: usesPosition,
    };
  }

  function getMissingReason(): MissingSpotReason {
    if (isLoading || permission === undefined) return 'loading';
    if (permission !== 'granted') return permission;
    if (!isSettled) return 'loading';
    return isAwaitingFix ? 'locating' : 'noFix';
  }

  return {
    spot: getSpot(),
    missingReason: getMissingReason(),
    refreshPosition() {
      if (usesPosition) refreshPosition();
    },
  };
}
