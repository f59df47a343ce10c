import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { FadeIn } from '@/components/layout/FadeIn';
import { Text } from '@/components/Text';

import { PhotoTips } from '../PhotoTips';
import { useQuotaStatus } from '../useQuotaStatus';
import { MatchList } from './MatchList';
import { MatchDisclaimer, SampleNotice } from './MatchNotices';
import { PhotoPage } from './PhotoPage';
import { describePhotoQuality } from './qualityHints';
import type { MatchResultProps } from './resultProps';

export function UncertainResult({
  identification,
  matches,
  photoUri,
  catchNavigation,
}: MatchResultProps) {
  const navigation = useNavigation();
  const allowance = useQuotaStatus();
  return (
    <PhotoPage title="Possible matches" photoUri={photoUri}>
      {identification.isSample && <SampleNotice />}
      <Notice
        tone="caution"
        title="Low confidence — try a clearer side view"
        message={describePhotoQuality(identification)}
      >
        <PhotoTips tint="caution" />
      </Notice>
      <FadeIn>
        <MatchList
          isUncertain
          matches={matches}
          onOpenSpecies={catchNavigation.openSpecies}
          onRejectAll={catchNavigation.searchSpecies}
        />
      </FadeIn>
      <View className="flex-row gap-2.5">
        <Button
          label={catchNavigation.isLogged ? 'Use top match' : 'Log this catch'}
          variant="tinted"
          className="flex-1"
          onPress={() => catchNavigation.logSpecies(matches[0].species.id)}
        />
        {!catchNavigation.isLogged && (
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
