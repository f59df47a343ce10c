import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { CatchFallbackScreen } from '@/components/catch/CatchFallbackScreen';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { FadeIn } from '@/components/layout/FadeIn';
import { PhotoHeader } from '@/components/layout/PhotoHeader';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import type { Catch } from '@/domain/catch/catch';
import { AppError } from '@/domain/errors';
import { useCatch } from '@/hooks/log/useCatches';
import type { ScreenProps } from '@/navigation/routes';
import { describeError } from '@/services/errorDescriptions';

import { CatchHero } from './CatchHero';
import { DeleteCatchDialog } from './DeleteCatchDialog';
import { LocationCard } from './LocationCard';
import { SnapshotCard } from './SnapshotCard';
import { SummaryCard } from './SummaryCard';

export function CatchDetailScreen({ navigation, route }: ScreenProps<'CatchDetail'>) {
  const { catchId } = route.params;
  const result = useCatch(catchId);
  const paddingBottom = useBottomPadding();
  const [recordToDelete, setRecordToDelete] = useState<Catch | null>(null);
  // A catch that is deleted here stays on screen for the closing animation.
  const record = result.data ?? recordToDelete;

  if (!record) return <CatchFallbackScreen result={result} />;
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <CatchHero record={record} />
        <View className="-mt-6 gap-2.5 px-4">
          <SummaryCard record={record} />
          {record.rejectionCode !== null && (
            <Notice
              tone="caution"
              icon="cloud-offline"
              title="Not synced"
              message={describeError(new AppError(record.rejectionCode)).message}
            />
          )}
          <FadeIn index={1}>
            <SnapshotCard record={record} />
          </FadeIn>
          <FadeIn index={2}>
            <LocationCard record={record} />
          </FadeIn>
          <Button
            icon="share-outline"
            label="Share catch"
            onPress={() => navigation.navigate('ShareCatch', { catchId })}
          />
        </View>
      </ScrollView>
      <PhotoHeader
        actions={
          <>
            <IconButton
              icon="create-outline"
              label="Edit catch"
              onPress={() => navigation.navigate('CatchEditor', { catchId })}
            />
            <IconButton
              icon="trash-outline"
              color="error"
              label="Delete catch"
              onPress={() => setRecordToDelete(record)}
            />
          </>
        }
      />
      <DeleteCatchDialog
        catchId={catchId}
        isVisible={recordToDelete !== null}
        onCancel={() => setRecordToDelete(null)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
