import { selectionAsync as playSelectionHaptic } from 'expo-haptics';
import { useState } from 'react';

import type { Timeline } from '@/components/charts/DayChart';
import { findHour } from '@/domain/forecast/forecast';
import { formatHour } from '@/domain/time/dateTime';

import type { Forecast } from './useForecast';

const TICK_INTERVAL_HOURS = 6;
const NOON_INDEX = 12;

function getTicks({ day, format }: Forecast): Timeline['ticks'] {
  return [
    ...day.hours
      .filter(({ time }) => format.toLocal(time).hour % TICK_INTERVAL_HOURS === 0)
      .map(({ time }) => ({ time, label: format.hour(time) })),
    { time: day.end, label: formatHour(24, format.uses24HourClock) },
  ];
}

/** The hour that a screen reads out: the one picked on a chart, else now, else the day's best. */
export function useDayCursor(forecast: Forecast, initialTime?: number) {
  const { day, now, format } = forecast;
  const [pickedTime, setPickedTime] = useState(initialTime);
  const currentHour = findHour(day, now);
  const pickedHour = pickedTime === undefined ? undefined : findHour(day, pickedTime);
  const hour = pickedHour ?? currentHour ?? day.bestHour ?? day.hours[NOON_INDEX];
  const isNow = hour === currentHour;
  const time = isNow ? now : hour.time;
  const timeLabel = isNow ? 'Now' : format.hour(time);

  function selectHour(newTime: number) {
    if (newTime === hour.time) return;
    setPickedTime(newTime === currentHour?.time ? undefined : newTime);
    void playSelectionHaptic();
  }

  const timeline: Timeline = {
    start: day.start,
    end: day.end,
    ticks: getTicks(forecast),
    cursorTime: time,
    selectHour,
  };

  return {
    hour,
    time,
    isNow,
    isPicked: pickedHour !== undefined && !isNow,
    timeLabel,
    timeline,
    /** "Now · 93", or the time alone where there is no reading. */
    formatReading: (reading: string | null) =>
      reading === null ? timeLabel : `${timeLabel} · ${reading}`,
    resetToNow: () => setPickedTime(undefined),
  };
}

export type DayCursor = ReturnType<typeof useDayCursor>;

/** The props of everything that shows one day at one hour. */
export interface DayViewProps {
  forecast: Forecast;
  cursor: DayCursor;
}
