import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DetailRow } from '@/components/layout/DetailRow';
import { Pill } from '@/components/Pill';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

export function LocationRow() {
  const { links } = useServices();
  const { status, requestPermission } = usePermission('location');
  const isDenied = status === 'denied' || status === 'blocked';
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <DetailRow
          icon="location"
          title="Your location"
          detail={isDenied ? 'Off. You can search for a place.' : 'For local tides and catch pins'}
        />
      </View>
      {status === 'granted' && <Pill label="On" tint="success" icon="checkmark" size="large" />}
      {status === 'blocked' && (
        <Button label="Settings" variant="tinted" isCompact onPress={links.openSettings} />
      )}
      {(status === 'undetermined' || status === 'denied') && (
        <Button label="Allow" variant="tinted" isCompact onPress={requestPermission} />
      )}
    </View>
  );
}
