import { type Coordinates, getDistanceKm } from '../geo/geo';
import { type Pin, SAME_POSITION_KM } from './clustering';
import { fromScreenPoint, type MapCamera, toScreenPoint, type Viewport } from './viewport';

/** One id opens a pin's card; several open a list. */
export interface PinSelection {
  catchIds: string[];
  waypointIds: string[];
}

/** In points from the map's edges: the filters with the pin's own height, and a card. */
const TOP_MARGIN = 170;
const BOTTOM_MARGIN = 330;
const SIDE_MARGIN = 30;

/** Selects `pins` and every other pin at their position, which their marker would hide. */
export function selectPinsAt(
  position: Coordinates,
  pins: Pin[],
  catchPins: Pin[],
  waypoints: Pin[],
): PinSelection {
  const ids = new Set(pins.map((pin) => pin.id));
  const getSelectedIds = (candidates: Pin[]) =>
    candidates
      .filter((pin) => ids.has(pin.id) || getDistanceKm(pin, position) <= SAME_POSITION_KM)
      .map((pin) => pin.id);
  return { catchIds: getSelectedIds(catchPins), waypointIds: getSelectedIds(waypoints) };
}

/** A camera with `position` inside the margins at `minZoom` or more; null if `viewport` is one. */
export function getRevealCamera(
  viewport: Viewport,
  position: Coordinates,
  minZoom: number,
): MapCamera | null {
  const { width, height } = viewport;
  const { x, y } = toScreenPoint(viewport, position);
  const zoom = Math.max(viewport.zoom, minZoom);
  const isClear =
    x >= SIDE_MARGIN && x <= width - SIDE_MARGIN && y >= TOP_MARGIN && y <= height - BOTTOM_MARGIN;
  if (isClear && zoom === viewport.zoom) return null;
  const centered = { ...viewport, center: position, zoom };
  const targetY = (TOP_MARGIN + height - BOTTOM_MARGIN) / 2;
  return { center: fromScreenPoint(centered, width / 2, height - targetY), zoom };
}
