import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { MoonIcon } from '@/components/MoonIcon';
import { Text } from '@/components/Text';
import { getMoon, MOON_PHASE_NAMES } from '@/domain/forecast/moon';

import type { DayViewProps } from '../useDayCursor';
import type { Forecast } from '../useForecast';

interface SkyTileProps {
  icon: ReactNode;
  caption: string;
  value: string;
}

function SkyTile({ icon, caption, value }: SkyTileProps) {
  return (
    <Card className="grow flex-row items-center gap-2 px-3 py-2">
      {icon}
      <View accessible>
        <Text variant="caption">{caption}</Text>
        <Text variant="rowTitle">{value}</Text>
      </View>
    </Card>
  );
}

function describeSun({ day, format }: Forecast): Omit<SkyTileProps, 'icon'> {
  const events = [
    { name: 'Sunrise', time: day.sunrise },
    { name: 'Sunset', time: day.sunset },
  ].flatMap(({ name, time }) =>
    time === undefined ? [] : [{ name, text: format.formatTime(time) }],
  );
  if (events.length === 0) {
    return day.nights.length > 0
      ? { caption: 'Polar night', value: 'Sun stays down' }
      : { caption: 'Midnight sun', value: 'Sun stays up' };
  }
  const value = events.map(({ text }) => text).join(' · ');
  return {
    caption: events.map(({ name }) => name).join(' · '),
    // A morning sunrise and an evening sunset need no suffixes, which would not fit the tile.
    value: value.replace(/ am( · .+) pm$/, '$1'),
  };
}

export function SkyTiles({ forecast, cursor }: DayViewProps) {
  const moon = getMoon(cursor.reading.time);
  return (
    <View className="flex-row flex-wrap gap-2">
      <SkyTile icon={<Icon name="sunny" size={26} color="caution" />} {...describeSun(forecast)} />
      <SkyTile
        icon={<MoonIcon {...moon} size={26} isSouthernHemisphere={forecast.spot.lat < 0} />}
        caption={`Moon · ${moon.illumination}% lit`}
        value={MOON_PHASE_NAMES[moon.phase]}
      />
    </View>
  );
}
