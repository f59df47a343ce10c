import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openTileArchive, type TileArchive } from '@/domain/map/tileArchive';
import { loadPlaces, type Places } from '@/domain/places';

export function readDataFile(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../assets/data', fileName)));
}

export function loadBundledPlaces(): Promise<Places> {
  return loadPlaces(async () => readDataFile('places.zip'));
}

export function openBundledArchive(tileZoom: number): TileArchive {
  return openTileArchive(readDataFile(`map-z${tileZoom}.bin`), tileZoom);
}
