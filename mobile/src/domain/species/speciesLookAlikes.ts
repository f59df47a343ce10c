import type { Species } from './species';
import { comparePopularity } from './speciesPopularity';

const MAX_LOOK_ALIKE_COUNT = 6;

/**
 * Region weighs most, since an angler can only mistake a fish for one that lives nearby. Taxonomy
 * outweighs a confusion, since the classifier also confuses fish that share a photo's setting.
 */
const WEIGHTS = { sameRegion: 3, sameGenus: 2, sameFamily: 1, confused: 2 };
/** A confusion alone is not enough. */
const MIN_SCORE = 3;

/** Ranks the classifier's confusions together with relatives of the same genus or body shape. */
export function findLookAlikes(species: Species, library: readonly Species[]): Species[] {
  const confused = species.confusedIds.flatMap((id) => library.filter((other) => other.id === id));
  const relatives = library.filter((other) => isSimilarRelative(species, other));
  return [...new Set([...confused, ...relatives.sort(comparePopularity)])]
    .map((candidate) => ({ candidate, score: scoreCandidate(species, candidate) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_LOOK_ALIKE_COUNT)
    .map(({ candidate }) => candidate);
}

function isSimilarRelative(species: Species, other: Species): boolean {
  if (other.id === species.id || other.family !== species.family) return false;
  return (
    getGenus(other) === getGenus(species) || other.illustration.shape === species.illustration.shape
  );
}

function scoreCandidate(species: Species, candidate: Species): number {
  const sharesRegion = candidate.regions.some((region) => species.regions.includes(region));
  return (
    (sharesRegion ? WEIGHTS.sameRegion : 0) +
    (getGenus(candidate) === getGenus(species) ? WEIGHTS.sameGenus : 0) +
    (candidate.family === species.family ? WEIGHTS.sameFamily : 0) +
    (species.confusedIds.includes(candidate.id) ? WEIGHTS.confused : 0)
  );
}

function getGenus({ scientificName }: Species): string {
  return scientificName.slice(0, scientificName.indexOf(' '));
}
