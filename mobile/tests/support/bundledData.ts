import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadPlaces, type Places } from '@/domain/geo/places';
import { openTileArchive, type TileArchive } from '@/domain/map/tileArchive';

export function readDataFile(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../assets/data', fileName)));
}

export function loadBundledPlaces(): Promise<Places> {
  return loadPlaces(async () => readDataFile('places.zip'));
}

export function openBundledArchive(tileZoom: number): TileArchive {
  return openTileArchive(readDataFile(`map-z${tileZoom}.bin`), tileZoom);
}
