import { ActivityIndicator, Pressable } from 'react-native';

import { shadows } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useSinglePress } from './useSinglePress';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tinted: { className: 'bg-primaryContainer', color: 'primary' },
  danger: { className: 'bg-errorContainer', color: 'errorText' },
  contrast: { className: 'bg-surfaceContrast', color: 'onInverse' },
  surface: { className: 'bg-surface', color: 'primary' },
  link: { className: 'bg-transparent', color: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  /** Return the promise of slow work, so that a second press is ignored until it ends. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Layout classes only, such as `flex-1` or a margin. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { className: fillClass, color } = VARIANTS[variant];
  const handlePress = useSinglePress(onPress);
  const sizeClass = isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-1.5 active:opacity-70 ${sizeClass} ${fillClass} ${isDisabled ? 'opacity-50' : ''} ${className}`}
      style={variant === 'primary' && !isDisabled ? shadows.button : undefined}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 17 : 20} color={color} />}
      <Text
        variant={isCompact ? 'rowTitle' : 'heading'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
