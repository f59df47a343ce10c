/** The second step of a catch import: the angler's choices complete the rows. */
import type { CatchSpecies } from '../catch/catch';
import { groupItems } from '../collections';
import type { Coordinates } from '../geo/geo';
import { foldText } from '../text';
import { findTimeZone } from '../time/timeZones';
import type { CatchRow, RowSpot } from './csv/catchRows';
import { resolveRowTime } from './csv/rowTime';
import { type ImportedCatch, type KnownRecords, NEW_CATCH_DEFAULTS } from './records';
import type { SpeciesMatch } from './speciesMatching';

/** Each choice applies to all rows with that key. */
export interface CatchChoices {
  /** By `SpeciesMatch.key`. */
  species: ReadonlyMap<string, CatchSpecies>;
  /** By `Place.key`. */
  spots: ReadonlyMap<string, RowSpot>;
}

export interface UnmatchedSpecies extends SpeciesMatch {
  rowCount: number;
}

/** A place name of the rows without a position; empty for those without a name too. */
export interface Place {
  key: string;
  name: string;
  rowCount: number;
}

export function toRowSpot({ lat, lon }: Coordinates): RowSpot {
  return { lat, lon, timeZone: findTimeZone({ lat, lon }) };
}

export function getPlaceKey(placeName: string): string {
  return foldText(placeName);
}

/** One item for each key, with its number of rows, most frequent first. */
function countByKey<Item extends { key: string }>(items: Item[]): (Item & { rowCount: number })[] {
  const counted = new Map<string, Item & { rowCount: number }>();
  for (const item of items) {
    const entry = counted.get(item.key) ?? { ...item, rowCount: 0 };
    entry.rowCount += 1;
    counted.set(item.key, entry);
  }
  return [...counted.values()].sort((first, second) => second.rowCount - first.rowCount);
}

export function listUnmatchedSpecies(rows: CatchRow[]): UnmatchedSpecies[] {
  return countByKey(rows.map(({ species }) => species).filter((match) => match.species === null));
}

export function listPlaces(rows: CatchRow[]): Place[] {
  return countByKey(
    rows
      .filter(({ spot }) => spot === null)
      .map(({ placeName }) => ({ key: getPlaceKey(placeName), name: placeName })),
  );
}

/** Null for a row without a name, until the angler chooses its species. */
export function getRowSpecies(
  { species: match }: CatchRow,
  choices: CatchChoices,
): CatchSpecies | null {
  const typedSpecies = match.name === '' ? null : { speciesId: null, speciesText: match.name };
  return choices.species.get(match.key) ?? match.species ?? typedSpecies;
}

function getRowSpot(row: CatchRow, choices: CatchChoices): RowSpot | null {
  return row.spot ?? choices.spots.get(getPlaceKey(row.placeName)) ?? null;
}

/** Why `row` cannot be imported yet, in the user's words; null if it can. */
export function findMissingChoice(row: CatchRow, choices: CatchChoices): string | null {
  if (!getRowSpecies(row, choices)) return 'The row has no species.';
  return getRowSpot(row, choices) ? null : 'The row has no position, and no spot is chosen for it.';
}

/** Leaves out the rows for which `findMissingChoice` gives a reason. */
export function toImportedCatches(
  rows: CatchRow[],
  choices: CatchChoices,
  now: number,
): ImportedCatch[] {
  return rows.flatMap((row) => {
    const species = getRowSpecies(row, choices);
    const spot = getRowSpot(row, choices);
    if (!species || !spot) return [];
    const { id, lengthCm, weightKg, bait, notes, disposition } = row;
    return {
      ...NEW_CATCH_DEFAULTS,
      id,
      ...species,
      ...spot,
      // Noon of today, or a time at a spot in another zone, can still lie ahead.
      caughtAt: Math.min(resolveRowTime(row.time, spot.timeZone), now),
      lengthCm,
      weightKg,
      bait,
      notes,
      disposition,
    };
  });
}

/** Gives each place without a chosen spot the position of the one waypoint of that name, if any. */
export function addWaypointSpots(
  choices: CatchChoices,
  places: Place[],
  waypoints: KnownRecords['waypoints'],
): CatchChoices {
  const waypointsByKey = groupItems(waypoints, ({ name }) => getPlaceKey(name));
  const spots = new Map(choices.spots);
  for (const { key } of places) {
    const namesakes = waypointsByKey.get(key);
    if (namesakes?.length === 1 && !spots.has(key)) spots.set(key, toRowSpot(namesakes[0]));
  }
  return { ...choices, spots };
}
