import fc from 'fast-check';

import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import { formatWeight } from '../units/units';
import {
  changeWeightAmount,
  createLengthSchema,
  createWeightSchema,
  toWeightInput,
} from './measurementInput';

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

test.each(['15 3/4', '15¾', '15 ¾', '15-3/4', '15 3/4"', '15,75 in', '15.75 inches'])(
  'a length of %s is stored as 40.005 cm',
  (text) => {
    expect(createLengthSchema(IMPERIAL_UNITS).parse(text)).toBeCloseTo(40.005, 6);
  },
);

test.each(['153/4', '15 3/0', '15 3/', 'abc'])('a length of "%s" in asks for inches', (text) => {
  expect(createLengthSchema(IMPERIAL_UNITS).safeParse(text).error?.issues[0].message).toBe(
    'Enter inches, like 16, 16.5 or 15 3/4',
  );
});

test('a typed 12.25 oz fills its field unrounded', () => {
  const weight = { amount: '0', ounces: '12.25' };
  const weightKg = createWeightSchema(IMPERIAL_UNITS).parse(weight);

  expect(toWeightInput(weightKg, IMPERIAL_UNITS)).toEqual(weight);
});

test('typing 7.5 key by key over 2 lb 11.6 oz clears the ounces', () => {
  const weight = ['7', '7.', '7.5'].reduce(changeWeightAmount, { amount: '2', ounces: '11.6' });

  expect(weight).toEqual({ amount: '7.5', ounces: '' });
});

test('typing whole pounds keeps the ounces', () => {
  expect(changeWeightAmount({ amount: '2', ounces: '11.6' }, '3').ounces).toBe('11.6');
});

test('decimal pounds together with ounces are refused', () => {
  const result = createWeightSchema(IMPERIAL_UNITS).safeParse({ amount: '7.5', ounces: '4' });

  expect(result.error?.issues[0].message).toBe('Use decimal pounds or ounces, not both');
});
