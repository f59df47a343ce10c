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
  /** The accessible name of `suffix`. */
  suffixLabel?: string;
}

function WeatherTile(props: WeatherTileProps) {
  const { forecast, cursor, name, icon, quantity, value, suffix, suffixLabel } = props;
  const { format } = forecast;
  const openTidesWeather = useOpenTidesWeather(cursor);
  const valueText = value === null ? 'no data' : format.formatQuantity(quantity, value);
  return (
    <Card
      label={[name, valueText, suffixLabel].filter(Boolean).join(', ')}
      onPress={openTidesWeather}
      className="min-w-[104px] grow gap-0.5 px-3 py-2"
    >
      <View className="min-h-[18px] flex-row items-center gap-1.5">
        {icon}
        <Text variant="caption">{name}</Text>
      </View>
      <View className="flex-row items-center gap-1">
        <Text variant="heading">{value === null ? '–' : format.formatValue(quantity, value)}</Text>
        <Text variant="caption">{format.getSymbol(quantity)}</Text>
        {suffix}
      </View>
    </Card>
  );
}

export function WeatherTiles(props: DayViewProps) {
  const { reading, isNow, timeLabel } = props.cursor;
  const tendency = describeTendency(reading.pressureChangeMb);
  const windOrigin = reading.windDirDeg === null ? undefined : getCompassPoint(reading.windDirDeg);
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
          value={reading.pressureMb}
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
              {reading.windDirDeg !== null && (
                <WindArrow x={8} y={8} windDirDeg={reading.windDirDeg} color="chartTide" />
              )}
            </Svg>
          }
          quantity="speed"
          value={reading.windKph}
          suffix={<Text variant="caption">{windOrigin}</Text>}
          suffixLabel={windOrigin && `from ${windOrigin}`}
        />
        <WeatherTile
          {...props}
          name="Air"
          icon={<Icon name="thermometer-outline" size={16} color="waypoint" />}
          quantity="temperature"
          value={reading.tempC}
        />
      </View>
    </>
  );
}
