import { IMPORT_NOW, readCatchFile } from '../../../tests/support/importFiles';
import {
  addWaypointSpots,
  findMissingChoice,
  listPlaces,
  listUnmatchedSpecies,
  toImportedCatches,
  toRowSpot,
} from './catchChoices';

const TEXT = `Date,Time,Species,Location
2023-08-20,07:00,Bass,Reed Bay
2023-08-21,07:00,bass,reed bay
2023-08-22,07:00,Walleye,The dam`;
const NO_CHOICES = { species: new Map(), spots: new Map() };
const DENVER = toRowSpot({ lat: 39.74, lon: -104.99 });
const SPOTS = new Map([['reed bay', DENVER]]);

async function readRows() {
  return (await readCatchFile(TEXT)).rows;
}

it('asks once for each place name', async () => {
  expect(listPlaces(await readRows())).toMatchObject([
    { name: 'Reed Bay', rowCount: 2 },
    { name: 'The dam', rowCount: 1 },
  ]);
});

it('asks once for each ambiguous species name', async () => {
  expect(listUnmatchedSpecies(await readRows())).toMatchObject([{ name: 'Bass', rowCount: 2 }]);
});

it('reads the times of a place on the clock of its chosen spot', async () => {
  const catches = toImportedCatches(await readRows(), { ...NO_CHOICES, spots: SPOTS }, IMPORT_NOW);
  expect(catches.map(({ caughtAt }) => new Date(caughtAt).toISOString())).toEqual([
    '2023-08-20T13:00:00.000Z',
    '2023-08-21T13:00:00.000Z',
  ]);
});

it('applies a species choice to all rows of the name', async () => {
  const species = new Map([['bass', { speciesId: 'morone-saxatilis', speciesText: null }]]);
  const catches = toImportedCatches(await readRows(), { species, spots: SPOTS }, IMPORT_NOW);
  expect(catches.map(({ speciesId }) => speciesId)).toEqual([
    'morone-saxatilis',
    'morone-saxatilis',
  ]);
});

it('names the cause for a row without a spot', async () => {
  const [row] = await readRows();
  expect(findMissingChoice(row, NO_CHOICES)).toContain('no spot is chosen');
});

it('takes the spot of a place from the waypoint of that name', async () => {
  const waypoints = [{ id: '1', name: 'REED BAY', lat: DENVER.lat, lon: DENVER.lon }];
  expect(addWaypointSpots(NO_CHOICES, listPlaces(await readRows()), waypoints).spots).toEqual(
    SPOTS,
  );
});
