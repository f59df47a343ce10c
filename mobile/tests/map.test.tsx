import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deleteWaypoint, listWaypoints, updateWaypoint } from '@/database/waypoints';
import { getDestination } from '@/domain/geo/geo';
import { WORLD_CAMERA } from '@/domain/map/centering';
import { defineAccountValue } from '@/services/accounts/accountStorage';

import { createTestServices, TEST_POSITION } from './support/createTestServices';
import { openStoredCatch } from './support/logScreens';
import { getPinLabels, getSurface, layOutMap, openMap, pressPin } from './support/map';
import { pressButton } from './support/renderApp';

const REED_BAY = { name: 'Reed bay', note: 'Drop-off', ...getDestination(TEST_POSITION, 135, 1.2) };
const OSLO = { lat: 59.9, lon: 10.7 };

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function deferFix(services) {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  services.location.getCurrentPosition.mockReturnValue(fix);
  services.location.getLastKnownPosition.mockResolvedValue(null);
  return (position) => act(async () => resolveFix(position));
}

describe('centering', () => {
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

  test('a cluster zooms in until its pins separate', async () => {
    await openMap({ catches: [{}, getDestination(TEST_POSITION, 90, 0.4)] });

    pressPin('2 catches');

    expect(getPinLabels()).toEqual(['Catch', 'Catch']);
  });

  test('catches and a waypoint at one position open one list', async () => {
    await openMap({ catches: [{}, {}], waypoints: [{ ...REED_BAY, ...TEST_POSITION }] });

    pressPin('2 catches and 1 waypoint');

    expect(await screen.findByText('3 pins at this spot')).toBeOnTheScreen();
  });

  test('a selected waypoint adds no marker over the catch at its position', async () => {
    await openMap({ catches: [{}], waypoints: [{ ...REED_BAY, ...TEST_POSITION }] });

    await pressButton('List waypoints');

    await screen.findByRole('heading', { name: 'Reed bay' });
    expect(getPinLabels()).toEqual(['1 catch and 1 waypoint']);
  });

  test.each([
    ['Waypoint Reed bay', { waypoints: [REED_BAY] }],
    ['Catch', { catches: [{}] }],
  ])('"Forecast here" on the card of %s opens the Forecast tab', async (label, records) => {
    await openMap(records);
    pressPin(label);

    await pressButton('Forecast here');

    expect(await screen.findByRole('tab', { name: 'Forecast', selected: true })).toBeOnTheScreen();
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

  test('are saved once after two presses at one instant', async () => {
    const { database } = await openMap();
    act(() => getSurface().onLongPress(OSLO));
    await typeText('Name', 'Fjord');
    const saveButton = screen.getByRole('button', { name: 'Save waypoint' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole('heading', { name: 'Fjord' });
    expect(await listWaypoints(database)).toHaveLength(1);
  });

  test('are visible after saving although their filter was off', async () => {
    await openMap();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Waypoints' }));
    act(() => getSurface().onLongPress(OSLO));
    await typeText('Name', 'Fjord');

    await pressButton('Save waypoint');

    await waitFor(() => expect(getPinLabels()).toEqual(['Waypoint Fjord']));
  });

  describe('that change elsewhere during an edit', () => {
    async function startRenaming() {
      const { context, database } = await openMap({ waypoints: [REED_BAY] });
      pressPin('Waypoint Reed bay');
      await pressButton('Open');
      await typeText('Name', 'Reed point');
      const [{ id }] = await listWaypoints(database);
      return { context, database, id };
    }

    test('keep the other change', async () => {
      const { context, database, id } = await startRenaming();
      await act(() => updateWaypoint(context, id, { note: 'Weedy', ...OSLO }));

      await pressButton('Save waypoint');

      await screen.findByRole('heading', { name: 'Reed point' });
      expect(await listWaypoints(database)).toMatchObject([{ note: 'Weedy', ...OSLO }]);
    });

    test('are added again after a deletion', async () => {
      const { context, database, id } = await startRenaming();
      await act(() => deleteWaypoint(context, id));
      await screen.findByText('Deleted on another device');

      await pressButton('Save waypoint');

      await screen.findByRole('heading', { name: 'Reed point' });
      expect(await listWaypoints(database)).toMatchObject([{ ...REED_BAY, name: 'Reed point' }]);
    });
  });

  test('leave the Map tab open after two presses on "Delete waypoint"', async () => {
    await openMap({ waypoints: [REED_BAY] });
    pressPin('Waypoint Reed bay');
    await pressButton('Delete');
    const deleteButton = await screen.findByRole('button', { name: 'Delete waypoint' });

    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);

    await screen.findByText('No pins yet');
    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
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

describe('picker', () => {
  async function openPicker(records = {}) {
    await openMap({ locationPermission: 'denied', ...records });
    act(() => getSurface().onCameraChange(WORLD_CAMERA));
    await pressButton('Add waypoint');
    await pressButton('Choose on map');
    await screen.findByRole('button', { name: 'Use this spot' });
    layOutMap();
  }

  test('starts at the last catch', async () => {
    await openPicker({ catches: [OSLO], waypoints: [REED_BAY] });

    expect(getSurface().camera.center).toEqual(OSLO);
  });

  test("starts at the forecast's town without pins", async () => {
    const place = { name: 'Oslo', region: '', country: '', timeZone: 'Europe/Oslo', ...OSLO };
    const settings = { choice: { kind: 'place', place }, recentPlaces: [] };
    await defineAccountValue('forecastLocation.v1').write('guest', settings);

    await openPicker();

    expect(getSurface().camera.center).toEqual(OSLO);
  });

  test('takes the exact position of a tapped waypoint', async () => {
    await openPicker({ waypoints: [{ ...REED_BAY, ...OSLO }] });
    pressPin('Waypoint Reed bay');

    await pressButton('Use this spot');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('59.9000, 10.7000');
  });

  test('places no pin for a tap at world scale', async () => {
    await openPicker();

    act(() => getSurface().onPress(OSLO));

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  test('zooms in on a tap at world scale', async () => {
    await openPicker();

    act(() => getSurface().onPress(OSLO));

    expect(getSurface().requestedCamera).toEqual({ center: OSLO, zoom: 6 });
  });

  test('has no marker for a town, which would take the tap', async () => {
    await openPicker({ catches: [OSLO] });

    await screen.findByText('Oslo');

    expect(getSurface().markers).toEqual([]);
  });
});

test('"Show my location" offers the settings when location is blocked', async () => {
  const { services } = await openMap({ locationPermission: 'blocked' });
  await pressButton('Show my location');

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('map data that cannot be read is loaded by "Try again"', async () => {
  const { services } = await openMap();
  jest.spyOn(services.assets, 'readBytes').mockRejectedValueOnce(new Error('Read failed.'));
  act(() => getSurface().onCameraChange({ center: TEST_POSITION, zoom: 6 }));

  await pressButton('Try again');

  await waitFor(() => expect(getSurface().shapes[0].key).toMatch(/^5\//));
});

test('a mini map whose data cannot be read has no "Try again" inside its own button', async () => {
  const services = createTestServices();
  jest.spyOn(services.assets, 'readBytes').mockRejectedValue(new Error('Read failed.'));
  await openStoredCatch({}, { services });
  const options = { includeHiddenElements: true };

  fireEvent(await screen.findByTestId('map', options), 'layout', {
    nativeEvent: { layout: { width: 358, height: 160 } },
  });

  await screen.findByText('The map could not be loaded.', options);
  expect(screen.queryByText('Try again', options)).toBeNull();
});
