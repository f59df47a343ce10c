import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { saveSession } from '@/stores/sessionStore';
import { getUnitChoice } from '@/stores/settingsStore';

import { getFakeAccount, getSession } from './support/accounts';
import { createTestServices } from './support/createTestServices';
import { mountApp, pressButton, renderApp, restartApp } from './support/renderApp';

/** The value of `creel.settings` in release 1.0.0, after choosing "in / lb". */
const SETTINGS_V1 = '{"state":{"units":"imperial","hasCompletedOnboarding":true},"version":1}';

async function selectOption(groupName, optionName) {
  const group = await screen.findByLabelText(groupName);
  fireEvent.press(within(group).getByRole('radio', { name: optionName }));
}

async function selectKnots() {
  await pressButton('Profile');
  await pressButton(/Choose each unit/);
  await selectOption('Wind', 'knots');
}

describe('units', () => {
  test('the region GB defaults to Celsius, mph, millibars and meters', async () => {
    await renderApp({ regionCode: 'GB' });

    await pressButton('Profile');

    expect(await screen.findByText('°C · mph · mb · m')).toBeOnTheScreen();
  });

  test('the unit of one quantity survives a restart', async () => {
    const services = await renderApp();
    await selectKnots();

    await restartApp(services);
    await pressButton('Profile');

    expect(await screen.findByText('°C · kn · mb · m')).toBeOnTheScreen();
  });

  test('a preset replaces the overrides', async () => {
    await renderApp();
    await selectKnots();
    await pressButton('Back');

    await selectOption('Units', 'in / lb');

    expect(await screen.findByText('°F · mph · inHg · ft')).toBeOnTheScreen();
  });

  test('a preset chosen offline is sent to the account after a restart', async () => {
    const services = await renderApp({ login: 'free', isOnline: false });
    getFakeAccount(services).units = 'metric';
    await pressButton('Profile');
    await selectOption('Units', 'in / lb');
    await screen.findByText('Your plan couldn’t load');
    screen.unmount();
    services.network.setOnline(true);

    await renderApp({ services });

    await waitFor(() => expect(getFakeAccount(services).units).toBe('imperial'));
  });

  test('a preset chosen on another phone applies', async () => {
    const services = await renderApp({ login: 'free' });
    getFakeAccount(services).units = 'imperial';

    await restartApp(services);

    await waitFor(() => expect(getUnitChoice(getSession().userId).preset).toBe('imperial'));
  });

  test('an account’s units do not apply to the guest after sign-out', async () => {
    await renderApp({ login: 'free', units: 'imperial' });
    await pressButton('Profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByRole('tab', { name: 'Log' });
    await pressButton('Profile');

    expect(await screen.findByText('°C · kph · mb · m')).toBeOnTheScreen();
  });
});

describe('settings version 1', () => {
  test.each([
    ['a guest', false],
    ['an account', true],
  ])('keeps the units of %s', async (_owner, hasSession) => {
    const services = createTestServices({ isOnline: false });
    const session = hasSession ? services.api.accounts.createTestLogin('free') : null;
    await saveSession(services.secureStore, session);
    await AsyncStorage.setItem('creel.settings', SETTINGS_V1);

    await mountApp(services);
    await pressButton('Profile');

    expect(await screen.findByText('°F · mph · inHg · ft')).toBeOnTheScreen();
  });
});

describe('theme', () => {
  test('choosing Dark recolors the open screen', async () => {
    await renderApp();
    await pressButton('Profile');

    await selectOption('Theme', 'Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: COLORS_BY_SCHEME.dark.textStrong });
  });

  test('the stored theme is applied to native views at launch', async () => {
    const { appearance } = await renderApp({ settings: { theme: 'dark' } });

    expect(appearance.setTheme).toHaveBeenLastCalledWith('dark');
  });
});
