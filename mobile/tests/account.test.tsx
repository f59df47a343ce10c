import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { countRecords } from '@/database/recordCounts';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { createAppleSignIn } from '@/services/accounts/appleSignIn';
import { useSessionStore } from '@/stores/sessionStore';

import { getFakeAccount, getSession } from './support/accounts';
import { createCatchFields } from './support/catchFields';
import { createTestServices, TEST_NOW, type TestServices } from './support/createTestServices';
import { pressButton, renderApp, restartApp } from './support/renderApp';

const EMAIL = 'ada@example.com';
const FIRST_LAUNCH = { settings: { hasCompletedOnboarding: false } };

async function requestCode(emailText = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), emailText);
  await pressButton('Send me a code');
}

async function enterCode(code: string | undefined) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

async function openCodeStep(email = EMAIL) {
  await pressButton('Profile');
  await pressButton('Sign in');
  await requestCode(email);
  await screen.findByLabelText('Sign-in code');
}

async function signIn(services: TestServices, email = EMAIL) {
  await openCodeStep(email);
  await enterCode(services.api.accounts.getLoginCode(email));
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
}

async function addCatch(services: TestServices, ownerId: string) {
  const database = await getOwnerDatabase(services.openDatabase, ownerId);
  await act(() => createCatch({ ...services, database }, createCatchFields()));
}

async function getCatchCount(services: TestServices, ownerId: string) {
  return (await countRecords(await getOwnerDatabase(services.openDatabase, ownerId))).catchCount;
}

describe('onboarding', () => {
  test('a guest goes on to the tabs', async () => {
    await renderApp(FIRST_LAUNCH);

    await pressButton('Continue as a guest');

    expect(await screen.findByRole('tab', { name: 'Identify' })).toBeOnTheScreen();
  });

  test('asks for the location only when Allow is pressed', async () => {
    const { location } = await renderApp({ ...FIRST_LAUNCH, locationPermission: 'undetermined' });
    expect(location.requestPermission).not.toHaveBeenCalled();

    await pressButton('Allow');

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  test('hides Apple when the server has not configured it', async () => {
    const services = { ...createTestServices(), appleSignIn: createAppleSignIn('') };

    await renderApp({ ...FIRST_LAUNCH, services });

    await waitFor(() => expect(services.api.requestLog).toContain('GET /auth/methods'));
    await act(async () => {});
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  test('signing in leads to the tabs, whatever the case and spaces of the address', async () => {
    const services = await renderApp(FIRST_LAUNCH);
    await pressButton('Continue with e-mail');
    await requestCode(' Ada@Example.com ');
    await screen.findByLabelText('Sign-in code');

    await enterCode(services.api.accounts.getLoginCode(EMAIL));

    expect(await screen.findByRole('tab', { name: 'Identify' })).toBeOnTheScreen();
    expect(getSession().email).toBe(EMAIL);
  });
});

describe('sign-in codes', () => {
  test('a malformed address is refused without a request', async () => {
    const { api } = await renderApp(FIRST_LAUNCH);
    await pressButton('Continue with e-mail');

    await requestCode('ada@example');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(api.requestLog).not.toContain('POST /auth/code');
  });

  test('a wrong code has its own message', async () => {
    await renderApp();
    await openCodeStep();

    await enterCode('000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('an expired code has its own message', async () => {
    const { api, clock } = await renderApp();
    await openCodeStep();
    clock.setNow(TEST_NOW + 10 * MINUTE_MS);

    await enterCode(api.accounts.getLoginCode(EMAIL));

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  test('a reused code has its own message', async () => {
    const { api } = await renderApp();
    await openCodeStep();
    api.setInterceptor(async (_request, respond) => {
      await respond();
      throw new TypeError('The reply was lost.');
    });
    await enterCode(api.accounts.getLoginCode(EMAIL));
    await screen.findByText(/can’t reach the server/);
    api.setInterceptor(null);

    await pressButton('Verify code');

    expect(await screen.findByText(/That code has already been used/)).toBeOnTheScreen();
  });

  test('too many wrong codes have their own message', async () => {
    const { api } = await renderApp();
    await openCodeStep();
    for (let attempt = 1; attempt <= 5; attempt++) {
      await enterCode('000000');
      await waitFor(() => expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(''));
      await screen.findByText(/That code isn’t right/);
    }

    await enterCode(api.accounts.getLoginCode(EMAIL));

    expect(await screen.findByText(/Too many wrong codes/)).toBeOnTheScreen();
  });

  test('a rate-limited request says how long to wait', async () => {
    const { clock } = await renderApp();
    await openCodeStep();
    await pressButton('Use a different e-mail');
    clock.setNow(TEST_NOW + 15_000);

    await pressButton('Send me a code');

    expect(await screen.findByText(/Try again in 45 seconds/)).toBeOnTheScreen();
  });

  test('a new code can be requested after the countdown', async () => {
    const { api, clock } = await renderApp();
    await openCodeStep();
    const firstCode = api.accounts.getLoginCode(EMAIL);
    expect(screen.getByText('Send a new code in 60 s')).toBeOnTheScreen();
    clock.setNow(TEST_NOW + MINUTE_MS);

    await pressButton('Send a new code');

    await waitFor(() => expect(api.accounts.getLoginCode(EMAIL)).not.toBe(firstCode));
  });
});

describe('guest records', () => {
  async function signInToExistingAccount() {
    const services = await renderApp();
    await addCatch(services, 'guest');
    const { email } = services.api.accounts.createTestLogin('free');
    await signIn(services, email!);
    await screen.findByText(/You saved 1 catch on this phone/);
    return services;
  }

  test('move into a new account without a question', async () => {
    const services = await renderApp();
    await addCatch(services, 'guest');

    await signIn(services);

    await screen.findByText('Free plan');
    await waitFor(async () => expect(await getCatchCount(services, getSession().userId)).toBe(1));
  });

  test('move into an existing account when the user agrees', async () => {
    const services = await signInToExistingAccount();

    await pressButton('Add to my account');

    await screen.findByText('Free plan');
    await waitFor(async () => expect(await getCatchCount(services, getSession().userId)).toBe(1));
  });

  test('stay with the guest when the user declines', async () => {
    const services = await signInToExistingAccount();

    await pressButton('Keep separate');

    await screen.findByText('Free plan');
    expect(await getCatchCount(services, getSession().userId)).toBe(0);
    expect(await getCatchCount(services, 'guest')).toBe(1);
  });
});

describe('sessions', () => {
  test('signing in again after an expired session returns to the previous screen', async () => {
    const services = await renderApp({ login: 'free' });
    const { userId, email } = getSession();
    services.api.accounts.revokeSessions(userId);
    await restartApp(services);
    await pressButton('Profile');
    await pressButton('Sign in again');
    await pressButton('Send me a code');
    await screen.findByLabelText('Sign-in code');

    await enterCode(services.api.accounts.getLoginCode(email!));

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sign-in code')).toBeNull();
  });

  test('sign-out warns about unsynced changes and keeps them for the account', async () => {
    const services = await renderApp({ login: 'free', isOnline: false });
    const { userId } = getSession();
    await addCatch(services, userId);
    await pressButton('Profile');

    await pressButton('Sign out');
    await screen.findByText(/1 change isn’t backed up yet/);
    await pressButton('Yes, sign out');

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
    expect(await getCatchCount(services, userId)).toBe(1);
  });

  test('sign-out revokes the token', async () => {
    const { api } = await renderApp({ login: 'free' });
    const { token } = getSession();
    await pressButton('Profile');

    await signOut();

    await waitFor(() => expect(() => api.accounts.getAccount(token)).toThrow('unauthorized'));
  });

  test('the next account has none of the previous one’s catches, plan or quota', async () => {
    const services = await renderApp({ login: 'premium' });
    await addCatch(services, getSession().userId);
    await pressButton('Profile');
    await screen.findByText('Annual plan');
    await signOut();

    await signIn(services);

    expect(await screen.findByText('3 of 3 left this month')).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
    expect(await getCatchCount(services, getSession().userId)).toBe(0);
  });
});

describe('deletion', () => {
  async function deleteAccountWithCatch(isOnline: boolean, arrangeApi = (_api) => {}) {
    const services = await renderApp({ login: 'free', isOnline });
    const { userId } = getSession();
    await addCatch(services, userId);
    await services.files.importFile('file:///photo.jpg', `${userId}/photos/photo.jpg`);
    await pressButton('Profile');
    await pressButton('Delete account');
    arrangeApi(services.api);
    await pressButton('Delete everything');
    return { services, userId };
  }

  /** Offline, the plan card behind the dialog shows the same message. */
  async function waitForDialogError() {
    const dialog = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
    await within(dialog).findByText(/can’t reach the server/);
  }

  test('leaves nothing of the account on the phone', async () => {
    const { services, userId } = await deleteAccountWithCatch(true);

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());

    expect(await getCatchCount(services, userId)).toBe(0);
    expect([...services.files.contents.keys()].join()).not.toContain(userId);
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(userId);
  });

  test('after a lost reply, a restart finishes clearing the phone', async () => {
    const { services, userId } = await deleteAccountWithCatch(true, (api) =>
      api.setInterceptor(async (request, respond) => {
        if (request.method === 'DELETE') await respond();
        throw new TypeError('Network request failed');
      }),
    );
    await waitForDialogError();
    services.api.setInterceptor(null);

    await restartApp(services);

    await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
    expect(await getCatchCount(services, userId)).toBe(0);
  });

  test('a failed request is not repeated after a restart', async () => {
    const { services } = await deleteAccountWithCatch(false);
    await waitForDialogError();
    act(() => services.network.setOnline(true));

    await restartApp(services);

    await pressButton('Profile');
    await screen.findByText('Free plan');
    expect(services.api.requestLog.join()).not.toContain('DELETE');
  });

  test('offline, it fails and loses nothing', async () => {
    const { services, userId } = await deleteAccountWithCatch(false);

    await waitForDialogError();

    expect(getSession().userId).toBe(userId);
    expect(await getCatchCount(services, userId)).toBe(1);
  });
});
