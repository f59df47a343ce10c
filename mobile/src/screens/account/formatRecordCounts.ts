import type { RecordCounts } from '@/database/recordCounts';

/** "3 catches and 1 waypoint"; a kind without records is left out. */
export function formatRecordCounts({ catchCount, waypointCount }: RecordCounts): string {
  const parts = [];
  if (catchCount > 0) parts.push(catchCount === 1 ? '1 catch' : `${catchCount} catches`);
  if (waypointCount > 0)
    parts.push(waypointCount === 1 ? '1 waypoint' : `${waypointCount} waypoints`);
  return parts.join(' and ');
}
