import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/controls/Button';
import { IconDisc } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { IdentificationResult } from '@/services/identification/history';

import { PhotoTips } from '../PhotoTips';
import type { CatchNavigation } from '../useCatchNavigation';
import { useQuotaStatus } from '../useQuotaStatus';
import { describePhotoQuality } from './matchResult';
import { PhotoPage } from './PhotoPage';

const NO_FISH = {
  title: 'No fish found',
  detail: 'Get closer, so that the fish fills most of the frame.',
};
const NO_MATCH = {
  title: 'No match for this fish',
  detail: 'It may be a species that isn’t in Creel’s library.',
};

interface NoMatchResultProps {
  result: IdentificationResult;
  cropUri: string;
  catchNavigation: CatchNavigation;
}

export function NoMatchResult({ result, cropUri, catchNavigation }: NoMatchResultProps) {
  const navigation = useNavigation();
  const quotaStatus = useQuotaStatus();
  const { title, detail } = result.failureReason === 'no_fish' ? NO_FISH : NO_MATCH;
  return (
    <PhotoPage title="Identify" cropUri={cropUri}>
      <Card className="items-center gap-2 p-5">
        <IconDisc name="fish-outline" size={64} />
        <Text variant="subtitle" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="mb-1 text-center">
          {describePhotoQuality(result) ?? detail}
        </Text>
        <PhotoTips tint="primary" />
      </Card>
      {!catchNavigation.isLogged && (
        <Button label="Try another photo" icon="camera" onPress={navigation.goBack} />
      )}
      <Button
        label="Search the species"
        icon="search"
        variant="tinted"
        onPress={catchNavigation.searchSpecies}
      />
      {result.failureReason !== null && (
        <Text variant="caption" className="text-center">
          This photo didn’t count.
        </Text>
      )}
      <Text variant="label" color="primaryStrong" className="-mt-2 text-center">
        {quotaStatus.label}
      </Text>
    </PhotoPage>
  );
}
