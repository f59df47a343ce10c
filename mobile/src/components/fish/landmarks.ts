import type { Feature } from '@/domain/species/decidingMarks';

import type { Body } from './body';
import { getNamedFins, getShapePaths } from './drawing';
import type { FinName } from './fins';
import { getBounds, getDistance, interpolateNumber, type Point } from './geometry';
import { getFlankPoint } from './markings/primitives';
import { FISH_SHAPES } from './shapes';

const FIN_NAMES: Partial<Record<Feature, FinName>> = {
  dorsalFin: 'frontDorsal',
  dorsalSpines: 'frontDorsal',
  frontDorsalFin: 'frontDorsal',
  rearDorsalFin: 'rearDorsal',
  finlets: 'finlets',
  pectoralFin: 'pectoral',
  pelvicFins: 'pelvic',
  lowerFins: 'pelvic',
  analFin: 'anal',
  tail: 'tail',
};

const getMouthPoint = ({ mouth }: Body): Point => mouth[Math.floor(mouth.length / 3)];
const getChinPoint = (body: Body): Point => body.getPoint(body.eye.x - 6, 1);
const getGillPoint = (body: Body): Point => body.getPoint(body.gillX, 0.44);

const BODY_LOCATORS: Partial<Record<Feature, (body: Body) => Point>> = {
  head: (body) => body.getPoint(body.eye.x, 0.15),
  snout: (body) => body.getPoint(interpolateNumber(body.bounds.left, body.eye.x, 0.35), 0.4),
  mouth: getMouthPoint,
  jaw: getMouthPoint,
  teeth: getMouthPoint,
  gums: getMouthPoint,
  tongue: getMouthPoint,
  chin: getChinPoint,
  barbels: getChinPoint,
  throat: (body) => body.getPoint(body.eye.x + 3, 0.92),
  eye: (body) => body.eye,
  cheek: (body) => body.getPoint(interpolateNumber(body.eye.x, body.gillX, 0.25), 0.7),
  gillCover: getGillPoint,
  earFlap: getGillPoint,
  back: (body) => getFlankPoint(body, 0.4, 0.16),
  side: (body) => getFlankPoint(body, 0.62, 0.52),
  wings: (body) => getFlankPoint(body, 0.1, 0.2),
  lateralLine: ({ lateralLine }) => lateralLine[Math.floor(lateralLine.length * 0.45)],
  belly: (body) => getFlankPoint(body, 0.25, 0.85),
  tailBase: (body) => body.getPoint(body.tailX - 10, 0.4),
};

/**
 * Returns where `feature` is on the drawing of a shape, as fractions of its width and height.
 * A feature of the whole fish, such as its color, has no landmark.
 */
export function findLandmark(shapeName: string, feature: Feature): Point | undefined {
  const { body, canvas } = getShapePaths(shapeName);
  const point = BODY_LOCATORS[feature]?.(body) ?? findFinCenter(shapeName, feature);
  if (!point) return undefined;
  const x = (point.x - canvas.left) / canvas.width;
  return {
    x: FISH_SHAPES[shapeName].isMirrored ? 1 - x : x,
    y: (point.y - canvas.top) / (canvas.width / 2),
  };
}

function findFinCenter(shapeName: string, feature: Feature): Point | undefined {
  const finName = FIN_NAMES[feature];
  const fin = finName && getNamedFins(shapeName, finName)[0];
  if (!fin) return undefined;
  const { left, top, right, bottom } = getBounds(fin.outline);
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Positions are in points from the top left corner of the drawing. */
export interface Callout {
  number: number;
  target: Point;
  badge: Point;
}

/** Places a badge at the edge nearest to each landmark, clear of the badges before it. */
export function layOutCallouts(
  landmarks: (Point | undefined)[],
  width: number,
  badgeSize: number,
): Callout[] {
  const height = width / 2;
  const callouts: Callout[] = [];
  const overlapsBadge = (point: Point): boolean =>
    callouts.some(({ badge }) => getDistance(badge, point) <= badgeSize);
  landmarks.forEach((landmark, index) => {
    if (!landmark) return;
    const target = { x: landmark.x * width, y: landmark.y * height };
    const badge = { x: target.x, y: landmark.y < 0.5 ? 0 : height };
    const inwardStep = (landmark.x < 0.5 ? 1 : -1) * (badgeSize / 4);
    while (overlapsBadge(badge)) badge.x += inwardStep;
    callouts.push({ number: index + 1, target, badge });
  });
  return callouts;
}
