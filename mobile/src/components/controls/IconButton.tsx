import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Icon, type IconName } from '../Icon';
import { useSinglePress } from './useSinglePress';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'primary' },
  translucent: { className: 'bg-onBrand/20', color: 'onBrand' },
  muted: { className: 'bg-surfaceMuted', color: 'text' },
  plain: { className: 'bg-transparent', color: 'textMuted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, variant = 'surface', color }: IconButtonProps) {
  const handlePress = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${VARIANTS[variant].className}`}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
