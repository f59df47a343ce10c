import { useDeletionRecovery } from '@/hooks/account/useAccountDeletion';
import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useSnapshotFetching } from '@/hooks/log/useSnapshotFetching';

/** Work that runs for the current account whichever screen is open. */
export function BackgroundTasks() {
  useAccountSync();
  useDeletionRecovery();
  useSnapshotFetching();
  return null;
}
