import { createCatch, deleteCatch, updateCatch } from '@/database/catchWrites';
import { listLostPhotos } from '@/database/lostPhotos';
import { DAY_MS } from '@/domain/time/dateTime';
import { replaceCatchPhoto, saveCatch } from '@/services/catches';
import { getPhotoPath } from '@/services/catchPhotos';

import { createCatchFields } from '../../tests/support/catchFields';
import { createSyncAccount, listCatches } from '../../tests/support/syncAccount';
import { FailureTracker } from './failureTracker';
import { downloadMissingPhotos, hasPhotoFile } from './photoTransfer';
import { getSyncSummary } from './syncSummary';

const OVERSIZED_BYTE_COUNT = 3_000_000;

let account, phoneA, phoneB, serverLog;

beforeEach(async () => {
  account = await createSyncAccount();
  ({ phoneA, phoneB, serverLog } = account);
});

async function storeFile(phone, byteCount = 3) {
  const photoKey = `${phone.random.createUuid()}.jpg`;
  await phone.files.writeBytes(getPhotoPath(phone.ownerId, photoKey), new Uint8Array(byteCount));
  return photoKey;
}

async function createCatchWithPhoto({ byteCount, ...fields } = {}) {
  const photoKey = await storeFile(phoneA, byteCount);
  return createCatch(phoneA, createCatchFields({ photoKey, ...fields }));
}

async function addPhoto(phone, catchId) {
  const photoKey = await storeFile(phone);
  await replaceCatchPhoto(phone, catchId, photoKey);
  account.advanceClock();
  return photoKey;
}

async function listLostKeys(phone) {
  return (await listLostPhotos(phone.database, account.time.now)).map(({ photoKey }) => photoKey);
}

function failRequestsFor(photoKeys) {
  account.failRequests(({ url }) => photoKeys.some((key) => url.endsWith(key)));
}

describe('upload', () => {
  test('a failure leaves the catch unsynced', async () => {
    failRequestsFor([(await createCatchWithPhoto()).photoKey]);

    await phoneA.synchronize().catch(() => undefined);

    expect(await getSyncSummary(phoneA.database)).toMatchObject({ unsyncedCount: 1 });
  });

  test('a failure rejects the sync, so that it is retried', async () => {
    failRequestsFor([(await createCatchWithPhoto()).photoKey]);

    await expect(phoneA.synchronize()).rejects.toMatchObject({ code: 'network' });
  });

  test('the next sync repeats a failed upload', async () => {
    const { photoKey } = await createCatchWithPhoto();
    failRequestsFor([photoKey]);
    await phoneA.synchronize().catch(() => undefined);
    account.api.setInterceptor(null);

    await phoneA.synchronize();

    expect([...serverLog.photos.keys()]).toEqual([photoKey]);
  });

  test.each([
    { failingCount: 1, runCount: 1 },
    { failingCount: 5, runCount: 2 },
  ])('$failingCount failing photos do not block an older one', async (options) => {
    const older = await createCatchWithPhoto({ caughtAt: 0 });
    const failingKeys = [];
    while (failingKeys.length < options.failingCount)
      failingKeys.push((await createCatchWithPhoto()).photoKey);
    failRequestsFor(failingKeys);

    for (let run = 0; run < options.runCount; run++)
      await phoneA.synchronize().catch(() => undefined);

    expect([...serverLog.photos.keys()]).toEqual([older.photoKey]);
  });

  test('a run ends after three failures in a row', async () => {
    for (let count = 0; count < 10; count++) await createCatchWithPhoto();
    account.failRequests(({ method }) => method === 'PUT');

    await phoneA.synchronize().catch(() => undefined);

    expect(account.api.requestLog.filter((line) => line.startsWith('PUT'))).toHaveLength(3);
  });

  test('a refused photo is reported with the rejection code', async () => {
    await createCatchWithPhoto({ byteCount: OVERSIZED_BYTE_COUNT });

    await phoneA.synchronize();

    expect(await getSyncSummary(phoneA.database)).toEqual({
      unsyncedCount: 1,
      rejectionCode: 'body_too_large',
    });
  });

  test('a refused photo does not block an edit of its catch', async () => {
    const { id } = await createCatchWithPhoto({ byteCount: OVERSIZED_BYTE_COUNT });
    account.api.setInterceptor(async (request, respond) => {
      if (request.method === 'PUT') await updateCatch(phoneA, id, { bait: 'Shrimp' });
      return respond();
    });

    await phoneA.synchronize();

    expect(serverLog.listCatches()).toMatchObject([{ bait: 'Shrimp' }]);
  });

  test('a photo uploaded after the restored backup is sent again', async () => {
    const { photoKey } = await createCatchWithPhoto();
    failRequestsFor([photoKey]);
    await phoneA.synchronize().catch(() => undefined);
    const restoreBackup = serverLog.createBackup();
    account.api.setInterceptor(null);
    await phoneA.synchronize();
    restoreBackup();

    await phoneA.synchronize();

    expect([...serverLog.photos.keys()]).toEqual([photoKey]);
  });
});

describe('download', () => {
  test('a failing photo does not block an older one', async () => {
    const older = await createCatchWithPhoto({ caughtAt: 0 });
    const failing = await createCatchWithPhoto();
    await account.syncPhones(phoneA, phoneB);
    failRequestsFor([failing.photoKey]);

    await downloadMissingPhotos(phoneB, new FailureTracker()).catch(() => undefined);

    expect(hasPhotoFile(phoneB, older.photoKey)).toBe(true);
  });

  test('the photo of a catch that is deleted meanwhile is not kept', async () => {
    const { id } = await createCatchWithPhoto();
    await account.syncPhones(phoneA, phoneB);
    account.api.setInterceptor((_request, respond) => deleteCatch(phoneB, id).then(respond));

    await downloadMissingPhotos(phoneB, new FailureTracker());

    expect(phoneB.files.contents.size).toBe(0);
  });
});

describe('a change on another phone', () => {
  let record;

  beforeEach(async () => {
    record = await createCatchWithPhoto();
    await account.syncPhones(phoneA, phoneB);
    account.advanceClock();
  });

  test.each([
    ['deletes the catch', () => deleteCatch(phoneB, record.id), false],
    ['replaces the photo', () => addPhoto(phoneB, record.id), false],
    ['edits the notes', () => updateCatch(phoneB, record.id, { notes: 'Note' }), true],
  ])('that %s decides whether the file stays', async (_name, changeCatch, expected) => {
    await changeCatch();

    await account.syncPhones(phoneB, phoneA);

    expect(hasPhotoFile(phoneA, record.photoKey)).toBe(expected);
  });
});

describe.each(['loser', 'winner'])('two photos for one catch, when the %s syncs first', (first) => {
  let id, losingKey;

  beforeEach(async () => {
    ({ id } = await account.createSharedCatch());
    losingKey = await addPhoto(phoneA, id);
    await addPhoto(phoneB, id);
    const order = first === 'loser' ? [phoneA, phoneB] : [phoneB, phoneA];
    await account.syncPhones(...order, ...order);
  });

  test('both phones list the earlier photo as lost', async () => {
    expect(await listLostKeys(phoneA)).toEqual([losingKey]);
    expect(await listLostKeys(phoneB)).toEqual([losingKey]);
  });

  test('the other phone can recover it', async () => {
    await downloadMissingPhotos(phoneB, new FailureTracker());

    await replaceCatchPhoto(phoneB, id, losingKey);
    await account.syncPhones(phoneB, phoneA);

    expect(await listCatches(phoneA)).toMatchObject([{ photoKey: losingKey }]);
    expect(hasPhotoFile(phoneA, losingKey)).toBe(true);
  });

  test.each([
    [29, true],
    [30, false],
  ])('after %i days the file exists: %s', async (dayCount, expected) => {
    account.advanceClock(dayCount * DAY_MS);

    await phoneA.synchronize();

    expect(hasPhotoFile(phoneA, losingKey)).toBe(expected);
  });
});

test('a photo that arrives while an editor replaces the photo is listed as lost', async () => {
  const original = await account.createSharedCatch();
  const unseenKey = await addPhoto(phoneA, original.id);
  await account.syncPhones(phoneA, phoneB);

  await saveCatch(phoneB, { fields: original, newPhoto: { uri: 'file:///new.jpg' } }, original);
  await phoneB.synchronize();

  expect(await listLostKeys(phoneB)).toEqual([unseenKey]);
});

describe.each(['photo', 'deletion'])(
  'an unseen photo and a deletion, when the %s syncs first',
  (first) => {
    let photoKey;

    beforeEach(async () => {
      const { id } = await account.createSharedCatch();
      photoKey = await addPhoto(phoneA, id);
      await deleteCatch(phoneB, id);
      const order = first === 'photo' ? [phoneA, phoneB] : [phoneB, phoneA];
      await account.syncPhones(...order, ...order);
    });

    test('both phones list the photo as lost, without a catch', async () => {
      for (const phone of [phoneA, phoneB])
        expect(await listLostPhotos(phone.database, account.time.now)).toMatchObject([
          { photoKey, record: null },
        ]);
    });

    test('the phone that added the photo keeps its file', () => {
      expect(hasPhotoFile(phoneA, photoKey)).toBe(true);
    });
  },
);

describe('a deletion discards', () => {
  test('a photo that the deleting phone replaced without syncing', async () => {
    const { id } = await createCatchWithPhoto();
    await account.syncPhones(phoneA, phoneB);
    await addPhoto(phoneB, id);
    await deleteCatch(phoneB, id);

    await account.syncPhones(phoneB, phoneA);

    expect(await listLostKeys(phoneA)).toEqual([]);
  });

  test('a lost photo that the deleting phone listed', async () => {
    const { id } = await account.createSharedCatch();
    await addPhoto(phoneA, id);
    await addPhoto(phoneB, id);
    await account.syncPhones(phoneA, phoneB);
    await deleteCatch(phoneB, id);

    await account.syncPhones(phoneB, phoneA);

    expect(await listLostKeys(phoneA)).toEqual([]);
  });
});

test('a photo that its own phone replaces before the upload is not listed as lost', async () => {
  const { id, photoKey } = await createCatchWithPhoto();
  failRequestsFor([photoKey]);
  await phoneA.synchronize().catch(() => undefined);
  await addPhoto(phoneA, id);

  await account.syncPhones(phoneA, phoneB);

  expect(await listLostKeys(phoneA)).toEqual([]);
});
