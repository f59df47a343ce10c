import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Header } from '@/components/layout/Header';
import { useBottomPadding } from '@/components/layout/Screen';
import { getCropRectangle, WHOLE_PHOTO_VIEW, zoomCropView } from '@/domain/identification/crop';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import type { ScreenProps } from '@/navigation/routes';
import { useIsSignedIn } from '@/stores/sessionStore';

import { FrameCaption } from '../FrameCaption';
import { QuotaPill } from '../QuotaPill';
import { SquareArea } from '../SquareArea';
import { useCatchNavigation } from '../useCatchNavigation';
import { useQuotaStatus } from '../useQuotaStatus';
import { CropFrame } from './CropFrame';
import { usePhotoSubmission } from './usePhotoSubmission';

const ZOOM_STEP = 1.3;

const STEPS = {
  ready: {
    caption: {
      title: 'Pinch and drag to frame the fish',
      detail: 'Keep the head and tail in view',
    },
    buttonLabel: 'Identify',
  },
  identified: {
    caption: { title: 'You’ve identified this photo', detail: 'Opening its result again is free' },
    buttonLabel: 'See its result',
  },
  signedOut: {
    caption: { title: 'Sign in to identify this fish', detail: 'Your photo stays right here' },
    buttonLabel: 'Sign in to identify',
  },
  offline: {
    caption: { title: 'You’re offline', detail: 'Identifying needs a connection' },
    buttonLabel: null,
  },
};

function useStep(hasMatches: boolean): keyof typeof STEPS {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  if (hasMatches) return 'identified';
  if (!isOnline) return 'offline';
  return isSignedIn ? 'ready' : 'signedOut';
}

export function CropScreen({ navigation, route }: ScreenProps<'IdentifyCrop'>) {
  const { photo } = route.params;
  const submission = usePhotoSubmission(photo, route.params.catchId);
  const catchNavigation = useCatchNavigation(submission.photo, submission.catchId);
  const { isExhausted } = useQuotaStatus();
  const paddingBottom = useBottomPadding();
  const isNarrowScreen = useIsNarrowScreen();
  const view = useSharedValue(WHOLE_PHOTO_VIEW);
  const step = useStep(submission.hasMatches);
  const { caption, buttonLabel } = STEPS[step];
  const canLogUnidentified =
    (step === 'offline' || step === 'signedOut') && !catchNavigation.isLogged;

  function identifyPhoto() {
    if (step === 'signedOut') navigation.navigate('SignIn');
    else if (isExhausted && !submission.wasSubmitted) navigation.navigate('Paywall');
    else submission.submitPhoto(getCropRectangle(view.get(), photo));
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
        <FrameCaption {...caption} />
      </View>
      <View className="gap-2 px-5" style={{ paddingBottom }}>
        {buttonLabel !== null && (
          <Button
            label={buttonLabel}
            icon="sparkles"
            isLoading={submission.isBusy}
            onPress={identifyPhoto}
          />
        )}
        {canLogUnidentified && (
          <Button
            label="Log now, identify later"
            icon="add-circle"
            variant={step === 'offline' ? 'primary' : 'surface'}
            onPress={catchNavigation.logUnidentified}
          />
        )}
      </View>
    </View>
  );
}
