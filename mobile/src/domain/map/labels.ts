import type { Coordinates } from '../geo/geo';
import type { Place, Places } from '../geo/places';
import { getWorldSize, projectCoordinates, unprojectPoint } from './projection';
import { getBounds, type RenderArea } from './viewport';

const MAX_LABEL_COUNT = 30;
export const LABEL_HEIGHT = 18;

const CANDIDATE_COUNT = 150;
/** A generous mean advance of Poppins at 12 points. */
const CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 12;
const LABEL_GAP = 20;
/** The box around a pin or cluster, which a label must not touch. */
const OBSTACLE_WIDTH = 44;
const OBSTACLE_HEIGHT = 96;
/** Vertical offsets to try, in points. */
const LABEL_SHIFTS = [0, 20, -20, 40, -40, 60, -60];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getLabelWidth(name: string): number {
  return Math.ceil(name.length * CHARACTER_WIDTH) + LABEL_PADDING;
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

/**
 * The most populous places of the area whose labels touch neither each other nor an obstacle. A
 * label that an obstacle covers is moved above or below it, and has those coordinates.
 */
export function selectLabels(places: Places, area: RenderArea, obstacles: Coordinates[]): Place[] {
  const worldSize = getWorldSize(area.zoomLevel);
  function createBox(coordinates: Coordinates, width: number, height: number): Box {
    const { x, y } = projectCoordinates(coordinates);
    return { x: x * worldSize, y: y * worldSize, width, height };
  }

  const obstacleBoxes = obstacles.map((position) =>
    createBox(position, OBSTACLE_WIDTH, OBSTACLE_HEIGHT),
  );
  const labelBoxes: Box[] = [];
  const isFree = (box: Box, others: Box[]) => !others.some((other) => hasOverlap(box, other));
  const labels: Place[] = [];
  for (const place of places.findInBounds(getBounds(area), CANDIDATE_COUNT)) {
    const exactBox = createBox(place, getLabelWidth(place.name), LABEL_HEIGHT);
    if (!isFree(exactBox, labelBoxes)) continue;
    const box = LABEL_SHIFTS.map((shift) => ({ ...exactBox, y: exactBox.y + shift })).find(
      (shifted) => isFree(shifted, obstacleBoxes) && isFree(shifted, labelBoxes),
    );
    if (!box) continue;
    labelBoxes.push({
      ...box,
      width: box.width + 2 * LABEL_GAP,
      height: box.height + 3 * LABEL_GAP,
    });
    const position = unprojectPoint({ x: box.x / worldSize, y: box.y / worldSize });
    if (labels.push({ ...place, ...position }) === MAX_LABEL_COUNT) break;
  }
  return labels;
}
