import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { createWaypoint, listWaypoints } from '@/database/waypoints';
import { getDestination } from '@/domain/geo/geo';
import { WORLD_CAMERA } from '@/domain/map/centering';

import { createCatchFields } from './support/catchFields';
import { createTestServices, TEST_POSITION } from './support/createTestServices';
import { openTab, pressButton, renderApp } from './support/renderApp';

const REED_BAY = { name: 'Reed bay', note: 'Drop-off', ...getDestination(TEST_POSITION, 135, 1.2) };
const OSLO = { lat: 59.9, lon: 10.7 };

/** Opens the Map tab on a surface that draws nothing and exposes its props. */
async function openMap({
  catches = [],
  waypoints = [],
  arrange = (_services) => {},
  ...options
} = {}) {
  const services = { ...createTestServices(options), Map: 'MapSurface' };
  const database = await getOwnerDatabase(services.openDatabase, 'guest');
  const context = { ...services, database };
  for (const fields of catches) await createCatch(context, createCatchFields(fields));
  for (const fields of waypoints) await createWaypoint(context, fields);
  arrange(services);
  await renderApp({ services });
  await openTab('Map');
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await waitFor(() => expect(getSurface().shapes).not.toHaveLength(0));
  return { services, database };
}

const getSurface = () => screen.UNSAFE_getAllByType('MapSurface')[0].props;
const getPins = () => getSurface().markers.filter((marker) => marker.onPress);
const getPinLabels = () => getPins().map((marker) => marker.label);
const pressPin = (label) =>
  act(() =>
    getPins()
      .find((marker) => marker.label === label)
      .onPress(),
  );
const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function deferFix(services) {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  services.location.getCurrentPosition.mockReturnValue(fix);
  services.location.getLastKnownPosition.mockResolvedValue(null);
  return (position) => act(async () => resolveFix(position));
}

describe('centring', () => {
  test('starts at the own position', async () => {
    await openMap({ catches: [OSLO] });

    expect(getSurface().requestedCamera.center).toEqual(TEST_POSITION);
  });

  test('starts at the newest pin when location is denied', async () => {
    await openMap({
      locationPermission: 'denied',
      catches: [OSLO, { caughtAt: Date.UTC(2026, 0) }],
    });

    expect(getSurface().requestedCamera.center).toEqual(OSLO);
  });

  test('shows the world and a hint when there is neither', async () => {
    await openMap({ locationPermission: 'denied' });

    expect(getSurface().requestedCamera).toEqual(WORLD_CAMERA);
    expect(screen.getByText('No pins yet')).toBeOnTheScreen();
  });

  test('follows a late first fix', async () => {
    let deliverFix;
    await openMap({ arrange: (services) => (deliverFix = deferFix(services)) });

    await deliverFix(OSLO);

    await waitFor(() => expect(getSurface().requestedCamera.center).toEqual(OSLO));
  });

  test('ignores a late first fix after the map was touched', async () => {
    let deliverFix;
    await openMap({ arrange: (services) => (deliverFix = deferFix(services)) });
    fireEvent(screen.getByTestId('map'), 'startShouldSetResponderCapture');

    await deliverFix(OSLO);

    await waitFor(() => expect(getSurface().userPosition).toEqual(OSLO));
    expect(getSurface().requestedCamera).toEqual(WORLD_CAMERA);
  });
});

describe('pins', () => {
  test('a card shows distance and bearing', async () => {
    await openMap({ waypoints: [REED_BAY] });

    pressPin('Waypoint Reed bay');

    expect(await screen.findByText('Waypoint · 1.2 km SE of you')).toBeOnTheScreen();
  });

  test('Navigate hands the position to the maps app', async () => {
    const { services } = await openMap({ catches: [{}] });
    pressPin('Catch');

    await pressButton('Navigate');

    const prefix = Platform.select({ ios: 'https://maps.apple.com/?ll=', android: 'geo:' });
    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(`${prefix}32.771200,-79.894600`),
    );
  });

  test('a cluster zooms in until its pins part', async () => {
    await openMap({ catches: [{}, getDestination(TEST_POSITION, 90, 0.4)] });

    pressPin('2 catches');

    expect(getPinLabels()).toEqual(['Catch', 'Catch']);
  });

  test('catches and a waypoint at one position open one list', async () => {
    await openMap({ catches: [{}, {}], waypoints: [{ ...REED_BAY, ...TEST_POSITION }] });

    pressPin('2 catches');

    expect(await screen.findByText('3 pins at this spot')).toBeOnTheScreen();
  });

  test('a legend chip hides its pins', async () => {
    await openMap({ catches: [{}], waypoints: [REED_BAY] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Catches' }));

    expect(getPinLabels()).toEqual(['Waypoint Reed bay']);
  });

  test('the waypoint list leads to a distant waypoint', async () => {
    await openMap({ waypoints: [REED_BAY, { name: 'Fjord', note: '', ...OSLO }] });
    await pressButton('List waypoints');

    await pressButton(/^Fjord/);

    await waitFor(() => expect(getPinLabels()).toEqual(['Waypoint Fjord']));
    expect(getSurface().requestedCamera.center.lon).toBeCloseTo(OSLO.lon);
  });
});

describe('waypoints', () => {
  test('can be added by typed coordinates', async () => {
    const { database } = await openMap({ locationPermission: 'denied' });
    await pressButton('Add waypoint');
    await typeText('Name', 'Fjord');
    await typeText('Coordinates', '59,9 10,7');

    await pressButton('Save waypoint');

    expect(await screen.findByRole('heading', { name: 'Fjord' })).toBeOnTheScreen();
    expect(await listWaypoints(database)).toMatchObject([{ name: 'Fjord', ...OSLO }]);
  });

  test('keep their exact position when renamed', async () => {
    const { database } = await openMap({ waypoints: [REED_BAY] });
    pressPin('Waypoint Reed bay');
    await pressButton('Open');
    await typeText('Name', 'Reed point');

    await pressButton('Save waypoint');

    await screen.findByRole('heading', { name: 'Reed point' });
    expect(await listWaypoints(database)).toMatchObject([{ ...REED_BAY, name: 'Reed point' }]);
  });

  test('are deleted after a confirmation', async () => {
    await openMap({ waypoints: [REED_BAY] });
    pressPin('Waypoint Reed bay');
    await pressButton('Delete');

    await pressButton('Delete waypoint');

    await waitFor(() => expect(getPinLabels()).toEqual([]));
  });

  test('are not discarded without a question', async () => {
    await openMap();
    act(() => getSurface().onLongPress(OSLO));
    await typeText('Name', 'Fjord');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keep a typed position when a late fix arrives', async () => {
    let deliverFix;
    await openMap({ arrange: (services) => (deliverFix = deferFix(services)) });
    await pressButton('Add waypoint');
    await pressButton('Use my location');
    await screen.findByRole('button', { name: 'Use my location', busy: true });
    await typeText('Coordinates', '10, 20');

    await deliverFix(OSLO);

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('10, 20');
  });
});

test('"Show my location" offers the settings when location is blocked', async () => {
  const { services } = await openMap({ locationPermission: 'blocked' });
  await pressButton('Show my location');

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('map data that cannot be read is reported and can be retried', async () => {
  const { services } = await openMap();
  jest.spyOn(services.assets, 'readBytes').mockRejectedValueOnce(new Error('Read failed.'));
  act(() => getSurface().onCameraChange({ center: TEST_POSITION, zoom: 6 }));

  await pressButton('Try again');

  await waitFor(() => expect(getSurface().shapes.at(-1).key).toMatch(/^6\//));
});
