import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { FieldError } from '@/components/controls/TextField';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { countRecords } from '@/database/recordCounts';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { eraseDeletedAccount, keepDeletedAccountLog } from '@/services/accounts/sessions';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';
import { useOwnerId, useSession } from '@/stores/sessionStore';

import { formatRecordCounts } from '../formatRecordCounts';

const EXPLANATION = 'It was deleted, perhaps on another phone.';

/** Asks what to do with the local log of an account that the server has deleted. */
export function DeletedAccountDialog({ onDismiss }: { onDismiss: () => void }) {
  const services = useServices();
  const userId = useOwnerId();
  const { data: counts } = useLiveQuery(['recordCounts'], countRecords);
  const decision = useMutation({
    mutationFn: (action: 'keep' | 'erase') =>
      action === 'keep'
        ? keepDeletedAccountLog(services.secureStore, userId)
        : eraseDeletedAccount(services, userId),
    onSuccess: () => showToast('You’re now a guest'),
  });
  if (!counts) return null;

  const records = formatRecordCounts(counts);
  const choices = records
    ? {
        message: `${EXPLANATION} This phone still has ${records}. Keep your log as a guest, or erase it for good.`,
        confirmLabel: 'Keep my log',
        onConfirm: () => decision.mutate('keep'),
        alternative: {
          label: 'Erase my log',
          isDestructive: true,
          onPress: () => decision.mutate('erase'),
        },
      }
    : {
        message: `${EXPLANATION} You can carry on as a guest, and create a new account at any time.`,
        confirmLabel: 'Continue as a guest',
        onConfirm: () => decision.mutate('erase'),
      };
  return (
    <ConfirmDialog
      isVisible
      title="Your account no longer exists"
      {...choices}
      cancelLabel="Decide later"
      isLoading={decision.isPending}
      onCancel={onDismiss}
    >
      {decision.isError && <FieldError message={describeError(decision.error).message} />}
    </ConfirmDialog>
  );
}

/** Opens the dialog over any screen, once for each launch. Profile can open it again. */
export function DeletedAccountPrompt() {
  const isDeleted = useSession()?.isDeleted;
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isDeleted || isDismissed) return null;
  return <DeletedAccountDialog onDismiss={() => setIsDismissed(true)} />;
}
