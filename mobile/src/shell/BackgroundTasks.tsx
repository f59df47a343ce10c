import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useSnapshotFetching } from '@/hooks/log/useSnapshotFetching';
import { useTransferCleanup } from '@/hooks/log/useTransferCleanup';
import { useAreaDownloads } from '@/hooks/map/useSavedAreas';
import { DeletedAccountPrompt } from '@/screens/account/profile/DeletedAccountDialog';

/** Work that runs for the current account whichever screen is open. */
export function BackgroundTasks() {
  useAccountSync();
  useSnapshotFetching();
  useTransferCleanup();
  useAreaDownloads();
  return <DeletedAccountPrompt />;
}
