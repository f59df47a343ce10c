/** Gives the map's shapes their colors and converts them to the adapter's vertices. */
import type { ColorName, Colors } from '@/constants/colors';
import type { Coordinates } from '@/domain/geo/geo';
import { type BaseShape, type BaseShapeKind, isPolygon } from '@/domain/map/baseMap';
import { getGraticulePath, type Graticule } from '@/domain/map/graticule';
import { unprojectPoint } from '@/domain/map/projection';
import type { MapShape, Vertex } from '@/services/map/mapSurface';

/** Google Maps turns a longitude of 180 into -180. */
const MAX_LONGITUDE = 179.999999;

/** A polygon's stroke hides the seam between its parts in adjacent tiles. */
const STYLES: Record<BaseShapeKind, { color: ColorName; strokeWidth: number }> = {
  sea: { color: 'mapWater', strokeWidth: 1 },
  land: { color: 'mapLand', strokeWidth: 1 },
  lake: { color: 'mapWater', strokeWidth: 1 },
  lakeIsland: { color: 'mapLand', strokeWidth: 1 },
  river: { color: 'mapWater', strokeWidth: 2 },
  stateBorder: { color: 'mapBorder', strokeWidth: 0.8 },
  countryBorder: { color: 'mapBorder', strokeWidth: 1.6 },
};

function toVertex({ lat, lon }: Coordinates): Vertex {
  return { latitude: lat, longitude: Math.min(lon, MAX_LONGITUDE) };
}

export function toMapShape(shape: BaseShape, colors: Colors): MapShape {
  const { color, strokeWidth } = STYLES[shape.kind];
  return {
    key: shape.key,
    path: shape.points.map((point) => toVertex(unprojectPoint(point))),
    fillColor: isPolygon(shape) ? colors[color] : undefined,
    strokeColor: colors[color],
    strokeWidth,
  };
}

export function createGraticuleShape(graticule: Graticule, colors: Colors): MapShape {
  const path = getGraticulePath(graticule);
  return {
    key: `graticule:${JSON.stringify([path[0], path.length, graticule.interval])}`,
    path: path.map(toVertex),
    strokeColor: `${colors.mapGrid}55`,
    strokeWidth: 1,
  };
}

export function createBearingLine(from: Coordinates, to: Coordinates, colors: Colors): MapShape {
  const path = [from, to].map(toVertex);
  return {
    key: `bearing:${JSON.stringify(path)}`,
    path,
    strokeColor: colors.primaryStrong,
    strokeWidth: 3,
    dashPattern: [1, 7],
  };
}

/** A shape that is added later is drawn on top, so `lines` get new keys whenever `shapes` change. */
export function appendLines(shapes: MapShape[], lines: MapShape[]): MapShape[] {
  const suffix = shapes.map((shape) => shape.key).join();
  return [...shapes, ...lines.map((line) => ({ ...line, key: `${line.key}:${suffix}` }))];
}
