import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { ReadError } from '@/components/catch/CatchFallbackScreen';
import { CatchRow } from '@/components/catch/CatchRow';
import { Button } from '@/components/controls/Button';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SyncStatusLine } from '@/components/feedback/SyncStatusLine';
import { SectionTitle } from '@/components/layout/Card';
import { ScreenBody } from '@/components/layout/Screen';
import { formatMonth } from '@/domain/catch/catchTime';
import { usePersonalBests } from '@/hooks/log/useCatches';
import { useSync } from '@/hooks/log/useSync';
import { useNow } from '@/hooks/useNow';
import { useColors } from '@/hooks/useTheme';

import { formatCatchCount, type LogItem } from './logItems';
import { EmptyLog, NoSearchResults } from './LogStates';
import { useLogItems } from './useLogItems';

interface LogListProps {
  query: string;
  onClearSearch: () => void;
}

export function LogList({ query, onClearSearch }: LogListProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const now = useNow();
  const log = useLogItems(query);
  const { data: personalBests = [] } = usePersonalBests();
  const listRef = useRef<FlashListRef<LogItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const refresh = useMutation({ mutationFn: useSync().requestSync });
  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );

  function addCatch() {
    navigation.navigate('CatchEditor');
  }

  function loadNextPage() {
    // Fetching a page during a refresh would cancel that refresh and leave stale rows.
    if (log.hasNextPage) void log.fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item, index }: { item: LogItem; index: number }) {
    if (item.type === 'month') {
      return (
        <View className="flex-row items-center gap-2 pb-2.5 pl-1 pt-2">
          <View className="flex-1">
            <SectionTitle
              title={formatMonth(item.monthIndex, now)}
              detail={formatCatchCount(item.catchCount)}
            />
          </View>
          {index === 0 && <Button isCompact icon="add" label="Add catch" onPress={addCatch} />}
        </View>
      );
    }
    const catchId = item.record.id;
    return (
      <View className="pb-2">
        <CatchRow
          record={item.record}
          isPersonalBest={personalBests.some(({ id }) => id === catchId)}
          onPress={() => navigation.navigate('CatchDetail', { catchId })}
        />
      </View>
    );
  }

  if (log.isError) return <ReadError onRetry={() => void log.refetch()} />;
  if (!log.data || (log.data.length === 0 && log.isPlaceholderData && query === '')) {
    return (
      <ScreenBody>
        <Skeleton label="Loading your log" heights={[44, 84, 84, 84, 84]} />
      </ScreenBody>
    );
  }
  if (log.data.length === 0) {
    return query === '' ? (
      <EmptyLog refreshControl={refreshControl} onAdd={addCatch} />
    ) : (
      <NoSearchResults query={query} onClearSearch={onClearSearch} />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={log.data}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={SyncStatusLine}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // The default would keep a newly added catch above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
    />
  );
}
