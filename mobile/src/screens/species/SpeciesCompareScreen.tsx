import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { DangerNotice } from '@/components/species/DangerNotice';
import type { Photo } from '@/domain/photo/photo';
import { findDecidingMarks } from '@/domain/species/decidingMarks';
import { getSpecies } from '@/domain/species/speciesLibrary';
import type { ScreenProps } from '@/navigation/routes';

import { ComparedDrawings } from './ComparedDrawings';
import { DescriptionComparison, MarkTable } from './ComparisonTables';
import { UnknownSpeciesScreen } from './UnknownSpeciesScreen';

/** A taller photo is letterboxed, so that the drawings start on the first screenful. */
const MIN_PHOTO_ASPECT_RATIO = 1.8;

export function SpeciesCompareScreen({ navigation, route }: ScreenProps<'SpeciesCompare'>) {
  const { speciesId, otherSpeciesId, editorParams } = route.params;
  const first = getSpecies(speciesId);
  const second = getSpecies(otherSpeciesId);
  if (!first || !second) return <UnknownSpeciesScreen />;

  const marks = findDecidingMarks(first.id, second.id);
  const actionLabel = editorParams?.catchId === undefined ? 'Log as' : 'Use';
  return (
    <Screen>
      <Header title="Compare" />
      <ScreenBody>
        {editorParams?.photo && <ComparedPhoto photo={editorParams.photo} />}
        <ComparedDrawings
          pair={[first, second]}
          features={marks.map(({ feature }) => feature)}
          onSelect={({ id }) => navigation.push('SpeciesDetail', { speciesId: id, editorParams })}
        />
        {marks.length > 0 ? (
          <MarkTable pair={[first, second]} marks={marks} />
        ) : (
          <DescriptionComparison pair={[first, second]} />
        )}
        <DangerNotice speciesList={[first, second]} />
        {editorParams &&
          [first, second].map(({ id, commonName }) => (
            <Button
              key={id}
              variant="tinted"
              icon="add-circle"
              label={`${actionLabel} ${commonName}`}
              onPress={() => navigation.navigate('CatchEditor', { ...editorParams, speciesId: id })}
            />
          ))}
      </ScreenBody>
    </Screen>
  );
}

/** Pressing the photo enlarges it to the full width, and pressing again restores it. */
function ComparedPhoto({ photo }: { photo: Photo }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photoAspectRatio = photo.width / photo.height;
  const canEnlarge = photoAspectRatio < MIN_PHOTO_ASPECT_RATIO;
  const aspectRatio = canEnlarge && !isEnlarged ? MIN_PHOTO_ASPECT_RATIO : photoAspectRatio;
  const toggleIcon = isEnlarged ? 'contract' : 'expand';
  return (
    <Pressable
      role="button"
      aria-label="Your photo"
      aria-expanded={isEnlarged}
      disabled={!canEnlarge}
      onPress={() => setIsEnlarged(!isEnlarged)}
      className="overflow-hidden rounded-card bg-mediaBackground active:opacity-70"
    >
      <Image source={{ uri: photo.uri }} contentFit="contain" style={{ aspectRatio }} />
      <View className="absolute left-2 top-2">
        <Pill label="Your photo" tint="surface" icon={canEnlarge ? toggleIcon : undefined} />
      </View>
    </Pressable>
  );
}
