import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/constants/theme';

import { Text } from '../Text';

interface CardProps {
  children: ReactNode;
  /** Padding and layout classes; replaces the default `gap-3 p-4`. */
  className?: string;
  shadow?: keyof typeof shadows;
  onPress?: () => void;
  /** The accessible name of a pressable card. */
  label?: string;
}

export function Card({
  children,
  className = 'gap-3 p-4',
  shadow = 'card',
  onPress,
  label,
}: CardProps) {
  const cardClass = `rounded-card bg-surface ${className}`;
  if (!onPress) {
    return (
      <View className={cardClass} style={shadows[shadow]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${cardClass} active:opacity-70`}
      style={shadows[shadow]}
    >
      {children}
    </Pressable>
  );
}

interface SectionTitleProps {
  title: string;
  /** Secondary text beside the title, such as a unit. */
  detail?: string;
  /** A pill, link or caption at the right edge. */
  children?: ReactNode;
}

export function SectionTitle({ title, detail, children }: SectionTitleProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {children}
    </View>
  );
}
