import { groupItems } from '../collections';
import type { Spot, SpotFinder } from '../geo/spots';
import type { ListedCatch } from './catch';
import { getDayIndex } from './catchTime';

export type LogItem =
  | { type: 'day'; key: string; catches: ListedCatch[] }
  | { type: 'catch'; key: string; record: ListedCatch; dayCatches: ListedCatch[] };

/** Groups by the spot's calendar day, since catches from several zones can interleave. */
export function buildLogItems(catches: readonly ListedCatch[]): LogItem[] {
  const days = [...groupItems(catches, getDayIndex)].sort(([first], [second]) => second - first);
  const items: LogItem[] = [];
  for (const [dayIndex, dayCatches] of days) {
    items.push({ type: 'day', key: String(dayIndex), catches: dayCatches });
    for (const record of dayCatches)
      items.push({ type: 'catch', key: record.id, record, dayCatches });
  }
  return items;
}

/** The spot with the most catches first. */
export function listSpots(catches: ListedCatch[], findSpot: SpotFinder): Spot[] {
  const spots = catches.flatMap((record) => findSpot(record) ?? []);
  return [...groupItems(spots, ({ key }) => key).values()]
    .sort((first, second) => second.length - first.length)
    .map(([spot]) => spot);
}

export function formatCatchCount(count: number): string {
  return count === 1 ? '1 catch' : `${count} catches`;
}
