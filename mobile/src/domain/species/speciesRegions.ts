import type { Coordinates } from '../geo/geo';
import { REGION_BOXES } from './regionBoxes.generated';

/** Ordered so that a group of FAO areas is matched before its members. */
const SEA_NAMES: [name: string, regions: string[]][] = [
  [
    'Atlantic Ocean',
    ['atlantic-nw', 'atlantic-ne', 'atlantic-wc', 'atlantic-ec', 'atlantic-sw', 'atlantic-se'],
  ],
  ['Western Atlantic', ['atlantic-nw', 'atlantic-wc', 'atlantic-sw']],
  ['Eastern Atlantic', ['atlantic-ne', 'atlantic-ec', 'atlantic-se']],
  ['North Atlantic', ['atlantic-nw', 'atlantic-ne']],
  ['North-west Atlantic', ['atlantic-nw']],
  ['North-east Atlantic', ['atlantic-ne']],
  ['Tropical western Atlantic', ['atlantic-wc']],
  ['Atlantic off West Africa', ['atlantic-ec']],
  ['South-west Atlantic', ['atlantic-sw']],
  ['South-east Atlantic', ['atlantic-se']],
  ['Mediterranean or Black Sea', ['mediterranean-black']],
  ['Indian Ocean', ['indian-w', 'indian-e']],
  ['Western Indian Ocean', ['indian-w']],
  ['Eastern Indian Ocean', ['indian-e']],
  [
    'Pacific Ocean',
    ['pacific-nw', 'pacific-ne', 'pacific-wc', 'pacific-ec', 'pacific-sw', 'pacific-se'],
  ],
  ['Western Pacific', ['pacific-nw', 'pacific-wc', 'pacific-sw']],
  ['Eastern Pacific', ['pacific-ne', 'pacific-ec', 'pacific-se']],
  ['North Pacific', ['pacific-nw', 'pacific-ne']],
  ['North-west Pacific', ['pacific-nw']],
  ['North-east Pacific', ['pacific-ne']],
  ['Tropical western Pacific', ['pacific-wc']],
  ['East-central Pacific', ['pacific-ec']],
  ['South-west Pacific', ['pacific-sw']],
  ['South-east Pacific', ['pacific-se']],
  ['Arctic Ocean', ['arctic']],
];

const CONTINENT_NAMES: [name: string, regions: string[]][] = [
  ['North America', ['inland-north-america']],
  ['South America', ['inland-south-america']],
  ['Europe', ['inland-europe']],
  ['Africa', ['inland-africa']],
  ['Asia', ['inland-asia']],
  ['Oceania', ['inland-oceania']],
];

/** Widens every box, because the outlines are coarse and a coast can lie just outside its sea. */
const BOX_MARGIN_DEGREES = 1;

/** Returns the regions at `position`. A coast has both an inland region and a sea. */
export function findRegionsAt({ lat, lon }: Coordinates): string[] {
  const isBetween = (value: number, min: number, max: number): boolean =>
    value >= min - BOX_MARGIN_DEGREES && value <= max + BOX_MARGIN_DEGREES;
  return Object.keys(REGION_BOXES).filter((region) =>
    REGION_BOXES[region].some(
      ([south, north, west, east]) =>
        isBetween(lat, south, north) &&
        // `east` exceeds 180 in a box that crosses the antimeridian.
        (isBetween(lon, west, east) || isBetween(lon + 360, west, east)),
    ),
  );
}

/** Names the continents whose inland waters are among `regions`. */
export function listContinentNames(regions: string[]): string[] {
  return selectNames(CONTINENT_NAMES, regions);
}

/** Names the seas among `regions`, merging areas that make up one ocean or one side of it. */
export function listSeaNames(regions: string[]): string[] {
  return selectNames(SEA_NAMES, regions);
}

function selectNames(table: [name: string, regions: string[]][], regions: string[]): string[] {
  const unnamedRegions = new Set(regions);
  const names: string[] = [];
  for (const [name, members] of table) {
    if (members.every((region) => unnamedRegions.has(region))) {
      names.push(name);
      members.forEach((region) => unnamedRegions.delete(region));
    }
  }
  return names;
}
