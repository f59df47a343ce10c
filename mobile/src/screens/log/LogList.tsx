import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import { ReadError } from '@/components/catch/CatchFallbackScreen';
import { useSync } from '@/hooks/log/useSync';
import { useColors } from '@/hooks/useTheme';

import { DayList } from './DayList';
import {
  EmptyLog,
  FLOATING_ACTIONS_HEIGHT,
  LoadingLog,
  NoSearchResults,
  SyncNotices,
} from './LogStates';
import { useLogCatches } from './useLogCatches';

interface LogListProps {
  query: string;
  scrollResetKey: string;
  onClearSearch: () => void;
}

export function LogList({ query, scrollResetKey, onClearSearch }: LogListProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const { catches, isError, retry, loadNextPage } = useLogCatches(query);
  const refresh = useMutation({ mutationFn: useSync().requestSync });
  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );

  if (isError) return <ReadError onRetry={retry} />;
  if (!catches) return <LoadingLog />;
  if (catches.length === 0) {
    return query === '' ? (
      <EmptyLog refreshControl={refreshControl} onAdd={() => navigation.navigate('CatchEditor')} />
    ) : (
      <NoSearchResults query={query} onClearSearch={onClearSearch} />
    );
  }
  return (
    <DayList
      catches={catches}
      scrollResetKey={scrollResetKey}
      paddingBottom={FLOATING_ACTIONS_HEIGHT}
      ListHeaderComponent={SyncNotices}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
    />
  );
}
