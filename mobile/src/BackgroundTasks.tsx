import { useSnapshotFetching } from './hooks/useSnapshotFetching';

/** Work that runs for the current account whichever screen is open. */
export function BackgroundTasks() {
  useSnapshotFetching();
  return null;
}
