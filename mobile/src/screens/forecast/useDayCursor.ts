import { selectionAsync as playSelectionHaptic } from 'expo-haptics';
import { useState } from 'react';

import type { Timeline } from '@/components/charts/DayChart';
import { findHour } from '@/domain/forecast/forecast';
import { formatHour } from '@/domain/time/dateTime';

import type { Forecast } from './useForecast';

const DAY_TICK_INTERVAL_HOURS = 6;
const NIGHT_TICK_INTERVAL_HOURS = 4;

function getTicks({ period, day, isNight, format }: Forecast): Timeline['ticks'] {
  const intervalHours = isNight ? NIGHT_TICK_INTERVAL_HOURS : DAY_TICK_INTERVAL_HOURS;
  const midnightLabel = isNight
    ? format.formatShortWeekday(day.end)
    : formatHour(24, format.uses24HourClock);
  return [...period.hours, period.closingHour]
    .filter(({ time }) => format.toLocalTime(time).hour % intervalHours === 0)
    .map(({ time }) => ({
      time,
      label: time === day.end ? midnightLabel : format.formatHour(time),
    }));
}

/** The instant that a screen shows: the hour selected on a chart, else now, else the day's best. */
export function useDayCursor(forecast: Forecast, initialTime?: number) {
  const { period, isNight, now, currentReading, format } = forecast;
  const [selectedTime, setSelectedTime] = useState(initialTime);
  const currentHour = findHour(period, now);
  const selectedHour = selectedTime === undefined ? undefined : findHour(period, selectedTime);
  const middleHour = period.hours[Math.floor(period.hours.length / 2)];
  const defaultHour = isNight ? middleHour : (period.bestHour ?? middleHour);
  const hour = selectedHour ?? currentHour ?? defaultHour;
  const isNow = selectedHour === undefined && currentHour !== undefined;
  const reading = isNow ? currentReading : hour;
  const timeLabel = isNow ? 'Now' : format.formatHour(reading.time);

  function selectHour(time: number) {
    if (time === reading.time) return;
    setSelectedTime(time);
    void playSelectionHaptic();
  }

  const timeline: Timeline = {
    start: period.start,
    end: period.end,
    ticks: getTicks(forecast),
    cursorTime: reading.time,
    selectHour,
  };

  return {
    /** For the current minute when `isNow`, else equal to `hour`. */
    reading,
    /** The hour that contains the cursor. */
    hour,
    isNow,
    hasSelection: selectedHour !== undefined,
    timeLabel,
    timeline,
    /** "Now · 93", or the time alone where there is no value. */
    formatLabel: (valueText: string | null) =>
      valueText === null ? timeLabel : `${timeLabel} · ${valueText}`,
    /** Without `time`, returns the cursor to its default. */
    moveTo: (time?: number) => setSelectedTime(time),
  };
}

export type DayCursor = ReturnType<typeof useDayCursor>;

/** The props of every component that shows one period with a cursor. */
export interface DayViewProps {
  forecast: Forecast;
  cursor: DayCursor;
}
