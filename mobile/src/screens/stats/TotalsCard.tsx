import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { formatRankedSize } from '@/domain/catch/catchSize';
import type { AnnotatedCatch } from '@/domain/statistics/annotatedCatch';
import { computeTotals } from '@/domain/statistics/statistics';
import { useUnits } from '@/hooks/useUnits';

import type { OpenCatches } from './PremiumCharts';

interface TotalProps {
  label: string;
  value: string;
  /** Omitted when there is no catch to open. */
  onPress?: () => void;
}

function Total({ label, value, onPress }: TotalProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      disabled={!onPress}
      className="min-h-11 shrink grow items-center px-1 active:opacity-70"
      onPress={onPress}
    >
      <Text
        variant="title"
        color="primaryStrong"
        maxFontSizeMultiplier={1.1}
        className="text-center"
      >
        {value}
      </Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface TotalsCardProps {
  catches: AnnotatedCatch[];
  currentMonthIndex: number;
  onOpen: OpenCatches;
}

export function TotalsCard({ catches, currentMonthIndex, onOpen }: TotalsCardProps) {
  const navigation = useNavigation();
  const units = useUnits();
  const { totalCount, monthCount, largestCatch } = useMemo(
    () => computeTotals(catches, currentMonthIndex),
    [catches, currentMonthIndex],
  );
  const openAll = () => onOpen('All catches', {});
  const openMonth = () => onOpen('This month', { monthIndex: currentMonthIndex });
  const openLargest = largestCatch
    ? () => navigation.navigate('CatchDetail', { catchId: largestCatch.id })
    : undefined;
  return (
    <Card className="flex-row px-1 py-3">
      <Total
        label="Total catches"
        value={String(totalCount)}
        onPress={totalCount > 0 ? openAll : undefined}
      />
      <View className="w-px bg-border" />
      <Total
        label="This month"
        value={String(monthCount)}
        onPress={monthCount > 0 ? openMonth : undefined}
      />
      <View className="w-px bg-border" />
      <Total
        label="Largest catch"
        value={largestCatch ? formatRankedSize(largestCatch, units) : '–'}
        onPress={openLargest}
      />
    </Card>
  );
}
