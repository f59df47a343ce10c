import { foldText } from '../text';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);
/** Letters that Unicode does not decompose into a base letter and a mark. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

const TRANSLITERATED_LETTERS = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');
/** Anything but digits and letters. Hermes has no Unicode property escapes, hence the ranges. */
const SEPARATORS = /[^a-z0-9\u00df-\u02af\u0370-\u1fff\u3040-\ud7ff]+/;

/** The lower-case words of a name or query, without accents: "St. John’s" is saint, johns. */
export function splitPlaceWords(name: string): string[] {
  const words = foldText(name)
    .replace(/['‘’ʻʼ`]/g, '')
    .replace(TRANSLITERATED_LETTERS, (letter) => TRANSLITERATIONS[letter])
    .split(SEPARATORS)
    .filter((word) => word !== '');
  // As the last word of a query, "st" can be the start of "Stockholm".
  return words.map((word, index) =>
    index < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
  );
}
