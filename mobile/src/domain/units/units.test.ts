import { formatDistance, formatQuantity, formatWeight } from './units';

test.each([
  ['length', 42, 'metric', '42 cm'],
  ['length', 42, 'imperial', '16.5 in'],
  ['speed', 20, 'imperial', '12 mph'],
  ['pressure', 1012.5, 'imperial', '29.90 inHg'],
  ['temperature', -0.2, 'metric', '0 °C'],
  ['temperature', 21, 'imperial', '70 °F'],
  ['height', 1.9, 'imperial', '6.2 ft'],
] as const)('%s %d in %s reads %s', (quantity, value, units, expected) => {
  expect(formatQuantity(quantity, value, units)).toBe(expected);
});

test.each([
  [0.3402, '12 oz'],
  [3.40194, '7 lb 8 oz'],
  [0.905, '2 lb'],
  [0.01, '0.4 oz'],
])('%d kg reads %s', (weightKg, expected) => {
  expect(formatWeight(weightKg, 'imperial')).toBe(expected);
});

test.each([
  [0.25, 'metric', '250 m'],
  [0.9999, 'metric', '1 km'],
  [0.1, 'imperial', '328 ft'],
  [25, 'imperial', '16 mi'],
] as const)('%d km in %s reads %s', (distanceKm, units, expected) => {
  expect(formatDistance(distanceKm, units)).toBe(expected);
});
