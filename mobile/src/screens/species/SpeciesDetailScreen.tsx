import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { BottomBar } from '@/components/layout/BottomBar';
import { FadeIn } from '@/components/layout/FadeIn';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getSpeciesCatches } from '@/database/speciesCatches';
import { WATER_LABELS } from '@/domain/species/species';
import { getSpecies } from '@/domain/species/speciesLibrary';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import type { ScreenProps } from '@/navigation/routes';

import { LookAlikes } from './LookAlikes';
import { MyCatches } from './MyCatches';
import { SizeCard } from './SizeCard';
import { SpeciesFacts } from './SpeciesFacts';
import { SpeciesHero } from './SpeciesHero';

export function SpeciesDetailScreen({ navigation, route }: ScreenProps<'SpeciesDetail'>) {
  const { speciesId, editorParams } = route.params;
  const species = getSpecies(speciesId);
  const { data: catches, isError } = useLiveQuery(['speciesCatches', speciesId], (database) =>
    getSpeciesCatches(database, speciesId),
  );

  // A newer server or a synced catch can name a species that this release does not have.
  if (!species) {
    return (
      <Screen>
        <Header title="Species" />
        <EmptyState
          picture={<FishIllustration species={undefined} width={104} />}
          title="This species is new to Creel"
          message="Update the app to read about it."
        >
          <Button
            label="Browse the library"
            onPress={() => navigation.replace('SpeciesSearch', { mode: 'browse' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const openEditor = () => navigation.navigate('CatchEditor', { ...editorParams, speciesId });
  return (
    <Screen>
      <Header title="Species">
        <SpeciesHero species={species} />
      </Header>
      <ScreenBody>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="shrink">
            <Text variant="title" role="heading">
              {species.commonName}
            </Text>
            <Text font="italic" color="textMuted">
              {species.scientificName}
            </Text>
          </View>
          <Pill label={WATER_LABELS[species.water]} tint="secondary" />
        </View>
        <FadeIn>
          <SizeCard species={species} bestLengthCm={catches?.bestLengthCm ?? null} />
        </FadeIn>
        <Text>{species.description}</Text>
        {species.warning !== null && (
          <Notice tone="caution" icon="warning" title="Take care" message={species.warning} />
        )}
        {!species.isRecognisable && (
          <Notice
            icon="camera"
            title="Not yet recognised from photos"
            message="Identify will not suggest this species. You can still log it by name."
          />
        )}
        <FadeIn index={1}>
          <LookAlikes
            species={species}
            onSelect={({ id }) => navigation.push('SpeciesDetail', { speciesId: id, editorParams })}
          />
        </FadeIn>
        {catches && <MyCatches species={species} catches={catches} />}
        {!editorParams && (
          <Button
            isCompact
            variant="tinted"
            icon="add-circle"
            label="Log a catch"
            onPress={openEditor}
          />
        )}
        {isError && <Notice tone="error" title="Your catches could not be loaded" />}
        <FadeIn index={2}>
          <SpeciesFacts species={species} />
        </FadeIn>
      </ScreenBody>
      {editorParams && (
        <BottomBar>
          <Button
            icon="add-circle"
            label={editorParams.catchId === undefined ? 'Log this catch' : 'Use this species'}
            onPress={openEditor}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
