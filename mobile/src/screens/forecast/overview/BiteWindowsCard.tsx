import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { getUpdatedAt } from '@/domain/forecast/forecastData';
import { findPatternMatches, type PatternMatch } from '@/domain/forecast/patternHours';
import type { BiteWindow } from '@/domain/forecast/solunar';
import { useCatchPatterns } from '@/hooks/log/useAnnotatedCatches';
import { useColors } from '@/hooks/useTheme';

import { BiteChart, PATTERN_COLOR, WINDOW_COLORS } from '../BiteChart';
import { WINDOW_NAMES } from '../chartDescriptions';
import type { DayViewProps } from '../useDayCursor';
import type { Forecast } from '../useForecast';

interface LegendRowProps {
  name: string;
  color: ColorName;
  items: string[];
}

function LegendRow({ name, color, items }: LegendRowProps) {
  const colors = useColors();
  return (
    <View accessible className="flex-row gap-2">
      <View className="min-w-[64px] flex-row items-center gap-1.5 self-start">
        <View className="h-2 w-3.5 rounded-full" style={{ backgroundColor: colors[color] }} />
        <Text variant="label">{name}</Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        {items.map((item) => (
          <Text key={item} variant="caption" color="text">
            {item}
          </Text>
        ))}
      </View>
    </View>
  );
}

function WindowTimes({ forecast, kind }: { forecast: Forecast; kind: BiteWindow['kind'] }) {
  const { day, format } = forecast;
  const ranges = day.windows
    .filter((window) => window.kind === kind)
    .map((window) => format.formatRangeInDay(window, day));
  const items = ranges.length > 0 ? ranges : ['None on this day'];
  return <LegendRow name={WINDOW_NAMES[kind]} color={WINDOW_COLORS[kind]} items={items} />;
}

/** "Red drum at dawn: 05:00–07:00". */
function describePatternMatch({ label, ranges }: PatternMatch, { day, format }: Forecast): string {
  const isAllDay = ranges[0].start === day.start && ranges[0].end >= day.end;
  return `${label}: ${isAllDay ? 'all day' : ranges.map(format.formatRange).join(', ')}`;
}

function SelectedHourActions({ forecast, cursor }: DayViewProps) {
  const navigation = useNavigation();
  const { score, time } = cursor.reading;
  if (!cursor.hasSelection || score === null) return null;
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
          onPress={() => cursor.moveTo()}
        />
      )}
    </View>
  );
}

export function BiteWindowsCard(props: DayViewProps) {
  const { spot, day, data, format } = props.forecast;
  const patternMatches = findPatternMatches(
    useCatchPatterns(),
    spot,
    day,
    data?.tideExtremes ?? [],
  );
  return (
    <Card className="gap-1 px-4 py-3">
      <SectionTitle title="Bite windows">
        {data && (
          <Text variant="caption">{`Updated ${format.formatDateTime(getUpdatedAt(data))}`}</Text>
        )}
      </SectionTitle>
      <BiteChart {...props} patternRanges={patternMatches.flatMap(({ ranges }) => ranges)} />
      <View className="gap-0.5">
        <WindowTimes forecast={props.forecast} kind="major" />
        <WindowTimes forecast={props.forecast} kind="minor" />
        {patternMatches.length > 0 && (
          <LegendRow
            name="Yours"
            color={PATTERN_COLOR}
            items={patternMatches.map((match) => describePatternMatch(match, props.forecast))}
          />
        )}
      </View>
      <SelectedHourActions {...props} />
    </Card>
  );
}
