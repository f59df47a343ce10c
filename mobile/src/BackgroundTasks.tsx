import { useDeletionRecovery } from './hooks/useAccountDeletion';
import { useAccountSync } from './hooks/useAccountSync';
import { useSnapshotFetching } from './hooks/useSnapshotFetching';

/** Work that runs for the current account whichever screen is open. */
export function BackgroundTasks() {
  useAccountSync();
  useDeletionRecovery();
  useSnapshotFetching();
  return null;
}
