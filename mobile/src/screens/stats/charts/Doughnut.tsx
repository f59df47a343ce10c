import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { BarList } from './BarList';
import { type Bar, describeBar } from './bars';

const SIZE = 100;
const CENTER = SIZE / 2;
const RING_WIDTH = 17;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 2;

function sumValues(bars: Bar[]): number {
  return bars.reduce((sum, { value }) => sum + value, 0);
}

interface DoughnutProps {
  bars: Bar[];
  /** One for each of `bars`. */
  sliceColors: ColorName[];
}

/** A ring of one slice compares nothing, so that case is drawn as bars. */
export function Doughnut({ bars, sliceColors }: DoughnutProps) {
  const colors = useColors();
  const total = sumValues(bars);
  const slices = bars
    .map((bar, index) => ({
      bar,
      color: colors[sliceColors[index]],
      startDegrees: (360 * sumValues(bars.slice(0, index))) / total - 90,
      length: Math.max(1, (CIRCUMFERENCE * bar.value) / total - SLICE_GAP),
    }))
    .filter(({ bar }) => bar.value > 0);
  if (slices.length < 2) return <BarList bars={bars} color={sliceColors[0]} />;

  return (
    <View className="-my-1.5 flex-row items-center gap-5">
      <Svg width={SIZE} height={SIZE} testID="doughnut" aria-hidden>
        {slices.map(({ bar, color, startDegrees, length }) => (
          <Circle
            key={bar.name}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <View className="flex-1">
        {slices.map(({ bar, color }) => (
          <Pressable
            key={bar.name}
            role="button"
            aria-label={describeBar(bar)}
            className="min-h-11 flex-row items-center gap-2 active:opacity-70"
            onPress={bar.onPress}
          >
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="link" font="regular" color="text" className="flex-1">
              {bar.name}
            </Text>
            <Text variant="link" color="textStrong">
              {bar.value}
            </Text>
            <Icon name="chevron-forward" size={16} color="iconMuted" />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
