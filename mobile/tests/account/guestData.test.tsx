import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { defineAccountValue } from '@/services/accounts/accountStorage';
import { useSessionStore } from '@/stores/sessionStore';
import { getUnitChoice } from '@/stores/settingsStore';

import { getSession } from '../support/accounts';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { addCatch, dismissDialog, getCatchCount, signIn, signOut } from './steps';

const GUEST_QUESTION = 'Add your guest log?';
/** Stands for every value of `useStoredValue`, such as the forecast's town. */
const storedTown = defineAccountValue<string>('town.v1');

async function startGuestWithData() {
  const services = await renderApp({ units: 'metric' });
  await addCatch(services, 'guest');
  await storedTown.write('guest', 'Montauk');
  return services;
}

async function signInToExistingAccount(services: TestServices) {
  await signIn(services, services.api.accounts.createTestLogin('free').email!);
  await screen.findByText(GUEST_QUESTION);
}

async function waitForProfile() {
  await screen.findByText('Free plan');
}

async function getSettings(ownerId: string) {
  return { units: getUnitChoice(ownerId).preset, town: await storedTown.read(ownerId) };
}

describe('a guest who creates an account', () => {
  test('keeps the log without a question', async () => {
    const services = await startGuestWithData();

    await signIn(services);

    await waitForProfile();
    await waitFor(async () => expect(await getCatchCount(services, getSession().userId)).toBe(1));
  });

  test('keeps the settings', async () => {
    const services = await startGuestWithData();

    await signIn(services);

    await waitForProfile();
    expect(await getSettings(getSession().userId)).toEqual({ units: 'metric', town: 'Montauk' });
  });

  test('leaves no settings for the next person', async () => {
    const services = await startGuestWithData();
    await signIn(services);
    await signOut();

    await signIn(services, 'next@example.com');

    await waitForProfile();
    expect(await getSettings(getSession().userId)).toEqual({ units: null, town: null });
  });
});

describe('a guest who signs in to an existing account', () => {
  test('adds the log by agreeing', async () => {
    const services = await startGuestWithData();
    await signInToExistingAccount(services);

    await pressButton('Add to my account');

    await waitForProfile();
    await waitFor(async () => expect(await getCatchCount(services, getSession().userId)).toBe(1));
  });

  test('keeps the log as the guest’s with Keep separate', async () => {
    const services = await startGuestWithData();
    await signInToExistingAccount(services);

    await pressButton('Keep separate');

    await waitForProfile();
    expect(await getCatchCount(services, 'guest')).toBe(1);
  });

  test('stays a guest by dismissing the question', async () => {
    await signInToExistingAccount(await startGuestWithData());

    await dismissDialog();

    expect(useSessionStore.getState().session).toBeNull();
  });

  test('is asked again after dismissing the question', async () => {
    await signInToExistingAccount(await startGuestWithData());
    await dismissDialog();

    await pressButton('Verify code');

    expect(await screen.findByText(GUEST_QUESTION)).toBeOnTheScreen();
  });
});

describe('after Keep separate and a restart, the next person who signs up', () => {
  async function signUpAsNextPerson() {
    const services = await startGuestWithData();
    await signInToExistingAccount(services);
    await pressButton('Keep separate');
    await signOut();
    await restartApp(services);
    await signIn(services, 'next@example.com');
  }

  test('is asked about the guest log', async () => {
    await signUpAsNextPerson();

    expect(await screen.findByText(GUEST_QUESTION)).toBeOnTheScreen();
  });

  test('gets none of the guest’s settings by declining', async () => {
    await signUpAsNextPerson();

    await pressButton('Keep separate');

    await waitForProfile();
    expect(await getSettings(getSession().userId)).toEqual({ units: null, town: null });
  });
});

describe('after an upgrade from version 1.0', () => {
  test('a guest log on a phone that an account has used is not moved unasked', async () => {
    const services = createTestServices();
    await addCatch(services, 'guest');
    await AsyncStorage.setItem(`creel.${crypto.randomUUID()}.transferSourceId.v1`, 'null');
    await renderApp({ services });

    await signIn(services);

    expect(await screen.findByText(GUEST_QUESTION)).toBeOnTheScreen();
  });

  test('the signed-in account keeps the guest’s value that it showed', async () => {
    await storedTown.write('guest', 'Montauk');

    await renderApp({ login: 'free' });

    expect(await storedTown.read(getSession().userId)).toBe('Montauk');
  });
});
