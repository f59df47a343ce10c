import { AreaCurve } from '@/components/charts/AreaCurve';
import { DayChart, type Plot } from '@/components/charts/DayChart';
import { ChartLabel, CurveDot } from '@/components/charts/marks';
import { RangeBand } from '@/components/charts/RangeBand';
import { createScale, toPointRuns } from '@/components/charts/series';
import { findBestHour } from '@/domain/forecast/forecast';
import { isInRange } from '@/domain/forecast/solunar';

import { describeBiteChart } from './chartDescriptions';
import { getHourlySamples } from './daySamples';
import type { DayViewProps } from './useDayCursor';

export const WINDOW_COLORS = { major: 'primary', minor: 'chartMinor' } as const;

const BAND_TOP = 22;
const CURVE_BOTTOM = 94;
const TRACK_HEIGHT = 8;
const TRACK_GAP = 3;
/** The lowest possible score is 27. */
const toY = createScale([20, 100], [CURVE_BOTTOM, BAND_TOP]);
/** A peak's label gives way to the cursor's pill within this distance. */
const PILL_CLEARANCE = 52;

/** The hourly score over the day's windows; only the windows where there is no weather. */
export function BiteChart({ forecast: { day, format, isLoading }, cursor }: DayViewProps) {
  const majorWindows = day.windows.filter(({ kind }) => kind === 'major');
  const minorWindows = day.windows.filter(({ kind }) => kind === 'minor');
  const peaks = majorWindows.flatMap(
    (window) => findBestHour(day.hours.filter(({ time }) => isInRange(time, window))) ?? [],
  );
  const curveBottom = day.bestHour || isLoading ? CURVE_BOTTOM : BAND_TOP + 16;
  const track = { y: curveBottom + TRACK_GAP, height: TRACK_HEIGHT };

  function renderSeries(plot: Plot) {
    const runs = toPointRuns(getHourlySamples(day, 'score'), plot.toX, toY);
    return (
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
        <AreaCurve runs={runs} baselineY={curveBottom} color="primary" />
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
        {peaks
          .filter(({ time }) => Math.abs(plot.toX(time) - plot.cursorX) > PILL_CLEARANCE)
          .map(({ time, score }) => (
            <ChartLabel
              key={time}
              text={String(score)}
              x={plot.toX(time)}
              y={BAND_TOP - 6}
              chartWidth={plot.width}
              color="primary"
              isBold
            />
          ))}
        <CurveDot runs={runs} x={plot.cursorX} />
      </>
    );
  }

  return (
    <DayChart
      timeline={cursor.timeline}
      plotHeight={track.y + TRACK_HEIGHT}
      description={describeBiteChart(day, format)}
      cursorLabel={cursor.formatReading(cursor.hour.score?.toString() ?? null)}
    >
      {renderSeries}
    </DayChart>
  );
}
