import {
  FEATURE_LABELS,
  findDecidingMarks,
  listComparableIds,
  listMemberIds,
  SPECIES_GROUPS,
} from './decidingMarks';
import { getLookAlikes, getSpecies } from './speciesLibrary';

const MEMBER_IDS = [...new Set(SPECIES_GROUPS.flatMap(listMemberIds))];
const PAIRS = MEMBER_IDS.flatMap((id) => listComparableIds(id).map((otherId) => [id, otherId]));

describe('decidingMarks.json', () => {
  it('names only library species', () => {
    expect(MEMBER_IDS.filter((id) => !getSpecies(id))).toEqual([]);
  });

  it('names only features that have a label', () => {
    const features = SPECIES_GROUPS.flatMap((group) => Object.keys(group.features));

    expect(features.filter((feature) => !(feature in FEATURE_LABELS))).toEqual([]);
  });

  it('gives a species at most one text for a feature of a group', () => {
    const ambiguousFeatures = SPECIES_GROUPS.flatMap(({ name, features }) =>
      Object.entries(features)
        .map(([feature, idsByText]) => ({ feature, ids: Object.values(idsByText).flat() }))
        .filter(({ ids }) => new Set(ids).size < ids.length)
        .map(({ feature }) => `${name}: ${feature}`),
    );

    expect(ambiguousFeatures).toEqual([]);
  });

  it('separates every member from at least one other species', () => {
    expect(MEMBER_IDS.filter((id) => listComparableIds(id).length === 0)).toEqual([]);
  });

  it('covers at least 150 pairs that are offered as look-alikes', () => {
    const offeredPairs = MEMBER_IDS.flatMap((id) =>
      getLookAlikes(getSpecies(id)).filter(
        (other) => id < other.id && findDecidingMarks(id, other.id).length > 0,
      ),
    );

    expect(offeredPairs.length).toBeGreaterThanOrEqual(150);
  });
});

describe('findDecidingMarks', () => {
  it('returns the most decisive feature first', () => {
    expect(findDecidingMarks('sander-vitreus', 'sander-canadensis')[0]).toEqual({
      feature: 'frontDorsalFin',
      firstText: 'No spots, but one dark blotch at the rear',
      secondText: 'Rows of round black spots, and no blotch',
    });
  });

  it('skips a feature that both species share', () => {
    const marks = findDecidingMarks('ictalurus-punctatus', 'ictalurus-furcatus');

    expect(marks.map(({ feature }) => feature)).toEqual(['analFin', 'side']);
  });

  it('returns two or three marks for every comparable pair', () => {
    const markCounts = new Set(PAIRS.map(([id, otherId]) => findDecidingMarks(id, otherId).length));

    expect(markCounts).toEqual(new Set([2, 3]));
  });

  it('swaps the texts when the species are swapped', () => {
    const asymmetricPairs = PAIRS.filter(([id, otherId]) => {
      const firstTexts = findDecidingMarks(id, otherId).map(({ firstText }) => firstText);
      const secondTexts = findDecidingMarks(otherId, id).map(({ secondText }) => secondText);
      return firstTexts.join() !== secondTexts.join();
    });

    expect(asymmetricPairs).toEqual([]);
  });

  it('returns no marks for species of different groups', () => {
    expect(findDecidingMarks('sander-vitreus', 'tinca-tinca')).toEqual([]);
  });
});
