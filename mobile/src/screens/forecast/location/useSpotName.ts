import { useMemo } from 'react';

import type { ForecastSpot } from '@/domain/forecast';
import { getDistanceKm } from '@/domain/geo';
import { usePlaces } from '@/services/places';

import { CURRENT_LOCATION_NAME } from './useForecastSpot';

/** A town that is further away would misname the spot. */
const MAX_PLACE_DISTANCE_KM = 25;

/**
 * Names the phone's position after the nearest town. The place file is read only once
 * `canLoadPlaces` is true, so that it does not delay the first forecast.
 */
export function useSpotName(spot: ForecastSpot, canLoadPlaces: boolean): string {
  const isCurrentPosition = spot.name === CURRENT_LOCATION_NAME;
  const { data: places } = usePlaces(isCurrentPosition && canLoadPlaces);
  return useMemo(() => {
    const place = isCurrentPosition && places?.findNearest(spot);
    return place && getDistanceKm(spot, place) <= MAX_PLACE_DISTANCE_KM ? place.name : spot.name;
  }, [isCurrentPosition, places, spot]);
}
