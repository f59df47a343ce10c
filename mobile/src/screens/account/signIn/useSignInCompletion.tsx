import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FieldError } from '@/components/TextField';
import { useDatabase } from '@/database/DatabaseProvider';
import { countRecords, type RecordCounts } from '@/database/recordCounts';
import { startSession } from '@/services/accounts/sessions';
import type { Login } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/stores/sessionStore';

import { formatRecordCounts } from '../formatRecordCounts';

/**
 * Turns a login into the session. A new account takes the guest's records; for an existing one
 * `guestRecordsDialog` asks first.
 */
export function useSignInCompletion() {
  const { secureStore } = useServices();
  const navigation = useNavigation();
  const database = useDatabase();
  const session = useSession();
  const [question, setQuestion] = useState<{ login: Login; counts: RecordCounts } | null>(null);
  const answer = useMutation({
    mutationFn: (options: { login: Login; takesGuestRecords: boolean }) =>
      startSession(secureStore, options.login, options.takesGuestRecords),
  });

  async function completeSignIn(login: Login): Promise<void> {
    if (session) {
      await startSession(secureStore, login, false);
      // Another account remounts the app; the same account resumes where its session expired.
      if (login.userId !== session.userId) return;
      navigation.goBack();
      return;
    }
    const counts = await countRecords(database);
    const hasGuestRecords = counts.catchCount + counts.waypointCount > 0;
    if (hasGuestRecords && !login.isNewAccount) setQuestion({ login, counts });
    else await startSession(secureStore, login, hasGuestRecords);
  }

  const guestRecordsDialog = question && (
    <ConfirmDialog
      isVisible
      title="Add your guest log?"
      message={`You saved ${formatRecordCounts(question.counts)} on this phone as a guest. Anything you don’t add to this account stays here, and shows again when you sign out.`}
      confirmLabel="Add to my account"
      cancelLabel="Keep separate"
      onConfirm={() => answer.mutate({ login: question.login, takesGuestRecords: true })}
      onCancel={() => answer.mutate({ login: question.login, takesGuestRecords: false })}
    >
      {answer.isError && <FieldError message={describeError(answer.error).message} />}
    </ConfirmDialog>
  );

  return { completeSignIn, guestRecordsDialog };
}
