import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Catch } from '@/domain/catch/catch';
import type { CatchDraft } from '@/domain/catch/catchForm';
import { saveCatch } from '@/services/catches';

import { useCatchContext } from '../useCatchContext';

/** Saves, then shows Catch detail without the editor or any Identify screen beneath it. */
export function useSaveCatch(original: Catch | null): UseMutationResult<string, Error, CatchDraft> {
  const navigation = useNavigation();
  const context = useCatchContext();
  const saving = useMutation({
    mutationFn: (draft: CatchDraft) => saveCatch(context, draft, original),
  });
  const catchId = saving.data;

  // In an effect, because the discard guard must first render as lifted.
  useEffect(() => {
    if (catchId === undefined) return;
    navigation.dispatch((state) =>
      original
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
