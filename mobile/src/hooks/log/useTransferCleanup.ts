import { useEffect, useEffectEvent } from 'react';

import { useCatchContext } from '@/hooks/log/useCatchContext';
import { useServices } from '@/hooks/useServices';
import { deleteUnusedImportPhotos } from '@/services/transfer/importRecords';

/** Deletes what earlier imports and exports left behind, at start and when the account changes. */
export function useTransferCleanup(): void {
  const context = useCatchContext();
  const { documents } = useServices();
  const deleteLeftovers = useEffectEvent(async () => {
    documents.deleteTemporaryFiles();
    await deleteUnusedImportPhotos(context);
  });
  // A failure costs only space, and the next start tries again.
  useEffect(() => void deleteLeftovers().catch(() => {}), []);
}
