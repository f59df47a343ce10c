import { View } from 'react-native';

import { NumberBadge } from '@/components/fish/AnnotatedFish';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { tints } from '@/constants/colors';
import { type DecidingMark, FEATURE_LABELS } from '@/domain/species/decidingMarks';
import type { Species } from '@/domain/species/species';
import { buildSizeScale } from '@/domain/species/speciesSize';
import { useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

export type SpeciesPair = [first: Species, second: Species];

/** The tint of each species' name and cells. */
const PAIR_TINTS = ['primary', 'tertiary'] as const;

export function MarkTable({ pair, marks }: { pair: SpeciesPair; marks: DecidingMark[] }) {
  const colors = useColors();
  return (
    <Card className="gap-2.5 p-3">
      <SectionTitle title="How to tell them apart" />
      <View aria-hidden className="flex-row gap-1.5">
        {pair.map(({ id, commonName }, index) => (
          <Text
            key={id}
            variant="link"
            color={tints[PAIR_TINTS[index]].text}
            className="flex-1 px-2"
          >
            {commonName}
          </Text>
        ))}
      </View>
      {marks.map(({ feature, firstText, secondText }, markIndex) => (
        <View key={feature} className="gap-1.5">
          <View className="flex-row items-center gap-2">
            <NumberBadge number={markIndex + 1} />
            <Text variant="rowTitle">{FEATURE_LABELS[feature]}</Text>
          </View>
          <View className="flex-row gap-1.5">
            {[firstText, secondText].map((text, index) => (
              <View
                key={text}
                accessible
                aria-label={`${pair[index].commonName}: ${text}`}
                className="flex-1 rounded-control p-2"
                style={{ backgroundColor: colors[tints[PAIR_TINTS[index]].fill] }}
              >
                <Text color="textStrong">{text}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

/** For a pair without deciding marks. */
export function DescriptionComparison({ pair }: { pair: SpeciesPair }) {
  const colors = useColors();
  const units = useUnits();
  return (
    <Card className="gap-2.5 p-3">
      <SectionTitle title="What to look for" />
      {pair.map((species, index) => {
        const tint = tints[PAIR_TINTS[index]];
        return (
          <View
            key={species.id}
            className="gap-1 rounded-control p-3"
            style={{ backgroundColor: colors[tint.fill] }}
          >
            <Text variant="rowTitle" color={tint.text}>
              {species.commonName}
            </Text>
            <Text color="textStrong">{species.description}</Text>
            <Text variant="caption" color="textNeutral">
              Typical size {buildSizeScale(species, null, units).rangeLabel}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
