import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_POSITION } from './support/createTestServices';
import { getSurface, openMap, showMapTab } from './support/map';
import { pressButton, restartApp } from './support/renderApp';

const ARCHIVE = { version: '1', bounds: { west: -81, south: 32, east: -79, north: 34 } };
const CLOSE_CAMERA = { center: TEST_POSITION, zoom: 17 };
const LAKE_FORK_CAMERA = { center: { lat: 32.85, lon: -95.58 }, zoom: 13 };

const moveMap = (camera) => act(() => getSurface().onCameraChange(camera));
const listTilePaths = ({ files }) =>
  [...files.contents.keys()].filter((path) => path.includes('map-tiles'));
const isTileRequest = (request) => request.url.includes('/map/tiles/');

async function openCoveredMap() {
  const { services } = await openMap({ arrange: ({ api }) => api.map.installArchive(ARCHIVE) });
  await screen.findByText('© OpenStreetMap');
  return services;
}

async function startSaving() {
  moveMap(CLOSE_CAMERA);
  await pressButton('Offline maps');
  await pressButton('Save this area');
}

async function saveArea() {
  await startSaving();
  await screen.findByText(/^Available offline/);
}

describe('inside the coverage', () => {
  test('the tile layer requests the tiles of the theme', async () => {
    await openCoveredMap();

    expect(getSurface().tileLayer).toEqual({
      urlTemplate: 'https://api.creel.test/map/tiles/light/{z}/{x}/{y}.png',
      cacheDirectory: 'guest/map-tiles/light',
      isOffline: false,
    });
  });

  test('no native shape is drawn', async () => {
    await openCoveredMap();

    expect(getSurface().shapes).toEqual([]);
  });

  test('the bundled map returns offline, with the reason', async () => {
    const services = await openCoveredMap();

    act(() => services.network.setOnline(false));

    await screen.findByText('Offline, and this area isn’t saved');
    await waitFor(() => expect(getSurface().shapes.length).toBeGreaterThan(1));
  });

  test('an unreachable server is named after a restart', async () => {
    const services = await openCoveredMap();
    services.api.setInterceptor(() => Promise.reject(new TypeError('Connection refused')));

    await restartApp(services);
    await showMapTab();

    expect(await screen.findByText('Can’t reach the detailed map')).toBeOnTheScreen();
  });
});

describe('outside the coverage', () => {
  beforeEach(async () => {
    await openCoveredMap();
    moveMap(LAKE_FORK_CAMERA);
    await screen.findByText('No detailed map for this area');
  });

  test('the tile layer makes no requests', () => {
    expect(getSurface().tileLayer.isOffline).toBe(true);
  });

  test('the graticule is the top shape', async () => {
    await waitFor(() => expect(getSurface().shapes.length).toBeGreaterThan(1));

    expect(getSurface().shapes.at(-1).key).toMatch(/^graticule/);
  });

  test('labels are hidden while the map moves', () => {
    act(() => getSurface().onMoveStart());

    expect(screen.queryByTestId('mapLabels')).toBeNull();
  });
});

describe('saved areas', () => {
  test('show as detail after a restart offline', async () => {
    const services = await openCoveredMap();
    await saveArea();
    act(() => services.network.setOnline(false));

    await restartApp(services);
    await showMapTab();

    expect(await screen.findByText('© OpenStreetMap')).toBeOnTheScreen();
  });

  test('resume after a restart during the download', async () => {
    const services = await openCoveredMap();
    services.api.setInterceptor((request, respond) =>
      isTileRequest(request) && request.url.includes('/14/') ? new Promise(() => {}) : respond(),
    );
    await startSaving();
    await screen.findByText(/^Downloading · [1-9]/);
    services.api.setInterceptor(null);

    await restartApp(services);
    await showMapTab();
    await pressButton('Offline maps');
    await pressButton('Saved areas');

    expect(await screen.findByText(/^Available offline/)).toBeOnTheScreen();
  });

  test('download on reconnect when saved offline', async () => {
    const services = await openCoveredMap();
    act(() => services.network.setOnline(false));
    await startSaving();
    await screen.findByText(/^Waiting for a connection/);

    act(() => services.network.setOnline(true));

    expect(await screen.findByText(/^Available offline/)).toBeOnTheScreen();
  });

  test('report full storage', async () => {
    const services = await openCoveredMap();
    jest.spyOn(services.files, 'writeBytes').mockRejectedValue(new Error('No space left'));

    await startSaving();

    expect(await screen.findByText(/Free up space on your phone/)).toBeOnTheScreen();
  });

  test('leave no files after deletion', async () => {
    const services = await openCoveredMap();
    await saveArea();
    await pressButton('Saved areas');
    await pressButton('Delete');

    await pressButton('Delete area');

    await screen.findByText('Area deleted');
    expect(listTilePaths(services)).toEqual([]);
  });

  test('outlast the viewed tiles when the server has a new archive', async () => {
    const services = await openCoveredMap();
    await saveArea();
    const savedPaths = listTilePaths(services);
    await services.files.writeBytes('guest/map-tiles/light/12/1/1', new Uint8Array(1));
    services.api.map.installArchive({ ...ARCHIVE, version: '2' });

    await restartApp(services);
    await showMapTab();

    await waitFor(() => expect(listTilePaths(services)).toEqual(savedPaths));
  });
});
