import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useSnapshotFetching } from '@/hooks/log/useSnapshotFetching';
import { useAreaDownloads } from '@/hooks/map/useSavedAreas';
import { DeletedAccountPrompt } from '@/screens/account/profile/DeletedAccountDialog';

/** Work that runs for the current account whichever screen is open. */
export function BackgroundTasks() {
  useAccountSync();
  useSnapshotFetching();
  useAreaDownloads();
  return <DeletedAccountPrompt />;
}
