import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FishTile } from '@/components/fish/FishTile';
import { countCatches } from '@/database/catchQueries';
import { createWaypoint } from '@/database/waypoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/dateTime';

import {
  createTestServices,
  TEST_NOW,
  TEST_POSITION,
  type TestServiceOptions,
  type TestServices,
} from './support/createTestServices';
import {
  createDeferred,
  doublePressButton,
  getWriteContext,
  openLog,
  openNewCatch,
  openStoredCatch,
  readLatestCatch,
  saveCatch,
} from './support/logScreens';
import { openTab, pressButton, renderApp } from './support/renderApp';

const SIX_AM = Date.parse('2027-05-11T06:00:00-04:00');
const THREE_PM = SIX_AM + 9 * HOUR_MS;
const SIX_PM = SIX_AM + 12 * HOUR_MS;
const LAKE = { lat: 33.2815, lon: -80.0402 };

async function countStoredCatches(services: TestServices) {
  return countCatches((await getWriteContext(services)).database);
}

function createServicesWithPressures(options: TestServiceOptions) {
  const services = createTestServices(options);
  const pressures = { [SIX_AM]: 1008, [THREE_PM]: 1012 };
  services.api.weather.setConditions((at) => ({ pressureMb: pressures[at] ?? 1016 }));
  return services;
}

async function searchLog(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search your log'), text);
}

describe('snapshots', () => {
  async function changeTimeToThreePm() {
    await screen.findByText('1008 mb');
    await pressButton('Edit catch');
    await pressButton(/^Time: 06:00/);
    fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2027-05-11T15:00');
  }

  test('a catch made offline at 06:00 gets the 06:00 weather at 18:00', async () => {
    const services = createServicesWithPressures({ now: SIX_AM, isOnline: false });
    await openNewCatch({ services });
    await saveCatch();
    await screen.findByText('Pending');

    services.clock.setNow(SIX_PM);
    services.location.getCurrentPosition.mockResolvedValue({ lat: 35, lon: -81 });
    act(() => services.network.setOnline(true));

    expect(await screen.findByText('1008 mb')).toBeOnTheScreen();
  });

  test('editing the time offline makes it pending', async () => {
    const services = createServicesWithPressures({ now: SIX_PM });
    await openStoredCatch({ caughtAt: SIX_AM }, { services });
    await changeTimeToThreePm();
    act(() => services.network.setOnline(false));

    await saveCatch();

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('editing the time gives the values for the new time', async () => {
    const services = createServicesWithPressures({ now: SIX_PM });
    await openStoredCatch({ caughtAt: SIX_AM }, { services });
    await changeTimeToThreePm();

    await saveCatch();

    expect(await screen.findByText('1012 mb')).toBeOnTheScreen();
  });

  test('a wind of 20 kph is shown as 12 mph in imperial', async () => {
    const services = createTestServices();
    services.api.weather.setConditions(() => ({ windKph: 20 }));

    await openStoredCatch({}, { services, units: 'imperial' });

    expect(await screen.findByText('12 mph')).toBeOnTheScreen();
  });

  test('a server fault leaves it pending until a retry succeeds', async () => {
    const services = createTestServices();
    services.api.setInterceptor(async () => new Response(null, { status: 500 }));
    await openStoredCatch({}, { services });
    await screen.findByText('Pending');

    services.api.setInterceptor(null);

    expect(await screen.findByText('1014 mb')).toBeOnTheScreen();
  });

  test('a date before the server’s history is unavailable', async () => {
    const services = createTestServices();
    services.api.weather.setConditions(() => 'unavailable');

    await openStoredCatch({}, { services });

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });
});

describe('same again', () => {
  const EARLIER_CATCH = { ...LAKE, bait: 'Shrimp', lengthCm: 42, notes: 'By the dock' };

  async function saveSameAgain() {
    await pressButton('Save catch');
    await screen.findByRole('button', { name: 'Undo' });
  }

  test('two taps from the Log save the species and bait, here and now', async () => {
    const services = await openLog([EARLIER_CATCH]);

    await pressButton('Same again');
    await saveSameAgain();

    expect(await readLatestCatch(services)).toMatchObject({
      speciesId: 'sciaenops-ocellatus',
      bait: 'Shrimp',
      ...TEST_POSITION,
      caughtAt: TEST_NOW,
      lengthCm: null,
      notes: '',
    });
  });

  test('on a catch, the stepper starts from that catch’s length', async () => {
    const services = await openStoredCatch(EARLIER_CATCH);
    await screen.findByRole('button', { name: 'Edit catch' });
    await pressButton('Same again');

    await pressButton('Longer by 5 cm');
    await pressButton('Shorter by 1 cm');
    await saveSameAgain();

    expect((await readLatestCatch(services)).lengthCm).toBe(46);
  });

  test('Undo deletes the saved catch', async () => {
    const services = await openLog([EARLIER_CATCH]);
    await pressButton('Same again');
    await saveSameAgain();

    await pressButton('Undo');

    await waitFor(async () => expect(await countStoredCatches(services)).toBe(1));
  });

  test('a double tap on Save stores one catch', async () => {
    const services = await openLog([EARLIER_CATCH]);
    await pressButton('Same again');

    await doublePressButton('Save catch');

    await screen.findByRole('button', { name: 'Undo' });
    expect(await countStoredCatches(services)).toBe(2);
  });

  test('a sheet that was left open takes a new fix', async () => {
    const services = await openLog([EARLIER_CATCH]);
    await pressButton('Same again');
    await screen.findByText(/^Now · /);
    services.clock.setNow(TEST_NOW + 5 * MINUTE_MS);
    services.location.getCurrentPosition.mockResolvedValue({ lat: 32.8, lon: -79.9 });

    await saveSameAgain();

    expect(await readLatestCatch(services)).toMatchObject({ lat: 32.8, lon: -79.9 });
  });

  test('closing the sheet while Save waits for a fix stores nothing', async () => {
    const services = await openLog([EARLIER_CATCH]);
    const fix = createDeferred<typeof TEST_POSITION>();
    services.location.getCurrentPosition.mockReturnValue(fix.promise);
    await pressButton('Same again');
    await pressButton('Save catch');
    await pressButton('Close');

    await act(async () => fix.resolve(TEST_POSITION));

    expect(await countStoredCatches(services)).toBe(1);
  });

  test('without a fix it opens the editor with the bait and no position', async () => {
    const services = await openLog([EARLIER_CATCH]);
    services.location.getCurrentPosition.mockRejectedValue(new Error('Location is off.'));
    await pressButton('Same again');

    await pressButton('Choose the spot');

    await screen.findByDisplayValue('Shrimp');
    expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('');
  });
});

describe('from Identify', () => {
  async function openMatchInEditor() {
    await renderApp({ login: 'free' });
    await openTab('Identify');
    await pressButton('Gallery');
    await pressButton('Identify');
    await pressButton('Log this catch');
    await screen.findByDisplayValue('32.7712, -79.8946');
  }

  test('a match is saved with its species and photo', async () => {
    await openMatchInEditor();

    await saveCatch();

    expect(await screen.findByLabelText('Photo of Largemouth bass')).toBeOnTheScreen();
  });

  test('Back from the saved catch returns to the tabs', async () => {
    await openMatchInEditor();
    await saveCatch();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Identify' })).toBeOnTheScreen();
  });

  test('a catch logged offline is identified later without a second catch', async () => {
    const services = await renderApp({ login: 'free', isOnline: false });
    await openTab('Identify');
    await pressButton('Gallery');
    await pressButton('Log now, identify later');
    await screen.findByDisplayValue('32.7712, -79.8946');
    await saveCatch();
    act(() => services.network.setOnline(true));
    services.clock.setNow(TEST_NOW + HOUR_MS);

    await pressButton('Identify this fish');
    await pressButton('Identify');
    await pressButton('Use this species');
    await saveCatch();

    await screen.findByLabelText('Photo of Largemouth bass');
    expect(await countStoredCatches(services)).toBe(1);
  });
});

describe('deletion', () => {
  test('a confirmed deletion empties the log', async () => {
    await openStoredCatch({});
    await pressButton('Delete catch');

    await pressButton('Delete');

    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });

  test('a double tap on Delete goes back one screen', async () => {
    await openLog([{ weightKg: 2 }, { weightKg: 1 }]);
    await pressButton('Stats');
    await pressButton('Largest catch: 2 kg');
    await pressButton('Delete catch');

    await doublePressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Largest catch: 1 kg' })).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the catch', async () => {
    const services = await openStoredCatch({});
    await pressButton('Delete catch');

    await pressButton('Cancel');

    expect(await countStoredCatches(services)).toBe(1);
  });
});

describe('list', () => {
  const TYPED_SPECIES = { speciesId: null, speciesText: 'Mystery fish' };

  test('a day’s summary names its best fish', async () => {
    await openLog([
      { lengthCm: 40 },
      { lengthCm: 55 },
      { lengthCm: 90, caughtAt: TEST_NOW - DAY_MS },
    ]);

    expect(await screen.findByText('Best: 55 cm Red drum')).toBeOnTheScreen();
  });

  test('a catch beside a waypoint is named after it', async () => {
    const services = createTestServices();
    await createWaypoint(await getWriteContext(services), { ...LAKE, name: 'Reed bay', note: '' });

    await openStoredCatch(LAKE, { services });

    expect(await screen.findByText(/ · Reed bay$/)).toBeOnTheScreen();
  });

  test('a typed species without a photo has a placeholder in the list', async () => {
    await openLog([TYPED_SPECIES]);

    const row = await screen.findByRole('button', { name: /^Mystery fish,/ });

    expect(row.findAllByType(FishTile)).toHaveLength(1);
  });

  test('a typed species without a photo has a placeholder in its detail', async () => {
    await openLog([TYPED_SPECIES]);

    await pressButton(/^Mystery fish,/);

    expect(await screen.findByRole('img', { name: 'Fish illustration' })).toBeOnTheScreen();
  });

  test('a search without results offers the whole log', async () => {
    await openLog([{}]);
    await searchLog('marlin');

    await pressButton('Show all catches');

    expect(await screen.findByRole('button', { name: /^Red drum,/ })).toBeOnTheScreen();
  });

  test('adding a catch clears a search that would hide it', async () => {
    await openLog([{ bait: 'Shrimp' }]);
    await searchLog('shrimp');
    await pressButton('Add catch');
    await pressButton('Red drum');
    await saveCatch();

    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Red drum,/ })).toHaveLength(2),
    );
  });
});
