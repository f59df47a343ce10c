import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Header } from '@/components/layout/Header';
import { useBottomPadding } from '@/components/layout/Screen';
import { getCropRectangle, WHOLE_PHOTO_VIEW, zoomCropView } from '@/domain/identification/crop';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { describeError } from '@/services/errorDescriptions';
import { createAttempt } from '@/services/identification';
import { showToast } from '@/services/toast';
import { useIsSignedIn, useOwnerId } from '@/stores/sessionStore';

import { FrameCaption } from '../FrameCaption';
import { QuotaPill } from '../QuotaPill';
import { SquareArea } from '../SquareArea';
import { useCatchNavigation } from '../useCatchNavigation';
import { useQuotaStatus } from '../useQuotaStatus';
import { CropFrame } from './CropFrame';

const ZOOM_STEP = 1.3;

const CAPTIONS = {
  ready: { title: 'Pinch and drag to frame the fish', detail: 'Keep the head and tail in view' },
  signedOut: { title: 'Sign in to identify this fish', detail: 'Your photo stays right here' },
  offline: { title: 'You’re offline', detail: 'Identifying needs a connection' },
};

export function CropScreen({ navigation, route }: ScreenProps<'IdentifyCrop'>) {
  const { photo, catchId } = route.params;
  const services = useServices();
  const ownerId = useOwnerId();
  const isOnline = useIsOnline();
  const { isExhausted } = useQuotaStatus();
  const catchNavigation = useCatchNavigation(photo, catchId);
  const paddingBottom = useBottomPadding();
  const isNarrowScreen = useIsNarrowScreen();
  const view = useSharedValue(WHOLE_PHOTO_VIEW);
  const isSignedIn = useIsSignedIn();
  const state = !isOnline ? 'offline' : isSignedIn ? 'ready' : 'signedOut';

  const submission = useMutation({
    mutationFn: () =>
      createAttempt(services, ownerId, {
        photo,
        catchId,
        crop: getCropRectangle(view.get(), photo),
      }),
    // Replacing this screen leaves no way to submit the same photo under a second key.
    onSuccess: (attempt) => navigation.replace('IdentifyResult', { attempt }),
    onError: (error) => showToast(describeError(error).message, 'error'),
  });

  function identifyPhoto() {
    if (!isSignedIn) navigation.navigate('SignIn');
    else if (isExhausted) navigation.navigate('Paywall');
    else submission.mutate();
  }

  function zoomPhoto(factor: number) {
    view.set(zoomCropView(view.get(), factor, photo));
  }

  return (
    <View className="flex-1 bg-mediaBackground">
      <Header title="Frame the fish" />
      <View className="flex-1 justify-evenly gap-2 py-3">
        <View
          className={`flex-row items-center justify-between gap-1 ${isNarrowScreen ? 'px-2' : 'px-5'}`}
        >
          <IconButton
            icon="remove"
            label="Zoom out"
            variant="translucent"
            onPress={() => zoomPhoto(1 / ZOOM_STEP)}
          />
          <QuotaPill />
          <IconButton
            icon="add"
            label="Zoom in"
            variant="translucent"
            onPress={() => zoomPhoto(ZOOM_STEP)}
          />
        </View>
        <SquareArea>{(size) => <CropFrame photo={photo} size={size} view={view} />}</SquareArea>
        <FrameCaption {...CAPTIONS[state]} />
      </View>
      <View className="gap-2 px-5" style={{ paddingBottom }}>
        {isOnline && (
          <Button
            label={isSignedIn ? 'Identify' : 'Sign in to identify'}
            icon="sparkles"
            isLoading={submission.isPending}
            onPress={identifyPhoto}
          />
        )}
        {state !== 'ready' && !catchNavigation.isLogged && (
          <Button
            label="Log now, identify later"
            icon="add-circle"
            variant={isOnline ? 'surface' : 'primary'}
            onPress={catchNavigation.logUnidentified}
          />
        )}
      </View>
    </View>
  );
}
