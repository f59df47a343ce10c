/** The geometry of chart labels, which the cursor must not cover. */
import { clamp } from '@/domain/numbers';

import type { Point } from './curvePath';

export const LABEL_FONT_SIZE = 12;
/** The mean advance of Poppins at LABEL_FONT_SIZE; SVG text cannot be measured before drawing. */
const CHARACTER_WIDTH = 6.6;
const LABEL_MARGIN = 3;

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LineSegment {
  top: number;
  bottom: number;
}

export function estimateTextWidth(text: string): number {
  return text.length * CHARACTER_WIDTH + 2;
}

/** The center nearest to `x` at which an item of `itemWidth` fits in the chart. */
export function fitCenter(x: number, itemWidth: number, chartWidth: number): number {
  return clamp(x, itemWidth / 2, chartWidth - itemWidth / 2);
}

/** The area of `text`, centered on `x` with its baseline at `y`, including a margin. */
export function getLabelBox(text: string, { x, y }: Point, chartWidth: number): Box {
  const width = estimateTextWidth(text);
  const centerX = fitCenter(x, width, chartWidth);
  return {
    left: centerX - width / 2 - LABEL_MARGIN,
    right: centerX + width / 2 + LABEL_MARGIN,
    top: y - LABEL_FONT_SIZE,
    bottom: y + LABEL_MARGIN,
  };
}

export function overlapsCircle(box: Box, { x, y }: Point, radius: number): boolean {
  const distanceX = x - clamp(x, box.left, box.right);
  const distanceY = y - clamp(y, box.top, box.bottom);
  return Math.hypot(distanceX, distanceY) < radius;
}

/** The parts of the vertical `line` at `x` that are outside every box. */
export function splitLine(x: number, line: LineSegment, boxes: Box[]): LineSegment[] {
  const crossedBoxes = boxes
    .filter(({ left, right }) => left <= x && x <= right)
    .sort((first, second) => first.top - second.top);
  const segments: LineSegment[] = [];
  let top = line.top;
  for (const box of crossedBoxes) {
    segments.push({ top, bottom: Math.min(box.top, line.bottom) });
    top = Math.max(top, box.bottom);
  }
  segments.push({ top, bottom: line.bottom });
  return segments.filter((segment) => segment.top < segment.bottom);
}
