import fc from 'fast-check';

import { formatCoordinates } from './geo';
import { parseCoordinates } from './parseCoordinates';

const anyCoordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  '32.7712, -79.8946',
  '32.7712,-79.8946',
  '  32.7712   −79.8946 ',
  '32,7712 -79,8946',
  '32,7712; -79,8946',
  '(32.7712, -79.8946)',
  'lat: 32.7712 lng: -79.8946',
  '32.7712° n, 79.8946° w',
  '79.8946W 32.7712N',
  'N 32° 46.272 W 79° 53.676',
  '32 46.272 N 79 53.676 W',
  '32°46’16.3”N 79°53’40.6”W',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    isValid: true,
    coordinates: { lat: expect.closeTo(32.7712, 4), lon: expect.closeTo(-79.8946, 4) },
  });
});

test('reads what formatCoordinates writes', () => {
  fc.assert(
    fc.property(anyCoordinates, ({ lat, lon }) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
        isValid: true,
        coordinates: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
      });
    }),
  );
});

test.each([
  '',
  'harbour',
  '32.77',
  '52,37',
  '32°46.5',
  '32 46 N',
  '1N 2S',
  '-5N 3E',
  '32°61′N 5°3′E',
  '1 '.repeat(5000),
])('refuses incomplete or contradictory text %#', (text) => {
  expect(parseCoordinates(text)).toEqual({
    isValid: false,
    message: expect.stringContaining('Enter latitude'),
  });
});

test.each([
  ['151.2, -33.8', 'Latitude'],
  ['33.8, 181', 'Longitude'],
])('names the axis that is out of range in %s', (text, axis) => {
  expect(parseCoordinates(text)).toEqual({
    isValid: false,
    message: expect.stringMatching(`^${axis}`),
  });
});

test.each([
  ['32-46.272N 079-53.676W', 32.7712, -79.8946],
  ['32-46-16.3N 079-53-40.6W', 32.7712, -79.8946],
  ['32 46.272 79 53.676 W', 32.7712, -79.8946],
  ['geo:52.37,4.89', 52.37, 4.89],
  ['geo:52,4,12;u=35', 52, 4],
  ['geo:0,0?q=-33.85,151.21(Jetty)', -33.85, 151.21],
  ['48,2 N 16,37 O', 48.2, 16.37],
  ['\u200e52.37, \u202a4.89\u202c', 52.37, 4.89],
])('reads %s as %s, %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({
    isValid: true,
    coordinates: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  });
});

describe('with a reference position', () => {
  const CHARLESTON = { lat: 32.78, lon: -79.93 };

  test.each([
    ['32 46.272 79 53.676', CHARLESTON, 'Is the W missing? 32.7712, -79.8946 is much nearer.'],
    ['33.85, 151.21', { lat: -33.9, lon: 151 }, 'Is the S missing? -33.8500, 151.2100'],
    ['40,4 N 3,7 O', { lat: 40.5, lon: -3.6 }, 'Is the W missing? 40.4000, -3.7000'],
  ])('%s gives a question', (text, reference, expectedMessage) => {
    expect(parseCoordinates(text, reference)).toMatchObject({
      isValid: false,
      message: expect.stringContaining(expectedMessage),
    });
  });

  test.each([
    ['32 46.272 N 79 53.676 E', CHARLESTON],
    ['32.7712, +79.8946', CHARLESTON],
    ['geo:32.7712,79.8946', CHARLESTON],
    ['52.37, 4.89', CHARLESTON],
    ['52.37, 4.89', { lat: 51.45, lon: -0.97 }],
  ])('%s is read as written', (text, reference) => {
    expect(parseCoordinates(text, reference)).toEqual(parseCoordinates(text));
  });
});
