import { type Browser, expect, type Page, test } from '@playwright/test';

import { getButton, getText, openApp, openTab } from './support/app';
import {
  createFile,
  enterSpot,
  exportFile,
  FISH_PHOTO_PATH,
  openFromProfile,
  pickFiles,
} from './support/transfer';

const ROW_COUNT = 300;
const LOG_CSV = [
  'Mein Fangbuch',
  'Datum;Uhrzeit;Fischart;Länge (cm);Breitengrad;Längengrad',
  ...Array.from(
    { length: ROW_COUNT },
    (_, index) => `20.08.2023;06:30;Zander;${40 + index},5;52,37;4,89`,
  ),
].join('\r\n');

async function importLog(page: Page) {
  await openFromProfile(page, 'Import');
  await pickFiles(page, 'Choose a file', createFile('fangbuch.csv', LOG_CSV));
  await getButton(page, 'Continue').click();
  await getButton(page, `Import ${ROW_COUNT} catches`).click();
  await getText(page, `${ROW_COUNT} catches added`).waitFor();
}

/** Imports the log on `page`, and resolves to a second phone once that shows it. */
async function importOnTwoPhones(page: Page, browser: Browser): Promise<Page> {
  const login = await openApp(page, { login: 'free' });
  await importLog(page);
  const secondPhone = await browser.newPage();
  await openApp(secondPhone, { login });
  await openTab(secondPhone, 'Log');
  await getText(secondPhone, `${ROW_COUNT} catches`).first().waitFor({ timeout: 60_000 });
  return secondPhone;
}

test('undoing a synced import empties the log of the second phone', async ({ page, browser }) => {
  const secondPhone = await importOnTwoPhones(page, browser);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo import').click();
  await expect(getText(secondPhone, 'No catches yet')).toBeVisible({ timeout: 30_000 });
  await secondPhone.close();
});

test('an exported CSV file adds nothing to the log that it came from', async ({
  page,
  context,
}) => {
  await openApp(page);
  await importLog(page);
  await getButton(page, 'Open your log').click();
  await openFromProfile(page, 'Export');
  await context.setOffline(true);
  const file = await exportFile(page, 'Export catches');

  await getButton(page, 'Back').click();
  await getButton(page, /^Import/).click();
  await pickFiles(page, 'Choose a file', file);
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Already in your log')).toBeVisible();
});

test('the second tap of a double tap on Continue cannot reach the Import button', async ({
  page,
}) => {
  await openApp(page);
  await openFromProfile(page, 'Import');
  await pickFiles(page, 'Choose a file', createFile('fangbuch.csv', LOG_CSV));
  const { x, y, width, height } = (await getButton(page, 'Continue').boundingBox())!;
  // Runs on each frame, so it reads the tap target on the first frame of the review.
  const tapTarget = page.waitForFunction(
    ([tapX, tapY]) =>
      document.body.innerText.includes('step 2 of 2') && {
        isButton: Boolean(document.elementFromPoint(tapX, tapY)?.closest('button')),
      },
    [x + width / 2, y + height / 2],
  );

  await getButton(page, 'Continue').click();

  expect(await (await tapTarget).jsonValue()).toEqual({ isButton: false });
});

test('a backup that is already in the log still shows how many catches it holds', async ({
  page,
}) => {
  await openApp(page);
  await importLog(page);
  await getButton(page, 'Open your log').click();
  await openFromProfile(page, 'Export');
  const backup = await exportFile(page, 'Export backup');
  await getButton(page, 'Back').click();
  await getButton(page, /^Import/).click();

  await pickFiles(page, 'Choose a file', backup);

  await expect(page.getByLabel(`Catches: ${ROW_COUNT}`)).toBeVisible();
});

test('a backup restores a gallery photo on another phone', async ({ page, browser }) => {
  await openApp(page);
  await openFromProfile(page, 'Import');
  await pickFiles(page, 'Choose photos', [FISH_PHOTO_PATH]);
  await getButton(page, 'All (1)').click();
  await getButton(page, 'Spot').click();
  await enterSpot(page, '32.7712, -79.8946');
  await getButton(page, 'Date').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await getButton(page, 'Import 1 catch').click();
  await getButton(page, 'Open your log').click();
  await openFromProfile(page, 'Export');
  const backup = await exportFile(page, 'Export backup');

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await openFromProfile(newPhone, 'Import');
  await pickFiles(newPhone, 'Choose a file', backup);
  await getButton(newPhone, 'Restore').click();
  await getButton(newPhone, 'Open your log').click();
  await expect(getButton(newPhone, /^Unidentified fish/).locator('img')).toHaveAttribute(
    'src',
    /^blob:/,
  );
  await newPhone.close();
});
