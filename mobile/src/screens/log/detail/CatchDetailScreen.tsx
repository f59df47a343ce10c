import { useState } from 'react';

import { CatchFallbackScreen } from '@/components/catch/CatchFallbackScreen';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { FadeIn } from '@/components/layout/FadeIn';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { LostPhotoNotice } from '@/components/sync/LostPhotoNotice';
import type { Catch } from '@/domain/catch/catch';
import { AppError } from '@/domain/errors';
import { formatSpot } from '@/domain/geo/spots';
import { useCatch } from '@/hooks/log/useCatches';
import { useSpotFinder } from '@/hooks/log/useSpotFinder';
import type { ScreenProps } from '@/navigation/routes';
import { describeError } from '@/services/errorDescriptions';

import { SameAgainActions } from '../sameAgain/SameAgainActions';
import { CatchHero } from './CatchHero';
import { DeleteCatchDialog } from './DeleteCatchDialog';
import { LocationCard } from './LocationCard';
import { SnapshotCard } from './SnapshotCard';
import { SummaryCard } from './SummaryCard';

export function CatchDetailScreen({ navigation, route }: ScreenProps<'CatchDetail'>) {
  const { catchId } = route.params;
  const result = useCatch(catchId);
  const { findSpot } = useSpotFinder();
  const [recordToDelete, setRecordToDelete] = useState<Catch | null>(null);
  // A catch that is deleted here stays on screen for the closing animation.
  const record = result.data ?? recordToDelete;

  if (!record) return <CatchFallbackScreen result={result} />;
  const spot = findSpot(record);
  const spotName = spot && formatSpot(spot);
  return (
    <Screen>
      <Header
        title="Catch"
        actions={
          <IconButton
            icon="create-outline"
            label="Edit catch"
            onPress={() => navigation.navigate('CatchEditor', { catchId })}
          />
        }
      />
      <ScreenBody contentContainerStyle={{ gap: 10, paddingTop: 12, paddingBottom: 16 }}>
        <CatchHero record={record} />
        <SummaryCard record={record} spotName={spotName} />
        <LostPhotoNotice catchId={catchId} />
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
          <LocationCard record={record} spotName={spotName} />
        </FadeIn>
        <Button
          isCompact
          variant="danger"
          icon="trash-outline"
          label="Delete catch"
          className="mt-2"
          onPress={() => setRecordToDelete(record)}
        />
      </ScreenBody>
      <BottomBar>
        <SameAgainActions
          template={record}
          mainAction={{
            icon: 'share-outline',
            label: 'Share catch',
            onPress: () => navigation.navigate('ShareCatch', { catchId }),
          }}
        />
      </BottomBar>
      <DeleteCatchDialog
        catchId={catchId}
        isVisible={recordToDelete !== null}
        onCancel={() => setRecordToDelete(null)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
