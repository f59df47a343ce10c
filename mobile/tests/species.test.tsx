import { fireEvent, screen } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { getSpecies, listSpecies } from '@/domain/species/speciesLibrary';

import { createCatchFields } from './support/catchFields';
import { createTestServices } from './support/createTestServices';
import { openLog } from './support/logScreens';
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

  test('shows the danger of a venomous species', async () => {
    await openSpecies('Red lionfish');

    expect(screen.getByText('Venomous')).toBeOnTheScreen();
  });

  test('shows sharp gill rakers as a handling tip, without an alert', async () => {
    await openSpecies('Gag grouper');

    expect(screen.getByText('Handling tip')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([true, false])(
    'shows the no-photos notice only without training photos (hasTrainingPhotos: %s)',
    async (hasTrainingPhotos) => {
      const species = listSpecies().find(
        (candidate) => candidate.hasTrainingPhotos === hasTrainingPhotos,
      );

      await openSpecies(species.commonName);

      const notices = screen.queryAllByText('Creel has seen no photos of this species');
      expect(notices).toHaveLength(hasTrainingPhotos ? 0 : 1);
    },
  );

  test('takes "Your best" from the heaviest weighed catch of the species', async () => {
    const services = await createServicesWithCatches([
      { lengthCm: 71, weightKg: 3 },
      { lengthCm: 66, weightKg: 4 },
      { lengthCm: 99, weightKg: 9, speciesId: 'esox-lucius' },
    ]);

    await openSpecies('Red drum', { services });

    expect(await screen.findByText('Your best 66 cm, 4 kg')).toBeOnTheScreen();
  });

  test('shows a best catch that has only a weight', async () => {
    await openSpecies('Red drum', { services: await createServicesWithCatches([{ weightKg: 4 }]) });

    expect(await screen.findByText('Your best 4 kg')).toBeOnTheScreen();
  });

  test('"See all" excludes other catches whose text contains the name', async () => {
    const otherCatch = { speciesId: null, speciesText: 'Red drum hybrid' };
    const services = await createServicesWithCatches([{}, {}, {}, otherCatch]);
    await openSpecies('Red drum', { services });

    await pressButton('See all 3');

    expect(await screen.findAllByRole('button', { name: /^Red drum[ ,]/ })).toHaveLength(3);
  });
});

describe('compare', () => {
  test('shows the deciding marks of both species', async () => {
    await openSpecies('Black crappie');

    await pressButton('Compare with White crappie');

    expect(await screen.findByLabelText('Black crappie: 7 or 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('White crappie: 5 or 6')).toBeOnTheScreen();
  });

  test('shows the descriptions of a pair without deciding marks', async () => {
    await openSpecies('Goldeye');

    await pressButton('Compare with Mooneye');

    expect(await screen.findByText(getSpecies('hiodon-tergisus').description)).toBeOnTheScreen();
  });

  test('opens the page of the other species', async () => {
    await openSpecies('Black crappie');
    await pressButton('Compare with White crappie');

    await pressButton('About White crappie');

    await screen.findByText('My catches');
    expect(screen.getByText('Pomoxis annularis')).toBeOnTheScreen();
  });

  test('logs the other species with the identified photo', async () => {
    await openMatches();
    await pressButton(/^Spotted bass, /);
    await screen.findByText('Typical size');
    await pressButton('Compare with Smallmouth bass');

    await pressButton('Log as Smallmouth bass');

    await waitForCatchEditor();
    expect(screen.getByRole('button', { name: 'Species: Smallmouth bass' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo of the catch')).toBeOnTheScreen();
  });
});

test('the picker lists the most often caught species first', async () => {
  await openLog([{ speciesId: 'tinca-tinca' }, { speciesId: 'tinca-tinca' }, {}]);
  await pressButton('Add catch');

  await pressButton('Choose species');

  const names = await screen.findAllByText(/^(Tinca tinca|Sciaenops ocellatus)$/);
  expect(names.map((name) => name.props.children)).toEqual(['Tinca tinca', 'Sciaenops ocellatus']);
});

test('the page of a lower match logs that species with the photo', async () => {
  await openMatches();
  await pressButton(/^Spotted bass, /);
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

  test('keeps the other name under which the species was chosen', async () => {
    await rejectMatches();

    await searchSpecies('mirror');
    await pressButton('Mirror carp');

    await waitForCatchEditor();
    expect(screen.getByRole('button', { name: 'Species: Mirror carp' })).toBeOnTheScreen();
    expect(screen.getByText(/Cyprinus carpio|Common carp/)).toBeOnTheScreen();
  });

  test('opens the catch editor with a name that the library lacks', async () => {
    await rejectMatches();

    await searchSpecies(' Old Greg ');
    await pressButton('Use “Old Greg” as the name');

    await waitForCatchEditor();
    expect(screen.getByText('Old Greg')).toBeOnTheScreen();
  });
});
