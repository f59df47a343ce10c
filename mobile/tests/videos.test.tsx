import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STALL_TIMEOUT_MS } from '@/screens/videos/VideoPlayerScreen';

import { createTestServices, type TestServices } from './support/createTestServices';
import { openTab, pressButton, renderApp } from './support/renderApp';

const KNOT_BUTTON = 'Play Palomar knot, Rig, 1 minute 5 seconds';

/** "Palomar knot" is the oldest video, and so on the second page. */
function createServicesWithTwoPages() {
  const services = createTestServices();
  for (let index = 0; index < 19; index++) {
    services.api.videos.addVideo({ title: `Catch ${index}`, tag: 'catch' });
  }
  return services;
}

async function openVideos(services = createTestServices(), login?: 'premium') {
  await renderApp({ services, login });
  await openTab('Videos');
  return services;
}

function failVideoRequests({ api }: TestServices) {
  api.setInterceptor(async (request, respond) =>
    request.url.includes('/videos') ? new Response(null, { status: 500 }) : respond(),
  );
}

async function selectTag(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function scrollToEnd() {
  fireEvent.scroll(await screen.findByTestId('video-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1200 },
      contentSize: { width: 400, height: 2100 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

async function pullToRefresh() {
  const list = await screen.findByTestId('video-list');
  await act(() => list.props.refreshControl.props.onRefresh());
}

async function getPlayer() {
  return (await screen.findByTestId('video-view')).props.player;
}

async function failPlayback() {
  const player = await getPlayer();
  act(() => player.emit('statusChange', { status: 'error' }));
}

describe('feed', () => {
  test('a card shows title, tag and duration', async () => {
    await openVideos();

    const card = await screen.findByRole('button', { name: KNOT_BUTTON });

    expect(card).toHaveTextContent(/1:05Palomar knotRig/);
  });

  test('a tag hides the videos of other tags', async () => {
    await openVideos();
    await screen.findByText('Jigging for perch');

    await selectTag('Rig');

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
    expect(screen.queryByText('Jigging for perch')).toBeNull();
  });

  test('the empty state of a tag clears the filter', async () => {
    await openVideos();
    await selectTag('Species');
    await screen.findByText('No species videos yet');

    await pressButton('Show all videos');

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
  });

  test('an empty feed can be checked again', async () => {
    const services = createTestServices();
    services.api.videos.removeAllVideos();
    const { api } = await openVideos(services);
    await screen.findByText('No videos yet');
    api.videos.addVideo({ title: 'Palomar knot', tag: 'rig' });

    await pressButton('Check again');

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const services = createTestServices();
    failVideoRequests(services);
    await openVideos(services);
    await screen.findByText('Videos didn’t load');
    services.api.setInterceptor(null);

    await pressButton('Try again');

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
  });

  test('the feed loads on reconnecting', async () => {
    const services = createTestServices();
    services.network.setOnline(false);
    await openVideos(services);
    await screen.findByText('Videos need a connection');

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
  });

  test('scrolling to the end loads the next page', async () => {
    await openVideos(createServicesWithTwoPages());

    await scrollToEnd();

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
  });

  test('a failed next page can be retried', async () => {
    const services = await openVideos(createServicesWithTwoPages());
    await screen.findByText('Catch 18');
    failVideoRequests(services);
    await scrollToEnd();
    await screen.findByText('More videos didn’t load');
    services.api.setInterceptor(null);

    await pressButton('Try again');

    expect(await screen.findByText('Palomar knot')).toBeOnTheScreen();
  });

  test('pull-to-refresh shows a new video', async () => {
    const { api } = await openVideos();
    await screen.findByText('Palomar knot');
    api.videos.addVideo({ title: 'Pike at dawn', tag: 'catch' });

    await pullToRefresh();

    expect(await screen.findByText('Pike at dawn')).toBeOnTheScreen();
  });

  test('a failed refresh is reported and keeps the list', async () => {
    const services = await openVideos();
    await screen.findByText('Palomar knot');
    failVideoRequests(services);

    await pullToRefresh();

    expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
    expect(screen.getByText('Palomar knot')).toBeOnTheScreen();
  });

  test('a free user sees the ad banner', async () => {
    await openVideos();

    expect(await screen.findByText('Ad')).toBeOnTheScreen();
  });

  test('a premium user sees no ad banner', async () => {
    await openVideos(createTestServices(), 'premium');
    await screen.findByText('Palomar knot');

    await waitFor(() => expect(screen.queryByText('Ad')).toBeNull());
  });
});

describe('player', () => {
  afterEach(() => jest.useRealTimers());

  test('a card plays its video from the media route', async () => {
    await openVideos();

    await pressButton(KNOT_BUTTON);

    const player = await getPlayer();
    expect(player.source).toBe('https://api.creel.test/media/videos/video-0.mp4');
    expect(player.play).toHaveBeenCalled();
  });

  test('closing removes the player', async () => {
    await openVideos();
    await pressButton(KNOT_BUTTON);

    await pressButton('Close');

    await waitFor(() => expect(screen.queryByTestId('video-view')).toBeNull());
  });

  test('a retry after a playback error starts a new player', async () => {
    await openVideos();
    await pressButton(KNOT_BUTTON);
    const failedPlayer = await getPlayer();
    await failPlayback();

    await pressButton('Try again');

    expect(await getPlayer()).not.toBe(failedPlayer);
  });

  test('a playback error of a removed video shows the removal message', async () => {
    const { api } = await openVideos();
    await pressButton(KNOT_BUTTON);
    api.videos.removeAllVideos();

    await failPlayback();

    expect(await screen.findByText('This video was removed')).toBeOnTheScreen();
  });

  test('loading for STALL_TIMEOUT_MS shows the stall message', async () => {
    await openVideos();
    const playButton = await screen.findByRole('button', { name: KNOT_BUTTON });
    jest.useFakeTimers();

    fireEvent.press(playButton);
    await act(() => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS));

    expect(screen.getByText('This video is slow to load')).toBeOnTheScreen();
  });

  test('a playback error while offline shows the offline message', async () => {
    const { network } = await openVideos();
    await pressButton(KNOT_BUTTON);
    act(() => network.setOnline(false));

    await failPlayback();

    expect(await screen.findByText('Videos need a connection')).toBeOnTheScreen();
  });
});
