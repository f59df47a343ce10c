import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Icon, IconDisc, type IconName } from '@/components/Icon';
import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Text } from '@/components/Text';
import type { TintName } from '@/constants/colors';
import type { AnnotatedCatch } from '@/domain/statistics/annotatedCatch';
import {
  type CatchPattern,
  findPatterns,
  groupByDay,
  MIN_PATTERN_DAY_COUNT,
} from '@/domain/statistics/patterns';

import type { OpenCatches } from './PremiumCharts';

const PATTERN_ICONS: Record<CatchPattern['attribute'], { name: IconName; tint: TintName }> = {
  solunarWindow: { name: 'time', tint: 'primary' },
  twilight: { name: 'sunny', tint: 'caution' },
  moonPhase: { name: 'moon', tint: 'tertiary' },
  tideState: { name: 'water', tint: 'secondary' },
  baitKey: { name: 'fish', tint: 'success' },
};

function PatternRow({ pattern, onOpen }: { pattern: CatchPattern; onOpen: OpenCatches }) {
  const { matchCount, catchCount, dayCount } = pattern;
  return (
    <Pressable
      role="button"
      aria-label={pattern.sentence}
      className="flex-row gap-3 active:opacity-70"
      onPress={() => onOpen(pattern.label, pattern.filter)}
    >
      <IconDisc {...PATTERN_ICONS[pattern.attribute]} />
      <View className="flex-1 gap-1">
        <Text color="textStrong" font="label">
          {pattern.sentence}
        </Text>
        <ProgressBar fraction={matchCount / catchCount} height={7} />
        <ProgressBar fraction={pattern.comparisonShare} color="iconMuted" />
        <Text variant="caption">{`${matchCount} of ${catchCount} fish, over ${dayCount} days`}</Text>
      </View>
      <View className="-ml-1 self-center">
        <Icon name="chevron-forward" size={16} color="iconMuted" />
      </View>
    </Pressable>
  );
}

function NoPatterns({ dayCount }: { dayCount: number }) {
  if (dayCount >= MIN_PATTERN_DAY_COUNT) {
    return (
      <DetailRow
        icon="shuffle"
        title="No clear pattern yet"
        detail="Nothing in these catches stands out from chance. More days on the water will tell."
      />
    );
  }
  return (
    <>
      <DetailRow
        icon="calendar"
        title={`${dayCount} of ${MIN_PATTERN_DAY_COUNT} fishing days`}
        detail="One good day can be luck, so Creel waits for more before it names a pattern."
      />
      <ProgressBar fraction={dayCount / MIN_PATTERN_DAY_COUNT} height={7} />
    </>
  );
}

export function PatternsCard({
  catches,
  onOpen,
}: {
  catches: AnnotatedCatch[];
  onOpen: OpenCatches;
}) {
  const patterns = useMemo(() => findPatterns(catches), [catches]);
  return (
    <Card>
      <SectionTitle title="What works for you" />
      {patterns.map((pattern) => (
        <PatternRow key={pattern.label} pattern={pattern} onOpen={onOpen} />
      ))}
      {patterns.length === 0 ? (
        <NoPatterns dayCount={groupByDay(catches).length} />
      ) : (
        <Text variant="caption">
          This also reflects when and how you fish. A burst of fish on one day counts as one.
        </Text>
      )}
    </Card>
  );
}
