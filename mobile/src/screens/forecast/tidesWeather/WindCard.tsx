import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { AreaCurve } from '@/components/charts/AreaCurve';
import { createLinePath } from '@/components/charts/curvePath';
import { DayChart } from '@/components/charts/DayChart';
import { CURSOR_PILL_HEIGHT } from '@/components/charts/marks';
import {
  createScale,
  getScaledCurveValue,
  getValues,
  type Plot,
  toPointRuns,
} from '@/components/charts/series';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { describeWind, describeWindChart } from '../chartDescriptions';
import { getHourlySamples } from '../daySamples';
import type { DayViewProps } from '../useDayCursor';
import { ChartCard, EmptyChartCard } from './ChartCard';
import { WindBars } from './WindBars';

const PLOT_HEIGHT = 64;
/** The smallest upper bound of the scale, so that light wind draws a low curve. */
const MIN_SCALE_KPH = 25;

function LegendItem({ label, color }: { label: string; color: ColorName }) {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-1">
      <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: colors[color] }} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** The whole period as curves, and under them the hours from the cursor in detail. */
export function WindCard(props: DayViewProps) {
  const colors = useColors();
  const { period, format } = props.forecast;
  const { reading, timeline, formatLabel } = props.cursor;
  const speeds = getHourlySamples(period, 'windKph');
  const gusts = getHourlySamples(period, 'gustKph');
  if (getValues(speeds).length === 0) return <EmptyChartCard title="Wind" />;

  const maxKph = Math.max(MIN_SCALE_KPH, ...getValues([...speeds, ...gusts]));
  const toY = createScale([0, maxKph], [PLOT_HEIGHT - 2, CURSOR_PILL_HEIGHT + 3]);

  function renderSeries({ toX }: Plot) {
    const runs = toPointRuns(speeds, toX, toY);
    return (
      <>
        <Path
          d={toPointRuns(gusts, toX, toY).map(createLinePath).join('')}
          fill="none"
          stroke={colors.chartGust}
          strokeWidth={2.5}
        />
        <AreaCurve runs={runs} baselineY={PLOT_HEIGHT} color="primary" />
      </>
    );
  }

  const legend = (
    <View className="flex-row gap-3">
      <LegendItem label="Speed" color="primary" />
      <LegendItem label="Gusts" color="chartGust" />
    </View>
  );
  return (
    <ChartCard title="Wind" detail={format.getSymbol('speed')} accessory={legend}>
      <DayChart
        timeline={timeline}
        plotHeight={PLOT_HEIGHT}
        description={describeWindChart(period, format)}
        cursorLabel={formatLabel(describeWind(reading, format))}
        cursorY={getScaledCurveValue(speeds, reading.time, toY)}
      >
        {renderSeries}
      </DayChart>
      <View className="h-px bg-divider" />
      <WindBars {...props} maxKph={maxKph} />
    </ChartCard>
  );
}
