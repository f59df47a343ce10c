import { createSpeciesMatcher } from './speciesMatching';

function matchSpecies(name: string, scientificName = '') {
  return createSpeciesMatcher()(name, scientificName);
}

describe('createSpeciesMatcher', () => {
  it.each([
    ['LARGEMOUTH BASS', 'micropterus-nigricans'],
    ['Largemouth', 'micropterus-nigricans'],
    ['Blue gill', 'lepomis-macrochirus'],
    ['Bluegills', 'lepomis-macrochirus'],
    ['Trout - Rainbow', 'oncorhynchus-mykiss'],
    ['Esox lucius', 'esox-lucius'],
    ['Chinook', 'oncorhynchus-tshawytscha'],
    ['Walleye (Sander vitreus)', 'sander-vitreus'],
  ])('matches %s to %s', (name, speciesId) => {
    expect(matchSpecies(name).species).toEqual({ speciesId, speciesText: null });
  });

  it('keeps another name beside the species', () => {
    expect(matchSpecies('mirror carp').species).toEqual({
      speciesId: 'cyprinus-carpio',
      speciesText: 'Mirror carp',
    });
  });

  it('prefers the scientific name to an ambiguous common one', () => {
    expect(matchSpecies('Bass', 'Morone saxatilis').species?.speciesId).toBe('morone-saxatilis');
  });

  it('lets the common name decide a scientific name that has moved to another species', () => {
    const { species } = matchSpecies('Largemouth Bass', 'Micropterus salmoides');
    expect(species?.speciesId).toBe('micropterus-nigricans');
  });

  it('matches a former scientific name', () => {
    expect(matchSpecies('', 'Stizostedion vitreum').species?.speciesId).toBe('sander-vitreus');
  });

  it.each(['Bass', 'Perch', 'Trout', 'Crappie', 'Bream'])(
    'does not choose a species for %s',
    (name) => {
      expect(matchSpecies(name).species).toBeNull();
    },
  );

  it('offers the species that an ambiguous name can mean', () => {
    const names = matchSpecies('Crappie').candidates.map(({ commonName }) => commonName);
    expect(names).toEqual(['Black crappie', 'White crappie']);
  });

  it.each(['Walleye, Trout', 'イシナギ', 'Other', 'Walleye x Sauger'])(
    'leaves %s as typed',
    (name) => {
      expect(matchSpecies(name)).toMatchObject({ name, species: null });
    },
  );
});
