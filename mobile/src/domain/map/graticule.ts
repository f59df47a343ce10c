/** Lines of latitude and longitude, which give an otherwise empty map scale and motion. */
import { type Coordinates, wrapLongitude } from '../geo/geo';
import { getWorldSize, unprojectPoint } from './projection';
import type { RenderArea } from './viewport';

/** In degrees. */
const INTERVALS = [0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5];
/** In screen points, between meridians. */
const MIN_SPACING = 100;

export interface Graticule {
  /** In degrees. */
  interval: number;
  latitudes: number[];
  /** Ascending, so not wrapped at the antimeridian. */
  longitudes: number[];
}

/** The multiples of `interval` from just below `start` to just above `end`. */
function listMultiples(start: number, end: number, interval: number): number[] {
  const firstIndex = Math.floor(start / interval);
  const count = Math.ceil(end / interval) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * interval);
}

export function getGraticule(area: RenderArea): Graticule {
  const minInterval = (360 * MIN_SPACING) / getWorldSize(area.zoomLevel);
  const interval = INTERVALS.find((candidate) => candidate >= minInterval) ?? 1;
  const northwest = unprojectPoint({ x: area.left, y: area.top });
  const southeast = unprojectPoint({ x: area.right, y: area.bottom });
  return {
    interval,
    latitudes: listMultiples(southeast.lat, northwest.lat, interval),
    longitudes: listMultiples(northwest.lon, southeast.lon, interval),
  };
}

/** The whole grid as one line, which is one native view. It turns along the outermost lines. */
export function getGraticulePath({ latitudes, longitudes }: Graticule): Coordinates[] {
  const [south, north] = [latitudes[0], latitudes[latitudes.length - 1]];
  const [west, east] = [longitudes[0], longitudes[longitudes.length - 1]];
  const meridians = longitudes.flatMap((lon, index) =>
    (index % 2 === 0 ? [south, north] : [north, south]).map((lat) => ({ lat, lon })),
  );
  const parallels = latitudes.flatMap((lat, index) =>
    (index % 2 === 0 ? [east, west] : [west, east]).map((lon) => ({ lat, lon })),
  );
  return [...meridians, ...parallels].map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon) }));
}

/** As in "32.80° N", with the decimals that `interval` needs. */
export function formatGridLine(axis: keyof Coordinates, degrees: number, interval: number): string {
  const value = wrapLongitude(degrees);
  const [positive, negative] = axis === 'lat' ? 'NS' : 'EW';
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(interval)));
  return `${Math.abs(value).toFixed(decimalCount)}° ${value < 0 ? negative : positive}`;
}
