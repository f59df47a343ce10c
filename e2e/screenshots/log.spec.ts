import { expect, type Page, test } from '@playwright/test';

import { getButton, getDatasetPhoto, getText, openApp, openTab, pickPhoto } from '../support/app';
import { chooseSpecies, openNewCatch, saveCatch } from '../support/catchEditor';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';
import { getServices } from '../support/services';

const RED_DRUM_PHOTO = 'sciaenops-ocellatus/135abeb8d2.webp';
const UPRIGHT_PHOTO = 'micropterus-nigricans/12c6577e50.webp';

function scrollToCenter(page: Page, label: string) {
  return page.getByLabel(label).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('list and detail', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await openTab(page, 'Log');
  await expect(getText(page, 'No catches yet')).toBeVisible();
  await saveScreenshot(page, 'log-empty');

  await loadSampleCatches(page);
  await expect(getText(page, '48 catches')).toBeVisible();
  await saveScreenshot(page, 'log-list');

  await page.getByRole('searchbox').fill('shrimp');
  await saveScreenshot(page, 'log-search');
  await page.getByRole('searchbox').fill('marlin');
  await saveScreenshot(page, 'log-no-results');
  await getButton(page, 'Show all catches').click();

  await getButton(page, /^Red drum, Yesterday/).click();
  await saveScreenshot(page, 'log-detail-illustration');
  await getButton(page, 'Edit catch').click();
  await page.getByLabel('Coordinates').fill('33.5, -80.5');
  await getButton(page, /^Date: /).click();
  await page.getByLabel('Date picker').fill('2019-11-11');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save catch').click();
  await expect(getText(page, 'Replace the recorded weather?')).toBeVisible();
  await saveScreenshot(page, 'log-editor-weather-question');
  await getButton(page, 'Save anyway').click();
  await getButton(page, 'Delete catch').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'log-detail-end');
  await getButton(page, 'Delete catch').click();
  await saveScreenshot(page, 'log-detail-delete');
});

test('same again', async ({ page, context }) => {
  await openApp(page, { units: 'imperial' });
  await loadSampleCatches(page);
  await openTab(page, 'Log');
  await getButton(page, 'Same again').click();
  await expect(getText(page, /^Now · Near/)).toBeVisible();
  await saveScreenshot(page, 'log-same-again');

  await getButton(page, 'Shorter by 1 in').click();
  await page.getByRole('radio', { name: 'Released' }).click();
  await saveScreenshot(page, 'log-same-again-length');
  await getButton(page, 'Save catch').click();
  for (const buttonName of ['Shorter by 1 in', 'Longer by 0.25 in']) {
    await getButton(page, 'Same again').click();
    await getButton(page, buttonName).click();
    await getButton(page, 'Save catch').click();
  }
  await expect(getText(page, '51 catches')).toBeVisible();
  await saveScreenshot(page, 'log-same-again-undo');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, 'Same again').click();
  await expect(getButton(page, 'Choose the spot')).toBeVisible();
  await saveScreenshot(page, 'log-same-again-denied');
});

/** Makes each query of the log's pages fail, or never return, on its way to SQLite's worker. */
async function interceptLogQueries(page: Page, outcome: 'fail' | 'stall') {
  await page.evaluate((shouldFail) => {
    const postMessage: (message: unknown) => void = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message: { data?: { source?: string } }) {
      const isLogQuery = message.data?.source?.includes(' offset ');
      if (isLogQuery && shouldFail) throw new Error('Disk I/O error.');
      if (!isLogQuery) postMessage.call(this, message);
    };
  }, outcome === 'fail');
}

test('a log that is slow or fails to open', async ({ page }) => {
  await openApp(page);
  await interceptLogQueries(page, 'fail');
  await openTab(page, 'Log');
  await expect(getText(page, 'Your log didn’t open')).toBeVisible();
  await saveScreenshot(page, 'log-read-error');

  await interceptLogQueries(page, 'stall');
  await getButton(page, 'Try again').click();
  await expect(page.getByLabel('Loading your log')).toBeVisible();
  await saveScreenshot(page, 'log-loading');
});

test('a catch with a photo', async ({ page, context }) => {
  const photoPath = getDatasetPhoto(RED_DRUM_PHOTO);
  await openApp(page, { units: 'metric', login: 'premium' });
  await loadSampleCatches(page);
  await openNewCatch(page);
  await saveScreenshot(page, 'log-editor-recent');
  await getButton(page, 'At a waypoint').click();
  await saveScreenshot(page, 'log-editor-waypoints');
  await page.getByRole('radio', { name: 'Oyster bar' }).click();
  await pickPhoto(page, 'Gallery', photoPath);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await chooseSpecies(page, 'Red drum');
  await page.getByRole('radio', { name: 'Released' }).click();
  await page.getByLabel('Length').fill('78');
  await page.getByLabel('Weight').fill('4,9');
  await saveScreenshot(page, 'log-editor-photo');

  await getButton(page, 'Shrimp').click();
  await page.getByLabel('Notes').fill('Tailing by the oyster bar as the tide dropped.');
  await page.getByRole('radio', { name: 'Approximate' }).click();
  await scrollToCenter(page, 'Notes');
  await saveScreenshot(page, 'log-editor-premium-privacy');

  await saveCatch(page);
  await expect(getText(page, 'Air')).toBeVisible();
  await saveScreenshot(page, 'log-detail');
  await getButton(page, 'View photo').click();
  await saveScreenshot(page, 'log-detail-photo');
  await getButton(page, 'Close photo').click();
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'log-list-premium');

  await openNewCatch(page);
  await pickPhoto(page, 'Gallery', photoPath);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Choose species').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Spotted puppy drum from the creek');
  await getButton(page, /^Use “/).click();
  await context.setOffline(true);
  await saveCatch(page);
  await saveScreenshot(page, 'log-detail-pending');
  await getButton(page, 'Back').click();
  await expect(getText(page, /not synced/)).toBeVisible();
  await saveScreenshot(page, 'log-list-offline');
});

test('editor states', async ({ page }) => {
  await openApp(page, { units: 'imperial' });
  await openNewCatch(page);
  await saveScreenshot(page, 'log-editor-empty');

  await page.getByLabel('Length').fill('600');
  await page.getByLabel('Weight').fill('1,000');
  await getButton(page, 'Save catch').click();
  await saveScreenshot(page, 'log-editor-errors');
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'log-editor-discard');
  await getButton(page, 'Keep editing').click();

  await page.getByLabel('Length').fill('18.5');
  await page.getByLabel('Weight').fill('7.5');
  await page
    .getByLabel('Bait', { exact: true })
    .fill('Chartreuse paddle tail on a quarter ounce jig');
  await getButton(page, 'Choose species').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Bream');
  await saveScreenshot(page, 'log-editor-species');
  await getButton(page, /^Use “/).click();

  await page.getByLabel('Coordinates').fill('-33.8523, 151.2108');
  await getButton(page, /^Date: /).click();
  await page.getByLabel('Date picker').fill('2019-11-11');
  await saveScreenshot(page, 'log-editor-date');
  await getButton(page, 'Done').click();
  await scrollToCenter(page, 'Notes');
  await saveScreenshot(page, 'log-editor-locked-privacy');

  await saveCatch(page);
  await expect(getText(page, 'Unavailable')).toBeVisible();
  await saveScreenshot(page, 'log-detail-unavailable');
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'log-list-imperial');
});

test('permissions denied', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, { units: 'metric' });
  await openTab(page, 'Log');
  await getButton(page, 'Add catch').click();
  await getButton(page, 'Camera').click();
  await expect(getText(page, 'The camera is off for Creel')).toBeVisible();
  await saveScreenshot(page, 'log-editor-camera-denied');

  await chooseSpecies(page, 'Red drum');
  await getButton(page, 'Save catch').click();
  await saveScreenshot(page, 'log-editor-location-denied');
});

test('a catch that the server refuses', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await openApp(page, { units: 'metric', login: 'free' });
  await openNewCatch(page);
  await chooseSpecies(page, 'Red drum');
  await saveCatch(page);
  await expect(getText(page, 'Not synced')).toBeVisible();
  await saveScreenshot(page, 'log-detail-not-synced');
  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'log-list-not-synced');
});

test('an old upright photo without a position, and a failed save', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  const services = await getServices(page);
  await services.evaluate(({ imagePicker, files }) => {
    const { pickFromGallery } = imagePicker;
    const exif = { DateTimeOriginal: '2024:05:11 07:12:00' };
    imagePicker.pickFromGallery = async () => ({ ...(await pickFromGallery())!, exif });
    const { importFile } = files;
    files.importFile = () => {
      files.importFile = importFile;
      return Promise.reject(new Error('No space left on device.'));
    };
  });
  await openNewCatch(page);
  await chooseSpecies(page, 'Red drum');
  await pickPhoto(page, 'Gallery', getDatasetPhoto(UPRIGHT_PHOTO));
  await getButton(page, 'Yes, use').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'log-editor-photo-details');
  await getButton(page, 'Save catch').click();
  await saveScreenshot(page, 'log-editor-photo-unanswered');

  await getButton(page, 'Yes, use').click();
  await saveScreenshot(page, 'log-editor-photo-spot');
  await page.getByLabel('Coordinates').fill('32 46.272 79 53.676');
  await scrollToCenter(page, 'Keep as typed');
  await saveScreenshot(page, 'log-editor-hemisphere');

  await page.getByLabel('Coordinates').fill('32 46.272 79 53.676 W');
  await getButton(page, 'Save catch').click();
  await expect(getText(page, 'Not saved')).toBeVisible();
  await saveScreenshot(page, 'log-editor-save-failed');
  await saveCatch(page);
  await saveScreenshot(page, 'log-detail-upright');
});

test('a catch from another phone, of an unknown species and then deleted', async ({
  page,
  browser,
}) => {
  await page.route('**/sync', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('sciaenops-ocellatus', 'sciaenops-novus');
    await route.fulfill({ response, body });
  });
  const login = await openApp(page, { login: 'free' });
  const otherPhone = await browser.newPage();
  await openApp(otherPhone, { login });
  await openNewCatch(otherPhone);
  await chooseSpecies(otherPhone, 'Red drum');
  await saveCatch(otherPhone);

  await openTab(page, 'Log');
  await getButton(page, /^Unidentified fish,/).click();
  await page.getByRole('heading', { name: 'Unidentified fish' }).click();
  await expect(getText(page, 'This species is new to Creel')).toBeVisible();
  await saveScreenshot(page, 'species-unknown');
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit catch').click();
  await getButton(otherPhone, 'Delete catch').click();
  await getButton(otherPhone, 'Delete').click();
  await expect(getButton(page, 'Save as a new catch')).toBeVisible();
  await saveScreenshot(page, 'log-editor-deleted');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'This catch was deleted')).toBeVisible();
  await saveScreenshot(page, 'log-detail-deleted');
  await otherPhone.close();
});
