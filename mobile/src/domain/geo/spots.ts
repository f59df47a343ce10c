import { type Coordinates, getDistanceKm, toRadians, wrapLongitude } from './geo';
import type { Bounds, Places } from './places';

/** What a position is named after on the angler's own screens. */
export interface Spot {
  /** Equal for positions that are named after the same waypoint or town. */
  key: string;
  kind: 'waypoint' | 'town';
  name: string;
}

/** Null far from every waypoint and town. */
export type SpotFinder = (position: Coordinates) => Spot | null;

type NamedPosition = Coordinates & { id: string | number; name: string };
type Candidate = Coordinates & { spot: Spot };

const MAX_DISTANCE_KM = { waypoint: 1, town: 50 };
const KM_PER_DEGREE = 111;
/** Positions in one grid cell share a list of candidates. */
const CELL_DEGREES = 0.1;
const CELL_COLUMN_COUNT = 4000;
/** The most populous ones, where more are in range. */
const MAX_TOWN_COUNT = 2000;

function getCellBounds(row: number, column: number, marginKm: number): Bounds {
  const latMargin = CELL_DEGREES / 2 + marginKm / KM_PER_DEGREE;
  const lonMargin = Math.min(179, latMargin / Math.abs(Math.cos(toRadians(row * CELL_DEGREES))));
  return {
    south: row * CELL_DEGREES - latMargin,
    north: row * CELL_DEGREES + latMargin,
    west: wrapLongitude(column * CELL_DEGREES - lonMargin),
    east: wrapLongitude(column * CELL_DEGREES + lonMargin),
  };
}

function isInBounds({ lat, lon }: Coordinates, { west, south, east, north }: Bounds): boolean {
  const isInLongitude = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLongitude && lat >= south && lat <= north;
}

/** Compares distances on a plane, which within 50 km orders them as the sphere does. */
function findNearest(position: Coordinates, candidates: Candidate[]): Candidate | null {
  const lonScale = Math.cos(toRadians(position.lat));
  let nearest: Candidate | null = null;
  let minSquaredDistance = Infinity;
  for (const candidate of candidates) {
    const east = wrapLongitude(candidate.lon - position.lon) * lonScale;
    const north = candidate.lat - position.lat;
    const squaredDistance = east * east + north * north;
    if (squaredDistance < minSquaredDistance) {
      nearest = candidate;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

function createNearestFinder(
  kind: Spot['kind'],
  listInBounds: (bounds: Bounds) => NamedPosition[],
): SpotFinder {
  const candidatesByCell = new Map<number, Candidate[]>();

  function getCandidates(position: Coordinates): Candidate[] {
    const row = Math.round(position.lat / CELL_DEGREES);
    const column = Math.round(position.lon / CELL_DEGREES);
    const cellKey = row * CELL_COLUMN_COUNT + column;
    const candidates =
      candidatesByCell.get(cellKey) ??
      listInBounds(getCellBounds(row, column, MAX_DISTANCE_KM[kind])).map(
        ({ id, name, lat, lon }) => ({ lat, lon, spot: { key: `${kind}:${id}`, kind, name } }),
      );
    candidatesByCell.set(cellKey, candidates);
    return candidates;
  }

  return (position) => {
    const nearest = findNearest(position, getCandidates(position));
    const isInRange = nearest && getDistanceKm(position, nearest) <= MAX_DISTANCE_KM[kind];
    return isInRange ? nearest.spot : null;
  };
}

/** Finds the nearest waypoint within 1 km, else the nearest town within 50 km. */
export function createSpotFinder(
  waypoints: readonly NamedPosition[],
  places: Pick<Places, 'findInBounds'> | undefined,
): SpotFinder {
  const findWaypoint = createNearestFinder('waypoint', (bounds) =>
    waypoints.filter((waypoint) => isInBounds(waypoint, bounds)),
  );
  const findTown = createNearestFinder(
    'town',
    (bounds) => places?.findInBounds(bounds, MAX_TOWN_COUNT) ?? [],
  );
  return (position) => findWaypoint(position) ?? findTown(position);
}

/** "Reed bay" or "Near Charleston". */
export function formatSpot({ kind, name }: Spot): string {
  return kind === 'town' ? `Near ${name}` : name;
}
