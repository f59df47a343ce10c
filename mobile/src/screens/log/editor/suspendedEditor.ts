/** Android may end the app while the camera or the gallery is in front of the editor. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { defineAccountValue } from '@/services/accounts/accountStorage';
import { useOwnerId } from '@/stores/sessionStore';

import type { EditorParams } from './useCatchForm';

/** The parameters that reopen the editor; stored only while a picker is open. */
export const suspendedEditor = defineAccountValue<EditorParams>('suspendedEditor.v1');

/** Reopens an editor that was waiting for a picker when the app ended. */
export function useSuspendedEditorRecovery(): void {
  const navigation = useNavigation();
  const ownerId = useOwnerId();
  useEffect(() => {
    async function reopenEditor() {
      const params = await suspendedEditor.read(ownerId);
      if (!params) return;
      await suspendedEditor.remove(ownerId);
      navigation.navigate('CatchEditor', params);
    }
    void reopenEditor();
  }, [navigation, ownerId]);
}
