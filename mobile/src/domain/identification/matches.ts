import type { Species } from '../species/species';
import { getSpecies } from '../species/speciesLibrary';

export interface SpeciesMatch {
  species: Species;
  confidence: number;
}

/** Drops the species that a newer server knows and this version's library lacks. */
export function resolveMatches(
  matches: readonly { speciesId: string; confidence: number }[],
): SpeciesMatch[] {
  return matches.flatMap(({ speciesId, confidence }) => {
    const species = getSpecies(speciesId);
    return species ? [{ species, confidence }] : [];
  });
}
