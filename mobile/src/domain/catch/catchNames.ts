import type { Species } from '../species/species';
import { getSpecies, searchSpecies } from '../species/speciesLibrary';
import { type CatchSpecies, getTextKey } from './catch';

const UNIDENTIFIED_LABEL = 'Unidentified fish';

/** Undefined for a typed species, and for an id from a newer release of the library. */
export function getCatchSpecies({ speciesId }: CatchSpecies): Species | undefined {
  return speciesId === null ? undefined : getSpecies(speciesId);
}

export function getCatchName(record: CatchSpecies): string {
  return record.speciesText ?? getCatchSpecies(record)?.commonName ?? UNIDENTIFIED_LABEL;
}

/** The library's name, since the catches of one species can have several other names. */
export function getSpeciesGroupName(record: CatchSpecies): string {
  return getCatchSpecies(record)?.commonName ?? getCatchName(record);
}

/** A typed name that is a library species' common name becomes that species. */
export function resolveTypedSpecies(text: string): CatchSpecies {
  const species = searchSpecies(text).find(
    ({ commonName }) => getTextKey(commonName) === getTextKey(text),
  );
  return species
    ? { speciesId: species.id, speciesText: null }
    : { speciesId: null, speciesText: text };
}
