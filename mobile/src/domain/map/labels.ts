/** Lays out the text over the bundled map: towns in view, and directions to those outside it. */
import {
  type CompassPoint,
  type Coordinates,
  getBearingDegrees,
  getCompassPoint,
  getDistanceKm,
} from '../geo/geo';
import type { Place, Places } from '../geo/places';
import { clamp } from '../numbers';
import { formatGridLine, type Graticule } from './graticule';
import { containsCoordinates, projectCoordinates, type WorldRectangle } from './projection';
import { getBounds, getVisibleRectangle, toScreenPoint, type Viewport } from './viewport';

const MAX_TOWN_LABEL_COUNT = 14;
const CANDIDATE_COUNT = 100;
/** With fewer towns in view, the nearest ones outside it make up this number. */
const MIN_TOWN_COUNT = 3;
const NEAREST_CANDIDATE_COUNT = 6;
/** Half the side, in world units, of each square that is searched for the nearest towns. */
const SEARCH_RADII = [0.0002, 0.0008, 0.003, 0.012, 0.05];

const LABEL_HEIGHT = 18;
/** An upper estimate of the mean advance of Poppins at 12 points. */
const CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 12;
/** The margin that a town's label keeps free of other towns. */
const TOWN_MARGIN = { x: 20, y: 24 };
/** Vertical offsets to try when a pin covers a town's position, in points. */
const LABEL_SHIFTS = [0, 20, -20, 40, -40, 60, -60];
const PIN_SIZE = { width: 56, height: 96 };
const DIRECTION_HEIGHT = 28;
/** Room for the arrow and the distance. */
const DIRECTION_EXTRA_WIDTH = 76;

/** In screen points; `x` and `y` are the center. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** In screen points: the edges of the map that controls cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface TextLabel extends Box {
  text: string;
}

export interface DirectionLabel extends TextLabel {
  distanceKm: number;
  bearingDegrees: number;
  compassPoint: CompassPoint;
}

function getTextWidth(text: string): number {
  return Math.ceil(text.length * CHARACTER_WIDTH) + LABEL_PADDING;
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

function isFree(box: Box, obstacles: Box[]): boolean {
  return !obstacles.some((obstacle) => hasOverlap(box, obstacle));
}

function isInsideInsets({ x, y, width, height }: Box, viewport: Viewport, insets: Insets): boolean {
  return (
    x - width / 2 >= insets.left &&
    x + width / 2 <= viewport.width - insets.right &&
    y - height / 2 >= insets.top &&
    y + height / 2 <= viewport.height - insets.bottom
  );
}

export function createPinBox(viewport: Viewport, coordinates: Coordinates): Box {
  return { ...toScreenPoint(viewport, coordinates), ...PIN_SIZE };
}

/** The most populous towns in view, except those in `holes`, where the tiles have their own. */
export function placeTownLabels(
  places: Places,
  viewport: Viewport,
  insets: Insets,
  pinBoxes: Box[],
  holes: WorldRectangle[],
): TextLabel[] {
  const labels: TextLabel[] = [];
  const reservedBoxes: Box[] = [];
  for (const town of places.findInBounds(
    getBounds(getVisibleRectangle(viewport)),
    CANDIDATE_COUNT,
  )) {
    const { x, y } = toScreenPoint(viewport, town);
    const size = { width: getTextWidth(town.name), height: LABEL_HEIGHT };
    if (!isInsideInsets({ x, y, ...size }, viewport, insets)) continue;
    if (containsCoordinates(holes, town) || !isFree({ x, y, ...size }, reservedBoxes)) continue;
    const box = LABEL_SHIFTS.map((shift) => ({ x, y: y + shift, ...size })).find((shiftedBox) =>
      isFree(shiftedBox, [...pinBoxes, ...reservedBoxes]),
    );
    if (!box) continue;
    labels.push({ ...box, text: town.name });
    reservedBoxes.push({
      ...box,
      width: box.width + 2 * TOWN_MARGIN.x,
      height: box.height + 2 * TOWN_MARGIN.y,
    });
    if (labels.length === MAX_TOWN_LABEL_COUNT) break;
  }
  return labels;
}

/** Nearest first. Fewer than `count` only in the open ocean. */
function findNearestTowns(places: Places, position: Coordinates, count: number): Place[] {
  const { x, y } = projectCoordinates(position);
  let towns: Place[] = [];
  for (const radius of SEARCH_RADII) {
    const square = { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
    towns = places.findInBounds(getBounds(square), CANDIDATE_COUNT);
    if (towns.length >= count) break;
  }
  return towns
    .sort((first, second) => getDistanceKm(position, first) - getDistanceKm(position, second))
    .slice(0, count);
}

/** The label lies on the line from the center to `town`, as near to it as the insets allow. */
function createDirectionLabel(town: Place, viewport: Viewport, insets: Insets): DirectionLabel {
  const width = getTextWidth(town.name) + DIRECTION_EXTRA_WIDTH;
  const target = toScreenPoint(viewport, town);
  const [centerX, centerY] = [viewport.width / 2, viewport.height / 2];
  const [dx, dy] = [target.x - centerX, target.y - centerY];
  const fraction = Math.min(1, centerX / Math.abs(dx), centerY / Math.abs(dy));
  const bearingDegrees = getBearingDegrees(viewport.center, town);
  return {
    text: town.name,
    x: clamp(
      centerX + dx * fraction,
      insets.left + width / 2,
      viewport.width - insets.right - width / 2,
    ),
    y: clamp(
      centerY + dy * fraction,
      insets.top + DIRECTION_HEIGHT / 2,
      viewport.height - insets.bottom - DIRECTION_HEIGHT / 2,
    ),
    width,
    height: DIRECTION_HEIGHT,
    distanceKm: getDistanceKm(viewport.center, town),
    bearingDegrees,
    compassPoint: getCompassPoint(bearingDegrees),
  };
}

export function placeDirectionLabels(
  places: Places,
  viewport: Viewport,
  insets: Insets,
  townLabels: TextLabel[],
  pinBoxes: Box[],
): DirectionLabel[] {
  const labels: DirectionLabel[] = [];
  for (const town of findNearestTowns(places, viewport.center, NEAREST_CANDIDATE_COUNT)) {
    if (townLabels.length + labels.length >= MIN_TOWN_COUNT) break;
    if (townLabels.some(({ text }) => text === town.name)) continue;
    const label = createDirectionLabel(town, viewport, insets);
    if (isFree(label, [...pinBoxes, ...townLabels, ...labels])) labels.push(label);
  }
  return labels;
}

/** Latitudes along the left edge of the free area, and longitudes along its bottom edge. */
export function placeGridLabels(
  { interval, latitudes, longitudes }: Graticule,
  viewport: Viewport,
  insets: Insets,
  obstacles: Box[],
): TextLabel[] {
  const bottom = viewport.height - insets.bottom;
  const latitudeLabels = latitudes.map((lat) => {
    const text = formatGridLine('lat', lat, interval);
    const width = getTextWidth(text);
    const { y } = toScreenPoint(viewport, { lat, lon: viewport.center.lon });
    return {
      text,
      width,
      height: LABEL_HEIGHT,
      x: insets.left + width / 2,
      y: y - LABEL_HEIGHT / 2,
    };
  });
  const longitudeLabels = longitudes.map((lon) => {
    const text = formatGridLine('lon', lon, interval);
    const width = getTextWidth(text);
    const { x } = toScreenPoint(viewport, { lat: viewport.center.lat, lon });
    return { text, width, height: LABEL_HEIGHT, x: x + width / 2, y: bottom - LABEL_HEIGHT / 2 };
  });
  const labels: TextLabel[] = [];
  for (const label of [...longitudeLabels, ...latitudeLabels]) {
    if (isInsideInsets(label, viewport, insets) && isFree(label, [...obstacles, ...labels]))
      labels.push(label);
  }
  return labels;
}
