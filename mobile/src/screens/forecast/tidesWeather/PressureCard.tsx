import { AreaCurve } from '@/components/charts/AreaCurve';
import { DayChart, type SeriesLabel } from '@/components/charts/DayChart';
import {
  createScale,
  getDomain,
  getScaledCurveValue,
  toPointRuns,
} from '@/components/charts/series';
import { Pill } from '@/components/Pill';

import { describePressureChart, sortByValue } from '../chartDescriptions';
import { getHourlySamples } from '../daySamples';
import { describeTendency } from '../pressureTendencies';
import type { DayViewProps } from '../useDayCursor';
import { ChartCard, EmptyChartCard } from './ChartCard';

const PLOT_HEIGHT = 94;
/** Leave room for the labels above the highest value and below the lowest. */
const CURVE_TOP = 43;
const CURVE_BOTTOM = PLOT_HEIGHT - 21;
const MIN_SPAN_MB = 4;

export function PressureCard({ forecast: { period, format }, cursor }: DayViewProps) {
  const sortedValues = sortByValue(period.hours, 'pressureMb');
  if (sortedValues.length === 0) return <EmptyChartCard title="Pressure" />;

  const samples = getHourlySamples(period, 'pressureMb');
  const { time, pressureMb, pressureChangeMb } = cursor.reading;
  const tendency = describeTendency(pressureChangeMb);
  const toY = createScale(getDomain(samples, MIN_SPAN_MB), [CURVE_BOTTOM, CURVE_TOP]);
  const labels = [
    { ...sortedValues[0], offset: 18 },
    { ...sortedValues[sortedValues.length - 1], offset: -9 },
  ].map(({ hour, value, offset }): SeriesLabel => ({
    text: format.formatValue('pressure', value),
    time: hour.time,
    y: toY(value) + offset,
    color: 'text',
  }));

  return (
    <ChartCard
      title="Pressure"
      detail={format.getSymbol('pressure')}
      accessory={
        tendency && <Pill label={tendency.name} icon={tendency.arrow} tint={tendency.tint} />
      }
    >
      <DayChart
        timeline={cursor.timeline}
        plotHeight={PLOT_HEIGHT}
        description={describePressureChart(period, format)}
        cursorLabel={cursor.formatLabel(
          pressureMb === null ? null : format.formatQuantity('pressure', pressureMb),
        )}
        cursorY={getScaledCurveValue(samples, time, toY)}
        labels={labels}
      >
        {({ toX }) => (
          <AreaCurve
            runs={toPointRuns(samples, toX, toY)}
            baselineY={PLOT_HEIGHT}
            color="chartPressure"
          />
        )}
      </DayChart>
    </ChartCard>
  );
}
