import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getBiteRating } from '@/domain/forecast/biteScore';
import { findBestHour, getRemainingHours, summarizeDay } from '@/domain/forecast/forecast';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import { ScoreRing } from '../ScoreRing';
import type { Forecast } from '../useForecast';
import { describeOutlook } from './outlookDescriptions';

function LocationButton({ name }: { name: string }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${name}, change location`}
      onPress={() => navigation.navigate('ForecastLocation')}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-70"
    >
      <Icon name="location" size={18} color="onBrand" />
      <Text variant="heading" color="onBrand" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" size={16} color="onBrand" />
    </Pressable>
  );
}

function CurrentScoreButton({ score }: { score: number }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`Now ${score}, ${getBiteRating(score)}`}
      onPress={() => navigation.navigate('BiteFactors')}
      className="absolute right-0 top-1 h-12 w-11 items-center justify-center rounded-control bg-surface active:opacity-70"
    >
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1}>
        Now
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1}>
        {score}
      </Text>
    </Pressable>
  );
}

/** The text above the rating. It states when the score is from a past hour or a partial day. */
function getCaption({ day, now, format }: Forecast, isCompact: boolean): string {
  const dayName = isCompact ? format.formatShortDay(day.start) : format.formatDay(day.start);
  if (summarizeDay(day).isPartial)
    return `Part of ${format.isToday(day.start) ? 'today' : dayName}`;
  const remainingBestHour = findBestHour(getRemainingHours(day, now));
  if (day.bestHour && day.bestHour.score !== remainingBestHour?.score) {
    return `${isCompact ? 'Peaked' : 'Today peaked at'} ${format.formatHour(day.bestHour.time)}`;
  }
  return `${dayName}’s ${isCompact ? 'score' : 'bite score'}`;
}

export function ForecastHeader({ forecast }: { forecast: Forecast }) {
  const navigation = useNavigation();
  const isCompact = useIsNarrowScreen();
  const { spot, day, isToday, currentReading, isLoading, format } = forecast;
  const { bestHour } = day;
  const missingScoreText = isLoading ? 'Loading…' : 'No score';
  const rating = bestHour ? getBiteRating(bestHour.score) : missingScoreText;
  const outlook = describeOutlook(forecast, isCompact);
  const scoreName = `${format.formatDay(day.start)}’s bite score`;

  return (
    <Header isTab title={<LocationButton name={spot.name} />}>
      <View className="-mt-1">
        <Pressable
          role="button"
          aria-label={[scoreName, bestHour?.score, rating, outlook].filter(Boolean).join(', ')}
          accessibilityHint="Shows the five factors of the score"
          disabled={!bestHour}
          onPress={() => navigation.navigate('BiteFactors', bestHour && { time: bestHour.time })}
          className={`flex-row items-center active:opacity-80 ${isCompact ? 'gap-2.5' : 'gap-4 pl-1'}`}
        >
          <ScoreRing
            score={bestHour?.score ?? null}
            size={isCompact ? 72 : 96}
            isLoading={isLoading}
          />
          <View className="flex-1 items-start">
            <Text variant="link" font="label" color="onBrand" className="pr-12">
              {getCaption(forecast, isCompact)}
            </Text>
            <View className="mb-1.5 flex-row items-center gap-1.5 pr-12">
              <Text
                variant={isCompact ? 'title' : 'display'}
                color="onBrand"
                maxFontSizeMultiplier={1.2}
                className="shrink"
              >
                {rating}
              </Text>
              {bestHour && !isCompact && (
                <Icon name="information-circle-outline" size={20} color="onBrand" />
              )}
            </View>
            {outlook !== undefined && (
              <View className="flex-row">
                <Pill icon="time" tint="surface" label={outlook} />
              </View>
            )}
          </View>
        </Pressable>
        {isToday && currentReading.score !== null && (
          <CurrentScoreButton score={currentReading.score} />
        )}
      </View>
    </Header>
  );
}
