import { strFromU8, unzipSync } from 'fflate';

import type { Coordinates } from './geo';
import { findExactMatches, findPrefixMatches, normalizePlaceName } from './placeSearch';

export interface Place extends Coordinates {
  /** Rank by population; stable only within one release of the place file. */
  id: number;
  name: string;
  /** State or province; empty where the country has none. */
  region: string;
  country: string;
  timeZone: string;
}

/** `west` is greater than `east` when the bounds span the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Places {
  /** Best matches first. Words after the name narrow by region or country: "portland me". */
  search(query: string, limit?: number): Place[];
  /** The most populous places inside the bounds. */
  findInBounds(bounds: Bounds, limit: number): Place[];
}

/** What the places of one region and time zone share; an entry of areas.json. */
export interface PlaceArea {
  region: string;
  country: string;
  timeZone: string;
  /** Normalized names and codes of region and country, each after a space. */
  searchKey: string;
}

/** Coordinates are stored as integers in these units of a degree. */
export const PLACE_COORDINATE_SCALE = 1e5;

const DEFAULT_RESULT_LIMIT = 20;
const MAX_QUERY_LENGTH = 80;
/** A shorter query is the start of a longer name more often than a whole name. */
const MIN_EXACT_QUERY_LENGTH = 4;
const MAX_HOMONYM_COUNT = 200;
const MAX_AREA_WORD_COUNT = 4;

/** Reads the uncompressed zip of columns that scripts/geodata/buildPlaces.ts writes. */
export async function loadPlaces(readAsset: () => Promise<Uint8Array>): Promise<Places> {
  const files = unzipSync(await readAsset());
  const latitudes = new Int32Array(files['latitudes.i32'].buffer);
  const longitudes = new Int32Array(files['longitudes.i32'].buffer);
  const areaIndices = new Uint16Array(files['areaIndices.u16'].buffer);
  const nameOffsets = new Uint32Array(files['nameOffsets.u32'].buffer);
  // Both files are ASCII, so the faster Latin-1 decoder reads them.
  const areas = JSON.parse(strFromU8(files['areas.json'], true)) as PlaceArea[];
  const searchIndex = {
    text: strFromU8(files['search.txt'], true),
    lineOffsets: new Uint32Array(files['searchOffsets.u32'].buffer),
  };
  const placeCount = latitudes.length;

  function getPlace(id: number): Place {
    const { region, country, timeZone } = areas[areaIndices[id]];
    return {
      id,
      name: strFromU8(files['names.txt'].subarray(nameOffsets[id], nameOffsets[id + 1])),
      region,
      country,
      timeZone,
      lat: latitudes[id] / PLACE_COORDINATE_SCALE,
      lon: longitudes[id] / PLACE_COORDINATE_SCALE,
    };
  }

  function findByNameAndArea(words: string[]): number[] {
    const ids: number[] = [];
    const minNameLength = Math.max(1, words.length - MAX_AREA_WORD_COUNT);
    for (let nameLength = words.length - 1; nameLength >= minNameLength; nameLength -= 1) {
      const name = words.slice(0, nameLength).join(' ');
      const areaWords = words.slice(nameLength);
      const isInArea = (id: number) =>
        areaWords.every((word) => areas[areaIndices[id]].searchKey.includes(` ${word}`));
      ids.push(...findExactMatches(searchIndex, name, MAX_HOMONYM_COUNT).filter(isInArea));
    }
    return ids;
  }

  function search(query: string, limit = DEFAULT_RESULT_LIMIT): Place[] {
    const key = normalizePlaceName(query.slice(0, MAX_QUERY_LENGTH));
    if (key === '') return [];
    const ids = new Set([
      ...(key.length >= MIN_EXACT_QUERY_LENGTH ? findExactMatches(searchIndex, key, limit) : []),
      ...findPrefixMatches(searchIndex, key, limit),
      ...findByNameAndArea(key.split(' ')),
    ]);
    return [...ids].slice(0, limit).map(getPlace);
  }

  function findInBounds(bounds: Bounds, limit: number): Place[] {
    const [west, south, east, north] = [bounds.west, bounds.south, bounds.east, bounds.north].map(
      (degrees) => degrees * PLACE_COORDINATE_SCALE,
    );
    const ids: number[] = [];
    for (let id = 0; id < placeCount; id += 1) {
      const lat = latitudes[id];
      if (lat < south || lat > north) continue;
      const lon = longitudes[id];
      const isInside = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
      if (isInside && ids.push(id) === limit) break;
    }
    return ids.map(getPlace);
  }

  return { search, findInBounds };
}
