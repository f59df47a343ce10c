import {
  type Coordinates,
  formatCoordinates,
  getBearingDegrees,
  getCompassPoint,
  getDistanceKm,
} from '@/domain/geo/geo';
import { formatSpot, type SpotFinder } from '@/domain/geo/spots';
import { SAME_POSITION_KM } from '@/domain/map/clustering';
import { formatDistance, type Units } from '@/domain/units/units';

/** Appends where `target` lies, as in "Waypoint · 1.2 km SE of you", when `position` is known. */
export function appendOffset(
  text: string,
  position: Coordinates | null,
  target: Coordinates,
  units: Units,
): string {
  if (!position) return text;
  const distanceKm = getDistanceKm(position, target);
  if (distanceKm <= SAME_POSITION_KM) return `${text} · Where you are`;
  const direction = getCompassPoint(getBearingDegrees(position, target));
  return `${text} · ${formatDistance(distanceKm, units)} ${direction} of you`;
}

/** The nearest waypoint or town, or else the coordinates. */
export function getSpotName(findSpot: SpotFinder, position: Coordinates): string {
  const spot = findSpot(position);
  return spot ? formatSpot(spot) : formatCoordinates(position);
}
