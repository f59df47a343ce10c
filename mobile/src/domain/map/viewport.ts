import { type Coordinates, wrapLongitude } from '../geo/geo';
import type { Bounds } from '../geo/places';
import { clamp } from '../numbers';
import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  type WorldRectangle,
} from './projection';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;

export interface MapCamera {
  center: Coordinates;
  /** At zoom 0 the world is 256 points wide. */
  zoom: number;
}

/** In screen points. */
export interface Size {
  width: number;
  height: number;
}

export type Viewport = MapCamera & Size;

/**
 * The area whose content is drawn: the viewport and a margin. It is kept across small pans, so that they
 * need no redraw.
 */
export interface RenderArea extends WorldRectangle {
  zoomLevel: number;
}

/** The margin on each side, as a fraction of the viewport's shorter side. */
const RENDER_MARGIN = 0.5;
/** A native map reports a requested zoom of 12 as, for example, 11.998. */
const ZOOM_TOLERANCE = 0.05;

export function getZoomLevel(zoom: number): number {
  return clamp(Math.floor(zoom + ZOOM_TOLERANCE), MIN_ZOOM, MAX_ZOOM);
}

export function getVisibleRectangle(viewport: Viewport, margin = 0): WorldRectangle {
  const { x, y } = projectCoordinates(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  const halfWidth = Math.min(0.5, (viewport.width / 2 + margin) / worldSize);
  const halfHeight = (viewport.height / 2 + margin) / worldSize;
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: Math.max(0, y - halfHeight),
    bottom: Math.min(1, y + halfHeight),
  };
}

/** Returns `previous` itself while it has the viewport's zoom level and contains the viewport. */
export function getRenderArea(viewport: Viewport, previous?: RenderArea): RenderArea {
  const zoomLevel = getZoomLevel(viewport.zoom);
  const visible = getVisibleRectangle(viewport);
  const isPreviousValid =
    previous?.zoomLevel === zoomLevel &&
    previous.left <= visible.left &&
    previous.right >= visible.right &&
    previous.top <= visible.top &&
    previous.bottom >= visible.bottom;
  if (isPreviousValid) return previous;
  const margin = Math.min(viewport.width, viewport.height) * RENDER_MARGIN;
  return { ...getVisibleRectangle(viewport, margin), zoomLevel };
}

export function getBounds({ left, top, right, bottom }: WorldRectangle): Bounds {
  const { lat: north, lon: west } = unprojectPoint({ x: left, y: top });
  const { lat: south, lon: east } = unprojectPoint({ x: right, y: bottom });
  // The rounding error of two wrapped longitudes must not give the whole world a width near zero.
  return east - west > 359
    ? { west: -180, south, east: 180, north }
    : { west: wrapLongitude(west), south, east: wrapLongitude(east), north };
}

/** The screen position of `coordinates`, in the copy of the world nearest to the center. */
export function toScreenPoint(viewport: Viewport, coordinates: Coordinates) {
  const center = projectCoordinates(viewport.center);
  const point = projectCoordinates(coordinates);
  const worldSize = getWorldSize(viewport.zoom);
  const xOffset = point.x - center.x;
  return {
    x: viewport.width / 2 + (xOffset - Math.round(xOffset)) * worldSize,
    y: viewport.height / 2 + (point.y - center.y) * worldSize,
  };
}

export function fromScreenPoint(viewport: Viewport, x: number, y: number): Coordinates {
  const center = projectCoordinates(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  const { lat, lon } = unprojectPoint({
    x: center.x + (x - viewport.width / 2) / worldSize,
    y: clamp(center.y + (y - viewport.height / 2) / worldSize, 0, 1),
  });
  return { lat, lon: wrapLongitude(lon) };
}

export function isInViewport(viewport: Viewport, coordinates: Coordinates): boolean {
  const { x, y } = toScreenPoint(viewport, coordinates);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}
