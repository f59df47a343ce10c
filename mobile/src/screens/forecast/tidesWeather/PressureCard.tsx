import { AreaCurve } from '@/components/charts/AreaCurve';
import { DayChart, type Plot } from '@/components/charts/DayChart';
import { ChartLabel, CurveDot } from '@/components/charts/marks';
import { createScale, getDomain, getValues, toPointRuns } from '@/components/charts/series';
import { Pill } from '@/components/Pill';

import { describePressureChart, sortByValue } from '../chartDescriptions';
import { getHourlySamples } from '../daySamples';
import { describeTendency } from '../pressureTendencies';
import type { DayViewProps } from '../useDayCursor';
import { ChartCard, EmptyChartCard } from './ChartCard';

const PLOT_HEIGHT = 88;
const MIN_SPAN_MB = 4;

export function PressureCard({ forecast: { day, format }, cursor }: DayViewProps) {
  const samples = getHourlySamples(day, 'pressureMb');
  if (getValues(samples).length === 0) return <EmptyChartCard title="Pressure" />;

  const { pressureMb, pressureChangeMb } = cursor.hour;
  const tendency = describeTendency(pressureChangeMb);
  const toY = createScale(getDomain(samples, MIN_SPAN_MB), [PLOT_HEIGHT - 18, 40]);
  const sortedReadings = sortByValue(day.hours, 'pressureMb');
  const extremes = [
    { reading: sortedReadings.at(0), labelOffset: 16 },
    { reading: sortedReadings.at(-1), labelOffset: -7 },
  ];

  function renderSeries({ toX, width, cursorX }: Plot) {
    const runs = toPointRuns(samples, toX, toY);
    return (
      <>
        <AreaCurve runs={runs} baselineY={PLOT_HEIGHT} color="chartPressure" />
        {extremes.map(
          ({ reading, labelOffset }) =>
            reading && (
              <ChartLabel
                key={labelOffset}
                text={format.value('pressure', reading.value)}
                x={toX(reading.hour.time)}
                y={toY(reading.value) + labelOffset}
                chartWidth={width}
              />
            ),
        )}
        <CurveDot runs={runs} x={cursorX} />
      </>
    );
  }

  return (
    <ChartCard
      title="Pressure"
      detail={format.symbol('pressure')}
      accessory={
        tendency && <Pill label={tendency.name} icon={tendency.arrow} tint={tendency.tint} />
      }
    >
      <DayChart
        timeline={cursor.timeline}
        plotHeight={PLOT_HEIGHT}
        description={describePressureChart(day, format)}
        cursorLabel={cursor.formatReading(
          pressureMb === null ? null : format.quantity('pressure', pressureMb),
        )}
      >
        {renderSeries}
      </DayChart>
    </ChartCard>
  );
}
