/** The charts' text alternatives. */
import type { ForecastDay, ForecastHour } from '@/domain/forecast/forecast';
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
export function sortByValue(hours: ForecastHour[], name: keyof Weather) {
  return hours
    .flatMap((hour) => (hour[name] === null ? [] : [{ hour, value: hour[name] }]))
    .sort((first, second) => first.value - second.value);
}

function describeExtremes(
  { hours }: ForecastDay,
  name: keyof Weather,
  quantity: Quantity,
  format: ForecastFormat,
): string[] {
  const readings = sortByValue(hours, name).map(
    ({ hour, value }) => `${format.quantity(quantity, value)} at ${format.hour(hour.time)}`,
  );
  return readings.length === 0 ? [] : [`Lowest ${readings[0]}`, `Highest ${readings.at(-1)}`];
}

/** "12 kph SW". */
export function describeWind({ windKph, windDirDeg }: Weather, format: ForecastFormat) {
  if (windKph === null || windDirDeg === null) return null;
  return `${format.quantity('speed', windKph)} ${getCompassPoint(windDirDeg)}`;
}

export function describeBiteChart({ bestHour, windows }: ForecastDay, format: ForecastFormat) {
  return joinSentences([
    'Bite score chart',
    bestHour && `Best at ${format.hour(bestHour.time)} with ${bestHour.score}`,
    ...windows.map(
      ({ kind, start, end }) =>
        `${WINDOW_NAMES[kind]} window from ${format.time(start)} to ${format.time(end)}`,
    ),
  ]);
}

export function describeTideChart({ tides }: ForecastDay, format: ForecastFormat) {
  return joinSentences([
    'Tide chart',
    ...tides.map(
      ({ type, time, heightM }) =>
        `${TIDE_NAMES[type]} at ${format.time(time)}, ${format.quantity('height', heightM)}`,
    ),
  ]);
}

export function describeWindChart(day: ForecastDay, format: ForecastFormat) {
  const strongestGust = sortByValue(day.hours, 'gustKph').at(-1);
  return joinSentences([
    'Wind chart',
    ...describeExtremes(day, 'windKph', 'speed', format),
    strongestGust && `Gusts up to ${format.quantity('speed', strongestGust.value)}`,
  ]);
}

export function describePressureChart(day: ForecastDay, format: ForecastFormat) {
  return joinSentences([
    'Pressure chart',
    ...describeExtremes(day, 'pressureMb', 'pressure', format),
  ]);
}

export function describeRainChart(wetHours: ForecastHour[], format: ForecastFormat) {
  const wettest = sortByValue(wetHours, 'precipitationMm').at(-1);
  if (!wettest) return joinSentences(['Rain chart', 'No rain']);
  return joinSentences([
    'Rain chart',
    `Starts at ${format.hour(wetHours[0].time)}`,
    `Heaviest ${format.quantity('precipitation', wettest.value)} at ${format.hour(wettest.hour.time)}`,
  ]);
}
