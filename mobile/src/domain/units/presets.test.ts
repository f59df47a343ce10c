import { DEFAULT_UNIT_CHOICE, IMPERIAL_UNITS, METRIC_UNITS, resolveUnits } from './presets';

const BRITISH_UNITS = { ...METRIC_UNITS, length: 'in', weight: 'lb', speed: 'mph', distance: 'mi' };

test.each([
  ['US', IMPERIAL_UNITS],
  ['GB', BRITISH_UNITS],
  ['DE', METRIC_UNITS],
  [null, METRIC_UNITS],
])('the region %s determines the default units', (regionCode, expectedUnits) => {
  expect(resolveUnits(DEFAULT_UNIT_CHOICE, regionCode)).toEqual(expectedUnits);
});

test('the imperial preset keeps Celsius, millibars and meters in GB', () => {
  expect(resolveUnits({ preset: 'imperial', overrides: {} }, 'GB')).toEqual(BRITISH_UNITS);
});

test('a preset takes precedence over the region', () => {
  expect(resolveUnits({ preset: 'metric', overrides: {} }, 'US')).toEqual(METRIC_UNITS);
});

test('an override changes only its quantity', () => {
  const units = resolveUnits({ preset: 'metric', overrides: { speed: 'knots' } }, 'AU');

  expect(units).toEqual({ ...METRIC_UNITS, speed: 'knots' });
});
