import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getOwnerDatabase } from '@/database/database';
import { listExportCatches } from '@/database/exports';
import { listWaypoints } from '@/database/waypoints';
import { preparePhotos } from '@/services/transfer/preparePhotos';

import { addSampleCatches } from '../dev/sampleCatches/addSampleCatches';
import { createTestServices, type TestServices } from './support/createTestServices';
import { createCatchCsvText } from './support/importFiles';
import { openTab, pressButton, renderApp } from './support/renderApp';

const OPEN_CSV = 'Date,Species,Length,Lake\n3/4/2023,Bass,16,Reed bay\nsoon,Walleye,20,Reed bay';
const GPX = '<gpx><wpt lat="32.77" lon="-79.89"><name>Jetty</name></wpt></gpx>';
const PHOTO_TAGS = { DateTimeOriginal: '2022:12:28 21:30:00' };

function getDatabase(services: TestServices) {
  return getOwnerDatabase(services.openDatabase, 'guest');
}

async function listCatches(services: TestServices) {
  return listExportCatches(await getDatabase(services));
}

/** Keeps every read and write waiting until the returned function is called. */
async function holdDatabase(services: TestServices): Promise<() => void> {
  const database = await getDatabase(services);
  return new Promise((resolve) => {
    void database.read(() => new Promise<void>((release) => resolve(release)));
  });
}

async function openImport() {
  const services = await renderApp({ isOnline: false });
  await openTab('Log');
  await pressButton('Import a log');
  return services;
}

async function chooseFile(name: string, content: string) {
  const services = await openImport();
  services.documents.setNextDocument(name, content);
  await pressButton('Choose a file');
  return services;
}

async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function enterSpot() {
  fireEvent.changeText(await screen.findByLabelText('Coordinates'), '32.7712, -79.8946');
  await pressButton(/^Use for/);
}

async function answerOpenCsv() {
  const services = await chooseFile('log.csv', OPEN_CSV);
  await pressRadio('Month');
  await pressRadio('Inches');
  await pressButton('Continue');
  return services;
}

describe('importing a file', () => {
  it('does not continue while a question is open', async () => {
    await chooseFile('log.csv', OPEN_CSV);
    await pressRadio('Month');
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('stores a row with the angler’s answers, offline and as a guest', async () => {
    const services = await answerOpenCsv();
    await pressRadio('Striped bass');
    await pressButton(/^Reed bay/);
    await enterSpot();
    await pressButton('Import 1 catch');
    await screen.findByText('1 catch added');
    expect(await listCatches(services)).toMatchObject([
      {
        speciesId: 'morone-saxatilis',
        lengthCm: 40.64,
        caughtAt: Date.parse('2023-03-04T17:00:00Z'),
        lat: 32.7712,
      },
    ]);
  });

  it('lists a row that cannot be read with its cause', async () => {
    await answerOpenCsv();
    expect(await screen.findByText(/^“soon” isn’t a date/)).toBeOnTheScreen();
  });

  it('keeps the answers after going back to the columns', async () => {
    await answerOpenCsv();
    await screen.findByText('Spots');
    await pressButton('Back');
    expect(await screen.findByRole('radio', { name: 'Month' })).toBeChecked();
  });

  it('imports once after a double tap', async () => {
    const services = await chooseFile('marks.gpx', GPX);
    const button = await screen.findByRole('button', { name: 'Import 1 waypoint' });
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await screen.findByText('1 waypoint added');
    expect(await listWaypoints(await getDatabase(services))).toHaveLength(1);
  });

  it('adds nothing after Cancel', async () => {
    const services = await chooseFile('log.csv', createCatchCsvText(3));
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Import 3 catches' });
    const releaseDatabase = await holdDatabase(services);
    await pressButton('Import 3 catches');
    await pressButton('Cancel');
    releaseDatabase();
    await screen.findByRole('button', { name: 'Import 3 catches' });
    expect(await listCatches(services)).toEqual([]);
  });

  it('says that a repeated file is already in the log', async () => {
    await chooseFile('marks.gpx', GPX);
    await pressButton('Import 1 waypoint');
    await pressButton('Import more');
    await pressButton('Choose a file');
    expect(await screen.findByText('Already in your log')).toBeOnTheScreen();
  });

  it('can be undone later, from the list of imports', async () => {
    const services = await chooseFile('marks.gpx', GPX);
    await pressButton('Import 1 waypoint');
    await pressButton('Import more');
    await pressButton('Undo');
    await pressButton('Undo import');
    await screen.findByText('Import undone');
    expect(await listWaypoints(await getDatabase(services))).toEqual([]);
  });

  it('says how to save a plotter’s own format', async () => {
    await chooseFile('marks.usr', 'binary');
    expect(await screen.findByText(/Save your waypoints as GPX/)).toBeOnTheScreen();
  });
});

describe('importing photos', () => {
  async function choosePhotos() {
    const services = await openImport();
    const images = ['a', 'b'].map((name) => ({
      uri: `file:///cache/${name}.jpg`,
      exif: PHOTO_TAGS,
    }));
    services.imagePicker.pickManyFromGallery.mockResolvedValue(images);
    await pressButton('Choose photos');
    return services;
  }

  async function placePhotos() {
    await pressButton('No spot (2)');
    await pressButton('Spot');
    await enterSpot();
  }

  it('assumes no spot for photos without a position', async () => {
    await choosePhotos();
    expect(await screen.findByRole('button', { name: 'Import 0 of 2' })).toBeDisabled();
  });

  it('gives all selected photos one spot, and each its own time', async () => {
    const services = await choosePhotos();
    await placePhotos();
    await pressButton('Import 2 catches');
    await screen.findByText('2 catches added');
    const expected = {
      lat: 32.7712,
      caughtAt: Date.parse('2022-12-29T02:30:00Z'),
      photoKey: expect.any(String),
    };
    expect(await listCatches(services)).toMatchObject([expected, expected]);
  });

  it('keeps the review and shows the cause when the storage is full', async () => {
    const services = await choosePhotos();
    await placePhotos();
    services.files.importFile = () => Promise.reject(new Error('No space left on device'));
    await pressButton('Import 2 catches');
    expect(await screen.findByText(/free space/)).toBeOnTheScreen();
  });

  it('asks before leaving a review with changes', async () => {
    await choosePhotos();
    await placePhotos();
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('cancelling the preparation of photos', () => {
  it('deletes the originals that were not reached', async () => {
    const services = createTestServices();
    const images = ['a', 'b', 'c'].map((name) => ({ uri: name, exif: {} }));
    const cancel = () => Promise.reject(new Error('cancelled'));
    await preparePhotos(services, await getDatabase(services), images, cancel).catch(() => {});
    expect(services.imageProcessor.deleteOriginal.mock.calls).toEqual([['a'], ['b'], ['c']]);
  });
});

describe('exporting', () => {
  async function openExport(services = createTestServices({ isOnline: false })) {
    await renderApp({ services });
    await pressButton('Profile');
    await pressButton(/^Export/);
  }

  it('says that there is nothing to export from an empty log', async () => {
    await openExport();
    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });

  it('shares the catches as a dated CSV file', async () => {
    const services = createTestServices({ isOnline: false });
    await addSampleCatches(services, 'guest');
    await openExport(services);
    await pressButton('Export catches');
    await waitFor(() =>
      expect(services.documents.sharedFiles).toMatchObject([
        { name: expect.stringMatching(/^creel-catches-2027-05-1\d\.csv$/) },
      ]),
    );
  });
});
