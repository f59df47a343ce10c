import { Rect } from 'react-native-svg';

import { DayChart, type Plot } from '@/components/charts/DayChart';
import { ChartLabel } from '@/components/charts/marks';
import { createScale } from '@/components/charts/series';
import { Pill } from '@/components/Pill';
import { type ForecastHour, getRemainingHours } from '@/domain/forecast/forecast';
import { HOUR_MS } from '@/domain/time/dateTime';
import { useColors } from '@/hooks/useTheme';

import { describeRainChart, sortByValue } from '../chartDescriptions';
import type { DayViewProps } from '../useDayCursor';
import type { Forecast } from '../useForecast';
import { ChartCard, EmptyChartCard } from './ChartCard';

const PLOT_HEIGHT = 68;
const MAX_BAR_HEIGHT = 30;
const DRY_BAR_HEIGHT = 3;
const BAR_GAP = 4;
/** Less than this in an hour is a trace. */
const MIN_RAIN_MM = 0.1;
/** Keeps drizzle from looking like a downpour. */
const MIN_SCALE_MM = 2;

function isWet({ precipitationMm }: ForecastHour): boolean {
  return precipitationMm !== null && precipitationMm >= MIN_RAIN_MM;
}

function RainOutlook({ forecast: { day, now, format } }: { forecast: Forecast }) {
  const remainingHours = getRemainingHours(day, now);
  const nextWetHour = remainingHours.find(isWet);
  if (nextWetHour) {
    const label =
      nextWetHour.time <= now ? 'Rain now' : `Rain from ${format.hour(nextWetHour.time)}`;
    return <Pill label={label} icon="rainy" tint="primary" />;
  }
  if (remainingHours.some((hour) => hour.precipitationMm === null)) return null;
  return <Pill label="Staying dry" icon="checkmark" />;
}

export function RainCard({ forecast, cursor }: DayViewProps) {
  const colors = useColors();
  const { day, format } = forecast;
  const readings = sortByValue(day.hours, 'precipitationMm');
  const wettest = readings.at(-1);
  if (!wettest) return <EmptyChartCard title="Rain" />;

  const { precipitationMm } = cursor.hour;
  const toHeight = createScale(
    [0, Math.max(MIN_SCALE_MM, wettest.value)],
    [DRY_BAR_HEIGHT, MAX_BAR_HEIGHT],
  );

  const renderSeries = ({ toX, width }: Plot) => (
    <>
      {readings.map(({ hour, value }) => (
        <Rect
          key={hour.time}
          x={toX(hour.time) + BAR_GAP / 2}
          y={PLOT_HEIGHT - toHeight(value)}
          width={toX(hour.time + HOUR_MS) - toX(hour.time) - BAR_GAP}
          height={toHeight(value)}
          rx={2}
          fill={isWet(hour) ? colors.chartMinor : colors.border}
        />
      ))}
      {isWet(wettest.hour) && (
        <ChartLabel
          text={format.value('precipitation', wettest.value)}
          x={toX(wettest.hour.time + HOUR_MS / 2)}
          y={PLOT_HEIGHT - toHeight(wettest.value) - 4}
          chartWidth={width}
          isBold
        />
      )}
    </>
  );

  return (
    <ChartCard
      title="Rain"
      detail={`${format.symbol('precipitation')} per hour`}
      accessory={<RainOutlook forecast={forecast} />}
    >
      <DayChart
        timeline={cursor.timeline}
        plotHeight={PLOT_HEIGHT}
        description={describeRainChart(day.hours.filter(isWet), format)}
        cursorLabel={cursor.formatReading(
          precipitationMm === null ? null : format.quantity('precipitation', precipitationMm),
        )}
      >
        {renderSeries}
      </DayChart>
    </ChartCard>
  );
}
