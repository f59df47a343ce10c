import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getOwnerDatabase } from '@/database/database';
import { createWaypoint, deleteWaypoint, listWaypoints } from '@/database/waypoints';
import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';

import { createTestServices, TEST_NOW, type TestServices } from './support/createTestServices';
import { pressButton, renderApp, restartApp } from './support/renderApp';

const SCORE_NAME = /score, \d+, /;

function findScore(name = SCORE_NAME) {
  return screen.findByRole('button', { name });
}

function findChart(name: string) {
  return screen.findByRole('adjustable', { name: new RegExp(`^${name} chart`) });
}

function countRequests({ api }: TestServices): number {
  return api.requestLog.filter((request) => /weather|tides/.test(request)).length;
}

function failRequests({ api }: TestServices, path: string) {
  api.setInterceptor(async (request, respond) =>
    request.url.includes(path) ? new Response(null, { status: 500 }) : respond(),
  );
}

async function renderLoadedApp(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await findScore();
  return services;
}

async function restartLater(services: TestServices, delayMs: number, isOnline = true) {
  services.clock.setNow(TEST_NOW + delayMs);
  act(() => services.network.setOnline(isOnline));
  await restartApp(services);
}

async function chooseLocation(query: string, name: RegExp) {
  await pressButton(/change location|Search for a place/);
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function renderWithConditions(
  source: Parameters<TestServices['api']['weather']['setConditions']>[0],
) {
  const services = createTestServices();
  services.api.weather.setConditions(source);
  await renderApp({ services });
}

describe('today', () => {
  test('shows the next two tides', async () => {
    await renderLoadedApp();

    expect(
      screen.getByRole('button', { name: /Low tide at 10:50, 0.1 m. High tide at 17:02, 1.7 m/ }),
    ).toBeOnTheScreen();
  });

  test('a next tide that is tomorrow’s names its day', async () => {
    await renderLoadedApp({ now: TEST_NOW + 12 * HOUR_MS });

    expect(screen.getByText('High tide, Wed')).toBeOnTheScreen();
  });

  test('pressure up 5 mb in three hours is rising and earns 0.3 of its points', async () => {
    await renderWithConditions(() => ({ pressureMb: 1002, pressureChangeMb: 1002 - 997 }));
    await screen.findByRole('button', { name: 'Pressure, 1002 mb, Rising fast' });

    await pressButton(SCORE_NAME);

    expect(await screen.findByLabelText(/^Pressure, 6 of 20 points/)).toBeOnTheScreen();
  });

  test('wind above 35 kph later in the day gives a warning', async () => {
    await renderWithConditions((time) => ({ windKph: time > TEST_NOW + 6 * HOUR_MS ? 44 : 12 }));

    expect(await screen.findByText('Strong wind from 14:00')).toBeOnTheScreen();
  });

  test('missing weather gives no score', async () => {
    await renderWithConditions(() => 'pending');

    expect(await screen.findByText('No weather for this day yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SCORE_NAME })).toBeNull();
  });

  test('sample weather is labelled', async () => {
    const services = createTestServices();
    services.api.setInterceptor(async (_request, respond) =>
      Response.json({ ...(await (await respond()).json()), isSample: true }),
    );

    await renderApp({ services });

    expect(await screen.findByText('Sample weather')).toBeOnTheScreen();
  });

  test('imperial units apply to pressure, wind, temperature and tides', async () => {
    await renderLoadedApp({ units: 'imperial' });

    for (const name of [/29\.94 inHg/, /7 mph/, /70 °F/, /5\.6 ft/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('times follow a 12-hour clock', async () => {
    const services = createTestServices();
    services.locale.uses24HourClock = () => false as never;

    await renderApp({ services });

    expect(await screen.findByText('Updated 7:41 am')).toBeOnTheScreen();
  });

  test('a screen reader steps through the hours of a chart', async () => {
    await renderLoadedApp();
    await pressButton(/^Tides & Weather/);

    fireEvent(await findChart('Tide'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await findChart('Wind')).toHaveAccessibilityValue({ text: '08:00 · 12 kph SW' });
  });
});

describe('the week', () => {
  test('days 2 to 7 are locked for a free user and show no score', async () => {
    await renderLoadedApp({ login: 'free' });

    expect(screen.getAllByRole('button', { name: /^\w+day, locked, needs Premium$/ })).toHaveLength(
      6,
    );
  });

  test('a premium user opens a later day and its tides', async () => {
    await renderLoadedApp({ login: 'premium' });

    await pressButton(/^Thursday, score/);
    await findScore(/^Thursday’s/);
    await pressButton(/^Tides & Weather/);

    expect(await screen.findByText('Thursday, 13 May')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  test('serves a restart within three hours without a request', async () => {
    const services = await renderLoadedApp();

    await restartLater(services, 2 * HOUR_MS);

    expect(await screen.findByText('Updated 07:41')).toBeOnTheScreen();
    expect(countRequests(services)).toBe(2);
  });

  test('is refreshed after three hours', async () => {
    const services = await renderLoadedApp();

    await restartLater(services, 3 * HOUR_MS);

    expect(await screen.findByText('Updated 10:41')).toBeOnTheScreen();
  });

  test('shows the new day offline, with the date of the update', async () => {
    const services = await renderLoadedApp();

    await restartLater(services, DAY_MS, false);

    expect(await screen.findByText('Updated 11 May, 07:41')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Tuesday, locked/ })).toBeOnTheScreen();
  });

  test('stays on screen when a refresh fails', async () => {
    const services = await renderLoadedApp();
    failRequests(services, '/weather');

    await restartLater(services, 4 * HOUR_MS);

    expect(await screen.findByText('Couldn’t update')).toBeOnTheScreen();
    expect(await findScore()).toBeOnTheScreen();
  });

  test('is not shown for another spot', async () => {
    const services = await renderLoadedApp();
    act(() => services.network.setOnline(false));

    await chooseLocation('denver', /^Denver, Colorado/);

    expect(await screen.findByText('Connect to load forecast')).toBeOnTheScreen();
  });

  test('is replaced when it cannot be read', async () => {
    await AsyncStorage.setItem('creel.guest.forecastCache.v1', '[{"posi');

    await renderApp();

    expect(await findScore()).toBeOnTheScreen();
  });
});

describe('without a forecast', () => {
  test('windows and the moon still show offline', async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText('Connect to load forecast')).toBeOnTheScreen();
    expect(await findChart('Bite score')).toHaveAccessibleName(/Major window/);
    expect(screen.getByText(/^Moon · \d+% lit$/)).toBeOnTheScreen();
  });

  test('reconnecting loads it', async () => {
    const services = await renderApp({ isOnline: false });
    await screen.findByText('Connect to load forecast');

    act(() => services.network.setOnline(true));

    expect(await findScore()).toBeOnTheScreen();
  });

  test('a failed tide request is an error that a retry clears, not a spot without tides', async () => {
    const services = createTestServices();
    failRequests(services, '/tides');
    await renderApp({ services });
    await screen.findByText('The forecast didn’t load');
    expect(screen.queryByText('No tide data for this spot')).toBeNull();

    services.api.setInterceptor(null);
    await pressButton('Try again');

    expect(await findScore()).toBeOnTheScreen();
  });
});

describe('the location', () => {
  async function createServicesWithWaypoint() {
    const services = createTestServices();
    const context = {
      ...services,
      database: await getOwnerDatabase(services.openDatabase, 'guest'),
    };
    await createWaypoint(context, { name: 'Reed bay', note: '', lat: 44.9, lon: -93.6 });
    return { services, context };
  }

  test('denied and online offers place search, not a connection error', async () => {
    await renderApp({ locationPermission: 'blocked' });

    expect(await screen.findByRole('button', { name: 'Search for a place' })).toBeOnTheScreen();
    expect(screen.queryByText('Connect to load forecast')).toBeNull();
  });

  test('granting the permission loads the forecast', async () => {
    await renderApp({ locationPermission: 'undetermined' });

    await pressButton('Use my location');

    expect(await findScore()).toBeOnTheScreen();
  });

  test('without a fix says so', async () => {
    const services = createTestServices();
    services.location.getLastKnownPosition.mockResolvedValue(null as never);
    services.location.getCurrentPosition.mockRejectedValue(new Error('Location is off'));

    await renderApp({ services });

    expect(await screen.findByText('Can’t find your position')).toBeOnTheScreen();
  });

  test('a fresh fix replaces the last known position', async () => {
    const services = createTestServices();
    services.location.getCurrentPosition.mockResolvedValue({ lat: 39.74, lon: -104.99 });

    await renderApp({ services });

    expect(await screen.findByText('No tide data for this spot')).toBeOnTheScreen();
  });

  test('a chosen place is remembered, and shown on its own clock', async () => {
    const services = await renderApp({ locationPermission: 'denied' });
    await chooseLocation('kolkata', /^Kolkata, West Bengal/);
    await findScore();

    await restartApp(services);

    expect(await screen.findByText('Updated 17:11')).toBeOnTheScreen();
    expect(screen.getByText('Local time, UTC+5:30')).toBeOnTheScreen();
  });

  test('a waypoint can be chosen by its name', async () => {
    const { services } = await createServicesWithWaypoint();
    await renderApp({ services });

    await chooseLocation(' REED ', /^Reed bay/);

    expect(
      await screen.findByRole('button', { name: 'Reed bay, change location' }),
    ).toBeOnTheScreen();
  });

  test('a deleted waypoint gives way to the current position', async () => {
    const { services, context } = await createServicesWithWaypoint();
    await renderApp({ services });
    await chooseLocation('', /^Reed bay/);
    const [waypoint] = await listWaypoints(context.database);

    await act(() => deleteWaypoint(context, waypoint.id));

    await waitFor(() => expect(screen.getByText('Current location')).toBeOnTheScreen());
  });
});
