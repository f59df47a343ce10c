import { processInBatches, type ReportProgress } from '../../progress';
import { readRow, RowError, type RowProblem, type WarnAboutRow } from '../records';
import type { CsvRow, CsvTable } from './table';

const BATCH_SIZE = 250;

function checkRowShape(table: CsvTable, { line, cells, malformedUntilLine }: CsvRow): void {
  if (malformedUntilLine !== null && malformedUntilLine > line) {
    throw new RowError(
      `A quotation mark is out of place, so lines ${line} to ${malformedUntilLine} can’t be read.`,
    );
  }
  if (malformedUntilLine !== null) throw new RowError('A quotation mark is out of place.');
  if (cells.slice(table.headers.length).some((cell) => cell.trim() !== '')) {
    throw new RowError('The row has more cells than there are columns.');
  }
}

/** Applies `read` to every row. Each row gives a result or a problem, so none goes missing. */
export async function readTableRows<Result>(
  table: CsvTable,
  reportProgress: ReportProgress,
  read: (row: CsvRow, warn: WarnAboutRow) => Result,
): Promise<{ results: Result[]; problems: RowProblem[] }> {
  const results: Result[] = [];
  const problems: RowProblem[] = [];
  await processInBatches(table.rows, BATCH_SIZE, reportProgress, (rows) => {
    for (const row of rows) {
      const result = readRow(row.line, problems, (warn) => {
        checkRowShape(table, row);
        return read(row, warn);
      });
      if (result) results.push(result);
    }
  });
  return { results, problems };
}
