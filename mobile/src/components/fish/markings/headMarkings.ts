import type { Body } from '../body';
import {
  createSteps,
  formatEllipse,
  formatLine,
  formatPolygon,
  interpolateNumber,
  interpolatePoint,
  type Point,
} from '../geometry';
import { type BodyMarkingStyle, buildSmoothLine, buildSmoothPolygon } from './primitives';

const EAR_FLAP_DEPTH = 0.44;

/** Marks between the snout and the rear edge of the gill cover. */
export const HEAD_MARKINGS = {
  head: { opacity: 0.52, buildPath: buildHeadPatch },
  'ear-flap': { opacity: 0.95, buildPath: (body) => buildEarFlap(body, 1, 6.5, 4.6) },
  'long-ear-flap': { opacity: 0.95, buildPath: (body) => buildEarFlap(body, 6, 12, 3.6) },
  // Each rim is a larger ellipse, painted beneath its flap.
  'ear-rim': { opacity: 0.95, buildPath: (body) => buildEarFlap(body, 3, 7.6, 6) },
  'long-ear-rim': { opacity: 0.95, buildPath: (body) => buildEarFlap(body, 7, 12.8, 5) },
  'ear-spot': { opacity: 1, buildPath: (body) => buildEarFlap(body, 8, 2.6, 3.2) },
  'gill-spot': { opacity: 0.9, buildPath: (body) => buildEarFlap(body, -3, 2.5, 3) },
  'cheek-lines': { opacity: 0.85, strokeWidth: 1.3, buildPath: buildCheekLines },
  'eye-bar': { opacity: 0.72, buildPath: buildEyeBar },
  'eye-stripe': {
    opacity: 0.65,
    strokeWidth: 4.5,
    buildPath: (body) =>
      buildSmoothLine([body.mouth[0], body.eye, body.getPoint(body.gillX + 6, 0.03)]),
  },
  'eye-line': {
    opacity: 0.9,
    strokeWidth: 1.1,
    buildPath: (body) =>
      buildSmoothLine([
        getEyeOffsetPoint(body, -3.6, 1.7),
        getEyeOffsetPoint(body, 0, 1.7),
        getEyeOffsetPoint(body, 4.5, 1.2),
      ]),
  },
  teardrop: {
    opacity: 0.85,
    strokeWidth: 2.4,
    buildPath: (body) => formatLine([body.eye, body.getPoint(body.eye.x, 0.9)]),
  },
  'slanted-teardrop': {
    opacity: 0.85,
    strokeWidth: 2.4,
    buildPath: (body) => formatLine([body.eye, body.getPoint(body.eye.x + 8, 0.9)]),
  },
  'cheek-triangle': {
    opacity: 0.8,
    buildPath: (body) =>
      formatPolygon([
        body.eye,
        getEyeOffsetPoint(body, -1, 4.6),
        getEyeOffsetPoint(body, 1.5, 4.6),
      ]),
  },
  brow: {
    opacity: 0.9,
    strokeWidth: 3.4,
    buildPath: (body) => formatLine([body.eye, body.getPoint(body.eye.x - 7, 0)]),
  },
  'throat-slash': {
    opacity: 0.95,
    strokeWidth: 2.6,
    buildPath: (body) =>
      buildSmoothLine([-6, 3, 13].map((offset) => body.getPoint(body.eye.x + offset, 0.91))),
  },
  gums: { opacity: 0.95, strokeWidth: 3.2, buildPath: (body) => formatLine(body.mouth) },
  teeth: { opacity: 1, buildPath: buildTeeth },
} satisfies Record<string, BodyMarkingStyle>;

/** Returns the point at an offset from the eye's center, in eye radii. */
function getEyeOffsetPoint({ eye }: Body, offsetX: number, offsetY: number): Point {
  return { x: eye.x + offsetX * eye.radius, y: eye.y + offsetY * eye.radius };
}

function buildEarFlap(body: Body, offsetX: number, radiusX: number, radiusY: number): string {
  const { x, y } = body.getPoint(body.gillX, EAR_FLAP_DEPTH);
  return formatEllipse({ x: x + offsetX, y }, radiusX, radiusY);
}

function buildCheekLines(body: Body): string {
  return [0.5, 0.63, 0.76]
    .map((depth) =>
      buildSmoothLine(
        createSteps(body.eye.x - 5, body.gillX - 7, 4).map((x) =>
          body.getPoint(x, depth + 0.08 + Math.sin(x) * 0.018),
        ),
      ),
    )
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

/** Builds triangles that hang from the front of the mouth line. */
function buildTeeth({ mouth }: Body): string {
  const [start, end] = [mouth[0], mouth[Math.min(6, mouth.length - 1)]];
  return [0.35, 0.65, 0.95]
    .map((ratio) => {
      const { x, y } = interpolatePoint(start, end, ratio);
      const length = interpolateNumber(4, 2.6, ratio);
      return formatPolygon([
        { x: x - 1.2, y },
        { x, y: y + length },
        { x: x + 1.2, y },
      ]);
    })
    .join('');
}
