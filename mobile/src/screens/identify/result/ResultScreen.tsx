import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { isLowConfidence } from '@/domain/identification/confidence';
import { resolveMatches } from '@/domain/identification/matches';
import { useIdentificationHistory } from '@/hooks/useIdentificationHistory';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import {
  getCropPath,
  getWholePhoto,
  type IdentificationRecord,
} from '@/services/identification/history';

import { useCatchNavigation } from '../useCatchNavigation';
import { ConfidentResult } from './ConfidentResult';
import { FailedRequest } from './FailedRequest';
import { NoMatchResult } from './NoMatchResult';
import { PhotoPage } from './PhotoPage';
import { UncertainResult } from './UncertainResult';
import { useIdentification } from './useIdentification';

function PendingResult({ cropUri }: { cropUri: string }) {
  const colors = useColors();
  return (
    <PhotoPage title="Identify" cropUri={cropUri}>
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

function RecordResult({ record }: { record: IdentificationRecord }) {
  const { files } = useServices();
  const { result, error, retryRequest } = useIdentification(record);
  const photo = getWholePhoto(files, record);
  const cropUri = files.getUri(getCropPath(record));
  const catchNavigation = useCatchNavigation(photo, record.catchId);
  const pageProps = { cropUri, catchNavigation };

  if (!result && error)
    return <FailedRequest {...pageProps} error={error} onRetry={retryRequest} />;
  if (!result) return <PendingResult cropUri={cropUri} />;

  const matches = resolveMatches(result.matches);
  if (matches.length === 0) return <NoMatchResult {...pageProps} result={result} />;

  const MatchResult = isLowConfidence(matches[0].confidence) ? UncertainResult : ConfidentResult;
  return <MatchResult {...pageProps} result={result} matches={matches} />;
}

export function ResultScreen({ route }: ScreenProps<'IdentifyResult'>) {
  const history = useIdentificationHistory();
  const record = history.data?.find(({ id }) => id === route.params.recordId);
  if (record) return <RecordResult key={record.id} record={record} />;
  return (
    <Screen>
      <Header title="Identify" />
      {!history.isPending && (
        <EmptyState picture="image" title="This photo is no longer on your phone" />
      )}
    </Screen>
  );
}
