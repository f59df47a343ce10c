import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePermission } from '@/hooks/usePermission';

import { CameraPanel } from './CameraPanel';
import { NoCameraPanel } from './NoCameraPanel';
import { UnfinishedAttemptCard } from './UnfinishedAttemptCard';
import { useUnfinishedAttempt } from './useUnfinishedAttempt';

function IdentifyPanel() {
  const { status, requestPermission } = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { attempt, discardAttempt } = useUnfinishedAttempt();
  const banner = attempt && <UnfinishedAttemptCard attempt={attempt} onDiscard={discardAttempt} />;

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

export function IdentifyScreen() {
  const navigation = useNavigation();
  const openLibrary = () => navigation.navigate('SpeciesSearch', { mode: 'browse' });
  return (
    <Screen>
      <Header
        title="Identify"
        isTab
        actions={<IconButton icon="search" label="Species library" onPress={openLibrary} />}
      />
      <IdentifyPanel />
    </Screen>
  );
}
