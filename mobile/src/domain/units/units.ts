/** Values are stored metric; these functions convert and format them for display. */

export const CM_PER_INCH = 2.54;
export const KG_PER_POUND = 0.45359237;
export const OUNCES_PER_POUND = 16;
export const KM_PER_MILE = 1.609344;
export const METERS_PER_FOOT = 0.3048;
const KPH_PER_KNOT = 1.852;
const MB_PER_INHG = 33.8639;
const MM_PER_INCH = 25.4;

/** The unit of each quantity. The first option is the unit that it is stored in. */
export interface Units {
  length: 'cm' | 'in';
  weight: 'kg' | 'lb';
  temperature: 'celsius' | 'fahrenheit';
  speed: 'kph' | 'mph' | 'knots';
  pressure: 'mb' | 'inHg';
  /** Of the tide. */
  height: 'm' | 'ft';
  precipitation: 'mm' | 'in';
  distance: 'km' | 'mi';
}

/** The quantities that read as one number and one symbol. */
export type Quantity = Exclude<keyof Units, 'weight' | 'distance'>;

interface DisplayUnit {
  symbol: string;
  convert: (metricValue: number) => number;
  decimalCount: number;
}

function createUnit(symbol: string, divisor: number, decimalCount: number): DisplayUnit {
  return { symbol, convert: (metricValue) => metricValue / divisor, decimalCount };
}

const DISPLAY_UNITS: { [Name in Quantity]: Record<Units[Name], DisplayUnit> } = {
  length: { cm: createUnit('cm', 1, 1), in: createUnit('in', CM_PER_INCH, 1) },
  speed: {
    kph: createUnit('kph', 1, 0),
    mph: createUnit('mph', KM_PER_MILE, 0),
    knots: createUnit('kn', KPH_PER_KNOT, 0),
  },
  pressure: { mb: createUnit('mb', 1, 0), inHg: createUnit('inHg', MB_PER_INHG, 2) },
  height: { m: createUnit('m', 1, 1), ft: createUnit('ft', METERS_PER_FOOT, 1) },
  precipitation: { mm: createUnit('mm', 1, 1), in: createUnit('in', MM_PER_INCH, 2) },
  temperature: {
    celsius: createUnit('°C', 1, 0),
    fahrenheit: { symbol: '°F', convert: (celsius) => celsius * 1.8 + 32, decimalCount: 0 },
  },
};

export function getDisplayUnit<Name extends Quantity>(quantity: Name, units: Units): DisplayUnit {
  return DISPLAY_UNITS[quantity][units[quantity]];
}

/** Rounds to at most `decimalCount` decimals, without trailing zeros or a negative zero. */
export function formatNumber(value: number, decimalCount: number): string {
  return String(Number(value.toFixed(decimalCount)));
}

/** Enough for eighths of an inch. */
const MAX_TYPED_DECIMAL_COUNT = 3;
const CONVERSION_TOLERANCE = 1e-7;

/**
 * Keeps every decimal of a `value` that was typed in this unit, such as 16.25 in. One that was
 * converted from another unit has endless decimals, and is rounded to `decimalCount`.
 */
export function roundMeasurement(value: number, decimalCount: number): number {
  const typedValue = Number(value.toFixed(MAX_TYPED_DECIMAL_COUNT));
  const isTyped = Math.abs(typedValue - value) < CONVERSION_TOLERANCE;
  return isTyped ? typedValue : Number(value.toFixed(decimalCount));
}

/** The converted number without its symbol: 20 kph is "12" in mph. */
export function formatValue(quantity: Quantity, metricValue: number, units: Units): string {
  const { convert, decimalCount } = getDisplayUnit(quantity, units);
  const value = convert(metricValue);
  // Instrument readings keep trailing zeros, as in "29.90 inHg"; a length reads "42 cm".
  if (quantity !== 'length') return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
  return units.length === 'in'
    ? String(roundMeasurement(value, decimalCount))
    : formatNumber(value, decimalCount);
}

export function formatQuantity(quantity: Quantity, metricValue: number, units: Units): string {
  return `${formatValue(quantity, metricValue, units)} ${getDisplayUnit(quantity, units).symbol}`;
}

export function formatWeight(weightKg: number, units: Units): string {
  if (units.weight === 'kg') return `${formatNumber(weightKg, weightKg < 1 ? 3 : 2)} kg`;
  const exactOunces = (weightKg / KG_PER_POUND) * OUNCES_PER_POUND;
  const totalOunces = roundMeasurement(exactOunces, exactOunces < 1 ? 1 : 0);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  const ouncesText = formatNumber(totalOunces % OUNCES_PER_POUND, MAX_TYPED_DECIMAL_COUNT);
  if (pounds === 0) return `${ouncesText} oz`;
  return ouncesText === '0' ? `${pounds} lb` : `${pounds} lb ${ouncesText} oz`;
}

export function formatDistance(distanceKm: number, units: Units): string {
  if (units.distance === 'km') {
    const meters = Math.round(distanceKm * 1000);
    return meters < 1000
      ? `${meters} m`
      : `${formatNumber(distanceKm, distanceKm < 10 ? 1 : 0)} km`;
  }
  const miles = distanceKm / KM_PER_MILE;
  if (miles < 0.1) return `${Math.round((distanceKm * 1000) / METERS_PER_FOOT)} ft`;
  return `${formatNumber(miles, miles < 10 ? 1 : 0)} mi`;
}
