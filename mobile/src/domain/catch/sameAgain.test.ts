import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import { formatQuantity } from '../units/units';
import { stepLength } from './sameAgain';

test.each([
  [42, 5, METRIC_UNITS, '47 cm'],
  [41.7, -1, METRIC_UNITS, '41 cm'],
  [3, -5, METRIC_UNITS, '1 cm'],
  [498, 5, METRIC_UNITS, '500 cm'],
  [40.64, 0.25, IMPERIAL_UNITS, '16.25 in'],
  [42, 1, IMPERIAL_UNITS, '17.5 in'],
  [499, 1, IMPERIAL_UNITS, '196.75 in'],
])('%s cm stepped by %s', (lengthCm, step, units, expected) => {
  expect(formatQuantity('length', stepLength(lengthCm, step, units), units)).toBe(expected);
});
