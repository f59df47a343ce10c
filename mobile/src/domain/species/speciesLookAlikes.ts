import { listComparableIds } from './decidingMarks';
import type { Species } from './species';
import { comparePopularity } from './speciesPopularity';

const MAX_LOOK_ALIKE_COUNT = 6;

/**
 * A pair with deciding marks outranks every pair without. Taxonomy outweighs a confusion, because
 * the classifier also confuses species whose photos share a background.
 */
const WEIGHTS = { hasDecidingMarks: 8, sameGenus: 2, sameFamily: 1, sameShape: 1, confused: 2 };
/** Excludes a species that shares only the family. */
const MIN_SCORE = 2;

/** Returns the species that share a region with `species` and resemble it, most similar first. */
export function findLookAlikes(species: Species, library: readonly Species[]): Species[] {
  const comparableIds = listComparableIds(species.id);
  return library
    .filter((other) => isCandidate(species, other, comparableIds) && sharesRegion(species, other))
    .map((other) => ({ other, score: scoreCandidate(species, other, comparableIds) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort(
      (first, second) => second.score - first.score || comparePopularity(first.other, second.other),
    )
    .slice(0, MAX_LOOK_ALIKE_COUNT)
    .map(({ other }) => other);
}

function isCandidate(species: Species, other: Species, comparableIds: string[]): boolean {
  if (other.id === species.id) return false;
  if (other.family === species.family || comparableIds.includes(other.id)) return true;
  return species.confusedIds.includes(other.id) && hasSameShape(species, other);
}

function sharesRegion(species: Species, other: Species): boolean {
  return other.regions.some((region) => species.regions.includes(region));
}

function scoreCandidate(species: Species, other: Species, comparableIds: string[]): number {
  const confusionScore = species.confusedIds.includes(other.id) ? WEIGHTS.confused : 0;
  if (comparableIds.includes(other.id)) return WEIGHTS.hasDecidingMarks + confusionScore;
  return (
    (getGenus(other) === getGenus(species) ? WEIGHTS.sameGenus : 0) +
    (other.family === species.family ? WEIGHTS.sameFamily : 0) +
    (hasSameShape(species, other) ? WEIGHTS.sameShape : 0) +
    confusionScore
  );
}

function hasSameShape(species: Species, other: Species): boolean {
  return other.illustration.shape === species.illustration.shape;
}

function getGenus({ scientificName }: Species): string {
  return scientificName.slice(0, scientificName.indexOf(' '));
}
