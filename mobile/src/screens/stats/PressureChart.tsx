import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import type { PressureTrend } from '@/domain/catch/snapshot';
import type { Group } from '@/domain/statistics/statistics';
import { useColors } from '@/hooks/useTheme';

import { ChartCard } from './ChartCard';

const SIZE = 92;
const RING_WIDTH = 16;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP = 2;

const TRENDS = {
  falling: { name: 'Falling', color: 'chartPressure' },
  steady: { name: 'Steady', color: 'chartMinor' },
  rising: { name: 'Rising', color: 'caution' },
  unknown: { name: 'Unknown', color: 'iconMuted' },
} as const;

function sumCounts(groups: Group<PressureTrend>[]): number {
  return groups.reduce((sum, { count }) => sum + count, 0);
}

export function PressureChart({ groups }: { groups: Group<PressureTrend>[] }) {
  const colors = useColors();
  const lengthPerCatch = CIRCUMFERENCE / sumCounts(groups);
  const gap = groups.length > 1 ? GAP : 0;
  const leader = groups[0].value;
  return (
    <ChartCard
      title="By pressure"
      leaderLabel={leader === null ? undefined : `Most when ${leader}`}
    >
      <View className="flex-row items-center gap-5">
        <Svg width={SIZE} height={SIZE} aria-hidden>
          {groups.map(({ value, count }, index) => (
            <Circle
              key={value ?? 'unknown'}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors[TRENDS[value ?? 'unknown'].color]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[Math.max(1, count * lengthPerCatch - gap), CIRCUMFERENCE]}
              transform={`rotate(${(360 * sumCounts(groups.slice(0, index))) / sumCounts(groups) - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
        <View className="flex-1 gap-1.5">
          {groups.map(({ value, count }) => {
            const { name, color } = TRENDS[value ?? 'unknown'];
            return (
              <View
                key={name}
                accessible
                role="summary"
                aria-label={`${name}: ${count}`}
                className="flex-row items-center gap-2"
              >
                <View
                  className="h-2.5 w-2.5 rounded-full"
                  style={{ backgroundColor: colors[color] }}
                />
                <Text variant="link" font="regular" color="text" className="flex-1">
                  {name}
                </Text>
                <Text variant="link" color="textStrong">
                  {count}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
    </ChartCard>
  );
}
