import { createCatch, updateCatch } from '@/database/catchWrites';
import { snapshots } from '@/database/schema';
import { getSnapshot } from '@/database/snapshots';
import { MINUTE_MS } from '@/domain/time/dateTime';

import { createCatchFields } from '../../tests/support/catchFields';
import { createSyncAccount } from '../../tests/support/syncAccount';
import { SnapshotFetcher } from './snapshotFetcher';

const OLDER_TIME = Date.UTC(2027, 0, 1);

let account, phone, fetcher;

beforeEach(async () => {
  account = await createSyncAccount();
  phone = account.phoneA;
  fetcher = new SnapshotFetcher(phone.api, phone.database, phone.clock);
});

function setWeather(conditions) {
  account.api.weather.setConditions(() => conditions);
}

async function createCatches(count) {
  for (let index = 0; index < count; index++) await createCatch(phone, createCatchFields());
}

async function createCatchWithWeather() {
  const record = await createCatch(phone, createCatchFields());
  setWeather({ pressureMb: 1008 });
  await fetcher.fetchSnapshots();
  return record;
}

test('the request holds the position rounded to two decimals', async () => {
  await createCatches(1);
  let query;
  account.api.setInterceptor((request, respond) => {
    query = Object.fromEntries(new URL(request.url).searchParams);
    return respond();
  });

  await fetcher.fetchSnapshots();

  expect(query).toMatchObject({ lat: '32.77', lon: '-79.89' });
});

test('13 snapshots that stay pending do not block an older one', async () => {
  const { id } = await createCatch(phone, createCatchFields({ caughtAt: OLDER_TIME }));
  await createCatches(13);
  account.api.weather.setConditions((time) => (time === OLDER_TIME ? {} : 'pending'));

  await fetcher.fetchSnapshots();

  expect(await getSnapshot(phone.database, id)).toMatchObject({ status: 'ok' });
});

test('13 snapshots whose requests fail do not block an older one', async () => {
  const { id } = await createCatch(phone, createCatchFields({ caughtAt: OLDER_TIME }));
  await createCatches(13);
  account.failRequests(({ url }) => !url.includes('2027-01-01'));

  await fetcher.fetchSnapshots().catch(() => undefined);
  await fetcher.fetchSnapshots().catch(() => undefined);

  expect(await getSnapshot(phone.database, id)).toMatchObject({ status: 'ok' });
});

describe('60 snapshots that the server answered with pending', () => {
  beforeEach(async () => {
    await createCatches(60);
    setWeather('pending');
    await fetcher.fetchSnapshots();
    account.api.requestLog.length = 0;
  });

  test('are not requested by the next run', async () => {
    await fetcher.fetchSnapshots();

    expect(account.api.requestLog).toEqual([]);
  });

  test('are requested 48 at a time after a release', async () => {
    fetcher.releaseDeferredSnapshots();

    await fetcher.fetchSnapshots();

    expect(account.api.requestLog).toHaveLength(48);
  });
});

describe("30 catches before the server's history", () => {
  beforeEach(async () => {
    for (let index = 0; index < 30; index++)
      await createCatch(phone, createCatchFields({ caughtAt: OLDER_TIME - index * MINUTE_MS }));
    setWeather('unavailable');
  });

  test('cost one batch of requests once they are synced', async () => {
    await phone.synchronize();
    account.api.requestLog.length = 0;

    await fetcher.fetchSnapshots();

    expect(account.api.requestLog).toHaveLength(12);
  });

  test('are each requested while they are not synced', async () => {
    account.api.requestLog.length = 0;

    await fetcher.fetchSnapshots();

    expect(account.api.requestLog).toHaveLength(30);
  });

  test('do not block a later synced catch', async () => {
    await phone.synchronize();
    await fetcher.fetchSnapshots();
    const { id } = await createCatch(
      phone,
      createCatchFields({ caughtAt: OLDER_TIME + MINUTE_MS }),
    );
    await phone.synchronize();
    setWeather({});

    await fetcher.fetchSnapshots();

    expect(await getSnapshot(phone.database, id)).toMatchObject({ status: 'ok' });
  });
});

test.each([
  ['new weather replaces the kept weather', { pressureMb: 1016 }, 1016],
  ['unavailable weather keeps the recorded weather', 'unavailable', 1008],
  ['pending weather keeps the recorded weather', 'pending', 1008],
])('after a move of 150 m, %s', async (_name, conditions, pressureMb) => {
  const { id, lat } = await createCatchWithWeather();
  await updateCatch(phone, id, { lat: lat + 0.00135 });
  setWeather(conditions);

  await fetcher.fetchSnapshots();

  expect(await getSnapshot(phone.database, id)).toMatchObject({ status: 'ok', pressureMb });
});

test('after a change of 31 minutes, unavailable weather replaces the recorded weather', async () => {
  const { id, caughtAt } = await createCatchWithWeather();
  await updateCatch(phone, id, { caughtAt: caughtAt - 31 * MINUTE_MS });
  setWeather('unavailable');

  await fetcher.fetchSnapshots();

  expect(await getSnapshot(phone.database, id)).toMatchObject({
    status: 'unavailable',
    pressureMb: null,
  });
});

test.each([{ pressureMb: 1016 }, 'pending'])(
  'a stale tide state is replaced alone when the weather is %j',
  async (conditions) => {
    const { id } = await createCatchWithWeather();
    const expected = await getSnapshot(phone.database, id);
    const wrongState = expected.tideState === 'low' ? 'high' : 'low';
    await phone.database.write((transaction) =>
      transaction.update(snapshots).set({ tideState: wrongState, staleValues: 'tide' }),
    );
    setWeather(conditions);

    await fetcher.fetchSnapshots();

    expect(await getSnapshot(phone.database, id)).toEqual(expected);
  },
);
