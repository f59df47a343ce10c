import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import type { OpenDatabase } from '@/database/driver';
import { insertImport, listImports } from '@/database/imports';
import { countRecords } from '@/database/recordCounts';
import { catches, imports, snapshots, waypoints } from '@/database/schema';
import { createWaypoint } from '@/database/waypoints';
import { NEW_CATCH_DEFAULTS } from '@/domain/import/records';
import { ignoreProgress } from '@/domain/progress';

import { createCatchFields } from '../../../tests/support/catchFields';
import { createTestServices } from '../../../tests/support/createTestServices';
import { getPhotoPath } from '../catchPhotos';
import type { Services } from '../types';
import { transferSourceId } from './accountStorage';
import { runPendingTransfer } from './logTransfer';

const USER_ID = 'user-1';
const PHOTO_KEY = 'redfish.jpg';

/** A guest with a waypoint and `catchCount` catches, the first of which has a photo. */
async function createGuestLog(services: Services, catchCount = 2) {
  const database = await getOwnerDatabase(services.openDatabase, 'guest');
  const context = { ...services, database };
  for (let index = 0; index < catchCount; index++) {
    await createCatch(context, createCatchFields({ photoKey: index === 0 ? PHOTO_KEY : null }));
  }
  await createWaypoint(context, { name: 'Reed bay', note: '', lat: 32.7, lon: -79.9 });
  await services.files.importFile('file:///photo.jpg', getPhotoPath('guest', PHOTO_KEY));
  await transferSourceId.write(USER_ID, 'guest');
}

async function readRows(services: Services, ownerId: string) {
  const database = await getOwnerDatabase(services.openDatabase, ownerId);
  return database.read(async (queries) => [
    ...(await queries.select().from(catches).orderBy(catches.id)),
    ...(await queries.select().from(snapshots).orderBy(snapshots.catchId)),
    ...(await queries.select().from(waypoints)),
  ]);
}

test('moves every row to the account unchanged', async () => {
  const services = createTestServices();
  await createGuestLog(services);
  const guestRows = await readRows(services, 'guest');

  await runPendingTransfer(services, USER_ID);

  expect(await readRows(services, USER_ID)).toEqual(guestRows);
  expect(await readRows(services, 'guest')).toEqual([]);
});

test('moves a log that is larger than one batch', async () => {
  const services = createTestServices();
  await createGuestLog(services, 201);

  await runPendingTransfer(services, USER_ID);

  const database = await getOwnerDatabase(services.openDatabase, USER_ID);
  expect(await countRecords(database)).toEqual({ catchCount: 201, waypointCount: 1 });
});

test('does not take records that the guest saves after the transfer', async () => {
  const services = createTestServices();
  await createGuestLog(services);
  await runPendingTransfer(services, USER_ID);
  const database = await getOwnerDatabase(services.openDatabase, 'guest');
  await createCatch({ ...services, database }, createCatchFields());

  await runPendingTransfer(services, USER_ID);

  expect((await countRecords(database)).catchCount).toBe(1);
});

// Each SQL statement, file write and file deletion of one transfer is a step.
const STEP_NUMBERS = Array.from({ length: 19 }, (_, index) => index + 1);

test.each(STEP_NUMBERS)(
  'the next run completes a transfer that failed at step %i',
  async (failingStep) => {
    const base = createTestServices();
    let remainingStepCount = Infinity;
    function failOnce<Args extends unknown[], Result>(run: (...args: Args) => Promise<Result>) {
      return (...args: Args) =>
        --remainingStepCount === 0 ? Promise.reject(new Error('Interrupted.')) : run(...args);
    }
    const openDatabase: OpenDatabase = async (name) => failOnce(await base.openDatabase(name));
    const { writeBytes, deleteFile } = base.files;
    const files = {
      ...base.files,
      writeBytes: failOnce(writeBytes),
      deleteFile: failOnce(deleteFile),
    };
    const services = { ...base, openDatabase, files };
    await createGuestLog(services);
    const guestRows = await readRows(services, 'guest');
    await getOwnerDatabase(openDatabase, USER_ID);

    remainingStepCount = failingStep;
    await expect(runPendingTransfer(services, USER_ID)).rejects.toThrow();
    await runPendingTransfer(services, USER_ID);

    expect(await readRows(services, USER_ID)).toEqual(guestRows);
    expect(await readRows(services, 'guest')).toEqual([]);
    expect([...files.contents.keys()]).toEqual([getPhotoPath(USER_ID, PHOTO_KEY)]);
  },
);

describe('a guest’s import', () => {
  async function createImport(services: Services, ownerId: string) {
    const database = await getOwnerDatabase(services.openDatabase, ownerId);
    const content = {
      sourceName: 'log.csv',
      catches: [{ ...NEW_CATCH_DEFAULTS, ...createCatchFields(), id: 'catch-1', timeZone: 'UTC' }],
      waypoints: [
        { id: 'waypoint-1', name: 'Reed bay', note: '', lat: 32.7, lon: -79.9, createdAt: 0 },
      ],
    };
    return insertImport({ ...services, database }, content, ignoreProgress);
  }

  async function createGuestImport(services: Services) {
    await transferSourceId.write(USER_ID, 'guest');
    return createImport(services, 'guest');
  }

  test('does not include the records that the account already had', async () => {
    const services = createTestServices();
    const database = await getOwnerDatabase(services.openDatabase, USER_ID);
    await createImport(services, USER_ID);
    await database.write((transaction) => transaction.delete(imports));
    await createGuestImport(services);

    await runPendingTransfer(services, USER_ID);

    expect(await listImports(database)).toEqual([]);
  });

  test('is listed in the account with its records', async () => {
    const services = createTestServices();
    const summary = await createGuestImport(services);

    await runPendingTransfer(services, USER_ID);

    const database = await getOwnerDatabase(services.openDatabase, USER_ID);
    expect(await listImports(database)).toEqual([summary]);
  });

  test('leaves no row in the guest’s database', async () => {
    const services = createTestServices();
    await createGuestImport(services);

    await runPendingTransfer(services, USER_ID);

    const database = await getOwnerDatabase(services.openDatabase, 'guest');
    expect(await database.read((queries) => queries.select().from(imports))).toEqual([]);
  });
});
