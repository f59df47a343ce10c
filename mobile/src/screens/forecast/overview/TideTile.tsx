import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AreaCurve } from '@/components/charts/AreaCurve';
import { ChartDot } from '@/components/charts/marks';
import {
  createScale,
  getDomain,
  getScaledCurveValue,
  toPointRuns,
} from '@/components/charts/series';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Text } from '@/components/Text';
import type { TideHeight } from '@/domain/forecast/forecastData';
import { isInRange } from '@/domain/forecast/solunar';
import { findNextTides } from '@/domain/forecast/tides';
import { HOUR_MS } from '@/domain/time/dateTime';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import { TIDE_NAMES } from '../chartDescriptions';
import { MIN_TIDE_SPAN_M, NO_TIDE_STATION_TEXT } from '../tidesWeather/TideCard';
import type { DayViewProps } from '../useDayCursor';
import { useOpenTidesWeather } from './useOpenTidesWeather';

const SPARKLINE = { width: 60, height: 36, inset: 6 };

function TideSparkline({ heights, time }: { heights: TideHeight[]; time: number }) {
  const { width, height, inset } = SPARKLINE;
  const range = { start: time - 3 * HOUR_MS, end: time + 14 * HOUR_MS };
  const samples = heights
    .filter((sample) => isInRange(sample.time, range))
    .map((sample) => ({ time: sample.time, value: sample.heightM }));
  const toX = createScale([range.start, range.end], [0, width]);
  const toY = createScale(getDomain(samples, MIN_TIDE_SPAN_M), [height - inset, inset]);
  const cursorY = getScaledCurveValue(samples, time, toY);
  return (
    <Svg width={width} height={height}>
      <AreaCurve runs={toPointRuns(samples, toX, toY)} baselineY={height} color="chartTide" />
      {cursorY !== undefined && <ChartDot x={toX(time)} y={cursorY} color="textStrong" />}
    </Svg>
  );
}

/** The next two tides after the cursor. Opens Tides & Weather. */
export function TideTile({ forecast: { data, day, format }, cursor }: DayViewProps) {
  const openTidesWeather = useOpenTidesWeather(cursor);
  const isCompact = useIsNarrowScreen();
  if (!data) return null;

  const nextTides = findNextTides(data.tideExtremes, cursor.reading.time).map((tide) => ({
    name: isInRange(tide.time, day)
      ? TIDE_NAMES[tide.type]
      : `${TIDE_NAMES[tide.type]}, ${format.formatShortWeekday(tide.time)}`,
    time: format.formatTime(tide.time),
    height: format.formatQuantity('height', tide.heightM),
  }));
  if (nextTides.length === 0) {
    return (
      <Card className="px-3 py-1.5">
        <DetailRow
          icon="water"
          tint="secondary"
          title="Tides & Weather"
          detail={data.tideStation ? 'Hour by hour' : NO_TIDE_STATION_TEXT}
          onPress={openTidesWeather}
        />
      </Card>
    );
  }

  const summaries = nextTides.map(({ name, time, height }) => `${name} at ${time}, ${height}`);
  return (
    <Card
      label={['Tides & Weather', ...summaries].join('. ')}
      onPress={openTidesWeather}
      className="flex-row items-center gap-3 px-3 py-2"
    >
      {!isCompact && <TideSparkline heights={data.tideHeights} time={cursor.reading.time} />}
      <View className="flex-1 flex-row flex-wrap gap-x-2 gap-y-1">
        {nextTides.map(({ name, time, height }) => (
          <View key={`${name}${time}`} className="grow">
            <Text variant="caption">{name}</Text>
            <View className="flex-row items-baseline gap-1">
              <Text variant="rowTitle">{time}</Text>
              <Text variant="caption">{height}</Text>
            </View>
          </View>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color="iconMuted" />
    </Card>
  );
}
