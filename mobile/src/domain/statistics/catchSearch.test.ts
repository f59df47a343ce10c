import { createAnnotatedCatches } from '../../../tests/support/annotatedCatches';
import { createCatchSearch } from './catchSearch';

const REED_BAY = { key: 'waypoint:1', kind: 'waypoint', name: 'Reed bay' } as const;

const catches = createAnnotatedCatches(
  [
    { bait: 'Shrimp', notes: 'Tailing by Bob’s oyster bar; new reel.' },
    { speciesId: 'micropterus-nigricans', bait: 'Worm', lat: 33 },
    { speciesId: null, speciesText: 'Öring', bait: '100% lobworm' },
    { bait: 'Crab fly', caughtAt: Date.parse('2025-12-31T23:30:00-05:00') },
    { speciesId: 'cyprinus-carpio', speciesText: 'Mirror carp', bait: 'Leech' },
    { speciesId: null, speciesText: null, bait: null },
  ],
  ({ lat }) => (lat === 33 ? REED_BAY : null),
);

test.each([
  ['', [0, 1, 2, 3, 4, 5]],
  ['  RED drum ', [0, 3]],
  ['sciaenops', [0, 3]],
  ['redfish', [0, 3]],
  ['redfish shrimp', [0]],
  ['shrimp channel bass', [0]],
  ['bass', [1]],
  ['worm', [1, 2]],
  ['worms', [1, 2]],
  ['flies', [3]],
  ['leeches', [4]],
  ['bass, worm', [1]],
  ['oring', [2]],
  ['ÖRING', [2]],
  ['mirror', [4]],
  ['unidentified', [5]],
  ["bob's oysters", [0]],
  ['eel', []],
  ['reed bay', [1]],
  ['2025', [3]],
  ['drum 2027', [0]],
  ['%', [2]],
  ['.*', []],
])('the query "%s" finds the catches at %j', (query, expectedIndexes) => {
  expect(createCatchSearch(catches)(query)).toEqual(expectedIndexes.map((index) => catches[index]));
});
