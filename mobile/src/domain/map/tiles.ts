/** Web Mercator tiles in XYZ numbering, and rectangles in world units. */
import { clamp } from '../numbers';
import type { WorldRectangle } from './projection';

export interface Tile {
  zoom: number;
  column: number;
  row: number;
}

export function getTileRectangle({ zoom, column, row }: Tile): WorldRectangle {
  const size = 1 / 2 ** zoom;
  return {
    left: column * size,
    top: row * size,
    right: (column + 1) * size,
    bottom: (row + 1) * size,
  };
}

export function getAncestor({ zoom, column, row }: Tile, levelCount: number): Tile {
  return { zoom: zoom - levelCount, column: column >> levelCount, row: row >> levelCount };
}

/** Null when the rectangles only touch or are apart. */
export function intersectRectangles(
  first: WorldRectangle,
  second: WorldRectangle,
): WorldRectangle | null {
  const overlap = {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
  return hasArea(overlap) ? overlap : null;
}

function hasArea({ left, top, right, bottom }: WorldRectangle): boolean {
  return left < right && top < bottom;
}

/** One or two rectangles inside the unit square. */
export function splitAtAntimeridian(rectangle: WorldRectangle): WorldRectangle[] {
  return [-1, 0, 1]
    .map((shift) => ({
      ...rectangle,
      left: clamp(rectangle.left + shift, 0, 1),
      right: clamp(rectangle.right + shift, 0, 1),
    }))
    .filter(hasArea);
}

/** The parts of `view`, which may span the antimeridian, that are inside `rectangle`. */
export function intersectView(view: WorldRectangle, rectangle: WorldRectangle): WorldRectangle[] {
  return splitAtAntimeridian(view).flatMap((part) => intersectRectangles(part, rectangle) ?? []);
}

/** The tiles that overlap a rectangle inside the unit square, in row-major order. */
export function listTiles(rectangle: WorldRectangle, zoom: number): Tile[] {
  const tileCount = 2 ** zoom;
  const firstColumn = Math.floor(rectangle.left * tileCount);
  const tiles: Tile[] = [];
  for (let row = Math.floor(rectangle.top * tileCount); row < rectangle.bottom * tileCount; row++) {
    for (let column = firstColumn; column < rectangle.right * tileCount; column++) {
      tiles.push({ zoom, column, row });
    }
  }
  return tiles;
}

function subtractHole(rectangle: WorldRectangle, hole: WorldRectangle): WorldRectangle[] {
  const overlap = intersectRectangles(rectangle, hole);
  if (!overlap) return [rectangle];
  return [
    { ...rectangle, bottom: overlap.top },
    { ...overlap, left: rectangle.left, right: overlap.left },
    { ...overlap, left: overlap.right, right: rectangle.right },
    { ...rectangle, top: overlap.bottom },
  ].filter(hasArea);
}

/** Disjoint rectangles that cover `rectangle` except for `holes`. */
export function subtractHoles(
  rectangle: WorldRectangle,
  holes: WorldRectangle[],
): WorldRectangle[] {
  let pieces = [rectangle];
  for (const hole of holes) pieces = pieces.flatMap((piece) => subtractHole(piece, hole));
  return pieces;
}

function isNextInRow(first: WorldRectangle, second: WorldRectangle): boolean {
  return first.right === second.left && first.top === second.top && first.bottom === second.bottom;
}

function isNextInColumn(first: WorldRectangle, second: WorldRectangle): boolean {
  return first.bottom === second.top && first.left === second.left && first.right === second.right;
}

function mergeRuns(rectangles: WorldRectangle[], isNext: typeof isNextInRow): WorldRectangle[] {
  const runs: WorldRectangle[] = [];
  for (const rectangle of rectangles) {
    const index = runs.findIndex((run) => isNext(run, rectangle));
    if (index < 0) runs.push(rectangle);
    else runs[index] = { ...runs[index], right: rectangle.right, bottom: rectangle.bottom };
  }
  return runs;
}

/** Covers `tiles`, which are in row-major order, with few rectangles. */
export function mergeTiles(tiles: Tile[]): WorldRectangle[] {
  return mergeRuns(mergeRuns(tiles.map(getTileRectangle), isNextInRow), isNextInColumn);
}
