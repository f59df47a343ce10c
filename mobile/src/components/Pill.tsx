import { View } from 'react-native';

import { type TintName, tints } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SIZE_CLASSES = {
  small: 'min-h-5 px-2',
  regular: 'min-h-6 px-2.5',
  large: 'min-h-8 px-3',
} as const;

interface PillProps {
  label: string;
  tint?: TintName;
  icon?: IconName;
  size?: keyof typeof SIZE_CLASSES;
}

export function Pill({ label, tint = 'neutral', icon, size = 'regular' }: PillProps) {
  const colors = useColors();
  const { fill, text } = tints[tint];
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-full ${SIZE_CLASSES[size]}`}
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="label" color={text} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
