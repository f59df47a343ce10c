import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from './support/createTestServices';
import { openTab, pressButton, renderApp, restartApp } from './support/renderApp';

const PIKE = { speciesId: 'esox-lucius', confidence: 0.9 };

async function openIdentify(options = {}) {
  const services = await renderApp({ login: 'free', ...options });
  await openTab('Identify');
  return services;
}

async function identifyGalleryPhoto() {
  await pressButton('Gallery');
  await pressButton('Identify');
}

/** The server handles the next identification, but its reply never arrives. */
function dropNextReply(services) {
  services.api.setInterceptor(async (request, respond) => {
    if (!request.url.endsWith('/identify')) return respond();
    services.api.setInterceptor(null);
    await respond();
    throw new TypeError('Network request failed');
  });
}

describe('result', () => {
  test('lists the matches best first', async () => {
    await openIdentify();

    await identifyGalleryPhoto();

    const matches = await screen.findAllByRole('button', { name: /\d%$/ });
    expect(
      matches.map((match) => match.props['aria-label'] ?? match.props.accessibilityLabel),
    ).toEqual(['Best match: Largemouth bass, 72%', 'Spotted bass, 14%', 'Smallmouth bass, 6%']);
  });

  test('counts the identification', async () => {
    await openIdentify();

    await identifyGalleryPhoto();

    await screen.findByText('Best match');
    expect(screen.getByText('2 of 3 left this month')).toBeOnTheScreen();
  });

  test('warns at a confidence of 0.399', async () => {
    const services = await openIdentify();
    services.api.identification.setResult({ matches: [{ ...PIKE, confidence: 0.399 }] });

    await identifyGalleryPhoto();

    expect(await screen.findByText('Low confidence — try a clearer side view')).toBeOnTheScreen();
  });

  test('says that a low-confidence photo is dark', async () => {
    const services = await openIdentify();
    services.api.identification.setResult({
      matches: [{ ...PIKE, confidence: 0.2 }],
      qualityHint: 'dark',
    });

    await identifyGalleryPhoto();

    expect(await screen.findByText(/This photo is dark/)).toBeOnTheScreen();
  });

  test('labels canned matches as samples', async () => {
    const services = await openIdentify();
    services.api.identification.setResult({ matches: [PIKE], isSample: true });

    await identifyGalleryPhoto();

    expect(await screen.findByText('Sample matches')).toBeOnTheScreen();
  });

  test('leaves the allowance when no fish is found', async () => {
    const services = await openIdentify();
    services.api.identification.setResult({ matches: [], failureReason: 'no_fish' });

    await identifyGalleryPhoto();

    await screen.findByText('No fish found');
    expect(screen.getByText('3 of 3 left this month')).toBeOnTheScreen();
  });

  test('shows only the second photo when the first reply arrives last', async () => {
    const services = await openIdentify();
    let releaseFirstReply;
    services.api.setInterceptor(async (request, respond) => {
      const response = await respond();
      if (request.url.endsWith('/identify') && !releaseFirstReply)
        await new Promise((resolve) => (releaseFirstReply = resolve));
      return response;
    });
    await identifyGalleryPhoto();
    await waitFor(() => expect(releaseFirstReply).toBeDefined());
    await pressButton('Back');
    services.api.identification.setResult({ matches: [PIKE] });
    await identifyGalleryPhoto();
    await screen.findByText('Northern pike');

    await act(async () => releaseFirstReply());

    expect(screen.getByText('Northern pike')).toBeOnTheScreen();
    expect(screen.queryByText('Largemouth bass')).toBeNull();
  });
});

describe('lost reply', () => {
  test('a retry counts once', async () => {
    const services = await openIdentify();
    dropNextReply(services);
    await identifyGalleryPhoto();

    await pressButton('Try again');

    await screen.findByText('Best match');
    expect(screen.getByText('2 of 3 left this month')).toBeOnTheScreen();
  });

  test('the result is recovered after a restart and counts once', async () => {
    const services = await openIdentify();
    dropNextReply(services);
    await identifyGalleryPhoto();
    await screen.findByText('No result yet');

    await restartApp(services);
    await openTab('Identify');
    await pressButton('Get the result of your last photo');

    await screen.findByText('Best match');
    expect(screen.getByText('2 of 3 left this month')).toBeOnTheScreen();
  });
});

describe('position', () => {
  async function getSubmittedPosition(services) {
    await screen.findByText('Best match');
    return services.api.identification.getLastPosition();
  }

  test('goes with a camera photo, rounded to one decimal', async () => {
    const services = await openIdentify();

    await pressButton('Take photo');
    await pressButton('Identify');

    expect(await getSubmittedPosition(services)).toEqual({ lat: '32.8', lon: '-79.9' });
  });

  test('is not sent without the location permission', async () => {
    const services = await openIdentify({ locationPermission: 'undetermined' });

    await pressButton('Take photo');
    await pressButton('Identify');

    expect(await getSubmittedPosition(services)).toEqual({ lat: null, lon: null });
  });

  test('of a gallery photo is its own, not the phone’s', async () => {
    const services = await openIdentify();
    services.imagePicker.pickFromGallery.mockResolvedValue({
      uri: 'file:///cache/gallery.jpg',
      exif: { GPSLatitude: 52.374, GPSLongitude: 4.889 },
    });

    await identifyGalleryPhoto();

    expect(await getSubmittedPosition(services)).toEqual({ lat: '52.4', lon: '4.9' });
  });
});

describe('before submitting', () => {
  test('no identification left shows the reset date', async () => {
    await openIdentify({ login: 'free_exhausted' });

    expect(await screen.findByText(/Your allowance resets on (31 May|1 Jun)/)).toBeOnTheScreen();
  });

  test('a denied camera links to the phone’s settings', async () => {
    const services = await openIdentify({ cameraPermission: 'blocked' });

    await pressButton('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test('a denied camera still allows a gallery photo', async () => {
    await openIdentify({ cameraPermission: 'blocked' });

    await pressButton('Choose from gallery');

    expect(await screen.findByText('Frame the fish')).toBeOnTheScreen();
  });

  test('an unreadable photo gets a message', async () => {
    const services = createTestServices();
    services.imageProcessor.createJpeg.mockRejectedValue(new Error('Could not decode the image.'));
    await openIdentify({ services });

    await pressButton('Gallery');

    expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
  });

  test('offline offers to log now in place of identifying', async () => {
    await openIdentify({ isOnline: false });

    await pressButton('Gallery');

    expect(
      await screen.findByRole('button', { name: 'Log now, identify later' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Identify' })).toBeNull();
  });
});
