import { listSpecies } from './speciesLibrary';
import { findRegionsAt, listContinentNames, listSeaNames } from './speciesRegions';

it('names continents and seas separately', () => {
  const regions = ['atlantic-ne', 'inland-europe'];

  expect([listContinentNames(regions), listSeaNames(regions)]).toEqual([
    ['Europe'],
    ['North-east Atlantic'],
  ]);
});

it('merges the areas of one side of an ocean and names the rest', () => {
  const regions = ['atlantic-ne', 'atlantic-nw', 'atlantic-sw', 'atlantic-wc'];

  expect(listSeaNames(regions)).toEqual(['Western Atlantic', 'North-east Atlantic']);
});

it('has a name for every region in the library', () => {
  const regions = [...new Set(listSpecies().flatMap((species) => species.regions))];

  const unnamedRegions = regions.filter(
    (region) => [...listContinentNames([region]), ...listSeaNames([region])].length !== 1,
  );

  expect(unnamedRegions).toEqual([]);
});

it.each([
  ['Charleston', 32.77, -79.89, ['inland-north-america', 'atlantic-wc']],
  ['Minneapolis', 44.98, -93.27, ['inland-north-america']],
  ['Plymouth', 50.37, -4.14, ['inland-europe', 'atlantic-ne']],
  ['Brisbane', -26.6, 153.1, ['inland-oceania', 'pacific-wc']],
  ['the Chatham Islands, east of the antimeridian', -43.9, -176.5, ['pacific-sw']],
  ['the South Pole', -90, 0, []],
])('finds the regions at %s', (_, lat, lon, expectedRegions) => {
  expect(findRegionsAt({ lat, lon })).toEqual(expectedRegions);
});
