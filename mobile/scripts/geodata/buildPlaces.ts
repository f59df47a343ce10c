/** Writes assets/data/places.zip from GeoNames. Run by build.sh, which supplies both directories. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { PLACE_COORDINATE_SCALE, type PlaceArea } from '../../src/domain/geo/places';
import { createSearchLine, normalizePlaceName } from '../../src/domain/geo/placeSearch';

interface City {
  name: string;
  latitude: number;
  longitude: number;
  countrycode: string;
  admin1code: string;
  population: number;
  timezone: string;
  alternatenames: string[];
}

const OUTPUT_PATH = path.join(__dirname, '../../assets/data/places.zip');
/** Larger cities are often known by a second name, such as "München" or "Bombay". */
const MIN_ALIAS_POPULATION = 200_000;
/** Excludes other scripts, airport codes (all capitals) and machine transliterations (none). */
const ALIAS_PATTERN = /^\p{Lu}[\p{Script=Latin} .'-]*\p{Ll}$/u;
/** Names that people type for a country, beyond its English name and ISO codes. */
const COUNTRY_ALIASES: Record<string, string> = { GB: 'UK', AE: 'UAE' };

function readJson<T>(directory: string, fileName: string): T {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as T;
}

function getOffsets(parts: { length: number }[]): Uint32Array {
  const offsets = new Uint32Array(parts.length + 1);
  parts.forEach((part, index) => (offsets[index + 1] = offsets[index] + part.length));
  return offsets;
}

function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function toBytes(column: Int32Array | Uint32Array | Uint16Array): Uint8Array {
  return new Uint8Array(column.buffer);
}

function toCoordinateColumn(values: number[]): Uint8Array {
  return toBytes(Int32Array.from(values, (value) => Math.round(value * PLACE_COORDINATE_SCALE)));
}

const [cityDirectory, regionDirectory] = process.argv.slice(2);
const cities = Object.values(readJson<Record<string, City>>(cityDirectory, 'cities5000.json')).sort(
  (left, right) => right.population - left.population,
);
const countries = readJson<Record<string, { name: string; iso3: string }>>(
  cityDirectory,
  'countries.json',
);
const regions = readJson<{ code: string; name: string }[]>(regionDirectory, 'admin1.json');
const regionNames = new Map(regions.map(({ code, name }) => [code, name]));

function createArea({ countrycode, admin1code, timezone }: City): PlaceArea {
  const region = regionNames.get(`${countrycode}.${admin1code}`) ?? '';
  const { name, iso3 } = countries[countrycode];
  const regionCode = /^[A-Z]+$/.test(admin1code) ? admin1code : '';
  const words = [region, regionCode, name, countrycode, iso3, COUNTRY_ALIASES[countrycode] ?? ''];
  const searchKey = ` ${words.filter(Boolean).map(normalizePlaceName).join(' ')}`;
  return { region, country: name.trim(), timeZone: timezone, searchKey };
}

function getAliases({ population, alternatenames }: City): string[] {
  if (population < MIN_ALIAS_POPULATION) return [];
  return alternatenames.filter((alias) => ALIAS_PATTERN.test(alias));
}

const cityAreas = cities.map((city) => JSON.stringify(createArea(city)));
const areaIndices = new Map([...new Set(cityAreas)].map((area, index) => [area, index]));
const names = cities.map((city) => strToU8(city.name));
const searchLines = cities.map((city) => createSearchLine(city.name, getAliases(city)));

// Stored without compression: inflating in JavaScript is slow, and the app package is compressed.
const archive = zipSync(
  {
    'latitudes.i32': toCoordinateColumn(cities.map((city) => city.latitude)),
    'longitudes.i32': toCoordinateColumn(cities.map((city) => city.longitude)),
    'areaIndices.u16': toBytes(Uint16Array.from(cityAreas, (area) => areaIndices.get(area)!)),
    'areas.json': strToU8(escapeNonAscii(`[${[...areaIndices.keys()].join()}]`)),
    'names.txt': Buffer.concat(names),
    'nameOffsets.u32': toBytes(getOffsets(names)),
    'search.txt': strToU8(searchLines.join('')),
    'searchOffsets.u32': toBytes(getOffsets(searchLines)),
  },
  { level: 0, mtime: new Date(2000, 0, 1) },
);
writeFileSync(OUTPUT_PATH, archive);
console.log(`places.zip: ${cities.length} places, ${(archive.length / 1e6).toFixed(2)} MB`);
