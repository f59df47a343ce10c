/**
 * The solunar window and the light at one instant. `findSkyEvents` searches for event times, which
 * is too slow for every catch of a log; these low-precision positions (Meeus, Astronomical
 * Algorithms, chapters 25 and 47) put the edge of a window within a few minutes of its result.
 */
import { type Coordinates, toDegrees, toRadians, wrapLongitude } from '../geo/geo';
import { DAY_MS } from '../time/dateTime';

export interface SkyConditions {
  solunarWindow: 'major' | 'minor' | null;
  /** Within an hour of sunrise or sunset. */
  twilight: 'dawn' | 'dusk' | null;
}

/** In degrees. */
interface EclipticPosition {
  longitude: number;
  latitude: number;
}

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const OBLIQUITY_RADIANS = toRadians(23.437);
/** The rate of the hour angle, and the center's altitude at rising and setting. */
const SUN = { degreesPerHour: 15, horizonDegrees: -0.833 };
const MOON = { degreesPerHour: 14.49, horizonDegrees: 0.125 };

function sinDegrees(degrees: number): number {
  return Math.sin(toRadians(degrees));
}

function getSunPosition(days: number): EclipticPosition {
  const anomaly = 357.5291 + 0.98560028 * days;
  return { longitude: 280.4665 + 0.98564736 * days + 1.915 * sinDegrees(anomaly), latitude: 0 };
}

function getMoonPosition(days: number): EclipticPosition {
  const anomaly = 134.9634 + 13.06499295 * days;
  const elongation = 297.8502 + 12.19074912 * days;
  const longitudeCorrection =
    6.289 * sinDegrees(anomaly) +
    1.274 * sinDegrees(2 * elongation - anomaly) +
    0.658 * sinDegrees(2 * elongation);
  return {
    longitude: 218.3164 + 13.17639648 * days + longitudeCorrection,
    latitude: 5.128 * sinDegrees(93.2721 + 13.22935024 * days),
  };
}

/** `hoursAfterTransit` is negative before it; `hoursToSet` is NaN if the body does not rise or set. */
function getDiurnalHours(
  body: typeof SUN,
  { longitude, latitude }: EclipticPosition,
  days: number,
  observer: Coordinates,
): { hoursAfterTransit: number; hoursToSet: number } {
  const x = Math.cos(toRadians(latitude)) * Math.cos(toRadians(longitude));
  const y = Math.cos(toRadians(latitude)) * sinDegrees(longitude);
  const z = sinDegrees(latitude);
  const rightAscension = Math.atan2(
    y * Math.cos(OBLIQUITY_RADIANS) - z * Math.sin(OBLIQUITY_RADIANS),
    x,
  );
  const sinDeclination = y * Math.sin(OBLIQUITY_RADIANS) + z * Math.cos(OBLIQUITY_RADIANS);
  const siderealDegrees = 280.4606 + 360.98564737 * days + observer.lon;
  const settingHourAngle = Math.acos(
    (sinDegrees(body.horizonDegrees) - sinDegrees(observer.lat) * sinDeclination) /
      (Math.cos(toRadians(observer.lat)) * Math.sqrt(1 - sinDeclination ** 2)),
  );
  return {
    hoursAfterTransit:
      wrapLongitude(siderealDegrees - toDegrees(rightAscension)) / body.degreesPerHour,
    hoursToSet: toDegrees(settingHourAngle) / body.degreesPerHour,
  };
}

function getSolunarWindow(days: number, position: Coordinates): SkyConditions['solunarWindow'] {
  const moon = getDiurnalHours(MOON, getMoonPosition(days), days, position);
  const hoursFromUpperTransit = Math.abs(moon.hoursAfterTransit);
  const hoursFromLowerTransit = 180 / MOON.degreesPerHour - hoursFromUpperTransit;
  if (hoursFromUpperTransit <= 1 || hoursFromLowerTransit <= 1) return 'major';
  return Math.abs(hoursFromUpperTransit - moon.hoursToSet) <= 0.5 ? 'minor' : null;
}

function getTwilight(days: number, position: Coordinates): SkyConditions['twilight'] {
  const sun = getDiurnalHours(SUN, getSunPosition(days), days, position);
  const isNearHorizon = Math.abs(Math.abs(sun.hoursAfterTransit) - sun.hoursToSet) <= 1;
  if (!isNearHorizon) return null;
  return sun.hoursAfterTransit < 0 ? 'dawn' : 'dusk';
}

export function getSkyConditions(position: Coordinates, time: number): SkyConditions {
  const days = (time - J2000_MS) / DAY_MS;
  return { solunarWindow: getSolunarWindow(days, position), twilight: getTwilight(days, position) };
}
