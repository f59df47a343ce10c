import { Rect } from 'react-native-svg';

import { DayChart } from '@/components/charts/DayChart';
import { createScale, type Plot } from '@/components/charts/series';
import { Pill } from '@/components/Pill';
import { getRemainingHours, isWet } from '@/domain/forecast/forecast';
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
/** The smallest upper bound of the scale, so that light rain draws short bars. */
const MIN_SCALE_MM = 2;

function RainOutlook({ forecast: { period, now, format } }: { forecast: Forecast }) {
  const remainingHours = getRemainingHours(period, now);
  const nextWetHour = remainingHours.find(isWet);
  if (nextWetHour) {
    const label =
      nextWetHour.time <= now ? 'Rain now' : `Rain from ${format.formatHour(nextWetHour.time)}`;
    return <Pill label={label} icon="rainy" tint="primary" />;
  }
  if (remainingHours.some((hour) => hour.precipitationMm === null)) return null;
  return <Pill label="Staying dry" icon="checkmark" />;
}

export function RainCard({ forecast, cursor }: DayViewProps) {
  const colors = useColors();
  const { period, format } = forecast;
  const sortedValues = sortByValue(period.hours, 'precipitationMm');
  const wettest = sortedValues.at(-1);
  if (!wettest) return <EmptyChartCard title="Rain" />;

  // Rain is an hourly total, so the cursor shows the value of its bar, also for "Now".
  const { precipitationMm } = cursor.hour;
  const cursorText =
    precipitationMm === null ? null : format.formatRain(isWet(cursor.hour) ? precipitationMm : 0);
  const toHeight = createScale(
    [0, Math.max(MIN_SCALE_MM, wettest.value)],
    [DRY_BAR_HEIGHT, MAX_BAR_HEIGHT],
  );
  const wettestLabel = {
    text: format.formatRainValue(wettest.value),
    time: wettest.hour.time + HOUR_MS / 2,
    y: PLOT_HEIGHT - toHeight(wettest.value) - 4,
    isBold: true,
  };

  const renderSeries = ({ toX }: Plot) =>
    sortedValues.map(({ hour, value }) => (
      <Rect
        key={hour.time}
        x={toX(hour.time) + BAR_GAP / 2}
        y={PLOT_HEIGHT - toHeight(value)}
        width={toX(hour.time + HOUR_MS) - toX(hour.time) - BAR_GAP}
        height={toHeight(value)}
        rx={2}
        fill={isWet(hour) ? colors.chartMinor : colors.border}
      />
    ));

  return (
    <ChartCard
      title="Rain"
      detail={`${format.getSymbol('precipitation')} per hour`}
      accessory={<RainOutlook forecast={forecast} />}
    >
      <DayChart
        timeline={cursor.timeline}
        plotHeight={PLOT_HEIGHT}
        description={describeRainChart(period.hours.filter(isWet), format)}
        cursorLabel={cursor.formatLabel(cursorText)}
        labels={isWet(wettest.hour) ? [wettestLabel] : []}
        hasHourBars
      >
        {renderSeries}
      </DayChart>
    </ChartCard>
  );
}
