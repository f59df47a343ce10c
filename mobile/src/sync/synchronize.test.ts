import { createCatch, deleteCatch, insertCatches, updateCatch } from '@/database/catchWrites';
import { catches } from '@/database/schema';
import { fillSnapshots } from '@/database/snapshots';
import { PENDING_WEATHER } from '@/domain/catch/snapshot';
import { HOUR_MS } from '@/domain/time/dateTime';

import { createCatchFields } from '../../tests/support/catchFields';
import { createSyncAccount, listCatches } from '../../tests/support/syncAccount';
import { getPullProgress } from './pullProgress';
import { getSyncSummary } from './syncSummary';

let account, phoneA, phoneB, serverLog;

beforeEach(async () => {
  account = await createSyncAccount();
  ({ phoneA, phoneB, serverLog } = account);
});

describe('push', () => {
  test('a sync with nothing to do is one request', async () => {
    await account.createSharedCatch();
    account.api.requestLog.length = 0;

    await phoneA.synchronize();

    expect(account.api.requestLog).toEqual(['POST /sync']);
  });

  test('an edit sends only the changed field', async () => {
    const record = await account.createSharedCatch();
    await updateCatch(phoneA, record.id, { bait: 'Worm', notes: record.notes });
    let body;
    account.api.setInterceptor(async (request, respond) => {
      body = await request.clone().json();
      return respond();
    });

    await phoneA.synchronize();

    expect(body.catches).toEqual([
      { id: record.id, bait: 'Worm', updatedAt: '2027-05-11T14:01:00.000Z', fieldUpdatedAt: {} },
    ]);
  });

  test.each([
    { disposition: 'released' },
    { speciesId: 'cyprinus-carpio', speciesText: 'Mirror carp' },
    { speciesId: null, speciesText: null },
  ])('a catch with %j reaches the other phone', async (fields) => {
    await account.createSharedCatch(fields);

    expect(await listCatches(phoneB)).toMatchObject([fields]);
  });

  test('a deletion reaches the other phone', async () => {
    const { id } = await account.createSharedCatch();

    await deleteCatch(phoneA, id);
    await account.syncPhones(phoneA, phoneA, phoneB);

    expect(await listCatches(phoneB)).toEqual([]);
  });

  test('a catch that is inserted again after its deletion is restored', async () => {
    const record = await account.createSharedCatch();
    await deleteCatch(phoneA, record.id);
    await phoneA.synchronize();

    await phoneA.database.write((transaction) => insertCatches(transaction, [record]));
    await phoneA.synchronize();

    expect(serverLog.listCatches()).toHaveLength(1);
  });

  test('an edit made during a push is sent too', async () => {
    const { id } = await createCatch(phoneA, createCatchFields());
    account.interceptPushReply(() => updateCatch(phoneA, id, { bait: 'Shrimp' }));

    await phoneA.synchronize();

    expect(serverLog.listCatches()).toMatchObject([{ bait: 'Shrimp' }]);
  });

  test('a filled snapshot reaches the other phone', async () => {
    const record = await account.createSharedCatch();
    const weather = { ...PENDING_WEATHER, status: 'ok', pressureMb: 1008 };
    await fillSnapshots(phoneA.database, [
      { requested: { ...record, catchId: record.id }, weather },
    ]);

    await account.syncPhones(phoneA, phoneB);

    expect((await phoneB.readRows()).snapshots).toMatchObject([weather]);
  });
});

describe('a catch whose caughtAt is in the future', () => {
  beforeEach(async () => {
    await createCatch(phoneA, createCatchFields({ caughtAt: account.time.now + HOUR_MS }));
    await createCatch(phoneA, createCatchFields({ notes: 'Valid' }));
    await phoneA.synchronize();
  });

  test('blocks no other catch', () => {
    expect(serverLog.listCatches()).toMatchObject([{ notes: 'Valid' }]);
  });

  test('is reported with the rejection code', async () => {
    expect(await getSyncSummary(phoneA.database)).toEqual({
      unsyncedCount: 1,
      rejectionCode: 'caught_in_future',
    });
  });

  test('is accepted when caughtAt is no longer in the future', async () => {
    account.advanceClock(HOUR_MS);

    await phoneA.synchronize();

    expect(serverLog.listCatches()).toHaveLength(2);
  });
});

describe('a pull of 200 catches that fails after 50', () => {
  beforeEach(async () => {
    for (let count = 0; count < 200; count++) await createCatch(phoneA, createCatchFields());
    await phoneA.synchronize();
    account.api.logbook.setPageSize(50);
    let requestCount = 0;
    account.failRequests(() => ++requestCount === 2);
    await phoneB.synchronize().catch(() => undefined);
  });

  test('is not complete', async () => {
    expect(await phoneB.database.read(getPullProgress)).toMatchObject({ hasCompletedPull: false });
  });

  test('resumes and deletes nothing', async () => {
    await phoneB.synchronize();

    expect(await listCatches(phoneB)).toHaveLength(200);
    expect(serverLog.listCatches()).toHaveLength(200);
  });
});

test('an unknown time zone is replaced by the zone at the position', async () => {
  const record = await createCatch(phoneA, createCatchFields());
  await phoneA.database.write((transaction) =>
    transaction.update(catches).set({ timeZone: 'America/Atlantis' }),
  );

  await account.syncPhones(phoneA, phoneB);

  expect(await listCatches(phoneB)).toMatchObject([{ timeZone: record.timeZone }]);
});

describe('after the server is restored from a backup', () => {
  test('a lost catch is sent again', async () => {
    const restoreBackup = serverLog.createBackup();
    await account.createSharedCatch();
    restoreBackup();

    await phoneA.synchronize();

    expect(serverLog.listCatches()).toHaveLength(1);
  });

  test('a lost edit is sent again without reverting a newer one', async () => {
    const { id } = await account.createSharedCatch();
    const restoreBackup = serverLog.createBackup();
    await updateCatch(phoneB, id, { notes: 'Sent after the restore' });
    account.advanceClock();
    await updateCatch(phoneA, id, { bait: 'Worm' });
    await phoneA.synchronize();
    restoreBackup();

    await account.syncPhones(phoneB, phoneA);

    expect(serverLog.listCatches()).toMatchObject([
      { bait: 'Worm', notes: 'Sent after the restore' },
    ]);
  });

  test('a lost deletion is sent again', async () => {
    const { id } = await account.createSharedCatch();
    const restoreBackup = serverLog.createBackup();
    await deleteCatch(phoneA, id);
    await phoneA.synchronize();
    restoreBackup();

    await phoneA.synchronize();

    expect(serverLog.listCatches()).toEqual([]);
  });

  test('a deletion that lost to an edit is not sent again', async () => {
    const restoreBackup = serverLog.createBackup();
    const { id } = await account.createSharedCatch();
    await deleteCatch(phoneA, id);
    await phoneA.synchronize();
    account.advanceClock();
    await updateCatch(phoneB, id, { bait: 'Worm' });
    await account.syncPhones(phoneB, phoneA);
    restoreBackup();

    await phoneA.synchronize();

    expect(serverLog.listCatches()).toMatchObject([{ id }]);
  });
});
