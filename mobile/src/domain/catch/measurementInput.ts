/** Typed lengths and weights. Error messages are written for the user. */
import { z } from 'zod';

import {
  CM_PER_INCH,
  formatNumber,
  formatValue,
  getDisplayUnit,
  KG_PER_POUND,
  OUNCES_PER_POUND,
  type Units,
} from '../units/units';

const MAX_LENGTH_CM = 500;
const MAX_WEIGHT_KG = 1000;

/** `amount` is in kilograms or pounds; `ounces` is blank in metric. */
export interface WeightInput {
  amount: string;
  ounces: string;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** A comma or a point is the decimal mark, `symbol` may follow the number, and blank is null. */
function createDecimalSchema(symbol: string) {
  return z.string().transform((rawText, context) => {
    const text = rawText.replace(new RegExp(`${symbol}\\s*$`, 'i'), '').trim();
    if (text === '') return null;
    const value = Number(text.replace(',', '.'));
    if (THOUSANDS_PATTERN.test(text)) {
      context.addIssue(`Is that ${value} or ${text.replace(',', '')}? Type it that way.`);
    } else if (value < 0) {
      context.addIssue('This can’t be less than 0');
    } else if (!DECIMAL_PATTERN.test(text)) {
      context.addIssue(`Enter a number in ${symbol}, like 12 or 12.5`);
    }
    return value;
  });
}

/** Parses to unrounded centimetres. */
export function createLengthSchema(units: Units): z.ZodType<number | null, string> {
  const { symbol } = getDisplayUnit('length', units);
  const cmPerUnit = units.length === 'cm' ? 1 : CM_PER_INCH;
  const limit = Math.floor((MAX_LENGTH_CM / cmPerUnit) * 10) / 10;
  return createDecimalSchema(symbol)
    .transform((length) => (length === null ? null : length * cmPerUnit))
    .pipe(z.number().max(MAX_LENGTH_CM, `Length must be 0 to ${limit} ${symbol}`).nullable());
}

/** Parses to unrounded kilograms. */
export function createWeightSchema(units: Units): z.ZodType<number | null, WeightInput> {
  const symbol = units.weight;
  const kgPerUnit = units.weight === 'kg' ? 1 : KG_PER_POUND;
  const limit = Math.floor(MAX_WEIGHT_KG / kgPerUnit);
  return z
    .object({ amount: createDecimalSchema(symbol), ounces: createDecimalSchema('oz') })
    .transform(({ amount, ounces }) =>
      amount === null && ounces === null
        ? null
        : ((amount ?? 0) + (ounces ?? 0) / OUNCES_PER_POUND) * kgPerUnit,
    )
    .pipe(z.number().max(MAX_WEIGHT_KG, `Weight must be 0 to ${limit} ${symbol}`).nullable());
}

export function toLengthInput(lengthCm: number | null, units: Units): string {
  return lengthCm === null ? '' : formatValue('length', lengthCm, units);
}

export function toWeightInput(weightKg: number | null, units: Units): WeightInput {
  if (weightKg === null) return { amount: '', ounces: '' };
  if (units.weight === 'kg') return { amount: formatNumber(weightKg, 3), ounces: '' };
  const totalOunces = Number(((weightKg / KG_PER_POUND) * OUNCES_PER_POUND).toFixed(1));
  return {
    amount: String(Math.floor(totalOunces / OUNCES_PER_POUND)),
    ounces: formatNumber(totalOunces % OUNCES_PER_POUND, 1),
  };
}
