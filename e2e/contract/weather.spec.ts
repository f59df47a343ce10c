import { expect } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';
import { getResponseData } from '@/services/api/client';
import { downloadForecast } from '@/services/forecast';

import { type Backend, createClient, testContract } from './backends';

const CHARLESTON = { lat: 32.77, lon: -79.89 };
const DENVER = { lat: 39.74, lon: -104.99 };

async function getWeather(backend: Backend, position: typeof CHARLESTON) {
  const api = await createClient(backend);
  return getResponseData(api.GET('/weather', { params: { query: position } }));
}

async function getForecast(
  backend: Backend,
  position: typeof CHARLESTON,
  { now = Date.now(), stationId }: { now?: number; stationId?: string } = {},
) {
  const request = { position, stationId: stationId ?? null, isCurrentLocation: false };
  return downloadForecast(await createClient(backend), request, now);
}

function getGapsMs(samples: { time: number }[]): Set<number> {
  return new Set(samples.slice(1).map(({ time }, index) => time - samples[index].time));
}

testContract('a guest gets the current conditions, without the series', async (backend) => {
  const report = await getWeather(backend, CHARLESTON);

  expect(report).toMatchObject({
    status: 'ok',
    conditions: {
      pressureMb: expect.any(Number),
      pressureTrend: expect.stringMatching(/^(rising|steady|falling)$/),
      windDir: expect.stringMatching(/^[NESW]{1,3}$/),
    },
    tideState: expect.stringMatching(/^(rising|falling|high|low)$/),
    hourly: [],
  });
});

testContract('the tide state inland is none', async (backend) => {
  expect((await getWeather(backend, DENVER)).tideState).toBe('none');
});

testContract('the series is every UTC hour from 30 before to 174 after', async (backend) => {
  const now = Date.now();

  const { weatherHours } = await getForecast(backend, CHARLESTON, { now });

  expect(weatherHours).toHaveLength(205);
  expect(weatherHours[0].time).toBe((Math.floor(now / HOUR_MS) - 30) * HOUR_MS);
  expect(getGapsMs(weatherHours)).toEqual(new Set([HOUR_MS]));
});

testContract('hourly tides cover the local day and extend past the weather', async (backend) => {
  const now = Date.now();

  const data = await getForecast(backend, CHARLESTON, { now });

  expect(data.tideStation?.datum).toBe('MLLW');
  expect(getGapsMs(data.tideHeights)).toEqual(new Set([HOUR_MS]));
  expect(data.tideHeights[0].time).toBeLessThan(now - DAY_MS);
  expect(data.tideExtremes.at(-1)?.time).toBeGreaterThan(data.weatherHours.at(-1)!.time);
});

testContract('an inland spot has no station and no tides', async (backend) => {
  const data = await getForecast(backend, DENVER);

  expect(data).toMatchObject({ tideStation: null, tideExtremes: [], tideHeights: [] });
});

testContract('an inland spot gets the tides of the nearest station on request', async (backend) => {
  const [nearest] = (await getForecast(backend, DENVER)).nearbyStations;

  const data = await getForecast(backend, DENVER, { stationId: nearest.id });

  expect(data.tideStation).toEqual(nearest);
});

testContract('an unknown stationId gives the default station', async (backend) => {
  const data = await getForecast(backend, CHARLESTON, { stationId: 'unknown' });

  expect(data.tideStation?.isOfficial).toBe(true);
});

testContract('range peaks enclose the hourly tides', async (backend) => {
  const { rangePeaks, tideHeights } = await getForecast(backend, CHARLESTON);

  expect(rangePeaks[0].time).toBeLessThanOrEqual(tideHeights[0].time);
  expect(rangePeaks.at(-1)?.time).toBeGreaterThanOrEqual(tideHeights.at(-1)!.time);
});

for (const path of ['/weather', '/tides'] as const) {
  testContract(`${path} refuses a latitude out of range with a code`, async (backend) => {
    const api = await createClient(backend);

    const request = api.GET(path, { params: { query: { lat: 91, lon: 0 } } });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request', status: 422 });
  });
}
