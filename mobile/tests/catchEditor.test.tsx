import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { countCatches } from '@/database/catchQueries';
import { deleteCatch, updateCatch } from '@/database/catchWrites';
import { createWaypoint } from '@/database/waypoints';
import { DAY_MS } from '@/domain/time/dateTime';
import { deleteCatchAndPhoto } from '@/services/catches';
import { getPhotoPath } from '@/services/catchPhotos';
import { setUnitChoice } from '@/stores/settingsStore';

import { createTestServices, TEST_NOW, type TestServices } from './support/createTestServices';
import {
  createDeferred,
  doublePressButton,
  getWriteContext,
  openLog,
  openNewCatch,
  openStoredCatch,
  readLatestCatch,
  saveCatch,
} from './support/logScreens';
import { openTab, pressButton, restartApp } from './support/renderApp';

const OLD_PHOTO_EXIF = { DateTimeOriginal: '2026:12:28 21:30:00' };
const PHOTO_KEY = '0b9c6f0e-3a52-4d1e-9f6b-7c2d8e4a1b35.jpg';
const JPEG = { uri: 'file:///cache/prepared.jpg', width: 1280, height: 960 };

async function countStoredCatches(services: TestServices) {
  return countCatches((await getWriteContext(services)).database);
}

async function attachGalleryPhoto(services: TestServices, exif = {}) {
  services.imagePicker.pickFromGallery.mockResolvedValue({ uri: 'file:///cache/fish.jpg', exif });
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo' });
}

/** Picks a photo whose preparation lasts until the test settles the result. */
async function startSlowPhoto(services: TestServices) {
  const preparation = createDeferred<typeof JPEG>();
  services.imageProcessor.createJpeg.mockReturnValueOnce(preparation.promise);
  await pressButton('Gallery');
  await waitFor(() => expect(services.imageProcessor.createJpeg).toHaveBeenCalled());
  return preparation;
}

async function openCameraWithoutReturning(services: TestServices) {
  services.imagePicker.takeWithSystemCamera.mockReturnValue(createDeferred<never>().promise);
  await pressButton('Camera');
  await waitFor(() => expect(services.imagePicker.takeWithSystemCamera).toHaveBeenCalled());
}

/** Deletes the catch and its photo file, as sync does, while the editor is open. */
async function deleteCatchDuringEdit(services: TestServices) {
  await pressButton('Edit catch');
  await screen.findByLabelText('Notes');
  const context = { ...(await getWriteContext(services)), files: services.files, ownerId: 'guest' };
  const { id } = await readLatestCatch(services);
  await act(() => deleteCatchAndPhoto(context, id));
}

async function findPhotoUri() {
  return (await screen.findByLabelText('Photo of Mystery fish')).props.source[0].uri;
}

describe('fields', () => {
  test('a change of units while it is open does not reinterpret a typed length', async () => {
    const services = await openNewCatch({ units: 'metric' });
    fireEvent.changeText(screen.getByLabelText(/^Length/), '42');

    await act(async () => setUnitChoice('guest', { preset: 'imperial', overrides: {} }));
    await saveCatch();

    expect((await readLatestCatch(services)).lengthCm).toBe(42);
  });

  test('7.5 lb typed over 2 lb 11.6 oz is saved as 7 lb 8 oz', async () => {
    await openStoredCatch({ weightKg: 1.236 }, { units: 'imperial' });
    await pressButton('Edit catch');

    fireEvent.changeText(await screen.findByLabelText('Weight'), '7.5');
    await saveCatch();

    expect(await screen.findByText('7 lb 8 oz')).toBeOnTheScreen();
  });

  test('a recent species is chosen from its chip, with its other name', async () => {
    const species = { speciesId: 'cyprinus-carpio', speciesText: 'Mirror carp' };
    const services = await openLog([species]);
    await pressButton('Add catch');

    await pressButton('Mirror carp');
    await saveCatch();

    expect(await readLatestCatch(services)).toMatchObject({ ...species, caughtAt: TEST_NOW });
  });

  test('a species that is picked by another name keeps that name', async () => {
    const services = await openLog([]);
    await pressButton('Add catch');
    await pressButton('Choose species');
    fireEvent.changeText(await screen.findByLabelText('Search species'), 'Mirror carp');

    await pressButton(/^Mirror carp/);
    await saveCatch();

    expect(await readLatestCatch(services)).toMatchObject({
      speciesId: 'cyprinus-carpio',
      speciesText: 'Mirror carp',
    });
  });

  test('a released fish is marked on its catch', async () => {
    await openNewCatch();

    fireEvent.press(screen.getByRole('radio', { name: 'Released' }));
    await saveCatch();

    expect(screen.getByText('Released')).toBeOnTheScreen();
  });

  test('a premium user chooses the privacy', async () => {
    await openNewCatch({ login: 'premium' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Approximate' }));
    await saveCatch();

    expect(screen.getByText('Approximate when shared')).toBeOnTheScreen();
  });

  test('a free user’s edit keeps the stored privacy', async () => {
    const services = await openStoredCatch({ privacy: 'exact' });
    await pressButton('Edit catch');

    fireEvent.changeText(await screen.findByLabelText('Bait'), 'Jig');
    await saveCatch();

    expect((await readLatestCatch(services)).privacy).toBe('exact');
  });
});

describe('location', () => {
  test('with location denied a position must be entered', async () => {
    await openNewCatch({ locationPermission: 'denied' });

    await pressButton('Save catch');

    expect(await screen.findByText('Not saved yet. Check the location.')).toBeOnTheScreen();
  });

  test('coordinates without their W, typed near Charleston, are corrected on request', async () => {
    await openNewCatch();
    fireEvent.changeText(await screen.findByDisplayValue('32.7712, -79.8946'), '32 45 79 54');

    await pressButton('Use 32.7500, -79.9000');

    expect(await screen.findByDisplayValue('32.7500, -79.9000')).toBeOnTheScreen();
  });

  test('it is taken from the last catch', async () => {
    await openLog([{ lat: 33.2815, lon: -80.0402 }]);
    await pressButton('Add catch');

    await pressButton('At last catch');

    expect(await screen.findByDisplayValue('33.2815, -80.0402')).toBeOnTheScreen();
  });

  test('it is taken from a waypoint', async () => {
    const services = createTestServices();
    const waypoint = { name: 'Reed bay', note: '', lat: 33.1, lon: -80.2 };
    await createWaypoint(await getWriteContext(services), waypoint);
    await openNewCatch({ services });

    await pressButton('At a waypoint');
    fireEvent.press(await screen.findByRole('radio', { name: 'Reed bay' }));

    expect(await screen.findByDisplayValue('33.1000, -80.2000')).toBeOnTheScreen();
  });
});

describe('photo', () => {
  test('a confirmed gallery time of 11:14 at UTC−8 is stored as 19:14Z', async () => {
    const services = await openNewCatch({ now: Date.parse('2027-01-10T19:20:00Z') });
    await attachGalleryPhoto(services, {
      DateTimeOriginal: '2027:01:10 11:14:00',
      OffsetTimeOriginal: '-08:00',
      GPSLatitude: 37.8,
      GPSLongitude: -122.45,
    });

    await pressButton('Yes, use');
    await saveCatch();

    expect(await readLatestCatch(services)).toMatchObject({
      caughtAt: Date.parse('2027-01-10T19:14:00Z'),
      lat: 37.8,
    });
  });

  test('Save with the photo’s offer unanswered asks for the answer', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services, OLD_PHOTO_EXIF);

    await pressButton('Save catch');

    expect(await screen.findByText('Answer this before you save')).toBeOnTheScreen();
  });

  test('a declined photo time is not used', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services, OLD_PHOTO_EXIF);

    await pressButton('No thanks');
    await saveCatch();

    expect((await readLatestCatch(services)).caughtAt).toBe(TEST_NOW);
  });

  test('a GPS fix that arrives late does not become the spot of an old photo', async () => {
    const services = createTestServices();
    const fix = createDeferred<{ lat: number; lon: number }>();
    services.location.getCurrentPosition.mockReturnValue(fix.promise);
    await openNewCatch({ services });
    await attachGalleryPhoto(services, OLD_PHOTO_EXIF);
    await pressButton('Yes, use');

    await act(async () => fix.resolve({ lat: 32.7712, lon: -79.8946 }));

    expect(screen.getByText('Where was this caught?')).toBeOnTheScreen();
  });

  test('Save waits for a photo that is being prepared', async () => {
    const services = await openNewCatch();
    const preparation = await startSlowPhoto(services);
    await pressButton('Save catch');
    await screen.findByRole('button', { name: 'Preparing photo…', busy: true });

    await act(async () => preparation.resolve(JPEG));

    expect(await findPhotoUri()).toMatch(/\.jpg$/);
  });

  test('a waiting Save stores nothing when the photo cannot be read', async () => {
    const services = await openNewCatch();
    const preparation = await startSlowPhoto(services);
    await pressButton('Save catch');

    await act(async () => preparation.reject(new Error('Not an image.')));

    await screen.findByRole('button', { name: 'Save catch', disabled: false });
    expect(await countStoredCatches(services)).toBe(0);
  });

  test('a waiting Save stores nothing after the form is discarded', async () => {
    const services = await openNewCatch();
    const preparation = await startSlowPhoto(services);
    await pressButton('Save catch');
    await pressButton('Back');
    await pressButton('Discard');
    await screen.findByText('No catches yet');

    await act(async () => preparation.resolve(JPEG));

    expect(await countStoredCatches(services)).toBe(0);
  });

  test('the form and the photo return after the app is ended behind the camera', async () => {
    const services = await openNewCatch();
    fireEvent.changeText(screen.getByLabelText('Bait'), 'Jig');
    await openCameraWithoutReturning(services);
    services.imagePicker.getPendingImage.mockResolvedValueOnce({ uri: JPEG.uri, exif: {} });

    await restartApp(services);
    await screen.findByRole('button', { name: 'Remove photo' });
    await saveCatch();

    expect(await readLatestCatch(services)).toMatchObject({
      speciesText: 'Mystery fish',
      bait: 'Jig',
      photoKey: expect.any(String),
    });
  });

  test('a form that returns after the app is ended keeps a change that sync made', async () => {
    const services = await openStoredCatch({ privacy: 'exact' });
    await pressButton('Edit catch');
    fireEvent.changeText(await screen.findByLabelText('Bait'), 'Jig');
    await openCameraWithoutReturning(services);
    const { id } = await readLatestCatch(services);
    await act(async () => updateCatch(await getWriteContext(services), id, { privacy: 'hidden' }));

    await restartApp(services);
    await saveCatch();

    expect(await readLatestCatch(services)).toMatchObject({ bait: 'Jig', privacy: 'hidden' });
  });

  test('changing only the bait keeps the photo after a restart', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services);
    await saveCatch();
    const photoUri = await findPhotoUri();

    await pressButton('Edit catch');
    fireEvent.changeText(await screen.findByLabelText('Bait'), 'Jig');
    await saveCatch();
    await restartApp(services);

    await openTab('Log');
    await pressButton(/^Mystery fish,.*Jig/);
    expect(await findPhotoUri()).toBe(photoUri);
  });

  test('the photo shows after the app’s base directory changes', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services);
    await saveCatch();

    services.files.getUri = (path) => `file:///new-container/${path}`;
    await restartApp(services);

    await openTab('Log');
    await pressButton(/^Mystery fish,/);
    expect(await findPhotoUri()).toMatch(/^file:\/\/\/new-container\/guest\/photos\//);
  });

  test('an unsent photo uploads after the app’s base directory changes', async () => {
    const services = await openNewCatch({ login: 'free', isOnline: false });
    await attachGalleryPhoto(services);
    await saveCatch();

    services.files.getUri = (path) => `file:///new-container/${path}`;
    await restartApp(services);
    act(() => services.network.setOnline(true));

    await waitFor(() =>
      expect(services.api.requestLog).toContainEqual(expect.stringMatching(/^PUT \/media\//)),
    );
  });
});

describe('saving and leaving', () => {
  test('a double tap on Save stores one catch', async () => {
    const services = await openNewCatch();

    await doublePressButton('Save catch');

    await screen.findByRole('button', { name: 'Edit catch' });
    expect(await countStoredCatches(services)).toBe(1);
  });

  test('a failed save keeps the entries for a second attempt', async () => {
    const services = await openNewCatch();
    await attachGalleryPhoto(services);
    jest.spyOn(services.files, 'importFile').mockRejectedValueOnce(new Error('Disk full.'));
    await pressButton('Save catch');
    await screen.findByText('Not saved');

    await saveCatch();

    expect(await findPhotoUri()).toMatch(/\.jpg$/);
  });

  test('an edit of a catch that is deleted meanwhile is saved as a new catch', async () => {
    const services = await openStoredCatch({ lengthCm: 42 });
    await pressButton('Edit catch');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'By the reeds');
    const { id } = await readLatestCatch(services);
    await act(async () => deleteCatch(await getWriteContext(services), id));

    await pressButton('Save as a new catch');

    await screen.findByRole('button', { name: 'Edit catch' });
    expect(await readLatestCatch(services)).toMatchObject({ lengthCm: 42, notes: 'By the reeds' });
  });

  test('a catch that is deleted during an edit is saved again with its photo', async () => {
    const photoBytes = new Uint8Array([1, 2, 3]);
    const services = createTestServices();
    await services.files.writeBytes(getPhotoPath('guest', PHOTO_KEY), photoBytes);
    await openStoredCatch({ photoKey: PHOTO_KEY }, { services });
    await deleteCatchDuringEdit(services);

    await pressButton('Save as a new catch');

    await screen.findByRole('button', { name: 'Edit catch' });
    const { photoKey } = await readLatestCatch(services);
    expect(await services.files.readBytes(getPhotoPath('guest', photoKey!))).toEqual(photoBytes);
  });

  test('the editor of a deleted catch says so if its photo never reached this phone', async () => {
    const services = await openStoredCatch({ photoKey: PHOTO_KEY });

    await deleteCatchDuringEdit(services);

    expect(await screen.findByText(/^Its photo is gone\./)).toBeOnTheScreen();
  });

  test('moving an old catch far away asks before its weather is replaced', async () => {
    await openStoredCatch({ caughtAt: TEST_NOW - 20 * DAY_MS });
    await screen.findByText('1014 mb');
    await pressButton('Edit catch');
    fireEvent.changeText(await screen.findByLabelText('Coordinates'), '33.5, -80.5');

    await pressButton('Save catch');

    expect(await screen.findByText('Replace the recorded weather?')).toBeOnTheScreen();
  });

  test('leaving with changes asks first', async () => {
    await openNewCatch();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a GPS fix alone is not an unsaved change', async () => {
    await openLog([]);
    await pressButton('Add catch');
    await screen.findByDisplayValue('32.7712, -79.8946');

    await pressButton('Back');

    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });
});
