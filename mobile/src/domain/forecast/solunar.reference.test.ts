/** Against USNO and JPL Horizons tables in DATASET_DIRECTORY/reference. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DAY_MS } from '../time/dateTime';
import { getMoon } from './moon';
import { findNights, findSkyEvents, type SkyEvents } from './solunar';

const REFERENCE_DIRECTORY = path.resolve(
  __dirname,
  '../../../..',
  process.env.DATASET_DIRECTORY ?? '../shared',
  'reference',
);
const EVENT_LISTS: Record<string, keyof SkyEvents> = {
  'sun rise': 'sunrises',
  'sun set': 'sunsets',
  'moon rise': 'moonrises',
  'moon set': 'moonsets',
  'moon upper_transit': 'upperTransits',
  'moon lower_transit': 'lowerTransits',
};

function readRows(fileName: string) {
  const lines = readFileSync(path.join(REFERENCE_DIRECTORY, fileName), 'utf8').trim().split('\n');
  return lines.slice(1).map((line) => {
    const [body, event, lat, lon, time] = line.split(',');
    return { body, event, lat: Number(lat), lon: Number(lon), time: Date.parse(time) };
  });
}

function readPolarDays(body: string) {
  return readRows('sun_moon_polar_days.csv')
    .filter((row) => row.body === body)
    .map((row) => {
      const day = { start: row.time, end: row.time + DAY_MS };
      return { ...row, day, events: findSkyEvents(row, day) };
    });
}

const describeWithDataset = existsSync(REFERENCE_DIRECTORY) ? describe : describe.skip;

describeWithDataset('reference tables (skipped when DATASET_DIRECTORY has none)', () => {
  test('rises, sets and transits are within 90 s, or 180 s beyond 62° of latitude', () => {
    const results = readRows('sun_moon_events.csv')
      .filter(({ body, event }) => `${body} ${event}` in EVENT_LISTS)
      .map((row) => {
        const events = findSkyEvents(row, { start: row.time - DAY_MS, end: row.time + DAY_MS });
        const times = events[EVENT_LISTS[`${row.body} ${row.event}`]];
        const errorSeconds = Math.min(...times.map((time) => Math.abs(time - row.time))) / 1000;
        return { ...row, errorSeconds };
      });

    expect(results).toHaveLength(269);
    expect(
      results.filter(({ lat, errorSeconds }) => errorSeconds > (Math.abs(lat) > 62 ? 180 : 90)),
    ).toEqual([]);
  });

  test('each principal phase is named at its instant', () => {
    const rows = readRows('sun_moon_events.csv').filter(
      ({ body, event }) => !(`${body} ${event}` in EVENT_LISTS),
    );

    expect(rows).toHaveLength(32);
    expect(rows.map(({ time }) => getMoon(time).phase)).toEqual(rows.map(({ event }) => event));
  });

  test('a polar night is dark throughout, and a polar day never', () => {
    const rows = readPolarDays('sun');

    expect(rows).toHaveLength(25);
    expect(rows.map((row) => findNights(row, row.events, row.day))).toEqual(
      rows.map(({ event, day }) => (event === 'always_down' ? [day] : [])),
    );
  });

  test('the moon neither rises nor sets on its polar days', () => {
    const rows = readPolarDays('moon');

    expect(rows).toHaveLength(21);
    expect(rows.flatMap(({ events }) => [...events.moonrises, ...events.moonsets])).toEqual([]);
  });
});
