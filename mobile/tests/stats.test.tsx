import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { catches } from '@/database/schema';
import type { CatchFields } from '@/domain/catch/catch';
import { DAY_MS } from '@/domain/time/dateTime';
import { saveSession } from '@/stores/sessionStore';

import { createCatchFields } from './support/catchFields';
import { createTestServices, TEST_NOW } from './support/createTestServices';
import { createDeferred, getWriteContext, openLog, openStoredCatch } from './support/logScreens';
import { pressButton } from './support/renderApp';

const BASS = { speciesId: 'micropterus-nigricans' };

async function openPremiumStats(overrideList: Partial<CatchFields>[]) {
  await openLog(overrideList, { login: 'premium' });
  await pressButton('Stats');
  await screen.findByText('What works for you');
}

async function chooseOption(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function findListedCatchNames() {
  const rows = await screen.findAllByRole('button', { name: /^(Red drum|Largemouth bass),/ });
  return rows.map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0]);
}

describe('free', () => {
  test('the largest catch of 0 lb 12 oz reads 12 oz', async () => {
    await openLog([{ weightKg: 0.3402 }], { login: 'free', units: 'imperial' });

    await pressButton('Stats');

    expect(await screen.findByLabelText('Largest catch: 12 oz')).toBeOnTheScreen();
  });

  test('a locked chart opens the paywall', async () => {
    await openLog([{}], { login: 'free' });
    await pressButton('Stats');

    await pressButton('By bait, locked');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('the tile for this month opens its catches', async () => {
    await openLog([BASS, { caughtAt: TEST_NOW - 40 * DAY_MS }], { login: 'free' });
    await pressButton('Stats');

    await pressButton('This month: 1');

    expect(await findListedCatchNames()).toEqual(['Largemouth bass']);
  });
});

describe('premium', () => {
  test('a chart names its leading value', async () => {
    await openPremiumStats([{ bait: 'Shrimp' }]);

    expect(screen.getByText('Most on shrimp')).toBeOnTheScreen();
  });

  test('a single pressure trend is not drawn as a doughnut', async () => {
    await openPremiumStats([{}]);

    await screen.findByText('By pressure');

    expect(screen.queryByTestId('doughnut', { includeHiddenElements: true })).toBeNull();
  });

  test('a bar opens the catches that match it and the filters', async () => {
    await openPremiumStats([{ ...BASS, bait: 'Worm' }, { ...BASS, bait: 'Jig' }, { bait: 'Worm' }]);
    await pressButton('Species: All species');
    await chooseOption('Largemouth bass');

    await pressButton('Worm: 1');

    expect(await findListedCatchNames()).toEqual(['Largemouth bass']);
  });

  test('a column opens its catches', async () => {
    await openPremiumStats([{}, { ...BASS, caughtAt: Date.parse('2027-05-10T19:30:00-04:00') }]);

    fireEvent.press(screen.getByTestId('column 19:00'));

    expect(await findListedCatchNames()).toEqual(['Largemouth bass']);
  });

  test('a period without catches offers to clear the filters', async () => {
    await openPremiumStats([{}]);
    await pressButton('Period: All time');
    await chooseOption('Last month');

    await pressButton('Clear filters');

    expect(await screen.findByLabelText('Total catches: 1')).toBeOnTheScreen();
  });

  test('one day of fish is too few for a pattern', async () => {
    await openPremiumStats([{}, {}]);

    expect(screen.getByText('1 of 8 fishing days')).toBeOnTheScreen();
  });
});

describe('share card', () => {
  /** Holds every database write, and records the coordinates on the card at each capture. */
  async function openCardWithSlowDatabase(privacy: CatchFields['privacy']) {
    const services = await openStoredCatch({ privacy }, { login: 'premium' });
    await pressButton('Share catch');
    await screen.findByRole('radio', { name: 'Hidden' });
    const capturedTexts: (string | null)[] = [];
    services.shareSheet.shareView.mockImplementation(async () => {
      capturedTexts.push(screen.queryByText(/-79\./)?.props.children ?? null);
    });
    const blocker = createDeferred<void>();
    void (await getWriteContext(services)).database.read(() => blocker.promise);
    return { capturedTexts, releaseDatabase: () => act(async () => blocker.resolve()) };
  }

  test('Hidden applies to a share that follows before the choice is stored', async () => {
    const { capturedTexts, releaseDatabase } = await openCardWithSlowDatabase('exact');

    await chooseOption('Hidden');
    await pressButton('Share this card');

    await waitFor(() => expect(capturedTexts).toEqual([null]));
    await releaseDatabase();
  });

  test('a share after the first choice of Approximate waits for the shifted point', async () => {
    const { capturedTexts, releaseDatabase } = await openCardWithSlowDatabase('exact');
    await chooseOption('Approximate');
    await pressButton('Share this card');

    await releaseDatabase();

    await waitFor(() => expect(capturedTexts).toEqual([expect.stringMatching(/^Near /)]));
  });

  test('an approximate catch that sync left without a point is shared with a new one', async () => {
    const services = createTestServices();
    await saveSession(services.secureStore, services.api.accounts.createTestLogin('premium'));
    const context = await getWriteContext(services);
    await createCatch(context, createCatchFields());
    await context.database.write((transaction) =>
      transaction.update(catches).set({ privacy: 'approximate' }),
    );
    await openLog([], { services });
    await pressButton(/^Red drum,/);
    await pressButton('Share catch');
    await screen.findByRole('radio', { name: 'Hidden' });

    await pressButton('Share this card');

    await waitFor(() => expect(services.shareSheet.shareView).toHaveBeenCalled());
    expect(screen.getByText(/^Near 32\./)).toBeOnTheScreen();
  });

  test('a premium card of a personal best has the badge', async () => {
    await openStoredCatch({ lengthCm: 74 }, { login: 'premium' });

    await pressButton('Share catch');

    await screen.findByRole('radio', { name: 'Hidden' });
    expect(await screen.findByText('Personal best')).toBeOnTheScreen();
  });

  test('the card of a typed species without a photo has a placeholder', async () => {
    await openLog([{ speciesId: null, speciesText: 'Mystery chub' }]);
    await pressButton(/^Mystery chub/);

    await pressButton('Share catch');

    await screen.findByRole('button', { name: 'Share this card' });
    expect(screen.getByLabelText('Fish illustration')).toBeOnTheScreen();
  });

  test('a failed share shows an error message', async () => {
    const services = await openStoredCatch({});
    services.shareSheet.shareView.mockRejectedValue(new Error('No space left on device.'));
    await pressButton('Share catch');

    await pressButton('Share this card');

    expect(await screen.findByText('The card couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});
