import type { Species } from './species';
import { findLookAlikes } from './speciesLookAlikes';
import { decodeSpeciesRow } from './speciesRow';
import { SPECIES_ROWS } from './speciesRows.generated';
import { buildSpeciesIndex, searchSpeciesIndex, type SpeciesIndex } from './speciesSearch';

// Rows are decoded and the index is built on first use, so the library adds nothing to start-up.
const decodedSpecies = new Map<string, Species>();
let searchIndex: SpeciesIndex | undefined;

export function getSpecies(id: string): Species | undefined {
  const encodedRow = Object.hasOwn(SPECIES_ROWS, id) ? SPECIES_ROWS[id] : undefined;
  if (encodedRow !== undefined && !decodedSpecies.has(id)) {
    decodedSpecies.set(id, decodeSpeciesRow(id, encodedRow));
  }
  return decodedSpecies.get(id);
}

/** Returns every species, ordered by common name. */
export function listSpecies(): Species[] {
  return Object.keys(SPECIES_ROWS).flatMap((id) => getSpecies(id) ?? []);
}

/** Returns the matches, best first. A blank `query` returns every species, popular first. */
export function searchSpecies(query: string): Species[] {
  return searchSpeciesIndex(getSpeciesIndex(), query);
}

/** Returns the search index, popular species first. */
export function getSpeciesIndex(): SpeciesIndex {
  searchIndex ??= buildSpeciesIndex(listSpecies());
  return searchIndex;
}

export function getLookAlikes(species: Species): Species[] {
  return findLookAlikes(species, listSpecies());
}
