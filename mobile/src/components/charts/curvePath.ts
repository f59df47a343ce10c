/** Monotone cubic curves, which never overshoot a sample. Points are in ascending `x`. */
export interface Point {
  x: number;
  y: number;
}

function getSlope(from: Point, to: Point): number {
  return (to.y - from.y) / (to.x - from.x);
}

/** The harmonic mean of the neighbouring slopes, and flat at a peak (Fritsch and Butland). */
function getTangent(points: Point[], index: number): number {
  if (index === 0) return getSlope(points[0], points[1]);
  const before = getSlope(points[index - 1], points[index]);
  if (index === points.length - 1) return before;
  const after = getSlope(points[index], points[index + 1]);
  return before * after <= 0 ? 0 : (2 * before * after) / (before + after);
}

/** The control points and end of the Bézier segment that ends at `points[index]`. */
function getSegment(points: Point[], index: number): Point[] {
  const [from, to] = [points[index - 1], points[index]];
  const step = (to.x - from.x) / 3;
  return [
    { x: from.x + step, y: from.y + step * getTangent(points, index - 1) },
    { x: to.x - step, y: to.y - step * getTangent(points, index) },
    to,
  ];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(points: Point[]): string {
  return points
    .map((point, index) =>
      index === 0
        ? `M${formatPoint(point)}`
        : `C${getSegment(points, index).map(formatPoint).join(' ')}`,
    )
    .join('');
}

export function createAreaPath(points: Point[], baselineY: number): string {
  return `${createLinePath(points)}V${baselineY}H${points[0].x}Z`;
}

/** The `y` at `x` of a curve made of `runs`; undefined in a gap between them. */
export function getCurveY(runs: Point[][], x: number): number | undefined {
  const points = runs.find((run) => run[0].x <= x && x <= run[run.length - 1].x);
  if (!points) return undefined;
  const index = points.findIndex((point) => point.x >= x);
  if (index === 0) return points[0].y;
  const from = points[index - 1];
  const [first, second, to] = getSegment(points, index);
  const t = (x - from.x) / (to.x - from.x);
  const u = 1 - t;
  return u ** 3 * from.y + 3 * u * u * t * first.y + 3 * u * t * t * second.y + t ** 3 * to.y;
}
