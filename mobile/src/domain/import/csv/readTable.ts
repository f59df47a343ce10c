import type { ReportProgress } from '../../progress';
import { RowError } from '../records';
import { createWaypointBuilder, type WaypointReading } from '../waypointRecords';
import { type CatchReading, readCatchRows } from './catchRows';
import { listOtherCells, type Mapping } from './mapping';
import { readPosition } from './positionCell';
import { readTableRows } from './rows';
import { type CsvTable, getCell } from './table';

export type TableReading =
  ({ kind: 'catches' } & CatchReading) | ({ kind: 'waypoints' } & WaypointReading);

async function readWaypointRows(
  table: CsvTable,
  mapping: Mapping,
  now: number,
  reportProgress: ReportProgress,
): Promise<WaypointReading> {
  const { columns } = mapping;
  const buildWaypoint = createWaypointBuilder(now);
  const { results, problems } = await readTableRows(table, reportProgress, (row, warn) => {
    const position = readPosition(row, columns, mapping.hemispheres ?? 'NE');
    if (!position) throw new RowError('The row has no position.');
    const name = getCell(row, columns.name) || getCell(row, columns.place);
    const lines = [getCell(row, columns.notes), ...listOtherCells(table, mapping, row)];
    const description = lines.join('\n').trim();
    return buildWaypoint({ ...position, name, description, createdAt: null }, warn);
  });
  return { waypoints: results, problems };
}

export async function readTable(
  table: CsvTable,
  mapping: Mapping,
  now: number,
  reportProgress: ReportProgress,
): Promise<TableReading> {
  return mapping.kind === 'catches'
    ? { kind: 'catches', ...(await readCatchRows(table, mapping, now, reportProgress)) }
    : { kind: 'waypoints', ...(await readWaypointRows(table, mapping, now, reportProgress)) };
}
