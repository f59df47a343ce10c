import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/Text';

import { BarList } from './BarList';
import { type Bar, describeBar } from './bars';

const MAX_COLUMN_HEIGHT = 56;
const MIN_COLUMN_HEIGHT = 3;
/** With more columns than this, only the tallest have room for a count. */
const MAX_LABELED_COLUMN_COUNT = 12;

function getFillClass({ isLeading, value }: Bar): string {
  if (isLeading) return 'bg-primary';
  return value > 0 ? 'bg-chartBar' : 'bg-border';
}

function Columns({ bars }: { bars: Bar[] }) {
  const maxValue = Math.max(...bars.map(({ value }) => value));
  // Tied columns can be adjacent, where there is room for one digit each.
  const hasLabel = ({ value, isLeading }: Bar) =>
    bars.length <= MAX_LABELED_COLUMN_COUNT || isLeading || (value === maxValue && value < 10);
  const description = bars
    .filter(({ value }) => value > 0)
    .map(describeBar)
    .join(', ');
  return (
    <View accessible role="img" aria-label={description} className="flex-row">
      {bars.map((bar) => (
        <Pressable
          key={bar.name}
          testID={`column ${bar.name}`}
          accessible={false}
          tabIndex={-1}
          disabled={bar.value === 0}
          className="flex-1 items-center justify-end gap-0.5 active:opacity-70"
          onPress={bar.onPress}
        >
          {bar.value > 0 && hasLabel(bar) && (
            <Text
              variant={bar.isLeading ? 'label' : 'caption'}
              maxFontSizeMultiplier={1.1}
              className="pointer-events-none w-10 text-center"
            >
              {bar.value}
            </Text>
          )}
          <View
            className={`w-3/4 max-w-5 rounded ${getFillClass(bar)}`}
            style={{
              height: Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * bar.value) / maxValue),
            }}
          />
        </Pressable>
      ))}
    </View>
  );
}

/** Columns are narrower than a touch target, so the same bars are offered as a list. */
export function ColumnChart({ bars, axis }: { bars: Bar[]; axis: ReactNode }) {
  const [showsList, setShowsList] = useState(false);
  return (
    <>
      {showsList ? (
        <BarList
          bars={bars.filter(({ value }) => value > 0)}
          color="primary"
          initialRowCount={bars.length}
        />
      ) : (
        <View className="gap-1.5">
          <Columns bars={bars} />
          <View aria-hidden>{axis}</View>
        </View>
      )}
      <Button
        variant="link"
        label={showsList ? 'Show as chart' : 'Show as list'}
        className="-mb-3 -mt-2.5"
        onPress={() => setShowsList(!showsList)}
      />
    </>
  );
}
