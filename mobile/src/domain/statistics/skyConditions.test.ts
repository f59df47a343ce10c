import { findActiveWindow, findSkyEvents, getBiteWindows } from '../forecast/solunar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import { getSkyConditions } from './skyConditions';

const START = Date.UTC(2027, 2, 1);
const STEP_MS = 37 * MINUTE_MS;
const TIMES = Array.from({ length: 1200 }, (_, index) => START + index * STEP_MS);
const EVENT_RANGE = { start: START - DAY_MS, end: START + 33 * DAY_MS };

function getAgreeingShare(isAgreeing: (time: number) => boolean): number {
  return TIMES.filter(isAgreeing).length / TIMES.length;
}

describe.each([
  ['Charleston', { lat: 32.77, lon: -79.89 }],
  ['Sydney', { lat: -33.85, lon: 151.21 }],
  ['Aberdeen', { lat: 57.14, lon: -2.08 }],
])('over a month at %s', (_name, position) => {
  const events = findSkyEvents(position, EVENT_RANGE);

  test('the solunar window agrees with the forecast at 99% of instants', () => {
    const windows = getBiteWindows(events);

    const share = getAgreeingShare(
      (time) =>
        getSkyConditions(position, time).solunarWindow ===
        (findActiveWindow(windows, time)?.kind ?? null),
    );

    expect(share).toBeGreaterThan(0.99);
  });

  test.each([
    ['dawn', events.sunrises],
    ['dusk', events.sunsets],
  ])('%s agrees with the forecast at 99% of instants', (twilight, eventTimes) => {
    const share = getAgreeingShare(
      (time) =>
        (getSkyConditions(position, time).twilight === twilight) ===
        eventTimes.some((eventTime) => Math.abs(eventTime - time) <= HOUR_MS),
    );

    expect(share).toBeGreaterThan(0.99);
  });
});

test('noon in a polar night is not twilight', () => {
  const kiruna = { lat: 67.856, lon: 20.225 };

  expect(getSkyConditions(kiruna, Date.parse('2018-12-18T10:35:00Z')).twilight).toBeNull();
});
