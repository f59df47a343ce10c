import { LinearGradient } from 'expo-linear-gradient';
import { type DimensionValue, View } from 'react-native';

import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { type CatchSize, hasLength } from '@/domain/catch/catch';
import { formatSizes } from '@/domain/catch/catchSize';
import type { Species } from '@/domain/species/species';
import { buildSizeScale } from '@/domain/species/speciesSize';
import { useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

interface SizeCardProps {
  species: Species;
  bestCatch: CatchSize | undefined;
}

export function SizeCard({ species, bestCatch }: SizeCardProps) {
  const colors = useColors();
  const units = useUnits();
  const bestLengthCm = bestCatch && hasLength(bestCatch) ? bestCatch.lengthCm : null;
  const scale = buildSizeScale(species, bestLengthCm, units);
  const { bestPosition } = scale;
  const labelPosition = bestPosition ?? 0;
  return (
    <Card className="gap-2 px-4 py-3">
      <SectionTitle title="Typical size">
        <Text variant="heading" color="primary">
          {scale.rangeLabel}
        </Text>
      </SectionTitle>
      {bestCatch && (
        // The spacers keep the label above the marker and inside the card.
        <View className="flex-row">
          <View style={{ flexGrow: labelPosition * 100 }} />
          <Text variant="label" className="shrink">
            Your best{' '}
            {formatSizes(bestCatch, units)
              .map(({ value }) => value)
              .join(', ')}
          </Text>
          <View style={{ flexGrow: (1 - labelPosition) * 100 }} />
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
