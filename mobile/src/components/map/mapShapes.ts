/** Turns map features into coloured shapes, in painting order. */
import type { Colors } from '@/constants/colors';
import type { Coordinates } from '@/domain/geo/geo';
import { buildBaseMap } from '@/domain/map/baseMap';
import type { FeatureKind, MapFeature, TileArchive } from '@/domain/map/tileArchive';
import type { RenderArea } from '@/domain/map/viewport';
import type { MapShape } from '@/services/map/mapSurface';

type UnkeyedShape = Omit<MapShape, 'key'>;

const WORLD = { left: 0, top: 0, right: 1, bottom: 1 };
const BACKDROP_POLYGON_COUNT = 30;
/** Only the largest polygons get these extra shapes, which bounds the count of native views. */
const SHALLOWS_POLYGON_COUNT = 30;
const OUTLINED_POLYGON_COUNT = 60;

/** The stroke hides the seam between the pieces of a polygon in neighbouring tiles. */
function fillPath(path: MapShape['path'], color: string, strokeWidth = 1): UnkeyedShape {
  return { path, fillColor: color, strokeColor: color, strokeWidth };
}

function fillFeatures(features: MapFeature[], color: string, strokeWidth?: number): UnkeyedShape[] {
  return features.map((feature) => fillPath(feature.getPath(), color, strokeWidth));
}

function strokeFeatures(features: MapFeature[], color: string, width: number): UnkeyedShape[] {
  return features.map((feature) => ({
    path: feature.getPath(),
    strokeColor: color,
    strokeWidth: width,
  }));
}

function selectKind(features: MapFeature[], kind: FeatureKind): MapFeature[] {
  return features.filter((feature) => feature.kind === kind);
}

function addKeys(prefix: string, shapes: UnkeyedShape[]): MapShape[] {
  return shapes.map((shape, index) => ({ ...shape, key: `${prefix}:${index}` }));
}

/** A coarse world under the detail, so that a fast pan or zoom never uncovers a blank map. */
export function createBackdropShapes(worldArchive: TileArchive, colors: Colors): MapShape[] {
  const { seaPaths, polygons } = buildBaseMap(worldArchive, WORLD);
  const land = selectKind(polygons, 'land').slice(0, BACKDROP_POLYGON_COUNT);
  return addKeys('backdrop', [
    ...seaPaths.map((path) => fillPath(path, colors.mapWater)),
    ...fillFeatures(land, colors.mapLand),
  ]);
}

/**
 * Shallows and shorelines are wider copies under a polygon's fill. Stroking the polygon itself
 * would also draw the tile edges that cut it.
 */
export function createDetailShapes(
  archive: TileArchive,
  area: RenderArea,
  colors: Colors,
): MapShape[] {
  const { seaPaths, polygons, rivers, borders } = buildBaseMap(archive, area);
  // Views of whole regions have too many vertices to draw each coast several times.
  const isCloseUp = area.zoomLevel >= 10;
  const coasts = isCloseUp ? selectKind(polygons, 'land').slice(0, SHALLOWS_POLYGON_COUNT) : [];
  const outlined = area.zoomLevel >= 6 ? polygons.slice(0, OUTLINED_POLYGON_COUNT) : [];
  const paintPolygons = (kind: FeatureKind, color: string) => [
    ...fillFeatures(selectKind(outlined, kind), colors.mapShoreline, 2.5),
    ...fillFeatures(selectKind(polygons, kind), color),
  ];
  return addKeys(`${area.zoomLevel}/${area.left}/${area.top}/${area.bottom}`, [
    ...seaPaths.map((path) => fillPath(path, colors.mapWater)),
    ...fillFeatures(coasts, colors.mapShallows, 44),
    ...fillFeatures(coasts, colors.mapShore, 18),
    ...paintPolygons('land', colors.mapLand),
    ...strokeFeatures(rivers, colors.mapShallows, isCloseUp ? 3 : 1.2),
    ...paintPolygons('lake', colors.mapShallows),
    ...paintPolygons('lakeIsland', colors.mapLand),
    ...strokeFeatures(selectKind(borders, 'stateBorder'), colors.mapBorder, 0.8),
    ...strokeFeatures(selectKind(borders, 'countryBorder'), colors.mapBorder, 1.6),
  ]);
}

/** `shapeBelow` is part of the key, so the line is added again on top when the detail is redrawn. */
export function createBearingLine(
  positions: Coordinates[],
  shapeBelow: MapShape,
  colors: Colors,
): MapShape {
  return {
    key: `bearing:${JSON.stringify(positions)}:${shapeBelow.key}`,
    path: positions.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
    strokeColor: colors.primaryStrong,
    strokeWidth: 3,
    dashPattern: [1, 7],
  };
}
