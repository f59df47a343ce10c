import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AreaCurve } from '@/components/charts/AreaCurve';
import { DayChart, type SeriesLabel } from '@/components/charts/DayChart';
import { ChartDot } from '@/components/charts/marks';
import { RangeBand } from '@/components/charts/RangeBand';
import {
  createScale,
  getCurveValue,
  getDomain,
  getValues,
  type Plot,
  toPointRuns,
} from '@/components/charts/series';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { TideStation } from '@/domain/forecast/forecastData';
import { getMidpoint } from '@/domain/forecast/solunar';
import { findRangePhase, findTideDirection } from '@/domain/forecast/tides';

import { describeTideChart } from '../chartDescriptions';
import { getTideSamples } from '../daySamples';
import type { DayViewProps } from '../useDayCursor';
import type { Forecast } from '../useForecast';
import { ChartCard, EmptyChartCard } from './ChartCard';
import { TideStationSheet } from './TideStationSheet';

export const NO_TIDE_STATION_TEXT = 'No tide data for this spot';
export const MIN_TIDE_SPAN_M = 0.3;

const PLOT_TOP = 22;
const PLOT_HEIGHT = 160;
/** Leaves room for two lines of text above a high and below a low. */
const LABEL_HEIGHT = 38;
const LABEL_OFFSETS = { HIGH: -24, LOW: 19 };
const LINE_HEIGHT = 14;

const DIRECTION_PILLS = {
  rising: { label: 'Rising', icon: 'arrow-up' },
  falling: { label: 'Falling', icon: 'arrow-down' },
} as const;
const RANGE_PHASE_PILLS = {
  spring: { label: 'Spring tides', icon: 'chevron-expand', tint: 'tertiary' },
  neap: { label: 'Neap tides', icon: 'chevron-collapse', tint: 'tertiary' },
  towardSpring: { label: 'Building to springs', icon: 'trending-up', tint: 'neutral' },
  towardNeap: { label: 'Easing to neaps', icon: 'trending-down', tint: 'neutral' },
} as const;

interface StationProps {
  forecast: Forecast;
  onChooseStation: () => void;
}

function NoStationCard({ forecast: { data, format }, onChooseStation }: StationProps) {
  const nearest = data?.nearbyStations.at(0);
  const detail = nearest
    ? `The nearest station is ${nearest.name}, ${format.formatDistance(nearest.distanceKm)} away.`
    : 'There is no tide station nearby.';
  return (
    <Card>
      <DetailRow icon="water" tint="secondary" title={NO_TIDE_STATION_TEXT} detail={detail} />
      {nearest && (
        <Button label="Choose a station" variant="tinted" isCompact onPress={onChooseStation} />
      )}
    </Card>
  );
}

function StationRow({
  forecast,
  station,
  onChooseStation,
}: StationProps & { station: TideStation }) {
  const distanceText = forecast.format.formatDistance(station.distanceKm);
  // A no-break space keeps the number and its unit on one line.
  const stationText = `${station.name}, ${distanceText.replace(' ', '\u00A0')}`;
  return (
    <Pressable
      role="button"
      aria-label={`Station ${stationText}, not for navigation, change station`}
      onPress={onChooseStation}
      className="min-h-11 flex-row items-center gap-3 border-t border-divider pt-2 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="label">{`Station: ${stationText}`}</Text>
        <Text variant="caption">{`Heights above ${station.datum}. Not for navigation.`}</Text>
      </View>
      <Text variant="link">Change</Text>
    </Pressable>
  );
}

function TideChartCard({ forecast, cursor, onChooseStation }: DayViewProps & StationProps) {
  const { data, day, period, format } = forecast;
  if (!data?.tideStation)
    return <NoStationCard forecast={forecast} onChooseStation={onChooseStation} />;
  const samples = getTideSamples(period, data);
  if (getValues(samples).length === 0) return <EmptyChartCard title="Tide" />;

  const heightM = getCurveValue(samples, cursor.reading.time);
  const direction = findTideDirection(data.tideExtremes, cursor.reading.time);
  const rangePhase = findRangePhase(data.rangePeaks, getMidpoint(day));
  const toY = createScale(getDomain(samples, MIN_TIDE_SPAN_M), [
    PLOT_HEIGHT - LABEL_HEIGHT,
    PLOT_TOP + LABEL_HEIGHT,
  ]);
  const labels = period.tides.flatMap((tide): SeriesLabel[] => {
    const { time } = tide;
    const y = toY(tide.heightM) + LABEL_OFFSETS[tide.type];
    return [
      { time, y, text: format.formatTime(time), isBold: true },
      {
        time,
        y: y + LINE_HEIGHT,
        text: format.formatQuantity('height', tide.heightM),
        color: 'text',
      },
    ];
  });

  const renderSeries = (plot: Plot) => (
    <>
      {period.nights.map((night) => (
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
      <AreaCurve
        runs={toPointRuns(samples, plot.toX, toY)}
        baselineY={PLOT_HEIGHT}
        color="chartTide"
      />
      {period.tides.map((tide) => (
        <ChartDot key={tide.time} x={plot.toX(tide.time)} y={toY(tide.heightM)} color="chartTide" />
      ))}
    </>
  );

  return (
    <ChartCard
      title="Tide"
      accessory={direction && <Pill tint="secondary" {...DIRECTION_PILLS[direction]} />}
    >
      <DayChart
        timeline={cursor.timeline}
        plotHeight={PLOT_HEIGHT}
        description={describeTideChart(period, format)}
        cursorLabel={cursor.formatLabel(
          heightM === undefined ? null : format.formatQuantity('height', heightM),
        )}
        cursorY={heightM === undefined ? undefined : toY(heightM)}
        labels={labels}
      >
        {renderSeries}
      </DayChart>
      {rangePhase && (
        <View className="flex-row">
          <Pill {...RANGE_PHASE_PILLS[rangePhase]} />
        </View>
      )}
      <StationRow
        forecast={forecast}
        station={data.tideStation}
        onChooseStation={onChooseStation}
      />
    </ChartCard>
  );
}

export function TideCard(props: DayViewProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TideChartCard {...props} onChooseStation={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TideStationSheet forecast={props.forecast} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
