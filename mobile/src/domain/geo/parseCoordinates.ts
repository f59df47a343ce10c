import { type Coordinates, formatCoordinates, getDistanceKm } from './geo';

/** A position whose text names no hemisphere, and whose mirror image is the likelier one. */
export interface HemisphereQuestion {
  suggested: Coordinates;
  literal: Coordinates;
}

/** `message` is written for the user and names the cause. */
export type CoordinatesParseResult =
  | { isValid: true; coordinates: Coordinates }
  | { isValid: false; message: string; question?: HemisphereQuestion };

export interface Angle {
  degrees: number;
  /** Known only when a hemisphere letter is given. */
  axis: keyof Coordinates | null;
  /** False without a sign or a letter that says which side of zero the angle is on. */
  hasHemisphere: boolean;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
  hasDegreeSign: boolean;
}

type AnglePair = Record<keyof Coordinates, Angle>;

const MAX_TEXT_LENGTH = 100;
const FORMAT_MESSAGE = 'Enter latitude, then longitude, like 32.7712, -79.8946';
/** A mirror image is suggested when it is this near the reference, and this many times nearer. */
const MIRROR = { maxDistanceKm: 2000, minDistanceRatio: 5 };
/** O is east in German and Dutch (Ost, oost), but west in French and Spanish (ouest, oeste). */
const HEMISPHERE = '([NSEWO])';
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^${HEMISPHERE}? ?([+-])? ?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?${HEMISPHERE}?$`,
);
/** Direction marks and zero-width characters, which maps apps put around copied coordinates. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** RFC 5870; Android puts a pin's position in `q`, after "geo:0,0". */
const GEO_URI_PATTERN = /^GEO:(?:0,0\?Q=)?(-?[\d.]+),\s?(-?[\d.]+)/;

function normalizeText(text: string): string {
  const normalized = text
    .replace(INVISIBLE_CHARACTERS, '')
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\bLAT(?:ITUDE)?\b:?|\b(?:LON(?:G|GITUDE)?|LNG)\b:?|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  // Marine notices write 32-46.272N. Without a letter, a hyphen between digits can be a sign.
  return /[NSEWO]/.test(normalized) && !GEO_URI_PATTERN.test(normalized)
    ? normalized.replace(/(\d)-(?=\d)/g, '$1 ')
    : normalized;
}

function getAxis(hemisphere: string | undefined): Angle['axis'] {
  if (hemisphere === undefined) return null;
  return 'NS'.includes(hemisphere) ? 'lat' : 'lon';
}

function parseNormalizedAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere: string | undefined = prefix ?? suffix;
  const parts = [degreesText, minutesText, secondsText].filter((part) => part !== undefined);
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) =>
    Number(part.replace(',', '.')),
  );
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  const isSignContradicted = sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
  if ((prefix && suffix) || isSignContradicted || hasInnerFraction) return null;
  if (minutes >= 60 || seconds >= 60) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: isNegative ? 0 - magnitude : magnitude,
    axis: getAxis(hemisphere),
    hasHemisphere: sign !== undefined || (hemisphere !== undefined && hemisphere !== 'O'),
    partCount: parts.length,
    hasDegreeSign: text.includes('°'),
  };
}

/** Parses one latitude or longitude: degrees, degrees and minutes, or with seconds too. */
export function parseAngle(text: string): Angle | null {
  return text.length > MAX_TEXT_LENGTH ? null : parseNormalizedAngle(normalizeText(text));
}

/** Requires one notation for both angles, so that half a position is never read as a whole one. */
function pairAngles(left: string, right: string): AnglePair | null {
  const first = parseNormalizedAngle(left);
  const second = parseNormalizedAngle(right);
  if (!first || !second) return null;
  if (first.axis && second.axis) {
    if (first.axis === second.axis) return null;
    return first.axis === 'lat' ? { lat: first, lon: second } : { lat: second, lon: first };
  }
  // "32 46.272 79 53.676 W" is a whole position, but "32 46 W" is one angle.
  const endsWithLongitudeLetter = /[EWO]$/.test(right) && !Number.isInteger(first.degrees);
  const isPair =
    first.axis === null &&
    (second.axis === null || endsWithLongitudeLetter) &&
    first.partCount === second.partCount &&
    first.hasDegreeSign === second.hasDegreeSign;
  return isPair ? { lat: first, lon: second } : null;
}

/** The comma in "52,37" is a decimal mark; the one in "52.37,4.89" is a separator. */
function isInsideNumber(left: string, right: string): boolean {
  const isDecimalComma = /^,\d/.test(right) && !/[.,]\d+$/.test(left);
  return /\d$/.test(left) && (/^\d/.test(right) || isDecimalComma);
}

/**
 * A comma can be a decimal mark and a space can separate minutes, so every split of the text is
 * tried. Null unless all splits that parse agree.
 */
function findAnglePair(text: string): AnglePair | null {
  const pairsByValue = new Map<string, AnglePair>();
  for (let index = 1; index < text.length; index += 1) {
    const left = text.slice(0, index);
    const right = text.slice(index);
    const pair = isInsideNumber(left, right)
      ? null
      : pairAngles(left, right.replace(/^ ?[,;/]/, ''));
    if (pair) pairsByValue.set(`${pair.lat.degrees} ${pair.lon.degrees}`, pair);
  }
  return pairsByValue.size === 1 ? [...pairsByValue.values()][0] : null;
}

function parseAnglePair(text: string): AnglePair | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalized = normalizeText(text);
  const geoUri = GEO_URI_PATTERN.exec(normalized);
  if (!geoUri) return findAnglePair(normalized);
  // In a URI the absence of a sign means north or east.
  const [lat, lon] = geoUri.slice(1).map((number) => number.replace(/^(?!-)/, '+'));
  return pairAngles(lat, lon);
}

function findHemisphereQuestion(
  pair: AnglePair,
  reference: Coordinates,
): HemisphereQuestion | null {
  const literal = { lat: pair.lat.degrees, lon: pair.lon.degrees };
  // A writer who gives one minus sign would not leave out another.
  if (literal.lat < 0 || literal.lon < 0) return null;
  const suggested = {
    lat: reference.lat < 0 && !pair.lat.hasHemisphere ? -literal.lat : literal.lat,
    lon: reference.lon < 0 && !pair.lon.hasHemisphere ? -literal.lon : literal.lon,
  };
  const suggestedDistanceKm = getDistanceKm(reference, suggested);
  const isLikelier =
    suggestedDistanceKm <= MIRROR.maxDistanceKm &&
    MIRROR.minDistanceRatio * suggestedDistanceKm < getDistanceKm(reference, literal);
  return isLikelier ? { suggested, literal } : null;
}

function describeQuestion({ suggested }: HemisphereQuestion): string {
  const letters = [suggested.lat < 0 && 'S', suggested.lon < 0 && 'W'].filter(Boolean);
  return `Is the ${letters.join(' and ')} missing? ${formatCoordinates(suggested)} is much nearer.`;
}

/**
 * Parses a typed or pasted position: "32.7712, -79.8946", "52,37 4,89", "N 32° 46.272 W 79° 53.676",
 * `32°46'16"N 79°53'41"W`, "32-46.272N 079-53.676W" or "geo:52.37,4.89". With `reference`, a position
 * near the angler, a text that seems to lack its S or W gives a question instead of a position.
 */
export function parseCoordinates(
  text: string,
  reference: Coordinates | null = null,
): CoordinatesParseResult {
  const pair = parseAnglePair(text);
  if (!pair) return { isValid: false, message: FORMAT_MESSAGE };
  if (Math.abs(pair.lat.degrees) > 90) {
    return { isValid: false, message: 'Latitude comes first and must be between -90 and 90' };
  }
  if (Math.abs(pair.lon.degrees) > 180) {
    return { isValid: false, message: 'Longitude must be between -180 and 180' };
  }
  const question = reference && findHemisphereQuestion(pair, reference);
  if (question) return { isValid: false, message: describeQuestion(question), question };
  return { isValid: true, coordinates: { lat: pair.lat.degrees, lon: pair.lon.degrees } };
}
