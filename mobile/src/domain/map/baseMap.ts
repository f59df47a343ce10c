import { clamp } from '../numbers';
import { hasIntersection, type WorldRectangle } from './projection';
import {
  toVertex,
  type FeatureKind,
  type MapFeature,
  type TileArchive,
  type Vertex,
} from './tileArchive';

export type TileZoom = 2 | 3 | 5 | 7 | 9;

/** Each polygon and line is a native view, so a render area draws only its largest ones. */
export const MAX_POLYGON_COUNT = 200;
const MAX_RIVER_COUNT = 50;
const MAX_BORDER_COUNT = 100;

export interface BaseMap {
  /** Rectangles that together cover the area; none is wider than a tile. */
  seaPaths: Vertex[][];
  /** Largest first. An island is smaller than its lake, so it never outlasts it under the cap. */
  polygons: MapFeature[];
  rivers: MapFeature[];
  borders: MapFeature[];
}

interface TileSelection {
  column: number;
  row: number;
  /** The part of the tile that is inside the area. */
  overlap: WorldRectangle;
}

/** Each tile set is simplified to about one point on screen at the two zoom levels it serves. */
export function getTileZoom(zoomLevel: number): TileZoom {
  if (zoomLevel >= 10) return 9;
  if (zoomLevel >= 8) return 7;
  if (zoomLevel >= 6) return 5;
  return zoomLevel >= 4 ? 3 : 2;
}

export function selectTiles(area: WorldRectangle, tileZoom: number): TileSelection[] {
  const tileCount = 2 ** tileZoom;
  const tiles: TileSelection[] = [];
  for (let row = Math.floor(area.top * tileCount); row < area.bottom * tileCount; row += 1) {
    for (let x = Math.floor(area.left * tileCount); x < area.right * tileCount; x += 1) {
      const worldIndex = Math.floor(x / tileCount);
      const overlap = {
        left: clamp(x / tileCount, area.left, area.right) - worldIndex,
        right: clamp((x + 1) / tileCount, area.left, area.right) - worldIndex,
        top: clamp(row / tileCount, area.top, area.bottom),
        bottom: clamp((row + 1) / tileCount, area.top, area.bottom),
      };
      tiles.push({ column: x - worldIndex * tileCount, row, overlap });
    }
  }
  return tiles;
}

function getRectanglePath({ left, top, right, bottom }: WorldRectangle): Vertex[] {
  return [
    toVertex(left, top),
    toVertex(right, top),
    toVertex(right, bottom),
    toVertex(left, bottom),
  ];
}

function getExtent({ left, top, right, bottom }: WorldRectangle): number {
  return right - left + (bottom - top);
}

function selectLargest(features: MapFeature[], kinds: FeatureKind[], limit: number): MapFeature[] {
  return features
    .filter((feature) => kinds.includes(feature.kind))
    .map((feature) => ({ feature, extent: getExtent(feature) }))
    .sort((first, second) => second.extent - first.extent)
    .slice(0, limit)
    .map(({ feature }) => feature);
}

export function buildBaseMap(archive: TileArchive, area: WorldRectangle): BaseMap {
  const tiles = selectTiles(area, archive.zoom);
  const features = tiles.flatMap(({ column, row, overlap }) =>
    archive.readTile(column, row).filter((feature) => hasIntersection(feature, overlap)),
  );
  return {
    seaPaths: tiles.map(({ overlap }) => getRectanglePath(overlap)),
    polygons: selectLargest(features, ['land', 'lake', 'lakeIsland'], MAX_POLYGON_COUNT),
    rivers: selectLargest(features, ['river'], MAX_RIVER_COUNT),
    borders: selectLargest(features, ['countryBorder', 'stateBorder'], MAX_BORDER_COUNT),
  };
}
