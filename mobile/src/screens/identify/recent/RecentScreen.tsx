import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/layout/Header';
import { ListCell } from '@/components/layout/ListCell';
import { Screen, ScreenBody, useBottomPadding } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useHistoryMutation, useIdentificationHistory } from '@/hooks/useIdentificationHistory';
import type { ScreenProps } from '@/navigation/routes';
import { describeError } from '@/services/errorDescriptions';
import {
  type IdentificationRecord,
  isFailed,
  MAX_RECORD_COUNT,
  removeRecord,
} from '@/services/identification/history';
import { showToast } from '@/services/toast';

import { RecordRow } from './RecordRow';

interface RecordListProps {
  records: IdentificationRecord[];
  onOpen: (recordId: string) => void;
}

function RecordList({ records, onOpen }: RecordListProps) {
  const paddingBottom = useBottomPadding();
  const removal = useHistoryMutation(removeRecord);
  const [idToRemove, setIdToRemove] = useState<string | null>(null);

  function confirmRemoval(id: string) {
    setIdToRemove(null);
    removal.mutate(id, { onError: (error) => showToast(describeError(error).message, 'error') });
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        data={records}
        keyExtractor={(record) => record.id}
        contentContainerStyle={{ paddingTop: 16, paddingBottom }}
        renderItem={({ item: record }) => (
          <View className="px-4 pb-2.5">
            <RecordRow
              record={record}
              onOpen={() => onOpen(record.id)}
              onRemove={() => setIdToRemove(record.id)}
            />
          </View>
        )}
        ListFooterComponent={
          <Text variant="caption" className="px-8 pt-1 text-center">
            {`Your last ${MAX_RECORD_COUNT} stay on this phone. Opening a result again is free.`}
          </Text>
        }
      />
      {idToRemove !== null && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Remove this photo?"
          message="The photo and its matches leave this list. A catch that you logged with it stays."
          confirmLabel="Remove"
          onConfirm={() => confirmRemoval(idToRemove)}
          onCancel={() => setIdToRemove(null)}
        />
      )}
    </>
  );
}

export function RecentScreen({ navigation }: ScreenProps<'IdentifyRecent'>) {
  const history = useIdentificationHistory();
  const records = history.data?.filter((record) => !isFailed(record)) ?? [];
  return (
    <Screen>
      <Header title="Recent fish" />
      {records.length > 0 ? (
        <RecordList
          records={records}
          onOpen={(recordId) => navigation.navigate('IdentifyResult', { recordId })}
        />
      ) : (
        <ScreenBody>
          {history.isPending && <Skeleton label="Loading" heights={[88, 88, 88]} />}
          {history.isError && (
            <EmptyState picture="alert-circle" title="Your results couldn’t be opened">
              <Button label="Try again" icon="refresh" onPress={() => history.refetch()} />
            </EmptyState>
          )}
          {history.isSuccess && (
            <EmptyState
              picture="time"
              title="Nothing identified yet"
              message="Each fish that you identify is kept here with its photo, to check or log later."
            >
              <Button label="Identify a fish" icon="camera" onPress={navigation.goBack} />
            </EmptyState>
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
