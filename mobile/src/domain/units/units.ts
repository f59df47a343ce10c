/** Values are stored metric; these functions convert and format them for display. */
export type UnitSystem = 'metric' | 'imperial';

export const CM_PER_INCH = 2.54;
export const KG_PER_POUND = 0.45359237;
export const OUNCES_PER_POUND = 16;
export const KM_PER_MILE = 1.609344;
export const METERS_PER_FOOT = 0.3048;
const MB_PER_INHG = 33.8639;

interface DisplayUnit {
  symbol: string;
  convert: (metricValue: number) => number;
  decimalCount: number;
}

function createUnit(symbol: string, divisor: number, decimalCount: number): DisplayUnit {
  return { symbol, convert: (metricValue) => metricValue / divisor, decimalCount };
}

/** The metric unit of each quantity is the one that it is stored in. */
export const DISPLAY_UNITS = {
  length: { metric: createUnit('cm', 1, 1), imperial: createUnit('in', CM_PER_INCH, 1) },
  speed: { metric: createUnit('kph', 1, 0), imperial: createUnit('mph', KM_PER_MILE, 0) },
  pressure: { metric: createUnit('mb', 1, 0), imperial: createUnit('inHg', MB_PER_INHG, 2) },
  height: { metric: createUnit('m', 1, 1), imperial: createUnit('ft', METERS_PER_FOOT, 1) },
  precipitation: { metric: createUnit('mm', 1, 1), imperial: createUnit('in', 25.4, 2) },
  temperature: {
    metric: createUnit('°C', 1, 0),
    imperial: { symbol: '°F', convert: (celsius: number) => celsius * 1.8 + 32, decimalCount: 0 },
  },
} satisfies Record<string, Record<UnitSystem, DisplayUnit>>;

export type Quantity = keyof typeof DISPLAY_UNITS;

/** Rounds to at most `decimalCount` decimals, without trailing zeros or a negative zero. */
export function formatNumber(value: number, decimalCount: number): string {
  return String(Number(value.toFixed(decimalCount)));
}

/** The converted number without its symbol: `formatValue('speed', 20, 'imperial')` is "12". */
export function formatValue(quantity: Quantity, metricValue: number, units: UnitSystem): string {
  const { convert, decimalCount } = DISPLAY_UNITS[quantity][units];
  const roundedText = formatNumber(convert(metricValue), decimalCount);
  // A length reads "42 cm"; instrument readings keep their decimals, as in "29.90 inHg".
  return quantity === 'length' ? roundedText : Number(roundedText).toFixed(decimalCount);
}

export function formatQuantity(quantity: Quantity, metricValue: number, units: UnitSystem): string {
  return `${formatValue(quantity, metricValue, units)} ${DISPLAY_UNITS[quantity][units].symbol}`;
}

export function formatWeight(weightKg: number, units: UnitSystem): string {
  if (units === 'metric') return `${formatNumber(weightKg, weightKg < 1 ? 3 : 2)} kg`;
  const exactOunces = (weightKg / KG_PER_POUND) * OUNCES_PER_POUND;
  if (exactOunces < 1) return `${formatNumber(exactOunces, 1)} oz`;
  const totalOunces = Math.round(exactOunces);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  const ounces = totalOunces % OUNCES_PER_POUND;
  if (pounds === 0) return `${ounces} oz`;
  return ounces === 0 ? `${pounds} lb` : `${pounds} lb ${ounces} oz`;
}

export function formatDistance(distanceKm: number, units: UnitSystem): string {
  if (units === 'metric') {
    const metres = Math.round(distanceKm * 1000);
    return metres < 1000
      ? `${metres} m`
      : `${formatNumber(distanceKm, distanceKm < 10 ? 1 : 0)} km`;
  }
  const miles = distanceKm / KM_PER_MILE;
  if (miles < 0.1) return `${Math.round((distanceKm * 1000) / METERS_PER_FOOT)} ft`;
  return `${formatNumber(miles, miles < 10 ? 1 : 0)} mi`;
}
