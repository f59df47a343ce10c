/** Matches the species names of a file to the library, without guessing between species. */
import type { CatchSpecies } from '../catch/catch';
import { getCatchName } from '../catch/catchNames';
import type { Species } from '../species/species';
import { searchSpecies } from '../species/speciesLibrary';
import { foldText } from '../text';

export interface SpeciesMatch {
  /** Equal for the rows that spell one name, in whatever letter case. */
  key: string;
  /** As the file first spells it; empty for a row without a species. */
  name: string;
  /** Null while the name stays as typed. */
  species: CatchSpecies | null;
  /** The species that an unmatched name may stand for, likeliest first. */
  candidates: Species[];
}

const MAX_CANDIDATE_COUNT = 6;

function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/['‘’ʻ]/g, '')
    .split(/[\s!-/:-@[-`{-~–—]+/)
    .filter((word) => word !== '');
}

/** "Blue gill" equals "Bluegill", and "Trout - Rainbow" equals "Rainbow trout". */
function isSameName(name: string, words: string[]): boolean {
  const nameWords = splitWords(name);
  return (
    nameWords.join('') === words.join('') ||
    [...nameWords].sort().join(' ') === [...words].sort().join(' ')
  );
}

function hasWords(name: string, words: string[]): boolean {
  const nameWords = splitWords(name);
  return words.every((word) => nameWords.includes(word));
}

function hasOtherName({ otherNames }: Species, words: string[]): boolean {
  return otherNames.some((name) => isSameName(name, words));
}

/** The species of `results` that go by exactly these `words`, under any of their names. */
function listNamesakes(results: Species[], words: string[]): Species[] {
  const commonNameMatch = results.find(({ commonName }) => isSameName(commonName, words));
  if (commonNameMatch) return [commonNameMatch];
  // "Bass" is another name of the European bass, but also what every bass is called for short.
  const isGroupName = ({ commonName }: Species) =>
    isSameName(splitWords(commonName).slice(-words.length).join(' '), words);
  const isOwnName = (species: Species) =>
    isSameName(species.scientificName, words) || hasOtherName(species, words);
  if (!results.some(isOwnName)) return [];
  return results.filter((species) => isOwnName(species) || isGroupName(species));
}

/** One species for a name that fits no other; else none, with the species that it may mean. */
function searchName(words: string[]): { species?: Species; candidates: Species[] } {
  const results = words.length === 0 ? [] : searchSpecies(words.join(' '));
  const namesakes = listNamesakes(results, words);
  if (namesakes.length === 1) return { species: namesakes[0], candidates: [] };
  if (namesakes.length > 1) return { candidates: namesakes };

  const candidates = results.filter(({ commonName, scientificName, otherNames }) =>
    [commonName, scientificName, ...otherNames].some((name) => hasWords(name, words)),
  );
  // "Chinook" can only be the Chinook salmon.
  const firstWords = splitWords(candidates[0]?.commonName ?? '').slice(0, -1);
  const isShortForm = candidates.length === 1 && isSameName(firstWords.join(' '), words);
  return isShortForm ? { species: candidates[0], candidates: [] } : { candidates };
}

/** The spellings to try for a row, most reliable first. */
function listSpellings(name: string, scientificName: string): string[][] {
  const words = splitWords(name);
  // "Walleye (Sander vitreus)"
  const bracketedName = /\(([A-Z][a-z]+ [a-z]+)\)$/.exec(name)?.[1] ?? '';
  if (scientificName === '') {
    return [words, splitWords(words.join(' ').replace(/s$/, '')), splitWords(bracketedName)];
  }
  // A subspecies, or a name with its author, counts as its species; a genus or a hybrid does not.
  const scientificWords = splitWords(scientificName);
  const isSpecies = scientificWords.length > 1 && !/ [x×] /.test(scientificName);
  return [isSpecies ? scientificWords.slice(0, 2) : [], words];
}

/** Keeps another name such as "Mirror carp", but not a short form such as "Largemouth". */
function toCatchSpecies({ id, commonName, otherNames }: Species, name: string): CatchSpecies {
  const words = splitWords(name);
  const otherName = otherNames.find((candidate) => isSameName(candidate, words));
  return { speciesId: id, speciesText: hasWords(commonName, words) ? null : (otherName ?? null) };
}

function matchName(name: string, scientificName: string): Omit<SpeciesMatch, 'key' | 'name'> {
  const unidentified = { speciesId: null, speciesText: null };
  if (name === getCatchName(unidentified)) return { species: unidentified, candidates: [] };
  let candidates: Species[] = [];
  for (const words of listSpellings(name, scientificName)) {
    const result = searchName(words);
    if (result.species) return { species: toCatchSpecies(result.species, name), candidates: [] };
    if (candidates.length === 0) candidates = result.candidates;
  }
  return { species: null, candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
}

/** Returns a function that searches the library once for each distinct name of a file. */
export function createSpeciesMatcher(): (name: string, scientificName: string) => SpeciesMatch {
  const matches = new Map<string, SpeciesMatch>();
  return (commonName, scientificName) => {
    const name = commonName || scientificName;
    const key = foldText(`${commonName} ${scientificName}`).trim();
    const match = matches.get(key) ?? { key, name, ...matchName(commonName, scientificName) };
    matches.set(key, match);
    return match;
  };
}
