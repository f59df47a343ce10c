import type { Place } from '@/domain/geo/places';
import { type StoredValueDefinition, useStoredValue } from '@/hooks/useStoredValue';

/** Without `id`, which changes between releases of the place file. */
export type SavedPlace = Omit<Place, 'id'>;

export type LocationChoice =
  | { kind: 'current' }
  | { kind: 'place'; place: SavedPlace }
  | { kind: 'waypoint'; waypointId: string };

interface LocationSettings {
  choice: LocationChoice;
  /** Newest first. */
  recentPlaces: SavedPlace[];
}

const LOCATION_SETTINGS: StoredValueDefinition<LocationSettings> = {
  name: 'forecastLocation.v1',
  defaultValue: { choice: { kind: 'current' }, recentPlaces: [] },
};
const MAX_RECENT_PLACE_COUNT = 5;

export function getChoiceKey(choice: LocationChoice): string {
  if (choice.kind === 'place') return `${choice.place.lat},${choice.place.lon}`;
  return choice.kind === 'waypoint' ? choice.waypointId : choice.kind;
}

function applyChoice({ recentPlaces }: LocationSettings, choice: LocationChoice): LocationSettings {
  if (choice.kind !== 'place') return { choice, recentPlaces };
  const otherPlaces = recentPlaces.filter(
    (place) => getChoiceKey({ kind: 'place', place }) !== getChoiceKey(choice),
  );
  return { choice, recentPlaces: [choice.place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
}

export function useLocationSettings() {
  const { value, isLoading, updateValue } = useStoredValue(LOCATION_SETTINGS);
  return {
    ...value,
    isLoading,
    saveChoice: (choice: LocationChoice) =>
      updateValue((settings) => applyChoice(settings, choice)),
  };
}
