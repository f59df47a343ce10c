import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import type { Group } from '@/domain/statistics/statistics';

import { ChartCard } from './ChartCard';

const FIRST_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

interface RankingRowProps {
  name: string;
  count: number;
  maxCount: number;
  color: ColorName;
  picture: ReactNode;
}

function RankingRow({ name, count, maxCount, color, picture }: RankingRowProps) {
  return (
    <View
      accessible
      role="summary"
      aria-label={`${name}: ${count}`}
      className="flex-row items-center gap-3"
    >
      {picture}
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-2">
          <Text variant="link" font="regular" color="text" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="link" color="textStrong">
            {count}
          </Text>
        </View>
        <ProgressBar fraction={count / maxCount} color={color} height={7} />
      </View>
    </View>
  );
}

interface RankingChartProps<Value> {
  title: string;
  groups: Group<Value>[];
  color: ColorName;
  getName: (value: Value) => string;
  describeLeader: (name: string) => string;
  renderPicture?: (value: Value | null) => ReactNode;
}

/** Horizontal bars, largest first. The Unknown bar always shows, so that the totals agree. */
export function RankingChart<Value>({
  title,
  groups,
  color,
  getName,
  describeLeader,
  renderPicture,
}: RankingChartProps<Value>) {
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const shownGroups = groups.filter(({ value }, index) => index < rowCount || value === null);
  const hiddenCount = groups.length - shownGroups.length;
  const maxCount = Math.max(...shownGroups.map(({ count }) => count));
  const leader = groups[0].value;
  return (
    <ChartCard
      title={title}
      leaderLabel={leader === null ? undefined : describeLeader(getName(leader))}
    >
      {shownGroups.map(({ value, count }, index) => (
        <RankingRow
          key={index}
          name={value === null ? 'Unknown' : getName(value)}
          count={count}
          maxCount={maxCount}
          color={value === null ? 'iconMuted' : color}
          picture={renderPicture?.(value)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
          className="-mb-3 -mt-2"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ChartCard>
  );
}
