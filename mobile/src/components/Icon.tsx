import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { type ColorName, type TintName, tints } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconDiscProps {
  name: IconName;
  tint?: TintName;
  size?: number;
}

export function IconDisc({ name, tint = 'primary', size = 40 }: IconDiscProps) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tints[tint].fill] }}
    >
      <Icon name={name} size={size / 2} color={tints[tint].text} />
    </View>
  );
}
