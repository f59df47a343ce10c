/**
 * The format of places.zip, an uncompressed archive of columns that scripts/geodata/buildPlaces.ts
 * writes. A place's id is its index in the place columns. Towns come first, in the tiers of
 * TIER_ENDS by population and from south to north within a tier; tide stations follow.
 */
import { strFromU8, unzipSync } from 'fflate';

import type { Coordinates } from './geo';

/** What the places of one region and time zone share. */
export interface PlaceArea {
  /** State or province; empty where the country has none. */
  region: string;
  country: string;
  timeZone: string;
  /** Normalized names and codes of region and country, each word between spaces. */
  searchKey: string;
}

export interface PlaceFile {
  areas: PlaceArea[];
  /** Of the places after the last town. */
  stationIds: string[];
  townCount: number;

  // By place id.
  latitudes: Int32Array;
  longitudes: Int32Array;
  areaIndices: Uint16Array;
  /** log10 of the population, times MAGNITUDE_SCALE. */
  magnitudes: Uint8Array;
  /** 1 where another town has the same name. */
  ambiguityFlags: Uint8Array;

  // By name index. A place's own name has its id as the index, and aliases follow the last place.
  getName: (nameIndex: number) => string;
  wordCounts: Uint8Array;
  /** The place of each alias. */
  aliasPlaceIds: Uint32Array;

  /** Every word of every name, in sorted order, as `nameIndex * MAX_WORD_COUNT + wordIndex`. */
  wordEntries: Uint32Array;
}

/** Coordinates are stored as integers in these units of a degree. */
export const COORDINATE_SCALE = 1e5;
export const MAGNITUDE_SCALE = 32;
/** Later words of a name are not indexed. */
export const MAX_WORD_COUNT = 8;
/** The population rank at which each tier ends. */
export const TIER_ENDS = [256, 1024, 4096, 16_384, 65_536, Infinity];

export function parsePlaceFile(bytes: Uint8Array): PlaceFile {
  const files = unzipSync(bytes);
  const readJson = (fileName: string) => JSON.parse(strFromU8(files[fileName]));
  const latitudes = new Int32Array(files['latitudes.i32'].buffer);
  const nameOffsets = new Uint32Array(files['nameOffsets.u32'].buffer);
  const stationIds: string[] = readJson('stationIds.json');
  return {
    areas: readJson('areas.json'),
    stationIds,
    townCount: latitudes.length - stationIds.length,
    latitudes,
    longitudes: new Int32Array(files['longitudes.i32'].buffer),
    areaIndices: new Uint16Array(files['areaIndices.u16'].buffer),
    magnitudes: files['magnitudes.u8'],
    ambiguityFlags: files['ambiguityFlags.u8'],
    getName: (index) =>
      strFromU8(files['names.txt'].subarray(nameOffsets[index], nameOffsets[index + 1])),
    wordCounts: files['wordCounts.u8'],
    aliasPlaceIds: new Uint32Array(files['aliasPlaceIds.u32'].buffer),
    wordEntries: new Uint32Array(files['wordEntries.u32'].buffer),
  };
}

export function getPlaceCoordinates(file: PlaceFile, id: number): Coordinates {
  return {
    lat: file.latitudes[id] / COORDINATE_SCALE,
    lon: file.longitudes[id] / COORDINATE_SCALE,
  };
}
