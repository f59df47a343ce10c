import { createForecastData } from '../../../tests/support/forecastData';
import { DAY_MS, formatTime, HOUR_MS, toLocalTime } from '../time/dateTime';
import { buildForecastWeek, findWindWarning, type ForecastSpot, summarizeDay } from './forecast';
import type { TideExtreme } from './forecastData';
import { findSkyEvents } from './solunar';

const NOW = Date.parse('2027-05-11T11:41:00Z');
const MIDNIGHT = Date.parse('2027-05-11T04:00:00Z');
const CHARLESTON = createSpot(32.77, -79.89, 'America/New_York');

function createSpot(lat: number, lon: number, timeZone: string): ForecastSpot {
  return { lat, lon, timeZone };
}

function createHighTide(time: number): TideExtreme {
  return { time, heightM: 1, type: 'HIGH' };
}

function buildForecastDays(...args: Parameters<typeof buildForecastWeek>) {
  return buildForecastWeek(...args).days;
}

function buildDay(spot: ForecastSpot, now: number, data = createForecastData(now)) {
  return buildForecastDays(spot, now, data)[0];
}

test('the week is seven consecutive local days from today', () => {
  const days = buildForecastDays(CHARLESTON, NOW, undefined);

  expect(days.map(({ start }) => (start - MIDNIGHT) / DAY_MS)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('the day’s score is that of its best hour', () => {
  const { hours, bestHour } = buildDay(CHARLESTON, NOW);

  expect(bestHour?.score).toBe(Math.max(...hours.map(({ score }) => score ?? 0)));
});

test('an hour without weather has no score', () => {
  const data = createForecastData(NOW, {}, (time) => (time === MIDNIGHT ? { windKph: null } : {}));

  const { hours } = buildDay(CHARLESTON, NOW, data);

  expect(hours.filter(({ score }) => score === null)).toEqual([hours[0]]);
});

test('windows need no downloaded data', () => {
  const [day] = buildForecastDays(CHARLESTON, NOW, undefined);

  expect(day.windows).toEqual(buildDay(CHARLESTON, NOW).windows);
});

test('sunrise needs no downloaded data', () => {
  const [day] = buildForecastDays(CHARLESTON, NOW, undefined);

  expect(toLocalTime(day.sunrise!, CHARLESTON.timeZone).hour).toBe(6);
});

test('the reading for a minute inside a major window has the full solunar factor', () => {
  const { days, getReading } = buildForecastWeek(CHARLESTON, NOW, createForecastData(NOW));
  const window = days[0].windows.find(({ kind }) => kind === 'major')!;

  expect(getReading(window.start).factors?.solunar).toBe(1);
});

test('a night runs from 16:00 to 08:00 of the next day', () => {
  const { days, buildNight } = buildForecastWeek(CHARLESTON, NOW, undefined);

  expect(buildNight(days[0])).toMatchObject({
    start: MIDNIGHT + 16 * HOUR_MS,
    end: MIDNIGHT + 32 * HOUR_MS,
  });
});

test('the night of the last day has its sunrise', () => {
  const { days, buildNight } = buildForecastWeek(CHARLESTON, NOW, undefined);

  expect(buildNight(days[6]).sunrise).toBeGreaterThan(days[6].end);
});

describe('summarizeDay', () => {
  test('gives the highest wind and the total rain', () => {
    const data = createForecastData(NOW, {}, (time) => ({
      windKph: time === MIDNIGHT + 3 * HOUR_MS ? 30 : 10,
      precipitationMm: 0.5,
    }));

    expect(summarizeDay(buildDay(CHARLESTON, NOW, data))).toMatchObject({
      maxWindKph: 30,
      rainMm: 12,
    });
  });

  test('does not add up traces of rain', () => {
    const data = createForecastData(NOW, {}, () => ({ precipitationMm: 0.05 }));

    expect(summarizeDay(buildDay(CHARLESTON, NOW, data)).rainMm).toBe(0);
  });

  test('counts the hours that have a score', () => {
    const data = createForecastData(NOW, {}, (time) =>
      time < MIDNIGHT + 5 * HOUR_MS ? {} : { windKph: null },
    );

    expect(summarizeDay(buildDay(CHARLESTON, NOW, data)).scoredHourCount).toBe(5);
  });
});

test('a window that crosses midnight belongs to both days', () => {
  const [day, nextDay] = buildForecastDays(CHARLESTON, Date.parse('2027-05-17T12:00Z'), undefined);

  expect(day.windows.at(-1)?.end).toBeGreaterThan(day.end);
  expect(nextDay.windows[0]).toEqual(day.windows.at(-1));
});

test('a tide just before midnight raises the tide factor of the first hour only', () => {
  const data = createForecastData(NOW, { tideExtremes: [createHighTide(MIDNIGHT - HOUR_MS / 2)] });

  const { hours } = buildDay(CHARLESTON, NOW, data);

  expect(hours.slice(0, 2).map(({ factors }) => factors?.tide)).toEqual([1, 0.5]);
});

test('the light factor is 1 in the two hours around sunrise and around sunset', () => {
  const { hours } = buildDay(CHARLESTON, NOW);

  const hourIndices = hours.flatMap(({ factors }, index) => (factors?.light === 1 ? [index] : []));

  expect(hourIndices).toEqual([6, 7, 20, 21]);
});

test('the nights run from midnight to sunrise and from sunset to midnight', () => {
  const { start, end, sunrise, sunset, nights } = buildDay(CHARLESTON, NOW);

  expect(nights).toEqual([
    { start, end: sunrise },
    { start: sunset, end },
  ]);
});

test('a day without a moonrise has a valid score', () => {
  const spot = createSpot(39, -104, 'America/Denver');

  const day = buildDay(spot, Date.parse('2015-11-04T19:00:00Z'));

  expect(findSkyEvents(spot, day).moonrises).toEqual([]);
  expect(day.bestHour?.score).toBeGreaterThanOrEqual(85);
});

test('a polar night has a light factor of 0.2 and a major window', () => {
  const spot = createSpot(67.856, 20.225, 'Europe/Stockholm');

  const day = buildDay(spot, Date.parse('2018-12-18T12:00:00Z'));

  expect(day.nights).toEqual([{ start: day.start, end: day.end }]);
  expect(new Set(day.hours.map(({ factors }) => factors?.light))).toEqual(new Set([0.2]));
  expect(day.windows.map(({ kind }) => kind)).toContain('major');
});

describe('in Amsterdam', () => {
  const spot = createSpot(52.37, 4.9, 'Europe/Amsterdam');
  const highTimes = ['2026-03-28T05:00:00Z', '2026-03-29T05:00:00Z'].map(Date.parse);

  test('highs at 05:00 UTC are at 06:00 before the clocks go forward and 07:00 after', () => {
    const data = createForecastData(highTimes[0], { tideExtremes: highTimes.map(createHighTide) });

    const days = buildForecastDays(spot, highTimes[0], data).slice(0, 2);

    expect(
      days.map(({ tides }) => formatTime(toLocalTime(tides[0].time, spot.timeZone), true)),
    ).toEqual(['06:00', '07:00']);
  });

  test.each([
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ])('%s has %d hours', (date, expected) => {
    expect(buildDay(spot, Date.parse(`${date}T12:00:00Z`)).hours).toHaveLength(expected);
  });
});

describe('findWindWarning', () => {
  function findWarning(windKph: number, hourIndex: number) {
    const data = createForecastData(NOW, {}, (time) =>
      time === MIDNIGHT + hourIndex * HOUR_MS ? { windKph } : {},
    );
    return findWindWarning(buildDay(CHARLESTON, NOW, data), NOW);
  }

  test('reports wind above 35 kph later in the day', () => {
    expect(findWarning(36, 14)).toEqual({ start: MIDNIGHT + 14 * HOUR_MS, maxWindKph: 36 });
  });

  test('ignores wind of exactly 35 kph', () => {
    expect(findWarning(35, 14)).toBeUndefined();
  });

  test('ignores an hour that has passed', () => {
    expect(findWarning(60, 6)).toBeUndefined();
  });
});
