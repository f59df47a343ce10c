import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { CatchFallbackScreen } from '@/components/catch/CatchFallbackScreen';
import { PrivacyPicker } from '@/components/catch/PrivacyPicker';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { ThemeProvider } from '@/components/ThemeProvider';
import type { Catch } from '@/domain/catch/catch';
import { getShareCardContent } from '@/domain/catch/shareCard';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useCatch, useIsPersonalBest } from '@/hooks/log/useCatches';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useUnits } from '@/hooks/useUnits';
import type { ScreenProps } from '@/navigation/routes';

import { ShareCard } from './ShareCard';
import { useCardSharing } from './useCardSharing';

const PAGE_MARGINS = 32;

function LockedPrivacy() {
  const navigation = useNavigation();
  return (
    <Card className="p-3">
      <DetailRow
        icon="eye-off"
        tint="success"
        title="Location: hidden"
        detail="Only species and date are on the card. Premium adds size, bait and, if you choose, the spot."
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

function SharePreview({ record }: { record: Catch }) {
  const isPremium = useIsPremium();
  const cardRef = useRef<View>(null);
  const { privacy, choosePrivacy, isSharing, shareCard } = useCardSharing(record, cardRef);
  const content = getShareCardContent(
    { ...record, privacy },
    { isPremium, isPersonalBest: useIsPersonalBest(record.id), units: useUnits() },
  );
  const storedPhotoUri = useCatchPhoto(record.photoKey, 'full');
  const width = useWindowDimensions().width - PAGE_MARGINS;
  const [photoAspectRatio, setPhotoAspectRatio] = useState<number>();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const photoUri = hasPhotoFailed ? null : storedPhotoUri;

  return (
    <Screen>
      <Header title="Share catch" />
      <ScreenBody contentContainerStyle={{ paddingBottom: 12 }}>
        {isPremium ? <PrivacyPicker value={privacy} onChange={choosePrivacy} /> : <LockedPrivacy />}
        {/* The picture is the same in both themes. */}
        <ThemeProvider scheme="light" className="overflow-hidden rounded-card">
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
        </ThemeProvider>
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
          isLoading={isSharing}
          onPress={shareCard}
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
