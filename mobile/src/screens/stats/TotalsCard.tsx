import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import type { Statistics } from '@/domain/statistics/statistics';
import { useUnits } from '@/hooks/useUnits';

import { formatRankedSize } from './formatRankedSize';

function Total({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${value}`}
      className="shrink grow items-center px-1"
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
    </View>
  );
}

interface TotalsCardProps {
  statistics: Statistics;
  largestCatch: Catch | null;
}

export function TotalsCard({ statistics, largestCatch }: TotalsCardProps) {
  const units = useUnits();
  return (
    <Card className="flex-row px-1 py-3">
      <Total label="Total catches" value={String(statistics.totalCount)} />
      <View className="w-px bg-border" />
      <Total label="This month" value={String(statistics.monthCount)} />
      <View className="w-px bg-border" />
      <Total
        label="Largest catch"
        value={largestCatch ? formatRankedSize(largestCatch, units) : '–'}
      />
    </Card>
  );
}
