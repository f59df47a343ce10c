import { getLookAlikes, getSpecies, listSpecies } from './speciesLibrary';
import { findLookAlikes } from './speciesLookAlikes';

function createSpecies(id, overrides = {}) {
  return {
    id,
    scientificName: `Lepomis ${id}`,
    family: 'Centrarchidae',
    regions: ['inland-north-america'],
    isPopular: false,
    illustration: { shape: 'sunfish' },
    confusedIds: [],
    ...overrides,
  };
}

const CICHLID = createSpecies('cichlid', { scientificName: 'Cichla a', family: 'Cichlidae' });

function findIds(species, others) {
  return findLookAlikes(species, [species, ...others]).map(({ id }) => id);
}

it('ranks a confused relative above another relative', () => {
  const species = createSpecies('subject', { confusedIds: ['second'] });
  const others = ['first', 'second'].map((id) => createSpecies(id));

  expect(findIds(species, others)).toEqual(['second', 'first']);
});

it('ranks a member of the genus above a confusion from another family', () => {
  const species = createSpecies('subject', { confusedIds: ['cichlid'] });

  expect(findIds(species, [CICHLID, createSpecies('relative')])).toEqual(['relative', 'cichlid']);
});

it('excludes a confusion that shares neither family nor shape', () => {
  const species = createSpecies('subject', { confusedIds: ['cichlid'] });

  expect(findIds(species, [{ ...CICHLID, illustration: { shape: 'eel' } }])).toEqual([]);
});

it('excludes a confused member of the genus that shares no region', () => {
  const species = createSpecies('subject', { confusedIds: ['distant'] });

  expect(findIds(species, [createSpecies('distant', { regions: ['inland-asia'] })])).toEqual([]);
});

it('excludes a relative of another genus and shape', () => {
  const bass = createSpecies('bass', {
    scientificName: 'Micropterus a',
    illustration: { shape: 'bass' },
  });

  expect(findIds(createSpecies('subject'), [bass])).toEqual([]);
});

it('includes a member of the genus with another shape', () => {
  const warmouth = createSpecies('warmouth', { illustration: { shape: 'rockBass' } });

  expect(findIds(createSpecies('subject'), [warmouth])).toEqual(['warmouth']);
});

it('lists at most six species', () => {
  const others = [...'abcdefgh'].map((id) => createSpecies(id));

  expect(findIds(createSpecies('subject'), others)).toHaveLength(6);
});

it('ranks the species with deciding marks first', () => {
  const ids = getLookAlikes(getSpecies('mycteroperca-microlepis')).map(({ id }) => id);

  expect(ids.slice(0, 3).sort()).toEqual([
    'epinephelus-morio',
    'mycteroperca-bonaci',
    'mycteroperca-phenax',
  ]);
});

it('offers only look-alikes that share a region, for every grouper', () => {
  const groupers = listSpecies().filter(({ family }) => family === 'Serranidae');

  const distantPairs = groupers.flatMap((species) =>
    getLookAlikes(species)
      .filter(({ regions }) => !regions.some((region) => species.regions.includes(region)))
      .map(({ id }) => [species.id, id]),
  );

  expect(distantPairs).toEqual([]);
});
