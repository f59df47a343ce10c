import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Notice } from '@/components/feedback/Notice';
import { useCatchContext } from '@/hooks/log/useCatchContext';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { deleteCatchAndPhoto } from '@/services/catches';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

interface DeleteCatchDialogProps {
  catchId: string;
  isVisible: boolean;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteCatchDialog({
  catchId,
  isVisible,
  onCancel,
  onDeleted,
}: DeleteCatchDialogProps) {
  const context = useCatchContext();
  const deletion = useExclusiveMutation({
    mutationFn: () => deleteCatchAndPhoto(context, catchId),
    onSuccess() {
      showToast('Catch deleted');
      onDeleted();
    },
  });
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible && !deletion.isSuccess}
      title="Delete this catch?"
      message="Its photo, weather and map pin go with it. This can’t be undone."
      confirmLabel="Delete"
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutateOnce()}
      onCancel={onCancel}
    >
      {deletion.isError && (
        <Notice tone="error" title="Not deleted" message={describeError(deletion.error).message} />
      )}
    </ConfirmDialog>
  );
}
