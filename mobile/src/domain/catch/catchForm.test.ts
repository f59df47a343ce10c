import fc from 'fast-check';

import { createCatchFields } from '../../../tests/support/catchFields';
import { toLocationInput } from '../geo/locationInput';
import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import type { Units } from '../units/units';
import type { Catch, CatchFields } from './catch';
import {
  type CatchFormValues,
  createCatchSchema,
  getChangedFields,
  toCatchFormValues,
} from './catchForm';

const NOW = Date.parse('2027-05-11T11:41:00Z');

function parseEdit(
  stored: Partial<CatchFields>,
  edits: Partial<CatchFormValues>,
  units: Units = METRIC_UNITS,
) {
  const context = { units, now: NOW, original: createCatchFields(stored) as Catch };
  const values = { ...toCatchFormValues(context), ...edits };
  const result = createCatchSchema(values, context).safeParse(values);
  return {
    changes: result.data && getChangedFields(context.original, result.data.fields),
    errorPaths: result.error?.issues.map(({ path }) => path[0]),
  };
}

test('an edit of the bait rewrites no other field', () => {
  fc.assert(
    fc.property(
      fc.record({
        lengthCm: fc.option(fc.double({ min: 0, max: 500, noNaN: true })),
        weightKg: fc.option(fc.double({ min: 0, max: 1000, noNaN: true })),
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        caughtAt: fc.integer({ min: 0, max: NOW + 300_000 }),
      }),
      fc.constantFrom(METRIC_UNITS, IMPERIAL_UNITS),
      (stored, units) => {
        expect(parseEdit(stored, { bait: ' Jig ' }, units).changes).toEqual({ bait: 'Jig' });
      },
    ),
  );
});

test('a cleared length and bait become null', () => {
  const { changes } = parseEdit({ lengthCm: 42, bait: 'Jig' }, { length: '', bait: ' ' });
  expect(changes).toEqual({ lengthCm: null, bait: null });
});

test('every invalid field is reported at once', () => {
  const { errorPaths } = parseEdit(
    {},
    {
      species: { speciesId: null, speciesText: '  ' },
      length: '600',
      weight: { amount: '1001', ounces: '' },
      bait: 'x'.repeat(101),
      time: NOW + 1,
      location: toLocationInput(null),
      notes: 'x'.repeat(2001),
    },
  );
  expect(errorPaths).toEqual(['species', 'length', 'weight', 'bait', 'time', 'location', 'notes']);
});

test('a chosen time is read on the clock of the chosen spot', () => {
  const { changes } = parseEdit(
    {},
    {
      time: { year: 2027, month: 5, day: 11, hour: 17, minute: 21 },
      location: toLocationInput({ lat: -33.8523, lon: 151.2108 }),
    },
  );
  expect(changes?.caughtAt).toBe(Date.parse('2027-05-11T17:21:00+10:00'));
});
