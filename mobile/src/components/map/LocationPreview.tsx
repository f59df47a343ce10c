import { Pressable, View } from 'react-native';

import { shadows } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/geo';
import type { PinKind } from '@/domain/map/clustering';

import { Icon, IconDisc } from '../Icon';
import { Text } from '../Text';
import { MiniMap } from './MiniMap';

interface LocationPreviewProps {
  coordinates: Coordinates | null;
  kind: PinKind;
  onPress: () => void;
}

/** The button that opens the picker. It shows the position once there is one. */
export function LocationPreview({ coordinates, kind, onPress }: LocationPreviewProps) {
  return (
    <Pressable
      role="button"
      aria-label={coordinates ? 'Move pin' : 'Choose on map'}
      onPress={onPress}
      className="overflow-hidden rounded-control border border-border bg-surfaceTinted active:opacity-70"
    >
      {coordinates ? (
        <View className="h-44">
          <MiniMap coordinates={coordinates} kind={kind} />
          <View
            className="absolute right-1.5 top-1.5 h-9 w-9 items-center justify-center rounded-full bg-surface"
            style={shadows.overPhoto}
          >
            <Icon name="expand" size={18} color="primary" />
          </View>
        </View>
      ) : (
        <View className="items-center gap-2 py-5">
          <IconDisc name="map" size={48} />
          <Text variant="rowTitle" color="primary">
            Choose on map
          </Text>
        </View>
      )}
    </Pressable>
  );
}
