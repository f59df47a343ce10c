import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getBiteRating } from '@/domain/forecast/biteScore';
import { findActiveWindow } from '@/domain/forecast/solunar';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import { WINDOW_NAMES } from '../chartDescriptions';
import { ScoreRing } from '../ScoreRing';
import type { Forecast } from '../useForecast';

/** Today's current or next window; on a later day, its best hour. */
function describeOutlook({ day, days, now, isToday, format }: Forecast, isCompact: boolean) {
  if (!isToday) return day.bestHour && `Best at ${format.hour(day.bestHour.time)}`;
  const activeWindow = findActiveWindow(day.windows, now);
  const window =
    activeWindow ?? [...day.windows, ...days[1].windows].find(({ start }) => start > now);
  if (!window) return undefined;
  const name = isCompact ? WINDOW_NAMES[window.kind] : `${WINDOW_NAMES[window.kind]} window`;
  return activeWindow
    ? `${name} until ${format.time(window.end)}`
    : `${name} at ${format.time(window.start)}`;
}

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

export function ForecastHeader({ forecast }: { forecast: Forecast }) {
  const navigation = useNavigation();
  const isCompact = useIsNarrowScreen();
  const { spot, day, isLoading, format } = forecast;
  const { bestHour } = day;
  const caption = `${format.day(day.start)}’s ${isCompact ? 'score' : 'bite score'}`;
  const missingScoreText = isLoading ? 'Loading…' : 'No score';
  const rating = bestHour ? getBiteRating(bestHour.score) : missingScoreText;
  const outlook = describeOutlook(forecast, isCompact);

  return (
    <Header isTab title={<LocationButton name={spot.name} />}>
      <Pressable
        role="button"
        aria-label={[caption, bestHour?.score, rating, outlook].filter(Boolean).join(', ')}
        accessibilityHint="Shows the five factors of the score"
        disabled={!bestHour}
        onPress={() => navigation.navigate('BiteFactors', bestHour && { time: bestHour.time })}
        className={`-mt-1 flex-row items-center active:opacity-80 ${isCompact ? 'gap-2.5' : 'gap-4 pl-1'}`}
      >
        <ScoreRing
          score={bestHour?.score ?? null}
          size={isCompact ? 72 : 96}
          isLoading={isLoading}
        />
        <View className="flex-1 items-start">
          <Text variant="link" font="label" color="onBrand">
            {caption}
          </Text>
          <View className="mb-1.5 flex-row items-center gap-1.5">
            <Text variant={isCompact ? 'title' : 'display'} color="onBrand" className="shrink">
              {rating}
            </Text>
            {bestHour && <Icon name="information-circle-outline" size={20} color="onBrand" />}
          </View>
          {outlook !== undefined && (
            <View className="flex-row">
              <Pill icon="time" tint="surface" label={outlook} />
            </View>
          )}
        </View>
      </Pressable>
    </Header>
  );
}
