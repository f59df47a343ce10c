import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Place } from '@/domain/places';
import { GUEST_OWNER_ID } from '@/stores/sessionStore';

/** Without `id`, which changes between releases of the place file. */
export type SavedPlace = Omit<Place, 'id'>;

export type LocationChoice =
  | { kind: 'current' }
  | { kind: 'place'; place: SavedPlace }
  | { kind: 'waypoint'; waypointId: string };

export interface LocationSettings {
  choice: LocationChoice;
  /** Newest first. */
  recentPlaces: SavedPlace[];
}

export const DEFAULT_LOCATION_SETTINGS: LocationSettings = {
  choice: { kind: 'current' },
  recentPlaces: [],
};

const MAX_RECENT_PLACE_COUNT = 5;

export function isSamePlace(first: SavedPlace, second: SavedPlace): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function applyChoice(settings: LocationSettings, choice: LocationChoice): LocationSettings {
  if (choice.kind !== 'place') return { ...settings, choice };
  const otherPlaces = settings.recentPlaces.filter((place) => !isSamePlace(place, choice.place));
  return { choice, recentPlaces: [choice.place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
}

function getStorageKey(ownerId: string): string {
  return `creel.${ownerId}.forecastLocation.v1`;
}

/** An account without settings continues with the guest's, so signing in keeps the location. */
export async function loadLocationSettings(ownerId: string): Promise<LocationSettings> {
  const json =
    (await AsyncStorage.getItem(getStorageKey(ownerId))) ??
    (await AsyncStorage.getItem(getStorageKey(GUEST_OWNER_ID)));
  return json === null ? DEFAULT_LOCATION_SETTINGS : JSON.parse(json);
}

export function saveLocationSettings(ownerId: string, settings: LocationSettings): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(ownerId), JSON.stringify(settings));
}
