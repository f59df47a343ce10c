import { fireEvent, screen } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { listSpecies } from '@/domain/species/speciesLibrary';

import { createCatchFields } from './support/catchFields';
import { createTestServices } from './support/createTestServices';
import { openTab, pressButton, renderApp } from './support/renderApp';

async function searchSpecies(query) {
  fireEvent.changeText(await screen.findByLabelText('Search species'), query);
}

async function openSpecies(commonName, options = {}) {
  await renderApp({ units: 'metric', ...options });
  await openTab('Identify');
  await pressButton('Species library');
  await searchSpecies(commonName);
  await pressButton(commonName);
  await screen.findByText('My catches');
}

async function createServicesWithCatches(overridesList) {
  const services = createTestServices();
  const database = await getOwnerDatabase(services.openDatabase, 'guest');
  for (const overrides of overridesList) {
    await createCatch({ ...services, database }, createCatchFields(overrides));
  }
  return services;
}

async function openMatches() {
  await renderApp({ login: 'free' });
  await openTab('Identify');
  await pressButton('Gallery');
  await pressButton('Identify');
}

async function rejectMatches() {
  await openMatches();
  await pressButton('None of these');
}

/** The coordinates appear last, once the editor has its position fix. */
async function waitForCatchEditor() {
  await screen.findByDisplayValue(/32\.77/);
}

describe('species detail', () => {
  test('shows the typical size in the chosen units', async () => {
    await openSpecies('Northern pike', { units: 'imperial' });

    expect(screen.getByText('18–39 in')).toBeOnTheScreen();
  });

  test('shows the handling warning of a venomous species', async () => {
    await openSpecies('Red lionfish');

    expect(screen.getByText(/venom/i)).toBeOnTheScreen();
  });

  test.each([true, false])(
    'has a photo notice unless recognisable is %s',
    async (isRecognisable) => {
      const species = listSpecies().find(
        (candidate) => candidate.isRecognisable === isRecognisable,
      );

      await openSpecies(species.commonName);

      const notices = screen.queryAllByText('Not yet recognised from photos');
      expect(notices).toHaveLength(isRecognisable ? 0 : 1);
    },
  );

  test('opens a look-alike', async () => {
    await openSpecies('Black crappie');

    await pressButton('White crappie');

    await screen.findByText('My catches');
    expect(screen.getByText('Pomoxis annularis')).toBeOnTheScreen();
  });

  test('takes "Your best" from the longest catch of that species, however old', async () => {
    const services = await createServicesWithCatches([
      { lengthCm: 71, caughtAt: Date.parse('2026-01-01') },
      { lengthCm: 50, weightKg: 9 },
      { lengthCm: 44 },
      { lengthCm: 99, speciesId: 'esox-lucius' },
    ]);

    await openSpecies('Red drum', { services });

    expect(screen.getByText('Your best 71 cm')).toBeOnTheScreen();
  });

  test('"See all" opens the log searched for that species', async () => {
    await openSpecies('Red drum', { services: await createServicesWithCatches([{}, {}, {}]) });

    await pressButton('See all 3');

    expect(await screen.findByDisplayValue('Red drum')).toBeOnTheScreen();
  });
});

test('the page of a lower match logs that species with the photo', async () => {
  await openMatches();
  await pressButton(/^Spotted bass/);
  await screen.findByText('Typical size');

  await pressButton('Log this catch');

  await waitForCatchEditor();
  expect(screen.getByRole('button', { name: 'Species: Spotted bass' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the catch')).toBeOnTheScreen();
});

describe('"None of these"', () => {
  test('opens the catch editor with the chosen species', async () => {
    await rejectMatches();

    await searchSpecies('tench');
    await pressButton('Tench');

    await waitForCatchEditor();
    expect(screen.getByText('Tench')).toBeOnTheScreen();
  });

  test('opens the catch editor with a name that the library lacks', async () => {
    await rejectMatches();

    await searchSpecies(' Old Greg ');
    await pressButton('Use “Old Greg” as the name');

    await waitForCatchEditor();
    expect(screen.getByText('Old Greg')).toBeOnTheScreen();
  });
});
