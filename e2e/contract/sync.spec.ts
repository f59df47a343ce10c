import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import fc from 'fast-check';

import { createCatch, deleteCatch, updateCatch } from '../../mobile/src/database/catchWrites';
import { listLostPhotos } from '../../mobile/src/database/lostPhotos';
import { MINUTE_MS } from '../../mobile/src/domain/time/dateTime';
import { replaceCatchPhoto } from '../../mobile/src/services/catches';
import { getPhotoPath } from '../../mobile/src/services/catchPhotos';
import { FailureTracker } from '../../mobile/src/sync/failureTracker';
import { downloadMissingPhotos, hasPhotoFile } from '../../mobile/src/sync/photoTransfer';
import { getSyncSummary } from '../../mobile/src/sync/syncSummary';
import { createCatchFields } from '../../mobile/tests/support/catchFields';
import { createPhone, type Phone } from '../../mobile/tests/support/syncPhone';
import { findLostEdits, runScenario, scenarios } from '../../mobile/tests/support/syncSimulation';
import { type Backend, testContract } from './backends';

const CLOCK = { now: () => Date.now() };
const PAST_TIME = Date.UTC(2026, 5, 1);
const PHOTO = readFileSync(path.join(__dirname, '../support/fish.jpg'));

async function createPhones(backend: Backend) {
  const { token } = await backend.createLogin('free');
  return Promise.all([0, 1].map(() => createPhone(backend.transport, token, CLOCK)));
}

async function addPhoto(phone: Phone, catchId: string): Promise<string> {
  const photoKey = `${phone.random.createUuid()}.jpg`;
  await phone.files.writeBytes(getPhotoPath(phone.ownerId, photoKey), PHOTO);
  await replaceCatchPhoto(phone, catchId, photoKey);
  return photoKey;
}

async function syncPhones(...phones: Phone[]): Promise<void> {
  for (const phone of phones) await phone.synchronize();
}

/** Two phones that both have one catch. */
async function createSharedCatch(backend: Backend) {
  const [phoneA, phoneB] = await createPhones(backend);
  const { id } = await createCatch(phoneA, createCatchFields({ caughtAt: PAST_TIME }));
  await syncPhones(phoneA, phoneB);
  return { phoneA, phoneB, id };
}

for (const seed of [1, 2, 3]) {
  testContract(`three phones converge and lose no edit, seed ${seed}`, async (backend) => {
    await fc.assert(
      fc.asyncProperty(scenarios, async (scenario) => {
        const { token } = await backend.createLogin('free');

        const result = await runScenario(backend.transport, token, CLOCK, scenario);

        const [firstRows, ...otherRows] = result.finalRows;
        expect(otherRows).toEqual([firstRows, firstRows]);
        expect(findLostEdits(result)).toEqual([]);
      }),
      { seed, numRuns: 5, endOnFailure: true },
    );
  });
}

testContract('a photo and a weight merge with a note from another phone', async (backend) => {
  const { phoneA, phoneB, id } = await createSharedCatch(backend);
  const photoKey = await addPhoto(phoneA, id);
  await updateCatch(phoneA, id, { weightKg: 3.4 });
  await updateCatch(phoneB, id, { notes: 'By the reeds' });

  await syncPhones(phoneA, phoneB, phoneA);

  expect((await phoneA.readRows()).catches).toMatchObject([
    { photoKey, weightKg: 3.4, notes: 'By the reeds' },
  ]);
});

testContract('another phone downloads a photo', async (backend) => {
  const { phoneA, phoneB, id } = await createSharedCatch(backend);
  const photoKey = await addPhoto(phoneA, id);
  await syncPhones(phoneA, phoneB);

  await downloadMissingPhotos(phoneB, new FailureTracker());

  const bytes = await phoneB.files.readBytes(getPhotoPath(phoneB.ownerId, photoKey));
  expect([...bytes.slice(0, 2)]).toEqual([0xff, 0xd8]);
});

testContract('both photos of a conflict reach both phones', async (backend) => {
  const { phoneA, phoneB, id } = await createSharedCatch(backend);
  const photoKeys = [await addPhoto(phoneA, id), await addPhoto(phoneB, id)];
  await syncPhones(phoneA, phoneB, phoneA);

  for (const phone of [phoneA, phoneB]) await downloadMissingPhotos(phone, new FailureTracker());

  for (const phone of [phoneA, phoneB])
    expect(photoKeys.filter((key) => hasPhotoFile(phone, key))).toEqual(photoKeys);
});

for (const first of ['photo', 'deletion']) {
  testContract(
    `an unseen photo outlasts its catch when the ${first} syncs first`,
    async (backend) => {
      const { phoneA, phoneB, id } = await createSharedCatch(backend);
      // The deletion must win whatever the latency of the requests is.
      const earlierClock = { now: () => Date.now() - MINUTE_MS };
      const photoKey = await addPhoto({ ...phoneA, clock: earlierClock }, id);
      await deleteCatch(phoneB, id);
      const order = first === 'photo' ? [phoneA, phoneB] : [phoneB, phoneA];

      await syncPhones(...order, ...order);

      for (const phone of [phoneA, phoneB])
        expect(await listLostPhotos(phone.database, Date.now())).toMatchObject([
          { photoKey, record: null },
        ]);
    },
  );
}

testContract('a deletion discards a photo that its phone saw', async (backend) => {
  const { phoneA, phoneB, id } = await createSharedCatch(backend);
  const photoKey = await addPhoto(phoneA, id);
  await syncPhones(phoneA, phoneB);
  await deleteCatch(phoneB, id);

  await syncPhones(phoneB, phoneA);

  expect(hasPhotoFile(phoneA, photoKey)).toBe(false);
});

for (const [code, fields] of Object.entries({
  caught_in_future: { caughtAt: Date.UTC(2999, 0) },
  invalid_record: { caughtAt: PAST_TIME, lengthCm: 600 },
})) {
  testContract(`a catch is refused as ${code}`, async (backend) => {
    const [phone] = await createPhones(backend);
    await createCatch(phone, createCatchFields(fields));

    await phone.synchronize();

    expect(await getSyncSummary(phone.database)).toEqual({ unsyncedCount: 1, rejectionCode: code });
  });
}
