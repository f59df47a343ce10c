import { getRandomValues } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { mockAppState } from '../../tests/support/appState';
import { deviceLinks, deviceLocale, deviceNetwork, deviceRandomSource } from './system';

jest.mock('expo-crypto');
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-network');

describe('the network', () => {
  const setAppState = mockAppState();

  async function subscribeWhileOffline() {
    const subscription = { remove: jest.fn() };
    const listener = jest.fn();
    jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
    const unsubscribe = deviceNetwork.subscribe(listener);
    await Promise.resolve();
    return { listener, subscription, unsubscribe };
  }

  test('reports the current state to a new listener', async () => {
    const { listener } = await subscribeWhileOffline();

    expect(listener.mock.calls).toEqual([[false]]);
  });

  test.each([true, undefined])('is online after isConnected becomes %s', async (isConnected) => {
    const { listener } = await subscribeWhileOffline();

    jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('is read again on return to the foreground', async () => {
    const { listener } = await subscribeWhileOffline();
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

    await setAppState('active');

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('stops reporting after unsubscribing', async () => {
    const { listener, subscription, unsubscribe } = await subscribeWhileOffline();

    unsubscribe();
    await setAppState('active');

    expect(subscription.remove).toHaveBeenCalled();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [false, false],
  [null, true],
])('the 24-hour setting %s reads as %s', (uses24hourClock, expectedValue) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);

  expect(deviceLocale.uses24HourClock()).toBe(expectedValue);
});

test('openUrl rejects when no app handles the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found'));

  await expect(deviceLinks.openUrl('geo:0,0')).rejects.toThrow('No Activity');
});

test('the largest random fraction is below 1', () => {
  jest.mocked(getRandomValues).mockImplementation((array) => array.fill(2 ** 32 - 1));

  expect(deviceRandomSource.getRandomFraction()).toBe(1 - 2 ** -32);
});
