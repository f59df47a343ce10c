import type { LogPage } from '@/database/logPages';
import type { Catch } from '@/domain/catch/catch';
import { getMonthIndex } from '@/domain/catch/catchTime';

export type LogItem =
  | { type: 'month'; key: string; monthIndex: number; catchCount: number }
  | { type: 'catch'; key: string; record: Catch };

/** Groups by month, since catches from several zones can interleave around a month's start. */
export function buildLogItems(pages: LogPage[]): LogItem[] {
  const monthCounts: LogPage['monthCounts'] = {};
  const itemsByMonth = new Map<number, LogItem[]>();
  for (const page of pages) {
    Object.assign(monthCounts, page.monthCounts);
    for (const record of page.catches) {
      const monthIndex = getMonthIndex(record);
      const items = itemsByMonth.get(monthIndex) ?? [];
      items.push({ type: 'catch', key: record.id, record });
      itemsByMonth.set(monthIndex, items);
    }
  }
  return [...itemsByMonth]
    .sort(([first], [second]) => second - first)
    .flatMap(([monthIndex, items]) => [
      { type: 'month', key: String(monthIndex), monthIndex, catchCount: monthCounts[monthIndex] },
      ...items,
    ]);
}

export function formatCatchCount(count: number): string {
  return count === 1 ? '1 catch' : `${count} catches`;
}
