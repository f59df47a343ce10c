import type { Coordinates } from '../geo/geo';
import { findFirstIndex } from '../numbers';

interface TimeZoneTable {
  /** IANA zone name to its index in `histories`. */
  zones: Record<string, number>;
  /** Each is [offset, transition, offset, ...]: minutes east of UTC and minutes since the epoch. */
  histories: number[][];
}

let cachedTable: TimeZoneTable | undefined;

/** The table replaces Intl, whose time zone support on Hermes depends on the phone's OS version. */
function loadTable(): TimeZoneTable {
  // Unlike an import, `require` defers the table's evaluation to its first use.
  cachedTable ??= require('../../../assets/data/timeZones.json') as TimeZoneTable;
  return cachedTable;
}

/** An index into `zones`, or the south-west, south-east, north-west and north-east quadrants. */
type ZoneNode = number | ZoneNode[];

interface ZoneBoundaries {
  /** The world is `gridSize` rows of `gridSize` cells, counted from the south-west corner. */
  gridSize: number;
  zones: string[];
  /** By cell index, a ZoneNode as JSON text. A cell of open sea has no entry. */
  trees: Partial<Record<number, string>>;
}

const parsedTrees = new Map<string, ZoneNode>();

function parseTree(treeText: string): ZoneNode {
  const tree = parsedTrees.get(treeText) ?? (JSON.parse(treeText) as ZoneNode);
  parsedTrees.set(treeText, tree);
  return tree;
}

/** The sign in these names is the opposite of the offset's. */
function getNauticalZone(lon: number): string {
  const hoursEast = Math.round(lon / 15);
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
}

/**
 * The IANA zone at a position, to about 2 km where offsets differ. Coastal waters have the zone of
 * the nearest land, and the open sea a nautical zone such as "Etc/GMT+5".
 */
export function findTimeZone({ lat, lon }: Coordinates): string {
  const { gridSize, zones, trees } =
    require('../../../assets/data/zoneBoundaries.json') as ZoneBoundaries;
  // In cell widths and heights from the south-west corner.
  let x = (((lon + 180) / 360) * gridSize) % gridSize;
  let y = Math.min(((lat + 90) / 180) * gridSize, gridSize - 1e-9);
  const treeText = trees[Math.floor(y) * gridSize + Math.floor(x)];
  if (treeText === undefined) return getNauticalZone(lon);

  let node = parseTree(treeText);
  while (typeof node !== 'number') {
    x = (x % 1) * 2;
    y = (y % 1) * 2;
    node = node[Math.floor(y) * 2 + Math.floor(x)];
  }
  return zones[node];
}

export function isKnownTimeZone(timeZone: string): boolean {
  return Object.hasOwn(loadTable().zones, timeZone);
}

/**
 * Minutes to add to UTC for the zone's wall clock (Denver in winter: -420). Exact from 2000 to
 * 2039; outside that range the offset at its nearer end applies.
 *
 * @throws RangeError if `timeZone` is not an IANA zone name.
 */
export function getUtcOffsetMinutes(timeZone: string, epochMs: number): number {
  if (!isKnownTimeZone(timeZone)) {
    throw new RangeError(`timeZone must be an IANA zone name, got "${timeZone}"`);
  }
  const { zones, histories } = loadTable();
  const history = histories[zones[timeZone]];
  const epochMinute = epochMs / 60_000;
  const pastTransitionCount = findFirstIndex(
    0,
    (history.length - 1) / 2,
    (index) => history[2 * index + 1] > epochMinute,
  );
  return history[2 * pastTransitionCount];
}
