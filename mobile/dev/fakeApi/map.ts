import type { MapCoverage } from '@/services/map/mapApi';

import { FakeApiError, type FakeRoutes } from './types';

/** The PNG signature, padded to a round size. */
const TILE_BYTES = Uint8Array.from({ length: 1000 }, (_, index) => [0x89, 0x50, 0x4e, 0x47][index]);

/** Starts without an archive. */
export function createFakeMap() {
  let archive: MapCoverage['archive'] = null;

  function installArchive(newArchive: MapCoverage['archive']): void {
    archive = newArchive;
  }

  const routes: FakeRoutes = {
    '/map/coverage': { get: () => ({ archive }) },
    '/map/tiles/{theme}/{z}/{x}/{y}.png': {
      get() {
        if (!archive) throw new FakeApiError(404, 'not_found');
        return new Response(TILE_BYTES, { headers: { 'Content-Type': 'image/png' } });
      },
    },
  };
  return { routes, installArchive };
}
