/**
 * Opens tests/fixtures/database-v1.db, which commit f8a5d47 wrote. It holds rows that were synced
 * at 12:00, and these unsent changes of 13:00: an edit with a new photo, a new unidentified catch,
 * a deletion, and a waypoint's note.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { getCatch } from '@/database/catchQueries';
import { getOwnerDatabase } from '@/database/database';
import { getSnapshot } from '@/database/snapshots';
import { getPhotoPath } from '@/services/catchPhotos';

import { createCatchFields } from '../../tests/support/catchFields';
import { createSyncAccount } from '../../tests/support/syncAccount';
import { syncLogbook } from './synchronize';
import { getSyncSummary } from './syncSummary';

const FIXTURE_PATH = path.join(__dirname, '../../tests/fixtures/database-v1.db');
const [SYNCED_ID, EDITED_ID, DELETED_ID, WAYPOINT_ID, UNSENT_ID] = [1, 2, 3, 4, 5].map(
  (number) => `00000000-0000-4000-8000-00000000000${number}`,
);
const UNSENT_PHOTO_KEY = '00000000-0000-4000-8000-0000000000a2.jpg';
const SYNCED_AT = '2027-05-11T12:00:00.000Z';
/** The fixture's cursor: the fake server's revision after three catches, their snapshots and a waypoint. */
const FIXTURE_CURSOR = 7;

let account, phone, database;

function pushToServer(records) {
  account.serverLog.sync({ cursor: 0, ...records }, account.time.now, 1000);
}

function buildServerCatch(id) {
  const fields = createCatchFields();
  return {
    ...fields,
    id,
    caughtAt: new Date(fields.caughtAt).toISOString(),
    timeZone: 'America/New_York',
    updatedAt: SYNCED_AT,
  };
}

/** Gives the server the records that the fixture's phone had synced. */
function seedServer(syncedFields = {}) {
  const catches = [SYNCED_ID, EDITED_ID, DELETED_ID].map(buildServerCatch);
  Object.assign(catches[0], syncedFields);
  const waypoint = { id: WAYPOINT_ID, name: 'Reed bay', note: '', lat: 32.8, lon: -79.9 };
  pushToServer({
    catches,
    snapshots: catches.map(({ id, caughtAt, lat, lon }) => ({
      catchId: id,
      caughtAt,
      lat,
      lon,
      status: 'pending',
      fetchedAt: null,
    })),
    waypoints: [{ ...waypoint, createdAt: SYNCED_AT, updatedAt: SYNCED_AT }],
  });
  expect(account.serverLog.revision).toBe(FIXTURE_CURSOR);
}

beforeEach(async () => {
  const connection = new (await initSqlJs()).Database(readFileSync(FIXTURE_PATH));
  const executeSql = async (sql, params) => connection.exec(sql, params)[0]?.values ?? [];
  database = await getOwnerDatabase(async () => executeSql, 'owner');
  account = await createSyncAccount();
  phone = { ...account.phoneA, database };
  await phone.files.writeBytes(getPhotoPath('owner', UNSENT_PHOTO_KEY), new Uint8Array(3));
});

test('a catch keeps its values', async () => {
  expect(await getCatch(database, SYNCED_ID)).toMatchObject(
    createCatchFields({
      photoKey: '00000000-0000-4000-8000-0000000000a1.jpg',
      lengthCm: 61,
      weightKg: 2.4,
      bait: 'Shrimp',
      notes: 'Synced',
      privacy: 'approximate',
      approximateLat: expect.any(Number),
    }),
  );
});

test('a snapshot keeps its weather, and its tide state is marked stale', async () => {
  expect(await getSnapshot(database, SYNCED_ID)).toMatchObject({
    status: 'ok',
    pressureMb: 1008,
    tideState: 'rising',
    staleValues: 'tide',
  });
});

test('an unidentified catch has no species text', async () => {
  expect(await getCatch(database, UNSENT_ID)).toMatchObject({ speciesId: null, speciesText: null });
});

test('the four unsent changes are still counted', async () => {
  expect(await getSyncSummary(database)).toMatchObject({ unsyncedCount: 4 });
});

test('the unsent edit, catch and deletion reach the other phone', async () => {
  seedServer();

  await syncLogbook(phone);
  await account.phoneB.synchronize();

  expect(await account.phoneB.readRows()).toMatchObject({
    catches: [
      { id: SYNCED_ID },
      { id: EDITED_ID, notes: 'Unsent edit', photoKey: UNSENT_PHOTO_KEY },
      { id: UNSENT_ID, notes: 'Never sent' },
    ],
    waypoints: [{ note: 'Unsent note' }],
  });
});

test('the unsent photo is uploaded', async () => {
  seedServer();

  await syncLogbook(phone);

  expect([...account.serverLog.photos.keys()]).toEqual([UNSENT_PHOTO_KEY]);
});

test('a field that version 1 could not store is pulled again', async () => {
  seedServer({ disposition: 'released' });

  await syncLogbook(phone);

  expect(await getCatch(database, SYNCED_ID)).toMatchObject({ disposition: 'released' });
});

test('the unsent edit keeps a field that version 1 did not know', async () => {
  seedServer();
  pushToServer({
    catches: [{ id: EDITED_ID, disposition: 'kept', updatedAt: '2027-05-11T12:30:00.000Z' }],
  });

  await syncLogbook(phone);

  expect(await getCatch(database, EDITED_ID)).toMatchObject({
    disposition: 'kept',
    notes: 'Unsent edit',
  });
});

test('every catch is sent again to a server that has lost them', async () => {
  await syncLogbook(phone);

  expect(account.serverLog.listCatches()).toHaveLength(3);
});
