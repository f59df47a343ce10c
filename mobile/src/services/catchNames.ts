import { type CatchSpecies, UNIDENTIFIED_SPECIES_TEXT } from '@/domain/catch';
import type { Species } from '@/domain/species';

import { getSpecies } from './speciesLibrary';

/** Undefined for a typed species, and for an id from a newer release of the library. */
export function getCatchSpecies({ speciesId }: CatchSpecies): Species | undefined {
  return speciesId === null ? undefined : getSpecies(speciesId);
}

export function getCatchName(record: CatchSpecies): string {
  return getCatchSpecies(record)?.commonName ?? record.speciesText ?? UNIDENTIFIED_SPECIES_TEXT;
}
