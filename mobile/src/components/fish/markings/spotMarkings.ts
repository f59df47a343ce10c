import type { Body } from '../body';
import { createRange, createSteps, formatEllipse, interpolateNumber } from '../geometry';
import {
  type BodyMarkingStyle,
  buildBlotch,
  getFlankPoint,
  scatterMarks,
  scatterSpots,
} from './primitives';

/** A position on the flank: from 0 (gill) to 1 (tail), and from 0 (back) to 1 (belly). */
type FlankPosition = [ratio: number, depth: number];

const EYESPOT_DOT_COUNT = 12;
const THREE_EYESPOTS: FlankPosition[] = [
  [0.36, 0.22],
  [0.36, 0.78],
  [0.66, 0.5],
];
const FIVE_EYESPOTS: FlankPosition[] = [...THREE_EYESPOTS, [0.82, 0.2], [0.82, 0.8]];
const CHEST_SPOTS: FlankPosition[] = [
  [0.05, 0.8],
  [0.11, 0.85],
  [0.16, 0.77],
  [0.22, 0.82],
];
const TAIL_DOTS: FlankPosition[] = [
  [0.86, 0.1],
  [0.92, 0.1],
];

/** Spots and blotches on the flank. */
export const SPOT_MARKINGS = {
  spots: {
    opacity: 0.78,
    buildPath: (body) => scatterSpots(body, 10, { endDepth: 0.74 }, [1.1, 2.1]),
  },
  speckles: {
    opacity: 0.68,
    buildPath: (body) => scatterSpots(body, 6.5, { endDepth: 0.76 }, [0.5, 1.05]),
  },
  'large-spots': {
    opacity: 0.7,
    buildPath: (body) => scatterSpots(body, 16, { start: 0.03, endDepth: 0.72 }, [2.4, 3.6]),
  },
  'back-spots': {
    opacity: 0.82,
    buildPath: (body) => scatterSpots(body, 8, { endDepth: 0.34 }, [0.8, 1.5]),
  },
  'side-spots': {
    opacity: 0.9,
    buildPath: (body) =>
      scatterSpots(
        body,
        11,
        { start: 0.1, end: 0.88, startDepth: 0.34, endDepth: 0.7 },
        [1.3, 1.9],
      ),
  },
  'rear-spots': {
    opacity: 0.82,
    buildPath: (body) => scatterSpots(body, 7.5, { start: 0.6, endDepth: 0.85 }, [0.8, 1.6]),
  },
  'inner-spots': {
    opacity: 0.8,
    buildPath: (body) => scatterSpots(body, 8, { startDepth: 0.15, endDepth: 0.85 }, [1.2, 1.9]),
  },
  'belly-spots': {
    opacity: 0.65,
    buildPath: (body) =>
      scatterSpots(body, 6.5, { start: 0, startDepth: 0.55, endDepth: 0.88 }, [0.7, 1.3]),
  },
  'spot-rows': {
    opacity: 0.75,
    buildPath: (body) => buildSpotRows(body, [0.63, 0.71, 0.79]),
  },
  'lateral-spots': {
    opacity: 0.95,
    buildPath: (body) =>
      body.lateralLine
        .filter((_, index) => index % 2 === 1)
        .map((point) => formatEllipse(point, 1.8, 1.5))
        .join(''),
  },
  dashes: {
    opacity: 0.8,
    buildPath: (body) =>
      scatterMarks(body, 8, { endDepth: 0.82 }, (point, size) =>
        formatEllipse(point, interpolateNumber(1.7, 3, size), 1.1),
      ),
  },
  mottling: {
    opacity: 0.45,
    buildPath: (body) =>
      scatterMarks(body, 11, { endDepth: 0.82 }, (point, size) =>
        buildBlotch(point, interpolateNumber(2, 5.2, size)),
      ),
  },
  'back-blotches': {
    opacity: 0.8,
    buildPath: (body) =>
      [0.14, 0.36, 0.56, 0.74]
        .map((ratio) => buildBlotch(getFlankPoint(body, ratio, 0.08), 4))
        .join(''),
  },
  'three-eyespots': {
    opacity: 0.9,
    buildPath: (body) => buildEyespots(body, THREE_EYESPOTS),
  },
  'five-eyespots': { opacity: 0.9, buildPath: (body) => buildEyespots(body, FIVE_EYESPOTS) },
  'wing-eyespots': {
    opacity: 0.85,
    buildPath: (body) =>
      buildEyespots(body, [
        [0.14, 0.27],
        [0.14, 0.73],
      ]),
  },
  'chest-spots': { opacity: 0.85, buildPath: (body) => buildSpots(body, CHEST_SPOTS, 1.7) },
  'dorsal-base-spots': {
    opacity: 0.9,
    buildPath: (body) =>
      buildSpots(
        body,
        [
          [0.3, 0.12],
          [0.5, 0.14],
        ],
        2.8,
      ),
  },
  'tail-spot': {
    opacity: 0.88,
    buildPath: (body) => formatEllipse(body.getPoint(body.tailX - 6, 0.42), 4.4, 3.9),
  },
  'tail-saddle': {
    opacity: 0.9,
    buildPath: (body) => formatEllipse(body.getPoint(body.tailX - 13, 0.04), 6, 5.5),
  },
  'tail-dots': { opacity: 0.95, buildPath: (body) => buildSpots(body, TAIL_DOTS, 1.7) },
  'shoulder-spot': {
    opacity: 0.82,
    buildPath: (body) => formatEllipse(body.getPoint(body.gillX + 7, 0.36), 3.8, 4.3),
  },
  'flank-spot': {
    opacity: 0.82,
    buildPath: (body) => formatEllipse(getFlankPoint(body, 0.5, 0.38), 5.5, 4.7),
  },
  'rear-flank-spot': {
    opacity: 0.88,
    buildPath: (body) => formatEllipse(getFlankPoint(body, 0.6, 0.26), 3.4, 3),
  },
  'belly-patch': {
    opacity: 0.75,
    buildPath: (body) => formatEllipse(getFlankPoint(body, 0.3, 0.97), 17, 9),
  },
} satisfies Record<string, BodyMarkingStyle>;

function buildSpots(body: Body, positions: FlankPosition[], radius: number): string {
  return positions
    .map(([ratio, depth]) => formatEllipse(getFlankPoint(body, ratio, depth), radius))
    .join('');
}

function buildSpotRows(body: Body, depths: number[]): string {
  const positions = depths.flatMap((depth) =>
    createSteps(0.08, 0.86, 0.045).map((ratio): FlankPosition => [ratio, depth]),
  );
  return buildSpots(body, positions, 0.95);
}

/** Builds a disc inside a ring of dots. */
function buildEyespots(body: Body, positions: FlankPosition[]): string {
  return positions
    .flatMap(([ratio, depth]) => {
      const { x, y } = getFlankPoint(body, ratio, depth);
      const ring = createRange(EYESPOT_DOT_COUNT).map((index) => {
        const angle = (2 * Math.PI * index) / EYESPOT_DOT_COUNT;
        return formatEllipse({ x: x + 5.4 * Math.cos(angle), y: y + 5.4 * Math.sin(angle) }, 0.7);
      });
      return [formatEllipse({ x, y }, 3.4), ...ring];
    })
    .join('');
}
