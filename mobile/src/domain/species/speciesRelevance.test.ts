import { getSpeciesIndex } from './speciesLibrary';
import { sortByRelevance } from './speciesRelevance';
import { searchSpeciesIndex } from './speciesSearch';

function searchNames(query, { caughtIds = [], localRegions = [] }) {
  const index = sortByRelevance(getSpeciesIndex(), { caughtIds, localRegions });
  return searchSpeciesIndex(index, query).map(({ commonName }) => commonName);
}

it('lists the caught species in their order, then the most popular local one', () => {
  const context = { caughtIds: ['tinca-tinca', 'esox-lucius'], localRegions: ['atlantic-ne'] };

  expect(searchNames('', context).slice(0, 3)).toEqual(['Tench', 'Northern pike', 'Brown trout']);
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
