import { ScrollView, View } from 'react-native';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { Species } from '@/domain/species/species';
import { getLookAlikes } from '@/domain/species/speciesLibrary';

interface LookAlikesProps {
  species: Species;
  onSelect: (species: Species) => void;
}

export function LookAlikes({ species, onSelect }: LookAlikesProps) {
  const lookAlikes = getLookAlikes(species);
  if (lookAlikes.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Look-alikes" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        {lookAlikes.map((lookAlike) => (
          <Card
            key={lookAlike.id}
            label={lookAlike.commonName}
            onPress={() => onSelect(lookAlike)}
            className="w-[140px] items-center gap-1 p-2"
          >
            <FishIllustration species={lookAlike} width={120} />
            <Text variant="label" font="label" className="text-center">
              {lookAlike.commonName}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}
