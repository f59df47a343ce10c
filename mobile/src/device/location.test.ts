import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 59.3, longitude: -18.1 } })),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

test('getCurrentPosition resolves to the fix’s coordinates', async () => {
  expect(await deviceLocation.getCurrentPosition()).toEqual({ lat: 59.3, lon: -18.1 });
});

test('a fix never opens Android’s location dialog', async () => {
  await deviceLocation.getCurrentPosition();

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('the last known position is null when the phone has none', async () => {
  expect(await deviceLocation.getLastKnownPosition()).toBeNull();
});

test('the last known position is at most an hour old', async () => {
  await deviceLocation.getLastKnownPosition();

  expect(getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 3_600_000 });
});
