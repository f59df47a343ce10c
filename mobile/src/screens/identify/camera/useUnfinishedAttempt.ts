import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  finishAttempt,
  type IdentificationAttempt,
  loadUnfinishedAttempt,
} from '@/services/identification';
import { useOwnerId } from '@/stores/sessionStore';

interface UnfinishedAttempt {
  attempt: IdentificationAttempt | null;
  discardAttempt: () => void;
}

/** The submitted photo whose result the user has not seen; read each time the screen gains focus. */
export function useUnfinishedAttempt(): UnfinishedAttempt {
  const ownerId = useOwnerId();
  const [attempt, setAttempt] = useState<IdentificationAttempt | null>(null);
  useFocusEffect(
    useCallback(() => {
      void loadUnfinishedAttempt(ownerId).then(setAttempt);
      return () => setAttempt(null);
    }, [ownerId]),
  );

  function discardAttempt() {
    if (attempt) void finishAttempt(ownerId, attempt);
    setAttempt(null);
  }

  return { attempt, discardAttempt };
}
