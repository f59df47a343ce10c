import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FishTile } from '@/components/fish/FishTile';
import { countCatches, getLatestCatch } from '@/database/catchQueries';
import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { getSnapshot } from '@/database/snapshots';
import type { CatchFields } from '@/domain/catch/catch';
import { HOUR_MS } from '@/domain/time/dateTime';
import { setUnitChoice } from '@/stores/settingsStore';

import { createCatchFields } from './support/catchFields';
import {
  createTestServices,
  TEST_NOW,
  type TestServiceOptions,
  type TestServices,
} from './support/createTestServices';
import { openTab, pressButton, renderApp, restartApp } from './support/renderApp';

const SIX_AM = Date.parse('2027-05-11T06:00:00-04:00');
const THREE_PM = SIX_AM + 9 * HOUR_MS;
const SIX_PM = SIX_AM + 12 * HOUR_MS;

function getGuestDatabase(services: TestServices) {
  return getOwnerDatabase(services.openDatabase, 'guest');
}

async function readLatestCatch(services: TestServices) {
  return (await getLatestCatch(await getGuestDatabase(services)))!;
}

async function openNewCatch(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp(options);
  await openTab('Log');
  await pressButton('Add catch');
  await pressButton('Choose species');
  fireEvent.changeText(await screen.findByLabelText('Search species'), 'Mystery fish');
  await pressButton('Use “Mystery fish” as the name');
  return services;
}

async function openStoredCatch(services: TestServices, fields: Partial<CatchFields>, options = {}) {
  const database = await getGuestDatabase(services);
  await createCatch({ ...services, database }, createCatchFields(fields));
  await renderApp({ services, ...options });
  await openTab('Log');
  await pressButton(/^Red drum,/);
}

function createServicesWithPressures(options: TestServiceOptions) {
  const services = createTestServices(options);
  const pressures = { [SIX_AM]: 1008, [THREE_PM]: 1012 };
  services.api.weather.setConditions((at) => ({ pressureMb: pressures[at] ?? 1016 }));
  return services;
}

async function attachGalleryPhoto(services: TestServices, exif = {}) {
  services.imagePicker.pickFromGallery.mockResolvedValue({ uri: 'file:///cache/fish.jpg', exif });
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function saveCatch() {
  await pressButton('Save catch');
  await screen.findByText('Weather at the catch');
}

async function findPhotoUri() {
  return (await screen.findByLabelText('Photo of Mystery fish')).props.source[0].uri;
}

describe('snapshots', () => {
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

  test('editing the time makes it pending, then gives the values for the new time', async () => {
    const services = createServicesWithPressures({ now: SIX_PM });
    await openStoredCatch(services, { caughtAt: SIX_AM });
    await screen.findByText('1008 mb');
    act(() => services.network.setOnline(false));

    await pressButton('Edit catch');
    await pressButton(/^Time: 06:00/);
    fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2027-05-11T15:00');
    await saveCatch();

    await screen.findByText('Pending');
    expect(screen.queryByText('1008 mb')).toBeNull();
    act(() => services.network.setOnline(true));
    expect(await screen.findByText('1012 mb')).toBeOnTheScreen();
  });

  test('a wind of 20 kph is stored as 20 and shown as 12 mph in imperial', async () => {
    const services = createTestServices();
    services.api.weather.setConditions(() => ({ windKph: 20 }));

    await openStoredCatch(services, {}, { units: 'imperial' });

    expect(await screen.findByText('12 mph')).toBeOnTheScreen();
    const { id } = await readLatestCatch(services);
    expect((await getSnapshot(await getGuestDatabase(services), id))?.windKph).toBe(20);
  });

  test('a server fault leaves it pending until a retry succeeds', async () => {
    const services = createTestServices();
    services.api.setInterceptor(async () => new Response(null, { status: 500 }));
    await openStoredCatch(services, {});
    await screen.findByText('Pending');

    services.api.setInterceptor(null);

    expect(await screen.findByText('1014 mb')).toBeOnTheScreen();
  });

  test('a date before the server’s history is unavailable', async () => {
    const services = createTestServices();
    services.api.weather.setConditions(() => 'unavailable');
    await openStoredCatch(services, {});
    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('a change of units while it is open does not reinterpret a typed length', async () => {
    const services = await openNewCatch({ units: 'metric' });
    fireEvent.changeText(screen.getByLabelText(/^Length/), '42');

    await act(async () => setUnitChoice('guest', { preset: 'imperial', overrides: {} }));
    await saveCatch();

    expect((await readLatestCatch(services)).lengthCm).toBe(42);
  });

  test('a confirmed gallery time of 11:14 at UTC−8 is stored as 19:14Z', async () => {
    const services = await openNewCatch({ now: Date.parse('2027-01-10T19:20:00Z') });
    await attachGalleryPhoto(services, {
      DateTimeOriginal: '2027:01:10 11:14:00',
      OffsetTimeOriginal: '-08:00',
      GPSLatitude: 37.8,
      GPSLongitude: -122.45,
    });

    await pressButton('Yes, use');
    await saveCatch();

    expect(screen.getByText(/, 11:14/)).toBeOnTheScreen();
    expect(await readLatestCatch(services)).toMatchObject({
      caughtAt: Date.parse('2027-01-10T19:14:00Z'),
      lat: 37.8,
    });
  });

  test('a gallery photo’s time is not used without confirmation', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services, { DateTimeOriginal: '2027:01:10 11:14:00' });
    await saveCatch();
    expect((await readLatestCatch(services)).caughtAt).toBe(services.clock.now());
  });

  test('changing only the bait keeps the photo after a restart', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services);
    await saveCatch();
    const photoUri = await findPhotoUri();

    await pressButton('Edit catch');
    fireEvent.changeText(await screen.findByLabelText('Bait'), 'Jig');
    await saveCatch();
    await restartApp(services);

    await openTab('Log');
    await pressButton(/^Mystery fish,.*Jig/);
    expect(await findPhotoUri()).toBe(photoUri);
  });

  test('the photo shows after the app’s base directory changes', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services);
    await saveCatch();

    services.files.getUri = (path) => `file:///new-container/${path}`;
    await restartApp(services);

    await openTab('Log');
    await pressButton(/^Mystery fish,/);
    expect(await findPhotoUri()).toMatch(/^file:\/\/\/new-container\/guest\/photos\//);
  });

  test('an unsent photo uploads after the app’s base directory changes', async () => {
    const services = await openNewCatch({ login: 'free', isOnline: false });
    await attachGalleryPhoto(services);
    await saveCatch();

    services.files.getUri = (path) => `file:///new-container/${path}`;
    await restartApp(services);
    act(() => services.network.setOnline(true));

    await waitFor(() =>
      expect(services.api.requestLog).toContainEqual(expect.stringMatching(/^PUT \/media\//)),
    );
  });

  test('with location denied a position must be entered', async () => {
    const services = await openNewCatch({ locationPermission: 'denied' });
    await pressButton('Save catch');
    expect(await screen.findByText('Tap the map or enter coordinates')).toBeOnTheScreen();
    expect(await countCatches(await getGuestDatabase(services))).toBe(0);
  });

  test('a failed save shows an error and keeps the entries', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services);
    jest.spyOn(services.files, 'importFile').mockRejectedValueOnce(new Error('Disk full.'));

    await pressButton('Save catch');
    await screen.findByText('Not saved');
    await saveCatch();

    expect(await findPhotoUri()).toMatch(/\.jpg$/);
  });

  test('leaving with changes asks first', async () => {
    await openNewCatch();
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });

  test('a GPS fix alone is not an unsaved change', async () => {
    await renderApp();
    await openTab('Log');
    await pressButton('Add catch');
    await screen.findByDisplayValue('32.7712, -79.8946');
    await pressButton('Back');
    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });

  test('a premium user chooses the privacy', async () => {
    await openNewCatch({ login: 'premium' });
    fireEvent.press(await screen.findByRole('radio', { name: 'Approximate' }));
    await saveCatch();
    expect(screen.getByText('Approximate when shared')).toBeOnTheScreen();
  });

  test('a free user’s edit keeps an earlier privacy choice', async () => {
    const services = createTestServices();
    await openStoredCatch(services, { privacy: 'exact' });
    await pressButton('Edit catch');
    fireEvent.changeText(await screen.findByLabelText('Bait'), 'Jig');
    await saveCatch();
    expect(screen.getByText('Hidden when shared')).toBeOnTheScreen();
    expect((await readLatestCatch(services)).privacy).toBe('exact');
  });
});

describe('from Identify', () => {
  async function openIdentifyWithPhoto(options: Parameters<typeof renderApp>[0] = {}) {
    const services = await renderApp({ login: 'free', ...options });
    await openTab('Identify');
    await pressButton('Gallery');
    return services;
  }

  test('a match is saved with its species and photo in two taps', async () => {
    await openIdentifyWithPhoto();
    await pressButton('Identify');

    await pressButton('Log this catch');
    await screen.findByDisplayValue('32.7712, -79.8946');
    await saveCatch();

    expect(await screen.findByLabelText('Photo of Largemouth bass')).toBeOnTheScreen();
  });

  test('Back from the saved catch returns to the tabs', async () => {
    await openIdentifyWithPhoto();
    await pressButton('Identify');
    await pressButton('Log this catch');
    await screen.findByDisplayValue('32.7712, -79.8946');
    await saveCatch();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Identify' })).toBeOnTheScreen();
  });

  test('a catch logged offline is identified later without a second catch', async () => {
    const services = await openIdentifyWithPhoto({ isOnline: false });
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
    await pressButton('Back');
    await openTab('Log');
    expect(
      await screen.findAllByRole('button', { name: /^(Largemouth bass|Unidentified fish),/ }),
    ).toHaveLength(1);
  });
});

describe('deletion', () => {
  test('a confirmed deletion empties the log', async () => {
    await openStoredCatch(createTestServices(), {});
    await pressButton('Delete catch');
    await pressButton('Delete');
    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the catch', async () => {
    const services = createTestServices();
    await openStoredCatch(services, {});
    await pressButton('Delete catch');
    await pressButton('Cancel');
    expect(await countCatches(await getGuestDatabase(services))).toBe(1);
  });
});

describe('list', () => {
  test('a typed species without a photo has a placeholder in detail and list', async () => {
    await openNewCatch();
    await saveCatch();
    expect(screen.getByRole('img', { name: 'Fish illustration' })).toBeOnTheScreen();

    await pressButton('Back');
    const row = await screen.findByRole('button', { name: /^Mystery fish,/ });
    expect(row.findAllByType(FishTile)).toHaveLength(1);
  });

  test('a search without results offers the whole log', async () => {
    await openStoredCatch(createTestServices(), {});
    await pressButton('Back');

    fireEvent.changeText(await screen.findByLabelText('Search species or bait'), 'marlin');
    await pressButton('Show all catches');

    expect(await screen.findByRole('button', { name: /^Red drum,/ })).toBeOnTheScreen();
  });
});
