import { getCatch } from '@/database/catchQueries';
import { createCatch, deleteCatch, updateCatch } from '@/database/catchWrites';
import { catches } from '@/database/schema';
import { fillSnapshot } from '@/database/snapshots';
import { PENDING_WEATHER } from '@/domain/catch/snapshot';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/dateTime';
import { getPhotoPath } from '@/services/catchPhotos';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createCatchFields } from '../../tests/support/catchFields';
import { createPhone } from '../../tests/support/syncPhone';
import { getSyncSummary } from './syncSummary';

const PHOTO_KEY = '00000000-0000-4000-8000-000000000001.jpg';
const PHOTO_PATH = getPhotoPath('owner', PHOTO_KEY);

let now, api, userId, phoneA, phoneB;

beforeEach(async () => {
  now = Date.parse('2027-05-11T14:00:00Z');
  const clock = { now: () => now };
  api = createFakeApi(clock);
  const login = api.accounts.createTestLogin('free');
  userId = login.userId;
  phoneA = await createPhone(api.transport, login.token, clock);
  phoneB = await createPhone(api.transport, login.token, clock);
});

async function listCatchIds(phone) {
  return (await phone.readRows()).catches.map(({ id }) => id);
}

function listServerCatches() {
  return api.logbook.getLog(userId).listCatches();
}

async function createSharedCatch(fields = {}) {
  const record = await createCatch(phoneA, createCatchFields(fields));
  await phoneA.synchronize();
  await phoneB.synchronize();
  now += MINUTE_MS;
  return record;
}

function failRequests(shouldFail) {
  api.setInterceptor((request, respond) =>
    shouldFail(request) ? Promise.reject(new TypeError('Network request failed')) : respond(),
  );
}

describe('rows', () => {
  test('a sync with nothing to do is one request', async () => {
    await createSharedCatch();
    api.requestLog.length = 0;

    await phoneA.synchronize();

    expect(api.requestLog).toEqual(['POST /sync']);
  });

  test('a deleted catch stays gone on the phone and the server', async () => {
    const { id } = await createSharedCatch();

    await deleteCatch(phoneA, id);
    await phoneA.synchronize();
    await phoneA.synchronize();

    expect([await listCatchIds(phoneA), listServerCatches()]).toEqual([[], []]);
  });

  test('a later deletion beats an edit, and the other new catch still uploads', async () => {
    const deleted = await createSharedCatch();
    await updateCatch(phoneB, deleted.id, { bait: 'Worm' });
    const added = await createCatch(phoneB, createCatchFields());
    now += 5 * MINUTE_MS;
    await deleteCatch(phoneA, deleted.id);
    await phoneA.synchronize();

    await phoneB.synchronize();

    expect(await listCatchIds(phoneB)).toEqual([added.id]);
    expect(listServerCatches().map(({ id }) => id)).toEqual([added.id]);
  });

  test('a pull that breaks off resumes and deletes nothing', async () => {
    for (let count = 0; count < 200; count++) await createCatch(phoneA, createCatchFields());
    await phoneA.synchronize();
    api.logbook.setPageSize(50);
    let requestCount = 0;
    failRequests(() => ++requestCount === 2);
    await expect(phoneB.synchronize()).rejects.toMatchObject({ code: 'network' });
    expect(await listCatchIds(phoneB)).toHaveLength(50);

    await phoneB.synchronize();

    expect(await listCatchIds(phoneB)).toHaveLength(200);
    expect(listServerCatches()).toHaveLength(200);
  });

  test('an edit made during a push is not marked as sent', async () => {
    const { id } = await createCatch(phoneA, createCatchFields());
    api.setInterceptor(async (_request, respond) => {
      api.setInterceptor(null);
      const response = await respond();
      now += 1000;
      await updateCatch(phoneA, id, { bait: 'Shrimp' });
      return response;
    });

    await phoneA.synchronize();

    expect(listServerCatches()).toMatchObject([{ bait: 'Shrimp' }]);
  });

  test('a refused catch blocks no other and reports why', async () => {
    await createCatch(phoneA, createCatchFields({ caughtAt: now + HOUR_MS }));
    const accepted = await createCatch(phoneA, createCatchFields());

    await phoneA.synchronize();

    expect(listServerCatches()).toMatchObject([{ id: accepted.id }]);
    expect(await getSyncSummary(phoneA.database)).toEqual({
      unsyncedCount: 1,
      rejectionCode: 'caught_in_future',
    });
  });

  test('a catch from the future is accepted once its time has come', async () => {
    await createCatch(phoneA, createCatchFields({ caughtAt: now + HOUR_MS }));
    await phoneA.synchronize();
    now += HOUR_MS;

    await phoneA.synchronize();

    expect(listServerCatches()).toHaveLength(1);
  });

  test('a filled snapshot reaches the other phone', async () => {
    const record = await createSharedCatch();
    await fillSnapshot(
      phoneA.database,
      { ...record, catchId: record.id },
      { ...PENDING_WEATHER, status: 'ok', pressureMb: 1008 },
    );

    await phoneA.synchronize();
    await phoneB.synchronize();

    expect((await phoneB.readRows()).snapshots).toMatchObject([{ status: 'ok', pressureMb: 1008 }]);
  });

  test('a zone that this release does not know is replaced by the zone at the position', async () => {
    const record = await createSharedCatch();
    await phoneA.database.write((transaction) =>
      transaction.update(catches).set({ timeZone: 'America/Atlantis' }),
    );
    await updateCatch(phoneA, record.id, { bait: 'Worm' });
    await phoneA.synchronize();

    await phoneB.synchronize();

    expect(await getCatch(phoneB.database, record.id)).toMatchObject({ timeZone: record.timeZone });
  });
});

describe('after the server is restored from a backup', () => {
  test('a lost catch is sent again', async () => {
    const restoreBackup = api.logbook.getLog(userId).createBackup();
    await createSharedCatch();
    restoreBackup();

    await phoneA.synchronize();

    expect(listServerCatches()).toHaveLength(1);
  });

  test('a lost catch is sent again although another phone has pushed first', async () => {
    const restoreBackup = api.logbook.getLog(userId).createBackup();
    await createCatch(phoneA, createCatchFields());
    await phoneA.synchronize();
    restoreBackup();
    await createCatch(phoneB, createCatchFields());
    await phoneB.synchronize();

    await phoneA.synchronize();

    expect(listServerCatches()).toHaveLength(2);
  });

  test('a lost deletion is sent again', async () => {
    const { id } = await createSharedCatch();
    const restoreBackup = api.logbook.getLog(userId).createBackup();
    await deleteCatch(phoneA, id);
    await phoneA.synchronize();
    restoreBackup();

    await phoneA.synchronize();

    expect([await listCatchIds(phoneA), listServerCatches()]).toEqual([[], []]);
  });

  test('a deletion that an edit has beaten is not sent again', async () => {
    const restoreBackup = api.logbook.getLog(userId).createBackup();
    const { id } = await createSharedCatch();
    await deleteCatch({ ...phoneA, clock: { now: () => now + HOUR_MS } }, id);
    await phoneA.synchronize();
    now += MINUTE_MS;
    await updateCatch(phoneB, id, { bait: 'Worm' });
    await phoneB.synchronize();
    await phoneA.synchronize();
    restoreBackup();

    await phoneA.synchronize();

    expect(listServerCatches()).toMatchObject([{ id }]);
  });
});

describe('photos', () => {
  async function createCatchWithPhoto(bytes = new Uint8Array([1, 2, 3])) {
    await phoneA.files.writeBytes(PHOTO_PATH, bytes);
    return createCatch(phoneA, createCatchFields({ photoKey: PHOTO_KEY }));
  }

  test('a failed upload leaves the catch unsynced', async () => {
    await createCatchWithPhoto();
    failRequests((request) => request.method === 'PUT');

    await expect(phoneA.synchronize()).rejects.toMatchObject({ code: 'network' });

    expect(await getSyncSummary(phoneA.database)).toMatchObject({ unsyncedCount: 1 });
  });

  test('a failed upload is retried by the next sync', async () => {
    await createCatchWithPhoto();
    failRequests((request) => request.method === 'PUT');
    await phoneA.synchronize().catch(() => undefined);
    api.setInterceptor(null);

    await phoneA.synchronize();

    expect([...api.logbook.getLog(userId).photos.keys()]).toEqual([PHOTO_KEY]);
  });

  test('a refused photo is reported with its reason', async () => {
    await createCatchWithPhoto(new Uint8Array(3_000_000));

    await phoneA.synchronize();

    expect(await getSyncSummary(phoneA.database)).toEqual({
      unsyncedCount: 1,
      rejectionCode: 'body_too_large',
    });
  });

  test('an edit made while its photo is refused still uploads', async () => {
    const { id } = await createCatchWithPhoto(new Uint8Array(3_000_000));
    api.setInterceptor(async (request, respond) => {
      if (request.method !== 'PUT') return respond();
      api.setInterceptor(null);
      now += 1000;
      await updateCatch(phoneA, id, { bait: 'Shrimp' });
      return respond();
    });

    await phoneA.synchronize();

    expect(listServerCatches()).toMatchObject([{ bait: 'Shrimp' }]);
  });

  test('a deletion on another phone removes the file', async () => {
    const { id } = await createCatchWithPhoto();
    await phoneA.synchronize();
    await phoneB.synchronize();
    now += MINUTE_MS;
    await deleteCatch(phoneB, id);
    await phoneB.synchronize();

    await phoneA.synchronize();

    expect(phoneA.files.hasFile(PHOTO_PATH)).toBe(false);
  });
});
