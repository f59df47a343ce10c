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

it('lists confused relatives in their order before other relatives, each once', () => {
  const species = createSpecies('subject', { confusedIds: ['third', 'second'] });
  const others = ['first', 'second', 'third'].map((id) => createSpecies(id));

  expect(findIds(species, others)).toEqual(['third', 'second', 'first']);
});

it('ranks a member of the genus above a confusion from another family', () => {
  const species = createSpecies('subject', { confusedIds: ['cichlid'] });

  expect(findIds(species, [CICHLID, createSpecies('relative')])).toEqual(['relative', 'cichlid']);
});

it('leaves out a confusion that shares neither family nor region', () => {
  const species = createSpecies('subject', { confusedIds: ['cichlid'] });

  expect(findIds(species, [{ ...CICHLID, regions: ['inland-africa'] }])).toEqual([]);
});

it('leaves out a relative with another body shape', () => {
  const bass = createSpecies('bass', {
    scientificName: 'Micropterus a',
    illustration: { shape: 'bass' },
  });

  expect(findIds(createSpecies('subject'), [bass])).toEqual([]);
});

it('includes a member of the same genus whatever its body shape', () => {
  const warmouth = createSpecies('warmouth', { illustration: { shape: 'rockBass' } });

  expect(findIds(createSpecies('subject'), [warmouth])).toEqual(['warmouth']);
});

it('ranks a relative from the same region above one from the same genus', () => {
  const others = [
    createSpecies('distant', { regions: ['inland-asia'] }),
    createSpecies('local', { scientificName: 'Pomoxis local' }),
  ];

  expect(findIds(createSpecies('subject'), others)).toEqual(['local', 'distant']);
});

it('lists at most six species', () => {
  const others = [...'abcdefgh'].map((id) => createSpecies(id));

  expect(findIds(createSpecies('subject'), others)).toHaveLength(6);
});
