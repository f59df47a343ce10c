import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { FadeIn } from '@/components/layout/FadeIn';
import { Screen } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { DangerNotice } from '@/components/species/DangerNotice';
import { OftenConfusedWith } from '@/components/species/OftenConfusedWith';
import { Text } from '@/components/Text';
import { catches } from '@/database/schema';
import { getSpeciesCatches } from '@/database/speciesCatches';
import { WATER_LABELS } from '@/domain/species/species';
import { getSpecies } from '@/domain/species/speciesLibrary';
import { usePersonalBests } from '@/hooks/log/useCatches';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import type { ScreenProps } from '@/navigation/routes';

import { CollapsingSpeciesPage } from './CollapsingSpeciesPage';
import { MyCatches } from './MyCatches';
import { SizeCard } from './SizeCard';
import { SpeciesFacts } from './SpeciesFacts';
import { UnknownSpeciesScreen } from './UnknownSpeciesScreen';

export function SpeciesDetailScreen({ navigation, route }: ScreenProps<'SpeciesDetail'>) {
  const { speciesId, editorParams } = route.params;
  const species = getSpecies(speciesId);
  const { data: speciesCatches, isError } = useLiveQuery(
    ['speciesCatches', speciesId],
    (database) => getSpeciesCatches(database, speciesId),
    { tables: [catches] },
  );
  const bestCatch = usePersonalBests().data?.find((record) => record.speciesId === speciesId);

  if (!species) return <UnknownSpeciesScreen />;

  const openEditor = () => navigation.navigate('CatchEditor', { ...editorParams, speciesId });
  return (
    <Screen>
      <CollapsingSpeciesPage species={species}>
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
        <DangerNotice speciesList={[species]} showsNames={false} />
        <FadeIn>
          <SizeCard species={species} bestCatch={bestCatch} />
        </FadeIn>
        <Text>{species.description}</Text>
        {species.handlingTip !== null && (
          <Notice icon="hand-left" title="Handling tip" message={species.handlingTip} />
        )}
        <OftenConfusedWith species={species} editorParams={editorParams} />
        {!species.hasTrainingPhotos && (
          <Notice
            icon="camera"
            title="Creel has seen no photos of this species"
            message="Identify can only suggest it from its close relatives, so check the marks yourself."
          />
        )}
        {speciesCatches && <MyCatches species={species} catches={speciesCatches} />}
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
        <FadeIn index={1}>
          <SpeciesFacts species={species} />
        </FadeIn>
      </CollapsingSpeciesPage>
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
