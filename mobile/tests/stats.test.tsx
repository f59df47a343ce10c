import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { saveSession } from '@/stores/sessionStore';

import { createCatchFields } from './support/catchFields';
import { createTestServices, TEST_NOW } from './support/createTestServices';
import { openTab, pressButton, renderApp } from './support/renderApp';

async function openLogWithCatch(kind, fields, options = {}) {
  const services = createTestServices();
  const login = services.api.accounts.createTestLogin(kind);
  await saveSession(services.secureStore, login);
  const database = await getOwnerDatabase(services.openDatabase, login.userId);
  await createCatch({ ...services, database }, createCatchFields(fields));
  await renderApp({ services, ...options });
  await openTab('Log');
  return services;
}

async function openShareCard(catchName) {
  await pressButton(catchName);
  await pressButton('Share catch');
  await screen.findByRole('button', { name: 'Share this card' });
}

test('the largest catch of 0 lb 12 oz reads 12 oz', async () => {
  await openLogWithCatch('free', { weightKg: 0.3402 }, { units: 'imperial' });

  await pressButton('Stats');

  expect(await screen.findByLabelText('Largest catch: 12 oz')).toBeOnTheScreen();
});

test('a locked chart opens the paywall', async () => {
  await openLogWithCatch('free', {});
  await pressButton('Stats');

  await pressButton('By bait, locked');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('each premium chart names its leading value', async () => {
  await openLogWithCatch('premium', { bait: 'Shrimp' });

  await pressButton('Stats');

  await waitFor(() => expect(screen.getAllByText(/^Most/)).toHaveLength(5));
  expect(screen.getByText('Most on shrimp')).toBeOnTheScreen();
});

test('the card of a typed species without a photo has a placeholder', async () => {
  await openLogWithCatch('free', { speciesId: null, speciesText: 'Mystery chub' });

  await openShareCard(/^Mystery chub/);

  expect(screen.getByLabelText('Fish illustration')).toBeOnTheScreen();
});

test('choosing a privacy level beside the card changes the card', async () => {
  const services = await openLogWithCatch('premium', { privacy: 'hidden' });
  await openShareCard(/^Red drum/);
  // At the same instant the server's version would win the sync.
  services.clock.setNow(TEST_NOW + 1000);

  fireEvent.press(await screen.findByRole('radio', { name: 'Approximate' }));

  expect(await screen.findByText(/^Near /)).toBeOnTheScreen();
});

test('a failed share says so', async () => {
  const services = await openLogWithCatch('free', {});
  services.shareSheet.shareView.mockRejectedValue(new Error('No space left on device.'));
  await openShareCard(/^Red drum/);

  await pressButton('Share this card');

  expect(await screen.findByText('The card couldn’t be shared. Try again.')).toBeOnTheScreen();
});
