import { useIsFocused, useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { BAR_RADIUS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { pickGalleryPhoto, prepareCameraPhoto } from '@/services/photos';
import type { CameraHandle } from '@/services/types';

import { FrameCaption } from '../FrameCaption';
import { FrameGuide } from '../FrameGuide';
import { QuotaPill } from '../QuotaPill';
import { SquareArea } from '../SquareArea';
import { useQuotaStatus } from '../useQuotaStatus';
import { CameraControls } from './CameraControls';
import { FrameOverlay } from './FrameOverlay';
import { usePhotoSelection } from './usePhotoSelection';

interface CameraPanelProps {
  /** Replaces the caption under the frame. */
  banner: ReactNode;
  onCameraError: () => void;
}

export function CameraPanel({ banner, onCameraError }: CameraPanelProps) {
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { selectPhoto, isBusy } = usePhotoSelection();
  const { resetDate, isExhausted } = useQuotaStatus();
  const markReady = useCallback(() => setIsReady(true), []);
  // The preview is unmounted off screen, which frees the camera; the next one reports ready again.
  if (!isFocused && isReady) setIsReady(false);

  async function capturePhoto() {
    if (!cameraRef.current) return null;
    void impactAsync(ImpactFeedbackStyle.Medium);
    return prepareCameraPhoto(services, await cameraRef.current.takePicture());
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-mediaBackground"
      style={{ marginVertical: -BAR_RADIUS }}
    >
      {isFocused && (
        <services.camera.Preview
          ref={cameraRef}
          isFlashOn={isFlashOn}
          onReady={markReady}
          onError={onCameraError}
        />
      )}
      <View className="flex-1 justify-evenly gap-2" style={{ paddingVertical: BAR_RADIUS + 6 }}>
        <View className="z-10 flex-row items-center gap-1 px-5">
          <View className="flex-1 flex-row">
            <QuotaPill />
          </View>
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off'}
            label={isFlashOn ? 'Flash on' : 'Flash off'}
            variant={isFlashOn ? 'surface' : 'translucent'}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        </View>
        <SquareArea>
          {(size) => (
            <>
              <FrameOverlay size={size} />
              <FrameGuide size={size} />
            </>
          )}
        </SquareArea>
        {banner ??
          (isExhausted ? (
            <FrameCaption
              title="No identifications left"
              detail={`Your allowance resets on ${resetDate}`}
            />
          ) : (
            <FrameCaption
              title="Fit the whole fish in the frame"
              detail="Side on, fins out, in good light"
            />
          ))}
        <CameraControls
          isReady={isReady}
          isBusy={isBusy}
          isLocked={isExhausted}
          onCapture={() => selectPhoto(capturePhoto)}
          onOpenGallery={() => selectPhoto(() => pickGalleryPhoto(services))}
          onOpenRecent={() => navigation.navigate('IdentifyRecent')}
        />
      </View>
    </View>
  );
}
