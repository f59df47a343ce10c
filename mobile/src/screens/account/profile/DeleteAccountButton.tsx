import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useApi } from '@/hooks/useApi';
import { eraseAccount } from '@/services/accounts/sessions';
import { describeError } from '@/services/errorDescriptions';
import { useServices } from '@/services/ServicesContext';

export function DeleteAccountButton({ userId }: { userId: string }) {
  const services = useServices();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => eraseAccount(services, api, userId),
    onSuccess: () => showToast('Account deleted'),
  });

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
        {deletion.isError && (
          <Notice
            tone="error"
            title="That didn’t work"
            message={describeError(deletion.error).message}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
