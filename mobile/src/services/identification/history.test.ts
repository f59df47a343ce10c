import AsyncStorage from '@react-native-async-storage/async-storage';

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

describe('an attempt stored in format 1', () => {
  const ATTEMPT = {
    idempotencyKey: '0b9f6c1e-5f0a-4c55-9d0e-2f6f3f1d7a11',
    directoryPath: 'owner/identification/0b9f6c1e-5f0a-4c55-9d0e-2f6f3f1d7a11',
    photo: PHOTO,
    catchId: 'catch-1',
  };

  beforeEach(async () => {
    await AsyncStorage.setItem('creel.owner.identificationAttempt.v1', JSON.stringify(ATTEMPT));
    await context.files.importFile('file:///cache/a.jpg', `${ATTEMPT.directoryPath}/photo.jpg`);
    await context.files.importFile('file:///cache/a.jpg', `${ATTEMPT.directoryPath}/crop.jpg`);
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
