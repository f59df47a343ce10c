import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';

const VARIANTS = {
  white: { className: 'bg-white', color: 'primary' },
  translucent: { className: 'bg-white/20', color: 'white' },
  muted: { className: 'bg-muted', color: 'body' },
  plain: { className: 'bg-transparent', color: 'secondary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, variant = 'white', color }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${VARIANTS[variant].className}`}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}
