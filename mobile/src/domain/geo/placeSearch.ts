/**
 * Search over one string that holds a line per place, most populous first:
 * "\nsaint petersburg|sankt_peterburg|". String.indexOf scans it natively, which is fast on Hermes
 * and needs no index to be built when the file loads.
 */
import { foldText } from '../text';
export interface PlaceSearchIndex {
  text: string;
  /** The offset in `text` of each place's line. */
  lineOffsets: Uint32Array;
}

const ABBREVIATIONS: Record<string, string> = { st: 'saint', ft: 'fort', mt: 'mount' };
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

/** Reduces a name or query to lower-case ASCII words: "St. John’s" becomes "saint johns". */
export function normalizePlaceName(name: string): string {
  return foldText(name)
    .replace(/['‘’ʻʼ`]/g, '')
    .replace(/[^a-z0-9]/g, (character) => TRANSLITERATIONS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim()
    .replace(/\b(st|ft|mt)(?= )/g, (abbreviation) => ABBREVIATIONS[abbreviation]);
}

/** An alias has no spaces, so that a query matches it only from its start. */
function toAliasKey(key: string): string {
  return key.replace(/ /g, '_');
}

export function createSearchLine(name: string, aliases: string[]): string {
  const nameKey = normalizePlaceName(name);
  const aliasKeys = aliases.map(normalizePlaceName).filter((key) => key && key !== nameKey);
  return `\n${[nameKey, ...new Set(aliasKeys.map(toAliasKey))].join('|')}|`;
}

function findLineIndex(lineOffsets: Uint32Array, offset: number): number {
  let low = 0;
  let high = lineOffsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (lineOffsets[middle] <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function findLines({ text, lineOffsets }: PlaceSearchIndex, pattern: string, limit: number) {
  const lineIndices: number[] = [];
  let offset = text.indexOf(pattern);
  while (offset !== -1 && lineIndices.length < limit) {
    const lineIndex = findLineIndex(lineOffsets, offset);
    lineIndices.push(lineIndex);
    offset = text.indexOf(pattern, lineOffsets[lineIndex + 1] ?? text.length);
  }
  return lineIndices;
}

/** Indices of the places whose name or alias equals `key`, most populous first. */
export function findExactMatches(index: PlaceSearchIndex, key: string, limit: number): number[] {
  return [
    ...findLines(index, `\n${key}|`, limit),
    ...findLines(index, `|${toAliasKey(key)}|`, limit),
  ].sort((left, right) => left - right);
}

/** Indices of the places where `key` starts the name, then a later word, then an alias. */
export function findPrefixMatches(index: PlaceSearchIndex, key: string, limit: number): number[] {
  return [`\n${key}`, ` ${key}`, `|${toAliasKey(key)}`].flatMap((pattern) =>
    findLines(index, pattern, limit),
  );
}
