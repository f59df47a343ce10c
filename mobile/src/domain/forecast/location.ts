/** The angler's choice of a forecast location and of tide stations. */
import { type Coordinates, getDistanceKm } from '../geo/geo';

const MAX_RECENT_PLACE_COUNT = 5;
const MAX_STATION_CHOICE_COUNT = 50;
/** A chosen tide station applies within this distance of the position that it was chosen for. */
const STATION_CHOICE_RADIUS_KM = 2;

export interface SavedPlace extends Coordinates {
  name: string;
  /** Both are empty where they are unknown, as for typed coordinates. */
  region: string;
  country: string;
  timeZone: string;
  /** Another place has the same name. */
  isAmbiguous?: boolean;
  /** Set if the place is a tide station. */
  stationId?: string | null;
}

export type LocationChoice =
  | { kind: 'current' }
  | { kind: 'place'; place: SavedPlace }
  | { kind: 'waypoint'; waypointId: string };

export interface StationChoice {
  position: Coordinates;
  /** Null lets the server select the station. */
  stationId: string | null;
}

export interface LocationSettings {
  choice: LocationChoice;
  /** Newest first. */
  recentPlaces: SavedPlace[];
}

export const DEFAULT_LOCATION_SETTINGS: LocationSettings = {
  choice: { kind: 'current' },
  recentPlaces: [],
};

/** Includes the name, because two towns can have the same coordinates. */
function getPlaceKey({ name, lat, lon }: SavedPlace): string {
  return `${name},${lat},${lon}`;
}

export function getChoiceKey(choice: LocationChoice): string {
  if (choice.kind === 'place') return getPlaceKey(choice.place);
  return choice.kind === 'waypoint' ? choice.waypointId : choice.kind;
}

/** "Weymouth, England" for an ambiguous name, else the name alone. */
export function getPlaceTitle({ name, region, country, isAmbiguous }: SavedPlace): string {
  const area = [region, country].find((candidate) => candidate !== '' && candidate !== name);
  return isAmbiguous && area ? `${name}, ${area}` : name;
}

export function applyLocationChoice(
  { recentPlaces }: LocationSettings,
  choice: LocationChoice,
): LocationSettings {
  if (choice.kind !== 'place') return { choice, recentPlaces };
  const otherPlaces = recentPlaces.filter((place) => getPlaceKey(place) !== getChoiceKey(choice));
  return { choice, recentPlaces: [choice.place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
}

function appliesAt(choice: StationChoice, position: Coordinates): boolean {
  return getDistanceKm(choice.position, position) <= STATION_CHOICE_RADIUS_KM;
}

/** `choices` are newest first. */
export function findStationChoice(choices: StationChoice[], position: Coordinates) {
  return choices.find((choice) => appliesAt(choice, position));
}

export function applyStationChoice(choices: StationChoice[], choice: StationChoice) {
  const otherChoices = choices.filter((other) => !appliesAt(other, choice.position));
  return [choice, ...otherChoices].slice(0, MAX_STATION_CHOICE_COUNT);
}
