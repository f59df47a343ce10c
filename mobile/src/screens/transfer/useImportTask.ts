import type { ImportSummary } from '@/database/imports';
import type { ReportProgress } from '@/domain/progress';
import { useCatchContext } from '@/hooks/log/useCatchContext';
import { importRecords, type ImportRequest } from '@/services/transfer/importRecords';

import { type Task, useTask } from './useTask';

/** Its input builds the request, which for a large file is itself slow. */
export type ImportTask = Task<() => ImportRequest, ImportSummary>;

export function useImportTask(): ImportTask {
  const context = useCatchContext();
  return useTask((createRequest: () => ImportRequest, reportProgress: ReportProgress) =>
    importRecords(context, createRequest(), reportProgress),
  );
}
