import { View } from 'react-native';

import { getScaleBar } from '@/domain/map/scaleBar';
import type { MapCamera } from '@/domain/map/viewport';
import { useUnits } from '@/hooks/useUnits';

import { Text } from '../Text';

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const { label, width } = getScaleBar(camera, useUnits());
  return (
    <View
      accessible
      role="img"
      className="rounded-md bg-surface/80 px-1.5 pb-1"
      aria-label={`Map scale: ${label}`}
      style={{ pointerEvents: 'none' }}
    >
      <Text variant="caption" font="label" color="textStrong">
        {label}
      </Text>
      <View className="h-1.5 border-[1.5px] border-t-0 border-text" style={{ width }} />
    </View>
  );
}
