import { expect, type Page, test } from '@playwright/test';

import { getButton, getDatasetPhoto, getText, openApp } from '../support/app';
import { loadSampleCatches } from '../support/sampleCatches';
import { saveScreenshot } from '../support/screenshot';
import { createFile, enterSpot, exportFile, openFromProfile, pickFiles } from '../support/transfer';

const LOG_CSV = `Six seasons on the lake

Date,Time,Fish,Length,Weight (lb),Lure,Lake,Water temp,Count,Notes
3/4/2021,6:42 AM,Largemouth bass,18.5,3.4,Spinnerbait,Lake Fork,61,1,Under the bridge
3/4/2021,7:15 AM,Bluegill,8,0.5,Nightcrawler,Lake Fork,61,4,
5/6/2021,8:05 PM,Channel catfish,24,6.2,Cut bait,Sabine River,70,1,
5/6/2021,,Crappie,11,,Jig,Sabine River,70,1,
6/7/2022,dusk,Bass,about 15,,Frog,Lake Fork,78,1,
last June,5:30 AM,Bluegill,7,,Cricket,Lake Fork,80,1,
7/8/2022,6:00 AM,Bass,17,2.6,Crankbait,Grandad’s pond,82,1,`;
const WAYPOINT_NAMES = [
  'North jetty',
  'Oyster bar',
  'Reed bay',
  'The wreck',
  'Shrimp hole',
  'Marker 12',
  'Old dock',
  'Crab bank',
];
const MARKS_GPX = `<gpx>
${WAYPOINT_NAMES.map((name, index) => `<wpt lat="32.7${index}12" lon="-79.8${index}46"><name>${name}</name><desc>${8 + index} ft at low water</desc></wpt>`).join('\n')}
<wpt lat="" lon=""><name>Unset</name></wpt>
<trk/>
</gpx>`;
const PHOTO_PATHS = [
  'micropterus-nigricans/a5116be2a8.webp',
  'micropterus-nigricans/0652bef5b3.webp',
  'sciaenops-ocellatus/135abeb8d2.webp',
  'esox-lucius/01553ad737.webp',
];

async function saveState(page: Page, expectedText: string | RegExp, state: string) {
  await expect(getText(page, expectedText).first()).toBeVisible();
  await saveScreenshot(page, state);
}

async function scrollTo(page: Page, text: string) {
  await getText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function selectRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

/** Keeps the next read of a picked file pending, so that its progress stays on screen. */
async function holdFileReads(page: Page) {
  await page.evaluate(() => {
    Response.prototype.arrayBuffer = () => new Promise(() => {});
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
}

test('importing catches', async ({ page }) => {
  await openApp(page, { units: 'imperial' });
  await openFromProfile(page, 'Import');
  await saveState(page, 'From a file', 'import');

  await pickFiles(page, 'Choose a file', createFile('Fishing log 2021-2026.csv', LOG_CSV));
  await saveState(page, '2 to answer', 'import-questions');
  await selectRadio(page, 'Month');
  await selectRadio(page, 'Inches');
  await scrollTo(page, 'Preview');
  await saveState(page, 'Largemouth bass', 'import-preview');
  await scrollTo(page, 'Place name');
  await saveState(page, 'How it is read', 'import-columns');
  await getButton(page, 'Bait: Lure').click();
  await saveState(page, 'Column for bait', 'import-column-picker');
  await selectRadio(page, 'Lure');

  await getButton(page, 'Continue').click();
  await saveState(page, '3 to choose', 'import-review-open');
  await getButton(page, /^Lake Fork/).click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('32.8066, -95.5386');
  await saveState(page, 'Choose spot', 'import-spot');
  await getButton(page, /^Use for/).click();
  await getButton(page, 'One spot for the rest').click();
  await enterSpot(page, '32.62, -95.48');
  await selectRadio(page, 'Largemouth bass');
  await scrollTo(page, 'Which fish is it?');
  await saveState(page, 'Which fish is it?', 'import-review-species');
  await scrollTo(page, 'Worth a look');
  await saveState(page, 'Worth a look', 'import-review-problems');

  await getButton(page, 'Import 6 catches').click();
  await saveState(page, '6 catches added', 'import-done');
  await getButton(page, 'Undo').click();
  await saveState(page, 'Undo this import?', 'import-undo');
});

test('importing waypoints', async ({ page }) => {
  await openApp(page);
  await openFromProfile(page, 'Import');
  await pickFiles(page, 'Choose a file', createFile('Waypoints.usr', 'binary'));
  await saveState(page, 'This file can’t be imported', 'import-refused');

  const marks = createFile('Harbor marks.gpx', MARKS_GPX);
  await pickFiles(page, 'Choose another file', marks);
  await saveState(page, 'Only the waypoints are imported', 'import-waypoints');
  await getButton(page, 'Import 8 waypoints').click();
  await getButton(page, 'Import more').click();
  await scrollTo(page, 'Earlier imports');
  await saveState(page, 'Earlier imports', 'import-earlier');

  await pickFiles(page, 'Choose a file', marks);
  await saveState(page, 'Already in your log', 'import-repeated');
  await getButton(page, 'Close').click();

  await holdFileReads(page);
  await pickFiles(page, 'Choose a file', marks);
  await saveState(page, 'Reading your file', 'import-reading');
});

test('importing photos, and a backup of them', async ({ page, browser }) => {
  const photoPaths = PHOTO_PATHS.map(getDatasetPhoto);
  await openApp(page);
  await loadSampleCatches(page);
  await openFromProfile(page, 'Import');
  await pickFiles(page, 'Choose photos', photoPaths);
  await saveState(page, 'Import 0 of 4', 'import-photos');

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await getButton(page, 'Spot').click();
  await enterSpot(page, '32.7712, -79.8946');
  await getButton(page, 'Species').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('largemouth');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Largemouth bass/ })
    .first()
    .click();
  await saveState(page, '2 photos selected', 'import-photos-selected');
  await getButton(page, 'Date').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await getButton(page, 'Import 2 of 4').click();
  await getButton(page, 'Open your log').click();

  await openFromProfile(page, 'Export');
  await saveState(page, 'Full backup', 'export');
  const backup = await exportFile(page, 'Export backup');
  await holdFileReads(page);
  await getButton(page, 'Export backup').click();
  await saveState(page, 'Preparing your file', 'export-progress');

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await openFromProfile(newPhone, 'Export');
  await saveState(newPhone, 'Nothing to export yet', 'export-empty');
  await getButton(newPhone, 'Import a log').click();
  await pickFiles(newPhone, 'Choose a file', backup);
  await saveState(newPhone, 'Everything comes back', 'import-backup');

  await newPhone.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('The storage is full.'));
  });
  await getButton(newPhone, 'Restore').click();
  await saveState(newPhone, 'Nothing was imported', 'import-failed');
  await newPhone.close();
});
