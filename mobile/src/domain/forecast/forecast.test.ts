import { createForecastData } from '../../../tests/support/forecastData';
import { DAY_MS, formatTime, HOUR_MS, toLocalTime } from '../time/dateTime';
import { buildForecastDays, findWindWarning, type ForecastSpot } from './forecast';
import type { TideExtreme } from './forecastData';
import { findSkyEvents } from './solunar';

const NOW = Date.parse('2027-05-11T11:41:00Z');
const MIDNIGHT = Date.parse('2027-05-11T04:00:00Z');
const CHARLESTON = createSpot(32.77, -79.89, 'America/New_York');

function createSpot(lat: number, lon: number, timeZone: string): ForecastSpot {
  return { name: 'Test spot', lat, lon, timeZone };
}

function createHighTide(time: number): TideExtreme {
  return { time, heightM: 1, type: 'HIGH' };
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

test('windows and sun times are present without any data', () => {
  const [day] = buildForecastDays(CHARLESTON, NOW, undefined);

  expect(day.bestHour).toBeUndefined();
  expect(day.windows).toEqual(buildDay(CHARLESTON, NOW).windows);
  expect(toLocalTime(day.sunrise!, CHARLESTON.timeZone).hour).toBe(6);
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
