import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSpecies } from '@/domain/species/speciesLibrary';

import { getFakeAccount, getSession } from './support/accounts';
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

async function waitUntilCounted(services) {
  await waitFor(() => expect(getFakeAccount(services).quota.used).toBe(1));
}

async function logUnidentifiedCatch() {
  await pressButton('Log now, identify later');
  await saveCatch();
}

async function saveCatch() {
  await screen.findByDisplayValue('32.7712, -79.8946');
  await pressButton('Save catch');
  await screen.findByRole('button', { name: 'Delete catch' });
}

async function signIn(services, email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Send me a code');
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, services.api.accounts.getLoginCode(email));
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

  test('shows the dark-photo hint at low confidence', async () => {
    const services = await openIdentify();
    services.api.identification.setResult({
      matches: [{ ...PIKE, confidence: 0.2 }],
      qualityHint: 'dark',
    });

    await identifyGalleryPhoto();

    expect(await screen.findByText(/This photo is dark/)).toBeOnTheScreen();
  });

  test.each([0.2, 0.6])('names the likely family at a confidence of %d', async (confidence) => {
    const services = await openIdentify();
    services.api.identification.setResult({
      matches: [{ speciesId: 'platycephalus-fuscus', confidence }],
      likelyFamily: { family: 'Platycephalidae', confidence: 0.9 },
    });

    await identifyGalleryPhoto();

    expect(await screen.findByText('Probably a flathead')).toBeOnTheScreen();
  });

  test.each([0.2, 0.6])('marks a species without photos at %d', async (confidence) => {
    const services = await openIdentify();
    const speciesId = listSpecies().find((species) => !species.hasTrainingPhotos).id;
    services.api.identification.setResult({ matches: [{ speciesId, confidence }] });

    await identifyGalleryPhoto();

    expect(await screen.findByText('Creel has seen no photos of it')).toBeOnTheScreen();
  });

  test.each([0.2, 0.9])('opens a comparison at a confidence of %d', async (confidence) => {
    const services = await openIdentify();
    services.api.identification.setResult({ matches: [{ ...PIKE, confidence }] });
    await identifyGalleryPhoto();

    await pressButton('Compare with Muskellunge');

    expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
  });

  test.each([0.2, 0.9])('shows the danger of a lower match, the top at %d', async (confidence) => {
    const services = await openIdentify();
    const weever = { speciesId: 'trachinus-draco', confidence: 0.05 };
    services.api.identification.setResult({ matches: [{ ...PIKE, confidence }, weever] });

    await identifyGalleryPhoto();

    expect(await screen.findByText('Greater weever: venomous')).toBeOnTheScreen();
  });

  test('labels canned matches as samples', async () => {
    const services = await openIdentify();
    services.api.identification.setResult({ matches: [PIKE], isSample: true });

    await identifyGalleryPhoto();

    expect(await screen.findByText('Sample matches')).toBeOnTheScreen();
  });

  test('counts nothing when no fish is found', async () => {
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
    await waitUntilCounted(services);
    await pressButton('Back');
    services.api.identification.setResult({ matches: [PIKE] });
    await pressButton('Take photo');
    await pressButton('Identify');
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

  test('the counter shows what the server counted', async () => {
    const services = await openIdentify();
    dropNextReply(services);
    await identifyGalleryPhoto();
    await screen.findByText('No result yet');

    await pressButton('Back');

    expect(await screen.findByText('2 of 3 left this month')).toBeOnTheScreen();
  });

  test('picking the same photo again counts once', async () => {
    const services = await openIdentify();
    dropNextReply(services);
    await identifyGalleryPhoto();
    await screen.findByText('No result yet');
    await pressButton('Back');

    await identifyGalleryPhoto();

    await screen.findByText('Best match');
    expect(getFakeAccount(services).quota.used).toBe(1);
  });

  test('the last identification is recovered from its logged catch', async () => {
    const services = await openIdentify();
    getFakeAccount(services).quota.used = 2;
    dropNextReply(services);
    await identifyGalleryPhoto();
    await logUnidentifiedCatch();

    await pressButton('Identify this fish');
    await pressButton('Identify');

    expect(await screen.findByText('Best match')).toBeOnTheScreen();
  });

  test('the pending photo gives its species to the catch that was logged with it', async () => {
    const services = await openIdentify();
    dropNextReply(services);
    await identifyGalleryPhoto();
    await logUnidentifiedCatch();
    await restartApp(services);
    await openTab('Identify');

    await pressButton('Get the result of your last photo');
    await pressButton('Use this species');
    await saveCatch();

    await restartApp(services);
    await openTab('Log');
    const catchName = /^(Largemouth bass|Unidentified fish),.* \d\d:\d\d/;
    expect(await screen.findAllByRole('button', { name: catchName })).toHaveLength(1);
  });
});

describe('quota', () => {
  test('two presses at one instant count once', async () => {
    const services = await openIdentify();
    await pressButton('Gallery');
    const button = await screen.findByRole('button', { name: 'Identify', disabled: false });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Best match');
    expect(getFakeAccount(services).quota.used).toBe(1);
  });

  test('a 402 updates the counter', async () => {
    const services = await openIdentify();
    services.api.setInterceptor((request, respond) => {
      if (request.url.endsWith('/identify')) getFakeAccount(services).quota.used = 3;
      return respond();
    });
    await identifyGalleryPhoto();
    await screen.findByText('No result yet');

    await pressButton('Back');

    expect(await screen.findByText('0 of 3 left this month')).toBeOnTheScreen();
  });
});

describe('recent identifications', () => {
  async function openRecentAfterIdentifying() {
    const services = await openIdentify();
    await identifyGalleryPhoto();
    await screen.findByText('Best match');
    await pressButton('Back');
    await pressButton('Recent');
    await screen.findByText('72% match');
    return services;
  }

  test('a result opens offline after a restart', async () => {
    const services = await openRecentAfterIdentifying();
    act(() => services.network.setOnline(false));
    await restartApp(services);
    await openTab('Identify');

    await pressButton('Recent');
    await pressButton(/^Largemouth bass, 72% match/);

    expect(await screen.findByText('Best match')).toBeOnTheScreen();
  });

  test('a confirmed removal empties the list', async () => {
    await openRecentAfterIdentifying();

    await pressButton(/^Remove the photo/);
    await pressButton('Remove');

    expect(await screen.findByText('Nothing identified yet')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('returns a guest to the photo of their logged catch', async () => {
    const services = await openIdentify({ login: undefined });
    await pressButton('Gallery');
    await logUnidentifiedCatch();
    await pressButton('Identify this fish');
    await pressButton('Sign in to identify');

    await signIn(services, 'angler@example.com');
    await pressButton('Identify');

    expect(await screen.findByRole('button', { name: 'Use this species' })).toBeOnTheScreen();
  });

  test('lets an expired session send the same photo', async () => {
    const services = await openIdentify();
    await pressButton('Gallery');
    await screen.findByText('Frame the fish');
    const { userId, email } = getSession();
    services.api.setInterceptor((request, respond) => {
      if (request.url.endsWith('/identify')) {
        services.api.setInterceptor(null);
        services.api.accounts.revokeSessions(userId);
      }
      return respond();
    });
    await pressButton('Identify');
    await pressButton('Sign in');

    await signIn(services, email);
    await pressButton('Try again');

    expect(await screen.findByText('Best match')).toBeOnTheScreen();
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

  test('offline offers to log now instead of identifying', async () => {
    await openIdentify({ isOnline: false });

    await pressButton('Gallery');

    expect(
      await screen.findByRole('button', { name: 'Log now, identify later' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Identify' })).toBeNull();
  });
});
