import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';

import { WindArrow } from '@/components/charts/WindArrow';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import { STRONG_WIND_KPH } from '@/domain/forecast/biteScore';
import { type ForecastPeriod, summarizeDay } from '@/domain/forecast/forecast';

import type { ForecastFormat } from '../forecastFormat';
import type { Forecast } from '../useForecast';
import { ScoreBadge } from './ScoreBadge';

interface DayStripProps {
  forecast: Forecast;
  onSelect: (dayStart: number) => void;
}

interface DayProps {
  day: ForecastPeriod;
  format: ForecastFormat;
}

function describeDay({ day, format }: DayProps): string {
  if (!day.bestHour) return 'no score';
  const { isPartial, maxWindKph, rainMm } = summarizeDay(day);
  return [
    `score ${day.bestHour.score}`,
    isPartial && 'from part of the day',
    maxWindKph !== undefined && `wind up to ${format.formatQuantity('speed', maxWindKph)}`,
    rainMm !== undefined && (rainMm > 0 ? `rain ${format.formatRain(rainMm)}` : 'dry'),
  ]
    .filter(Boolean)
    .join(', ');
}

function WindSummary({ day, format, maxWindKph }: DayProps & { maxWindKph: number }) {
  const windDirDeg = day.hours.find(({ windKph }) => windKph === maxWindKph)?.windDirDeg ?? null;
  const color = maxWindKph > STRONG_WIND_KPH ? 'cautionText' : 'textNeutral';
  return (
    <View className="flex-row items-center gap-0.5">
      <Svg width={11} height={11} viewBox="-8 -8 16 16">
        {windDirDeg !== null && <WindArrow x={0} y={0} windDirDeg={windDirDeg} color={color} />}
      </Svg>
      <Text variant={maxWindKph > STRONG_WIND_KPH ? 'label' : 'caption'} color={color}>
        {format.formatValue('speed', maxWindKph)}
      </Text>
    </View>
  );
}

function RainSummary({ format, rainMm }: { format: ForecastFormat; rainMm: number }) {
  if (rainMm === 0) return <Text variant="caption">Dry</Text>;
  return (
    <View className="flex-row items-center gap-px">
      <Icon name="water" size={10} />
      <Text variant="caption" color="primary">
        {format.formatRainValue(rainMm)}
      </Text>
    </View>
  );
}

function DayConditions({ day, format }: DayProps) {
  const { isPartial, maxWindKph, rainMm } = summarizeDay(day);
  return (
    <>
      <ScoreBadge score={day.bestHour?.score} isPartial={isPartial} />
      {maxWindKph !== undefined && (
        <WindSummary day={day} format={format} maxWindKph={maxWindKph} />
      )}
      {rainMm !== undefined && <RainSummary format={format} rainMm={rainMm} />}
    </>
  );
}

function DayChip({ forecast, day, onSelect }: DayStripProps & { day: ForecastPeriod }) {
  const navigation = useNavigation();
  const { format } = forecast;
  const isLocked = !forecast.unlockedDays.includes(day);
  const isSelected = day === forecast.day;
  const description = isLocked ? 'locked, needs Premium' : describeDay({ day, format });
  return (
    <Pressable
      role="button"
      aria-label={`${format.formatDay(day.start)}, ${description}`}
      aria-selected={isSelected}
      onPress={() => (isLocked ? navigation.navigate('Paywall') : onSelect(day.start))}
      className={`min-h-[52px] min-w-11 grow items-center rounded-control border-2 px-px py-1 active:opacity-70 ${isSelected ? 'border-primary bg-surfaceTinted' : 'border-surface bg-surface'}`}
      style={shadows.card}
    >
      <Text
        variant="label"
        font={isSelected ? 'heading' : 'label'}
        color={isSelected ? 'primary' : 'text'}
      >
        {format.formatShortDay(day.start)}
      </Text>
      {isLocked ? (
        <View className="grow justify-center">
          <Icon name="lock-closed" size={14} color="textMuted" />
        </View>
      ) : (
        <DayConditions day={day} format={format} />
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
      contentContainerClassName="grow gap-1 px-4 py-2"
    >
      {props.forecast.days.map((day) => (
        <DayChip key={day.start} day={day} {...props} />
      ))}
    </ScrollView>
  );
}
