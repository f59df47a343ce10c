import type { MarkingKind } from '@/domain/species/species';

import type { Body } from './body';
import {
  createRange,
  createSteps,
  formatEllipse,
  formatPolygon,
  interpolateNumber,
  type Point,
  sampleCurve,
} from './geometry';

/** These kinds recolour fins; every other kind is a pattern on the body. */
export type BodyMarkingKind = Exclude<MarkingKind, 'tail' | 'lower-fins' | 'fin-tips'>;

interface MarkingStyle {
  opacity: number;
  buildPath(body: Body): string;
}

export const BODY_MARKINGS: Record<BodyMarkingKind, MarkingStyle> = {
  bars: { opacity: 0.55, buildPath: (body) => buildBars(body, 8, 0.21, 0.8) },
  'wide-bars': { opacity: 0.68, buildPath: (body) => buildBars(body, 5, 0.27, 1.02) },
  'three-bars': { opacity: 0.85, buildPath: (body) => buildBars(body, 3, 0.17, 1.1) },
  saddles: { opacity: 0.6, buildPath: (body) => buildBars(body, 5, 0.3, 0.42) },
  stripe: { opacity: 0.8, buildPath: (body) => buildStripe(body, body.gillX - 6, 0.44, 2.3) },
  stripes: {
    opacity: 0.65,
    buildPath: (body) =>
      [0.16, 0.29, 0.42, 0.55, 0.68]
        .map((depth) => buildStripe(body, body.gillX - 3, depth, 1.05))
        .join(''),
  },
  band: { opacity: 0.62, buildPath: (body) => buildStripe(body, body.gillX - 14, 0.5, 6.5) },
  'blotchy-stripe': { opacity: 0.62, buildPath: buildBlotchyStripe },
  spots: {
    opacity: 0.78,
    buildPath: (body) =>
      scatterPoints(body, 10, 0.74, (point, size) =>
        formatEllipse(point, interpolateNumber(1.1, 2.1, size)),
      ),
  },
  speckles: {
    opacity: 0.68,
    buildPath: (body) =>
      scatterPoints(body, 6.5, 0.76, (point, size) =>
        formatEllipse(point, interpolateNumber(0.5, 1.05, size)),
      ),
  },
  dashes: {
    opacity: 0.8,
    buildPath: (body) =>
      scatterPoints(body, 8, 0.82, (point, size) =>
        formatEllipse(point, interpolateNumber(1.7, 3, size), 1.1),
      ),
  },
  mottling: {
    opacity: 0.45,
    buildPath: (body) =>
      scatterPoints(body, 11, 0.82, (point, size) =>
        buildBlotch(point, interpolateNumber(2, 5.2, size)),
      ),
  },
  'wavy-lines': { opacity: 0.72, buildPath: buildWavyLines },
  'tail-spot': {
    opacity: 0.88,
    buildPath: (body) => formatEllipse(body.getPoint(body.tailX - 6, 0.42), 4.4, 3.9),
  },
  'shoulder-spot': {
    opacity: 0.82,
    buildPath: (body) => formatEllipse(body.getPoint(body.gillX + 7, 0.36), 3.8, 4.3),
  },
  'flank-spot': {
    opacity: 0.82,
    buildPath: (body) =>
      formatEllipse(body.getPoint(interpolateNumber(body.gillX, body.tailX, 0.5), 0.38), 5.5, 4.7),
  },
  'ear-flap': {
    opacity: 0.95,
    buildPath: (body) => formatEllipse(body.getPoint(body.gillX + 1, 0.44), 6.5, 4.6),
  },
  'eye-bar': { opacity: 0.72, buildPath: buildEyeBar },
  head: { opacity: 0.52, buildPath: buildHeadPatch },
};

/** A stable pseudo-random number in [0, 1), so that a fish looks the same on every render. */
function hashNumbers(first: number, second: number): number {
  const value = Math.sin(first * 12.9898 + second * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

function buildSmoothPolygon(points: Point[]): string {
  const closedPoints = [...points, ...points.slice(0, 1)];
  return formatPolygon(sampleCurve(closedPoints.map((point) => ({ ...point, isCorner: false }))));
}

/** `widthRatio` is a bar's half width as a fraction of the distance between two bars. */
function buildBars(body: Body, count: number, widthRatio: number, endDepth: number): string {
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

function buildStripe(body: Body, startX: number, depth: number, halfWidth: number): string {
  const xValues = createSteps(startX, body.tailX + 3, 5);
  const buildEdge = (direction: number): Point[] =>
    xValues.map((x, index) => {
      const taper = Math.sin(Math.PI * (index / xValues.length) ** 0.75) ** 0.45;
      return { x, y: body.getPoint(x, depth).y + direction * halfWidth * taper };
    });
  return formatPolygon([...buildEdge(-1), ...buildEdge(1).reverse()]);
}

/** A strip between two depths along the whole body. */
export function buildDepthBand(body: Body, startDepth: number, endDepth: number): string {
  const xValues = createSteps(body.bounds.left, body.bounds.right, 4);
  return formatPolygon([
    ...xValues.map((x) => body.getPoint(x, startDepth)),
    ...xValues.map((x) => body.getPoint(x, endDepth)).reverse(),
  ]);
}

function buildBlotch(centre: Point, radius: number): string {
  const cornerCount = 9;
  return formatPolygon(
    createRange(cornerCount).map((index) => {
      const angle = (2 * Math.PI * index) / cornerCount;
      const distance =
        radius * interpolateNumber(0.68, 1.15, hashNumbers(centre.x + index, centre.y));
      return {
        x: centre.x + Math.cos(angle) * distance * 1.25,
        y: centre.y + Math.sin(angle) * distance,
      };
    }),
  );
}

function buildBlotchyStripe(body: Body): string {
  const stripe = createSteps(body.gillX + 4, body.tailX, 6.5).map((x) =>
    buildBlotch(
      body.getPoint(x, interpolateNumber(0.47, 0.53, hashNumbers(x, 1))),
      interpolateNumber(3.2, 5.4, hashNumbers(x, 2)),
    ),
  );
  const upperRow = createSteps(body.gillX, body.tailX - 25, 7).map((x) =>
    buildBlotch(
      body.getPoint(x, interpolateNumber(0.14, 0.3, hashNumbers(x, 3))),
      interpolateNumber(1.3, 2.4, hashNumbers(x, 4)),
    ),
  );
  return [...stripe, ...upperRow].join('');
}

/** Calls `buildMark` on a jittered grid that covers the body from the back to `endDepth`. */
function scatterPoints(
  body: Body,
  spacing: number,
  endDepth: number,
  buildMark: (point: Point, size: number) => string,
): string {
  const startX = interpolateNumber(body.eye.x, body.gillX, 0.55);
  return createSteps(startX, body.tailX, spacing)
    .flatMap((x, columnIndex) => {
      const top = body.getPoint(x, 0).y;
      const bottom = body.getPoint(x, body.hasVisibleBelly ? endDepth : 1).y;
      const rowSpacing = spacing * 0.72;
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

function buildWavyLines(body: Body): string {
  return createSteps(body.gillX, body.tailX - 4, 6.5)
    .map((x) => {
      const centreLine = createSteps(0, 0.46, 0.046).map((depth) =>
        body.getPoint(x + depth * 6 + Math.sin(depth * 22 + hashNumbers(x, 5) * 2.5) * 1.5, depth),
      );
      const rearEdge = centreLine.map(({ x: lineX, y }) => ({ x: lineX + 2.3, y }));
      return formatPolygon([...centreLine, ...rearEdge.reverse()]);
    })
    .join('');
}

function buildEyeBar(body: Body): string {
  const { x, y, radius } = body.eye;
  return buildSmoothPolygon([
    body.getPoint(x + 8 - radius, -0.1),
    { x: x - radius, y },
    body.getPoint(x, 0.95),
    { x: x + radius, y },
    body.getPoint(x + 8 + radius, -0.1),
  ]);
}

function buildHeadPatch(body: Body): string {
  const { left, top, bottom } = body.bounds;
  const rearEdge = createSteps(-0.1, 1.1, 0.1).map((depth) =>
    body.getPoint(body.gillX - 48 * (depth - 0.52) ** 2, depth),
  );
  return formatPolygon([{ x: left, y: top }, ...rearEdge, { x: left, y: bottom }]);
}
