import type { TimeRange } from '@/domain/forecast/solunar';
import {
  formatDate,
  formatHour,
  formatTime,
  getStartOfDay,
  toLocalTime,
  WEEKDAY_NAMES,
} from '@/domain/time/dateTime';
import {
  formatQuantity,
  formatValue,
  getDisplayUnit,
  type Quantity,
  type Units,
} from '@/domain/units/units';

interface FormatOptions {
  now: number;
  units: Units;
  timeZone: string;
  uses24HourClock: boolean;
}

/** Formatters bound to the spot's clock and the user's units. Values are metric. */
export function createForecastFormat({ now, units, timeZone, uses24HourClock }: FormatOptions) {
  const toLocal = (time: number) => toLocalTime(time, timeZone);
  const isToday = (time: number) => getStartOfDay(time, timeZone) === getStartOfDay(now, timeZone);

  const time = (instant: number) => formatTime(toLocal(instant), uses24HourClock);
  const date = (instant: number) => formatDate(toLocal(instant));
  const weekday = (instant: number) => WEEKDAY_NAMES[toLocal(instant).weekday];

  return {
    units,
    uses24HourClock,
    toLocal,
    isToday,
    time,
    date,
    weekday,
    /** "06:00" or "6 am". */
    hour: (instant: number) => formatHour(toLocal(instant).hour, uses24HourClock),
    /** "Today" or "Wednesday". */
    day: (instant: number) => (isToday(instant) ? 'Today' : weekday(instant)),
    /** "07:30" today, else "10 May, 07:30". */
    dateTime: (instant: number) =>
      isToday(instant) ? time(instant) : `${date(instant)}, ${time(instant)}`,
    /** "06:45–08:45" or "6:45–8:45 am". */
    range({ start, end }: TimeRange) {
      const isSameHalfOfDay = toLocal(start).hour < 12 === toLocal(end).hour < 12;
      return `${isSameHalfOfDay ? time(start).split(' ')[0] : time(start)}–${time(end)}`;
    },
    value: (quantity: Quantity, value: number) => formatValue(quantity, value, units),
    symbol: (quantity: Quantity) => getDisplayUnit(quantity, units).symbol,
    quantity: (quantity: Quantity, value: number) => formatQuantity(quantity, value, units),
  };
}

export type ForecastFormat = ReturnType<typeof createForecastFormat>;
