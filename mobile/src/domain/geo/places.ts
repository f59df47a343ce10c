import { findFirstIndex } from '../numbers';
import type { Coordinates } from './geo';
import {
  COORDINATE_SCALE,
  getPlaceCoordinates,
  parsePlaceFile,
  type PlaceFile,
  TIER_ENDS,
} from './placeFile';
import { searchPlaceIds } from './placeSearch';

/** A town or a tide station. */
export interface Place extends Coordinates {
  /** Stable only within one release of the place file. */
  id: number;
  name: string;
  /** State or province; empty where the country has none. */
  region: string;
  country: string;
  timeZone: string;
  /** Another town has the same name. */
  isAmbiguous: boolean;
  /** Null for a town. */
  stationId: string | null;
}

/** `west` is greater than `east` when the bounds span the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Places {
  /** Best matches first, favoring those close to `near`. Region and country narrow: "portland me". */
  search(query: string, options?: { near?: Coordinates; limit?: number }): Place[];
  /** The most populous towns inside the bounds, largest first. */
  findInBounds(bounds: Bounds, limit: number): Place[];
}

const DEFAULT_RESULT_LIMIT = 20;

function findTownIds(file: PlaceFile, bounds: Bounds, limit: number): number[] {
  const { latitudes, longitudes, magnitudes, townCount } = file;
  const [west, south, east, north] = [bounds.west, bounds.south, bounds.east, bounds.north].map(
    (degrees) => degrees * COORDINATE_SCALE,
  );
  const ids: number[] = [];
  let tierStart = 0;
  for (const tierEnd of TIER_ENDS.map((rank) => Math.min(rank, townCount))) {
    if (ids.length >= limit) break;
    const firstId = findFirstIndex(tierStart, tierEnd, (id) => latitudes[id] >= south);
    for (let id = firstId; id < tierEnd && latitudes[id] <= north; id += 1) {
      const lon = longitudes[id];
      const isInside = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
      if (isInside) ids.push(id);
    }
    tierStart = tierEnd;
  }
  return ids.sort((first, second) => magnitudes[second] - magnitudes[first]).slice(0, limit);
}

export async function loadPlaces(readAsset: () => Promise<Uint8Array>): Promise<Places> {
  const file = parsePlaceFile(await readAsset());

  function getPlace(id: number): Place {
    const { region, country, timeZone } = file.areas[file.areaIndices[id]];
    return {
      id,
      name: file.getName(id),
      region,
      country,
      timeZone,
      ...getPlaceCoordinates(file, id),
      isAmbiguous: file.ambiguityFlags[id] === 1,
      stationId: id < file.townCount ? null : file.stationIds[id - file.townCount],
    };
  }

  return {
    search: (query, { near, limit = DEFAULT_RESULT_LIMIT } = {}) =>
      searchPlaceIds(file, query, near).slice(0, limit).map(getPlace),
    findInBounds: (bounds, limit) => findTownIds(file, bounds, limit).map(getPlace),
  };
}
