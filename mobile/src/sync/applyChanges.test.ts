import { createSyncAccount } from '../../tests/support/syncAccount';
import { applyChanges } from './applyChanges';
import { NO_CHANGES } from './changes';

test('a pulled catch that equals the stored one does not write to `catches`', async () => {
  const { phoneA, createSharedCatch } = await createSyncAccount();
  await createSharedCatch();
  const { catches } = await phoneA.readRows();
  const listener = jest.fn();
  phoneA.database.subscribe(listener);

  await phoneA.database.write((transaction) =>
    applyChanges(transaction, { ...NO_CHANGES, catches }),
  );

  expect(listener.mock.lastCall[0].tableNames).not.toContain('catches');
});

test('a pulled catch with the same version and another value is stored', async () => {
  const { phoneA, createSharedCatch } = await createSyncAccount();
  await createSharedCatch();
  const [stored] = (await phoneA.readRows()).catches;

  await phoneA.database.write((transaction) =>
    applyChanges(transaction, { ...NO_CHANGES, catches: [{ ...stored, bait: 'Leech' }] }),
  );

  expect((await phoneA.readRows()).catches).toMatchObject([{ bait: 'Leech' }]);
});
