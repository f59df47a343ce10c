import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { FadeIn } from '@/components/layout/FadeIn';
import { DangerNotice } from '@/components/species/DangerNotice';
import { OftenConfusedWith } from '@/components/species/OftenConfusedWith';
import { Text } from '@/components/Text';

import { PhotoTips } from '../PhotoTips';
import { useQuotaStatus } from '../useQuotaStatus';
import { MatchList } from './MatchList';
import { FamilyNotice, MatchDisclaimer, SampleNotice } from './MatchNotices';
import { describePhotoQuality, getLogButtonLabel, type MatchResultProps } from './matchResult';
import { PhotoPage } from './PhotoPage';

export function UncertainResult({ result, matches, cropUri, catchNavigation }: MatchResultProps) {
  const topSpecies = matches[0].species;
  const navigation = useNavigation();
  const quotaStatus = useQuotaStatus();
  return (
    <PhotoPage title="Possible matches" cropUri={cropUri}>
      {result.isSample && <SampleNotice />}
      <Notice
        tone="caution"
        title="Low confidence — try a clearer side view"
        message={describePhotoQuality(result)}
      >
        <PhotoTips tint="caution" />
      </Notice>
      <FamilyNotice result={result} />
      <FadeIn>
        <MatchList
          isUncertain
          matches={matches}
          onOpenSpecies={catchNavigation.openSpecies}
          onRejectAll={catchNavigation.searchSpecies}
        />
      </FadeIn>
      <DangerNotice speciesList={matches.map(({ species }) => species)} />
      <View className="flex-row gap-2.5">
        <Button
          label={getLogButtonLabel(catchNavigation, topSpecies.id, 'Use top match')}
          variant="tinted"
          className="flex-1"
          onPress={() => catchNavigation.logSpecies(topSpecies.id)}
        />
        {!catchNavigation.isLogged && (
          <Button
            label="Retake"
            icon="camera"
            className="flex-1"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        )}
      </View>
      <Text variant="caption" className="text-center">
        {quotaStatus.label}
      </Text>
      <OftenConfusedWith species={topSpecies} editorParams={catchNavigation.editorParams} />
      <MatchDisclaimer />
    </PhotoPage>
  );
}
