import { LinearGradient } from 'expo-linear-gradient';
import { type DimensionValue, View } from 'react-native';

import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { Species } from '@/domain/species/species';
import { buildSizeScale } from '@/domain/species/speciesSize';
import { formatQuantity } from '@/domain/units/units';
import { useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

interface SizeCardProps {
  species: Species;
  bestLengthCm: number | null;
}

export function SizeCard({ species, bestLengthCm }: SizeCardProps) {
  const colors = useColors();
  const units = useUnits();
  const scale = buildSizeScale(species, bestLengthCm, units);
  const { bestPosition } = scale;
  return (
    <Card className="gap-2 px-4 py-3">
      <SectionTitle title="Typical size">
        <Text variant="heading" color="primary">
          {scale.rangeLabel}
        </Text>
      </SectionTitle>
      {bestLengthCm !== null && bestPosition !== null && (
        // The spacers keep the label above the marker and inside the card.
        <View className="flex-row">
          <View style={{ flexGrow: bestPosition * 100 }} />
          <Text variant="label">Your best {formatQuantity('length', bestLengthCm, units)}</Text>
          <View style={{ flexGrow: (1 - bestPosition) * 100 }} />
        </View>
      )}
      <View aria-hidden className="gap-2">
        <View className="h-2.5 justify-center rounded-full bg-border">
          <LinearGradient
            colors={[colors.primary, colors.brandEnd]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{
              height: '100%',
              borderRadius: 5,
              left: formatPercentage(scale.rangeStart),
              width: formatPercentage(scale.rangeEnd - scale.rangeStart),
            }}
          />
          {bestPosition !== null && (
            <View
              className="absolute -ml-2.5 h-5 w-5 rounded-full border-2 border-surface bg-textStrong"
              style={{ left: formatPercentage(bestPosition) }}
            />
          )}
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption">0</Text>
          {scale.ticks.map(({ label, position }) => (
            <View
              key={position}
              className="absolute -ml-8 w-16 items-center"
              style={{ left: formatPercentage(position) }}
            >
              <Text variant="caption">{label}</Text>
            </View>
          ))}
          <Text variant="caption">{scale.endLabel}</Text>
        </View>
      </View>
    </Card>
  );
}

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}
