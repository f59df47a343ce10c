import { AreaCurve } from '@/components/charts/AreaCurve';
import { DayChart, type SeriesLabel } from '@/components/charts/DayChart';
import { RangeBand } from '@/components/charts/RangeBand';
import {
  createScale,
  getScaledCurveValue,
  type Plot,
  toPointRuns,
} from '@/components/charts/series';
import { findBestHour } from '@/domain/forecast/forecast';
import { isInRange, type TimeRange } from '@/domain/forecast/solunar';

import { describeBiteChart } from './chartDescriptions';
import { getScoreSamples } from './daySamples';
import type { DayViewProps } from './useDayCursor';

export const WINDOW_COLORS = { major: 'primary', minor: 'chartMinor' } as const;
export const PATTERN_COLOR = 'chartPressure';

const BAND_TOP = 22;
/** Leaves room for a peak's label between the cursor's pill and a score of 100. */
const CURVE_TOP = 42;
const CURVE_BOTTOM = 102;
const PEAK_LABEL_OFFSET = 9;
const TRACK_HEIGHT = 8;
const TRACK_GAP = 3;
/** The lowest possible score is 27. */
const toY = createScale([25, 100], [CURVE_BOTTOM, CURVE_TOP]);

interface BiteChartProps extends DayViewProps {
  /** The hours that match the angler's patterns; marked on a second track. */
  patternRanges?: TimeRange[];
}

/** The hourly score over the day's windows; only the windows where there is no weather. */
export function BiteChart({ forecast, cursor, patternRanges = [] }: BiteChartProps) {
  const { day, currentReading, format, isLoading } = forecast;
  const samples = getScoreSamples(day, currentReading);
  const majorWindows = day.windows.filter(({ kind }) => kind === 'major');
  const minorWindows = day.windows.filter(({ kind }) => kind === 'minor');
  const peakLabels = majorWindows
    .flatMap(
      (window) => findBestHour(day.hours.filter(({ time }) => isInRange(time, window))) ?? [],
    )
    .map(({ time, score }): SeriesLabel => ({
      text: String(score),
      time,
      y: toY(score) - PEAK_LABEL_OFFSET,
      color: 'primary',
      isBold: true,
    }));
  const curveBottom = day.bestHour || isLoading ? CURVE_BOTTOM : BAND_TOP + 16;
  const track = { y: curveBottom + TRACK_GAP, height: TRACK_HEIGHT };
  const patternTrack = { y: track.y + TRACK_HEIGHT + TRACK_GAP, height: TRACK_HEIGHT };
  const lastTrack = patternRanges.length > 0 ? patternTrack : track;

  const renderSeries = (plot: Plot) => (
    <>
      {majorWindows.map((window) => (
        <RangeBand
          key={window.start}
          plot={plot}
          range={window}
          y={BAND_TOP}
          height={curveBottom - BAND_TOP}
          color="primary"
          opacity={0.1}
        />
      ))}
      <AreaCurve
        runs={toPointRuns(samples, plot.toX, toY)}
        baselineY={curveBottom}
        color="primary"
      />
      <RangeBand plot={plot} range={day} color="divider" {...track} />
      {[...minorWindows, ...majorWindows].map((window) => (
        <RangeBand
          key={`${window.kind}${window.start}`}
          plot={plot}
          range={window}
          color={WINDOW_COLORS[window.kind]}
          {...track}
        />
      ))}
      {patternRanges.map((range, index) => (
        <RangeBand key={index} plot={plot} range={range} color={PATTERN_COLOR} {...patternTrack} />
      ))}
    </>
  );

  return (
    <DayChart
      timeline={cursor.timeline}
      plotHeight={lastTrack.y + TRACK_HEIGHT}
      description={describeBiteChart(day, format)}
      cursorLabel={cursor.formatLabel(cursor.reading.score?.toString() ?? null)}
      cursorY={getScaledCurveValue(samples, cursor.reading.time, toY)}
      labels={peakLabels}
    >
      {renderSeries}
    </DayChart>
  );
}
