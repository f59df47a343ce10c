import { getSpecies, getSpeciesIndex } from './speciesLibrary';
import { REGIONAL_CATCH_IDS } from './speciesPopularity';
import { findRegionsAt } from './speciesRegions';
import { sortByRelevance } from './speciesRelevance';
import { searchSpeciesIndex } from './speciesSearch';

function searchNames(query, { caughtIds = [], localRegions = [] }) {
  const index = sortByRelevance(getSpeciesIndex(), { caughtIds, localRegions });
  return searchSpeciesIndex(index, query).map(({ commonName }) => commonName);
}

it('lists the caught species in their order, then the most popular local one', () => {
  const context = { caughtIds: ['tinca-tinca', 'esox-lucius'], localRegions: ['atlantic-ne'] };

  expect(searchNames('', context).slice(0, 3)).toEqual(['Tench', 'Northern pike', 'European bass']);
});

it('ranks a local species first among equal matches', () => {
  expect(searchNames('bass', { localRegions: ['atlantic-ne'] })[0]).toBe('European bass');
});

it('ranks a caught species first among equal matches', () => {
  expect(searchNames('bass', { caughtIds: ['morone-chrysops'] })[0]).toBe('White bass');
});

it('ranks a better match above a caught species', () => {
  expect(searchNames('pollack', { caughtIds: ['pollachius-virens'] })[0]).toBe('Pollack');
});

it('ignores a caught id that the library lacks', () => {
  expect(searchNames('', { caughtIds: ['no-such-fish'] })[0]).toBe('Largemouth bass');
});

it.each([
  ['bass', 'Weymouth', 'European bass', { lat: 50.61, lon: -2.45 }],
  ['bass', 'Dallas', 'Largemouth bass', { lat: 32.78, lon: -96.8 }],
  ['perch', 'Strasbourg', 'European perch', { lat: 48.58, lon: 7.75 }],
  ['bream', 'Sydney', 'Yellowfin bream', { lat: -33.87, lon: 151.21 }],
])('ranks the regional catch first for "%s" in %s', (query, _, expectedName, position) => {
  expect(searchNames(query, { localRegions: findRegionsAt(position) })[0]).toBe(expectedName);
});

it('alternates freshwater and sea catches on a coast', () => {
  const localRegions = ['inland-north-america', 'atlantic-wc'];

  expect(searchNames('', { localRegions }).slice(0, 2)).toEqual(['Largemouth bass', 'Red drum']);
});

it.each(Object.entries(REGIONAL_CATCH_IDS))(
  'every common catch of %s lives there',
  (region, ids) => {
    expect(ids.filter((id) => !getSpecies(id)?.regions.includes(region))).toEqual([]);
  },
);
