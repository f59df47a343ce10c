import fc from 'fast-check';

import sourceRows from '../../../../server/src/creel/species/species.json';
import { getSpecies, listSpecies, searchSpecies } from './speciesLibrary';
import { TOP_CATCH_IDS } from './speciesPopularity';
import { findMatchedOtherName } from './speciesSearch';

const searchNames = (query) => searchSpecies(query).map((species) => species.commonName);
const anySpecies = fc.constantFrom(...listSpecies());

describe('getSpecies', () => {
  it('returns every row of the source file unchanged', () => {
    const expectedRows = JSON.parse(
      JSON.stringify(sourceRows).replace(/"colour(s?)":/g, '"color$1":'),
    );

    expect(sourceRows.map(({ id }) => getSpecies(id))).toMatchObject(expectedRows);
  });

  it.each(['no-such-fish', '', 'constructor'])('returns undefined for the id "%s"', (id) => {
    expect(getSpecies(id)).toBeUndefined();
  });

  it('resolves every id in confusedIds', () => {
    const confusedIds = listSpecies().flatMap((species) => species.confusedIds);

    expect(confusedIds.filter((id) => !getSpecies(id))).toEqual([]);
  });
});

describe('searchSpecies', () => {
  it.each([
    ['bass', 'Largemouth bass'],
    ['pike', 'Northern pike'],
    ['trout', 'Rainbow trout'],
    ['carp', 'Common carp'],
    ['cod', 'Atlantic cod'],
    ['wall', 'Walleye'],
    ['walleyed pike', 'Walleye'],
    ['dorado', 'Mahi-mahi'],
    ['redfish', 'Red drum'],
    ['Salmo gairdneri', 'Rainbow trout'],
    ['esox lucius', 'Northern pike'],
    ['  BLUE GILL ', 'Bluegill'],
    ['mahimahi', 'Mahi-mahi'],
    ['large-mouth', 'Largemouth bass'],
    ['bass, striped', 'Striped bass'],
    ['gunthers wrasse', "Günther's wrasse"],
    ['Günther’s', "Günther's wrasse"],
    ['wálleye', 'Walleye'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['great baracuda', 'Great barracuda'],
    ['bluegills', 'Bluegill'],
    ['wallaye', 'Walleye'],
    ['rainbow truot', 'Rainbow trout'],
  ])('finds the species at one edit from "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('finds both Florida and largemouth bass for "salmoides"', () => {
    expect(searchNames('salmoides')).toEqual(
      expect.arrayContaining(['Florida bass', 'Largemouth bass']),
    );
  });

  it('finds the members of a family', () => {
    expect(searchNames('Esocidae')).toEqual(
      expect.arrayContaining(['Northern pike', 'Muskellunge']),
    );
  });

  it('ranks a whole word above the same letters inside a word', () => {
    const names = searchNames('eel');

    expect(names.indexOf('American eel')).toBeLessThan(names.indexOf('Rainbow trout'));
  });

  it('lists every species for a blank query', () => {
    expect(searchSpecies('  ')).toHaveLength(sourceRows.length);
  });

  it('lists the top catches first for a blank query', () => {
    const ids = searchSpecies('').map((species) => species.id);

    expect(ids.slice(0, TOP_CATCH_IDS.length)).toEqual(TOP_CATCH_IDS);
  });

  it.each(['qqqq', '.*', '鯉'])('finds nothing for "%s"', (query) => {
    expect(searchSpecies(query)).toEqual([]);
  });

  it('ranks every species first for its own common name', () => {
    const misranked = listSpecies().filter(
      (species) => searchSpecies(species.commonName)[0] !== species,
    );

    expect(misranked.map((species) => species.id)).toEqual([]);
  });

  it('keeps a species in the results while any of its names is being typed', () => {
    fc.assert(
      fc.property(
        anySpecies,
        fc.nat(),
        fc.integer({ min: 1, max: 30 }),
        (species, seed, length) => {
          const names = [species.commonName, species.scientificName, ...species.otherNames];
          const typedText = names[seed % names.length].slice(0, length).toUpperCase();

          expect(searchSpecies(typedText)).toContain(species);
        },
      ),
    );
  });
});

describe('findMatchedOtherName', () => {
  it('returns the other name that matched', () => {
    expect(findMatchedOtherName(getSpecies('coryphaena-hippurus'), 'dora')).toBe('Dorado');
  });

  it('prefers the other name that matches best', () => {
    const species = { ...getSpecies('esox-lucius'), otherNames: ['Jackfish', 'Jack'] };

    expect(findMatchedOtherName(species, 'jack')).toBe('Jack');
  });

  it('returns undefined when the common name matches too', () => {
    expect(findMatchedOtherName(getSpecies('esox-lucius'), 'pike')).toBeUndefined();
  });
});
