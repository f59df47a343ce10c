/** The owner's detail tiles. The map's tile layer reads and writes the same files. */
import type { MapTheme } from '@/domain/map/detail';
import { listAreaTiles, type SavedArea, type ThemedTile } from '@/domain/map/savedArea';

import type { FileStore } from '../types';

export const MAX_VIEWED_TILE_BYTES = 100_000_000;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

function getRootDirectory(ownerId: string): string {
  return `${ownerId}/map-tiles`;
}

export function getTileDirectory(ownerId: string, theme: MapTheme): string {
  return `${getRootDirectory(ownerId)}/${theme}`;
}

export function getTilePath(ownerId: string, { theme, zoom, column, row }: ThemedTile): string {
  return `${getTileDirectory(ownerId, theme)}/${zoom}/${column}/${row}`;
}

export function isPng(bytes: Uint8Array): boolean {
  return PNG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Null if the file is missing or is not a PNG. */
export async function readTile(
  files: FileStore,
  path: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const bytes = files.hasFile(path) ? await files.readBytes(path) : null;
  return bytes && isPng(bytes) ? bytes : null;
}

/** On iOS the tile layer stores the body of any response, an error included, as the tile. */
export async function deleteInvalidTiles(files: FileStore, paths: string[]): Promise<void> {
  for (const path of paths) {
    if (files.hasFile(path) && !(await readTile(files, path))) await files.deleteFile(path);
  }
}

function getAreaPaths(ownerId: string, areas: SavedArea[]): Set<string> {
  return new Set(areas.flatMap(listAreaTiles).map((tile) => getTilePath(ownerId, tile)));
}

/** Deletes the least recently used tiles outside the saved areas until they take at most `maxBytes`. */
export async function pruneViewedTiles(
  files: FileStore,
  ownerId: string,
  getAreas: () => SavedArea[],
  maxBytes: number,
): Promise<void> {
  const storedFiles = await files.listFiles(getRootDirectory(ownerId));
  // Read after the listing, during which an area can be added.
  const savedPaths = getAreaPaths(ownerId, getAreas());
  const viewedFiles = storedFiles
    .filter(({ path }) => !savedPaths.has(path))
    .sort((first, second) => second.modifiedAt - first.modifiedAt);
  let totalBytes = 0;
  for (const { path, byteCount } of viewedFiles) {
    totalBytes += byteCount;
    if (totalBytes > maxBytes) await files.deleteFile(path);
  }
}

/** Keeps the tiles that `remainingAreas` share with `area`. */
export async function deleteAreaTiles(
  files: FileStore,
  ownerId: string,
  area: SavedArea,
  remainingAreas: SavedArea[],
): Promise<void> {
  const sharedPaths = getAreaPaths(ownerId, remainingAreas);
  for (const path of getAreaPaths(ownerId, [area])) {
    if (!sharedPaths.has(path)) await files.deleteFile(path);
  }
}
