import { IMPERIAL_UNITS, METRIC_UNITS } from './presets';
import { formatDistance, formatQuantity, formatWeight } from './units';

test.each([
  ['length', 42, METRIC_UNITS, '42 cm'],
  ['length', 42, IMPERIAL_UNITS, '16.5 in'],
  ['length', 16.25 * 2.54, IMPERIAL_UNITS, '16.25 in'],
  ['speed', 37, { ...METRIC_UNITS, speed: 'knots' }, '20 kn'],
  ['speed', 20, IMPERIAL_UNITS, '12 mph'],
  ['pressure', 1012.5, IMPERIAL_UNITS, '29.90 inHg'],
  ['temperature', -0.2, METRIC_UNITS, '0 °C'],
  ['temperature', 21, IMPERIAL_UNITS, '70 °F'],
  ['height', 1.9, IMPERIAL_UNITS, '6.2 ft'],
] as const)('formats %s %d, case %#', (quantity, value, units, expected) => {
  expect(formatQuantity(quantity, value, units)).toBe(expected);
});

test.each([
  [0.3402, '12 oz'],
  [3.40194, '7 lb 8 oz'],
  [(12.5 / 16) * 0.45359237, '12.5 oz'],
  [0.905, '2 lb'],
  [0.01, '0.4 oz'],
])('%d kg reads %s', (weightKg, expected) => {
  expect(formatWeight(weightKg, IMPERIAL_UNITS)).toBe(expected);
});

test.each([
  [0.25, METRIC_UNITS, '250 m'],
  [0.9999, METRIC_UNITS, '1 km'],
  [0.1, IMPERIAL_UNITS, '328 ft'],
  [25, IMPERIAL_UNITS, '16 mi'],
] as const)('formats the distance %d km, case %#', (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});
