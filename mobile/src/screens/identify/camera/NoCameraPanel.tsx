import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { Card } from '@/components/layout/Card';
import { ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { getSpecies } from '@/domain/species/speciesLibrary';
import { useIsShortScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/hooks/useServices';
import { pickGalleryPhoto } from '@/services/photos';

import { FrameGuide } from '../FrameGuide';
import { PhotoTips } from '../PhotoTips';
import { QuotaPill } from '../QuotaPill';
import { useQuotaStatus } from '../useQuotaStatus';
import { usePhotoSelection } from './usePhotoSelection';

const PICTURE_SIZE = 200;

const MESSAGES = {
  undetermined: {
    title: 'What did you catch?',
    detail: 'Photograph the fish and Creel ranks the likely species in seconds.',
  },
  denied: {
    title: 'The camera is off for Creel',
    detail: 'Allow the camera in Settings, or choose a photo that you already have.',
  },
  failed: {
    title: 'The camera didn’t start',
    detail: 'Close other apps that use it and try again, or choose a photo that you already have.',
  },
};

function FramedFish() {
  return (
    <View className="w-full items-center gap-4 rounded-control bg-brandDeep p-4">
      <QuotaPill />
      <View
        className="items-center justify-center"
        style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
      >
        <FishIllustration species={getSpecies('perca-flavescens')} width={PICTURE_SIZE - 12} />
        <FrameGuide size={PICTURE_SIZE} />
      </View>
    </View>
  );
}

interface NoCameraPanelProps {
  reason: keyof typeof MESSAGES;
  banner: ReactNode;
  onOpenCamera: () => void;
}

export function NoCameraPanel({ reason, banner, onOpenCamera }: NoCameraPanelProps) {
  const services = useServices();
  const navigation = useNavigation();
  const { selectPhoto, isBusy } = usePhotoSelection();
  const isShortScreen = useIsShortScreen();
  const { resetDate } = useQuotaStatus();
  return (
    <ScreenBody>
      {banner}
      <Card className="items-center gap-3 p-4">
        {isShortScreen ? <QuotaPill /> : <FramedFish />}
        <Text variant="subtitle" role="heading" className="text-center">
          {MESSAGES[reason].title}
        </Text>
        <Text color="textMuted" className="text-center">
          {MESSAGES[reason].detail}
        </Text>
        {resetDate !== undefined && (
          <Text variant="link" color="cautionText">{`Your allowance resets on ${resetDate}`}</Text>
        )}
        {reason === 'undetermined' && !isShortScreen && <PhotoTips tint="primary" />}
      </Card>
      {reason === 'denied' ? (
        <Button
          label="Open Settings"
          icon="settings"
          onPress={() => void services.links.openSettings()}
        />
      ) : (
        <Button label="Use the camera" icon="camera" onPress={onOpenCamera} />
      )}
      <Button
        label="Choose from gallery"
        icon="images"
        variant="tinted"
        isLoading={isBusy}
        onPress={() => selectPhoto(() => pickGalleryPhoto(services))}
      />
      <Button
        label="Recent identifications"
        icon="time"
        variant="link"
        onPress={() => navigation.navigate('IdentifyRecent')}
      />
    </ScreenBody>
  );
}
