import { View } from 'react-native';

import { MoonIcon } from '@/components/MoonIcon';
import { Text } from '@/components/Text';
import { MOON_PHASE_NAMES, MOON_PHASES } from '@/domain/forecast/moon';
import { findLeadingIndex } from '@/domain/statistics/statistics';
import { formatHour } from '@/domain/time/dateTime';
import { useServices } from '@/hooks/useServices';

import { ChartCard } from './ChartCard';
import { Columns } from './Columns';

const AXIS_HOURS = [0, 6, 12, 18, 24];

export function HourChart({ counts }: { counts: number[] }) {
  const uses24HourClock = useServices().locale.uses24HourClock();
  const names = counts.map((_count, hour) => formatHour(hour, uses24HourClock));
  return (
    <ChartCard title="By hour" leaderLabel={`Most at ${names[findLeadingIndex(counts)]}`}>
      <Columns counts={counts} names={names} />
      <View aria-hidden className="-mt-1.5 flex-row justify-between">
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="caption" maxFontSizeMultiplier={1.1}>
            {formatHour(hour, uses24HourClock)}
          </Text>
        ))}
      </View>
    </ChartCard>
  );
}

export function MoonChart({ counts }: { counts: number[] }) {
  const names = MOON_PHASES.map((phase) => MOON_PHASE_NAMES[phase]);
  return (
    <ChartCard
      title="By moon phase"
      leaderLabel={`Most at ${names[findLeadingIndex(counts)].toLowerCase()}`}
    >
      <Columns counts={counts} names={names} />
      <View className="-mt-1.5 flex-row justify-around">
        {MOON_PHASES.map((phase) => (
          <MoonIcon key={phase} phase={phase} size={22} />
        ))}
      </View>
    </ChartCard>
  );
}
