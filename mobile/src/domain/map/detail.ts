/** Decides where the server's detail tiles replace the bundled map. */
import type { Coordinates } from '../geo/geo';
import { containsCoordinates, projectCoordinates, type WorldRectangle } from './projection';
import {
  getAncestor,
  intersectRectangles,
  intersectView,
  listTiles,
  mergeTiles,
  type Tile,
} from './tiles';
import type { RenderArea } from './viewport';

export const MAP_THEMES = ['light', 'dark'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

/** Below this zoom level the bundled map is as detailed. */
export const MIN_DETAIL_ZOOM = 9;
/** Offline, react-native-maps magnifies a stored tile from up to this many levels lower. */
export const MAX_MAGNIFIED_LEVELS = 3;
/** Coverage ends on tile edges. Rounding to this grid removes the error of the projection. */
const COVERAGE_GRID_SIZE = 2 ** 18;

export function toCoverageRectangle(bounds: {
  west: number;
  south: number;
  east: number;
  north: number;
}): WorldRectangle {
  const roundToGrid = (value: number) =>
    Math.round(value * COVERAGE_GRID_SIZE) / COVERAGE_GRID_SIZE;
  const northwest = projectCoordinates({ lat: bounds.north, lon: bounds.west });
  const southeast = projectCoordinates({ lat: bounds.south, lon: bounds.east });
  return {
    left: roundToGrid(northwest.x),
    top: roundToGrid(northwest.y),
    right: roundToGrid(southeast.x),
    bottom: roundToGrid(southeast.y),
  };
}

export function isPositionCovered(position: Coordinates, coverage: WorldRectangle | null): boolean {
  return coverage !== null && containsCoordinates([coverage], position);
}

export function isAreaCovered(area: RenderArea, coverage: WorldRectangle): boolean {
  return area.zoomLevel >= MIN_DETAIL_ZOOM && intersectView(area, coverage).length > 0;
}

function canDrawOffline(tile: Tile, isStored: (tile: Tile) => boolean): boolean {
  for (let levelCount = 0; levelCount <= MAX_MAGNIFIED_LEVELS; levelCount++) {
    if (isStored(getAncestor(tile, levelCount))) return true;
  }
  return false;
}

/** The parts of `area` that the tile layer can draw at `tileZoom` without a connection. */
export function findStoredRectangles(
  area: WorldRectangle,
  coverage: WorldRectangle,
  tileZoom: number,
  isStored: (tile: Tile) => boolean,
): WorldRectangle[] {
  const tiles = intersectView(area, coverage)
    .flatMap((part) => listTiles(part, tileZoom))
    .filter((tile) => canDrawOffline(tile, isStored));
  return mergeTiles(tiles).flatMap((rectangle) => intersectRectangles(rectangle, coverage) ?? []);
}
