import type { Illustration, MarkingKind } from '@/domain/species/species';

import type { FishShape } from './fishShape';
import { createRange, formatPathNumber, interpolateNumber } from './geometry';
import { BODY_MARKINGS, type BodyMarkingKind, buildDepthBand } from './markings';
import { buildShapePaths, type ShapePaths } from './shapePaths';
import { FISH_SHAPES } from './shapes';

/** The props of one SVG path. */
export interface Layer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  fillOpacity?: number;
  strokeOpacity?: number;
}

export interface Drawing {
  viewBox: string;
  transform: string | undefined;
  outline: string;
  gradient: { top: number; bottom: number; stops: { offset: number; colour: string }[] };
  behindBody: Layer[];
  /** Clipped to `outline`. */
  onBody: Layer[];
  aboveBody: Layer[];
}

const OUTLINE_COLOR = '#0B1220';
const IRIS_COLOUR = '#EBD590';
const WHITE = '#FFFFFF';

// Path data depends on the shape alone, so species share it and a list row only picks colours.
const shapePathCache = new Map<string, ShapePaths>();
const markingPathCache = new Map<string, string>();

/** `isDetailed` adds scales, fin rays and other lines that a thumbnail is too small to show. */
export function buildDrawing(illustration: Illustration, isDetailed: boolean): Drawing {
  const shape = FISH_SHAPES[illustration.shape];
  if (!shape) throw new Error(`Unknown fish shape "${illustration.shape}".`);
  const paths = getOrCreate(shapePathCache, illustration.shape, () => buildShapePaths(shape));
  const { left, top, width } = paths.canvas;
  const selectVisible = (layers: (Layer | false)[]): Layer[] =>
    layers.filter((layer): layer is Layer => layer !== false && layer.d !== '');

  const { back, flank, belly } = illustration.colours;
  // Fin membranes are translucent, so they look paler than their pigment.
  const fins = mixColours(illustration.colours.fins, WHITE, 0.1);
  const lineColour = mixColours(back, OUTLINE_COLOR, 0.45);
  const finLineColour = mixColours(fins, OUTLINE_COLOR, 0.42);
  const buildLine = (d: string, strokeWidth: number, strokeOpacity: number): Layer => ({
    d,
    stroke: lineColour,
    strokeWidth,
    strokeOpacity,
  });
  const buildFin = (d: string, fill = fins): Layer => ({
    d,
    fill,
    stroke: mixColours(fill, OUTLINE_COLOR, 0.42),
    strokeWidth: 0.7,
  });
  const buildRays = (d: string): Layer => ({ ...buildLine(d, 0.55, 0.55), stroke: finLineColour });
  const findColour = (kind: MarkingKind): string | undefined =>
    illustration.markings.find((marking) => marking.kind === kind)?.colour;
  const finTipColour = findColour('fin-tips');
  const tailColour = findColour('tail');

  return {
    viewBox: [left, top, width, width / 2].map(formatPathNumber).join(' '),
    transform: shape.isMirrored ? `translate(${2 * left + width} 0) scale(-1 1)` : undefined,
    outline: paths.outline,
    gradient: buildGradient(shape, paths, illustration),
    behindBody: selectVisible([
      buildFin(paths.dorsalFins),
      buildFin(paths.ventralFins, findColour('lower-fins')),
      buildFin(paths.tail, tailColour),
      finTipColour !== undefined && { d: paths.finTips, fill: finTipColour, fillOpacity: 0.8 },
      isDetailed && buildRays(paths.finRays),
    ]),
    onBody: selectVisible([
      ...(shape.shading === 'bands' ? buildShadingBands(paths, illustration) : []),
      ...buildMarkingLayers(paths, illustration),
      tailColour !== undefined && { d: paths.bodyTip, fill: tailColour, fillOpacity: 0.8 },
      isDetailed && buildLine(paths.scales, 0.5, 0.17),
      isDetailed && buildLine(paths.lateralLine, 0.7, 0.3),
      isDetailed && buildLine(paths.outline, 5, 0.08),
    ]),
    aboveBody: selectVisible([
      buildLine(paths.outline, 0.8, 0.85),
      { ...buildLine(paths.scutes, 0.5, 0.7), fill: mixColours(flank, WHITE, 0.45) },
      buildLine(paths.creases, 0.9, 0.55),
      buildLine(paths.mouth, 1, 0.95),
      { ...buildFin(paths.pectoralFin, mixColours(fins, belly, 0.25)), fillOpacity: 0.92 },
      isDetailed && buildRays(paths.pectoralRays),
      buildLine(paths.barbels, 1.2, 1),
      { ...buildLine(paths.irises, 0.7, 1), fill: IRIS_COLOUR },
      { d: paths.pupils, fill: OUTLINE_COLOR },
      isDetailed && { d: paths.eyeHighlights, fill: WHITE },
    ]),
  };
}

function buildGradient(
  shape: FishShape,
  { body }: ShapePaths,
  { colours: { back, flank, belly } }: Illustration,
): Drawing['gradient'] {
  const [topColour, middleColour, bottomColour] = {
    side: [back, flank, belly] as const,
    top: [back, mixColours(back, flank, 0.75), back] as const,
    bands: [flank, flank, flank] as const,
  }[shape.shading ?? 'side'];
  return {
    top: body.bounds.top,
    bottom: body.bounds.bottom,
    stops: [
      { offset: 0.06, colour: topColour },
      { offset: 0.48, colour: middleColour },
      { offset: 0.88, colour: bottomColour },
    ],
  };
}

/** A vertical gradient cannot follow a winding body, so translucent bands approximate one. */
function buildShadingBands({ body }: ShapePaths, { shape, colours }: Illustration): Layer[] {
  const buildBand = (startDepth: number, endDepth: number, fill: string): Layer => ({
    d: getOrCreate(markingPathCache, `${shape} ${startDepth} ${endDepth}`, () =>
      buildDepthBand(body, startDepth, endDepth),
    ),
    fill,
    fillOpacity: 0.5,
  });
  return [
    buildBand(-0.2, 0.42, colours.back),
    buildBand(-0.2, 0.24, colours.back),
    buildBand(0.68, 1.2, colours.belly),
    buildBand(0.82, 1.2, colours.belly),
  ];
}

/** The most distinctive marking is painted last, above the others. */
function buildMarkingLayers({ body }: ShapePaths, { shape, markings }: Illustration): Layer[] {
  return [...markings].reverse().flatMap(({ kind, colour }) => {
    if (!isBodyMarking(kind)) return [];
    const style = BODY_MARKINGS[kind];
    const d = getOrCreate(markingPathCache, `${shape} ${kind}`, () => style.buildPath(body));
    return { d, fill: colour, fillOpacity: style.opacity };
  });
}

function isBodyMarking(kind: MarkingKind): kind is BodyMarkingKind {
  return kind in BODY_MARKINGS;
}

function mixColours(first: string, second: string, ratio: number): string {
  const channels = createRange(3).map((index) => {
    const readChannel = (colour: string): number =>
      parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16);
    const value = Math.round(interpolateNumber(readChannel(first), readChannel(second), ratio));
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}
