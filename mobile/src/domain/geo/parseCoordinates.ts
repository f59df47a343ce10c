import type { Coordinates } from './geo';

/** `message` is written for the user and names the cause. */
export type CoordinatesParseResult =
  { isValid: true; coordinates: Coordinates } | { isValid: false; message: string };

interface Angle {
  degrees: number;
  /** Known only when a hemisphere letter is given. */
  axis: keyof Coordinates | null;
  partCount: number;
  hasDegreeSign: boolean;
}

const MAX_TEXT_LENGTH = 100;
const FORMAT_MESSAGE = 'Enter latitude, then longitude, like 32.7712, -79.8946';
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\bLAT(?:ITUDE)?\b:?|\b(?:LON(?:G|GITUDE)?|LNG)\b:?|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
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
  const axis = hemisphere === undefined ? null : 'NS'.includes(hemisphere) ? 'lat' : 'lon';
  return {
    degrees: isNegative ? 0 - magnitude : magnitude,
    axis,
    partCount: parts.length,
    hasDegreeSign: text.includes('°'),
  };
}

/** Requires one notation for both angles, so that half a position is never read as a whole one. */
function isPair(first: Angle, second: Angle): boolean {
  if (first.axis && second.axis) return first.axis !== second.axis;
  return (
    first.axis === second.axis &&
    first.partCount === second.partCount &&
    first.hasDegreeSign === second.hasDegreeSign
  );
}

function combineAngles(first: Angle | null, second: Angle | null): Coordinates | null {
  if (!first || !second || !isPair(first, second)) return null;
  return first.axis === 'lon'
    ? { lat: second.degrees, lon: first.degrees }
    : { lat: first.degrees, lon: second.degrees };
}

/** The comma in "52,37" is a decimal mark; the one in "52.37,4.89" is a separator. */
function isInsideNumber(left: string, right: string): boolean {
  const isDecimalComma = /^,\d/.test(right) && !/[.,]\d+$/.test(left);
  return /\d$/.test(left) && (/^\d/.test(right) || isDecimalComma);
}

/**
 * A comma can be a decimal mark and a space can separate minutes, so every split of the text is
 * tried. The text is accepted only when all splits that parse agree.
 */
function findInterpretations(text: string): Coordinates[] {
  const interpretations = new Map<string, Coordinates>();
  for (let index = 1; index < text.length; index += 1) {
    const left = text.slice(0, index);
    const right = text.slice(index);
    if (isInsideNumber(left, right)) continue;
    const first = parseAngle(left);
    const second = parseAngle(right.replace(/^ ?[,;/]/, ''));
    const coordinates = combineAngles(first, second);
    if (coordinates) interpretations.set(`${coordinates.lat} ${coordinates.lon}`, coordinates);
  }
  return [...interpretations.values()];
}

/**
 * Parses a typed or pasted position: "32.7712, -79.8946", "52,37 4,89", "N 32° 46.272 W 79° 53.676"
 * or `32°46'16"N 79°53'41"W`.
 */
export function parseCoordinates(text: string): CoordinatesParseResult {
  const interpretations =
    text.length > MAX_TEXT_LENGTH ? [] : findInterpretations(normalizeText(text));
  const [coordinates] = interpretations;
  if (!coordinates || interpretations.length > 1) {
    return { isValid: false, message: FORMAT_MESSAGE };
  }
  if (Math.abs(coordinates.lat) > 90) {
    return { isValid: false, message: 'Latitude comes first and must be between -90 and 90' };
  }
  if (Math.abs(coordinates.lon) > 180) {
    return { isValid: false, message: 'Longitude must be between -180 and 180' };
  }
  return { isValid: true, coordinates };
}
