/**
 * Reads the files that scripts/geodata/build_map_tiles.py writes. A file holds every Web Mercator
 * tile of one zoom:
 *
 * - a table of little-endian uint32 byte offsets, one per tile in row-major order and one for the
 *   end of the file; a tile of open sea has no bytes;
 * - the tiles, each a raw deflate stream of zigzag varints. A feature is its kind, its point count
 *   and that many (x, y) steps from the tile's top left corner, in 1/4096 of the tile's side.
 */
import { inflateSync } from 'fflate';

import type { WorldPoint, WorldRectangle } from './projection';

/** In the order of the kind codes, which start at 1. */
const FEATURE_KINDS = [
  'land',
  'lake',
  'lakeIsland',
  'river',
  'countryBorder',
  'stateBorder',
] as const;

export type FeatureKind = (typeof FEATURE_KINDS)[number];

export interface MapFeature extends WorldRectangle {
  kind: FeatureKind;
  /** Creates the points on first call; most features of a tile are never drawn. */
  getPoints(): WorldPoint[];
}

export interface TileArchive {
  zoom: number;
  readTile(column: number, row: number): MapFeature[];
}

const TILE_EXTENT = 4096;
const MAX_CACHED_TILE_COUNT = 32;

function decodeVarints(bytes: Uint8Array): Int32Array {
  const values = new Int32Array(bytes.length);
  let count = 0;
  let value = 0;
  let shift = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    value |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte < 0x80) {
      values[count++] = (value >>> 1) ^ -(value & 1);
      value = 0;
      shift = 0;
    }
  }
  return values.subarray(0, count);
}

/** Turns `steps` into absolute positions in place. `scale` converts those to world units. */
function createFeature(kind: FeatureKind, steps: Int32Array, x: number, y: number, scale: number) {
  let left = Infinity;
  let top = Infinity;
  let right = 0;
  let bottom = 0;
  for (let index = 0; index < steps.length; index += 2) {
    x += steps[index];
    y += steps[index + 1];
    steps[index] = x;
    steps[index + 1] = y;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  let points: WorldPoint[] | undefined;
  return {
    kind,
    left: left * scale,
    top: top * scale,
    right: right * scale,
    bottom: bottom * scale,
    getPoints: () =>
      (points ??= Array.from({ length: steps.length / 2 }, (_, index) => ({
        x: steps[2 * index] * scale,
        y: steps[2 * index + 1] * scale,
      }))),
  };
}

function decodeTile(bytes: Uint8Array, zoom: number, column: number, row: number): MapFeature[] {
  const values = decodeVarints(inflateSync(bytes));
  const scale = 1 / (TILE_EXTENT * 2 ** zoom);
  const features: MapFeature[] = [];
  let index = 0;
  while (index < values.length) {
    const kind = FEATURE_KINDS[values[index] - 1];
    const end = index + 2 + 2 * values[index + 1];
    const steps = values.subarray(index + 2, end);
    features.push(createFeature(kind, steps, column * TILE_EXTENT, row * TILE_EXTENT, scale));
    index = end;
  }
  return features;
}

export function openTileArchive(bytes: Uint8Array, zoom: number): TileArchive {
  const offsets = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  // A Map iterates in insertion order, so its first key is the least recently used.
  const cache = new Map<number, MapFeature[]>();

  function readTile(column: number, row: number): MapFeature[] {
    const tileIndex = row * 2 ** zoom + column;
    const start = offsets.getUint32(4 * tileIndex, true);
    const end = offsets.getUint32(4 * tileIndex + 4, true);
    if (start === end) return [];
    const features =
      cache.get(tileIndex) ?? decodeTile(bytes.subarray(start, end), zoom, column, row);
    cache.delete(tileIndex);
    cache.set(tileIndex, features);
    if (cache.size > MAX_CACHED_TILE_COUNT) cache.delete(cache.keys().next().value!);
    return features;
  }

  return { zoom, readTile };
}
