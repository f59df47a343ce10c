import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import type { Feature } from '@/domain/species/decidingMarks';
import type { Species } from '@/domain/species/species';
import { useColors } from '@/hooks/useTheme';

import { Text } from '../Text';
import { FishIllustration } from './FishIllustration';
import { findLandmark, layOutCallouts } from './landmarks';

const BADGE_SIZE = 20;

/** The number that links a callout on a drawing to its row in a table. */
export function NumberBadge({ number }: { number: number }) {
  return (
    <View
      className="items-center justify-center rounded-full bg-surfaceInverse"
      style={{ width: BADGE_SIZE, height: BADGE_SIZE }}
    >
      <Text variant="label" color="onInverse" maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </View>
  );
}

interface AnnotatedFishProps {
  species: Species;
  /** Numbered from 1. A feature without a landmark gets no callout. */
  features: Feature[];
  width: number;
}

/** An illustration with a numbered callout to each of `features`. */
export function AnnotatedFish({ species, features, width }: AnnotatedFishProps) {
  const colors = useColors();
  const height = width / 2;
  const landmarks = features.map((feature) => findLandmark(species.illustration.shape, feature));
  const callouts = layOutCallouts(landmarks, width, BADGE_SIZE);
  return (
    <View aria-hidden className="pointer-events-none">
      <FishIllustration species={species} width={width} />
      <View className="absolute">
        <Svg width={width} height={height}>
          {callouts.map(({ number, target, badge }) => (
            <G key={number} stroke={colors.surfaceInverse}>
              <Line x1={badge.x} y1={badge.y} x2={target.x} y2={target.y} />
              <Circle cx={target.x} cy={target.y} r={2} fill={colors.onInverse} />
            </G>
          ))}
        </Svg>
      </View>
      {callouts.map(({ number, badge }) => (
        <View
          key={number}
          className="absolute"
          style={{ left: badge.x - BADGE_SIZE / 2, top: badge.y - BADGE_SIZE / 2 }}
        >
          <NumberBadge number={number} />
        </View>
      ))}
    </View>
  );
}
