import type { FishShape } from './fishShape';
import {
  type Bounds,
  type ControlPoint,
  getBounds,
  mix,
  parsePoints,
  type Point,
  sampleCurve,
} from './geometry';

const MIRROR_AXIS_Y = 60;
/** How far the body bulges into the tail fin, as a fraction of its height there. */
const TAIL_BASE_BULGE = 0.2;

export interface Body {
  outline: Point[];
  bounds: Bounds;
  eye: Point & { radius: number };
  gillX: number;
  hasVisibleBelly: boolean;
  /** Where the tail fin starts. */
  tailX: number;
  /** Returns the point at `x` and `depth`, which runs from 0 (back) to 1 (belly). */
  getPoint(x: number, depth: number): Point;
}

export function buildBody(shape: FishShape): Body {
  const back = parsePoints(shape.back);
  const belly = shape.belly
    ? parsePoints(shape.belly)
    : back.slice(1).map((point) => ({ ...point, y: 2 * MIRROR_AXIS_Y - point.y }));
  const backEnd = back.at(-1);
  const bellyEnd = belly.at(-1);
  if (!backEnd || !bellyEnd) throw new Error('A fish shape needs points in back and belly.');

  const sides = sampleCurve([...belly.reverse(), ...back]);
  const tailBase: ControlPoint = {
    x: mix(backEnd.x, bellyEnd.x, 0.5) + (bellyEnd.y - backEnd.y) * TAIL_BASE_BULGE,
    y: mix(backEnd.y, bellyEnd.y, 0.5),
    isCorner: false,
  };
  const outline = [...sides, ...sampleCurve([backEnd, tailBase, bellyEnd])];
  const bounds = getBounds(outline);
  const [x, y, radius] = shape.eye;

  return {
    outline,
    bounds,
    eye: { x, y, radius },
    gillX: shape.gillX,
    hasVisibleBelly: shape.shading !== 'top',
    tailX: backEnd.x,
    getPoint(pointX, depth) {
      const clampedX = Math.min(Math.max(pointX, bounds.left + 0.1), backEnd.x - 0.1);
      const crossings = findCrossings(outline, clampedX);
      return { x: pointX, y: mix(Math.min(...crossings), Math.max(...crossings), depth) };
    },
  };
}

/** Returns the y values at which `outline` crosses the vertical line at `x`. */
function findCrossings(outline: Point[], x: number): number[] {
  const crossings: number[] = [];
  let start: Point | undefined;
  for (const end of outline) {
    if (start && start.x < x !== end.x < x) {
      crossings.push(mix(start.y, end.y, (x - start.x) / (end.x - start.x)));
    }
    start = end;
  }
  return crossings;
}
