import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { useIdentificationHistory } from '@/hooks/useIdentificationHistory';
import { usePermission } from '@/hooks/usePermission';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import { CameraPanel } from './CameraPanel';
import { NoCameraPanel } from './NoCameraPanel';
import { PendingPhotoCard } from './PendingPhotoCard';

function IdentifyPanel() {
  const { status, requestPermission } = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const lastRecord = useIdentificationHistory().data?.[0];
  const banner = lastRecord?.result === null ? <PendingPhotoCard record={lastRecord} /> : null;

  if (status === undefined) return null;
  if (status !== 'granted') {
    const reason = status === 'undetermined' ? 'undetermined' : 'denied';
    return <NoCameraPanel reason={reason} banner={banner} onOpenCamera={requestPermission} />;
  }
  if (hasCameraFailed) {
    return (
      <NoCameraPanel
        reason="failed"
        banner={banner}
        onOpenCamera={() => setHasCameraFailed(false)}
      />
    );
  }
  return <CameraPanel banner={banner} onCameraError={() => setHasCameraFailed(true)} />;
}

function LibraryButton() {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Pressable
      role="button"
      aria-label="Species library"
      onPress={() => navigation.navigate('SpeciesSearch', { mode: 'browse' })}
      className="h-11 flex-row items-center gap-1.5 rounded-full bg-surface px-3 active:opacity-70"
    >
      {!isNarrowScreen && <Icon name="book" size={17} />}
      <Text variant="link" maxFontSizeMultiplier={1.1}>
        {isNarrowScreen ? 'Species' : 'Species library'}
      </Text>
    </Pressable>
  );
}

export function IdentifyScreen() {
  return (
    <Screen>
      <Header title="Identify" isTab actions={<LibraryButton />} />
      <IdentifyPanel />
    </Screen>
  );
}
