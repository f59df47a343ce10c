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
const MATCH_RANKS = { exact: 0, lastWords: 1, wordPrefix: 2, anyOrder: 3, substring: 4, none: 5 };

/** A common name's last words ("Northern pike" for "pike") tie with an exact alias. */
const ALIAS_PENALTY = 1;

/** A shorter query is one edit away from too many names. */
const MIN_NEAR_MATCH_LENGTH = 5;

export function buildSpeciesIndex(library: readonly Species[]): SpeciesIndex {
  return [...library].sort(comparePopularity).map((species) => {
    const commonName = parseSearchText(species.commonName);
    const aliases = [species.scientificName, ...species.otherNames].map(parseSearchText);
    const allKeys = [commonName, ...aliases, parseSearchText(species.family)]
      .map(({ key }) => key)
      .join(' ');
    return { species, commonName, aliases, allKeys };
  });
}

/** Returns the matches, best first and in the order of `index` among equals. Blank matches all. */
export function searchSpeciesIndex(index: SpeciesIndex, queryText: string): Species[] {
  if (queryText.trim() === '') return index.map(({ species }) => species);
  const query = parseSearchText(queryText);
  if (query.key === '') return [];
  const matches = index
    .filter(({ allKeys }) => query.words.every((word) => allKeys.includes(word)))
    .map((entry) => ({ species: entry.species, rank: rankEntry(entry, query) }))
    .sort((first, second) => first.rank - second.rank);
  const entries = matches.length > 0 ? matches : findNearMatches(index, query.key);
  return entries.map(({ species }) => species);
}

/** Returns the entries with a name that is one edit (insertion, deletion, substitution or swap) from containing `key`. */
function findNearMatches(index: SpeciesIndex, key: string): SpeciesIndex {
  if (key.length < MIN_NEAR_MATCH_LENGTH) return [];
  const variants = [...key].flatMap((letter, offset) => {
    const head = key.slice(0, offset);
    const missingLetter = `${head}\\w${key.slice(offset)}`;
    const wrongOrExtraLetter = `${head}\\w?${key.slice(offset + 1)}`;
    const swappedLetters = `${head}${key.charAt(offset + 1)}${letter}${key.slice(offset + 2)}`;
    return [missingLetter, wrongOrExtraLetter, swappedLetters];
  });
  const pattern = new RegExp(variants.join('|'));
  // One edit leaves one half of `key` intact, which is far cheaper to test than `pattern`.
  const middle = Math.floor(key.length / 2);
  const halves = [key.slice(0, middle), key.slice(middle + 1)];
  const entries = index.filter(
    ({ allKeys }) => halves.some((half) => allKeys.includes(half)) && pattern.test(allKeys),
  );
  const commonNameEntries = entries.filter(({ commonName }) => pattern.test(commonName.key));
  return [...new Set([...commonNameEntries, ...entries])];
}

/** Returns the other name that best matches `queryText`, if no displayed name matches it. */
export function findMatchedOtherName(species: Species, queryText: string): string | undefined {
  const query = parseSearchText(queryText);
  const getRank = (name: string): number => rankName(parseSearchText(name), query);
  const isMatch = (name: string): boolean => getRank(name) < MATCH_RANKS.none;
  if (isMatch(species.commonName) || isMatch(species.scientificName)) return undefined;
  const matches = species.otherNames.filter(isMatch);
  return matches.sort((first, second) => getRank(first) - getRank(second))[0];
}

function rankEntry({ commonName, aliases }: IndexEntry, query: SearchText): number {
  const aliasRank = Math.min(...aliases.map((alias) => rankName(alias, query)));
  return Math.min(rankName(commonName, query), aliasRank + ALIAS_PENALTY);
}

function rankName(name: SearchText, query: SearchText): number {
  if (name.key === query.key) return MATCH_RANKS.exact;
  let remainder = name.key;
  let isWordPrefix = false;
  for (const word of name.words) {
    if (remainder === query.key) return MATCH_RANKS.lastWords;
    isWordPrefix ||= remainder.startsWith(query.key);
    remainder = remainder.slice(word.length);
  }
  if (isWordPrefix) return MATCH_RANKS.wordPrefix;
  if (query.words.every((prefix) => name.words.some((word) => word.startsWith(prefix)))) {
    return MATCH_RANKS.anyOrder;
  }
  return name.key.includes(query.key) ? MATCH_RANKS.substring : MATCH_RANKS.none;
}

function parseSearchText(text: string): SearchText {
  const words = foldText(text)
    .replace(/['‘’ʻ]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
  return { words, key: words.join('') };
}
