import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';
import type { PickedDocument } from '@/services/transfer/documents';

/** Returns a function that opens the system's file picker and passes on the file, if one is chosen. */
export function usePickDocument(onPick: (document: PickedDocument) => void): () => Promise<void> {
  const { documents } = useServices();
  return async () => {
    try {
      const document = await documents.pickDocument();
      if (document) onPick(document);
    } catch {
      showToast('That file couldn’t be opened. If it is in the cloud, download it first.', 'error');
    }
  };
}
