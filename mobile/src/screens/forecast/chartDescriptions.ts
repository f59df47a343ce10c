/** The charts' text alternatives. */
import type { ForecastPeriod, Reading } from '@/domain/forecast/forecast';
import type { TideExtreme, Weather } from '@/domain/forecast/forecastData';
import type { BiteWindow } from '@/domain/forecast/solunar';
import { getCompassPoint } from '@/domain/geo/geo';
import type { Quantity } from '@/domain/units/units';

import type { ForecastFormat } from './forecastFormat';

export const WINDOW_NAMES: Record<BiteWindow['kind'], string> = { major: 'Major', minor: 'Minor' };
export const TIDE_NAMES: Record<TideExtreme['type'], string> = {
  HIGH: 'High tide',
  LOW: 'Low tide',
};

function joinSentences(sentences: (string | undefined)[]): string {
  return `${sentences.filter(Boolean).join('. ')}.`;
}

/** The hours that have a value of `name`, from its lowest to its highest. */
export function sortByValue(hours: Reading[], name: keyof Weather) {
  return hours
    .flatMap((hour) => (hour[name] === null ? [] : [{ hour, value: hour[name] }]))
    .sort((first, second) => first.value - second.value);
}

function describeExtremes(
  { hours }: ForecastPeriod,
  name: keyof Weather,
  quantity: Quantity,
  format: ForecastFormat,
): string[] {
  const readings = sortByValue(hours, name).map(
    ({ hour, value }) =>
      `${format.formatQuantity(quantity, value)} at ${format.formatHour(hour.time)}`,
  );
  return readings.length === 0 ? [] : [`Lowest ${readings[0]}`, `Highest ${readings.at(-1)}`];
}

/** "12 kph SW". */
export function describeWind({ windKph, windDirDeg }: Weather, format: ForecastFormat) {
  if (windKph === null || windDirDeg === null) return null;
  return `${format.formatQuantity('speed', windKph)} ${getCompassPoint(windDirDeg)}`;
}

export function describeBiteChart(day: ForecastPeriod, format: ForecastFormat) {
  const { bestHour, windows } = day;
  return joinSentences([
    'Bite score chart',
    bestHour && `Best at ${format.formatHour(bestHour.time)} with ${bestHour.score}`,
    ...windows.map(({ kind, start, end }) => {
      const startText = start < day.start ? 'the evening before' : format.formatTime(start);
      return `${WINDOW_NAMES[kind]} window from ${startText} to ${format.formatTime(end)}`;
    }),
  ]);
}

export function describeTideChart({ tides }: ForecastPeriod, format: ForecastFormat) {
  return joinSentences([
    'Tide chart',
    ...tides.map(
      ({ type, time, heightM }) =>
        `${TIDE_NAMES[type]} at ${format.formatTime(time)}, ${format.formatQuantity('height', heightM)}`,
    ),
  ]);
}

export function describeWindChart(day: ForecastPeriod, format: ForecastFormat) {
  const strongestGust = sortByValue(day.hours, 'gustKph').at(-1);
  return joinSentences([
    'Wind chart',
    ...describeExtremes(day, 'windKph', 'speed', format),
    strongestGust && `Gusts up to ${format.formatQuantity('speed', strongestGust.value)}`,
  ]);
}

export function describePressureChart(day: ForecastPeriod, format: ForecastFormat) {
  return joinSentences([
    'Pressure chart',
    ...describeExtremes(day, 'pressureMb', 'pressure', format),
  ]);
}

export function describeRainChart(wetHours: Reading[], format: ForecastFormat) {
  const wettest = sortByValue(wetHours, 'precipitationMm').at(-1);
  if (!wettest) return joinSentences(['Rain chart', 'No rain']);
  return joinSentences([
    'Rain chart',
    `Starts at ${format.formatHour(wetHours[0].time)}`,
    `Heaviest ${format.formatRain(wettest.value)} at ${format.formatHour(wettest.hour.time)}`,
  ]);
}
