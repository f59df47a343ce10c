/** `local`: never sent. `dirty`: changed since it was last sent. A deleted row is a tombstone. */
export type SyncState = 'local' | 'synced' | 'dirty';

export interface SyncStatus {
  syncState: SyncState;
  /** The server's reason for refusing this version of the row; an edit clears it. */
  rejectionCode: string | null;
}

/** Later than `previousUpdatedAt` even when the clock was set back, so the edit wins in sync. */
export function getNextUpdatedAt(previousUpdatedAt: number, now: number): number {
  return Math.max(now, previousUpdatedAt + 1);
}

export function getSyncStatusAfterEdit({ syncState }: SyncStatus): SyncStatus {
  return { syncState: syncState === 'local' ? 'local' : 'dirty', rejectionCode: null };
}
