import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnnotatedFish } from '@/components/fish/AnnotatedFish';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { Feature } from '@/domain/species/decidingMarks';
import type { Species } from '@/domain/species/species';
import { useColors } from '@/hooks/useTheme';

import type { SpeciesPair } from './ComparisonTables';

const MAX_FISH_WIDTH = 260;
const FISH_SIDE_MARGIN = 40;

interface ComparedDrawingsProps {
  pair: SpeciesPair;
  features: Feature[];
  onSelect: (species: Species) => void;
}

/** The two illustrations, one above the other, so that the same parts line up. */
export function ComparedDrawings({ pair, features, onSelect }: ComparedDrawingsProps) {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width - 2 * FISH_SIDE_MARGIN, MAX_FISH_WIDTH);
  return (
    <Card className="gap-1.5 p-1.5">
      {pair.map((species) => (
        <Pressable
          key={species.id}
          role="button"
          aria-label={`About ${species.commonName}`}
          onPress={() => onSelect(species)}
          className="items-center gap-3 overflow-hidden rounded-control px-2.5 pb-3 pt-2 active:opacity-70"
        >
          <LinearGradient
            colors={[colors.tileStart, colors.tileEnd]}
            style={StyleSheet.absoluteFill}
          />
          <View className="flex-row items-center gap-2 self-stretch">
            <Text variant="heading" className="flex-1">
              {species.commonName}
            </Text>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </View>
          <AnnotatedFish species={species} features={features} width={width} />
        </Pressable>
      ))}
    </Card>
  );
}
