import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { WindArrow } from '@/components/charts/WindArrow';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { tints } from '@/constants/colors';
import { getCompassPoint } from '@/domain/geo/geo';
import type { Quantity } from '@/domain/units/units';

import { describeTendency } from '../pressureTendencies';
import type { DayViewProps } from '../useDayCursor';
import { useOpenTidesWeather } from './useOpenTidesWeather';

interface WeatherTileProps extends DayViewProps {
  name: string;
  icon: ReactNode;
  quantity: Quantity;
  value: number | null;
  /** Shown after the unit. */
  suffix?: ReactNode;
  /** What a screen reader says for `suffix`. */
  suffixLabel?: string;
}

function WeatherTile(props: WeatherTileProps) {
  const { forecast, cursor, name, icon, quantity, value, suffix, suffixLabel } = props;
  const { format } = forecast;
  const openTidesWeather = useOpenTidesWeather(cursor);
  const reading = value === null ? 'no data' : format.quantity(quantity, value);
  return (
    <Card
      label={[name, reading, suffixLabel].filter(Boolean).join(', ')}
      onPress={openTidesWeather}
      className="min-w-[104px] grow gap-0.5 px-3 py-2"
    >
      <View className="min-h-[18px] flex-row items-center gap-1.5">
        {icon}
        <Text variant="caption">{name}</Text>
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="heading">{value === null ? '–' : format.value(quantity, value)}</Text>
        <Text variant="caption">{format.symbol(quantity)}</Text>
        {suffix}
      </View>
    </Card>
  );
}

export function WeatherTiles(props: DayViewProps) {
  const { hour, isNow, timeLabel } = props.cursor;
  const tendency = describeTendency(hour.pressureChangeMb);
  const windOrigin = hour.windDirDeg === null ? undefined : getCompassPoint(hour.windDirDeg);
  return (
    <>
      {!isNow && (
        <Text variant="label" color="textMuted" className="px-1 pt-1">
          {`Conditions at ${timeLabel}`}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <WeatherTile
          {...props}
          name="Pressure"
          icon={<Icon name="speedometer" size={16} color="chartPressure" />}
          quantity="pressure"
          value={hour.pressureMb}
          suffix={
            tendency && <Icon name={tendency.arrow} size={14} color={tints[tendency.tint].text} />
          }
          suffixLabel={tendency?.name}
        />
        <WeatherTile
          {...props}
          name="Wind"
          icon={
            <Svg width={16} height={16}>
              {hour.windDirDeg !== null && (
                <WindArrow x={8} y={8} windDirDeg={hour.windDirDeg} color="chartTide" />
              )}
            </Svg>
          }
          quantity="speed"
          value={hour.windKph}
          suffix={<Text variant="caption">{windOrigin}</Text>}
          suffixLabel={windOrigin && `from ${windOrigin}`}
        />
        <WeatherTile
          {...props}
          name="Air"
          icon={<Icon name="thermometer-outline" size={16} color="waypoint" />}
          quantity="temperature"
          value={hour.tempC}
        />
      </View>
    </>
  );
}
