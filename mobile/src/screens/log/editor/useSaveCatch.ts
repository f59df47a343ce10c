import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Catch } from '@/domain/catch/catch';
import type { CatchDraft } from '@/domain/catch/catchForm';
import { useCatchContext } from '@/hooks/log/useCatchContext';
import { type ExclusiveMutation, useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useHistoryMutation } from '@/hooks/useIdentificationHistory';
import { saveCatch, saveCatchAsNew } from '@/services/catches';
import { linkCatch } from '@/services/identification/history';

/**
 * Saves, then shows Catch detail without the editor or any Identify screen beneath it.
 * `isDeleted` means that `original` has been deleted since the editor opened; its stored photo is
 * then taken from `photoBackup`.
 */
export function useSaveCatch(
  original: Catch | null,
  isDeleted: boolean,
  photoBackup: Uint8Array<ArrayBuffer> | null,
): ExclusiveMutation<string, CatchDraft> {
  const navigation = useNavigation();
  const context = useCatchContext();
  const catchLinking = useHistoryMutation(linkCatch);
  const saving = useExclusiveMutation({
    mutationFn: (draft: CatchDraft) =>
      isDeleted ? saveCatchAsNew(context, draft, photoBackup) : saveCatch(context, draft, original),
    onSuccess(savedId, { newPhoto }) {
      if (newPhoto?.digest) catchLinking.mutate({ photoDigest: newPhoto.digest, catchId: savedId });
    },
  });
  const catchId = saving.data;

  // In an effect, because `usePreventRemove` must first render with its guard off.
  useEffect(() => {
    if (catchId === undefined) return;
    navigation.dispatch((state) =>
      catchId === original?.id
        ? StackActions.popTo('CatchDetail', { catchId })
        : CommonActions.reset({
            ...state,
            index: 1,
            routes: [state.routes[0], { name: 'CatchDetail', params: { catchId } }],
          }),
    );
  }, [catchId, navigation, original]);

  return saving;
}
