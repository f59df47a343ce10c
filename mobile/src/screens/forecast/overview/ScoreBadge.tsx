import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { type BiteRating, getBiteRating } from '@/domain/forecast/biteScore';
import { useColors } from '@/hooks/useTheme';

const RATING_COLORS: Record<BiteRating, { fill: ColorName; text: ColorName }> = {
  Excellent: { fill: 'successText', text: 'surface' },
  Good: { fill: 'successContainer', text: 'onSuccessContainer' },
  Fair: { fill: 'cautionContainer', text: 'onCautionContainer' },
  Slow: { fill: 'surfaceMuted', text: 'textNeutral' },
};

interface ScoreBadgeProps {
  score: number | undefined;
  /** A score from only some of the day's hours is marked, and has no rating color. */
  isPartial?: boolean;
}

/** A score on the color of its rating. */
export function ScoreBadge({ score, isPartial = false }: ScoreBadgeProps) {
  const colors = useColors();
  const { fill, text } =
    RATING_COLORS[score === undefined || isPartial ? 'Slow' : getBiteRating(score)];
  return (
    <View
      className="min-w-9 items-center rounded-md px-1.5"
      style={{ backgroundColor: colors[fill] }}
    >
      <Text variant="rowTitle" color={text}>
        {isPartial ? `~${score}` : (score ?? '–')}
      </Text>
    </View>
  );
}
