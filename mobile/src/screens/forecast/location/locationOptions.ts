import type { LocationChoice, SavedPlace } from '@/domain/forecast/location';
import { type Coordinates, formatCoordinates } from '@/domain/geo/geo';
import type { CoordinatesParseResult } from '@/domain/geo/parseCoordinates';
import type { Place } from '@/domain/geo/places';
import type { Waypoint } from '@/domain/map/waypoint';
import { findTimeZone } from '@/domain/time/timeZones';

import type { OptionContent } from '../OptionRow';
import { CURRENT_LOCATION_NAME } from './useForecastSpot';

export interface LocationOption extends OptionContent {
  choice: LocationChoice;
}

export function createCurrentOption(hasPermission: boolean): LocationOption {
  return {
    choice: { kind: 'current' },
    icon: 'navigate',
    tint: 'primary',
    name: CURRENT_LOCATION_NAME,
    detail: hasPermission ? 'Follows your phone' : 'Needs access to your location',
  };
}

export function toWaypointOption(waypoint: Waypoint): LocationOption {
  return {
    choice: { kind: 'waypoint', waypointId: waypoint.id },
    icon: 'flag',
    tint: 'caution',
    name: waypoint.name,
    detail: formatCoordinates(waypoint),
  };
}

function describePlace(place: SavedPlace): string {
  const area = [place.region, place.country].filter(Boolean).join(', ');
  if (place.stationId) return ['Tide station', area].filter(Boolean).join(' · ');
  if (area !== '') return area;
  const coordinates = formatCoordinates(place);
  return place.name === coordinates ? 'Latitude, longitude' : coordinates;
}

export function toPlaceOption(place: SavedPlace): LocationOption {
  return {
    choice: { kind: 'place', place },
    icon: place.stationId ? 'water' : 'location',
    tint: place.stationId ? 'primary' : 'secondary',
    name: place.name,
    detail: describePlace(place),
  };
}

/** Omits `id`, which changes between releases of the place file. */
export function toSearchResultOption({ id, ...place }: Place): LocationOption {
  return toPlaceOption(place);
}

function toCoordinatesOption(position: Coordinates): LocationOption {
  const name = formatCoordinates(position);
  return toPlaceOption({
    ...position,
    name,
    region: '',
    country: '',
    timeZone: findTimeZone(position),
  });
}

/** The parsed position, or both readings of a text that may lack its S or W, the nearer first. */
export function listCoordinatesOptions(parsed: CoordinatesParseResult): LocationOption[] {
  if (parsed.isValid) return [toCoordinatesOption(parsed.coordinates)];
  if (!parsed.question) return [];
  return [
    { ...toCoordinatesOption(parsed.question.suggested), detail: 'Near you' },
    { ...toCoordinatesOption(parsed.question.literal), detail: 'As typed, far from you' },
  ];
}
