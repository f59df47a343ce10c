import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { ListCell } from '@/components/layout/ListCell';
import { ScreenBody } from '@/components/layout/Screen';
import { useColors } from '@/hooks/useTheme';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';
import type { Video, VideoTag } from '@/services/videos';

import { useVideoFeed } from './useVideoFeed';
import { VideoCard } from './VideoCard';
import { VIDEO_TAGS } from './videoTags';

const CARD_HEIGHT = 278;
const BODY_STYLE = { paddingTop: 4 };

interface VideoFeedProps {
  tag: VideoTag | undefined;
  onShowAll: () => void;
}

export function VideoFeed({ tag, onShowAll }: VideoFeedProps) {
  const feed = useVideoFeed(tag);

  if (feed.data?.length) return <VideoList videos={feed.data} feed={feed} />;
  if (feed.isPending) {
    return (
      <ScreenBody contentContainerStyle={BODY_STYLE} scrollEnabled={false}>
        <Skeleton heights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]} label="Loading videos" />
      </ScreenBody>
    );
  }

  const reload = () => void feed.refetch();
  return (
    <ScreenBody>
      {feed.isError ? (
        <EmptyState
          picture="alert-circle"
          title="Videos didn’t load"
          message={describeError(feed.error).message}
        >
          <Button label="Try again" icon="refresh" onPress={reload} />
        </EmptyState>
      ) : (
        <EmptyState
          picture={tag ? VIDEO_TAGS[tag].icon : 'videocam'}
          title={tag ? `No ${tag} videos yet` : 'No videos yet'}
          message="New techniques, rigs, species tips and catches appear here as they are published."
        >
          {tag ? (
            <Button label="Show all videos" variant="tinted" onPress={onShowAll} />
          ) : (
            <Button
              label="Check again"
              variant="tinted"
              isLoading={feed.isFetching}
              onPress={reload}
            />
          )}
        </EmptyState>
      )}
    </ScreenBody>
  );
}

type Feed = ReturnType<typeof useVideoFeed>;

function VideoList({ videos, feed }: { videos: Video[]; feed: Feed }) {
  const listRef = useRef<FlashListRef<Video>>(null);
  useScrollToTop(listRef);
  // Separate from `feed.isRefetching`, so that a background refetch shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFeed() {
    setIsRefreshing(true);
    const { error } = await feed.refetch();
    setIsRefreshing(false);
    if (error) showToast(describeError(error).message, 'error');
  }

  function loadNextPage() {
    if (feed.hasNextPage && !feed.isFetchNextPageError) {
      void feed.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      testID="video-list"
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => (
        <View className="px-4 pb-2 pt-1">
          <VideoCard video={item} />
        </View>
      )}
      // A refresh must reveal the videos that it adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshFeed}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPageStatus feed={feed} />}
    />
  );
}

function NextPageStatus({ feed }: { feed: Feed }) {
  const colors = useColors();
  if (feed.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more videos" color={colors.primary} className="p-4" />
    );
  }
  if (!feed.isFetchNextPageError) return <View className="h-2" />;
  return (
    <View className="px-4 pb-4 pt-1">
      <Notice
        tone="error"
        title="More videos didn’t load"
        message={describeError(feed.error).message}
      >
        <Button
          label="Try again"
          variant="surface"
          isCompact
          onPress={() => feed.fetchNextPage()}
        />
      </Notice>
    </View>
  );
}
