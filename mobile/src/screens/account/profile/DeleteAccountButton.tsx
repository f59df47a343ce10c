import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/controls/TextField';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useDeleteAccount } from '@/hooks/account/useAccountDeletion';
import { describeError } from '@/services/errorDescriptions';

export function DeleteAccountButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: useDeleteAccount() });

  function closeDialog() {
    if (deletion.isPending) return;
    deletion.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button label="Delete account" variant="link" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message="This erases your log and photos for good, here and on Creel’s server. A Premium plan must be cancelled in your phone’s app store."
        confirmLabel="Delete everything"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={closeDialog}
      >
        {deletion.isError && <FieldError message={describeError(deletion.error).message} />}
      </ConfirmDialog>
    </>
  );
}
