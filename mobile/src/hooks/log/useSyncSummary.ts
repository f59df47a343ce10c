import type { UseQueryResult } from '@tanstack/react-query';

import { getSyncSummary, SYNC_SUMMARY_TABLES, type SyncSummary } from '@/sync/syncSummary';

import { useLiveQuery } from './useLiveQuery';

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useLiveQuery(['syncSummary'], getSyncSummary, { tables: SYNC_SUMMARY_TABLES });
}
