import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { Card } from '@/components/layout/Card';
import { FadeIn } from '@/components/layout/FadeIn';
import { PhotoHeader } from '@/components/layout/PhotoHeader';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { DangerNotice } from '@/components/species/DangerNotice';
import { Text } from '@/components/Text';
import { formatConfidence } from '@/domain/identification/confidence';
import { WATER_LABELS } from '@/domain/species/species';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import { QuotaPill } from '../QuotaPill';
import { MatchList, type SpeciesMatch } from './MatchList';
import { MatchDisclaimer, SampleNotice } from './MatchNotices';
import { FittedPhoto } from './PhotoPage';
import type { MatchResultProps } from './resultProps';

function BestMatch({
  match: { species, confidence },
  onPress,
}: {
  match: SpeciesMatch;
  onPress: () => void;
}) {
  const { width } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Pressable
      role="button"
      aria-label={`Best match: ${species.commonName}, ${formatConfidence(confidence)}`}
      onPress={onPress}
      className="gap-2 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="title">{species.commonName}</Text>
          <Text font="italic" color="textMuted">
            {species.scientificName}
          </Text>
        </View>
        {!isNarrowScreen && <FishIllustration species={species} width={width / 4} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Pill label="Best match" icon="checkmark-circle" tint="success" />
        <Pill label={WATER_LABELS[species.water]} tint="secondary" />
        <Text variant="link" className="ml-auto">
          About ›
        </Text>
      </View>
      <View className="flex-row items-center gap-2.5">
        <Text variant="caption">Confidence</Text>
        <View className="flex-1">
          <ProgressBar fraction={confidence} color="success" height={8} />
        </View>
        <Text variant="subtitle" color="successText">
          {formatConfidence(confidence)}
        </Text>
      </View>
    </Pressable>
  );
}

export function ConfidentResult({
  identification,
  matches,
  photoUri,
  catchNavigation,
}: MatchResultProps) {
  const [bestMatch, ...otherMatches] = matches;
  const { id } = bestMatch.species;
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <FittedPhoto uri={photoUri} height={height * 0.36} />
        <View className="-mt-5 gap-2.5 px-4">
          <FadeIn>
            <Card shadow="overPhoto">
              <BestMatch match={bestMatch} onPress={() => catchNavigation.openSpecies(id)} />
              <Button
                label={catchNavigation.isLogged ? 'Use this species' : 'Log this catch'}
                icon="add-circle"
                onPress={() => catchNavigation.logSpecies(id)}
              />
            </Card>
          </FadeIn>
          {identification.isSample && <SampleNotice />}
          <DangerNotice speciesList={matches.map(({ species }) => species)} />
          <FadeIn index={1}>
            <MatchList
              title="Other possible matches"
              matches={otherMatches}
              onOpenSpecies={catchNavigation.openSpecies}
              onRejectAll={catchNavigation.searchSpecies}
            />
          </FadeIn>
          <MatchDisclaimer />
        </View>
      </ScrollView>
      <PhotoHeader actions={<QuotaPill />} />
    </Screen>
  );
}
