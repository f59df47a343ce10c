import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { Card } from '@/components/layout/Card';
import { FadeIn } from '@/components/layout/FadeIn';
import { PhotoHeader } from '@/components/layout/PhotoHeader';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { DangerNotice } from '@/components/species/DangerNotice';
import { OftenConfusedWith } from '@/components/species/OftenConfusedWith';
import { Text } from '@/components/Text';
import { formatConfidence } from '@/domain/identification/confidence';
import type { SpeciesMatch } from '@/domain/identification/matches';
import { WATER_LABELS } from '@/domain/species/species';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';

import { QuotaPill } from '../QuotaPill';
import { MatchList } from './MatchList';
import { FamilyNotice, MatchDisclaimer, NoPhotosNote, SampleNotice } from './MatchNotices';
import { describeMatch, getLogButtonLabel, type MatchResultProps } from './matchResult';
import { FittedPhoto } from './PhotoPage';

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
      aria-label={`Best match: ${describeMatch({ species, confidence })}`}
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
      <NoPhotosNote species={species} />
    </Pressable>
  );
}

export function ConfidentResult({ result, matches, cropUri, catchNavigation }: MatchResultProps) {
  const [bestMatch, ...otherMatches] = matches;
  const { id, handlingTip } = bestMatch.species;
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <FittedPhoto uri={cropUri} height={height * 0.36} />
        <View className="-mt-5 gap-2.5 px-4">
          <FadeIn>
            <Card shadow="overPhoto">
              <FamilyNotice result={result} />
              <BestMatch match={bestMatch} onPress={() => catchNavigation.openSpecies(id)} />
              <Button
                label={getLogButtonLabel(catchNavigation, id)}
                icon={catchNavigation.isLogged ? 'checkmark-circle' : 'add-circle'}
                onPress={() => catchNavigation.logSpecies(id)}
              />
            </Card>
          </FadeIn>
          {result.isSample && <SampleNotice />}
          <DangerNotice speciesList={matches.map(({ species }) => species)} />
          <FadeIn index={1}>
            <MatchList
              title="Other possible matches"
              matches={otherMatches}
              onOpenSpecies={catchNavigation.openSpecies}
              onRejectAll={catchNavigation.searchSpecies}
            />
          </FadeIn>
          <OftenConfusedWith
            species={bestMatch.species}
            editorParams={catchNavigation.editorParams}
          />
          {handlingTip !== null && (
            <Notice icon="hand-left" title="Handling tip" message={handlingTip} />
          )}
          <MatchDisclaimer />
        </View>
      </ScrollView>
      <PhotoHeader actions={<QuotaPill />} />
    </Screen>
  );
}
