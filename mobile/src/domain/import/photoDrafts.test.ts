import { IMPORT_NOW } from '../../../tests/support/importFiles';
import type { Photo } from '../photo/photo';
import { toRowSpot } from './catchChoices';
import { createPhotoDraft, setPhotoDate, toPhotoCatches } from './photoDrafts';

const SYDNEY = toRowSpot({ lat: -33.86, lon: 151.21 });

function createDraft(localTime: string | null, digest = 'a1') {
  const photo: Photo = {
    uri: 'file:///cache/1.jpg',
    width: 4,
    height: 3,
    source: 'gallery',
    position: null,
    captureTime: localTime === null ? null : { localTime, utcOffsetMinutes: null },
  };
  return createPhotoDraft(photo, digest, IMPORT_NOW);
}

it('reads a time without an offset on the clock of the spot that is chosen later', () => {
  const [record] = toPhotoCatches(
    [{ ...createDraft('2022-12-28T21:30:00'), spot: SYDNEY }],
    IMPORT_NOW,
  );
  expect(record.caughtAt).toBe(Date.parse('2022-12-28T10:30:00Z'));
});

it('makes no catch of a photo without a spot', () => {
  expect(toPhotoCatches([createDraft('2022-12-28T21:30:00')], IMPORT_NOW)).toEqual([]);
});

it('makes no catch of a photo without a time', () => {
  expect(toPhotoCatches([{ ...createDraft(null), spot: SYDNEY }], IMPORT_NOW)).toEqual([]);
});

it('drops a capture time in the future', () => {
  expect(createDraft('2035-01-01T10:00:00').time).toBeNull();
});

it('gives two photos of one second different ids', () => {
  expect(createDraft('2022-12-28T21:30:00', 'first').id).not.toBe(
    createDraft('2022-12-28T21:30:00', 'other').id,
  );
});

it('keeps the time of day when the date is corrected', () => {
  const { time } = setPhotoDate(
    createDraft('2022-12-28T21:30:00'),
    {
      year: 2023,
      month: 1,
      day: 2,
    },
    IMPORT_NOW,
  );
  expect(time).toEqual({ year: 2023, month: 1, day: 2, hour: 21, minute: 30 });
});
