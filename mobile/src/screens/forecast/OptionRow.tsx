import { ActivityIndicator, Pressable, View } from 'react-native';

import { useSinglePress } from '@/components/controls/useSinglePress';
import { Icon, IconDisc, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TintName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

export interface OptionContent {
  icon: IconName;
  tint: TintName;
  name: string;
  detail: string;
}

interface OptionRowProps extends OptionContent {
  isSelected: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** A radio row for a location or a tide station. */
export function OptionRow(props: OptionRowProps) {
  const { icon, tint, name, detail, isSelected, isLoading, isDisabled, onPress } = props;
  const colors = useColors();
  const handlePress = useSinglePress(onPress);
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${detail}`}
      aria-checked={isSelected}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={handlePress}
      className={`mb-2 flex-row items-center gap-3 rounded-card border p-2.5 active:opacity-70 ${isSelected ? 'border-primary bg-surfaceTinted' : 'border-divider bg-surface'}`}
    >
      <IconDisc name={icon} tint={tint} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {isLoading && <ActivityIndicator color={colors.primary} />}
      {isSelected && !isLoading && <Icon name="checkmark-circle" size={24} />}
    </Pressable>
  );
}
