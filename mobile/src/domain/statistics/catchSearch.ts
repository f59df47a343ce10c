import { type CatchSpecies, getTextKey } from '../catch/catch';
import { getCatchName, getCatchSpecies } from '../catch/catchNames';
import { memoize } from '../collections';
import { foldText } from '../text';
import type { AnnotatedCatch } from './annotatedCatch';

/** The keys that a query word, or a run of words, is searched as: as typed and in the singular. */
type WordKeys = string[];

interface SearchTerm {
  keys: WordKeys;
  /** `keys`, each after a space. */
  wordStarts: string[];
}

interface SearchEntry {
  item: AnnotatedCatch;
  /** The keys of the name that the catch is listed under, and of the bait. */
  nameText: string;
  /** The notes, the spot and the year. */
  wordText: string;
}

/** Returns the catches that match `query`, in their order. A blank `query` matches all. */
export type CatchSearch = (query: string) => AnnotatedCatch[];

const MIN_SINGULAR_LENGTH = 3;
const WORD_SEPARATORS = /[\s.,;:!?()[\]"“”/-]+/g;
const APOSTROPHES = /['‘’]/g;

/** Lower case without accents, with one space before each word. */
function toWordText(text: string): string {
  return ` ${foldText(text).replace(APOSTROPHES, '')}`.replace(WORD_SEPARATORS, ' ');
}

function toNameKey(name: string): string {
  return getTextKey(toWordText(name));
}

/** "flies" gives "fly", "leeches" gives "leech" and "worms" gives "worm"; "bass" stays. */
function getWordKeys(word: string): WordKeys {
  const singulars = [
    word.replace(/ies$/, 'y'),
    word.replace(/(s|x|ch|sh|o)es$/, '$1'),
    word.replace(/([^s])s$/, '$1'),
  ].filter((singular) => singular.length >= MIN_SINGULAR_LENGTH);
  return [...new Set([word, ...singulars])];
}

/** The indexes of the `words` that, alone or in a run, are the whole of one of `nameKeys`. */
function findWholeNameIndexes(words: string[], nameKeys: string[]): number[] {
  const indexes: number[] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      const runKeys = getWordKeys(words.slice(start, end).join(''));
      if (!runKeys.some((key) => nameKeys.includes(key))) continue;
      for (let index = start; index < end; index += 1) indexes.push(index);
    }
  }
  return indexes;
}

/**
 * Whether each of `words` is in a name of the species. Another name counts only as a whole, or
 * "bass" would find red drum ("channel bass").
 */
function matchSpecies(record: CatchSpecies, words: string[]): boolean[] {
  const species = getCatchSpecies(record);
  const nameKeys = [species?.commonName, species?.scientificName].flatMap((name) =>
    name ? [toNameKey(name)] : [],
  );
  const otherNameIndexes = findWholeNameIndexes(words, species?.otherNames.map(toNameKey) ?? []);
  return words.map(
    (word, index) =>
      otherNameIndexes.includes(index) ||
      getWordKeys(word).some((key) => nameKeys.some((nameKey) => nameKey.includes(key))),
  );
}

function createSearchTerm(word: string): SearchTerm {
  const keys = getWordKeys(word);
  return { keys, wordStarts: keys.map((key) => ` ${key}`) };
}

function matchesTerm({ nameText, wordText }: SearchEntry, term: SearchTerm): boolean {
  return (
    term.keys.some((key) => nameText.includes(key)) ||
    term.wordStarts.some((wordStart) => wordText.includes(wordStart))
  );
}

/**
 * Every word of a query must be in the catch's species or bait, or start a word of its notes, its
 * spot or its year.
 */
export function createCatchSearch(catches: readonly AnnotatedCatch[]): CatchSearch {
  const getNameKey = memoize(toNameKey);
  const getWordText = memoize(toWordText);
  const entries: SearchEntry[] = catches.map((item) => ({
    item,
    nameText: `${getNameKey(getCatchName(item.record))} ${getNameKey(item.record.bait ?? '')}`,
    wordText: `${getWordText(item.record.notes)}${getWordText(item.spot?.name ?? '')} ${item.year}`,
  }));

  return (query) => {
    const words = toWordText(query).split(' ').filter(Boolean);
    // The words that the species' names leave to be found in the other fields.
    const getRemainingTerms = memoize((speciesId: string | null) => {
      const speciesMatches = matchSpecies({ speciesId, speciesText: null }, words);
      return words.filter((_word, index) => !speciesMatches[index]).map(createSearchTerm);
    });
    return entries
      .filter((entry) =>
        getRemainingTerms(entry.item.record.speciesId).every((term) => matchesTerm(entry, term)),
      )
      .map(({ item }) => item);
  };
}
