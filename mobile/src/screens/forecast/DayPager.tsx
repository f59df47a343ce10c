import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/Text';
import { NIGHT_END_HOUR } from '@/domain/forecast/forecast';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import type { Forecast } from './useForecast';

interface DayPagerProps {
  forecast: Forecast;
  onSelectDay: (dayStart: number) => void;
  /** Omitted on a screen without a night view. */
  onToggleNight?: () => void;
}

/** "Thursday, 13 May" or "Thursday night". */
function formatPeriodName(forecast: Forecast, isCompact: boolean): string {
  const { day, now, isToday, isNight, format } = forecast;
  const dayName = isCompact ? format.formatShortDay(day.start) : format.formatDay(day.start);
  if (isNight && !isToday) return `${dayName} night`;
  if (isNight) {
    // After midnight, "Tonight" would be read as the night in progress.
    const isPreviousNightInProgress = format.toLocalTime(now).hour < NIGHT_END_HOUR;
    return isPreviousNightInProgress ? `${format.formatShortWeekday(day.start)} night` : 'Tonight';
  }
  return `${dayName}, ${format.formatDate(day.start)}`;
}

function NextDayButton({ forecast: { days, unlockedDays, day }, onSelectDay }: DayPagerProps) {
  const navigation = useNavigation();
  const nextDay = days.at(days.indexOf(day) + 1);
  if (!nextDay) return <View className="w-11" />;
  if (unlockedDays.includes(nextDay)) {
    return (
      <IconButton
        icon="chevron-forward"
        label="Next day"
        onPress={() => onSelectDay(nextDay.start)}
      />
    );
  }
  return (
    <IconButton
      icon="lock-closed"
      color="textMuted"
      label="Next day, needs Premium"
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

/** The name of the period and spot, between buttons for the previous and the next day. */
export function DayPager(props: DayPagerProps) {
  const { forecast, onSelectDay, onToggleNight } = props;
  const { days, day, isToday, isNight, spot } = forecast;
  const isCompact = useIsNarrowScreen();
  const nightToggle = {
    label: isNight ? 'Day' : 'Night',
    icon: isNight ? 'sunny' : 'moon',
  } as const;
  return (
    <View className="flex-row items-center gap-1.5">
      {!isToday && (
        <IconButton
          icon="chevron-back"
          label="Previous day"
          onPress={() => onSelectDay(days[days.indexOf(day) - 1].start)}
        />
      )}
      <View className="flex-1 px-1">
        <Text variant="rowTitle" role="heading">
          {formatPeriodName(forecast, isCompact)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {spot.name}
        </Text>
      </View>
      {onToggleNight && isCompact && <IconButton {...nightToggle} onPress={onToggleNight} />}
      {onToggleNight && !isCompact && <Chip {...nightToggle} onPress={onToggleNight} />}
      <NextDayButton {...props} />
    </View>
  );
}
