import { listSpecies } from './speciesLibrary';
import { listContinentNames, listSeaNames } from './speciesRegions';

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
