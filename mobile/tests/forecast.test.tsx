import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getOwnerDatabase } from '@/database/database';
import { createWaypoint, deleteWaypoint, listWaypoints } from '@/database/waypoints';
import { getDestination } from '@/domain/geo/geo';
import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';

import releasedStorage from './fixtures/forecastStorageV1.json';
import {
  createTestServices,
  TEST_NOW,
  TEST_POSITION,
  type TestServices,
} from './support/createTestServices';
import { openLog, openStoredCatch } from './support/logScreens';
import { openTab, pressButton, renderApp, restartApp } from './support/renderApp';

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

function waitForRequestCount(services: TestServices, expectedCount: number) {
  return waitFor(() => expect(countRequests(services)).toBe(expectedCount));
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

function setPosition({ location }: TestServices, position: typeof TEST_POSITION) {
  location.getLastKnownPosition.mockResolvedValue(position);
  location.getCurrentPosition.mockResolvedValue(position);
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
  return renderApp({ services });
}

describe('today', () => {
  test('shows the next two tides', async () => {
    await renderLoadedApp();

    expect(
      screen.getByRole('button', { name: /Low tide at 10:50, 0.1 m. High tide at 17:02, 1.7 m/ }),
    ).toBeOnTheScreen();
  });

  test('shows the weekday of a next tide that is tomorrow', async () => {
    await renderLoadedApp({ now: TEST_NOW + 12 * HOUR_MS });

    expect(screen.getByText('High tide, Wed')).toBeOnTheScreen();
  });

  test('pressure up 5 mb in three hours has a factor of 0.3', async () => {
    await renderWithConditions(() => ({ pressureMb: 1002, pressureChangeMb: 1002 - 997 }));
    await screen.findByRole('button', { name: 'Pressure, 1002 mb, Rising fast' });

    await pressButton(SCORE_NAME);

    expect(await screen.findByLabelText(/^Pressure, 6 of 20 points/)).toBeOnTheScreen();
  });

  describe('at a minute inside a major window whose hour started outside it', () => {
    /** 17:55; the window starts after 17:00. */
    const now = Date.parse('2027-05-11T21:55:00Z');

    test('the header shows the score of that minute', async () => {
      await renderLoadedApp({ now });

      expect(screen.getByRole('button', { name: 'Now 92, Excellent' })).toBeOnTheScreen();
    });

    test('the chart shows the score of that minute', async () => {
      await renderLoadedApp({ now });

      expect(await findChart('Bite score')).toHaveAccessibilityValue({ text: 'Now · 92' });
    });
  });

  test('a day with weather for a few hours is labelled', async () => {
    await renderWithConditions((time) => (time < TEST_NOW + 2 * HOUR_MS ? {} : 'pending'));

    expect(await screen.findByText('Weather for 10 of 24 hours')).toBeOnTheScreen();
  });

  test('weather from a 7-day-old run shows the time of the run as its update', async () => {
    const services = createTestServices();
    services.api.weather.setRunAge(7 * DAY_MS);

    await renderApp({ services });

    expect(await screen.findByText('Updated 4 May, 07:41')).toBeOnTheScreen();
    expect(screen.getByText('The weather is out of date')).toBeOnTheScreen();
  });

  test('wind is in knots when that is the chosen unit', async () => {
    await renderLoadedApp({
      settings: { unitChoices: { guest: { preset: 'metric', overrides: { speed: 'knots' } } } },
    });

    expect(screen.getByRole('button', { name: 'Wind, 6 kn, from SW' })).toBeOnTheScreen();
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

    for (const name of [/29\.94 inHg/, /^Wind, 7 mph/, /70 °F/, /5\.6 ft/]) {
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

  test('a day’s chip has its highest wind and its rain', async () => {
    await renderWithConditions(() => ({ windKph: 24, precipitationMm: 0.5 }));

    expect(
      await screen.findByRole('button', { name: /^Today, .*wind up to 24 kph, rain 12.0 mm$/ }),
    ).toBeOnTheScreen();
  });

  test('pressing a best time selects its day', async () => {
    await renderLoadedApp({ login: 'premium' });

    await pressButton(/^Wed .*: Major window/);

    expect(await findScore(/^Wednesday’s/)).toBeOnTheScreen();
  });

  test('the hours of a pattern in the log are listed for a premium user', async () => {
    const dawnCatches = Array.from({ length: 12 }, (_, index) => ({
      ...TEST_POSITION,
      caughtAt: TEST_NOW - HOUR_MS - (2 * index + 1) * DAY_MS,
    }));
    await openLog(dawnCatches, { login: 'premium' });

    await openTab('Forecast');

    expect(await screen.findByText(/at dawn: 05:00–07:00$/)).toBeOnTheScreen();
  });

  test('best times are not listed for a free user', async () => {
    await renderLoadedApp({ login: 'free' });

    expect(screen.queryByRole('button', { name: /: Major window/ })).toBeNull();
  });
});

describe('Tides & Weather', () => {
  async function openTidesWeather(options?: Parameters<typeof renderApp>[0]) {
    const services = await renderLoadedApp(options);
    await pressButton(/^Tides & Weather/);
    return services;
  }

  async function chooseStation(buttonName: string | RegExp, stationName: RegExp) {
    await pressButton(buttonName);
    fireEvent.press(await screen.findByRole('radio', { name: stationName }));
  }

  test('Next day shows tomorrow to a premium user', async () => {
    await openTidesWeather({ login: 'premium' });

    await pressButton('Next day');

    expect(await screen.findByText('Wednesday, 12 May')).toBeOnTheScreen();
  });

  test('Next day opens the paywall for a free user', async () => {
    await openTidesWeather();

    await pressButton('Next day, needs Premium');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('the night view has the tides on both sides of midnight', async () => {
    await openTidesWeather();

    await pressButton('Night');

    expect(await findChart('Tide')).toHaveAccessibleName(/Low tide at 23:14.*High tide at 05:26/);
  });

  test('opens on the night at 23:00', async () => {
    await openTidesWeather({ now: Date.parse('2027-05-11T23:00-04:00') });

    expect(await screen.findByText('Tonight')).toBeOnTheScreen();
  });

  test('names the coming night by its weekday after midnight', async () => {
    await openTidesWeather({ now: Date.parse('2027-05-12T00:10-04:00') });

    await pressButton('Night');

    expect(await screen.findByText('Wed night')).toBeOnTheScreen();
  });

  test('shows neap tides a week after springs', async () => {
    await openTidesWeather({ now: TEST_NOW + 3 * DAY_MS });

    expect(await screen.findByText('Neap tides')).toBeOnTheScreen();
  });

  test('rain at the current minute is the value of its hour', async () => {
    const endOfHour = Math.ceil(TEST_NOW / HOUR_MS) * HOUR_MS;
    await renderWithConditions((time) => ({ precipitationMm: time === endOfHour ? 6.2 : 0 }));

    await pressButton(/^Tides & Weather/);

    expect(await findChart('Rain')).toHaveAccessibilityValue({ text: 'Now · 6.2 mm' });
  });

  test('a chosen station is used after a restart', async () => {
    const services = await openTidesWeather();
    await chooseStation(/change station/, /^Shem Creek/);
    await screen.findByText(/^Station: Shem Creek/);

    await restartLater(services, 4 * HOUR_MS);
    await screen.findByText('Updated 11:41');
    await pressButton(/^Tides & Weather/);

    expect(await screen.findByText(/^Station: Shem Creek/)).toBeOnTheScreen();
  });

  test('a station whose tides fail to load is not selected', async () => {
    failRequests(await openTidesWeather(), '/tides');

    await chooseStation(/change station/, /^Shem Creek/);

    expect(await screen.findByText('That station’s tides didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Automatic/ })).toBeChecked();
  });

  test('the nearest station can be chosen beyond 25 km', async () => {
    const services = createTestServices();
    setPosition(services, getDestination(TEST_POSITION, 250, 60));
    await openTidesWeather({ services });

    await chooseStation('Choose a station', /^Charleston, \d+ km away/);

    expect(await screen.findByText(/^Station: Charleston/)).toBeOnTheScreen();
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

  test('keeps its weather when a reply has none', async () => {
    const services = await renderLoadedApp();
    services.api.weather.setConditions(() => 'pending');
    await restartLater(services, 4 * HOUR_MS);
    await waitForRequestCount(services, 4);

    await restartLater(services, 4 * HOUR_MS, false);

    expect(await findScore()).toBeOnTheScreen();
  });

  test('is shown offline after a walk, with its distance', async () => {
    const services = await renderLoadedApp();
    setPosition(services, { lat: 32.79, lon: -79.89 });

    await restartLater(services, HOUR_MS, false);

    expect(await screen.findByText('Saved for 2.2 km away')).toBeOnTheScreen();
    expect(await findScore()).toBeOnTheScreen();
  });

  describe('that version 1.0 stored', () => {
    beforeEach(() => AsyncStorage.multiSet(Object.entries(releasedStorage)));

    test('is shown offline for the chosen place', async () => {
      await renderApp({ isOnline: false });

      expect(await screen.findByText('Updated 07:41')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Charleston, change location' })).toBeOnTheScreen();
    });

    test('is downloaded again before it is three hours old', async () => {
      await renderApp({ now: TEST_NOW + HOUR_MS });

      expect(await screen.findByText('Updated 08:41')).toBeOnTheScreen();
    });
  });

  test('is not shown for a spot beyond 25 km', async () => {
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

  async function renderAfterFailedTides() {
    const services = createTestServices();
    failRequests(services, '/tides');
    await renderApp({ services });
    await screen.findByText('The forecast didn’t load');
    return services;
  }

  test('a failed tide request is not shown as a spot without tides', async () => {
    await renderAfterFailedTides();

    expect(screen.queryByText('No tide data for this spot')).toBeNull();
  });

  test('Try again loads weather that the server has since imported', async () => {
    const services = await renderWithConditions(() => 'pending');
    await screen.findByText('No weather for this day yet');
    services.api.weather.setConditions(() => ({}));

    await pressButton('Try again');

    expect(await findScore()).toBeOnTheScreen();
  });

  test('a failed first download is retried automatically', async () => {
    const services = await renderAfterFailedTides();

    services.api.setInterceptor(null);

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

  test('shows a message when there is no GPS fix', async () => {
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

  test('a chosen place persists, and is shown in its time zone', async () => {
    const services = await renderApp({ locationPermission: 'denied' });
    await chooseLocation('kolkata', /^Kolkata, West Bengal/);
    await findScore();

    await restartApp(services);

    expect(await screen.findByText('Updated 17:11')).toBeOnTheScreen();
    expect(screen.getByText('Local time, UTC+5:30')).toBeOnTheScreen();
  });

  test('Current location keeps the chosen place while the permission is denied', async () => {
    await renderApp({ locationPermission: 'denied' });
    await chooseLocation('kolkata', /^Kolkata, West Bengal/);
    await findScore();

    await chooseLocation('', /^Current location/);

    expect(await screen.findByText('Location is off for Creel')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Kolkata/ })).toBeChecked();
  });

  test('a new search removes every row of the previous one', async () => {
    await renderLoadedApp();
    await pressButton(/change location/);
    fireEvent.changeText(await screen.findByRole('searchbox'), 'Napanee');
    await screen.findAllByRole('radio', { name: /Napanee/ });

    fireEvent.changeText(screen.getByRole('searchbox'), 'Miami');

    expect(screen.queryAllByRole('radio', { name: /Napanee/ })).toEqual([]);
  });

  test('Forecast here on a catch shows the forecast at its position', async () => {
    await openStoredCatch({ lat: 39.74, lon: -104.99 });

    await pressButton('Forecast here');

    expect(await screen.findByText('No tide data for this spot')).toBeOnTheScreen();
  });

  test('the nearest of several towns with one name is first, and shows its region', async () => {
    const services = createTestServices();
    setPosition(services, { lat: 51.45, lon: -0.97 });
    await renderLoadedApp({ services });
    await pressButton(/change location/);
    fireEvent.changeText(await screen.findByRole('searchbox'), 'Weymouth');

    fireEvent.press((await screen.findAllByRole('radio'))[0]);

    expect(
      await screen.findByRole('button', { name: 'Weymouth, England, change location' }),
    ).toBeOnTheScreen();
    expect(await findScore()).toBeOnTheScreen();
  });

  test('typed coordinates can be chosen', async () => {
    await renderLoadedApp();

    await chooseLocation('25.7705 N 80.1895 W', /^25.7705, -80.1895/);

    expect(
      await screen.findByRole('button', { name: '25.7705, -80.1895, change location' }),
    ).toBeOnTheScreen();
    expect(await findScore()).toBeOnTheScreen();
  });

  test('coordinates without their W list the nearby reading first', async () => {
    await renderLoadedApp();
    await pressButton(/change location/);

    fireEvent.changeText(await screen.findByRole('searchbox'), '32 46.272 79 53.676');

    const [firstOption] = await screen.findAllByRole('radio');
    expect(firstOption).toHaveAccessibleName('32.7712, -79.8946, Near you');
  });

  test('coordinates out of range get a message that names the limit', async () => {
    await renderLoadedApp();
    await pressButton(/change location/);

    fireEvent.changeText(await screen.findByRole('searchbox'), '125.77, -80.18');

    expect(await screen.findByText(/between -90 and 90/)).toBeOnTheScreen();
  });

  test('a waypoint can be chosen by its name', async () => {
    const { services } = await createServicesWithWaypoint();
    await renderApp({ services });

    await chooseLocation(' REED ', /^Reed bay/);

    expect(
      await screen.findByRole('button', { name: 'Reed bay, change location' }),
    ).toBeOnTheScreen();
  });

  test('falls back to the current position when the chosen waypoint is deleted', async () => {
    const { services, context } = await createServicesWithWaypoint();
    await renderApp({ services });
    await chooseLocation('', /^Reed bay/);
    const [waypoint] = await listWaypoints(context.database);

    await act(() => deleteWaypoint(context, waypoint.id));

    await waitFor(() => expect(screen.getByText('Current location')).toBeOnTheScreen());
  });
});
