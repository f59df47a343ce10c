import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { type BestTime, findBestTimes } from '@/domain/forecast/planning';
import { useIsPremium } from '@/hooks/account/useAccount';

import type { Forecast } from '../useForecast';
import { describeBestTime } from './outlookDescriptions';
import { ScoreBadge } from './ScoreBadge';

const TITLE = 'Best times this week';

interface BestTimesProps {
  forecast: Forecast;
  /** Receives the best hour of the pressed row. */
  onSelect: (time: number) => void;
}

interface BestTimeRowProps extends BestTimesProps {
  bestTime: BestTime;
  isTopPick: boolean;
}

function BestTimeRow({ forecast, bestTime, isTopPick, onSelect }: BestTimeRowProps) {
  const { days, data, format } = forecast;
  const { score, time } = bestTime.bestHour;
  const title =
    bestTime.start < days[0].start
      ? `Today ${format.formatRangeInDay(bestTime, days[0])}`
      : `${format.formatShortDay(bestTime.start)} ${format.formatRange(bestTime)}`;
  const description = describeBestTime(bestTime, days, data?.tideExtremes ?? []);
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${description}. Scores ${score}${isTopPick ? ', top pick' : ''}`}
      onPress={() => onSelect(time)}
      className="min-h-11 flex-row items-center gap-3 border-t border-divider py-2 active:opacity-70"
    >
      <ScoreBadge score={score} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="rowTitle">{title}</Text>
          {isTopPick && <Pill label="Top pick" icon="star" tint="caution" size="small" />}
        </View>
        <Text variant="caption">{description}</Text>
      </View>
    </Pressable>
  );
}

function BestTimesList(props: BestTimesProps) {
  const { days, now } = props.forecast;
  const ranking = useMemo(() => findBestTimes(days, now), [days, now]);
  const bestTimes = [...ranking].sort((first, second) => first.start - second.start);
  return (
    <Card className="px-4 pb-1 pt-3">
      <View className="pb-2">
        <SectionTitle title={TITLE} />
      </View>
      {bestTimes.length === 0 && (
        <Text color="textMuted" className="pb-2">
          No bite window has fishable weather yet. Check again after the next update.
        </Text>
      )}
      {bestTimes.map((bestTime) => (
        <BestTimeRow
          key={bestTime.start}
          {...props}
          bestTime={bestTime}
          isTopPick={bestTime === ranking[0]}
        />
      ))}
    </Card>
  );
}

export function BestTimesCard(props: BestTimesProps) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (!props.forecast.days.some((day) => day.bestHour)) return null;
  if (isPremium) return <BestTimesList {...props} />;
  return (
    <Card className="px-3 py-1.5">
      <DetailRow
        icon="lock-closed"
        tint="caution"
        title={TITLE}
        detail="Premium picks the days and hours to go"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
