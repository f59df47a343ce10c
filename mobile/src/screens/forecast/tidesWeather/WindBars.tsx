import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/marks';
import { createScale } from '@/components/charts/series';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { WindArrow } from '@/components/charts/WindArrow';
import type { ColorName } from '@/constants/colors';
import { findHour, type Reading } from '@/domain/forecast/forecast';
import { clamp } from '@/domain/numbers';
import { useColors } from '@/hooks/useTheme';

import { describeWind } from '../chartDescriptions';
import type { DayViewProps } from '../useDayCursor';

const MIN_COLUMN_WIDTH = 40;
const BAR_WIDTH = 26;
const BAR_TOP = 18;
const BAR_BOTTOM = 82;
/** A bar is at least tall enough for the number inside it. */
const MIN_BAR_HEIGHT = 18;
const HEIGHT = 122;

/** Speed, gusts and direction for as many hours from the cursor as fit. */
export function WindBars({ forecast, cursor, maxKph }: DayViewProps & { maxKph: number }) {
  const colors = useColors();
  const { period, now, format } = forecast;
  const { width, onLayout } = useChartWidth();
  const columnCount = Math.floor(width / MIN_COLUMN_WIDTH);
  const firstIndex = clamp(
    period.hours.indexOf(cursor.hour),
    0,
    Math.max(0, period.hours.length - columnCount),
  );
  const currentHour = findHour(period, now);
  const hours = period.hours
    .slice(firstIndex, firstIndex + columnCount)
    .map((hour) => (hour === currentHour && cursor.isNow ? cursor.reading : hour));
  const toY = createScale([0, maxKph], [BAR_BOTTOM - MIN_BAR_HEIGHT, BAR_TOP]);

  function formatColumnName(hour: Reading): string {
    return hour === forecast.currentReading
      ? 'Now'
      : format.formatHour(hour.time).replace(/:00| /, '');
  }

  function renderBar(speedKph: number | null, color: ColorName, labelOffset: number) {
    if (speedKph === null) return null;
    const y = toY(speedKph);
    const isLabelInside = labelOffset > 0;
    return (
      <>
        <Rect
          x={-BAR_WIDTH / 2}
          y={y}
          width={BAR_WIDTH}
          height={BAR_BOTTOM - y}
          rx={7}
          fill={colors[color]}
        />
        <ChartLabel
          text={format.formatValue('speed', speedKph)}
          x={0}
          y={isLabelInside ? BAR_BOTTOM - labelOffset : y + labelOffset}
          color={isLabelInside ? 'onPrimary' : 'textMuted'}
          isBold={isLabelInside}
        />
      </>
    );
  }

  const description = hours.map((hour) => {
    const gusts =
      hour.gustKph === null ? '' : `, gusts ${format.formatValue('speed', hour.gustKph)}`;
    return `${format.formatHour(hour.time)}: ${describeWind(hour, format) ?? 'no data'}${gusts}`;
  });

  return (
    <View accessible role="img" aria-label={description.join('. ')} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        {hours.map((hour, index) => (
          <G key={hour.time} transform={`translate(${((index + 0.5) * width) / hours.length} 0)`}>
            {(hour.gustKph ?? 0) > (hour.windKph ?? 0) && renderBar(hour.gustKph, 'chartGust', -5)}
            {renderBar(hour.windKph, 'primary', 5)}
            {hour.windDirDeg !== null && (
              <WindArrow
                x={0}
                y={BAR_BOTTOM + 13}
                windDirDeg={hour.windDirDeg}
                color="primaryStrong"
              />
            )}
            <ChartLabel
              text={formatColumnName(hour)}
              x={0}
              y={HEIGHT - 4}
              isBold={hour === cursor.reading}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
