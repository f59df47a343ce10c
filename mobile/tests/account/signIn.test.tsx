import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/dateTime';
import { verifyLoginCode } from '@/services/accounts/accountApi';
import { createAppleSignIn } from '@/services/accounts/appleSignIn';
import { createApiClient } from '@/services/api/client';

import { getSession } from '../support/accounts';
import { createTestServices, TEST_NOW } from '../support/createTestServices';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import {
  addCatch,
  EMAIL,
  enterCode,
  getCatchCount,
  openCodeStep,
  requestCode,
  signIn,
  signOut,
  waitForRequest,
} from './steps';

const FIRST_LAUNCH = { settings: { hasCompletedOnboarding: false } };

describe('onboarding', () => {
  test('Continue as a guest opens the tabs', async () => {
    await renderApp(FIRST_LAUNCH);

    await pressButton('Continue as a guest');

    expect(await screen.findByRole('tab', { name: 'Identify' })).toBeOnTheScreen();
  });

  test('does not request the location permission at launch', async () => {
    const { location } = await renderApp({ ...FIRST_LAUNCH, locationPermission: 'undetermined' });

    await screen.findByRole('button', { name: 'Allow' });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('Allow requests the location permission', async () => {
    await renderApp({ ...FIRST_LAUNCH, locationPermission: 'undetermined' });

    await pressButton('Allow');

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  test('hides Apple when the server has not configured it', async () => {
    const services = { ...createTestServices(), appleSignIn: createAppleSignIn('') };

    await renderApp({ ...FIRST_LAUNCH, services });

    await waitForRequest(services, 'GET /auth/methods');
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

  test('a correct code whose reply was lost signs in on the retry', async () => {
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

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test('a code that another phone used has its own message', async () => {
    const { api, transport } = await renderApp();
    await openCodeStep();
    const code = api.accounts.getLoginCode(EMAIL)!;
    await verifyLoginCode(createApiClient(transport), EMAIL, code);

    await enterCode(code);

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

  test('a rate-limited request shows the remaining wait', async () => {
    const { clock } = await renderApp();
    await openCodeStep();
    await pressButton('Use a different e-mail');
    clock.setNow(TEST_NOW + 15_000);

    await pressButton('Send me a code');

    expect(await screen.findByText(/Try again in 45 seconds/)).toBeOnTheScreen();
  });

  test('a countdown replaces the resend button at first', async () => {
    await renderApp();

    await openCodeStep();

    expect(screen.getByText('Send a new code in 60 s')).toBeOnTheScreen();
  });

  test('a new code can be requested after the countdown', async () => {
    const { api, clock } = await renderApp();
    await openCodeStep();
    const firstCode = api.accounts.getLoginCode(EMAIL);
    clock.setNow(TEST_NOW + MINUTE_MS);

    await pressButton('Send a new code');

    await screen.findByText('Send a new code in 60 s');
    expect(api.accounts.getLoginCode(EMAIL)).not.toBe(firstCode);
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

  test('sign-out warns about unsynced changes', async () => {
    const services = await renderApp({ login: 'free', isOnline: false });
    await addCatch(services, getSession().userId);
    await pressButton('Profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 change isn’t backed up yet/)).toBeOnTheScreen();
  });

  test('sign-out keeps unsynced changes for the account', async () => {
    const services = await renderApp({ login: 'free', isOnline: false });
    const { userId } = getSession();
    await addCatch(services, userId);
    await pressButton('Profile');

    await signOut();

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
