import type { FishShape } from './fishShape';
import {
  type Bounds,
  type ControlPoint,
  createSteps,
  getBounds,
  interpolateNumber,
  parseCurve,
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
  /** From the tip of the jaw backwards. The snout alone where the mouth is hidden. */
  mouth: Point[];
  lateralLine: Point[];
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
  const backEnd = back[back.length - 1];
  const bellyEnd = belly[belly.length - 1];

  const sides = sampleCurve([...belly.reverse(), ...back]);
  const tailBase: ControlPoint = {
    x: interpolateNumber(backEnd.x, bellyEnd.x, 0.5) + (bellyEnd.y - backEnd.y) * TAIL_BASE_BULGE,
    y: interpolateNumber(backEnd.y, bellyEnd.y, 0.5),
    isCorner: false,
  };
  const outline = [...sides, ...sampleCurve([backEnd, tailBase, bellyEnd])];
  const bounds = getBounds(outline);
  const firstX = Math.ceil(bounds.left);
  const lastX = backEnd.x - 1;
  const { tops, bottoms } = buildEdgeTables(outline, firstX);
  const [x, y, radius] = shape.eye;

  function getPoint(pointX: number, depth: number): Point {
    const clampedX = Math.min(Math.max(pointX, firstX), lastX);
    const index = Math.floor(clampedX) - firstX;
    const ratio = clampedX - Math.floor(clampedX);
    const top = interpolateNumber(tops[index], tops[index + 1], ratio);
    const bottom = interpolateNumber(bottoms[index], bottoms[index + 1], ratio);
    return { x: pointX, y: interpolateNumber(top, bottom, depth) };
  }

  return {
    outline,
    bounds,
    eye: { x, y, radius },
    gillX: shape.gillX,
    hasVisibleBelly: shape.shading !== 'top',
    tailX: backEnd.x,
    mouth: shape.mouth ? parseCurve(shape.mouth) : [back[0]],
    lateralLine: listLateralLineDepths(shape, backEnd.x).map((point) => getPoint(point.x, point.y)),
    getPoint,
  };
}

/** Returns samples of the lateral line, each with its depth as `y`. */
function listLateralLineDepths({ lateralLine, gillX }: FishShape, tailX: number): Point[] {
  if (lateralLine) return parseCurve(lateralLine);
  const xValues = createSteps(gillX - 2, tailX, 6);
  return xValues.map((x, index) => ({ x, y: interpolateNumber(0.3, 0.5, index / xValues.length) }));
}

/** Returns the least and greatest y of `outline` at each whole x, indexed from `firstX`. */
function buildEdgeTables(outline: Point[], firstX: number): { tops: number[]; bottoms: number[] } {
  const tops: number[] = [];
  const bottoms: number[] = [];
  outline.slice(1).forEach((end, startIndex) => {
    const start = outline[startIndex];
    if (start.x === end.x) return;
    for (let x = Math.ceil(Math.min(start.x, end.x)); x <= Math.max(start.x, end.x); x++) {
      const y = interpolateNumber(start.y, end.y, (x - start.x) / (end.x - start.x));
      tops[x - firstX] = Math.min(tops[x - firstX] ?? y, y);
      bottoms[x - firstX] = Math.max(bottoms[x - firstX] ?? y, y);
    }
  });
  return { tops, bottoms };
}
