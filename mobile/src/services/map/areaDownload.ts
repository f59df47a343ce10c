import {
  type DownloadProgress,
  listAreaTiles,
  type SavedArea,
  type ThemedTile,
} from '@/domain/map/savedArea';

import type { Services } from '../types';
import { fetchTile } from './mapApi';
import { getTilePath, readTile } from './tileStore';

const CONCURRENT_REQUEST_COUNT = 4;

export interface AreaDownload {
  area: SavedArea;
  /** The current owner. It differs from `area.ownerId` for an area inherited from the guest. */
  ownerId: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

type DownloadServices = Pick<Services, 'files' | 'transport'>;

/** Resolves to the tile's size in bytes. */
async function storeTile(
  { files, transport }: DownloadServices,
  { area, ownerId, signal }: AreaDownload,
  tile: ThemedTile,
): Promise<number> {
  const path = getTilePath(ownerId, tile);
  const storedBytes = await readTile(files, path);
  if (storedBytes) return storedBytes.length;
  const bytes =
    (await readTile(files, getTilePath(area.ownerId, tile))) ?? (await fetchTile(transport, tile));
  // The abort can be the deletion of the area or of the account.
  if (!signal.aborted) await files.writeBytes(path, bytes);
  return bytes.length;
}

/** Stores the area's missing tiles, so a second call resumes. Resolves to null after an abort. */
export async function downloadArea(
  services: DownloadServices,
  download: AreaDownload,
): Promise<DownloadProgress | null> {
  const tiles = listAreaTiles(download.area);
  let byteCount = 0;
  for (let start = 0; start < tiles.length; start += CONCURRENT_REQUEST_COUNT) {
    const batch = tiles.slice(start, start + CONCURRENT_REQUEST_COUNT);
    const sizes = await Promise.all(batch.map((tile) => storeTile(services, download, tile)));
    if (download.signal.aborted) return null;
    byteCount += sizes.reduce((total, size) => total + size);
    download.onProgress({ tileCount: start + batch.length, byteCount });
  }
  return { tileCount: tiles.length, byteCount };
}
