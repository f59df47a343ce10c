import { parseHexColor } from '@/constants/colors';
import { memoize } from '@/domain/collections';
import type { Illustration, MarkingKind } from '@/domain/species/species';

import { buildNamedFins, type FinGeometry, type FinName } from './fins';
import type { FishShape } from './fishShape';
import { formatPathNumber, formatPolygon, interpolateNumber } from './geometry';
import { BODY_MARKING_STYLES, FIN_MARKING_STYLES } from './markings';
import { type BodyMarkingStyle, buildDepthBand } from './markings/primitives';
import { buildShapePaths, type ShapePaths } from './shapePaths';
import { FISH_SHAPES } from './shapes';

/** The props of one SVG path. */
export interface Layer {
  d: string;
  /** Path data outside which the layer is hidden. */
  clip?: string;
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
  /** The outlines of the body, fins and barbels together. */
  silhouette: string;
  gradient: { top: number; bottom: number; stops: { offset: number; color: string }[] };
  behindBody: Layer[];
  /** Clipped to `outline`. */
  onBody: Layer[];
  aboveBody: Layer[];
}

// These are the fish's own pigments, so they are the same in both themes.
const OUTLINE_COLOR = '#0B1220';
const IRIS_COLOR = '#EBD590';
const HIGHLIGHT_COLOR = '#FFFFFF';

const FIN_MARKING_OPACITY = 0.9;
const FINS_BEHIND_BODY: FinName[] = [
  'frontDorsal',
  'rearDorsal',
  'finlets',
  'pelvic',
  'anal',
  'tail',
];
const SHADING_BANDS = [
  { startDepth: -0.2, endDepth: 0.42, colorName: 'back' },
  { startDepth: -0.2, endDepth: 0.24, colorName: 'back' },
  { startDepth: 0.68, endDepth: 1.2, colorName: 'belly' },
  { startDepth: 0.82, endDepth: 1.2, colorName: 'belly' },
] as const;

// Path data depends on the shape alone, so species share it and a list row only computes colors.
export const getShapePaths = memoize((shapeName: string) =>
  buildShapePaths(FISH_SHAPES[shapeName]),
);

const getNamedFinCache = memoize((shapeName: string) =>
  memoize((finName: FinName) =>
    buildNamedFins(getShapePaths(shapeName).body, FISH_SHAPES[shapeName], finName),
  ),
);

export function getNamedFins(shapeName: string, finName: FinName): FinGeometry[] {
  return getNamedFinCache(shapeName)(finName);
}

const getBodyMarkingPathCache = memoize((shapeName: string) =>
  memoize((style: BodyMarkingStyle) => style.buildPath(getShapePaths(shapeName).body)),
);

const getShadingBandPaths = memoize((shapeName: string) =>
  SHADING_BANDS.map(({ startDepth, endDepth }) =>
    buildDepthBand(getShapePaths(shapeName).body, startDepth, endDepth),
  ),
);

/** `isDetailed` adds scales, fin rays and other lines that a thumbnail is too small to show. */
export function buildDrawing(illustration: Illustration, isDetailed: boolean): Drawing {
  const shape = FISH_SHAPES[illustration.shape];
  const paths = getShapePaths(illustration.shape);
  const { left, top, width } = paths.canvas;

  const { back, flank, belly } = illustration.colors;
  // Fin membranes are translucent, so they look paler than their pigment.
  const finColor = mixColors(illustration.colors.fins, HIGHLIGHT_COLOR, 0.1);
  const lineColor = mixColors(back, OUTLINE_COLOR, 0.45);
  const buildLine = (d: string, strokeWidth: number, strokeOpacity: number): Layer => ({
    d,
    stroke: lineColor,
    strokeWidth,
    strokeOpacity,
  });
  const buildFin = (d: string, fill = finColor): Layer => ({
    d,
    fill,
    stroke: mixColors(fill, OUTLINE_COLOR, 0.42),
    strokeWidth: 0.7,
  });
  const buildRays = (d: string): Layer => ({
    ...buildLine(d, 0.55, 0.55),
    stroke: mixColors(finColor, OUTLINE_COLOR, 0.42),
  });
  const findColor = (kind: MarkingKind): string | undefined =>
    illustration.markings.find((marking) => marking.kind === kind)?.color;
  const finTipColor = findColor('fin-tips');
  const tailColor = findColor('tail');
  const irisColor = findColor('iris');
  const barbelColor = findColor('barbels');

  return {
    viewBox: [left, top, width, width / 2].map(formatPathNumber).join(' '),
    transform: shape.isMirrored ? `translate(${2 * left + width} 0) scale(-1 1)` : undefined,
    outline: paths.outline,
    silhouette: paths.outline + paths.dorsalFins + paths.ventralFins + paths.tail + paths.barbels,
    gradient: buildGradient(shape, paths, illustration),
    behindBody: selectVisibleLayers([
      buildFin(paths.dorsalFins),
      buildFin(paths.ventralFins, findColor('lower-fins')),
      buildFin(paths.tail, tailColor),
      finTipColor !== undefined && { d: paths.finTips, fill: finTipColor, fillOpacity: 0.8 },
      ...buildFinMarkingLayers(illustration, FINS_BEHIND_BODY),
      isDetailed && buildRays(paths.finRays),
    ]),
    onBody: selectVisibleLayers([
      ...(shape.shading === 'bands' ? buildShadingBands(illustration) : []),
      isDetailed && buildLine(paths.lateralLine, 0.8, shape.lateralLine ? 0.85 : 0.3),
      ...buildBodyMarkingLayers(illustration),
      tailColor !== undefined && { d: paths.bodyTip, fill: tailColor, fillOpacity: 0.8 },
      isDetailed && buildLine(paths.scales, 0.5, 0.17),
      isDetailed && buildLine(paths.outline, 5, 0.08),
    ]),
    aboveBody: selectVisibleLayers([
      buildLine(paths.outline, 0.8, 0.85),
      { ...buildLine(paths.scutes, 0.5, 0.7), fill: mixColors(flank, HIGHLIGHT_COLOR, 0.45) },
      buildLine(paths.creases, 0.9, 0.55),
      buildLine(paths.mouth, 1, 0.95),
      { ...buildFin(paths.pectoralFin, mixColors(finColor, belly, 0.25)), fillOpacity: 0.92 },
      ...buildFinMarkingLayers(illustration, ['pectoral']),
      isDetailed && buildRays(paths.pectoralRays),
      buildLine(paths.barbels, barbelColor ? 2 : 1.2, 1),
      barbelColor !== undefined && { d: paths.barbels, stroke: barbelColor, strokeWidth: 1.2 },
      { ...buildLine(paths.irises, 0.7, 1), fill: irisColor ?? IRIS_COLOR },
      { d: irisColor ? paths.smallPupils : paths.pupils, fill: OUTLINE_COLOR },
      isDetailed && { d: paths.eyeHighlights, fill: HIGHLIGHT_COLOR },
    ]),
  };
}

function selectVisibleLayers(layers: (Layer | false)[]): Layer[] {
  return layers.filter((layer): layer is Layer => layer !== false && layer.d !== '');
}

function buildGradient(
  shape: FishShape,
  { body }: ShapePaths,
  { colors: { back, flank, belly } }: Illustration,
): Drawing['gradient'] {
  const [topColor, middleColor, bottomColor] = {
    side: [back, flank, belly] as const,
    top: [back, mixColors(back, flank, 0.75), back] as const,
    bands: [flank, flank, flank] as const,
  }[shape.shading ?? 'side'];
  return {
    top: body.bounds.top,
    bottom: body.bounds.bottom,
    stops: [
      { offset: 0.06, color: topColor },
      { offset: 0.48, color: middleColor },
      { offset: 0.88, color: bottomColor },
    ],
  };
}

/** A vertical gradient cannot follow a winding body, so translucent bands approximate one. */
function buildShadingBands({ shape, colors }: Illustration): Layer[] {
  return getShadingBandPaths(shape).map((d, index) => ({
    d,
    fill: colors[SHADING_BANDS[index].colorName],
    fillOpacity: 0.5,
  }));
}

/** Returns the layers in reverse order of `markings`, so that the first is painted on top. */
function buildBodyMarkingLayers({ shape, markings }: Illustration): Layer[] {
  return [...markings].reverse().flatMap(({ kind, color }) => {
    const style = BODY_MARKING_STYLES[kind];
    if (!style) return [];
    const d = getBodyMarkingPathCache(shape)(style);
    return buildMarkingLayer(d, color, style.opacity, style.strokeWidth);
  });
}

/** Like `buildBodyMarkingLayers`, for the markings on `finNames`. */
function buildFinMarkingLayers({ shape, markings }: Illustration, finNames: FinName[]): Layer[] {
  return [...markings].reverse().flatMap(({ kind, color }) => {
    const style = FIN_MARKING_STYLES[kind];
    if (!style) return [];
    return style.finNames
      .filter((finName) => finNames.includes(finName))
      .flatMap((finName) => getNamedFins(shape, finName))
      .map((fin) => ({
        ...buildMarkingLayer(style.buildPath(fin), color, FIN_MARKING_OPACITY, style.strokeWidth),
        clip: formatPolygon(fin.outline),
      }));
  });
}

function buildMarkingLayer(d: string, color: string, opacity: number, strokeWidth?: number): Layer {
  if (strokeWidth === undefined) return { d, fill: color, fillOpacity: opacity };
  return { d, stroke: color, strokeOpacity: opacity, strokeWidth };
}

function mixColors(first: string, second: string, ratio: number): string {
  const secondChannels = parseHexColor(second);
  const channels = parseHexColor(first).map((channel, index) =>
    Math.round(interpolateNumber(channel, secondChannels[index], ratio)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
