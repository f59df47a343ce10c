import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { BiteWindow } from '@/domain/forecast/solunar';
import { useColors } from '@/hooks/useTheme';

import { BiteChart, WINDOW_COLORS } from '../BiteChart';
import { WINDOW_NAMES } from '../chartDescriptions';
import type { DayViewProps } from '../useDayCursor';
import type { Forecast } from '../useForecast';

function WindowTimes({ forecast, kind }: { forecast: Forecast; kind: BiteWindow['kind'] }) {
  const colors = useColors();
  const ranges = forecast.day.windows
    .filter((window) => window.kind === kind)
    .map(forecast.format.range);
  return (
    <View accessible className="flex-row gap-2">
      <View className="min-w-[64px] flex-row items-center gap-1.5 self-start">
        <View
          className="h-2 w-3.5 rounded-full"
          style={{ backgroundColor: colors[WINDOW_COLORS[kind]] }}
        />
        <Text variant="label">{WINDOW_NAMES[kind]}</Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        {(ranges.length > 0 ? ranges : ['None on this day']).map((range) => (
          <Text key={range} variant="caption" color="text">
            {range}
          </Text>
        ))}
      </View>
    </View>
  );
}

function PickedHourActions({ forecast, cursor }: DayViewProps) {
  const navigation = useNavigation();
  const { score, time } = cursor.hour;
  if (!cursor.isPicked || score === null) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <Button
        label={`Why ${score} at ${cursor.timeLabel}?`}
        variant="tinted"
        isCompact
        className="grow"
        onPress={() => navigation.navigate('BiteFactors', { time })}
      />
      {forecast.isToday && (
        <Button
          label="Now"
          variant="tinted"
          isCompact
          className="grow"
          onPress={cursor.resetToNow}
        />
      )}
    </View>
  );
}

export function BiteWindowsCard(props: DayViewProps) {
  const { data, format } = props.forecast;
  return (
    <Card className="gap-1 px-4 py-3">
      <SectionTitle title="Bite windows">
        {data && <Text variant="caption">{`Updated ${format.dateTime(data.fetchedAt)}`}</Text>}
      </SectionTitle>
      <BiteChart {...props} />
      <View className="gap-0.5">
        <WindowTimes forecast={props.forecast} kind="major" />
        <WindowTimes forecast={props.forecast} kind="minor" />
      </View>
      <PickedHourActions {...props} />
    </Card>
  );
}
