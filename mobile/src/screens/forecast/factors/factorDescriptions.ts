import type { IconName } from '@/components/Icon';
import type { TintName } from '@/constants/colors';
import { type FactorName, findWithinHour } from '@/domain/forecast/biteScore';
import type { ScoredReading } from '@/domain/forecast/forecast';
import { findActiveWindow } from '@/domain/forecast/solunar';

import { describeWind, WINDOW_NAMES } from '../chartDescriptions';
import { describeTendency } from '../pressureTendencies';
import type { Forecast } from '../useForecast';

export interface FactorDescription {
  title: string;
  /** The condition that gave the factor its value. */
  detail: string;
  icon: IconName;
  tint: TintName;
}

function describeTide({ data, format }: Forecast, { time }: ScoredReading): string {
  if (!data?.tideStation) return 'No tide station, so half marks';
  const tideTime = findWithinHour(
    data.tideExtremes.map((tide) => tide.time),
    time,
  );
  return tideTime === undefined
    ? 'Between tide changes'
    : `Tide turns at ${format.formatTime(tideTime)}`;
}

export function describeFactors(
  forecast: Forecast,
  reading: ScoredReading,
): Record<FactorName, FactorDescription> {
  const { day, format } = forecast;
  const window = findActiveWindow(day.windows, reading.time);
  return {
    solunar: {
      title: 'Moon',
      detail: window
        ? `${WINDOW_NAMES[window.kind]} window ${format.formatRangeInDay(window, day)}`
        : 'Outside the bite windows',
      icon: 'moon',
      tint: 'primary',
    },
    pressure: {
      title: 'Pressure',
      detail: `${describeTendency(reading.pressureChangeMb)?.name} over 3 hours`,
      icon: 'speedometer',
      tint: 'tertiary',
    },
    tide: {
      title: 'Tide',
      detail: describeTide(forecast, reading),
      icon: 'water',
      tint: 'secondary',
    },
    weather: {
      title: 'Wind',
      detail: `${describeWind(reading, format)}; a light breeze is best`,
      icon: 'navigate',
      tint: 'success',
    },
    light: {
      title: 'Light',
      detail:
        reading.factors.light === 1 ? 'Close to sunrise or sunset' : 'Away from sunrise and sunset',
      icon: 'sunny',
      tint: 'caution',
    },
  };
}
