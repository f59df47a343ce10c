import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { createApiClient } from '@/services/api/client';

import { getSession } from './support/accounts';
import { createCatchFields } from './support/catchFields';
import { pressButton, renderApp, restartApp } from './support/renderApp';

test('the log of an account that the server lost can be uploaded to its successor', async () => {
  const services = await renderApp({ login: 'free' });
  const { token, userId, email } = getSession();
  const listServerCatches = (id) => services.api.logbook.getLog(id).listCatches();
  const database = await getOwnerDatabase(services.openDatabase, userId);
  await act(() => createCatch({ ...services, database }, createCatchFields()));
  await waitFor(() => expect(listServerCatches(userId)).toHaveLength(1));
  await createApiClient(services.transport, { token }).DELETE('/account');
  await restartApp(services);
  await pressButton('Profile');
  await pressButton('Sign in again');
  await pressButton('Send me a code');
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, services.api.accounts.getLoginCode(email));

  await pressButton('Add to my account');

  await waitFor(() => expect(getSession().userId).not.toBe(userId));
  await waitFor(() => expect(listServerCatches(getSession().userId)).toHaveLength(1));
});
