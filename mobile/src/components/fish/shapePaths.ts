import { type Body, buildBody } from './body';
import { buildEdgeFin, buildPectoralFin, buildTail, type FinGeometry } from './fins';
import type { FishShape } from './fishShape';
import {
  createSteps,
  formatEllipse,
  formatLine,
  formatPathNumber,
  formatPolygon,
  getBounds,
  interpolatePoint,
  parseCurve,
  type Point,
  sampleCurve,
} from './geometry';

const MIN_CANVAS_WIDTH = 236;
const CANVAS_MARGIN = 3;
/** How much of a fin's height the `fin-tips` marking covers. */
const RAYED_TIP_RATIO = 0.21;
const SMOOTH_TIP_RATIO = 0.42;
const BODY_TIP_RADIUS = 36;

/** The SVG path data of one shape, without colors. A part that the shape lacks is `''`. */
export type ShapePaths = ReturnType<typeof buildShapePaths>;

type FinOutline = Omit<FinGeometry, 'getPoint'>;

export function buildShapePaths(shape: FishShape) {
  const body = buildBody(shape);
  const dorsalFins: FinOutline[] = [
    ...(shape.dorsalFins ?? []).map((fin) => buildEdgeFin(body, fin, 'back')),
    ...(shape.extraFins ?? []).map((curve) => ({ outline: parseCurve(curve), rays: [] })),
  ];
  const ventralFins = (shape.ventralFins ?? []).map((fin) => buildEdgeFin(body, fin, 'belly'));
  const tails = shape.tail ? [buildTail(body, shape.tail)] : [];
  const pectoralFins = shape.pectoralFin ? [buildPectoralFin(body, shape.pectoralFin)] : [];
  const rearFins = [...dorsalFins, ...ventralFins, ...tails];
  const barbels = (shape.barbels ?? []).map(parseCurve);
  const hasLateralLine = Boolean(shape.lateralLine ?? (body.hasVisibleBelly && shape.tail));
  const eyes = shape.secondEye ? [shape.eye, shape.secondEye] : [shape.eye];
  const formatEyes = (scale: number, offset = 0): string =>
    eyes
      .map(([x, y, radius]) =>
        formatEllipse({ x: x - radius * offset, y: y - radius * offset }, radius * scale),
      )
      .join('');

  return {
    body,
    canvas: fitCanvas([
      ...body.outline,
      ...barbels.flat(),
      ...[...rearFins, ...pectoralFins].flatMap(({ outline }) => outline),
    ]),
    outline: formatPolygon(body.outline),
    dorsalFins: formatOutlines(dorsalFins),
    ventralFins: formatOutlines(ventralFins),
    tail: formatOutlines(tails),
    /** Stands in for the tail fin of an eel or a ray, when a species' tail has its own color. */
    bodyTip: shape.tail ? '' : formatEllipse(body.getPoint(body.tailX, 0.5), BODY_TIP_RADIUS),
    finRays: formatRays(rearFins),
    finTips: rearFins
      .filter(({ isSpined }) => !isSpined)
      .map((fin) => buildFinTip(body, fin))
      .join(''),
    pectoralFin: formatOutlines(pectoralFins),
    pectoralRays: formatRays(pectoralFins),
    scales: shape.scaleSize ? buildScales(body, shape.scaleSize) : '',
    scutes: (shape.scuteDepths ?? []).map((depth) => buildScutes(body, depth)).join(''),
    lateralLine: hasLateralLine ? formatLine(body.lateralLine) : '',
    creases: buildGill(body, shape.gill) + (shape.creases ?? []).map(formatCurve).join(''),
    mouth: shape.mouth ? formatCurve(shape.mouth) : '',
    barbels: barbels.map(formatLine).join(''),
    irises: formatEyes(1),
    pupils: formatEyes(0.65),
    /** Leave more of the iris visible, for a species that is known by its eye color. */
    smallPupils: formatEyes(0.48),
    eyeHighlights: formatEyes(0.22, 0.27),
  };
}

/** Returns the 2:1 rectangle that is centerd on `points` and contains them all. */
function fitCanvas(points: Point[]): { left: number; top: number; width: number } {
  const { left, top, right, bottom } = getBounds(points);
  const width = Math.max(
    MIN_CANVAS_WIDTH,
    right - left + 2 * CANVAS_MARGIN,
    2 * (bottom - top + 2 * CANVAS_MARGIN),
  );
  return { left: (left + right - width) / 2, top: (top + bottom - width / 2) / 2, width };
}

function formatCurve(curve: string): string {
  return formatLine(parseCurve(curve));
}

function formatOutlines(fins: FinOutline[]): string {
  return fins.map(({ outline }) => formatPolygon(outline)).join('');
}

function formatRays(fins: FinOutline[]): string {
  return fins.flatMap(({ rays }) => rays.map(formatLine)).join('');
}

/** The outer margin of a rayed fin, or the end of a smooth fin that is furthest from the body. */
function buildFinTip(body: Body, { outline, rays }: FinOutline): string {
  if (rays.length > 0) {
    const innerEdge = rays.map(([base, tip]) => interpolatePoint(tip, base, RAYED_TIP_RATIO));
    return formatPolygon([...rays.map(([, tip]) => tip), ...innerEdge.reverse()]);
  }
  const heights = outline.map(({ x, y }) => {
    const top = body.getPoint(x, 0).y;
    return Math.max(top - y, y - body.getPoint(x, 1).y);
  });
  const threshold = Math.max(...heights) * (1 - SMOOTH_TIP_RATIO);
  const peakY = outline[heights.indexOf(Math.max(...heights))].y;
  const tipPoints = outline.filter(
    ({ y }, index) => heights[index] > threshold && Math.abs(y - peakY) < threshold,
  );
  return tipPoints.length > 2 ? formatPolygon(tipPoints) : '';
}

function buildBodyCurve(body: Body, points: [x: number, depth: number][]): string {
  const controlPoints = points.map(([x, depth]) => ({
    ...body.getPoint(x, depth),
    isCorner: false,
  }));
  return formatLine(sampleCurve(controlPoints));
}

function buildGill(body: Body, kind: FishShape['gill'] = 'cover'): string {
  const { gillX } = body;
  if (kind === 'none') return '';
  if (kind === 'slits') {
    return createSteps(gillX - 14, gillX, 3.5)
      .map((x) =>
        buildBodyCurve(body, [
          [x - 1, 0.36],
          [x + 0.5, 0.53],
          [x, 0.7],
        ]),
      )
      .join('');
  }
  const cheekWidth = gillX - body.eye.x;
  const cover = buildBodyCurve(body, [
    [gillX - cheekWidth * 0.34, 0.17],
    [gillX - cheekWidth * 0.08, 0.34],
    [gillX, 0.53],
    [gillX - cheekWidth * 0.14, 0.77],
    [gillX - cheekWidth * 0.48, 0.96],
  ]);
  const cheek = buildBodyCurve(body, [
    [gillX - cheekWidth * 0.5, 0.35],
    [gillX - cheekWidth * 0.43, 0.6],
    [gillX - cheekWidth * 0.66, 0.86],
  ]);
  return cover + cheek;
}

function buildScales(body: Body, size: number): string {
  const arc = `q${formatPathNumber(size * 0.7)} ${formatPathNumber(size / 2)} 0 ${formatPathNumber(size)}`;
  return createSteps(body.gillX + 1, body.tailX, size * 0.85)
    .map((x, columnIndex) => {
      const y = body.bounds.top - (columnIndex % 2) * (size / 2);
      const rowCount = Math.ceil((body.getPoint(x, 1).y - y) / size);
      return formatLine([{ x, y }]) + arc.repeat(rowCount);
    })
    .join('');
}

function buildScutes(body: Body, depth: number): string {
  return createSteps(body.gillX + 6, body.tailX - 4, 9)
    .map((centerX) => {
      const { x, y } = body.getPoint(centerX, depth);
      return formatLine([{ x: x - 3.2, y }]) + 'l3.2 -2.4 3.2 2.4 -3.2 2.4Z';
    })
    .join('');
}
