import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { AdSlot } from '@/components/layout/AdSlot';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { useIsOnline } from '@/hooks/useAppStatus';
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
