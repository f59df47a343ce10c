import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { type BiteRating, getBiteRating } from '@/domain/forecast/biteScore';
import { useColors } from '@/hooks/useTheme';

const RADIUS = 39;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RATING_COLORS: Record<BiteRating, { arc: ColorName; track: ColorName }> = {
  Excellent: { arc: 'success', track: 'successContainer' },
  Good: { arc: 'success', track: 'successContainer' },
  Fair: { arc: 'caution', track: 'cautionContainer' },
  Slow: { arc: 'iconMuted', track: 'divider' },
};

interface ScoreRingProps {
  score: number | null;
  size: number;
  isLoading?: boolean;
}

export function ScoreRing({ score, size, isLoading = false }: ScoreRingProps) {
  const colors = useColors();
  const { arc, track } = RATING_COLORS[getBiteRating(score ?? 0)];
  const ring = { r: RADIUS, fill: 'none', strokeWidth: 8 };
  return (
    <View
      className="items-center justify-center rounded-full bg-surface"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="-48 -48 96 96" style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors[track]} />
        {score !== null && (
          <Circle
            {...ring}
            stroke={colors[arc]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Text
          variant={size < 96 ? 'title' : 'score'}
          color={score === null ? 'textMuted' : 'textStrong'}
          maxFontSizeMultiplier={1}
        >
          {score ?? '–'}
        </Text>
      )}
    </View>
  );
}
