/** Lengths and weights as spreadsheets hold them: "42", "42,5 cm", `15 3/4"`, "7 lbs 4 oz". */
import { MAX_LENGTH_CM, MAX_WEIGHT_KG, parseAmount } from '../../catch/measurementInput';
import { CM_PER_INCH, KG_PER_POUND, OUNCES_PER_POUND } from '../../units/units';
import { createValueError } from '../importedText';

export type SizeQuantity = 'length' | 'weight';

/** `factor` converts to centimeters or kilograms. */
const UNITS = {
  cm: { quantity: 'length', factor: 1, names: 'centimet(?:er|re)s?|cms?|см' },
  mm: { quantity: 'length', factor: 0.1, names: 'millimet(?:er|re)s?|mm' },
  in: { quantity: 'length', factor: CM_PER_INCH, names: 'inch(?:es)?|ins?|pulgadas|pulg|pouces' },
  ft: { quantity: 'length', factor: 12 * CM_PER_INCH, names: 'feet|foot|ft' },
  m: { quantity: 'length', factor: 100, names: 'met(?:er|re)s?|m' },
  kg: { quantity: 'weight', factor: 1, names: 'kilograms?|kilos?|kgs?|кг' },
  lb: { quantity: 'weight', factor: KG_PER_POUND, names: 'pounds?|lbs?|libras' },
  oz: { quantity: 'weight', factor: KG_PER_POUND / OUNCES_PER_POUND, names: 'ounces?|ozs?' },
  g: { quantity: 'weight', factor: 0.001, names: 'gramm?e?s?|gr|g' },
} as const;

export type SizeUnit = keyof typeof UNITS;

const UNIT_SYMBOLS = Object.keys(UNITS) as SizeUnit[];
const LIMITS = {
  length: { max: MAX_LENGTH_CM, description: 'is longer than any fish that Creel can log.' },
  weight: { max: MAX_WEIGHT_KG, description: 'is heavier than any fish that Creel can log.' },
};

export function listSizeUnits(quantity: SizeQuantity): SizeUnit[] {
  return UNIT_SYMBOLS.filter((unit) => UNITS[unit].quantity === quantity);
}

function joinUnitNames(quantity: SizeQuantity): string {
  return listSizeUnits(quantity)
    .map((unit) => UNITS[unit].names)
    .join('|');
}

export const LENGTH_UNIT_PATTERN = joinUnitNames('length');
export const WEIGHT_UNIT_PATTERN = joinUnitNames('weight');

const UNIT_NAME_PATTERNS = UNIT_SYMBOLS.map((unit) => ({
  unit,
  pattern: new RegExp(`^(?:${UNITS[unit].names})$`),
}));
const MAX_CELL_LENGTH = 40;
const DECIMAL_PATTERN = /^\d+(\.\d+)?(e[+-]?\d+)?$/i;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([,. ])\d{3}(\.\d+)?$/;
const MISSING_PATTERN = /^([-–—?.]*|-1(\.0)?|n\/?a|nan|null|none|unknown)$/i;
/** An amount and the unit that follows it, if any. */
const PART_PATTERN = /([\d.,/⁄ ¼½¾⅓⅔⅛⅜⅝⅞-]+)([a-zа-я]+\.?,?|$)/g;

export function findSizeUnit(name: string): SizeUnit | undefined {
  const key = name.toLowerCase().replace(/[\s()[\].,]/g, '');
  return UNIT_NAME_PATTERNS.find(({ pattern }) => pattern.test(key))?.unit;
}

export function isUnitName(text: string): boolean {
  return findSizeUnit(text) !== undefined;
}

export function isMissingValue(text: string): boolean {
  return MISSING_PATTERN.test(text);
}

function splitParts(text: string): { amount: string; unitName: string }[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/[０-９．]/g, (character) => character.normalize('NFKC'))
    .replace(/''|["”″]/g, 'in')
    .replace(/['’′]/g, 'ft')
    .replace(/#$/, 'lb');
  if (normalizedText.replace(PART_PATTERN, '') !== '') return [];
  return [...normalizedText.matchAll(PART_PATTERN)].map(([, amount, unitName]) => ({
    amount: amount.trim(),
    unitName,
  }));
}

/** Whether `text` is an amount that names no unit itself. */
export function needsUnit(text: string): boolean {
  if (text.length > MAX_CELL_LENGTH || isMissingValue(text) || Number(text) === 0) return false;
  return DECIMAL_PATTERN.test(text) || splitParts(text)[0]?.unitName === '';
}

/** In kilograms or centimeters a thousand is beyond the limits, so there a mark is decimal. */
function convertPart(text: string, amountText: string, unit: SizeUnit): number {
  const mark = THOUSANDS_PATTERN.exec(amountText)?.[1];
  const isSmallUnit = unit === 'g' || unit === 'mm';
  const isAmbiguous = isSmallUnit ? mark === '.' : mark === ',' && (unit === 'lb' || unit === 'oz');
  if (isAmbiguous) throw createValueError(text, 'could have a decimal or a thousands mark.');
  const amount = parseAmount(mark && isSmallUnit ? amountText.replace(mark, '') : amountText);
  return (amount ?? NaN) * UNITS[unit].factor;
}

function sumParts(text: string, quantity: SizeQuantity, columnUnit: SizeUnit | null): number {
  const isPlainNumber = DECIMAL_PATTERN.test(text) && !THOUSANDS_PATTERN.test(text);
  if (isPlainNumber && columnUnit) return Number(text) * UNITS[columnUnit].factor;
  const parts = text.length > MAX_CELL_LENGTH ? [] : splitParts(text);
  const values = parts.map(({ amount, unitName }, index) => {
    // The 4 of "7 lb 4" counts ounces.
    const followsPounds = index === 1 && findSizeUnit(parts[0].unitName) === 'lb';
    const impliedUnit = index === 0 ? columnUnit : followsPounds ? 'oz' : null;
    const unit = unitName === '' ? impliedUnit : findSizeUnit(unitName);
    return unit && UNITS[unit].quantity === quantity ? convertPart(text, amount, unit) : NaN;
  });
  return values.length === 0 ? NaN : values.reduce((sum, value) => sum + value);
}

/**
 * Returns centimeters or kilograms. Null for a blank or zero, and for an amount without a unit
 * while `columnUnit` is null.
 *
 * @throws RowError if `text` is not a size, or is beyond the limit.
 */
export function parseSizeCell(
  text: string,
  quantity: SizeQuantity,
  columnUnit: SizeUnit | null,
): number | null {
  if (isMissingValue(text) || Number(text) === 0) return null;
  if (columnUnit === null && needsUnit(text)) return null;
  const value = sumParts(text, quantity, columnUnit);
  if (Number.isNaN(value)) throw createValueError(text, `isn’t a ${quantity}.`);
  if (value > LIMITS[quantity].max) throw createValueError(text, LIMITS[quantity].description);
  return value === 0 ? null : value;
}
