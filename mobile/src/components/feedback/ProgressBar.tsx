import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the figure beside it carries the value. */
export function ProgressBar({ fraction, color = 'primary', height = 4 }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View className="w-full overflow-hidden rounded-full bg-border" style={{ height }}>
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
