export interface Point {
  x: number;
  y: number;
}

export interface ControlPoint extends Point {
  isCorner: boolean;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const SAMPLES_PER_SEGMENT = 6;
/** The cubic Bernstein weights at each sample of a segment, its start excluded. */
const BEZIER_WEIGHTS = createRange(SAMPLES_PER_SEGMENT).map((index) => {
  const t = (index + 1) / SAMPLES_PER_SEGMENT;
  return [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
});

/** Parses `"x,y x,y! x,y"`, where `!` marks a corner. */
export function parsePoints(text: string): ControlPoint[] {
  return text.split(' ').map((token) => {
    const [x, y] = token.split(',').map((value) => parseFloat(value));
    return { x, y, isCorner: token.endsWith('!') };
  });
}

/** Samples a smooth curve that passes through every control point. */
export function sampleCurve(points: ControlPoint[]): Point[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start || (start.isCorner && end.isCorner)) return [{ x: end.x, y: end.y }];
    const startHandle = getHandle(start, end, start.isCorner ? undefined : points[index - 2]);
    const endHandle = getHandle(end, start, end.isCorner ? undefined : points[index + 1]);
    return BEZIER_WEIGHTS.map(([w0, w1, w2, w3]) => ({
      x: w0 * start.x + w1 * startHandle.x + w2 * endHandle.x + w3 * end.x,
      y: w0 * start.y + w1 * startHandle.y + w2 * endHandle.y + w3 * end.y,
    }));
  });
}

/** The Bézier handle at `point` towards `target`, parallel to the line from `opposite`. */
function getHandle(point: Point, target: Point, opposite: Point = point): Point {
  const targetDistance = getDistance(point, target);
  const weight = targetDistance / (targetDistance + getDistance(point, opposite)) / 2.8;
  return {
    x: point.x + (target.x - opposite.x) * weight,
    y: point.y + (target.y - opposite.y) * weight,
  };
}

export function parseCurve(text: string): Point[] {
  return sampleCurve(parsePoints(text));
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns evenly spaced values from `start` to `end` inclusive, about `spacing` apart. */
export function createSteps(start: number, end: number, spacing: number): number[] {
  const intervalCount = Math.max(1, Math.round(Math.abs(end - start) / spacing));
  return createRange(intervalCount + 1).map((index) =>
    interpolateNumber(start, end, index / intervalCount),
  );
}

export function interpolateNumber(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return {
    x: interpolateNumber(start.x, end.x, ratio),
    y: interpolateNumber(start.y, end.y, ratio),
  };
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getBounds(points: Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function formatPathNumber(value: number): string {
  return String(Math.round(value * 10) / 10);
}

export function formatLine(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${formatPathNumber(x)} ${formatPathNumber(y)}`).join(' ')}`;
}

export function formatPolygon(points: Point[]): string {
  return `${formatLine(points)}Z`;
}

export function formatEllipse({ x, y }: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${formatPathNumber(radiusX)} ${formatPathNumber(radiusY)} 0 0 1`;
  const width = 2 * Number(formatPathNumber(radiusX));
  return `${formatLine([{ x: x - radiusX, y }])}${arc} ${width} 0${arc} ${-width} 0Z`;
}
