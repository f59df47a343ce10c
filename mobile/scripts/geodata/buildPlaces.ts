/**
 * Writes assets/data/places.zip in the format of src/domain/geo/placeFile.ts. Run by build.sh,
 * which supplies both directories.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import {
  COORDINATE_SCALE,
  MAGNITUDE_SCALE,
  MAX_WORD_COUNT,
  TIER_ENDS,
} from '../../src/domain/geo/placeFile';
import { splitPlaceWords } from '../../src/domain/geo/placeWords';
import { type PlaceRow, readStations, readTowns } from './placeSources';

const OUTPUT_PATH = path.join(__dirname, '../../assets/data/places.zip');
/** GeoNames lists some seats of government with a population of 0. */
const MIN_POPULATION = 100;

function sortIntoTiers(towns: PlaceRow[]): PlaceRow[] {
  const ranking = [...towns].sort((first, second) => second.population - first.population);
  return TIER_ENDS.flatMap((tierEnd, index) =>
    ranking
      .slice(TIER_ENDS[index - 1] ?? 0, tierEnd)
      .sort((first, second) => first.lat - second.lat),
  );
}

function getOffsets(parts: Uint8Array[]): Uint32Array {
  const offsets = new Uint32Array(parts.length + 1);
  parts.forEach((part, index) => (offsets[index + 1] = offsets[index] + part.length));
  return offsets;
}

function getMagnitude({ population }: PlaceRow): number {
  return Math.round(Math.log10(Math.max(population, MIN_POPULATION)) * MAGNITUDE_SCALE);
}

function listWordEntries(wordsByName: string[][]): number[] {
  const entries = wordsByName.flatMap((words, nameIndex) =>
    words.map((word, wordIndex) => ({ word, entry: nameIndex * MAX_WORD_COUNT + wordIndex })),
  );
  // By UTF-16 code unit, as the search compares words.
  entries.sort(
    (first, second) => Number(first.word > second.word) - Number(first.word < second.word),
  );
  return entries.map(({ entry }) => entry);
}

function toBytes(column: Int32Array | Uint32Array | Uint16Array): Uint8Array {
  return new Uint8Array(column.buffer);
}

function toCoordinateColumn(values: number[]): Uint8Array {
  return toBytes(Int32Array.from(values, (value) => Math.round(value * COORDINATE_SCALE)));
}

const [cityDirectory, regionDirectory] = process.argv.slice(2);
const towns = sortIntoTiers(readTowns(cityDirectory, regionDirectory));
const stations = readStations(towns);
const places = [...towns, ...stations];

const areaTexts = places.map(({ area }) => JSON.stringify(area));
const areaIndices = new Map([...new Set(areaTexts)].map((areaText, index) => [areaText, index]));
const aliases = places.flatMap((place, id) => place.aliases.map((name) => ({ name, id })));
const names = [...places, ...aliases].map(({ name }) => name);
const encodedNames = names.map((name) => strToU8(name));
const wordsByName = names.map((name) => splitPlaceWords(name).slice(0, MAX_WORD_COUNT));

const townCountsByName = new Map<string, number>();
for (const { name } of towns) townCountsByName.set(name, (townCountsByName.get(name) ?? 0) + 1);

// Stored without compression: inflating in JavaScript is slow, and the app package is compressed.
const archive = zipSync(
  {
    'areas.json': strToU8(`[${[...areaIndices.keys()].join()}]`),
    'stationIds.json': strToU8(JSON.stringify(stations.map(({ stationId }) => stationId))),
    'latitudes.i32': toCoordinateColumn(places.map(({ lat }) => lat)),
    'longitudes.i32': toCoordinateColumn(places.map(({ lon }) => lon)),
    'areaIndices.u16': toBytes(Uint16Array.from(areaTexts, (text) => areaIndices.get(text)!)),
    'magnitudes.u8': Uint8Array.from(places, getMagnitude),
    'ambiguityFlags.u8': Uint8Array.from(places, ({ name }) =>
      Number((townCountsByName.get(name) ?? 0) > 1),
    ),
    'names.txt': Buffer.concat(encodedNames),
    'nameOffsets.u32': toBytes(getOffsets(encodedNames)),
    'wordCounts.u8': Uint8Array.from(wordsByName, (words) => words.length),
    'aliasPlaceIds.u32': toBytes(Uint32Array.from(aliases, ({ id }) => id)),
    'wordEntries.u32': toBytes(Uint32Array.from(listWordEntries(wordsByName))),
  },
  { level: 0, mtime: new Date(2000, 0, 1) },
);
writeFileSync(OUTPUT_PATH, archive);
const sizeMb = (archive.length / 1e6).toFixed(2);
console.log(`places.zip: ${towns.length} towns, ${stations.length} stations, ${sizeMb} MB`);
