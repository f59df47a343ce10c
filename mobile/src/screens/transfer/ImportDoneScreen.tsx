import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconDisc } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import type { ImportSummary } from '@/database/imports';
import { useIsSignedIn } from '@/stores/sessionStore';

import { formatRecordCounts } from './transferText';
import { UndoImportDialog } from './UndoImportDialog';

export function ImportDoneScreen({ summary }: { summary: ImportSummary }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [isUndoing, setIsUndoing] = useState(false);
  const tab = summary.catchCount > 0 ? 'Log' : 'Map';
  const storageText = isSignedIn
    ? 'Saved on this phone, and backed up whenever you have signal.'
    : 'Saved on this phone.';
  return (
    <Screen>
      <Header title="Import" />
      <ScreenBody>
        <EmptyState
          picture={<IconDisc name="checkmark" tint="success" size={92} />}
          title={`${formatRecordCounts(summary)} added`}
          message={`${storageText} You can still undo this later, from Import.`}
        >
          <Button
            label={tab === 'Log' ? 'Open your log' : 'Open the map'}
            icon={tab === 'Log' ? 'fish' : 'map'}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab }))}
          />
          <Button label="Import more" variant="tinted" onPress={navigation.goBack} />
          <Button
            label="Undo"
            variant="link"
            icon="arrow-undo"
            onPress={() => setIsUndoing(true)}
          />
        </EmptyState>
      </ScreenBody>
      {isUndoing && (
        <UndoImportDialog
          summary={summary}
          onUndone={navigation.goBack}
          onCancel={() => setIsUndoing(false)}
        />
      )}
    </Screen>
  );
}
