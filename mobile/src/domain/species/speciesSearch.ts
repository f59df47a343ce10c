import { foldText } from '../text';
import type { Species } from './species';
import { comparePopularity } from './speciesPopularity';

interface SearchText {
  words: string[];
  /** `words` joined without separators, so that "blue gill" equals "bluegill". */
  key: string;
}

interface IndexEntry {
  species: Species;
  commonName: SearchText;
  /** The scientific name and the other names. */
  aliases: SearchText[];
  /** The keys of all names and of the family, for rejecting most entries in one comparison. */
  allKeys: string;
}

export type SpeciesIndex = IndexEntry[];

/** How well a query matches a name, best first. */
const MATCH = { exact: 0, lastWords: 1, wordPrefix: 2, anyOrder: 3, substring: 4, none: 5 };

/** A common name's last words ("Northern pike" for "pike") tie with an exact alias. */
const ALIAS_PENALTY = 1;

/** A shorter query is one mistake away from too many names. */
const MIN_NEAR_MATCH_LENGTH = 5;

export function buildSpeciesIndex(library: readonly Species[]): SpeciesIndex {
  return [...library].sort(comparePopularity).map((species) => {
    const commonName = toSearchText(species.commonName);
    const aliases = [species.scientificName, ...species.otherNames].map(toSearchText);
    const allKeys = [commonName, ...aliases, toSearchText(species.family)]
      .map(({ key }) => key)
      .join(' ');
    return { species, commonName, aliases, allKeys };
  });
}

/** Returns the matches, best first and popular first among equals. A blank query matches all. */
export function searchSpeciesIndex(index: SpeciesIndex, queryText: string): Species[] {
  if (queryText.trim() === '') return index.map(({ species }) => species);
  const query = toSearchText(queryText);
  if (query.key === '') return [];
  const matches = index
    .filter(({ allKeys }) => query.words.every((word) => allKeys.includes(word)))
    .map((entry) => ({ species: entry.species, rank: rankEntry(entry, query) }))
    .sort((first, second) => first.rank - second.rank);
  const entries = matches.length > 0 ? matches : findNearMatches(index, query.key);
  return entries.map(({ species }) => species);
}

/** Returns the entries with a name that is one typing mistake from containing `key`. */
function findNearMatches(index: SpeciesIndex, key: string): SpeciesIndex {
  if (key.length < MIN_NEAR_MATCH_LENGTH) return [];
  const variants = [...key].flatMap((letter, position) => {
    const head = key.slice(0, position);
    const missingLetter = `${head}\\w${key.slice(position)}`;
    const wrongOrExtraLetter = `${head}\\w?${key.slice(position + 1)}`;
    const swappedLetters = `${head}${key.charAt(position + 1)}${letter}${key.slice(position + 2)}`;
    return [missingLetter, wrongOrExtraLetter, swappedLetters];
  });
  const pattern = new RegExp(variants.join('|'));
  // One mistake leaves one half of `key` intact, which is far cheaper to test than `pattern`.
  const middle = Math.floor(key.length / 2);
  const halves = [key.slice(0, middle), key.slice(middle + 1)];
  const entries = index.filter(
    ({ allKeys }) => halves.some((half) => allKeys.includes(half)) && pattern.test(allKeys),
  );
  const commonNameEntries = entries.filter(({ commonName }) => pattern.test(commonName.key));
  return [...new Set([...commonNameEntries, ...entries])];
}

/** Returns the other name through which `queryText` matched, if no displayed name matches it. */
export function findMatchedOtherName(species: Species, queryText: string): string | undefined {
  const query = toSearchText(queryText);
  const isMatch = (name: string): boolean => rankName(toSearchText(name), query) < MATCH.none;
  if (isMatch(species.commonName) || isMatch(species.scientificName)) return undefined;
  return species.otherNames.find(isMatch);
}

function rankEntry({ commonName, aliases }: IndexEntry, query: SearchText): number {
  const aliasRank = Math.min(...aliases.map((alias) => rankName(alias, query)));
  return Math.min(rankName(commonName, query), aliasRank + ALIAS_PENALTY);
}

function rankName(name: SearchText, query: SearchText): number {
  if (name.key === query.key) return MATCH.exact;
  let remainder = name.key;
  let isWordPrefix = false;
  for (const word of name.words) {
    if (remainder === query.key) return MATCH.lastWords;
    isWordPrefix ||= remainder.startsWith(query.key);
    remainder = remainder.slice(word.length);
  }
  if (isWordPrefix) return MATCH.wordPrefix;
  if (query.words.every((prefix) => name.words.some((word) => word.startsWith(prefix)))) {
    return MATCH.anyOrder;
  }
  return name.key.includes(query.key) ? MATCH.substring : MATCH.none;
}

function toSearchText(text: string): SearchText {
  const words = foldText(text)
    .replace(/['‘’ʻ]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
  return { words, key: words.join('') };
}
