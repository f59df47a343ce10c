import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/controls/TextField';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useSyncSummary } from '@/hooks/log/useSyncSummary';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { endSession } from '@/services/accounts/sessions';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

function getWarning(unsyncedCount: number): string {
  if (unsyncedCount === 0) return 'Your log will be here when you sign in again.';
  const subject = unsyncedCount === 1 ? '1 change isn’t' : `${unsyncedCount} changes aren’t`;
  return `${subject} backed up yet. This phone keeps your log, and uploads the rest when you sign in to this account again.`;
}

export function SignOutButton() {
  const { secureStore } = useServices();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = useSyncSummary();
  const signOut = useMutation({
    mutationFn: () => endSession(secureStore, api),
    onSuccess: () => showToast('Signed out'),
  });
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming && !summary.isPending}
        title="Sign out?"
        message={getWarning(summary.data?.unsyncedCount ?? 0)}
        confirmLabel="Yes, sign out"
        isDestructive
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {signOut.isError && <FieldError message={describeError(signOut.error).message} />}
      </ConfirmDialog>
    </>
  );
}
