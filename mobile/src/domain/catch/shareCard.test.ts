import { createCatchFields } from '../../../tests/support/catchFields';
import { METRIC_UNITS } from '../units/presets';
import { getShareCardContent } from './shareCard';

const PREMIUM_OPTIONS = { isPremium: true, isPersonalBest: true, units: METRIC_UNITS };

function createRecord(privacy) {
  return {
    ...createCatchFields({ privacy, lengthCm: 74, bait: 'Shrimp' }),
    timeZone: 'America/New_York',
    approximateLat: 32.7901,
    approximateLon: -79.8801,
  };
}

test('a free or lapsed account’s card has only the date, whatever the catch has stored', () => {
  expect(
    getShareCardContent(createRecord('exact'), { ...PREMIUM_OPTIONS, isPremium: false }),
  ).toEqual({
    date: '11 May 2027',
    sizes: [],
    bait: null,
    isPersonalBest: false,
    privacy: 'hidden',
    coordinates: null,
  });
});

test.each([
  ['hidden', null],
  ['approximate', '32.7901, -79.8801'],
  ['exact', '32.7712, -79.8946'],
])('a premium card of a catch set to %s shows %s', (privacy, coordinates) => {
  expect(getShareCardContent(createRecord(privacy), PREMIUM_OPTIONS).coordinates).toBe(coordinates);
});

test('an approximate catch without its shifted point shows no coordinates', () => {
  const record = { ...createRecord('approximate'), approximateLat: null, approximateLon: null };

  expect(getShareCardContent(record, PREMIUM_OPTIONS).coordinates).toBeNull();
});
