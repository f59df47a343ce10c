import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import type { Species } from '@/domain/species/species';
import { getLookAlikes } from '@/domain/species/speciesLibrary';
import type { CatchEditorParams } from '@/navigation/routes';

import { FishIllustration } from '../fish/FishIllustration';
import { Icon } from '../Icon';
import { Card, SectionTitle } from '../layout/Card';
import { Text } from '../Text';

interface OftenConfusedWithProps {
  species: Species;
  /** The fish being identified. The Compare screen shows its photo and can log it. */
  editorParams?: CatchEditorParams;
}

/** A row of look-alikes, each of which opens the Compare screen. Empty without look-alikes. */
export function OftenConfusedWith({ species, editorParams }: OftenConfusedWithProps) {
  const navigation = useNavigation();
  const lookAlikes = useMemo(() => getLookAlikes(species), [species]);
  if (lookAlikes.length === 0) return null;

  function openComparison(otherSpeciesId: string) {
    navigation.navigate('SpeciesCompare', { speciesId: species.id, otherSpeciesId, editorParams });
  }

  return (
    <View>
      <SectionTitle title="Often confused with" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        {lookAlikes.map((lookAlike) => (
          <Card
            key={lookAlike.id}
            label={`Compare with ${lookAlike.commonName}`}
            onPress={() => openComparison(lookAlike.id)}
            className="w-[148px] items-center gap-1 p-2"
          >
            <FishIllustration species={lookAlike} width={124} />
            <Text variant="label" font="label" className="grow text-center">
              {lookAlike.commonName}
            </Text>
            <View className="flex-row items-center gap-1">
              <Icon name="git-compare" size={14} color="primary" />
              <Text variant="label" color="primary">
                Compare
              </Text>
            </View>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}
