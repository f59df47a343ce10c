import type { TimeRange } from '@/domain/forecast/solunar';
import * as dateTime from '@/domain/time/dateTime';
import * as unitFormat from '@/domain/units/units';

type Quantity = unitFormat.Quantity;

interface FormatOptions {
  now: number;
  units: unitFormat.Units;
  timeZone: string;
  uses24HourClock: boolean;
}

/** Formatters bound to the spot's time zone and the user's units. Values are metric. */
export function createForecastFormat({ now, units, timeZone, uses24HourClock }: FormatOptions) {
  const toLocalTime = (time: number) => dateTime.toLocalTime(time, timeZone);
  const getStartOfDay = (time: number) => dateTime.getStartOfDay(time, timeZone);
  const isToday = (time: number) => getStartOfDay(time) === getStartOfDay(now);

  const formatTime = (time: number) => dateTime.formatTime(toLocalTime(time), uses24HourClock);
  const formatDate = (time: number) => dateTime.formatDate(toLocalTime(time));
  const formatWeekday = (time: number) => dateTime.WEEKDAY_NAMES[toLocalTime(time).weekday];
  const formatShortWeekday = (time: number) => formatWeekday(time).slice(0, 3);
  const formatValue = (quantity: Quantity, value: number) =>
    unitFormat.formatValue(quantity, value, units);
  const getSymbol = (quantity: Quantity) => unitFormat.getDisplayUnit(quantity, units).symbol;

  /** "06:45–08:45" or "6:45–8:45 am". */
  function formatRange({ start, end }: TimeRange): string {
    const isSameHalfOfDay = toLocalTime(start).hour < 12 === toLocalTime(end).hour < 12;
    const startText = isSameHalfOfDay ? formatTime(start).split(' ')[0] : formatTime(start);
    return `${startText}–${formatTime(end)}`;
  }

  /** "until 01:15" for a range that began before `day`; "23:40–01:40 Wed" if it ends after it. */
  function formatRangeInDay(range: TimeRange, day: TimeRange): string {
    if (range.start < day.start) return `until ${formatTime(range.end)}`;
    if (range.end > day.end) return `${formatRange(range)} ${formatShortWeekday(range.end)}`;
    return formatRange(range);
  }

  /** "<0.01" for rain that would round to zero inches. */
  function formatRainValue(rainMm: number): string {
    const text = formatValue('precipitation', rainMm);
    return rainMm > 0 && Number(text) === 0 ? `<${text.slice(0, -1)}1` : text;
  }

  return {
    uses24HourClock,
    toLocalTime,
    isToday,
    formatTime,
    formatDate,
    formatWeekday,
    formatShortWeekday,
    formatRange,
    formatRangeInDay,
    formatValue,
    formatRainValue,
    getSymbol,
    /** "06:00" or "6 am". */
    formatHour: (time: number) => dateTime.formatHour(toLocalTime(time).hour, uses24HourClock),
    /** "Today" or "Wednesday". */
    formatDay: (time: number) => (isToday(time) ? 'Today' : formatWeekday(time)),
    /** "Today" or "Wed". */
    formatShortDay: (time: number) => (isToday(time) ? 'Today' : formatShortWeekday(time)),
    /** "07:30" today, else "10 May, 07:30". */
    formatDateTime: (time: number) =>
      isToday(time) ? formatTime(time) : `${formatDate(time)}, ${formatTime(time)}`,
    formatQuantity: (quantity: Quantity, value: number) =>
      unitFormat.formatQuantity(quantity, value, units),
    formatRain: (rainMm: number) => `${formatRainValue(rainMm)} ${getSymbol('precipitation')}`,
    formatDistance: (distanceKm: number) => unitFormat.formatDistance(distanceKm, units),
  };
}

export type ForecastFormat = ReturnType<typeof createForecastFormat>;
