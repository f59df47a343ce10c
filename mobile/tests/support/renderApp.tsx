import { setImmediate } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { UnitPreset } from '@/domain/units/presets';
import { App } from '@/shell/App';
import { getOwnerId, saveSession, useSessionStore } from '@/stores/sessionStore';
import { type Settings, setUnitChoice, useSettingsStore } from '@/stores/settingsStore';

import type { TestLoginKind } from '../../dev/fakeApi/accounts';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from './createTestServices';

beforeEach(async () => {
  // The whole app updates from real timers and background tasks, at moments that no test can wrap
  // in `act`. React schedules those as on a phone, and tests await what they expect to see.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useSessionStore.setState({ session: null });
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await AsyncStorage.clear();
});

interface RenderOptions extends TestServiceOptions {
  /** A guest when omitted. */
  login?: TestLoginKind;
  settings?: Partial<Settings>;
  units?: UnitPreset;
  /** Services that the test has already arranged. */
  services?: TestServices;
}

/** Mounts the app on the existing storage. */
export async function mountApp(services: TestServices) {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

/** Renders the whole app, past onboarding, on fake services. */
export async function renderApp({ login, settings, units, ...options }: RenderOptions = {}) {
  const services = options.services ?? createTestServices(options);
  if (login) await saveSession(services.secureStore, services.api.accounts.createTestLogin(login));
  useSettingsStore.setState({ hasCompletedOnboarding: true, ...settings });
  if (units) setUnitChoice(getOwnerId(), { preset: units, overrides: {} });
  await mountApp(services);
  return services;
}

/** Mounts the app again on the same storage, as after a restart. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await mountApp(services);
}

export async function pressButton(name: string | RegExp) {
  await waitFor(async () => {
    const button = screen.getByRole('button', { name, disabled: false });
    // The effects of the render that showed the button run in the next task, before any real press.
    await setImmediate();
    // If they remounted or disabled the button, `waitFor` looks for it again.
    expect(button).toBeOnTheScreen();
    expect(button).toBeEnabled();
    fireEvent.press(button);
  });
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
