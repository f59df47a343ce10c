import { MAP_THEMES, type MapTheme, MIN_DETAIL_ZOOM } from './detail';
import type { WorldRectangle } from './projection';
import { intersectView, listTiles, subtractHoles, type Tile } from './tiles';
import { getVisibleRectangle, type MapCamera, type Viewport } from './viewport';

export interface AreaExtent {
  /** Two when the area spans the antimeridian. */
  rectangles: WorldRectangle[];
  maxZoom: number;
}

export interface SavedArea extends AreaExtent {
  id: string;
  name: string;
  /** The view that was saved. */
  camera: MapCamera;
  /** The account, or the guest, whose directory holds the tiles. */
  ownerId: string;
  status: 'queued' | 'paused' | 'saved';
  /** As of the last pause or the completion. */
  progress: DownloadProgress;
}

export interface DownloadProgress {
  tileCount: number;
  byteCount: number;
}

export interface ThemedTile extends Tile {
  theme: MapTheme;
}

export const MAX_AREA_TILE_COUNT = 2400;
/** In order of preference. A tile of zoom 14 is still drawn, magnified, at the closest zoom. */
const MAX_ZOOM_CHOICES = [16, 15, 14];
/** The mean in a city; open water and countryside take less. */
const TYPICAL_TILE_BYTES = 22_000;

/** Both themes, since the phone may switch to dark at dusk; lowest zoom first. */
export function listAreaTiles({ rectangles, maxZoom }: AreaExtent): ThemedTile[] {
  const tiles: Tile[] = [];
  for (let zoom = MIN_DETAIL_ZOOM; zoom <= maxZoom; zoom++) {
    tiles.push(...rectangles.flatMap((rectangle) => listTiles(rectangle, zoom)));
  }
  return tiles.flatMap((tile) => MAP_THEMES.map((theme) => ({ ...tile, theme })));
}

/** The length of `listAreaTiles`, without building a list of a whole continent. */
export function countAreaTiles({ rectangles, maxZoom }: AreaExtent): number {
  let tileCount = 0;
  for (let zoom = MIN_DETAIL_ZOOM; zoom <= maxZoom; zoom++) {
    const countSpan = (start: number, end: number) =>
      Math.ceil(end * 2 ** zoom) - Math.floor(start * 2 ** zoom);
    for (const { left, top, right, bottom } of rectangles) {
      tileCount += countSpan(left, right) * countSpan(top, bottom);
    }
  }
  return tileCount * MAP_THEMES.length;
}

export function estimateAreaBytes(extent: AreaExtent): number {
  return countAreaTiles(extent) * TYPICAL_TILE_BYTES;
}

export type AreaPlan =
  { status: 'ready'; extent: AreaExtent } | { status: 'uncovered' | 'tooLarge' };

/** The covered part of the view, at the highest zoom that stays within MAX_AREA_TILE_COUNT. */
export function planArea(viewport: Viewport, coverage: WorldRectangle | null): AreaPlan {
  const rectangles = coverage ? intersectView(getVisibleRectangle(viewport), coverage) : [];
  if (rectangles.length === 0) return { status: 'uncovered' };
  const extent = MAX_ZOOM_CHOICES.map((maxZoom) => ({ rectangles, maxZoom })).find(
    (candidate) => countAreaTiles(candidate) <= MAX_AREA_TILE_COUNT,
  );
  return extent ? { status: 'ready', extent } : { status: 'tooLarge' };
}

/** True if `outer` has every tile of `inner`. */
export function containsExtent(outer: AreaExtent, inner: AreaExtent): boolean {
  return (
    outer.maxZoom >= inner.maxZoom &&
    inner.rectangles.every((rectangle) => subtractHoles(rectangle, outer.rectangles).length === 0)
  );
}

export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / 1e6;
  return `${megabytes < 10 ? megabytes.toFixed(1) : Math.round(megabytes)} MB`;
}
