import { useState } from 'react';

import { AdSlot } from '@/components/AdSlot';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { VideoTag } from '@/services/videos';

import { TagFilter } from './TagFilter';
import { VideoFeed } from './VideoFeed';

export function VideosScreen() {
  const isOnline = useIsOnline();
  const [tag, setTag] = useState<VideoTag>();
  return (
    <Screen>
      <Header title="Videos" isTab />
      {isOnline ? (
        <>
          <TagFilter selectedTag={tag} onSelect={setTag} />
          {/* The key starts each tag's list at the top. */}
          <VideoFeed key={tag} tag={tag} onShowAll={() => setTag(undefined)} />
        </>
      ) : (
        <ScreenBody>
          <EmptyState
            picture="cloud-offline"
            title="Videos need a connection"
            message="They’ll load as soon as you’re back online. Your log and map still work without a signal."
          />
        </ScreenBody>
      )}
      <AdSlot />
    </Screen>
  );
}
