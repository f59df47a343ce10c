import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { FieldError } from '@/components/controls/TextField';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { countRecords, type RecordCounts } from '@/database/recordCounts';
import { choosePreviousDataAction, type PreviousDataAction } from '@/domain/account/previousData';
import { useDatabase } from '@/hooks/log/useDatabase';
import { useServices } from '@/hooks/useServices';
import { startSession } from '@/services/accounts/sessions';
import type { Login } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';
import { useOwnerId, useSession } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { formatRecordCounts } from '../formatRecordCounts';

interface TransferQuestion {
  login: Login;
  counts: RecordCounts;
}

function TransferDialog({
  login,
  counts,
  onDismiss,
}: TransferQuestion & { onDismiss: () => void }) {
  const services = useServices();
  const ownerId = useOwnerId();
  const isGuest = useSession() === null;
  const answer = useMutation({
    mutationFn: (action: PreviousDataAction) => startSession(services, ownerId, login, action),
  });
  const records = formatRecordCounts(counts);
  const content = isGuest
    ? {
        title: 'Add your guest log?',
        message: `This phone has ${records} saved as a guest. A log kept separate shows again when you sign out.`,
        alternative: { label: 'Keep separate', onPress: () => answer.mutate('keepSeparate') },
      }
    : {
        title: 'Keep your earlier log?',
        message: `This phone has ${records} from an account that no longer exists. Starting afresh erases that log for good.`,
        alternative: {
          label: 'Start afresh',
          isDestructive: true,
          onPress: () => answer.mutate('erase'),
        },
      };
  return (
    <ConfirmDialog
      isVisible
      {...content}
      confirmLabel="Add to my account"
      isLoading={answer.isPending}
      onConfirm={() => answer.mutate('move')}
      onCancel={onDismiss}
    >
      {answer.isError && <FieldError message={describeError(answer.error).message} />}
    </ConfirmDialog>
  );
}

/**
 * Turns a login into the session. When the user must decide about the records on the phone,
 * `transferDialog` asks first, and dismissing it leaves the user signed out of that account.
 */
export function useSignInCompletion() {
  const services = useServices();
  const navigation = useNavigation();
  const database = useDatabase();
  const session = useSession();
  const ownerId = useOwnerId();
  const [question, setQuestion] = useState<TransferQuestion | null>(null);

  async function completeSignIn(login: Login): Promise<void> {
    if (login.userId === session?.userId) {
      // Another account remounts the app; the same account resumes where its session expired.
      await startSession(services, ownerId, login, 'leave');
      if (navigation.isFocused()) navigation.goBack();
      return;
    }
    const counts = await countRecords(database);
    const action = choosePreviousDataAction({
      previousAccount: session,
      login,
      hasRecords: counts.catchCount + counts.waypointCount > 0,
      // Null when `migrateGuestData` failed; asking is then the safe choice.
      isGuestLogSeparate: useSettingsStore.getState().isGuestLogSeparate ?? true,
    });
    if (action === 'ask') setQuestion({ login, counts });
    else await startSession(services, ownerId, login, action);
  }

  const transferDialog = question && (
    <TransferDialog {...question} onDismiss={() => setQuestion(null)} />
  );
  return { completeSignIn, transferDialog };
}
