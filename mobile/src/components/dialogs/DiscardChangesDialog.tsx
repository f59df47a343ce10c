import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Intercepts every navigation away from the screen while `hasChanges` is true. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
