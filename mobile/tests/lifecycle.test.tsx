import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { getOwnerDatabase } from '@/database/database';
import { createWaypoint } from '@/database/waypoints';
import { SESSION_KEY } from '@/stores/sessionStore';

import { mockAppState } from './support/appState';
import { mockBackButton } from './support/backButton';
import { createTestServices, TEST_POSITION } from './support/createTestServices';
import { openTab, pressButton, renderApp } from './support/renderApp';

const setAppState = mockAppState();
const pressBackButton = mockBackButton();
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

beforeEach(() => focusManager.setFocused(true));

async function renderWithOpenSocket() {
  const services = createTestServices();
  const openSocket = jest.spyOn(services.transport, 'openSocket');
  await renderApp({ services, login: 'free' });
  await waitFor(() => expect(openSocket).toHaveBeenCalledTimes(1));
  return { openSocket, closeSocket: jest.spyOn(openSocket.mock.results[0].value, 'close') };
}

async function openEditorWithBait() {
  await renderApp();
  await openTab('Log');
  await pressButton('Add catch');
  await screen.findByDisplayValue(/^32\.77/);
  fireEvent.changeText(screen.getByLabelText('Bait'), 'Worm');
}

/** Android gives the back button to an open modal, and not to BackHandler. */
function pressBackButtonInModal() {
  const openModal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible !== false);
  fireEvent(openModal, 'requestClose');
}

describe('start-up', () => {
  test('reads neither the places nor the map', async () => {
    const services = createTestServices();
    const readAsset = jest.spyOn(services.assets, 'readBytes');

    await renderApp({ services });
    await screen.findByRole('button', { name: /score, \d+, / });

    expect(readAsset).not.toHaveBeenCalled();
  });

  test('discards a session that an earlier install left in the keychain', async () => {
    const services = await renderApp({
      login: 'free',
      settings: { hasCompletedOnboarding: false },
    });
    await screen.findByText('Continue as a guest');

    expect(await services.secureStore.getItem(SESSION_KEY)).toBeNull();
  });
});

describe('backgrounding', () => {
  test('closes the sync socket', async () => {
    const { closeSocket } = await renderWithOpenSocket();

    await setAppState('background');

    expect(closeSocket).toHaveBeenCalledTimes(1);
  });

  test('is not triggered by iOS’s inactive state', async () => {
    const { closeSocket } = await renderWithOpenSocket();

    await setAppState('inactive');

    expect(closeSocket).not.toHaveBeenCalled();
  });

  test('ends with a new sync socket', async () => {
    const { openSocket } = await renderWithOpenSocket();

    await setAppState('background');
    await setAppState('active');

    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  test('detects a camera permission that was granted in Settings', async () => {
    const services = await renderApp({ cameraPermission: 'blocked' });
    await openTab('Identify');
    await pressButton('Open Settings');

    await setAppState('background');
    services.camera.getPermission.mockResolvedValue('granted');
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('keeps the form’s text', async () => {
    await openEditorWithBait();

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByDisplayValue('Worm')).toBeOnTheScreen();
  });
});

describe('Android’s back button', () => {
  test('goes from another tab to Forecast', async () => {
    await renderApp();
    await openTab('Log');

    await pressBackButton();

    expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
  });

  test('asks before it discards a form', async () => {
    await openEditorWithBait();

    await pressBackButton();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('cancels the discard dialog and keeps the form', async () => {
    await openEditorWithBait();
    await pressBackButton();

    pressBackButtonInModal();

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(screen.getByDisplayValue('Worm')).toBeOnTheScreen();
  });

  testOnAndroid('closes the map’s card before it leaves the tab', async () => {
    const services = createTestServices();
    const database = await getOwnerDatabase(services.openDatabase, 'guest');
    await createWaypoint(
      { ...services, database },
      { name: 'Reed bay', note: '', ...TEST_POSITION },
    );
    await renderApp({ services });
    await openTab('Map');
    await pressButton('List waypoints');
    await screen.findByText('Reed bay');

    await pressBackButton();

    expect(screen.queryByText('Reed bay')).not.toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('closes the species picker', async () => {
    await openEditorWithBait();
    await pressButton('Choose species');

    pressBackButtonInModal();

    expect(screen.queryByLabelText('Search species')).not.toBeOnTheScreen();
  });
});
