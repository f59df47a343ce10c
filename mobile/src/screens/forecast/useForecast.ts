import { useMemo } from 'react';

import { buildForecastWeek } from '@/domain/forecast/forecast';
import type { ForecastRequest } from '@/domain/forecast/forecastData';
import { isInRange } from '@/domain/forecast/solunar';
import { getStartOfDay } from '@/domain/time/dateTime';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';

import { createForecastFormat } from './forecastFormat';
import type { SelectedSpot } from './location/useForecastSpot';
import { useForecastData } from './useForecastData';

/**
 * The week at `spot`. `day` contains `time`, or is today when `time` is past, locked or omitted.
 * `period` is that day, or with `isNight` the night that starts on it.
 */
export function useForecast(spot: SelectedSpot, time: number | undefined, isNight = false) {
  const { locale } = useServices();
  const units = useUnits();
  const isPremium = useIsPremium();
  const now = useNow();
  const { lat, lon, timeZone, stationId, isCurrentLocation } = spot;
  const request: ForecastRequest = { position: { lat, lon }, stationId, isCurrentLocation };
  const source = useForecastData(request, now);
  const startOfToday = getStartOfDay(now, timeZone);
  const { days, buildNight, getReading } = useMemo(
    () => buildForecastWeek({ lat, lon, timeZone }, startOfToday, source.data),
    [lat, lon, timeZone, startOfToday, source.data],
  );
  const unlockedDays = isPremium ? days : days.slice(0, 1);
  const day = unlockedDays.find((candidate) => isInRange(time ?? now, candidate)) ?? days[0];
  const period = useMemo(() => (isNight ? buildNight(day) : day), [isNight, buildNight, day]);
  const uses24HourClock = locale.uses24HourClock();
  return {
    ...source,
    spot,
    request,
    now,
    currentReading: getReading(now),
    days,
    unlockedDays,
    day,
    period,
    isNight,
    isToday: day === days[0],
    format: createForecastFormat({ now, units, timeZone, uses24HourClock }),
  };
}

export type Forecast = ReturnType<typeof useForecast>;
