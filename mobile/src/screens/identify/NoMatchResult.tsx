import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Identification } from '@/services/identification';

import { PhotoPage } from './PhotoPage';
import { PhotoTips } from './PhotoTips';
import { describePhotoQuality } from './qualityHints';
import { useAllowance } from './useAllowance';
import type { CatchHandoff } from './useCatchHandoff';

const NO_FISH = {
  title: 'No fish found',
  detail: 'Get closer, so that the fish fills most of the frame.',
};
const NO_MATCH = {
  title: 'No match for this fish',
  detail: 'It may be a species that Creel can’t recognise yet.',
};

interface NoMatchResultProps {
  identification: Identification;
  photoUri: string;
  handoff: CatchHandoff;
}

export function NoMatchResult({ identification, photoUri, handoff }: NoMatchResultProps) {
  const navigation = useNavigation();
  const allowance = useAllowance();
  const { title, detail } = identification.failureReason === 'no_fish' ? NO_FISH : NO_MATCH;
  return (
    <PhotoPage title="Identify" photoUri={photoUri}>
      <Card className="items-center gap-2 p-5">
        <IconDisc name="fish-outline" size={64} />
        <Text variant="subtitle" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="mb-1 text-center">
          {describePhotoQuality(identification) ?? detail}
        </Text>
        <PhotoTips tint="blue" />
      </Card>
      {!handoff.isLogged && (
        <Button label="Try another photo" icon="camera" onPress={navigation.goBack} />
      )}
      <Button
        label="Search the species"
        icon="search"
        variant="tinted"
        onPress={handoff.searchSpecies}
      />
      {identification.failureReason !== null && (
        <Text variant="caption" className="text-center">
          This photo didn’t count.
        </Text>
      )}
      <Text variant="label" color="primaryDark" className="-mt-2 text-center">
        {allowance.label}
      </Text>
    </PhotoPage>
  );
}
