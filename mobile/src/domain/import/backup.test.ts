import { strToU8, zipSync } from 'fflate';

import { openFile } from '../../../tests/support/importFiles';
import { BACKUP_LOG_NAME } from './backup';
import { NEW_CATCH_DEFAULTS } from './records';

const HEADER = { version: 1, createdAt: 0 };
const CATCH = {
  ...NEW_CATCH_DEFAULTS,
  id: '0b0f6c0e-6c1d-4a53-9d3e-2f1d5a7c9b11',
  speciesId: 'esox-lucius',
  speciesText: null,
  photoKey: 'a.jpg',
  lat: 52.37,
  lon: 4.89,
  caughtAt: 0,
  timeZone: 'Europe/Amsterdam',
};

function createArchive(lines: object[], photo = new Uint8Array(1), directory = ''): Uint8Array {
  return zipSync({
    [directory + BACKUP_LOG_NAME]: strToU8(lines.map((line) => JSON.stringify(line)).join('\n')),
    [`${directory}photos/a.jpg`]: photo,
  });
}

it('reads a backup that was unpacked and packed again with its directory', async () => {
  const archive = createArchive([HEADER, { catch: CATCH }], new Uint8Array(1), 'creel-backup/');
  expect(await openFile(archive)).toMatchObject({
    backup: { photoEntries: new Map([['a.jpg', expect.anything()]]) },
  });
});

it('replaces a time zone that this release does not know', async () => {
  const archive = createArchive([HEADER, { catch: { ...CATCH, timeZone: 'Europe/Future' } }]);
  expect(await openFile(archive)).toMatchObject({
    backup: { catches: [{ timeZone: 'Europe/Amsterdam' }] },
  });
});

it.each([
  ['a newer version', 'backup_too_new', createArchive([{ ...HEADER, version: 2 }])],
  [
    'a value out of range',
    'backup_damaged',
    createArchive([HEADER, { catch: { ...CATCH, lat: 95 } }]),
  ],
  ['one id twice', 'backup_damaged', createArchive([HEADER, { catch: CATCH }, { catch: CATCH }])],
  [
    'a photo that unpacks far beyond the archive',
    'archive_too_large',
    createArchive([HEADER, { catch: CATCH }], new Uint8Array(500_000)),
  ],
])('refuses %s with the code %s', async (_description, code, archive) => {
  await expect(openFile(archive)).rejects.toMatchObject({ code });
});
