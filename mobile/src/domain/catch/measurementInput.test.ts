import fc from 'fast-check';

import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import { formatWeight } from '../units/units';
import { createLengthSchema, createWeightSchema, toWeightInput } from './measurementInput';

function parseWeight(units, amount: string, ounces = '') {
  return createWeightSchema(units).safeParse({ amount, ounces });
}

test.each(['3,5', '3.5', ' 3,50 ', '3.5 kg', '3,5KG'])('a weight of "%s" is 3.5 kg', (text) => {
  expect(parseWeight(METRIC_UNITS, text).data).toBe(3.5);
});

test('0 lb 12 oz is stored as 0.3402 kg and reads 12 oz', () => {
  const weightKg = parseWeight(IMPERIAL_UNITS, '0', '12').data!;
  expect(weightKg).toBeCloseTo(0.3402, 4);
  expect(formatWeight(weightKg, IMPERIAL_UNITS)).toBe('12 oz');
});

test('7.5 lb is stored as 3.40194 kg and reads 7 lb 8 oz', () => {
  const weightKg = parseWeight(IMPERIAL_UNITS, '7.5').data!;
  expect(weightKg).toBeCloseTo(3.40194, 5);
  expect(formatWeight(weightKg, IMPERIAL_UNITS)).toBe('7 lb 8 oz');
});

test('a blank weight is null', () => {
  expect(parseWeight(IMPERIAL_UNITS, ' ', '').data).toBeNull();
});

test('a comma before three digits is refused as ambiguous', () => {
  expect(parseWeight(METRIC_UNITS, '1,000').error?.issues[0].message).toMatch('Is that 1 or 1000?');
});

test('a comma after a leading zero is a decimal mark', () => {
  expect(parseWeight(METRIC_UNITS, '0,250').data).toBe(0.25);
});

test.each(['abc', '1e2', '0x10', '1.2.3', '1 5', 'Infinity', '.', '-4', '16 in'])(
  'a length of "%s" cm is refused',
  (text) => {
    expect(createLengthSchema(METRIC_UNITS).safeParse(text).success).toBe(false);
  },
);

test.each(['0', '500'])('a length of %s cm is within the limits', (text) => {
  expect(createLengthSchema(METRIC_UNITS).parse(text)).toBe(Number(text));
});

test('limits are explained in the user’s units', () => {
  expect(createLengthSchema(IMPERIAL_UNITS).safeParse('197').error?.issues[0].message).toBe(
    'Length must be 0 to 196.8 in',
  );
  expect(parseWeight(IMPERIAL_UNITS, '2205').error?.issues[0].message).toBe(
    'Weight must be 0 to 2204 lb',
  );
});

test('a stored weight fills its fields to within half a tenth of an ounce', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 999, noNaN: true }),
      fc.constantFrom(METRIC_UNITS, IMPERIAL_UNITS),
      (weightKg, units) => {
        const parsedKg = createWeightSchema(units).parse(toWeightInput(weightKg, units));
        expect(Math.abs(parsedKg! - weightKg)).toBeLessThan(0.0015);
      },
    ),
  );
});
