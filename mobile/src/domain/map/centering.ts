import type { Coordinates } from '../geo/geo';
import { clamp } from '../numbers';
import { isPositionCovered } from './detail';
import { getWorldSize, unprojectPoint, type WorldRectangle } from './projection';
import { getZoomLevel, isInViewport, type MapCamera, MIN_ZOOM, type Viewport } from './viewport';

/** About 12 km across a phone: the scale up to which the bundled shorelines are sharp. */
const BUNDLED_SPOT_ZOOM = 12;
/** About 3 km across a phone, where the detail tiles show paths and ponds. */
export const DETAIL_SPOT_ZOOM = 14;

/** Below this zoom level a fingertip covers more than a kilometer. */
const MIN_PRECISE_ZOOM = 12;
/** How many levels a tap below MIN_PRECISE_ZOOM zooms in. */
const TAP_ZOOM_STEP = 4;

/** In screen points: about a phone's width. */
const COVERAGE_VIEW_WIDTH = 400;

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: -40 }, zoom: MIN_ZOOM };

export function isPreciseZoom(zoom: number): boolean {
  return getZoomLevel(zoom) >= MIN_PRECISE_ZOOM;
}

export function getCloserCamera({ zoom }: MapCamera, center: Coordinates): MapCamera {
  return { center, zoom: Math.min(zoom + TAP_ZOOM_STEP, DETAIL_SPOT_ZOOM) };
}

export function getSpotCamera(
  { lat, lon }: Coordinates,
  coverage: WorldRectangle | null,
): MapCamera {
  const center = { lat, lon };
  return {
    center,
    zoom: isPositionCovered(center, coverage) ? DETAIL_SPOT_ZOOM : BUNDLED_SPOT_ZOOM,
  };
}

export function getCoverageCamera({ left, top, right, bottom }: WorldRectangle): MapCamera {
  const zoom = Math.log2(COVERAGE_VIEW_WIDTH / getWorldSize(0) / (right - left));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clamp(zoom, MIN_ZOOM, DETAIL_SPOT_ZOOM),
  };
}

/** The user's position; without one, the newest pin; without that, the world. */
export function getStartCamera(
  position: Coordinates | null,
  newestPin: Coordinates | null,
  coverage: WorldRectangle | null,
): MapCamera {
  const center = position ?? newestPin;
  return center ? getSpotCamera(center, coverage) : WORLD_CAMERA;
}

/** `position` if it is in view; else the center at a precise zoom; else `position`. */
export function getNewWaypointPosition(
  viewport: Viewport | null,
  position: Coordinates | null,
): Coordinates | null {
  if (!viewport || (position && isInViewport(viewport, position))) return position;
  return isPreciseZoom(viewport.zoom) ? viewport.center : position;
}
