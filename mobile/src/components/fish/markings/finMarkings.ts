import type { FinGeometry, FinName } from '../fins';
import { createSteps, formatEllipse, formatLine, formatPolygon } from '../geometry';
import { hashNumbers } from './primitives';

/** How one kind of marking is painted on each of `finNames`. The path is clipped to the fin. */
export interface FinMarkingStyle {
  finNames: FinName[];
  strokeWidth?: number;
  buildPath(fin: FinGeometry): string;
}

/** An interval in the coordinates of `FinGeometry.getPoint`. */
type Interval = [start: number, end: number];

/** Extends past both ends of a fin, so that the clip path alone bounds the marking. */
const WHOLE_FIN: Interval = [-1.5, 1.5];
const TAIL_EDGE_RATIO = 0.2;

export const FIN_MARKINGS = {
  'front-dorsal': { finNames: ['frontDorsal'], buildPath: formatOutline },
  'dorsal-flag': {
    finNames: ['frontDorsal'],
    buildPath: (fin) => buildPatch(fin, [-0.1, 0.36], WHOLE_FIN),
  },
  'dorsal-blotch': {
    finNames: ['frontDorsal'],
    buildPath: (fin) => formatEllipse(fin.getPoint(0.86, 0.16), 6.5, 5),
  },
  'dorsal-spots': {
    finNames: ['frontDorsal'],
    buildPath: (fin) => buildSpotGrid(fin, [0.06, 0.94], [0.16, 0.68], [0.125, 0.26], 1.3),
  },
  'rear-dorsal': { finNames: ['rearDorsal'], buildPath: formatOutline },
  'rear-dorsal-blotch': {
    finNames: ['rearDorsal'],
    buildPath: (fin) => formatEllipse(fin.getPoint(0.72, 0.24), 6, 4.6),
  },
  'rear-dorsal-spots': {
    finNames: ['rearDorsal'],
    buildPath: (fin) => buildSpotGrid(fin, [0.08, 0.92], [0.2, 0.72], [0.15, 0.26], 1),
  },
  'rear-dorsal-tip': {
    finNames: ['rearDorsal'],
    buildPath: (fin) => buildPatch(fin, WHOLE_FIN, [0.6, 1.3]),
  },
  'fin-bands': {
    finNames: ['frontDorsal', 'anal'],
    buildPath: (fin) =>
      createSteps(0.14, 0.86, 0.144)
        .map((x) => buildPatch(fin, [x, x + 0.06], WHOLE_FIN))
        .join(''),
  },
  finlets: { finNames: ['finlets'], buildPath: formatOutline },
  'anal-fin': { finNames: ['anal'], buildPath: formatOutline },
  'anal-tip': {
    finNames: ['anal'],
    buildPath: (fin) => buildPatch(fin, WHOLE_FIN, [0.55, 1.3]),
  },
  'pelvic-tip': {
    finNames: ['pelvic'],
    buildPath: (fin) => buildPatch(fin, WHOLE_FIN, [0.55, 1.3]),
  },
  'lower-fin-edges': {
    finNames: ['pectoral', 'pelvic', 'anal'],
    strokeWidth: 4,
    buildPath: ({ outline }) => formatLine(outline.slice(0, 13)),
  },
  'pectoral-fin': { finNames: ['pectoral'], buildPath: formatOutline },
  'pectoral-edge': { finNames: ['pectoral'], strokeWidth: 5, buildPath: formatOutline },
  'pectoral-spot': {
    finNames: ['pectoral'],
    buildPath: (fin) => formatEllipse(fin.getPoint(0.06, 0), 5.5),
  },
  'tail-spots': {
    finNames: ['tail'],
    buildPath: (fin) => buildSpotGrid(fin, [0.2, 0.9], [-0.8, 0.8], [0.17, 0.23], 0.95),
  },
  'large-tail-spots': {
    finNames: ['tail'],
    buildPath: (fin) => buildSpotGrid(fin, [0.25, 0.8], [-0.7, 0.7], [0.27, 0.35], 2.2),
  },
  'upper-tail-spots': {
    finNames: ['tail'],
    buildPath: (fin) => buildSpotGrid(fin, [0.2, 0.8], [-0.8, -0.34], [0.17, 0.23], 0.95),
  },
  'tail-edge-spots': {
    finNames: ['tail'],
    buildPath: (fin) => buildSpotGrid(fin, [0.82, 0.82], [-0.45, 0.7], [1, 0.38], 2.3),
  },
  'upper-tail-blotch': {
    finNames: ['tail'],
    buildPath: (fin) => formatEllipse(fin.getPoint(0.76, -0.3), 4.4, 3.8),
  },
  'lower-tail-blotch': {
    finNames: ['tail'],
    buildPath: (fin) => formatEllipse(fin.getPoint(0.76, 0.5), 6, 4.6),
  },
  'lower-tail-bars': {
    finNames: ['tail'],
    buildPath: (fin) =>
      [-0.15, 0.2, 0.55].map((y) => buildPatch(fin, [0.62, 1.1], [y, y + 0.2])).join(''),
  },
  'tail-stripes': {
    finNames: ['tail'],
    buildPath: (fin) =>
      [-0.75, -0.1, 0.5].map((y) => buildPatch(fin, [0.25, 1.1], [y, y + 0.26])).join(''),
  },
  'lower-tail-lobe': {
    finNames: ['tail'],
    buildPath: (fin) => buildPatch(fin, [0, 1.1], [0.08, 1.2]),
  },
  'lower-tail-tip': {
    finNames: ['tail'],
    buildPath: (fin) => buildPatch(fin, [0.5, 1.1], [0.55, 1.2]),
  },
  'upper-tail-tip': {
    finNames: ['tail'],
    buildPath: (fin) => buildPatch(fin, [0.5, 1.1], [-1.2, -0.58]),
  },
  'tail-tips': {
    finNames: ['tail'],
    buildPath: (fin) =>
      buildPatch(fin, [0.4, 1.1], [-1.2, -0.7]) + buildPatch(fin, [0.4, 1.1], [0.7, 1.2]),
  },
  'tail-edge': { finNames: ['tail'], buildPath: buildTailEdge },
} satisfies Record<string, FinMarkingStyle>;

function formatOutline({ outline }: FinGeometry): string {
  return formatPolygon(outline);
}

function buildPatch(fin: FinGeometry, [left, right]: Interval, [low, high]: Interval): string {
  const xValues = createSteps(left, right, 0.15);
  return formatPolygon([
    ...xValues.map((x) => fin.getPoint(x, low)),
    ...xValues.map((x) => fin.getPoint(x, high)).reverse(),
  ]);
}

function buildSpotGrid(
  fin: FinGeometry,
  xInterval: Interval,
  yInterval: Interval,
  [stepX, stepY]: [number, number],
  radius: number,
): string {
  return createSteps(...xInterval, stepX)
    .flatMap((x) =>
      createSteps(...yInterval, stepY).map((y) =>
        formatEllipse(fin.getPoint(x, y + (hashNumbers(x, y) - 0.5) * stepY * 0.35), radius),
      ),
    )
    .join('');
}

/** Builds a band along the rear margin, by shifting the tail's outline towards the body. */
function buildTailEdge({ outline, getPoint }: FinGeometry): string {
  const shift = getPoint(TAIL_EDGE_RATIO, 0).x - getPoint(0, 0).x;
  const yValues = outline.map(({ y }) => y);
  const topIndex = yValues.indexOf(Math.min(...yValues));
  const bottomIndex = yValues.indexOf(Math.max(...yValues));
  const margin = outline.slice(topIndex, bottomIndex + 1);
  return formatPolygon([...margin, ...margin.map(({ x, y }) => ({ x: x - shift, y })).reverse()]);
}
