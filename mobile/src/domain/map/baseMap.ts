/** Selects what the bundled map draws in an area. Each shape is a native view, hence the caps. */
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';

import { getWorldSize, hasIntersection, type WorldPoint, type WorldRectangle } from './projection';
import type { FeatureKind, MapFeature, TileArchive } from './tileArchive';
import {
  getTileRectangle,
  intersectView,
  listTiles,
  splitAtAntimeridian,
  subtractHoles,
} from './tiles';
import type { RenderArea } from './viewport';

export type TileZoom = 2 | 3 | 5 | 7 | 9;

export const MAX_POLYGON_COUNT = 150;
const MAX_RIVER_COUNT = 40;
const MAX_BORDER_COUNT = 100;
export const MAX_VERTEX_COUNT = 12_000;
/** In screen points. Each attempt to meet MAX_VERTEX_COUNT doubles it. */
const FIRST_TOLERANCE = 1;

const POLYGON_KINDS: FeatureKind[] = ['land', 'lake', 'lakeIsland'];
const PAINT_ORDER: BaseShapeKind[] = [
  'sea',
  'land',
  'river',
  'lake',
  'lakeIsland',
  'stateBorder',
  'countryBorder',
];

export type BaseShapeKind = FeatureKind | 'sea';

export interface BaseShape {
  /** Equal in every area for the same points, so that a pan replaces only the shapes that left. */
  key: string;
  kind: BaseShapeKind;
  points: WorldPoint[];
}

/** A bundled tile, or a rectangular part of one that lies beside detail tiles. */
interface Piece extends WorldRectangle {
  key: string;
  features: MapFeature[];
}

interface Candidate {
  piece: Piece;
  feature: MapFeature;
  key: string;
  extent: number;
}

/** Each tile set is simplified to about one point on screen at the two zoom levels it serves. */
export function getTileZoom(zoomLevel: number): TileZoom {
  if (zoomLevel >= 10) return 9;
  if (zoomLevel >= 8) return 7;
  if (zoomLevel >= 6) return 5;
  return zoomLevel >= 4 ? 3 : 2;
}

function listPieces(archive: TileArchive, area: RenderArea, holes: WorldRectangle[]): Piece[] {
  const pieces = new Map<string, Piece>();
  for (const tile of splitAtAntimeridian(area).flatMap((part) => listTiles(part, archive.zoom))) {
    for (const rectangle of subtractHoles(getTileRectangle(tile), holes)) {
      if (intersectView(area, rectangle).length === 0) continue;
      const { left, top, right, bottom } = rectangle;
      const key = `${archive.zoom}/${left},${top},${right},${bottom}`;
      pieces.set(key, { ...rectangle, key, features: archive.readTile(tile.column, tile.row) });
    }
  }
  return [...pieces.values()];
}

function listCandidates(piece: Piece, area: RenderArea): Candidate[] {
  const visibleParts = intersectView(area, piece);
  return piece.features.flatMap((feature, index) => {
    if (!visibleParts.some((part) => hasIntersection(feature, part))) return [];
    const extent = feature.right - feature.left + (feature.bottom - feature.top);
    return { piece, feature, key: `${piece.key}/${index}`, extent };
  });
}

/** An island is smaller than its lake, so the cap never keeps it without the lake. */
function selectLargest(candidates: Candidate[], kinds: FeatureKind[], limit: number): Candidate[] {
  return candidates
    .filter(({ feature }) => kinds.includes(feature.kind))
    .sort((first, second) => second.extent - first.extent)
    .slice(0, limit);
}

function clipFeature(feature: MapFeature, { left, top, right, bottom }: Piece): WorldPoint[][] {
  const isInside =
    feature.left >= left &&
    feature.top >= top &&
    feature.right <= right &&
    feature.bottom <= bottom;
  if (isInside) return [feature.getPoints()];
  const positions = feature.getPoints().map(({ x, y }): [number, number] => [x, y]);
  const parts = POLYGON_KINDS.includes(feature.kind)
    ? [clipPolygon(positions, [left, top, right, bottom])]
    : clipPolyline(positions, [left, top, right, bottom]);
  return parts.map((part) => part.map(([x, y]) => ({ x, y })));
}

function createFeatureShapes({ piece, feature, key }: Candidate): BaseShape[] {
  return clipFeature(feature, piece).map((points, partIndex) => ({
    key: `${key}/${partIndex}`,
    kind: feature.kind,
    points,
  }));
}

function createSeaShape({ key, left, top, right, bottom }: Piece): BaseShape {
  const points = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { key, kind: 'sea', points };
}

export function countVertices(shapes: BaseShape[]): number {
  return shapes.reduce((total, shape) => total + shape.points.length, 0);
}

function limitVertices(shapes: BaseShape[], zoomLevel: number): BaseShape[] {
  let result = shapes;
  for (let tolerance = FIRST_TOLERANCE; countVertices(result) > MAX_VERTEX_COUNT; tolerance *= 2) {
    const worldTolerance = tolerance / getWorldSize(zoomLevel);
    result = shapes.map(({ key, kind, points }) => ({
      key: `${key}~${worldTolerance}`,
      kind,
      points: kind === 'sea' ? points : simplify(points, worldTolerance),
    }));
  }
  return result;
}

export function isPolygon({ kind }: BaseShape): boolean {
  return kind === 'sea' || POLYGON_KINDS.includes(kind);
}

/** The shapes of `area`, bottom first. None of them enters `holes`, where detail tiles show. */
export function buildBaseMap(
  archive: TileArchive,
  area: RenderArea,
  holes: WorldRectangle[] = [],
): BaseShape[] {
  const pieces = listPieces(archive, area, holes);
  const candidates = pieces.flatMap((piece) => listCandidates(piece, area));
  const featureShapes = [
    ...selectLargest(candidates, POLYGON_KINDS, MAX_POLYGON_COUNT),
    ...selectLargest(candidates, ['river'], MAX_RIVER_COUNT),
    ...selectLargest(candidates, ['countryBorder', 'stateBorder'], MAX_BORDER_COUNT),
  ].flatMap(createFeatureShapes);
  return limitVertices([...pieces.map(createSeaShape), ...featureShapes], area.zoomLevel)
    .filter((shape) => shape.points.length >= (isPolygon(shape) ? 3 : 2))
    .sort((first, second) => PAINT_ORDER.indexOf(first.kind) - PAINT_ORDER.indexOf(second.kind));
}
