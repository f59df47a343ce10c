import { readExifCaptureTime, readExifPosition } from './exif';

test.each([
  ['unsigned, as on iOS', { GPSLatitude: 33.9, GPSLongitude: 70.6 }],
  ['signed, as on Android', { GPSLatitude: -33.9, GPSLongitude: -70.6 }],
])('a south-western position is read when it is %s', (_name, degrees) => {
  const tags = { ...degrees, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

  expect(readExifPosition(tags)).toEqual({ lat: -33.9, lon: -70.6 });
});

test.each([{}, { GPSLatitude: 0, GPSLongitude: 0 }, { GPSLatitude: 91, GPSLongitude: 4 }])(
  '%j holds no position',
  (tags) => {
    expect(readExifPosition(tags)).toBeNull();
  },
);

test('the capture time keeps its UTC offset', () => {
  const tags = { DateTimeOriginal: '2026:11:11 11:14:00', OffsetTimeOriginal: '-08:00' };

  expect(readExifCaptureTime(tags)).toEqual({
    localTime: '2026-11-11T11:14:00',
    utcOffsetMinutes: -480,
  });
});

test.each([undefined, '0000:00:00 00:00:00', 'yesterday'])('%s is not a capture time', (text) => {
  expect(readExifCaptureTime({ DateTimeOriginal: text })).toBeNull();
});

test('DateTime is the capture time of a photo without DateTimeOriginal', () => {
  expect(readExifCaptureTime({ DateTime: '2026:12:28 21:30:00' })).toEqual({
    localTime: '2026-12-28T21:30:00',
    utcOffsetMinutes: null,
  });
});

test('DateTimeOriginal takes precedence over DateTime, which an editor rewrites', () => {
  const tags = { DateTimeOriginal: '2026:12:28 21:30:00', DateTime: '2027:01:05 09:00:00' };

  expect(readExifCaptureTime(tags)?.localTime).toBe('2026-12-28T21:30:00');
});
