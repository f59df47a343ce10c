import { screen, waitFor } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { replaceCatchPhoto } from '@/services/catches';
import { getPhotoPath } from '@/services/catchPhotos';
import { saveSession } from '@/stores/sessionStore';

import { createCatchFields } from './support/catchFields';
import { createTestServices } from './support/createTestServices';
import { openTab, pressButton, renderApp } from './support/renderApp';
import { createPhone } from './support/syncPhone';

let services, login, otherPhone;

beforeEach(async () => {
  services = createTestServices();
  login = services.api.accounts.createTestLogin('free');
  otherPhone = await createPhone(services.api.transport, login.token, services.clock);
  await saveSession(services.secureStore, login);
});

async function storePhotoFile(phone) {
  const photoKey = `${phone.random.createUuid()}.jpg`;
  await phone.files.writeBytes(getPhotoPath(phone.ownerId, photoKey), new Uint8Array(3));
  return photoKey;
}

async function createSyncedCatch(fields) {
  const record = await createCatch(otherPhone, createCatchFields({ caughtAt: 0, ...fields }));
  await otherPhone.synchronize();
  return record;
}

function interceptSync(getResponse) {
  services.api.setInterceptor((request, respond) =>
    request.url.endsWith('/sync') ? getResponse() : respond(),
  );
}

function failSync(status, code) {
  interceptSync(async () => Response.json({ code, message: code }, { status }));
}

describe('the first sync of a new phone', () => {
  beforeEach(() => createSyncedCatch());

  test('shows the loading state until the server answers', async () => {
    interceptSync(() => new Promise(() => {}));
    await renderApp({ services });

    await openTab('Log');

    expect(await screen.findByRole('heading', { name: 'Loading your log' })).toBeOnTheScreen();
  });

  test.each(['Log', 'Map'])('shows an error on %s after a 503', async (tabName) => {
    failSync(503, 'database_unavailable');
    await renderApp({ services });

    await openTab(tabName);

    expect(await screen.findByText('Your log couldn’t be loaded')).toBeOnTheScreen();
  });

  test('loads the catches when it is retried', async () => {
    failSync(503, 'database_unavailable');
    await renderApp({ services });
    await openTab('Log');
    await screen.findByText('Your log couldn’t be loaded');

    services.api.setInterceptor(null);
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Red drum,/ })).toBeOnTheScreen();
  });

  test('asks for a sign-in after a 401', async () => {
    failSync(401, 'unauthorized');
    await renderApp({ services });

    await openTab('Log');

    expect(await screen.findByText('Sign in to load your log')).toBeOnTheScreen();
  });
});

test('an account without catches shows the empty state after its first sync', async () => {
  await renderApp({ services });

  await openTab('Log');

  expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
});

test('photos are downloaded although the Log is never opened', async () => {
  const { photoKey } = await createSyncedCatch({ photoKey: await storePhotoFile(otherPhone) });

  await renderApp({ services });

  await waitFor(() =>
    expect(services.files.hasFile(getPhotoPath(login.userId, photoKey))).toBe(true),
  );
});

function waitUntilNoticeIsHidden() {
  return waitFor(() => expect(screen.queryAllByText('A photo was set aside')).toHaveLength(0));
}

describe('a photo that lost a conflict', () => {
  let lostKey;

  beforeEach(async () => {
    const { id } = await createSyncedCatch();
    const thirdPhone = await createPhone(services.api.transport, login.token, services.clock);
    await thirdPhone.synchronize();
    lostKey = await storePhotoFile(otherPhone);
    await replaceCatchPhoto(otherPhone, id, lostKey);
    await otherPhone.synchronize();
    services.clock.setNow(services.clock.now() + MINUTE_MS);
    await replaceCatchPhoto(thirdPhone, id, await storePhotoFile(thirdPhone));
    await thirdPhone.synchronize();
    await renderApp({ services });
    await openTab('Log');
    await pressButton('Review photo');
  });

  test('can be made the catch’s photo again', async () => {
    await pressButton('Use the set-aside photo');

    await waitFor(() =>
      expect(services.api.logbook.getLog(login.userId).listCatches()).toMatchObject([
        { photoKey: lostKey },
      ]),
    );
  });

  test('is no longer announced on the Log once it is declined', async () => {
    await pressButton('Keep the catch as it is');

    await waitUntilNoticeIsHidden();
    expect(screen.queryByRole('button', { name: 'Review photo' })).toBeNull();
  });

  test('stays available on the catch after it is declined', async () => {
    await pressButton('Keep the catch as it is');
    await waitUntilNoticeIsHidden();

    await pressButton(/^Red drum,/);

    expect(await screen.findByRole('button', { name: 'Review photo' })).toBeOnTheScreen();
  });
});
