import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { FieldError } from '@/components/controls/TextField';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { countRecords, type RecordCounts } from '@/database/recordCounts';
import { useDatabase } from '@/hooks/log/useDatabase';
import { useServices } from '@/hooks/useServices';
import { startSession } from '@/services/accounts/sessions';
import type { Login } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';
import { useOwnerId, useSession } from '@/stores/sessionStore';

import { formatRecordCounts } from '../formatRecordCounts';

function describeTransfer(records: string, isFromGuest: boolean) {
  return isFromGuest
    ? {
        title: 'Add your guest log?',
        message: `You saved ${records} on this phone as a guest. Anything you don’t add to this account stays here, and shows again when you sign out.`,
        cancelLabel: 'Keep separate',
      }
    : {
        title: 'Keep your earlier log?',
        message: `Your earlier account no longer exists, but this phone still has its ${records}. If you start afresh, you can’t get them back.`,
        cancelLabel: 'Start afresh',
      };
}

/**
 * Turns a login into the session. A new account takes the guest's records; for an existing one
 * `transferDialog` asks first. It also asks when an address comes back as another account, as after
 * a restore of the server: the expired account's records would otherwise be out of reach.
 */
export function useSignInCompletion() {
  const { secureStore } = useServices();
  const navigation = useNavigation();
  const database = useDatabase();
  const session = useSession();
  const ownerId = useOwnerId();
  const [question, setQuestion] = useState<{ login: Login; counts: RecordCounts } | null>(null);
  const answer = useMutation({
    mutationFn: (options: { login: Login; sourceId: string | null }) =>
      startSession(secureStore, options.login, options.sourceId),
  });

  async function completeSignIn(login: Login): Promise<void> {
    if (login.userId === ownerId) {
      // Another account remounts the app; the same account resumes where its session expired.
      await startSession(secureStore, login, null);
      navigation.goBack();
      return;
    }
    const counts = await countRecords(database);
    const isSamePerson =
      session === null || (login.email !== null && login.email === session.email);
    const canTransfer = isSamePerson && counts.catchCount + counts.waypointCount > 0;
    const isGuestSignUp = session === null && login.isNewAccount;
    if (canTransfer && !isGuestSignUp) setQuestion({ login, counts });
    else await startSession(secureStore, login, canTransfer ? ownerId : null);
  }

  const transferDialog = question && (
    <ConfirmDialog
      isVisible
      {...describeTransfer(formatRecordCounts(question.counts), session === null)}
      confirmLabel="Add to my account"
      onConfirm={() => answer.mutate({ login: question.login, sourceId: ownerId })}
      onCancel={() => answer.mutate({ login: question.login, sourceId: null })}
    >
      {answer.isError && <FieldError message={describeError(answer.error).message} />}
    </ConfirmDialog>
  );

  return { completeSignIn, transferDialog };
}
