import type { CatchFields } from '@/domain/catch/catch';
import type { SnapshotWeather } from '@/domain/catch/snapshot';
import type { WaypointFields } from '@/domain/map/waypoint';
import { getStartOfDay, MINUTE_MS } from '@/domain/time/dateTime';

const TIME_ZONE = 'America/New_York';
const HARBOR = { lat: 32.7712, lon: -79.8946 };
const CREEK = { lat: 32.7905, lon: -79.8812 };
const JETTY = { lat: 32.7405, lon: -79.8605 };
const LAKE = { lat: 33.2815, lon: -80.0402 };

/** Around Herdsman Lake in Perth, where the dev server's sample archive has the detailed map. */
const PERTH_CATCHES = [
  { speciesId: 'perca-fluviatilis', lengthCm: 34, weightKg: 0.6, lat: -31.9168, lon: 115.7998 },
  { speciesId: 'cyprinus-carpio', lengthCm: 58, weightKg: 3.1, lat: -31.9272, lon: 115.8068 },
  { speciesId: 'perca-fluviatilis', lengthCm: 29, weightKg: 0.4, lat: -31.9305, lon: 115.8262 },
];
const PERTH_TRIP_DAYS_AGO = 88;

/** `weightKg` is that of a fish of `lengthCm`; weight grows with the cube of length. */
const SPECIES = [
  { id: 'sciaenops-ocellatus', lengthCm: 74, weightKg: 4.3, bait: 'Shrimp', spot: HARBOR },
  { id: 'lepomis-auritus', lengthCm: 22, weightKg: 0.3, bait: 'Popper', spot: LAKE },
  { id: 'micropterus-nigricans', lengthCm: 48, weightKg: 1.9, bait: 'Worm', spot: LAKE },
  { id: 'ictalurus-punctatus', lengthCm: 62, weightKg: 2.4, bait: 'Cut bait', spot: LAKE },
  { id: 'pomoxis-nigromaculatus', lengthCm: 31, weightKg: 0.5, bait: 'Jig', spot: LAKE },
  { id: 'cynoscion-nebulosus', lengthCm: 53, weightKg: 1.5, bait: 'Shrimp', spot: CREEK },
  { id: 'paralichthys-lethostigma', lengthCm: 46, weightKg: 1.2, bait: 'Jig', spot: HARBOR },
  { id: 'archosargus-probatocephalus', lengthCm: 41, weightKg: 1.6, bait: 'Crab', spot: JETTY },
];

// Each list repeats. Their lengths are coprime, so the combinations vary.
const SPECIES_INDEXES = [0, 1, 2, 3, 4, 2, 5, 0, 2, 1, 6, 2, 5, 0, 7, 1, 3];
const MINUTES_OF_DAY = [432, 1180, 415, 1275, 1110, 452, 385, 470, 1155, 510, 1165, 440, 735];
const SIZE_FACTORS = [1, 0.86, 1, 0.9, 0.87, 0.72, 0.95, 0.8, 0.66, 0.93, 0.77];
const NOTES = ['Tailing by the oyster bar as the tide dropped.', '', '', 'Took it on the drop.'];
const PRESSURE_TRENDS = ['falling', 'steady', 'falling', 'rising', 'falling'] as const;
const TIDE_STATES = ['falling', 'rising', 'high'] as const;
const WIND_DIRECTIONS = ['SW', 'S', 'NE', 'WSW', 'E', 'NNW', 'W'];

export const SAMPLE_WAYPOINTS: WaypointFields[] = [
  { name: 'Oyster bar', note: 'Best on a falling tide.', lat: 32.7638, lon: -79.8835 },
  { name: 'Boat ramp', note: '', lat: 32.7672, lon: -79.9468 },
  { name: 'Herdsman reeds', note: 'Redfin at dawn.', lat: -31.9232, lon: 115.8128 },
];

export interface SampleCatch {
  fields: CatchFields;
  weather: SnapshotWeather;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

function createSampleCatch(index: number, daysAgo: number, now: number): SampleCatch {
  const species = SPECIES[getCyclicItem(SPECIES_INDEXES, index)];
  const sizeFactor = getCyclicItem(SIZE_FACTORS, index);
  const caughtAt =
    getStartOfDay(now, TIME_ZONE, -daysAgo) + getCyclicItem(MINUTES_OF_DAY, index) * MINUTE_MS;
  return {
    fields: {
      speciesId: species.id,
      speciesText: null,
      photoKey: null,
      lengthCm: Math.round(species.lengthCm * sizeFactor),
      weightKg: Number((species.weightKg * sizeFactor ** 3).toFixed(1)),
      bait: species.bait,
      lat: species.spot.lat + 0.004 * Math.sin(index * 2.4),
      lon: species.spot.lon + 0.005 * Math.sin(index * 1.7),
      caughtAt,
      notes: getCyclicItem(NOTES, index),
      privacy: 'hidden',
      disposition: null,
    },
    weather: {
      status: 'ok',
      tempC: 21 - (index % 6),
      pressureMb: 1014 + (index % 9),
      pressureTrend: getCyclicItem(PRESSURE_TRENDS, index),
      windKph: 12 + (index % 8),
      windDir: getCyclicItem(WIND_DIRECTIONS, index),
      cloudPct: (40 + index * 30) % 100,
      tideState: species.spot === LAKE ? 'none' : getCyclicItem(TIDE_STATES, index),
      fetchedAt: caughtAt,
    },
  };
}

function createPerthCatches(now: number): SampleCatch[] {
  const startOfDay = getStartOfDay(now, 'Australia/Perth', -PERTH_TRIP_DAYS_AGO);
  return PERTH_CATCHES.map((perthFields, index) => {
    const { fields, weather } = createSampleCatch(index, PERTH_TRIP_DAYS_AGO, now);
    const caughtAt = startOfDay + (6 + index) * 60 * MINUTE_MS;
    return {
      fields: { ...fields, ...perthFields, caughtAt, bait: 'Worm', notes: '' },
      weather: { ...weather, tideState: 'none', fetchedAt: caughtAt },
    };
  });
}

/** `count` catches around Charleston, spread over the `dayCount` days before the day of `now`. */
export function createSampleCatches(now: number, count = 48, dayCount = 90): SampleCatch[] {
  return Array.from({ length: count }, (_, index) =>
    createSampleCatch(index, 1 + Math.floor((index * dayCount) / count), now),
  );
}

/** 45 catches around Charleston and, before them, three from a day in Perth. */
export function createSampleLog(now: number): SampleCatch[] {
  return [...createSampleCatches(now, 45, 84), ...createPerthCatches(now)];
}
