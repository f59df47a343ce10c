import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Notice } from '@/components/feedback/Notice';
import type { ImportSummary } from '@/database/imports';
import { useCatchContext } from '@/hooks/log/useCatchContext';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { showToast } from '@/services/toast';
import { undoImport } from '@/services/transfer/importRecords';

import { describeTransferError, formatRecordCounts } from './transferText';

interface UndoImportDialogProps {
  summary: ImportSummary;
  onUndone: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function UndoImportDialog({ summary, onUndone, onCancel }: UndoImportDialogProps) {
  const context = useCatchContext();
  const undoing = useExclusiveMutation({
    mutationFn: () => undoImport(context, summary.id),
    onSuccess() {
      showToast('Import undone');
      onUndone();
    },
  });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Undo this import?"
      message={`This removes ${formatRecordCounts(summary)} from your log, with any changes you have made to them since. The rest of your log stays as it is.`}
      confirmLabel="Undo import"
      cancelLabel="Keep it"
      isLoading={undoing.isPending}
      onConfirm={() => undoing.mutateOnce()}
      onCancel={undoing.isPending ? () => {} : onCancel}
    >
      {undoing.error && <Notice tone="error" title={describeTransferError(undoing.error)} />}
    </ConfirmDialog>
  );
}
