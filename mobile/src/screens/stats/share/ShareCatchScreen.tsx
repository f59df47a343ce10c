import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CatchFallbackScreen } from '@/components/catch/CatchFallbackScreen';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import type { Catch } from '@/domain/catch/catch';
import { getShareCardContent } from '@/domain/catch/shareCard';
import { AppError } from '@/domain/errors';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useCatch } from '@/hooks/log/useCatches';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import type { ScreenProps } from '@/navigation/routes';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

import { ShareCard } from './ShareCard';
import { SharePrivacy } from './SharePrivacy';

const PAGE_MARGINS = 32;

function SharePreview({ record }: { record: Catch }) {
  const { shareSheet } = useServices();
  const content = getShareCardContent(record, useIsPremium(), useUnits());
  const storedPhotoUri = useCatchPhoto(record.photoKey, 'full');
  const width = useWindowDimensions().width - PAGE_MARGINS;
  const cardRef = useRef<View>(null);
  const [photoAspectRatio, setPhotoAspectRatio] = useState<number>();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const photoUri = hasPhotoFailed ? null : storedPhotoUri;

  const sharing = useMutation({
    mutationFn: async () => cardRef.current && shareSheet.shareView(cardRef.current),
    onError: () => showToast(describeError(new AppError('share_failed')).message, 'error'),
  });

  return (
    <Screen>
      <Header title="Share catch" />
      <ScreenBody contentContainerStyle={{ paddingBottom: 12 }}>
        <SharePrivacy record={record} />
        <View className="overflow-hidden rounded-card">
          <ShareCard
            ref={cardRef}
            record={record}
            content={content}
            width={width}
            photoUri={photoUri}
            photoAspectRatio={photoAspectRatio}
            onPhotoLoad={setPhotoAspectRatio}
            onPhotoError={() => setHasPhotoFailed(true)}
          />
        </View>
        {record.photoKey !== null && photoUri === null && (
          <Notice
            title="The photo isn’t on this phone yet"
            message="The card shows a drawing until it arrives."
          />
        )}
      </ScreenBody>
      <BottomBar>
        <Button
          label="Share this card"
          icon="share-outline"
          // A capture before the photo has loaded would show an empty frame.
          isDisabled={photoUri !== null && photoAspectRatio === undefined}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      </BottomBar>
    </Screen>
  );
}

export function ShareCatchScreen({ route }: ScreenProps<'ShareCatch'>) {
  const result = useCatch(route.params.catchId);
  if (!result.data) return <CatchFallbackScreen result={result} />;
  return <SharePreview key={result.data.photoKey} record={result.data} />;
}
