import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useAppStatus';
import { isVideoRemoved, type Video } from '@/services/videos';

import { VIDEOS_QUERY_KEY } from './useVideoFeed';

interface PlayerMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action button. */
  children: ReactNode;
}

function PlayerMessage({ icon, title, message, children }: PlayerMessageProps) {
  return (
    <View
      role="alert"
      className="absolute inset-0 items-center justify-center gap-2 bg-videoBackground px-6 pb-14"
    >
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-onMedia/15">
        <Icon name={icon} size={46} color="onMedia" />
      </View>
      <Text variant="subtitle" color="onMedia" className="text-center">
        {title}
      </Text>
      <Text color="onMedia" className="text-center">
        {message}
      </Text>
      <View className="mt-4 w-full max-w-[320px]">{children}</View>
    </View>
  );
}

/** Covers the player, which keeps buffering and resumes by itself. */
export function PlaybackStall({ onRetry }: { onRetry: () => void }) {
  return (
    <PlayerMessage
      icon="hourglass"
      title="This video is slow to load"
      message="Your signal may be weak. It plays as soon as enough has arrived."
    >
      <Button label="Start again" icon="refresh" variant="surface" onPress={onRetry} />
    </PlayerMessage>
  );
}

export function PlaybackError({ video, onRetry }: { video: Video; onRetry: () => void }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const api = useApi();
  const isOnline = useIsOnline();
  const { data: isRemoved } = useQuery({
    queryKey: ['isVideoRemoved', video.id],
    queryFn: () => isVideoRemoved(api, video),
  });

  function returnToFeed() {
    void queryClient.invalidateQueries({ queryKey: VIDEOS_QUERY_KEY });
    navigation.goBack();
  }

  return (
    <View className="flex-1">
      {isRemoved ? (
        <PlayerMessage
          icon="videocam-off"
          title="This video was removed"
          message="It is no longer in the feed."
        >
          <Button label="See other videos" variant="surface" onPress={returnToFeed} />
        </PlayerMessage>
      ) : (
        <PlayerMessage
          icon={isOnline ? 'alert-circle' : 'cloud-offline'}
          title={isOnline ? 'This video didn’t play' : 'Videos need a connection'}
          message={isOnline ? 'Try again in a moment.' : 'Check your signal and try again.'}
        >
          <Button label="Try again" icon="refresh" variant="surface" onPress={onRetry} />
        </PlayerMessage>
      )}
    </View>
  );
}
