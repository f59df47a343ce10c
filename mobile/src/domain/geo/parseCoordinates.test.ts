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
