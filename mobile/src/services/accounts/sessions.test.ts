import AsyncStorage from '@react-native-async-storage/async-storage';

import { getOwnerId, GUEST_OWNER_ID, useSessionStore } from '@/stores/sessionStore';

import { addCatch, getCatchCount } from '../../../tests/account/steps';
import { createTestServices } from '../../../tests/support/createTestServices';
import { runPendingTransfer } from './logTransfer';
import { startSession } from './sessions';

beforeEach(async () => {
  useSessionStore.setState({ session: null });
  await AsyncStorage.clear();
});

/** A guest with one catch signs up, and the catch moves to the account. */
async function signUpWithCatch() {
  const services = createTestServices();
  const login = services.api.accounts.createTestLogin('free');
  await addCatch(services, GUEST_OWNER_ID);
  await startSession(services, GUEST_OWNER_ID, login, 'move');
  await runPendingTransfer(services, login.userId);
  return { services, login };
}

test('a second reply to the same sign-in keeps the account’s log', async () => {
  const { services, login } = await signUpWithCatch();

  await startSession(services, GUEST_OWNER_ID, login, 'move');
  await runPendingTransfer(services, login.userId);

  expect(await getCatchCount(services, login.userId)).toBe(1);
});

test('a late reply for another account does not take the signed-in account’s log', async () => {
  const { services, login } = await signUpWithCatch();
  const lateLogin = services.api.accounts.createTestLogin('free');

  await startSession(services, GUEST_OWNER_ID, lateLogin, 'move');
  await runPendingTransfer(services, lateLogin.userId);

  expect(await getCatchCount(services, login.userId)).toBe(1);
});

test('a late reply for another account does not replace the session', async () => {
  const { services, login } = await signUpWithCatch();
  const lateLogin = services.api.accounts.createTestLogin('free');

  await startSession(services, GUEST_OWNER_ID, lateLogin, 'move');

  expect(getOwnerId()).toBe(login.userId);
});
