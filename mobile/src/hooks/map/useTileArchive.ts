import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TileZoom } from '@/domain/map/baseMap';
import { openTileArchive, type TileArchive } from '@/domain/map/tileArchive';

import zoom2Asset from '../../../assets/data/map-z2.bin';
import zoom3Asset from '../../../assets/data/map-z3.bin';
import zoom5Asset from '../../../assets/data/map-z5.bin';
import zoom7Asset from '../../../assets/data/map-z7.bin';
import zoom9Asset from '../../../assets/data/map-z9.bin';
import { useServices } from '../useServices';

const ARCHIVE_ASSETS: Record<TileZoom, number> = {
  2: zoom2Asset,
  3: zoom3Asset,
  5: zoom5Asset,
  7: zoom7Asset,
  9: zoom9Asset,
};

/** Reads one bundled tile set; the query cache frees it some minutes after its last use. */
export function useTileArchive(tileZoom: TileZoom): UseQueryResult<TileArchive> {
  const { assets } = useServices();
  return useQuery({
    queryKey: ['tileArchive', tileZoom],
    queryFn: async () =>
      openTileArchive(await assets.readBytes(ARCHIVE_ASSETS[tileZoom]), tileZoom),
    staleTime: Infinity,
  });
}
