import { useMemo } from 'react';

import { buildForecastDays, type ForecastSpot } from '@/domain/forecast/forecast';
import { isInRange } from '@/domain/forecast/solunar';
import { getStartOfDay } from '@/domain/time/dateTime';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';

import { createForecastFormat } from './forecastFormat';
import { useForecastData } from './useForecastData';

/** The week at `spot`. `day` contains `time`, or is today when `time` is past, locked or omitted. */
export function useForecast(spot: ForecastSpot, time: number | undefined) {
  const { locale } = useServices();
  const units = useUnits();
  const isPremium = useIsPremium();
  const now = useNow();
  const source = useForecastData(spot, now);
  const startOfToday = getStartOfDay(now, spot.timeZone);
  const days = useMemo(
    () => buildForecastDays(spot, startOfToday, source.data),
    [spot, startOfToday, source.data],
  );
  const unlockedDays = isPremium ? days : days.slice(0, 1);
  const day = unlockedDays.find((candidate) => isInRange(time ?? now, candidate)) ?? days[0];
  const format = createForecastFormat({
    now,
    units,
    timeZone: spot.timeZone,
    uses24HourClock: locale.uses24HourClock(),
  });
  return { ...source, spot, now, days, unlockedDays, day, isToday: day === days[0], format };
}

export type Forecast = ReturnType<typeof useForecast>;
