import { createCatch, deleteCatch, updateCatch } from '@/database/catchWrites';
import { fillSnapshots } from '@/database/snapshots';
import { createWaypoint, updateWaypoint } from '@/database/waypoints';
import { PENDING_WEATHER } from '@/domain/catch/snapshot';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/dateTime';

import { createCatchFields } from '../../tests/support/catchFields';
import { createSyncAccount, listCatches } from '../../tests/support/syncAccount';

const WEATHER = { ...PENDING_WEATHER, status: 'ok', pressureMb: 1008 };

let account, phoneA, phoneB, record, id;

beforeEach(async () => {
  account = await createSyncAccount();
  ({ phoneA, phoneB } = account);
  record = await account.createSharedCatch({ privacy: 'exact' });
  id = record.id;
});

async function editCatch(phone, changes) {
  await updateCatch(phone, id, changes);
  account.advanceClock();
}

async function recordWeather() {
  await fillSnapshots(phoneA.database, [
    { requested: { ...record, catchId: id }, weather: WEATHER },
  ]);
  await account.syncPhones(phoneA, phoneB);
}

describe.each(['A', 'B'])('when phone %s syncs first', (firstPhone) => {
  function syncBothPhones() {
    const [first, second] = firstPhone === 'A' ? [phoneA, phoneB] : [phoneB, phoneA];
    return account.syncPhones(first, second, first, second);
  }

  test('edits of different fields merge', async () => {
    await editCatch(phoneA, { weightKg: 3.4, privacy: 'hidden' });
    await editCatch(phoneB, { notes: 'By the reeds' });

    await syncBothPhones();

    expect(await listCatches(phoneA)).toMatchObject([
      { weightKg: 3.4, privacy: 'hidden', notes: 'By the reeds', syncState: 'synced' },
    ]);
  });

  test('a renamed waypoint keeps the other phone’s note', async () => {
    const waypoint = await createWaypoint(phoneA, { name: 'Bay', note: '', lat: 1, lon: 2 });
    await account.syncPhones(phoneA, phoneB);
    await updateWaypoint(phoneA, waypoint.id, { note: 'Best at dusk' });
    account.advanceClock();
    await updateWaypoint(phoneB, waypoint.id, { name: 'Reed bay' });

    await syncBothPhones();

    expect((await phoneA.readRows()).waypoints).toMatchObject([
      { name: 'Reed bay', note: 'Best at dusk' },
    ]);
  });

  test('a later change of privacy does not revert a move', async () => {
    await editCatch(phoneA, { lat: 40 });
    await editCatch(phoneB, { privacy: 'approximate' });

    await syncBothPhones();

    expect(await listCatches(phoneB)).toMatchObject([
      { lat: 40, privacy: 'approximate', approximateLat: expect.closeTo(40, 1) },
    ]);
  });

  test('an earlier edit on a fast clock loses', async () => {
    account.time.clockErrorMs = HOUR_MS;
    await editCatch(phoneA, { bait: 'Earlier' });
    await editCatch(phoneB, { bait: 'Later' });

    await syncBothPhones();

    expect(await listCatches(phoneA)).toMatchObject([{ bait: 'Later' }]);
  });

  test('a later edit on a slow clock wins', async () => {
    account.time.clockErrorMs = -HOUR_MS;
    await editCatch(phoneB, { bait: 'Earlier' });
    await editCatch(phoneA, { bait: 'Later' });

    await syncBothPhones();

    expect(await listCatches(phoneB)).toMatchObject([{ bait: 'Later' }]);
  });

  test('a later deletion beats an edit, and spares the other new catch', async () => {
    await editCatch(phoneB, { bait: 'Worm' });
    const added = await createCatch(phoneB, createCatchFields());
    await deleteCatch(phoneA, id);

    await syncBothPhones();

    expect(await listCatches(phoneB)).toMatchObject([{ id: added.id }]);
  });

  test('a later edit restores a deleted catch with its weather', async () => {
    await recordWeather();
    await deleteCatch(phoneA, id);
    account.advanceClock();
    await editCatch(phoneB, { bait: 'Worm' });

    await syncBothPhones();

    expect(await phoneA.readRows()).toMatchObject({
      catches: [{ id, bait: 'Worm', privacy: 'exact' }],
      snapshots: [WEATHER],
    });
  });

  test('weather survives a small move and a small change of time', async () => {
    await recordWeather();
    await editCatch(phoneA, { lat: record.lat + 0.001 });
    await editCatch(phoneB, { caughtAt: record.caughtAt + 10 * MINUTE_MS });

    await syncBothPhones();

    expect((await phoneA.readRows()).snapshots).toMatchObject([WEATHER]);
  });
});

test('an edit wins over the version that it replaced, although the clock is then corrected', async () => {
  account.time.clockErrorMs = -HOUR_MS;
  await editCatch(phoneA, { bait: 'Worm' });
  account.time.clockErrorMs = 0;

  await phoneA.synchronize();

  expect(account.serverLog.listCatches()).toMatchObject([{ bait: 'Worm' }]);
});

describe('a retry after a lost reply, on a clock that is 2 minutes fast', () => {
  beforeEach(async () => {
    account.time.clockErrorMs = 2 * MINUTE_MS;
    await updateCatch(phoneA, id, { notes: 'From A' });
    await account.syncAndLoseReply(phoneA);
    account.advanceClock(10_000);
  });

  test('keeps the other phone’s later edit', async () => {
    await editCatch(phoneB, { notes: 'From B' });

    await account.syncPhones(phoneB, phoneA);

    expect(await listCatches(phoneA)).toMatchObject([{ notes: 'From B' }]);
  });

  test('keeps the other phone’s deletion', async () => {
    await deleteCatch(phoneB, id);

    await account.syncPhones(phoneB, phoneA);

    expect(await listCatches(phoneA)).toEqual([]);
  });

  test('writes nothing, although the clock was corrected meanwhile', async () => {
    const { revision } = account.serverLog;
    account.time.clockErrorMs = 0;

    await phoneA.synchronize();

    expect(account.serverLog.revision).toBe(revision);
  });
});
