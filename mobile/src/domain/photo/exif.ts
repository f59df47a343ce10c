import type { Coordinates } from '../geo/geo';
import type { CaptureTime } from './photo';

/** EXIF tags as expo-image-picker returns them. */
export type ExifTags = Record<string, unknown>;

/** iOS gives unsigned degrees with a reference letter; Android gives signed degrees. */
function readDegrees(degrees: unknown, reference: unknown): number | null {
  if (typeof degrees !== 'number' || !Number.isFinite(degrees)) return null;
  return reference === 'S' || reference === 'W' ? -Math.abs(degrees) : degrees;
}

export function readExifPosition(tags: ExifTags): Coordinates | null {
  const lat = readDegrees(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lon = readDegrees(tags.GPSLongitude, tags.GPSLongitudeRef);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  // Android reports 0, 0 for a position that it has stripped.
  return lat === 0 && lon === 0 ? null : { lat, lon };
}

/** In order of preference; some cameras and editors write only the last. */
const TIME_TAG_NAMES = [
  { time: 'DateTimeOriginal', offset: 'OffsetTimeOriginal' },
  { time: 'DateTimeDigitized', offset: 'OffsetTimeDigitized' },
  { time: 'DateTime', offset: 'OffsetTime' },
];

function parseCaptureTime(timeTag: unknown, offsetTag: unknown): CaptureTime | null {
  const localTime = String(timeTag).replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/.test(localTime) || Number.isNaN(Date.parse(localTime)))
    return null;
  const offset = /^([+-])(\d\d):(\d\d)$/.exec(String(offsetTag));
  if (!offset) return { localTime, utcOffsetMinutes: null };
  const minutes = Number(offset[2]) * 60 + Number(offset[3]);
  return { localTime, utcOffsetMinutes: offset[1] === '-' ? -minutes : minutes };
}

export function readExifCaptureTime(tags: ExifTags): CaptureTime | null {
  const captureTimes = TIME_TAG_NAMES.map(({ time, offset }) =>
    parseCaptureTime(tags[time], tags[offset]),
  );
  return captureTimes.find((captureTime) => captureTime !== null) ?? null;
}
