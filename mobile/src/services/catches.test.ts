import { resolveTypedSpecies } from '@/domain/catch/catchNames';
import type { Photo } from '@/domain/photo/photo';

import { createCatchFields } from '../../tests/support/catchFields';
import { createTestServices } from '../../tests/support/createTestServices';
import { countCatches, getCatch } from '../database/catchQueries';
import { updateCatch } from '../database/catchWrites';
import { getOwnerDatabase } from '../database/database';
import { deleteOwnerData } from './accounts/ownerData';
import { deleteCatchAndPhoto, saveCatch } from './catches';
import { createThumbnail, getPhotoPath } from './catchPhotos';

const PHOTO: Photo = {
  uri: 'file:///cache/photo.jpg',
  width: 1280,
  height: 960,
  source: 'camera',
  position: null,
  captureTime: null,
};

async function arrangeCatchWithPhoto(ownerId = 'guest', services = createTestServices()) {
  const database = await getOwnerDatabase(services.openDatabase, ownerId);
  const context = { ...services, database, ownerId };
  const id = await saveCatch(context, { fields: createCatchFields(), newPhoto: PHOTO }, null);
  const original = (await getCatch(database, id))!;
  await createThumbnail(services, ownerId, original.photoKey!);
  return {
    services,
    context,
    original,
    readCatch: async () => (await getCatch(database, id))!,
    listPaths: () => [...services.files.contents.keys()],
  };
}

test('a replaced photo gets a new key and the old files are deleted', async () => {
  const { context, original, readCatch, listPaths } = await arrangeCatchWithPhoto();
  await saveCatch(context, { fields: createCatchFields(), newPhoto: PHOTO }, original);
  const { photoKey } = await readCatch();
  expect(photoKey).not.toBe(original.photoKey);
  expect(listPaths()).toEqual([getPhotoPath('guest', photoKey!)]);
});

test('deleting a catch deletes its photo and thumbnail', async () => {
  const { context, original, listPaths } = await arrangeCatchWithPhoto();
  await deleteCatchAndPhoto(context, original.id);
  expect(listPaths()).toEqual([]);
});

test('a failed save leaves no photo file behind', async () => {
  const { context, original, listPaths } = await arrangeCatchWithPhoto();
  await deleteCatchAndPhoto(context, original.id);
  const saving = saveCatch(context, { fields: original, newPhoto: PHOTO }, original);
  await expect(saving).rejects.toThrow('catch_deleted');
  expect(listPaths()).toEqual([]);
});

test('saving without a change does not advance updatedAt', async () => {
  const { context, original, readCatch } = await arrangeCatchWithPhoto();
  await saveCatch(context, { fields: original, newPhoto: null }, original);
  expect(await readCatch()).toEqual(original);
});

test('saving keeps a field that changed while the editor was open', async () => {
  const { context, original, readCatch } = await arrangeCatchWithPhoto();
  await updateCatch(context, original.id, { notes: 'From another phone' });
  await saveCatch(context, { fields: { ...original, bait: 'Jig' }, newPhoto: null }, original);
  expect(await readCatch()).toMatchObject({ bait: 'Jig', notes: 'From another phone' });
});

test('deleting an owner’s data leaves other owners’ rows and files', async () => {
  const guest = await arrangeCatchWithPhoto();
  const guestPaths = guest.listPaths();
  const account = await arrangeCatchWithPhoto('user-1', guest.services);
  await deleteOwnerData(guest.services, 'user-1');
  expect(await countCatches(account.context.database)).toBe(0);
  expect(await countCatches(guest.context.database)).toBe(1);
  expect(guest.listPaths()).toEqual(guestPaths);
});

test('a typed common name resolves to the library species', () => {
  expect(resolveTypedSpecies('red DRUM').speciesId).toBe('sciaenops-ocellatus');
});
