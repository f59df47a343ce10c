import fc from 'fast-check';

import { deleteCatch, updateCatch } from '@/database/catchWrites';
import { listExportCatches } from '@/database/exports';
import { insertImport, listImports } from '@/database/imports';
import { countRecords } from '@/database/recordCounts';
import {
  createWaypoint,
  deleteWaypoint,
  listWaypoints,
  updateWaypoint,
} from '@/database/waypoints';
import { DISPOSITIONS, PRIVACY_LEVELS } from '@/domain/catch/catch';
import { PENDING_WEATHER } from '@/domain/catch/snapshot';
import {
  type ImportedCatch,
  type ImportedWaypoint,
  NEW_CATCH_DEFAULTS,
} from '@/domain/import/records';
import { ignoreProgress, type ReportProgress } from '@/domain/progress';
import { HOUR_MS } from '@/domain/time/dateTime';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import {
  createCatchCsvText,
  IMPORT_NOW,
  openFile,
  readCatches,
  readWaypointFile,
} from '../../../tests/support/importFiles';
import { createByteSource, createMemoryDocuments } from '../../../tests/support/memoryDocuments';
import { createPhone } from '../../../tests/support/syncPhone';
import { getPhotoPath } from '../catchPhotos';
import { createBackup } from './exportLog';
import {
  createRestoreRequest,
  deleteUnusedImportPhotos,
  importRecords,
  undoImport,
} from './importRecords';

const CLOCK = { now: () => IMPORT_NOW };
const POSITION = { lat: 32.7712, lon: -79.8946 };

/** Returns a function that creates a phone of one account. */
function createAccount(clock = CLOCK) {
  const api = createFakeApi(clock);
  const { token } = api.accounts.createTestLogin('free');
  return async () => ({
    ...(await createPhone(api.transport, token, clock)),
    documents: createMemoryDocuments(),
  });
}

type Phone = Awaited<ReturnType<ReturnType<typeof createAccount>>>;
type CatchWithPhoto = Omit<ImportedCatch, 'photoKey'> & { photo: Uint8Array<ArrayBuffer> | null };

async function importCsv(phone: Phone, rowCount: number, reportProgress = ignoreProgress) {
  const catches = await readCatches(createCatchCsvText(rowCount));
  return importRecords(phone, { sourceName: 'log.csv', catches, waypoints: [] }, reportProgress);
}

async function importGpx(phone: Phone) {
  const gpx = '<gpx><wpt lat="32.7712" lon="-79.8946"><name>Reed bay</name></wpt></gpx>';
  const { waypoints } = await readWaypointFile(gpx);
  return importRecords(phone, { sourceName: 'spots.gpx', catches: [], waypoints }, ignoreProgress);
}

function importWithPhotos(
  phone: Phone,
  records: CatchWithPhoto[],
  waypoints: ImportedWaypoint[] = [],
  reportProgress = ignoreProgress,
) {
  const catches = records.map(({ photo, ...record }, index) => ({
    ...record,
    photoKey: photo && String(index),
  }));
  const copyPhoto = (index: string, path: string) =>
    phone.files.writeBytes(path, records[Number(index)].photo!);
  return importRecords(
    phone,
    { sourceName: 'test', catches, waypoints, copyPhoto },
    reportProgress,
  );
}

function createPhotoCatches(count: number): CatchWithPhoto[] {
  return Array.from({ length: count }, (_, index) => ({
    ...NEW_CATCH_DEFAULTS,
    ...POSITION,
    id: `00000000-0000-4000-8000-00000000000${index}`,
    speciesId: 'esox-lucius',
    speciesText: null,
    caughtAt: IMPORT_NOW - 1000,
    timeZone: 'America/New_York',
    photo: new TextEncoder().encode(`photo ${index}`),
  }));
}

function cancelAfter(maxFraction: number): ReportProgress {
  return async (fraction) => {
    if (fraction > maxFraction) throw new Error('cancelled');
  };
}

async function exportBackup(phone: Phone): Promise<Buffer> {
  await (await createBackup(phone, ignoreProgress)).share();
  return phone.documents.sharedFiles[0].bytes;
}

async function restoreBackup(phone: Phone, archive: Buffer) {
  const file = await openFile(archive);
  if (file.format !== 'backup') throw new Error(`Expected format "backup", got "${file.format}".`);
  const request = createRestoreRequest(
    phone.files,
    'backup.zip',
    file.backup,
    createByteSource(archive),
  );
  return importRecords(phone, request, ignoreProgress);
}

async function readCatchesWithPhotos({
  database,
  files,
  ownerId,
}: Phone): Promise<CatchWithPhoto[]> {
  const catches = await listExportCatches(database);
  return catches.map(({ photoKey, ...record }) => ({
    ...record,
    photo: photoKey === null ? null : files.contents.get(getPhotoPath(ownerId, photoKey))!,
  }));
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.id.localeCompare(second.id));
}

describe('importRecords', () => {
  it('adds nothing when it is repeated', async () => {
    const phone = await createAccount()();
    await importCsv(phone, 5);
    expect(await importCsv(phone, 5)).toMatchObject({ catchCount: 0 });
  });

  it('adds only the rows that a file has gained', async () => {
    const phone = await createAccount()();
    await importCsv(phone, 5);
    expect(await importCsv(phone, 7)).toMatchObject({ catchCount: 2 });
  });

  it('keeps the edits of a catch whose row is imported again', async () => {
    const phone = await createAccount()();
    await importCsv(phone, 1);
    const [{ id }] = await listExportCatches(phone.database);
    await updateCatch(phone, id, { lengthCm: 99 });
    await importCsv(phone, 1);
    expect(await listExportCatches(phone.database)).toMatchObject([{ lengthCm: 99 }]);
  });

  it('leaves out a waypoint that was saved by hand with the same name and position', async () => {
    const phone = await createAccount()();
    const waypoint = await createWaypoint(phone, { ...POSITION, name: 'Reed bay', note: '' });
    const copy = { ...waypoint, id: phone.random.createUuid(), name: 'REED BAY' };
    expect(await importWithPhotos(phone, [], [copy])).toMatchObject({ waypointCount: 0 });
  });

  it('adds no row when it is cancelled after some were inserted', async () => {
    const phone = await createAccount()();
    await importCsv(phone, 600, cancelAfter(0.5)).catch(() => {});
    expect(await countRecords(phone.database)).toEqual({ catchCount: 0, waypointCount: 0 });
  });

  it('leaves no file when it is cancelled after some photos were copied', async () => {
    const phone = await createAccount()();
    await importWithPhotos(phone, createPhotoCatches(4), [], cancelAfter(0.5)).catch(() => {});
    expect([...phone.files.contents.keys()]).toEqual([]);
  });

  it('leaves no file after the next start when the app is ended midway', async () => {
    const phone = await createAccount()();
    await new Promise((signalCopied) => {
      const stopForever = () => new Promise<void>(() => signalCopied(null));
      void importWithPhotos(phone, createPhotoCatches(4), [], stopForever);
    });
    await deleteUnusedImportPhotos(phone);
    expect([...phone.files.contents.keys()]).toEqual([]);
  });

  it('does not overwrite a record that arrives while the photos are being copied', async () => {
    const phone = await createAccount()();
    const [record] = createPhotoCatches(1);
    const arrival = { ...record, photoKey: null, notes: 'Pulled' };
    const copyPhoto = async () => {
      await insertImport(
        phone,
        { sourceName: 'sync', catches: [arrival], waypoints: [] },
        ignoreProgress,
      );
    };
    const catches = [{ ...record, photoKey: 'a.jpg' }];
    await importRecords(
      phone,
      { sourceName: 'test', catches, waypoints: [], copyPhoto },
      ignoreProgress,
    );
    expect(await listExportCatches(phone.database)).toMatchObject([{ notes: 'Pulled' }]);
  });

  it('reaches the account’s other phone', async () => {
    const createAccountPhone = createAccount();
    const [first, second] = [await createAccountPhone(), await createAccountPhone()];
    await importCsv(first, 300);
    await first.synchronize();
    await second.synchronize();
    expect(await countRecords(second.database)).toMatchObject({ catchCount: 300 });
  });

  it('gives one log when two offline phones import the same file', async () => {
    const createAccountPhone = createAccount();
    const [first, second] = [await createAccountPhone(), await createAccountPhone()];
    for (const phone of [first, second]) await importCsv(phone, 5);
    for (const phone of [first, second]) await phone.synchronize();
    expect(await countRecords(second.database)).toMatchObject({ catchCount: 5 });
  });
});

describe('an import of records that the account has but this phone has not pulled', () => {
  /** The first phone imports `rowCount` rows and syncs them; the second is empty. */
  async function createPhones(rowCount: number) {
    let now = IMPORT_NOW;
    const createAccountPhone = createAccount({ now: () => (now += 1000) });
    const [first, second] = [await createAccountPhone(), await createAccountPhone()];
    await importCsv(first, rowCount);
    await first.synchronize();
    const [{ id }] = await listExportCatches(first.database);
    return { first, second, id, advanceClock: () => (now += HOUR_MS) };
  }

  it('keeps the account’s edits', async () => {
    const { first, second, id } = await createPhones(1);
    await updateCatch(first, id, { lengthCm: 99 });
    await first.synchronize();
    await importCsv(second, 1);
    for (const phone of [second, first]) await phone.synchronize();
    expect(await listExportCatches(first.database)).toMatchObject([{ lengthCm: 99 }]);
  });

  it('keeps the edits that followed the import', async () => {
    const { first, second, id } = await createPhones(1);
    await importCsv(second, 1);
    await updateCatch(second, id, { bait: 'Leech' });
    for (const phone of [second, first]) await phone.synchronize();
    expect(await listExportCatches(first.database)).toMatchObject([{ bait: 'Leech' }]);
  });

  it('keeps the account’s edits of a waypoint', async () => {
    const { first, second } = await createPhones(1);
    await importGpx(first);
    const [{ id }] = await listWaypoints(first.database);
    await updateWaypoint(first, id, { name: 'Pike bay' });
    await first.synchronize();
    await importGpx(second);
    for (const phone of [second, first]) await phone.synchronize();
    expect(await listWaypoints(first.database)).toMatchObject([{ name: 'Pike bay' }]);
  });

  it('keeps the account’s edits when its copy was deleted and imported again', async () => {
    const { first, second, id } = await createPhones(1);
    await updateCatch(first, id, { lengthCm: 99 });
    await first.synchronize();
    await importCsv(second, 1);
    await deleteCatch(second, id);
    await importCsv(second, 1);
    for (const phone of [second, first]) await phone.synchronize();
    expect(await listExportCatches(first.database)).toMatchObject([{ lengthCm: 99 }]);
  });

  it('keeps an offline edit that precedes the other phone’s import', async () => {
    const { first, second, advanceClock } = await createPhones(1);
    await importGpx(first);
    const [{ id }] = await listWaypoints(first.database);
    await updateWaypoint(first, id, { name: 'Pike bay' });
    advanceClock();
    await importGpx(second);
    for (const phone of [second, first, second]) await phone.synchronize();
    expect(await listWaypoints(second.database)).toMatchObject([{ name: 'Pike bay' }]);
  });

  it('does not restore a catch that the account deleted', async () => {
    const { first, second, id } = await createPhones(2);
    await deleteCatch(first, id);
    await first.synchronize();
    await importCsv(second, 2);
    await second.synchronize();
    expect(await countRecords(second.database)).toMatchObject({ catchCount: 1 });
  });

  it('does not restore a waypoint that the account deleted', async () => {
    const { first, second } = await createPhones(1);
    await importGpx(first);
    await deleteWaypoint(first, (await listWaypoints(first.database))[0].id);
    await first.synchronize();
    await importGpx(second);
    await second.synchronize();
    expect(await listWaypoints(second.database)).toEqual([]);
  });

  it('restores a deleted catch whose copy was edited after the import', async () => {
    const { first, second, id } = await createPhones(1);
    await deleteCatch(first, id);
    await first.synchronize();
    await importCsv(second, 1);
    await updateCatch(second, id, { bait: 'Leech' });
    for (const phone of [second, first]) await phone.synchronize();
    expect(await listExportCatches(first.database)).toMatchObject([{ bait: 'Leech' }]);
  });

  it('deletes none of the account’s records when it is undone before the pull', async () => {
    const { first, second } = await createPhones(2);
    await importGpx(first);
    await first.synchronize();
    await undoImport(second, (await importCsv(second, 2)).id);
    await undoImport(second, (await importGpx(second)).id);
    await second.synchronize();
    expect(await countRecords(second.database)).toEqual({ catchCount: 2, waypointCount: 1 });
  });

  it('is undone without the account’s catches, also beyond the first page', async () => {
    const { second } = await createPhones(600);
    const summary = await importCsv(second, 602);
    await second.synchronize();
    await undoImport(second, summary.id);
    expect(await countRecords(second.database)).toMatchObject({ catchCount: 600 });
  });

  it('is undone without the account’s waypoints', async () => {
    const { first, second } = await createPhones(1);
    const waypoint = await createWaypoint(first, { ...POSITION, name: 'Reed bay', note: '' });
    await first.synchronize();
    const summary = await importWithPhotos(second, [], [waypoint]);
    await second.synchronize();
    await undoImport(second, summary.id);
    expect(await countRecords(second.database)).toMatchObject({ waypointCount: 1 });
  });
});

describe('undoImport', () => {
  it('removes the records of that import only', async () => {
    const phone = await createAccount()();
    await importCsv(phone, 3);
    await undoImport(phone, (await importCsv(phone, 8)).id);
    expect(await countRecords(phone.database)).toMatchObject({ catchCount: 3 });
  });

  it('deletes the photos', async () => {
    const phone = await createAccount()();
    await undoImport(phone, (await importWithPhotos(phone, createPhotoCatches(2))).id);
    expect([...phone.files.contents.keys()]).toEqual([]);
  });

  it('removes synced records from the other phone', async () => {
    const createAccountPhone = createAccount();
    const [first, second] = [await createAccountPhone(), await createAccountPhone()];
    const { id } = await importCsv(first, 3);
    for (const phone of [first, second]) await phone.synchronize();
    await undoImport(first, id);
    for (const phone of [first, second]) await phone.synchronize();
    expect(await countRecords(second.database)).toMatchObject({ catchCount: 0 });
  });

  it('lets the same file be imported and synced again', async () => {
    const createAccountPhone = createAccount();
    const [first, second] = [await createAccountPhone(), await createAccountPhone()];
    const { id } = await importCsv(first, 3);
    await first.synchronize();
    await undoImport(first, id);
    await first.synchronize();
    await importCsv(first, 3);
    for (const phone of [first, second]) await phone.synchronize();
    expect(await countRecords(second.database)).toMatchObject({ catchCount: 3 });
  });
});

describe('listImports', () => {
  it('counts the records that are still in the log', async () => {
    const phone = await createAccount()();
    await importCsv(phone, 3);
    await deleteCatch(phone, (await listExportCatches(phone.database))[0].id);
    expect(await listImports(phone.database)).toMatchObject([
      { sourceName: 'log.csv', catchCount: 2, waypointCount: 0 },
    ]);
  });
});

describe('a backup', () => {
  const createText = (maxLength: number, minLength = 0) =>
    fc
      .string({ unit: 'grapheme', minLength, maxLength: 8 })
      .filter((text) => [...text].length <= maxLength && !text.startsWith('\ufeff'));
  // SQLite and JSON store -0 as 0.
  const createNumber = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true }).map((value) => value + 0);
  const instant = fc.integer({ min: Date.UTC(1950, 0), max: IMPORT_NOW });
  const position = { lat: createNumber(-90, 90), lon: createNumber(-180, 180) };
  const zipSignature = fc.constantFrom([0x50, 0x4b, 7, 8], [0x50, 0x4b, 3, 4], [0x50, 0x4b, 5, 6]);
  const catchArbitrary: fc.Arbitrary<CatchWithPhoto> = fc.record({
    ...position,
    id: fc.uuid(),
    speciesId: fc.option(fc.constant('esox-lucius')),
    speciesText: fc.option(createText(100, 1)),
    lengthCm: fc.option(createNumber(0, 500)),
    weightKg: fc.option(createNumber(0, 1000)),
    bait: fc.option(createText(100)),
    disposition: fc.option(fc.constantFrom(...DISPOSITIONS)),
    caughtAt: instant,
    timeZone: fc.constantFrom('Europe/London', 'Australia/Sydney', 'Etc/GMT+5'),
    notes: createText(2000).map((text) => `${text}\n\u2028"`),
    privacy: fc.constantFrom(...PRIVACY_LEVELS),
    approximateLat: position.lat,
    approximateLon: position.lon,
    weather: fc.oneof(
      fc.constant(PENDING_WEATHER),
      fc.record({
        status: fc.constant('ok' as const),
        tempC: createNumber(-50, 50),
        pressureMb: createNumber(900, 1100),
        pressureTrend: fc.option(fc.constantFrom('rising', 'steady', 'falling')),
        windKph: createNumber(0, 200),
        windDir: fc.constantFrom('N', 'WSW'),
        cloudPct: fc.option(fc.integer({ min: 0, max: 100 })),
        tideState: fc.constantFrom('rising', 'low', 'none'),
        fetchedAt: instant,
      }),
    ),
    // A photo's bytes can hold a ZIP signature, at which a streaming reader would cut it.
    photo: fc.option(
      fc
        .tuple(fc.uint8Array(), zipSignature, fc.uint8Array())
        .map((parts) => Uint8Array.from(parts.flatMap((part) => [...part]))),
    ),
  });
  const waypointArbitrary = fc.record({
    ...position,
    id: fc.uuid(),
    name: createText(60, 1),
    note: createText(500),
    createdAt: instant,
  });
  const logArbitrary = fc
    .tuple(
      fc.array(catchArbitrary, { maxLength: 6 }),
      fc.array(waypointArbitrary, { maxLength: 4 }),
    )
    .filter((lists) => new Set(lists.flat().map(({ id }) => id)).size === lists.flat().length);

  it('restores every field and photo on another phone', async () => {
    await fc.assert(
      fc.asyncProperty(logArbitrary, async ([catches, waypoints]) => {
        const [oldPhone, newPhone] = [await createAccount()(), await createAccount()()];
        await importWithPhotos(oldPhone, catches, waypoints);
        await restoreBackup(newPhone, await exportBackup(oldPhone));
        expect({
          catches: sortById(await readCatchesWithPhotos(newPhone)),
          waypoints: sortById(await listWaypoints(newPhone.database)),
        }).toMatchObject({ catches: sortById(catches), waypoints: sortById(waypoints) });
      }),
      { seed: 16, numRuns: 30 },
    );
  });

  /** A synced catch with its backup, one hour later, and a new phone of the same account. */
  async function createBackedUpCatch() {
    let now = IMPORT_NOW;
    const createAccountPhone = createAccount({ now: () => (now += 1000) });
    const [oldPhone, newPhone] = [await createAccountPhone(), await createAccountPhone()];
    const [record] = createPhotoCatches(1);
    await importWithPhotos(oldPhone, [record]);
    await oldPhone.synchronize();
    const archive = await exportBackup(oldPhone);
    now += 3_600_000;
    return { oldPhone, newPhone, archive, id: record.id };
  }

  it('reverts no later edit when it is restored before the first sync', async () => {
    const { oldPhone, newPhone, archive, id } = await createBackedUpCatch();
    await updateCatch(oldPhone, id, { notes: 'Added later' });
    await oldPhone.synchronize();
    await restoreBackup(newPhone, archive);
    await newPhone.synchronize();
    expect(await listExportCatches(newPhone.database)).toMatchObject([{ notes: 'Added later' }]);
  });

  it('keeps the account’s photo when it lacks that photo', async () => {
    const { oldPhone, newPhone } = await createBackedUpCatch();
    oldPhone.files.contents.clear();
    oldPhone.documents.sharedFiles.length = 0;
    await restoreBackup(newPhone, await exportBackup(oldPhone));
    await newPhone.synchronize();
    expect(await listExportCatches(newPhone.database)).toMatchObject([
      { photoKey: expect.any(String) },
    ]);
  });

  it('brings back a catch that another phone deleted', async () => {
    const { oldPhone, newPhone, archive, id } = await createBackedUpCatch();
    await deleteCatch(oldPhone, id);
    for (const phone of [oldPhone, newPhone]) await phone.synchronize();
    await restoreBackup(newPhone, archive);
    for (const phone of [newPhone, oldPhone]) await phone.synchronize();
    expect(await listExportCatches(oldPhone.database)).toMatchObject([{ id }]);
  });

  it('adds nothing on the phone that made it', async () => {
    const phone = await createAccount()();
    await importWithPhotos(phone, createPhotoCatches(2));
    expect(await restoreBackup(phone, await exportBackup(phone))).toMatchObject({ catchCount: 0 });
  });

  it('restores a catch without the photo that the old phone lacked', async () => {
    const [oldPhone, newPhone] = [await createAccount()(), await createAccount()()];
    await importWithPhotos(oldPhone, createPhotoCatches(1));
    oldPhone.files.contents.clear();
    await restoreBackup(newPhone, await exportBackup(oldPhone));
    expect(await listExportCatches(newPhone.database)).toMatchObject([{ photoKey: null }]);
  });

  it('restores nothing when one photo is damaged', async () => {
    const [oldPhone, newPhone] = [await createAccount()(), await createAccount()()];
    await importWithPhotos(oldPhone, createPhotoCatches(3));
    const archive = await exportBackup(oldPhone);
    archive[archive.indexOf('photo 2')] = 0;
    await restoreBackup(newPhone, archive).catch(() => {});
    expect(await countRecords(newPhone.database)).toMatchObject({ catchCount: 0 });
  });
});
