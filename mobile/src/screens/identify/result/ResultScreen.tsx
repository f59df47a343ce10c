import { ActivityIndicator, View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { isLowConfidence } from '@/domain/identification/confidence';
import { getSpecies } from '@/domain/species/speciesLibrary';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { getAttemptCropUri, getAttemptPhoto } from '@/services/identification';

import { useCatchNavigation } from '../useCatchNavigation';
import { ConfidentResult } from './ConfidentResult';
import { FailedRequest } from './FailedRequest';
import { NoMatchResult } from './NoMatchResult';
import { PhotoPage } from './PhotoPage';
import { UncertainResult } from './UncertainResult';
import { useIdentification } from './useIdentification';

function PendingResult({ photoUri }: { photoUri: string }) {
  const colors = useColors();
  return (
    <PhotoPage title="Identify" photoUri={photoUri}>
      <Card className="flex-row items-center gap-4 p-4">
        <ActivityIndicator size="large" color={colors.primary} />
        <View className="flex-1">
          <Text variant="heading">Identifying your fish…</Text>
          <Text variant="caption">Comparing shape, fins and markings</Text>
        </View>
      </Card>
      <Skeleton label="Loading matches" heights={[66, 66, 66]} />
    </PhotoPage>
  );
}

export function ResultScreen({ route }: ScreenProps<'IdentifyResult'>) {
  const { attempt } = route.params;
  const { files } = useServices();
  const { data: identification, error, isFetching, refetch } = useIdentification(attempt);
  const catchNavigation = useCatchNavigation(getAttemptPhoto(files, attempt), attempt.catchId);
  const photoUri = getAttemptCropUri(files, attempt);

  if (error && !isFetching) {
    return (
      <FailedRequest
        error={error}
        photoUri={photoUri}
        catchNavigation={catchNavigation}
        onRetry={() => void refetch()}
      />
    );
  }
  if (!identification) return <PendingResult photoUri={photoUri} />;

  // A newer server may know species that this version's library lacks.
  const matches = identification.matches.flatMap(({ speciesId, confidence }) => {
    const species = getSpecies(speciesId);
    return species ? [{ species, confidence }] : [];
  });
  if (matches.length === 0) {
    return (
      <NoMatchResult
        identification={identification}
        photoUri={photoUri}
        catchNavigation={catchNavigation}
      />
    );
  }

  const MatchResult = isLowConfidence(matches[0].confidence) ? UncertainResult : ConfidentResult;
  return (
    <MatchResult
      identification={identification}
      matches={matches}
      photoUri={photoUri}
      catchNavigation={catchNavigation}
    />
  );
}
