import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import fc from 'fast-check';

import { createCatch } from '../../mobile/src/database/catchWrites';
import { getPhotoPath } from '../../mobile/src/services/catchPhotos';
import { downloadPhoto } from '../../mobile/src/sync/photoTransfer';
import { getSyncSummary } from '../../mobile/src/sync/syncSummary';
import { createCatchFields } from '../../mobile/tests/support/catchFields';
import { createPhone } from '../../mobile/tests/support/syncPhone';
import { runScenario, scenarios } from '../../mobile/tests/support/syncSimulation';
import { type Backend, testContract } from './backends';

const CLOCK = { now: () => Date.now() };
const PAST_TIME = Date.UTC(2026, 5, 1);
const PHOTO_KEY = '00000000-0000-4000-8000-000000000001.jpg';

async function createPhones(backend: Backend) {
  const { token } = await backend.createLogin('free');
  return Promise.all([0, 1].map(() => createPhone(backend.transport, token, CLOCK)));
}

testContract('three phones converge and lose no catch', async (backend) => {
  await fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { token } = await backend.createLogin('free');

      const { finalRows, neverDeletedIds } = await runScenario(
        backend.transport,
        token,
        CLOCK,
        scenario,
      );

      expect(finalRows.slice(1)).toEqual([finalRows[0], finalRows[0]]);
      expect(finalRows[0].catches.map(({ id }) => id)).toEqual(
        expect.arrayContaining(neverDeletedIds),
      );
    }),
    { seed: 1, numRuns: 15 },
  );
});

testContract('a photo travels to another phone', async (backend) => {
  const [sender, receiver] = await createPhones(backend);
  const photoPath = getPhotoPath(sender.ownerId, PHOTO_KEY);
  await sender.files.writeBytes(
    photoPath,
    readFileSync(path.join(__dirname, '../support/fish.jpg')),
  );
  await createCatch(sender, createCatchFields({ caughtAt: PAST_TIME, photoKey: PHOTO_KEY }));
  await sender.synchronize();

  await downloadPhoto(receiver, PHOTO_KEY);

  expect([...(await receiver.files.readBytes(photoPath)).slice(0, 2)]).toEqual([0xff, 0xd8]);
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
