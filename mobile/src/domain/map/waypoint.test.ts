import { parseLocationInput, toLocationInput } from '../geo/locationInput';
import { getChangedFields, waypointFormSchema } from './waypoint';

const POSITION = { lat: 32.77123456, lon: -79.89461234 };

function parseForm(overrides) {
  return waypointFormSchema.safeParse({
    name: 'Reed bay',
    note: '',
    location: toLocationInput(POSITION),
    ...overrides,
  });
}

test('an untouched position is saved unrounded', () => {
  expect(parseForm({}).data).toMatchObject(POSITION);
});

test('surrounding spaces are removed', () => {
  expect(parseForm({ name: ' Reed bay ', note: ' Deep\n' }).data).toMatchObject({
    name: 'Reed bay',
    note: 'Deep',
  });
});

test('an emoji counts as one character', () => {
  expect(parseForm({ name: '🐟'.repeat(60) }).success).toBe(true);
});

test.each([
  ['name', '   ', 'Give the waypoint a name'],
  ['name', 'x'.repeat(61), 'Use at most 60 characters'],
  ['note', 'x'.repeat(501), 'Use at most 500 characters'],
  ['location', toLocationInput(null), 'Choose the spot or enter coordinates'],
  ['location', parseLocationInput('10, 200'), 'Longitude must be between -180 and 180'],
])('an invalid %s has its own message (%#)', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  [{}, {}],
  [{ name: 'Reed point' }, { name: 'Reed point' }],
  [{ note: '' }, { note: '' }],
  [{ lat: 3 }, { lat: 3, lon: 2 }],
])('after the edit %j the changed fields are %j', (edit, expected) => {
  const initial = { name: 'Reed bay', note: 'Drop-off', lat: 1, lon: 2 };

  expect(getChangedFields(initial, { ...initial, ...edit })).toEqual(expected);
});
