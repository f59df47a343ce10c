import { View } from 'react-native';

import { MoonIcon } from '@/components/MoonIcon';
import { Text } from '@/components/Text';
import { MOON_PHASES } from '@/domain/forecast/moon';
import { formatHour, MONTH_NAMES } from '@/domain/time/dateTime';

const AXIS_HOURS = [0, 6, 12, 18, 24];

export function HourAxis({ uses24HourClock }: { uses24HourClock: boolean }) {
  return (
    <View className="flex-row justify-between">
      {AXIS_HOURS.map((hour) => (
        <Text key={hour} variant="caption" maxFontSizeMultiplier={1.1}>
          {formatHour(hour, uses24HourClock)}
        </Text>
      ))}
    </View>
  );
}

export function MonthAxis() {
  return (
    <View className="flex-row">
      {MONTH_NAMES.map((name) => (
        <Text
          key={name}
          variant="caption"
          maxFontSizeMultiplier={1.1}
          className="flex-1 text-center"
        >
          {name[0]}
        </Text>
      ))}
    </View>
  );
}

export function MoonAxis() {
  return (
    <View className="flex-row justify-around">
      {MOON_PHASES.map((phase) => (
        <MoonIcon key={phase} phase={phase} size={22} />
      ))}
    </View>
  );
}
