import { listSpecies } from '../species/speciesLibrary';
import { describeFamily } from './families';

test('every family with several library species has a description', () => {
  const families = listSpecies().map((species) => species.family);
  const sharedFamilies = families.filter((family, index) => families.indexOf(family) !== index);

  expect(sharedFamilies.filter((family) => describeFamily(family) === undefined)).toEqual([]);
});
