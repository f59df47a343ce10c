import { type Coordinates, toDegrees, toRadians } from '../geo/geo';
import { clamp } from '../numbers';

/** A Web Mercator position: the world is the unit square, with x to the east and y to the south. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** In world units. `left` is below 0 or `right` above 1 when it spans the antimeridian. */
export interface WorldRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MAX_LATITUDE = 85.0511;

export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  const latRadians = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** The longitude is not wrapped. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}

/** The side of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

export function hasIntersection(first: WorldRectangle, second: WorldRectangle): boolean {
  return (
    first.left <= second.right &&
    first.right >= second.left &&
    first.top <= second.bottom &&
    first.bottom >= second.top
  );
}

export function containsCoordinates(rectangles: WorldRectangle[], position: Coordinates): boolean {
  const { x, y } = projectCoordinates(position);
  return rectangles.some(
    ({ left, top, right, bottom }) => x >= left && x <= right && y >= top && y <= bottom,
  );
}
