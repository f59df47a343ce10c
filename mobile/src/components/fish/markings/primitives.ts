import type { Body } from '../body';
import {
  createRange,
  createSteps,
  formatEllipse,
  formatLine,
  formatPolygon,
  interpolateNumber,
  type Point,
  sampleCurve,
} from '../geometry';

/** How one kind of marking is painted on the body. */
export interface BodyMarkingStyle {
  opacity: number;
  /** Strokes the path at this width. Without it the path is filled. */
  strokeWidth?: number;
  buildPath(body: Body): string;
}

/** A part of the flank. `start` and `end` run from 0 (gill) to 1 (tail), depths from back to belly. */
export interface FlankArea {
  start?: number;
  end?: number;
  startDepth?: number;
  endDepth: number;
}

/** Returns a deterministic pseudo-random number in [0, 1), so that every render is identical. */
export function hashNumbers(first: number, second: number): number {
  const value = Math.sin(first * 12.9898 + second * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns the point at `ratio`, from 0 (gill) to 1 (tail), and `depth`, from 0 (back) to 1. */
export function getFlankPoint(body: Body, ratio: number, depth: number): Point {
  return body.getPoint(interpolateNumber(body.gillX, body.tailX, ratio), depth);
}

export function buildSmoothLine(points: Point[]): string {
  return formatLine(sampleCurve(points.map((point) => ({ ...point, isCorner: false }))));
}

export function buildSmoothPolygon(points: Point[]): string {
  return `${buildSmoothLine([...points, points[0]])}Z`;
}

/** `widthRatio` is a bar's half width as a fraction of the distance between two bars. */
export function buildBars(body: Body, count: number, widthRatio: number, endDepth: number): string {
  const spacing = (body.tailX - body.gillX) / count;
  return createRange(count)
    .map((index) => {
      const x = body.gillX + (index + 0.5) * spacing;
      const halfWidth =
        spacing * widthRatio * interpolateNumber(0.85, 1.15, hashNumbers(index, count));
      return buildSmoothPolygon([
        body.getPoint(x - halfWidth, -0.1),
        body.getPoint(x - halfWidth * 0.85 + 1, endDepth * 0.55),
        body.getPoint(x + 0.5, endDepth),
        body.getPoint(x + halfWidth * 0.85 + 1, endDepth * 0.55),
        body.getPoint(x + halfWidth, -0.1),
      ]);
    })
    .join('');
}

/** Builds a stripe from `startX` to the tail that tapers at both ends. */
export function buildStripe(body: Body, startX: number, depth: number, halfWidth: number): string {
  const xValues = createSteps(startX, body.tailX + 3, 5);
  const buildEdge = (direction: number): Point[] =>
    xValues.map((x, index) => {
      const taper = Math.sin(Math.PI * (index / xValues.length) ** 0.75) ** 0.45;
      return { x, y: body.getPoint(x, depth).y + direction * halfWidth * taper };
    });
  return formatPolygon([...buildEdge(-1), ...buildEdge(1).reverse()]);
}

/** Builds a strip between two depths along the whole body. */
export function buildDepthBand(body: Body, startDepth: number, endDepth: number): string {
  const xValues = createSteps(body.bounds.left, body.bounds.right, 4);
  return formatPolygon([
    ...xValues.map((x) => body.getPoint(x, startDepth)),
    ...xValues.map((x) => body.getPoint(x, endDepth)).reverse(),
  ]);
}

export function buildBlotch(center: Point, radius: number): string {
  const cornerCount = 9;
  return formatPolygon(
    createRange(cornerCount).map((index) => {
      const angle = (2 * Math.PI * index) / cornerCount;
      const distance =
        radius * interpolateNumber(0.68, 1.15, hashNumbers(center.x + index, center.y));
      return {
        x: center.x + Math.cos(angle) * distance * 1.25,
        y: center.y + Math.sin(angle) * distance,
      };
    }),
  );
}

/** Calls `buildMark` on a jittered grid over `area`, which by default starts on the cheek. */
export function scatterMarks(
  body: Body,
  spacing: number,
  { start, end = 1, startDepth = 0, endDepth }: FlankArea,
  buildMark: (point: Point, size: number) => string,
): string {
  const cheekX = interpolateNumber(body.eye.x, body.gillX, 0.55);
  const startX = start === undefined ? cheekX : getFlankPoint(body, start, 0).x;
  // A body that is seen from above has no pale belly, so its marks reach the far edge.
  const lastDepth = body.hasVisibleBelly ? endDepth : 1 - startDepth;
  const rowSpacing = spacing * 0.72;
  return createSteps(startX, getFlankPoint(body, end, 0).x, spacing)
    .flatMap((x, columnIndex) => {
      const top = body.getPoint(x, startDepth).y;
      const bottom = body.getPoint(x, lastDepth).y;
      const firstY = top + rowSpacing * (columnIndex % 2 === 0 ? 0.25 : 0.75);
      return createRange(Math.ceil(Math.max(0, bottom - firstY) / rowSpacing)).map((rowIndex) => {
        const y = firstY + rowIndex * rowSpacing;
        const point = {
          x: x + (hashNumbers(x, y) - 0.5) * spacing * 0.8,
          y: y + (hashNumbers(y, x) - 0.5) * rowSpacing * 0.6,
        };
        return buildMark(point, hashNumbers(x + y, spacing));
      });
    })
    .join('');
}

export function scatterSpots(
  body: Body,
  spacing: number,
  area: FlankArea,
  [minRadius, maxRadius]: [number, number],
): string {
  return scatterMarks(body, spacing, area, (point, size) =>
    formatEllipse(point, interpolateNumber(minRadius, maxRadius, size)),
  );
}
