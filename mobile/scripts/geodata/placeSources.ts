/** Reads GeoNames' towns and the server's tide stations as the rows of the place file. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { type Coordinates, getDistanceKm } from '../../src/domain/geo/geo';
import type { PlaceArea } from '../../src/domain/geo/placeFile';
import { splitPlaceWords } from '../../src/domain/geo/placeWords';
import { findTimeZone } from '../../src/domain/time/timeZones';

export interface PlaceRow extends Coordinates {
  name: string;
  aliases: string[];
  population: number;
  countryCode: string;
  area: PlaceArea;
}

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

interface Station extends Coordinates {
  id: string;
  name: string;
  country: string;
}

const STATIONS_PATH = path.join(__dirname, '../../../server/src/creel/tides/data/stations.json.gz');
/** A station ranks like a town of this size. */
const STATION_POPULATION = 1500;
/** A station takes the region of the nearest town within this many degrees of latitude. */
const STATION_SEARCH_DEGREES = 3;

/** Larger cities are often known by a second name, such as "München", "Bombay" or "東京". */
const MIN_ALIAS_POPULATION = 200_000;
/** Excludes airport codes (all capitals) and machine transliterations (none). */
const LATIN_ALIAS_PATTERN = /^\p{Lu}[\p{Script=Latin} .'-]*\p{Ll}$/u;
const NON_LATIN_ALIAS_PATTERN =
  /^[\p{scx=Cyrl}\p{scx=Grek}\p{scx=Arab}\p{scx=Hebr}\p{scx=Deva}\p{scx=Thai}\p{scx=Hani}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang} -]+$/u;

/** Abbreviations that people type and GeoNames lacks, by the name of a country or region. */
const AREA_ABBREVIATIONS: Partial<Record<string, string>> = {
  'United Kingdom': 'UK Britain',
  'United Arab Emirates': 'UAE',
  'Northern Ireland': 'NI',
  'Australian Capital Territory': 'ACT',
  'New South Wales': 'NSW',
  'Northern Territory': 'NT',
  Queensland: 'QLD',
  'South Australia': 'SA',
  Tasmania: 'TAS',
  Victoria: 'VIC',
  'Western Australia': 'WA',
  Alberta: 'AB',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'Newfoundland and Labrador': 'NL',
  'Northwest Territories': 'NT NWT',
  'Nova Scotia': 'NS',
  Nunavut: 'NU',
  Ontario: 'ON',
  'Prince Edward Island': 'PE PEI',
  Quebec: 'QC',
  Saskatchewan: 'SK',
  Yukon: 'YT',
  'KwaZulu-Natal': 'KZN',
};

function readJson<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as Content;
}

/** One alias for each spelling that the search distinguishes. */
function listAliases({ name, population, alternatenames }: City): string[] {
  if (population < MIN_ALIAS_POPULATION) return [];
  const getKey = (alias: string) => splitPlaceWords(alias).join(' ');
  const aliasesByKey = new Map(
    alternatenames
      .filter((alias) => LATIN_ALIAS_PATTERN.test(alias) || NON_LATIN_ALIAS_PATTERN.test(alias))
      .map((alias) => [getKey(alias), alias]),
  );
  aliasesByKey.delete(getKey(name));
  return [...aliasesByKey.values()];
}

export function readTowns(cityDirectory: string, regionDirectory: string): PlaceRow[] {
  const cities = readJson<Record<string, City>>(cityDirectory, 'cities500.json');
  const countries = readJson<Record<string, { name: string; iso3: string }>>(
    cityDirectory,
    'countries.json',
  );
  const regions = readJson<{ code: string; name: string }[]>(regionDirectory, 'admin1.json');
  const regionNames = new Map(regions.map(({ code, name }) => [code, name]));

  function createArea({ countrycode, admin1code, timezone }: City): PlaceArea {
    const region = regionNames.get(`${countrycode}.${admin1code}`) ?? '';
    const country = countries[countrycode].name.trim();
    const regionCode = /^[A-Z]+$/.test(admin1code) ? admin1code : '';
    const codes = [regionCode, countrycode, countries[countrycode].iso3];
    const abbreviations = [region, country].map((name) => AREA_ABBREVIATIONS[name] ?? '');
    const words = [region, country, ...codes, ...abbreviations].flatMap(splitPlaceWords);
    return { region, country, timeZone: timezone, searchKey: ` ${words.join(' ')} ` };
  }

  return Object.values(cities).map((city) => ({
    name: city.name,
    aliases: listAliases(city),
    lat: city.latitude,
    lon: city.longitude,
    population: city.population,
    countryCode: city.countrycode,
    area: createArea(city),
  }));
}

/** Omits the few stations that have no town within STATION_SEARCH_DEGREES. */
export function readStations(towns: PlaceRow[]): (PlaceRow & { stationId: string })[] {
  const stations = JSON.parse(gunzipSync(readFileSync(STATIONS_PATH)).toString()) as Station[];
  return stations.flatMap((station) => {
    const { id, name, lat, lon, country } = station;
    const candidates = towns.filter(
      (town) => town.countryCode === country && Math.abs(town.lat - lat) < STATION_SEARCH_DEGREES,
    );
    if (candidates.length === 0) return [];
    const nearestTown = candidates.reduce((nearest, town) =>
      getDistanceKm(station, town) < getDistanceKm(station, nearest) ? town : nearest,
    );
    const area = { ...nearestTown.area, timeZone: findTimeZone(station) };
    const population = STATION_POPULATION;
    return { stationId: id, name, aliases: [], lat, lon, population, countryCode: country, area };
  });
}
