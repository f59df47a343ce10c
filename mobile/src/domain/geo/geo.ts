/** A position in decimal degrees (WGS 84); north and east are positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Wraps an angle into [0, 360). */
function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Wraps a longitude into [-180, 180); a value in that range is returned unchanged. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : wrapDegrees(lon + 180) - 180;
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}

/** The position reached from `origin` along the great circle with the given initial bearing. */
export function getDestination(
  origin: Coordinates,
  bearingDegrees: number,
  distanceKm: number,
): Coordinates {
  const lat = toRadians(origin.lat);
  const bearing = toRadians(bearingDegrees);
  const arc = distanceKm / EARTH_RADIUS_KM;
  // Unit vector of the destination, with the origin's meridian in the x-z plane. Unlike the
  // arcsine form, this stays accurate at the poles.
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * Math.sin(arc) * Math.cos(bearing);
  const y = Math.sin(arc) * Math.sin(bearing);
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: wrapLongitude(origin.lon + toDegrees(Math.atan2(y, x))),
  };
}

/** The nearest of the eight compass points. */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(wrapDegrees(bearingDegrees) / 45) % COMPASS_POINTS.length];
}

function formatDegrees(degrees: number): string {
  const digits = Math.abs(degrees).toFixed(4);
  return degrees < 0 && Number(digits) > 0 ? `-${digits}` : digits;
}

/** Four decimals (11 m), in a form that maps apps accept when pasted: "32.7712, -79.8946". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
