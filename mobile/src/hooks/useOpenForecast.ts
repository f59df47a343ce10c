import { useNavigation } from '@react-navigation/native';

import type { LocationChoice } from '@/domain/forecast/location';
import type { Coordinates } from '@/domain/geo/geo';
import { findTimeZone } from '@/domain/time/timeZones';

import { useLocationSettings } from './useLocationSettings';

export interface ForecastTarget extends Coordinates {
  name: string;
  /** Defaults to the zone at the position. */
  timeZone?: string;
  /** With it, the forecast follows later edits of that waypoint. */
  waypointId?: string;
}

function toLocationChoice(target: ForecastTarget): LocationChoice {
  const { name, lat, lon, waypointId, timeZone = findTimeZone(target) } = target;
  if (waypointId !== undefined) return { kind: 'waypoint', waypointId };
  return { kind: 'place', place: { name, lat, lon, timeZone, region: '', country: '' } };
}

/** Returns a function that makes `target` the forecast's location and opens the Forecast tab. */
export function useOpenForecast(): (target: ForecastTarget) => void {
  const navigation = useNavigation();
  const { saveChoice } = useLocationSettings();
  return (target) => {
    saveChoice(toLocationChoice(target));
    navigation.navigate('Tabs', { screen: 'Forecast' }, { pop: true });
  };
}
