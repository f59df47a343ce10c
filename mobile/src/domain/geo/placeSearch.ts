/**
 * Place search on the file's sorted word index, so that nothing is built when the file loads. Each
 * word of a query must match a word of the name or of the area, in any order.
 */
import { findFirstIndex } from '../numbers';
import { type Coordinates, getDistanceKm } from './geo';
import {
  COORDINATE_SCALE,
  getPlaceCoordinates,
  MAGNITUDE_SCALE,
  MAX_WORD_COUNT,
  type PlaceFile,
} from './placeFile';
import { splitPlaceWords } from './placeWords';

const WORD_INDEX_BITS = Math.log2(MAX_WORD_COUNT);
const WORD_INDEX_MASK = MAX_WORD_COUNT - 1;

const MAX_QUERY_LENGTH = 80;
const MAX_QUERY_WORD_COUNT = 6;
/** A shorter word that is followed by another matches only a whole word. */
const MIN_PREFIX_LENGTH = 3;

/** A word with more entries, such as "s", selects only places that are large or nearby. */
const MAX_UNFILTERED_ENTRY_COUNT = 600;
const LARGE_TOWN_RANK = 4096;
const NEARBY_DEGREES = 0.7;

/** A score is log10 of the population plus these, so one point equals ten times the people. */
const SCORE = {
  /** The query has every word of the name, in full. */
  exactName: 2,
  /** Without it, "york" would rank New York above York. */
  missingFirstWord: -1.5,
  alias: -1.5,
  /** So that "port" finds places named Port before places in Portugal. */
  areaWord: -1,
  maxProximity: 4,
};
/** The proximity score is at its maximum within the first distance, and zero beyond the second. */
const PROXIMITY_RANGE_KM = [10, 3000];

/** A query word, with its matches in `wordEntries`: whole words up to `exactEnd`, then prefixes. */
interface Term {
  start: number;
  exactEnd: number;
  end: number;
  /** What an area's `searchKey` must contain. */
  areaPattern: string;
  /** By name index: bit N is set where word N of the name matches. */
  wordMasks: Uint8Array;
  /** By name index: 1 where a whole word matches. */
  exactFlags: Uint8Array;
}

function getEntryWord(file: PlaceFile, entryIndex: number): string {
  const entry = file.wordEntries[entryIndex];
  return splitPlaceWords(file.getName(entry >> WORD_INDEX_BITS))[entry & WORD_INDEX_MASK];
}

function getPlaceId(file: PlaceFile, nameIndex: number): number {
  const placeCount = file.latitudes.length;
  return nameIndex < placeCount ? nameIndex : file.aliasPlaceIds[nameIndex - placeCount];
}

function createTerm(file: PlaceFile, word: string, isPrefix: boolean): Term {
  const { wordEntries, wordCounts } = file;
  const findEntry = (predicate: (entryWord: string) => boolean) =>
    findFirstIndex(0, wordEntries.length, (index) => predicate(getEntryWord(file, index)));
  const start = findEntry((entryWord) => entryWord >= word);
  const exactEnd = findEntry((entryWord) => entryWord > word);
  const end = isPrefix ? findEntry((entryWord) => entryWord > `${word}\uffff`) : exactEnd;

  const wordMasks = new Uint8Array(wordCounts.length);
  const exactFlags = new Uint8Array(wordCounts.length);
  for (let index = start; index < end; index += 1) {
    const entry = wordEntries[index];
    wordMasks[entry >> WORD_INDEX_BITS] |= 1 << (entry & WORD_INDEX_MASK);
  }
  for (let index = start; index < exactEnd; index += 1) {
    exactFlags[wordEntries[index] >> WORD_INDEX_BITS] = 1;
  }
  const areaPattern = isPrefix ? ` ${word}` : ` ${word} `;
  return { start, exactEnd, end, areaPattern, wordMasks, exactFlags };
}

/** The name indices of the entries from `start` to `end` that are worth scoring. */
function listCandidates(file: PlaceFile, start: number, end: number, near?: Coordinates): number[] {
  const { wordEntries, latitudes, longitudes } = file;
  const isFiltered = end - start > MAX_UNFILTERED_ENTRY_COUNT;
  const minFilteredIndex = isFiltered ? LARGE_TOWN_RANK : Infinity;
  const nearbySpan = near ? NEARBY_DEGREES * COORDINATE_SCALE : 0;
  const south = (near?.lat ?? 0) * COORDINATE_SCALE - nearbySpan;
  const north = south + 2 * nearbySpan;
  const nearLon = (near?.lon ?? 0) * COORDINATE_SCALE;

  // The loop runs up to 50,000 times a keystroke, so it calls no function for most entries.
  const nameIndices: number[] = [];
  for (let index = start; index < end; index += 1) {
    const nameIndex = wordEntries[index] >> WORD_INDEX_BITS;
    const lat = latitudes[nameIndex];
    const isNearby =
      lat > south && lat < north && Math.abs(longitudes[nameIndex] - nearLon) < nearbySpan;
    if (isNearby || nameIndex < minFilteredIndex) nameIndices.push(nameIndex);
  }
  return nameIndices;
}

function getProximityScore(distanceKm: number): number {
  const [minKm, maxKm] = PROXIMITY_RANGE_KM;
  const fraction = Math.log(maxKm / Math.max(distanceKm, minKm)) / Math.log(maxKm / minKm);
  return SCORE.maxProximity * Math.max(fraction, 0);
}

/** Null where a term matches neither the name nor the area. */
function scoreName(file: PlaceFile, terms: Term[], nameIndex: number, near?: Coordinates) {
  const id = getPlaceId(file, nameIndex);
  let score = file.magnitudes[id] / MAGNITUDE_SCALE;
  let wordMask = 0;
  let exactWordCount = 0;
  for (const term of terms) {
    if (term.wordMasks[nameIndex] !== 0) {
      wordMask |= term.wordMasks[nameIndex];
      exactWordCount += term.exactFlags[nameIndex];
    } else if (file.areas[file.areaIndices[id]].searchKey.includes(term.areaPattern)) {
      score += SCORE.areaWord;
    } else {
      return null;
    }
  }
  const hasFirstWord = (wordMask & 1) !== 0;
  if (!hasFirstWord) score += SCORE.missingFirstWord;
  if (exactWordCount >= file.wordCounts[nameIndex]) score += SCORE.exactName;
  if (nameIndex !== id) score += SCORE.alias;
  if (near) score += getProximityScore(getDistanceKm(near, getPlaceCoordinates(file, id)));
  return score;
}

/** The ids of the places that match `query`, best first. */
export function searchPlaceIds(file: PlaceFile, query: string, near?: Coordinates): number[] {
  const words = splitPlaceWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
  const terms = words.map((word, index) =>
    createTerm(file, word, index === words.length - 1 || word.length >= MIN_PREFIX_LENGTH),
  );
  const candidates = new Set(
    terms.flatMap(({ start, exactEnd, end }) => [
      ...listCandidates(file, start, exactEnd, near),
      ...listCandidates(file, exactEnd, end, near),
    ]),
  );

  const matches: { id: number; score: number }[] = [];
  for (const nameIndex of candidates) {
    const score = scoreName(file, terms, nameIndex, near);
    if (score !== null) matches.push({ id: getPlaceId(file, nameIndex), score });
  }
  matches.sort((first, second) => second.score - first.score);
  return [...new Set(matches.map(({ id }) => id))];
}
