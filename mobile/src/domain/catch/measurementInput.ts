/** Typed lengths and weights. Error messages are written for the user. */
import { z } from 'zod';

import {
  CM_PER_INCH,
  formatNumber,
  formatValue,
  KG_PER_POUND,
  OUNCES_PER_POUND,
  roundMeasurement,
  type Units,
} from '../units/units';

export const MAX_LENGTH_CM = 500;
export const MAX_WEIGHT_KG = 1000;

/** `amount` is in kilograms or pounds; `ounces` is blank with kilograms. */
export interface WeightInput {
  amount: string;
  ounces: string;
}

/** `suffix` matches the ways in which the unit is typed after the number. */
const TYPED_UNITS = {
  cm: { name: 'centimetres', examples: '42 or 42.5', suffix: /cms?\.?$/i },
  in: { name: 'inches', examples: '16, 16.5 or 15 3/4', suffix: /(inch(es)?|ins?\.?|["”″]|'')$/i },
  kg: { name: 'kilograms', examples: '3 or 3.5', suffix: /(kgs?\.?|kilos?)$/i },
  lb: { name: 'pounds', examples: '7 or 7.5', suffix: /(lbs?\.?|pounds?)$/i },
  oz: { name: 'ounces', examples: '12 or 12.5', suffix: /(oz\.?|ounces?)$/i },
};

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const FRACTION_CHARACTERS = /[¼½¾⅐-⅞]/;

/** Reads "12", "12.5", "12,5", "15 3/4", "15-3/4" and "15¾"; null for any other text. */
export function parseAmount(rawText: string): number | null {
  // NFKD turns "¾" into "3⁄4"; the space keeps it apart from the whole number.
  const text = rawText.replace(FRACTION_CHARACTERS, ' $&').normalize('NFKD').trim();
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) return null;
  const [whole, numerator, denominator] = fraction.slice(1).map((digits) => Number(digits ?? 0));
  // An improper fraction such as "153/4" is a missing space.
  return numerator < denominator ? whole + numerator / denominator : null;
}

/** The unit may follow the number, and blank is null. */
function createAmountSchema(unit: keyof typeof TYPED_UNITS) {
  const { name, examples, suffix } = TYPED_UNITS[unit];
  return z.string().transform((rawText, context) => {
    const text = rawText.trim().replace(suffix, '').trim();
    if (text === '') return null;
    const value = parseAmount(text);
    if (THOUSANDS_PATTERN.test(text)) {
      context.addIssue(`Is that ${value} or ${text.replace(',', '')}? Type it that way.`);
    } else if (/^[-−]/.test(text)) {
      context.addIssue('This can’t be less than 0');
    } else if (value === null) {
      context.addIssue(`Enter ${name}, like ${examples}`);
    }
    return value;
  });
}

/** Parses to unrounded centimeters. */
export function createLengthSchema(units: Units): z.ZodType<number | null, string> {
  const cmPerUnit = units.length === 'cm' ? 1 : CM_PER_INCH;
  const limit = Math.floor((MAX_LENGTH_CM / cmPerUnit) * 10) / 10;
  return createAmountSchema(units.length)
    .transform((length) => (length === null ? null : length * cmPerUnit))
    .pipe(z.number().max(MAX_LENGTH_CM, `Length must be 0 to ${limit} ${units.length}`).nullable());
}

/** Parses to unrounded kilograms. */
export function createWeightSchema(units: Units): z.ZodType<number | null, WeightInput> {
  const kgPerUnit = units.weight === 'kg' ? 1 : KG_PER_POUND;
  const limit = Math.floor(MAX_WEIGHT_KG / kgPerUnit);
  return z
    .object({ amount: createAmountSchema(units.weight), ounces: createAmountSchema('oz') })
    .refine(
      ({ amount, ounces }) => Number.isInteger(amount ?? 0) || !ounces,
      'Use decimal pounds or ounces, not both',
    )
    .transform(({ amount, ounces }) =>
      amount === null && ounces === null
        ? null
        : ((amount ?? 0) + (ounces ?? 0) / OUNCES_PER_POUND) * kgPerUnit,
    )
    .pipe(z.number().max(MAX_WEIGHT_KG, `Weight must be 0 to ${limit} ${units.weight}`).nullable());
}

/** Decimal pounds are the whole weight, so they replace the ounces that were in the form. */
export function changeWeightAmount(weight: WeightInput, amount: string): WeightInput {
  const hasFraction = /[.,/⁄]/.test(amount) || FRACTION_CHARACTERS.test(amount);
  return { amount, ounces: hasFraction ? '' : weight.ounces };
}

export function toLengthInput(lengthCm: number | null, units: Units): string {
  return lengthCm === null ? '' : formatValue('length', lengthCm, units);
}

export function toWeightInput(weightKg: number | null, units: Units): WeightInput {
  if (weightKg === null) return { amount: '', ounces: '' };
  if (units.weight === 'kg') return { amount: formatNumber(weightKg, 3), ounces: '' };
  const totalOunces = roundMeasurement((weightKg / KG_PER_POUND) * OUNCES_PER_POUND, 1);
  return {
    amount: String(Math.floor(totalOunces / OUNCES_PER_POUND)),
    ounces: formatNumber(totalOunces % OUNCES_PER_POUND, 3),
  };
}
