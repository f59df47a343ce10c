import { Pressable, View } from 'react-native';

import { Icon, IconDisc, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TintName } from '@/constants/colors';

import type { LocationChoice } from '@/domain/forecast/location';

export interface LocationOption {
  choice: LocationChoice;
  name: string;
  detail: string;
}

const DISCS: Record<LocationChoice['kind'], { name: IconName; tint: TintName }> = {
  current: { name: 'navigate', tint: 'primary' },
  waypoint: { name: 'flag', tint: 'caution' },
  place: { name: 'location', tint: 'secondary' },
};

interface LocationRowProps {
  option: LocationOption;
  isSelected: boolean;
  onPress: () => void;
}

export function LocationRow({ option, isSelected, onPress }: LocationRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={`${option.name}, ${option.detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`mb-2 flex-row items-center gap-3 rounded-card border p-2.5 active:opacity-70 ${isSelected ? 'border-primary bg-surfaceTinted' : 'border-divider bg-surface'}`}
    >
      <IconDisc {...DISCS[option.choice.kind]} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {option.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {option.detail}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} />}
    </Pressable>
  );
}
