import { type Coordinates, getDestination, getDistanceKm } from '../geo/geo';
import type { Catch } from './catch';

/** Catches this close share one point, so that many cards cannot be averaged back to the spot. */
export const SHARED_POINT_RADIUS_KM = 0.05;
/** A stored point stays valid while its distance from the pin is in this band. */
const VALID_SHIFT_KM = { min: 1, max: 3 };
/** 1.05 to 2.95 km, less a 10 m margin for rounding the point to four decimals. */
const DRAWN_SHIFT_KM = { min: 1.06, max: 2.94 };

export type ShiftedPin = Pick<Catch, 'lat' | 'lon' | 'approximateLat' | 'approximateLon'>;

export function getApproximatePoint(pin: ShiftedPin): Coordinates | null {
  const { approximateLat: lat, approximateLon: lon } = pin;
  return lat === null || lon === null ? null : { lat, lon };
}

function drawApproximatePoint(position: Coordinates, getRandomFraction: () => number): Coordinates {
  const { min, max } = DRAWN_SHIFT_KM;
  const distanceKm = min + (max - min) * getRandomFraction();
  const { lat, lon } = getDestination(position, 360 * getRandomFraction(), distanceKm);
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

function isValidShift(position: Coordinates, point: Coordinates): boolean {
  const distanceKm = getDistanceKm(position, point);
  return distanceKm >= VALID_SHIFT_KM.min && distanceKm <= VALID_SHIFT_KM.max;
}

/**
 * The point to store for a new or moved `pin`. It is the first candidate 1 to 3 km away: the points
 * of `otherPins` within 50 m, nearest first, then the pin's own. Failing that, a new one is drawn.
 */
export function chooseApproximatePoint(
  pin: ShiftedPin,
  otherPins: readonly ShiftedPin[],
  getRandomFraction: () => number,
): Coordinates {
  const nearbyPins = otherPins
    .filter((other) => getDistanceKm(pin, other) <= SHARED_POINT_RADIUS_KM)
    .sort((first, second) => getDistanceKm(pin, first) - getDistanceKm(pin, second));
  const reusablePoint = [...nearbyPins, pin]
    .map(getApproximatePoint)
    .find((point) => point !== null && isValidShift(pin, point));
  return reusablePoint ?? drawApproximatePoint(pin, getRandomFraction);
}
