import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';

import { type Bar, describeBar } from './bars';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

function BarRow({ bar, maxValue, color }: { bar: Bar; maxValue: number; color: ColorName }) {
  return (
    <Pressable
      role="button"
      aria-label={describeBar(bar)}
      disabled={bar.value === 0}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      onPress={bar.onPress}
    >
      {bar.picture}
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-2">
          <Text variant="link" font="regular" color="text" numberOfLines={2} className="shrink">
            {bar.name}
          </Text>
          <Text variant="link" color="textStrong">
            {bar.valueLabel ?? bar.value}
          </Text>
        </View>
        <ProgressBar
          fraction={bar.value / maxValue}
          color={bar.isUnknown ? 'iconMuted' : color}
          height={7}
        />
      </View>
      <View className="-ml-1 w-4">
        {bar.value > 0 && <Icon name="chevron-forward" size={16} color="iconMuted" />}
      </View>
    </Pressable>
  );
}

interface BarListProps {
  bars: Bar[];
  color: ColorName;
  initialRowCount?: number;
}

/** Horizontal bars. The Unknown bar always shows, so that the totals agree. */
export function BarList({ bars, color, initialRowCount = INITIAL_ROW_COUNT }: BarListProps) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const shownBars = bars.filter(({ isUnknown }, index) => index < rowCount || isUnknown);
  const hiddenCount = bars.length - shownBars.length;
  const maxValue = Math.max(...shownBars.map(({ value }) => value));
  return (
    <View className="-my-1.5">
      {shownBars.map((bar, index) => (
        <BarRow key={index} bar={bar} maxValue={maxValue} color={color} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
          className="-mb-1.5"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}
