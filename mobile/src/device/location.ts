import * as Location from 'expo-location';

import type { Coordinates } from '@/domain/geo/geo';
import { HOUR_MS } from '@/domain/time/dateTime';
import type { LocationService } from '@/services/types';

import { createPermission } from './permissions';

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocation: LocationService = {
  ...createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCurrentPosition() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's dialog pauses the app, so declining it would refetch the position and reopen it.
      mayShowUserSettingsDialog: false,
    });
    return toCoordinates(position);
  },
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: HOUR_MS });
    return position && toCoordinates(position);
  },
};
