import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FadeIn } from '@/components/FadeIn';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import { MatchList } from './MatchList';
import { MatchDisclaimer, SampleNotice } from './MatchNotices';
import { PhotoPage } from './PhotoPage';
import { PhotoTips } from './PhotoTips';
import { describePhotoQuality } from './qualityHints';
import type { MatchResultProps } from './resultProps';
import { useAllowance } from './useAllowance';

export function UncertainResult({ identification, matches, photoUri, handoff }: MatchResultProps) {
  const navigation = useNavigation();
  const allowance = useAllowance();
  return (
    <PhotoPage title="Possible matches" photoUri={photoUri}>
      {identification.isSample && <SampleNotice />}
      <Notice
        tone="caution"
        title="Low confidence — try a clearer side view"
        message={describePhotoQuality(identification)}
      >
        <PhotoTips tint="amber" />
      </Notice>
      <FadeIn>
        <MatchList
          isUncertain
          matches={matches}
          onOpenSpecies={handoff.openSpecies}
          onRejectAll={handoff.searchSpecies}
        />
      </FadeIn>
      <View className="flex-row gap-2.5">
        <Button
          label={handoff.isLogged ? 'Use top match' : 'Log this catch'}
          variant="tinted"
          className="flex-1"
          onPress={() => handoff.logSpecies(matches[0].species.id)}
        />
        {!handoff.isLogged && (
          <Button label="Retake" icon="camera" className="flex-1" onPress={navigation.goBack} />
        )}
      </View>
      <Text variant="caption" className="text-center">
        {allowance.label}
      </Text>
      <MatchDisclaimer />
    </PhotoPage>
  );
}
