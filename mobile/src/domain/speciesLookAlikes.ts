import type { Species } from './species';
import { comparePopularity } from './speciesPopularity';

const MAX_LOOK_ALIKE_COUNT = 6;

/**
 * Returns the classifier's confusions, then relatives of the same genus or body shape. Those from
 * the same region come first, since an angler can only mistake a fish for one that lives nearby.
 */
export function findLookAlikes(species: Species, library: readonly Species[]): Species[] {
  const confused = species.confusedIds.flatMap((id) => library.filter((other) => other.id === id));
  const relatives = library
    .filter(
      (other) =>
        other.id !== species.id &&
        other.family === species.family &&
        (getGenus(other) === getGenus(species) ||
          other.illustration.shape === species.illustration.shape),
    )
    .sort(
      (first, second) =>
        scoreRelative(species, second) - scoreRelative(species, first) ||
        comparePopularity(first, second),
    );
  return [...new Set([...confused, ...relatives])].slice(0, MAX_LOOK_ALIKE_COUNT);
}

function scoreRelative(species: Species, relative: Species): number {
  const sharesRegion = relative.regions.some((region) => species.regions.includes(region));
  const sharesGenus = getGenus(relative) === getGenus(species);
  return (sharesRegion ? 2 : 0) + (sharesGenus ? 1 : 0);
}

function getGenus({ scientificName }: Species): string {
  return scientificName.slice(0, scientificName.indexOf(' '));
}
