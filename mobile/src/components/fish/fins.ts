import type { Body } from './body';
import { FIN_PROFILES, type FinProfile, PECTORAL_PROFILES, TAIL_PROFILES } from './finProfiles';
import type { Fin, FishShape } from './fishShape';
import {
  createSteps,
  getDistance,
  interpolateNumber,
  interpolatePoint,
  parseCurve,
  parsePoints,
  type Point,
  sampleCurve,
} from './geometry';

/** A fish with one dorsal fin has it as both `frontDorsal` and `rearDorsal`. */
export type FinName =
  'frontDorsal' | 'rearDorsal' | 'finlets' | 'pectoral' | 'pelvic' | 'anal' | 'tail';

export interface FinGeometry {
  outline: Point[];
  rays: [base: Point, tip: Point][];
  isSpined?: boolean;
  /** Maps the coordinates of the fin's profile in finProfiles.ts to the canvas. */
  getPoint(x: number, y: number): Point;
}

const RAY_SPACING = 4.2;
/** Fins start this far inside the body, so that no gap shows at a curved edge. */
const BASE_OVERLAP = 2;
/** `notchHeight` is the membrane's height between two spines, as a fraction of theirs. */
const SPINE_STYLES = {
  spines: { spacing: 6.5, notchHeight: 0.72 },
  plumes: { spacing: 8, notchHeight: 0.25 },
  finlets: { spacing: 7, notchHeight: 0 },
};

/** Returns the fins of `shape` that `finName` denotes, or none if the shape lacks them. */
export function buildNamedFins(body: Body, shape: FishShape, finName: FinName): FinGeometry[] {
  const { dorsalFins = [], ventralFins = [], pectoralFin, tail } = shape;
  const buildDorsal = (fin: Fin): FinGeometry => buildEdgeFin(body, fin, 'back');
  const buildVentral = (fin: Fin): FinGeometry => buildEdgeFin(body, fin, 'belly');
  const isFinlets = ([kind]: Fin): boolean => kind === 'finlets';
  const mainDorsalFins = dorsalFins.filter((fin) => !isFinlets(fin) && fin[0] !== 'adipose');
  const mainVentralFins = ventralFins.filter((fin) => !isFinlets(fin));
  switch (finName) {
    case 'frontDorsal':
      return mainDorsalFins.slice(0, 1).map(buildDorsal);
    case 'rearDorsal':
      return mainDorsalFins.slice(-1).map(buildDorsal);
    case 'finlets':
      return [
        ...dorsalFins.filter(isFinlets).map(buildDorsal),
        ...ventralFins.filter(isFinlets).map(buildVentral),
      ];
    case 'pectoral':
      return pectoralFin ? [buildPectoralFin(body, pectoralFin)] : [];
    case 'pelvic':
      return mainVentralFins.slice(0, 1).map(buildVentral);
    case 'anal':
      return mainVentralFins.slice(-1).map(buildVentral);
    case 'tail':
      return tail ? [buildTail(body, tail)] : [];
  }
}

/** Builds a dorsal or ventral fin by bending its profile along that edge of the body. */
export function buildEdgeFin(body: Body, fin: Fin, edge: 'back' | 'belly'): FinGeometry {
  const [kind, startX, endX, height] = fin;
  const { outline, sweep, texture }: FinProfile = FIN_PROFILES[kind];
  const [depth, direction] = edge === 'back' ? [0, -1] : [1, 1];
  const project = ({ x, y }: Point): Point => {
    const base = body.getPoint(interpolateNumber(startX, endX, x), depth);
    return { x: base.x + y * height * sweep, y: base.y + direction * y * height };
  };
  const projectBase = ({ x }: Point): Point => project({ x, y: -BASE_OVERLAP / height });
  const baseLine = createSteps(1, 0, 8 / (endX - startX)).map((x) => projectBase({ x, y: 0 }));
  const profile = parseCurve(outline);
  const getPoint = (x: number, y: number): Point => project({ x, y });

  if (texture === 'rays' || texture === 'smooth') {
    // An outline may overhang its base; the rays of that part fan out from the base's end.
    const baseEndX = profile[profile.length - 1].x;
    const rays = profile.map((point): [Point, Point] => [
      projectBase({ x: Math.min(Math.max(point.x, 0.02), baseEndX - 0.06), y: 0 }),
      project(point),
    ]);
    return {
      outline: [...profile.map(project), ...baseLine],
      rays: texture === 'rays' ? spaceRays(rays) : [],
      getPoint,
    };
  }

  const { spacing, notchHeight } = SPINE_STYLES[texture];
  const step = spacing / (endX - startX);
  const tips = createSteps(0, 1 - step, step).map((x) => ({ x, y: getHeightAt(profile, x) }));
  const edgePoints = tips.flatMap((tip) => [
    tip,
    { x: tip.x + step * 0.4, y: tip.y * interpolateNumber(notchHeight, 1, 0.2) },
    { x: tip.x + step, y: Math.min(tip.y, getHeightAt(profile, tip.x + step)) * notchHeight },
  ]);
  return {
    outline: [...edgePoints.map(project), ...baseLine],
    rays: tips.map((tip) => [projectBase(tip), project(tip)]),
    isSpined: true,
    getPoint,
  };
}

export function buildTail(body: Body, tail: NonNullable<FishShape['tail']>): FinGeometry {
  const [kind, length, halfHeight] = tail;
  const profile = TAIL_PROFILES[kind];
  const top = body.getPoint(body.tailX - BASE_OVERLAP, 0.02);
  const bottom = body.getPoint(body.tailX - BASE_OVERLAP, 0.98);
  const centerY = interpolateNumber(top.y, bottom.y, 0.5);
  const getPoint = (x: number, y: number): Point => ({
    x: body.tailX + x * length,
    y: centerY + y * halfHeight,
  });
  const outline = sampleCurve([
    { ...top, isCorner: true },
    ...parsePoints(profile.outline).map(({ x, y, isCorner }) => ({ ...getPoint(x, y), isCorner })),
    { ...bottom, isCorner: true },
  ]);
  return { outline, rays: profile.hasRays ? spreadRays(outline, top, bottom) : [], getPoint };
}

export function buildPectoralFin(
  body: Body,
  fin: NonNullable<FishShape['pectoralFin']>,
): FinGeometry {
  const [kind, length] = fin;
  const profile = PECTORAL_PROFILES[kind];
  const origin = body.getPoint(body.gillX + 1, profile.depth);
  const angle = (profile.angleDegrees * Math.PI) / 180;
  const project = ({ x, y }: Point): Point => ({
    x: origin.x + (x * Math.cos(angle) - y * Math.sin(angle)) * length,
    y: origin.y + (x * Math.sin(angle) + y * Math.cos(angle)) * length,
  });
  const outline = parseCurve(profile.outline).map(project);
  const rays = spreadRays(outline, project({ x: 0, y: -0.07 }), project({ x: 0, y: 0.07 }));
  return { outline, rays: profile.hasRays ? rays : [], getPoint: (x, y) => project({ x, y }) };
}

/** Fans rays out from a short base to the part of `outline` that is far from it. */
function spreadRays(outline: Point[], baseStart: Point, baseEnd: Point): FinGeometry['rays'] {
  const tips = outline.slice(Math.round(outline.length * 0.2), Math.round(outline.length * 0.8));
  return spaceRays(
    tips.map((tip, index) => [interpolatePoint(baseStart, baseEnd, index / tips.length), tip]),
  );
}

/** Resamples `rays` so that their tips are RAY_SPACING apart. */
function spaceRays(rays: FinGeometry['rays']): FinGeometry['rays'] {
  const spacedRays: FinGeometry['rays'] = [];
  let offset = RAY_SPACING / 2;
  rays.forEach(([base, tip], index) => {
    const [nextBase, nextTip] = rays[index + 1] ?? [base, tip];
    const gap = getDistance(tip, nextTip);
    for (; offset < gap; offset += RAY_SPACING) {
      const ratio = offset / gap;
      spacedRays.push([
        interpolatePoint(base, nextBase, ratio),
        interpolatePoint(tip, nextTip, ratio),
      ]);
    }
    offset -= gap;
  });
  return spacedRays;
}

function getHeightAt(profile: Point[], x: number): number {
  const endIndex = profile.findIndex((point, index) => index > 0 && point.x >= x);
  const [start, end] = endIndex < 0 ? profile.slice(-2) : profile.slice(endIndex - 1);
  return interpolateNumber(start.y, end.y, (x - start.x) / (end.x - start.x));
}
