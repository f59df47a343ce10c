import { PENDING_WEATHER } from '@/domain/catch/snapshot';

import { createCatchFields } from '../../tests/support/catchFields';
import { createMemoryWriteContext } from '../../tests/support/memoryDatabase';
import { getCatch } from './catchQueries';
import { createCatch, deleteCatch, insertCatches, updateCatch } from './catchWrites';
import { catches, snapshots, tombstones } from './schema';
import { fillSnapshots, getSnapshot } from './snapshots';
import { createWaypoint, deleteWaypoint, listWaypoints, updateWaypoint } from './waypoints';

const WEATHER = { ...PENDING_WEATHER, status: 'ok', pressureMb: 1008 } as const;
const SYDNEY = { lat: -33.8523, lon: 151.2108 };

async function arrangeCatch(overrides = {}) {
  const context = await createMemoryWriteContext({ now: () => 5000 });
  const record = await createCatch(context, createCatchFields(overrides));
  const { database } = context;
  return {
    context,
    database,
    record,
    readCatch: async () => (await getCatch(database, record.id))!,
    readSnapshot: async () => (await getSnapshot(database, record.id))!,
    readTombstones: () => database.read((queries) => queries.select().from(tombstones)),
  };
}

test('a catch takes the time zone of its position', async () => {
  const { record } = await arrangeCatch();
  expect(record.timeZone).toBe('America/New_York');
});

test('a moved catch takes the time zone of its new position', async () => {
  const { context, record, readCatch } = await arrangeCatch();
  await updateCatch(context, record.id, SYDNEY);
  expect((await readCatch()).timeZone).toBe('Australia/Sydney');
});

test('an edit records only the fields whose value differs', async () => {
  const { context, record, readCatch } = await arrangeCatch();
  await updateCatch(context, record.id, { bait: 'Jig', notes: record.notes });
  expect((await readCatch()).fieldEditedAt).toEqual({ bait: 5000 });
});

test('1,200 catches are inserted in one transaction, each with a snapshot', async () => {
  const { database, record } = await arrangeCatch();
  const records = Array.from({ length: 1200 }, (_, index) => ({ ...record, id: `id-${index}` }));
  await database.write((transaction) => insertCatches(transaction, records));
  expect(await database.read((queries) => queries.$count(snapshots))).toBe(1201);
});

test('an edit marks a synced catch dirty and clears its rejection', async () => {
  const { context, database, record, readCatch } = await arrangeCatch();
  await database.write((transaction) =>
    transaction.update(catches).set({ syncState: 'synced', rejectionCode: 'invalid_row' }),
  );
  await updateCatch(context, record.id, { bait: 'Jig' });
  expect(await readCatch()).toMatchObject({ syncState: 'dirty', rejectionCode: null });
});

test('an edit of a deleted catch is refused', async () => {
  const { context, record } = await arrangeCatch();
  await deleteCatch(context, record.id);
  await expect(updateCatch(context, record.id, { bait: 'Jig' })).rejects.toThrow('catch_deleted');
});

test('a deletion removes the snapshot', async () => {
  const { context, record, readSnapshot } = await arrangeCatch();
  await deleteCatch(context, record.id);
  expect(await readSnapshot()).toBeNull();
});

test('a tombstone holds only an id, times and photo keys', async () => {
  const { context, record, readTombstones } = await arrangeCatch();
  await deleteCatch(context, record.id);
  expect(await readTombstones()).toEqual([
    {
      recordType: 'catch',
      id: record.id,
      updatedAt: 0,
      editedAt: 5000,
      seenPhotoKeys: [],
      syncState: 'local',
      rejectionCode: null,
    },
  ]);
});

describe('snapshots', () => {
  test('filling one leaves the catch unchanged', async () => {
    const { database, record, readCatch, readSnapshot } = await arrangeCatch();
    await fillSnapshots(database, [{ requested: await readSnapshot(), weather: WEATHER }]);
    expect(await readCatch()).toEqual(record);
  });

  test.each([
    [{ caughtAt: 1 }, 'pending'],
    [SYDNEY, 'pending'],
    [{ bait: 'Jig' }, 'ok'],
    [{ lat: 32.8155 }, 'ok'],
    [{ lat: 32.8165 }, 'pending'],
    [{ caughtAt: Date.parse('2027-05-11T11:42:00Z') }, 'ok'],
    [{ caughtAt: Date.parse('2027-05-11T11:43:00Z') }, 'pending'],
  ])('after an edit of %j the status is %s', async (changes, expectedStatus) => {
    const { context, database, record, readSnapshot } = await arrangeCatch();
    await fillSnapshots(database, [{ requested: await readSnapshot(), weather: WEATHER }]);
    await updateCatch(context, record.id, changes);
    expect((await readSnapshot()).status).toBe(expectedStatus);
  });

  test('a reply for an earlier time of the catch is discarded', async () => {
    const { context, database, record, readSnapshot } = await arrangeCatch();
    const requested = await readSnapshot();
    await updateCatch(context, record.id, { caughtAt: 1 });
    await fillSnapshots(database, [{ requested, weather: WEATHER }]);
    expect(await readSnapshot()).toMatchObject(PENDING_WEATHER);
  });
});

describe('the approximate point', () => {
  test('survives toggling the privacy', async () => {
    const { context, record, readCatch } = await arrangeCatch({ privacy: 'approximate' });
    await updateCatch(context, record.id, { privacy: 'hidden' });
    await updateCatch(context, record.id, { privacy: 'approximate' });
    expect((await readCatch()).approximateLat).toBeCloseTo(record.approximateLat!, 9);
  });

  test('is shared with a catch 40 m away', async () => {
    const { context, record } = await arrangeCatch({ privacy: 'approximate' });
    const fields = createCatchFields({ privacy: 'approximate', lat: record.lat + 0.00036 });
    const neighbor = await createCatch(context, fields);
    expect(neighbor.approximateLon).toBeCloseTo(record.approximateLon!, 9);
  });

  test('is taken from the catch that a pin is moved onto', async () => {
    const { context, record } = await arrangeCatch({ privacy: 'approximate' });
    const fields = createCatchFields({ privacy: 'approximate', lat: record.lat + 0.0006 });
    const { id } = await createCatch(context, fields);
    await updateCatch(context, id, { lat: record.lat });
    expect(await getCatch(context.database, id)).toMatchObject({
      approximateLat: record.approximateLat,
      approximateLon: record.approximateLon,
    });
  });

  test('follows a pin that was moved while hidden', async () => {
    const { context, record, readCatch } = await arrangeCatch({ privacy: 'approximate' });
    await updateCatch(context, record.id, { ...SYDNEY, privacy: 'hidden' });
    await updateCatch(context, record.id, { privacy: 'approximate' });
    expect((await readCatch()).approximateLat).toBeCloseTo(SYDNEY.lat, 1);
  });
});

describe('waypoints', () => {
  const fields = { name: 'Reed bay', note: '', ...SYDNEY };

  test('renaming one advances updatedAt', async () => {
    const { context, database } = await arrangeCatch();
    const { id } = await createWaypoint(context, fields);
    await updateWaypoint(context, id, { name: 'Point' });
    expect(await listWaypoints(database)).toMatchObject([{ name: 'Point', updatedAt: 5001 }]);
  });

  test('deleting one leaves a tombstone', async () => {
    const { context, readTombstones } = await arrangeCatch();
    const { id } = await createWaypoint(context, fields);
    await deleteWaypoint(context, id);
    expect(await readTombstones()).toMatchObject([{ recordType: 'waypoint', id }]);
  });
});
