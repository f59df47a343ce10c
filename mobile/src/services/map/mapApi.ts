/** The map's routes. They get no token, so that a request does not tie a position to an account. */
import { AppError } from '@/domain/errors';
import type { MapTheme } from '@/domain/map/detail';
import type { ThemedTile } from '@/domain/map/savedArea';

import { createApiClient, getResponseData, type Schemas } from '../api/client';
import type { Transport } from '../types';
import { isPng } from './tileStore';

export type MapCoverage = Schemas['MapCoverage'];

export function getTileUrlTemplate({ baseUrl }: Transport, theme: MapTheme): string {
  return `${baseUrl}/map/tiles/${theme}/{z}/{x}/{y}.png`;
}

export function fetchCoverage(transport: Transport): Promise<MapCoverage> {
  return getResponseData(createApiClient(transport).GET('/map/coverage'));
}

export async function fetchTile(
  transport: Transport,
  { theme, zoom, column, row }: ThemedTile,
): Promise<Uint8Array<ArrayBuffer>> {
  const body = await getResponseData(
    createApiClient(transport).GET('/map/tiles/{theme}/{z}/{x}/{y}.png', {
      params: { path: { theme, z: zoom, x: column, y: row } },
      parseAs: 'arrayBuffer',
    }),
  );
  const bytes = new Uint8Array(body);
  // A captive portal answers 200 with its own page.
  if (!isPng(bytes)) throw new AppError('network');
  return bytes;
}
