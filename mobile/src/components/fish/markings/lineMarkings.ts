import type { Body } from '../body';
import {
  createRange,
  createSteps,
  formatEllipse,
  formatLine,
  formatPolygon,
  interpolateNumber,
} from '../geometry';
import {
  type BodyMarkingStyle,
  buildBars,
  buildBlotch,
  buildSmoothLine,
  buildStripe,
  getFlankPoint,
  hashNumbers,
  scatterMarks,
} from './primitives';

const STRIPE_DEPTHS = [0.16, 0.29, 0.42, 0.55, 0.68];

/** Bars, stripes and other lines on the flank. */
export const LINE_MARKINGS = {
  bars: { opacity: 0.55, buildPath: (body) => buildBars(body, 8, 0.21, 0.8) },
  'thin-bars': { opacity: 0.62, buildPath: (body) => buildBars(body, 18, 0.18, 0.88) },
  'four-bars': { opacity: 0.75, buildPath: (body) => buildBars(body, 4, 0.045, 0.68) },
  'wide-bars': { opacity: 0.68, buildPath: (body) => buildBars(body, 5, 0.27, 1.02) },
  'three-bars': { opacity: 0.85, buildPath: (body) => buildBars(body, 3, 0.17, 1.1) },
  saddles: { opacity: 0.6, buildPath: (body) => buildBars(body, 5, 0.3, 0.42) },
  'long-saddles': { opacity: 0.6, buildPath: (body) => buildBars(body, 4, 0.3, 0.8) },
  stripe: { opacity: 0.8, buildPath: (body) => buildStripe(body, body.gillX - 6, 0.44, 2.3) },
  'back-stripe': { opacity: 0.9, buildPath: (body) => buildStripe(body, body.gillX, 0.06, 3) },
  band: { opacity: 0.62, buildPath: (body) => buildStripe(body, body.gillX - 14, 0.5, 6.5) },
  stripes: { opacity: 0.65, buildPath: (body) => buildStripes(body, STRIPE_DEPTHS) },
  'belly-stripes': { opacity: 0.8, buildPath: (body) => buildStripes(body, [0.58, 0.7, 0.82]) },
  'broken-stripes': { opacity: 0.75, strokeWidth: 1.6, buildPath: buildBrokenStripes },
  'slanted-stripes': { opacity: 0.75, strokeWidth: 1.4, buildPath: buildSlantedStripes },
  'blotchy-stripe': { opacity: 0.62, buildPath: buildBlotchyStripe },
  'wavy-lines': { opacity: 0.72, buildPath: buildWavyLines },
  'wing-lines': { opacity: 0.8, strokeWidth: 1.5, buildPath: buildWingLines },
  maze: { opacity: 0.7, strokeWidth: 1.5, buildPath: buildMaze },
  chain: {
    opacity: 0.7,
    strokeWidth: 1.1,
    buildPath: (body) =>
      scatterMarks(body, 10, { start: 0.03, endDepth: 0.85 }, (point) =>
        formatEllipse(point, 5.2, 2.7),
      ),
  },
  'lateral-line': {
    opacity: 0.9,
    strokeWidth: 1.4,
    buildPath: (body) => formatLine(body.lateralLine),
  },
  'lateral-band': {
    opacity: 0.8,
    strokeWidth: 4.5,
    buildPath: (body) => formatLine(body.lateralLine),
  },
} satisfies Record<string, BodyMarkingStyle>;

function buildStripes(body: Body, depths: number[]): string {
  return depths.map((depth) => buildStripe(body, body.gillX - 3, depth, 1.05)).join('');
}

function buildBrokenStripes(body: Body): string {
  const segmentCount = 7;
  return STRIPE_DEPTHS.flatMap((rowDepth) =>
    createRange(segmentCount).map((index) => {
      const shift = hashNumbers(index, rowDepth) - 0.5;
      const depth = rowDepth + shift * 0.07;
      return buildSmoothLine(
        [0, 0.38, 0.76].map((part) =>
          getFlankPoint(body, (index + part + shift * 0.3) / segmentCount, depth),
        ),
      );
    }),
  ).join('');
}

function buildSlantedStripes(body: Body): string {
  return createSteps(0, 0.77, 0.11)
    .map((ratio) =>
      formatLine([getFlankPoint(body, ratio, 0.5), getFlankPoint(body, ratio + 0.26, 0)]),
    )
    .join('');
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

function buildWavyLines(body: Body): string {
  return createSteps(body.gillX, body.tailX - 4, 6.5)
    .map((x) => {
      const frontEdge = createSteps(0, 0.46, 0.046).map((depth) =>
        body.getPoint(x + depth * 6 + Math.sin(depth * 22 + hashNumbers(x, 5) * 2.5) * 1.5, depth),
      );
      const rearEdge = frontEdge.map((point) => ({ x: point.x + 2.3, y: point.y }));
      return formatPolygon([...frontEdge, ...rearEdge.reverse()]);
    })
    .join('');
}

/** Builds wavy lines parallel to the edges of a ray's wings. */
function buildWingLines(body: Body): string {
  return [0.09, 0.21, 0.34, 0.66, 0.79, 0.91]
    .map((depth) =>
      buildSmoothLine(
        createSteps(body.eye.x, body.gillX + 48, 6).map((x) =>
          body.getPoint(x, depth + Math.sin(x / 3) * 0.018),
        ),
      ),
    )
    .join('');
}

/** Builds short S-shaped lines at random angles. */
function buildMaze(body: Body): string {
  return scatterMarks(body, 8.5, { start: 0, endDepth: 0.82 }, ({ x, y }, size) => {
    const [cosine, sine] = [Math.cos(size * Math.PI), Math.sin(size * Math.PI)];
    const offsets = [
      [-3.6, 0],
      [-1.2, 1.3],
      [1.2, -1.3],
      [3.6, 0],
    ];
    return formatLine(
      offsets.map(([along, across]) => ({
        x: x + along * cosine - across * sine,
        y: y + along * sine + across * cosine,
      })),
    );
  });
}
