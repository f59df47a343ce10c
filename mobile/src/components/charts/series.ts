import { getCurveY, type Point } from './curvePath';

export interface Sample {
  time: number;
  /** Null leaves a gap in the curve. */
  value: number | null;
}

export type Scale = (value: number) => number;

/** The horizontal geometry of a chart. */
export interface Plot {
  toX: Scale;
  width: number;
}

export function createScale(domain: [number, number], range: [number, number]): Scale {
  return (value) =>
    range[0] + ((value - domain[0]) / (domain[1] - domain[0])) * (range[1] - range[0]);
}

export function getValues(samples: Sample[]): number[] {
  return samples.flatMap(({ value }) => (value === null ? [] : [value]));
}

/** The range of the values, widened to `minSpan` so that noise does not fill the chart. */
export function getDomain(samples: Sample[], minSpan: number): [number, number] {
  const values = getValues(samples);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** One list of points for each run of samples without a gap. */
export function toPointRuns(samples: Sample[], toX: Scale, toY: Scale): Point[][] {
  const runs: Point[][] = [[]];
  for (const { time, value } of samples) {
    if (value === null) runs.push([]);
    else runs[runs.length - 1].push({ x: toX(time), y: toY(value) });
  }
  return runs.filter((run) => run.length > 0);
}

/** The value of the curve through `samples` at `time`; undefined in a gap. */
export function getCurveValue(samples: Sample[], time: number): number | undefined {
  const identity: Scale = (value) => value;
  return getCurveY(toPointRuns(samples, identity, identity), time);
}

/** The y of the curve through `samples` at `time`; undefined in a gap. */
export function getScaledCurveValue(samples: Sample[], time: number, toY: Scale) {
  const value = getCurveValue(samples, time);
  return value === undefined ? undefined : toY(value);
}
