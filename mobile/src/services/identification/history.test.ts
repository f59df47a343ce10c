import AsyncStorage from '@react-native-async-storage/async-storage';

import releasedData from '../../../tests/fixtures/identificationAttemptV1.json';
import { createTestServices } from '../../../tests/support/createTestServices';
import {
  addRecord,
  getCropPath,
  linkCatch,
  loadHistory,
  MAX_RECORD_COUNT,
  removeRecord,
  saveResult,
} from './history';

const CROP = { originX: 0, originY: 0, width: 960, height: 960 };
const PHOTO = { width: 1280, height: 960, source: 'gallery', position: null, captureTime: null };
const DONE_RESULT = { status: 'done', matches: [{ speciesId: 'esox-lucius', confidence: 0.9 }] };
const FAILED_RESULT = { status: 'failed', matches: [] };

let context;

beforeEach(async () => {
  await AsyncStorage.clear();
  context = { ...createTestServices(), ownerId: 'owner' };
});

async function addPhoto(name: string, result?: object): Promise<string> {
  const photo = { ...PHOTO, uri: `file:///cache/${name}.jpg` };
  const photoDigest = await context.files.computeDigest(photo.uri);
  const id = await addRecord(context, { photo, photoDigest, crop: CROP });
  if (result) await saveResult(context, { id, result });
  return id;
}

async function listIds(): Promise<string[]> {
  return (await loadHistory(context)).map((record) => record.id);
}

test('records are listed newest first', async () => {
  const firstId = await addPhoto('a', DONE_RESULT);
  const secondId = await addPhoto('b');

  expect(await listIds()).toEqual([secondId, firstId]);
});

test('a photo with matches keeps its record when it is submitted again', async () => {
  const id = await addPhoto('a', DONE_RESULT);

  expect(await addPhoto('a')).toBe(id);
});

test('a photo whose record was removed is sent with its earlier key', async () => {
  await addPhoto('a', DONE_RESULT);
  const [{ id, idempotencyKey }] = await loadHistory(context);
  await removeRecord(context, id);

  await addPhoto('a');

  expect(await loadHistory(context)).toMatchObject([{ idempotencyKey }]);
});

test('a photo that is submitted again stays linked to its catch', async () => {
  await addPhoto('a');
  const [{ photoDigest }] = await loadHistory(context);
  await linkCatch(context, { photoDigest, catchId: 'catch-1' });

  await addPhoto('a');

  expect(await loadHistory(context)).toMatchObject([{ catchId: 'catch-1' }]);
});

test('the next photo replaces a failed one', async () => {
  await addPhoto('a', FAILED_RESULT);

  const id = await addPhoto('b');

  expect(await listIds()).toEqual([id]);
});

test('only the newest records keep their two files', async () => {
  for (let index = 0; index < MAX_RECORD_COUNT + 3; index += 1) await addPhoto(`${index}`);

  expect(context.files.contents.size).toBe(2 * MAX_RECORD_COUNT);
});

test('another account has its own history', async () => {
  await addPhoto('a');

  expect(await loadHistory({ ...context, ownerId: 'other' })).toEqual([]);
});

// `releasedData` holds the storage keys and files that `createAttempt` of the first release wrote.
describe('an attempt stored in format 1', () => {
  const ATTEMPT = JSON.parse(releasedData.storage['creel.owner.identificationAttempt.v1']);

  beforeEach(async () => {
    for (const [key, value] of Object.entries(releasedData.storage))
      await AsyncStorage.setItem(key, value);
    for (const [path, content] of Object.entries(releasedData.files))
      await context.files.writeBytes(path, new TextEncoder().encode(content));
  });

  test('becomes a record without a result', async () => {
    expect(await loadHistory(context)).toMatchObject([{ ...ATTEMPT, result: null }]);
  });

  test('keeps its crop', async () => {
    const [record] = await loadHistory(context);

    expect(context.files.hasFile(getCropPath(record))).toBe(true);
  });

  test('keeps its key when its photo is picked again', async () => {
    await addPhoto('a');

    expect(await loadHistory(context)).toMatchObject([{ idempotencyKey: ATTEMPT.idempotencyKey }]);
  });
});
