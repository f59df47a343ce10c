import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import type { ForecastDay } from '@/domain/forecast/forecast';

import type { Forecast } from '../useForecast';

interface DayStripProps {
  forecast: Forecast;
  onSelect: (dayStart: number) => void;
}

function DayChip({ forecast, day, onSelect }: DayStripProps & { day: ForecastDay }) {
  const navigation = useNavigation();
  const isLocked = !forecast.unlockedDays.includes(day);
  const isSelected = day === forecast.day;
  const name = forecast.format.day(day.start);
  const score = day.bestHour?.score;
  const scoreText = score === undefined ? 'no score' : `score ${score}`;
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${isLocked ? 'locked, needs Premium' : scoreText}`}
      aria-selected={isSelected}
      onPress={() => (isLocked ? navigation.navigate('Paywall') : onSelect(day.start))}
      className={`min-h-[52px] min-w-11 grow items-center justify-center rounded-control px-1.5 py-1 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      style={shadows.card}
    >
      <Text variant="label" font="label" color={isSelected ? 'onPrimary' : 'text'}>
        {day === forecast.days[0] ? name : name.slice(0, 3)}
      </Text>
      {isLocked ? (
        <View className="h-[22px] justify-center">
          <Icon name="lock-closed" size={14} color="textMuted" />
        </View>
      ) : (
        <Text variant="heading" color={isSelected ? 'onPrimary' : 'textStrong'}>
          {score ?? '–'}
        </Text>
      )}
    </Pressable>
  );
}

/** Fills the width, and scrolls where seven 44 pt chips do not fit. */
export function DayStrip(props: DayStripProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-2 grow-0"
      contentContainerClassName="grow gap-[5px] px-4 py-2"
    >
      {props.forecast.days.map((day) => (
        <DayChip key={day.start} day={day} {...props} />
      ))}
    </ScrollView>
  );
}
