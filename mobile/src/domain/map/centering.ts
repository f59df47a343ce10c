import type { Coordinates } from '../geo/geo';
import { isInViewport, type MapCamera, MIN_ZOOM, type Viewport } from './viewport';

/** About 12 km across a phone: the scale up to which the bundled shorelines are sharp. */
export const SPOT_ZOOM = 12;

/** Below this zoom a position that is picked on the map is kilometres off. */
export const MIN_PRECISE_ZOOM = 9;

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: -40 }, zoom: MIN_ZOOM };

export function getSpotCamera({ lat, lon }: Coordinates): MapCamera {
  return { center: { lat, lon }, zoom: SPOT_ZOOM };
}

/** The angler's position; without one, the newest pin; without that, the world. */
export function getStartCamera(
  position: Coordinates | null,
  newestPin: Coordinates | null,
): MapCamera {
  const center = position ?? newestPin;
  return center ? getSpotCamera(center) : WORLD_CAMERA;
}

/** The angler's position when it is in view; else the middle of a close view; else their position. */
export function getNewWaypointPosition(
  viewport: Viewport | null,
  position: Coordinates | null,
): Coordinates | null {
  if (!viewport || (position && isInViewport(viewport, position))) return position;
  return viewport.zoom >= MIN_PRECISE_ZOOM ? viewport.center : position;
}
