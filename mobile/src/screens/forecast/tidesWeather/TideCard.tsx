import { G } from 'react-native-svg';

import { AreaCurve } from '@/components/charts/AreaCurve';
import { getCurveY } from '@/components/charts/curvePath';
import { DayChart, type Plot } from '@/components/charts/DayChart';
import { ChartDot, ChartLabel, CurveDot } from '@/components/charts/marks';
import { RangeBand } from '@/components/charts/RangeBand';
import { createScale, getDomain, getValues, toPointRuns } from '@/components/charts/series';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { findNextTides } from '@/domain/forecast/forecastData';
import { formatDistance } from '@/domain/units/units';

import { describeTideChart } from '../chartDescriptions';
import { getTideSamples } from '../daySamples';
import type { DayViewProps } from '../useDayCursor';
import { ChartCard, EmptyChartCard } from './ChartCard';

export const NO_TIDE_STATION_TEXT = 'No tide data for this spot';
export const MIN_TIDE_SPAN_M = 0.3;

const PLOT_TOP = 22;
const PLOT_HEIGHT = 160;
/** Leaves room for two lines of text above a high and below a low. */
const LABEL_HEIGHT = 38;

export function TideCard({ forecast: { data, day, format }, cursor }: DayViewProps) {
  if (!data?.tideStation) {
    return (
      <Card>
        <DetailRow
          icon="water"
          tint="secondary"
          title={NO_TIDE_STATION_TEXT}
          detail="There is no tide station nearby."
        />
      </Card>
    );
  }
  const samples = getTideSamples(day, data);
  if (getValues(samples).length === 0) return <EmptyChartCard title="Tide" />;

  const { name, distanceKm, datum } = data.tideStation;
  const heightM = getCurveY(toPointRuns(samples, Number, Number), cursor.time);
  const nextTide = findNextTides(data.tideExtremes, cursor.time).at(0);
  const toY = createScale(getDomain(samples, MIN_TIDE_SPAN_M), [
    PLOT_HEIGHT - LABEL_HEIGHT,
    PLOT_TOP + LABEL_HEIGHT,
  ]);

  function renderSeries(plot: Plot) {
    const runs = toPointRuns(samples, plot.toX, toY);
    return (
      <>
        {day.nights.map((night) => (
          <RangeBand
            key={night.start}
            plot={plot}
            range={night}
            y={PLOT_TOP}
            height={PLOT_HEIGHT - PLOT_TOP}
            color="primaryStrong"
            opacity={0.05}
          />
        ))}
        <AreaCurve runs={runs} baselineY={PLOT_HEIGHT} color="chartTide" />
        {day.tides.map((tide) => {
          const [x, y] = [plot.toX(tide.time), toY(tide.heightM)];
          const labelY = tide.type === 'HIGH' ? y - 24 : y + 19;
          const label = { x, chartWidth: plot.width };
          return (
            <G key={tide.time}>
              <ChartDot x={x} y={y} color="chartTide" />
              <ChartLabel {...label} y={labelY} text={format.time(tide.time)} isBold />
              <ChartLabel
                {...label}
                y={labelY + 14}
                text={format.quantity('height', tide.heightM)}
              />
            </G>
          );
        })}
        <CurveDot runs={runs} x={plot.cursorX} />
      </>
    );
  }

  const direction =
    nextTide?.type === 'HIGH'
      ? ({ label: 'Rising', icon: 'arrow-up' } as const)
      : ({ label: 'Falling', icon: 'arrow-down' } as const);
  return (
    <ChartCard
      title="Tide"
      detail={`${format.symbol('height')} above ${datum}`}
      accessory={nextTide && <Pill tint="secondary" {...direction} />}
    >
      <DayChart
        timeline={cursor.timeline}
        plotHeight={PLOT_HEIGHT}
        description={describeTideChart(day, format)}
        cursorLabel={cursor.formatReading(
          heightM === undefined ? null : format.quantity('height', heightM),
        )}
      >
        {renderSeries}
      </DayChart>
      <Text variant="caption">
        {`Station: ${name}, ${formatDistance(distanceKm, format.units)}. Not for navigation.`}
      </Text>
    </ChartCard>
  );
}
