import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { deleteAccount } from '@/services/accounts/accountApi';
import { createApiClient } from '@/services/api/client';

import type { TestLoginKind } from '../../dev/fakeApi/accounts';
import { getSession } from '../support/accounts';
import type { TestServices } from '../support/createTestServices';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import {
  addCatch,
  dismissDialog,
  enterCode,
  getCatchCount,
  getOpenDialog,
  hasCatchPhoto,
  signIn,
  waitForGuest,
  waitForRequest,
} from './steps';

const DELETED_TITLE = 'Your account no longer exists';

async function startWithCatch(login: TestLoginKind = 'free', isOnline = true) {
  const services = await renderApp({ login, isOnline });
  await addCatch(services, getSession().userId);
  return { services, ...getSession() };
}

/** Every stored key, file path and catch of the account. */
async function listAccountData(services: TestServices, userId: string): Promise<string[]> {
  const names = [...services.files.contents.keys(), ...(await AsyncStorage.getAllKeys())];
  const catches = Array<string>(await getCatchCount(services, userId)).fill('catch');
  return [...names.filter((name) => name.includes(userId)), ...catches];
}

function waitForGuestCatch(services: TestServices) {
  return waitFor(async () => expect(await getCatchCount(services, 'guest')).toBe(1));
}

describe('a deletion on this phone', () => {
  async function confirmDeletion() {
    await pressButton('Profile');
    await pressButton('Delete account');
    await pressButton('Delete everything');
  }

  /** Offline, the plan card behind the dialog shows the same message. */
  async function waitForDialogError() {
    await within(getOpenDialog()).findByText(/can’t reach the server/);
  }

  test('leaves nothing of the account', async () => {
    const { services, userId } = await startWithCatch();

    await confirmDeletion();

    await waitForGuest();
    expect(await listAccountData(services, userId)).toEqual([]);
  });

  test('finishes by itself after a lost reply', async () => {
    const { services, userId } = await startWithCatch();
    services.api.setInterceptor(async (request, respond) => {
      if (request.method === 'DELETE') await respond();
      throw new TypeError('Network request failed');
    });
    await confirmDeletion();
    await waitForDialogError();
    services.api.setInterceptor(null);

    await restartApp(services);

    await waitForGuest();
    expect(await listAccountData(services, userId)).toEqual([]);
  });

  test('is not repeated after a restart if the request failed', async () => {
    const { services } = await startWithCatch('free', false);
    await confirmDeletion();
    await waitForDialogError();
    await act(async () => services.network.setOnline(true));

    await restartApp(services);

    await pressButton('Profile');
    await screen.findByText('Free plan');
    expect(services.api.requestLog.join()).not.toContain('DELETE');
  });

  test('that failed does not erase the log after a later deletion elsewhere', async () => {
    const { services, email } = await startWithCatch('free', false);
    await confirmDeletion();
    await waitForDialogError();
    await act(async () => services.network.setOnline(true));
    await screen.findByText('Free plan');
    services.api.accounts.deleteAccount(email!);

    await restartApp(services);

    expect(await screen.findByText(DELETED_TITLE)).toBeOnTheScreen();
  });

  test('loses nothing when it fails offline', async () => {
    const { services, userId } = await startWithCatch('free', false);

    await confirmDeletion();

    await waitForDialogError();
    expect(await getCatchCount(services, userId)).toBe(1);
  });
});

describe('after a deletion on another phone', () => {
  async function deleteOnAnotherPhone(login: TestLoginKind = 'free') {
    const account = await startWithCatch(login);
    await pressButton('Profile');
    await screen.findByText(/left this/);
    await act(() => deleteAccount(createApiClient(account.services.transport, account)));
    await restartApp(account.services);
    await screen.findByText(DELETED_TITLE);
    return account;
  }

  test('Profile no longer shows Premium, also offline after a restart', async () => {
    const { services } = await deleteOnAnotherPhone('premium');
    await act(async () => services.network.setOnline(false));
    await restartApp(services);

    await pressButton('Decide later');
    await pressButton('Profile');

    await screen.findByText('This account was deleted');
    expect(screen.queryByText(/Premium|Annual plan|session has expired/)).toBeNull();
  });

  test('Erase my log leaves nothing of the account', async () => {
    const { services, userId } = await deleteOnAnotherPhone();

    await pressButton('Erase my log');

    await waitForGuest();
    expect(await listAccountData(services, userId)).toEqual([]);
  });

  test('Keep my log gives the catch and its photo to the guest', async () => {
    const { services } = await deleteOnAnotherPhone();

    await pressButton('Keep my log');

    await waitForGuestCatch(services);
    expect(hasCatchPhoto(services, 'guest')).toBe(true);
  });

  test('Keep my log leaves nothing under the deleted account', async () => {
    const { services, userId } = await deleteOnAnotherPhone();

    await pressButton('Keep my log');

    await waitFor(async () => expect(await listAccountData(services, userId)).toEqual([]));
  });

  test('a kept log joins no new account unasked', async () => {
    const { services } = await deleteOnAnotherPhone();
    await pressButton('Keep my log');
    await waitForGuestCatch(services);

    await signIn(services);

    expect(await screen.findByText('Add your guest log?')).toBeOnTheScreen();
  });

  test('dismissing the question erases nothing', async () => {
    const { services, userId } = await deleteOnAnotherPhone();

    await dismissDialog();

    expect(await getCatchCount(services, userId)).toBe(1);
  });

  test('Profile asks a dismissed question again', async () => {
    await deleteOnAnotherPhone();
    await dismissDialog();
    await pressButton('Profile');

    await pressButton('Keep or erase');

    expect(await screen.findByText(DELETED_TITLE)).toBeOnTheScreen();
  });
});

describe('when an expired session’s address signs in to a new account', () => {
  /** The deletion follows the phone's check of the session, so the phone does not know of it. */
  async function signInAsSuccessor() {
    const account = await startWithCatch();
    const { services, userId, email } = account;
    await waitFor(() => expect(services.api.logbook.getLog(userId).listCatches()).toHaveLength(1));
    services.api.accounts.revokeSessions(userId);
    await restartApp(services);
    await waitForRequest(services, 'GET /auth/session');
    await pressButton('Profile');
    await pressButton('Sign in again');
    services.api.accounts.deleteAccount(email!);
    await pressButton('Send me a code');
    await screen.findByLabelText('Sign-in code');
    await enterCode(services.api.accounts.getLoginCode(email!));
    await screen.findByText('Keep your earlier log?');
    return account;
  }

  test('Add to my account uploads the earlier log', async () => {
    const { services, userId } = await signInAsSuccessor();

    await pressButton('Add to my account');

    await waitFor(() => expect(getSession().userId).not.toBe(userId));
    const serverLog = services.api.logbook.getLog(getSession().userId);
    await waitFor(() => expect(serverLog.listCatches()).toHaveLength(1));
  });

  test('Start afresh erases the earlier log and its photos', async () => {
    const { services, userId } = await signInAsSuccessor();

    await pressButton('Start afresh');

    await waitFor(() => expect(getSession().userId).not.toBe(userId));
    expect(await listAccountData(services, userId)).toEqual([]);
  });

  test('dismissing the question keeps the earlier session', async () => {
    const { userId } = await signInAsSuccessor();

    await dismissDialog();

    expect(getSession().userId).toBe(userId);
  });
});
