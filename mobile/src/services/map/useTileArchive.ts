import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TileZoom } from '@/domain/map/baseMap';
import { openTileArchive, type TileArchive } from '@/domain/map/tileArchive';

import { useServices } from '../ServicesContext';

const ARCHIVE_ASSETS: Record<TileZoom, number> = {
  2: require('../../../assets/data/map-z2.bin'),
  3: require('../../../assets/data/map-z3.bin'),
  5: require('../../../assets/data/map-z5.bin'),
  7: require('../../../assets/data/map-z7.bin'),
  9: require('../../../assets/data/map-z9.bin'),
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
