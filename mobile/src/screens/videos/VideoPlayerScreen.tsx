import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';

import { useMediaUrl } from './useMediaUrl';

export function VideoPlayerScreen({ route, navigation }: ScreenProps<'VideoPlayer'>) {
  const { video } = route.params;
  const insets = useSafeAreaInsets();
  const url = useMediaUrl(video.videoKey);
  const [attempt, setAttempt] = useState(0);
  return (
    <View
      className="flex-1 bg-videoBackground"
      style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <IconButton icon="close" label="Close" variant="translucent" onPress={navigation.goBack} />
        <Text variant="heading" color="onMedia" role="heading" numberOfLines={2} className="flex-1">
          {video.title}
        </Text>
      </View>
      {/* The key gives each attempt a new player. */}
      <Playback key={attempt} url={url} onRetry={() => setAttempt(attempt + 1)} />
    </View>
  );
}

function Playback({ url, onRetry }: { url: string; onRetry: () => void }) {
  const colors = useColors();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  useEffect(() => player.play(), [player]);

  if (status === 'error') return <PlaybackError onRetry={onRetry} />;
  return (
    <View className="flex-1">
      <VideoView
        player={player}
        contentFit="contain"
        // The app is portrait only; the player's own full-screen button turns the picture.
        fullscreenOptions={{ enable: true, orientation: 'landscape' }}
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={{ width: '100%', height: '100%' }}
      />
      {!hasFirstFrame && status !== 'readyToPlay' && (
        <View className="absolute inset-0 items-center justify-center bg-videoBackground">
          <ActivityIndicator aria-label="Loading video" size="large" color={colors.onMedia} />
        </View>
      )}
    </View>
  );
}

function PlaybackError({ onRetry }: { onRetry: () => void }) {
  const isOnline = useIsOnline();
  return (
    <View role="alert" className="flex-1 items-center justify-center gap-2 px-6 pb-14">
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-onMedia/15">
        <Icon name={isOnline ? 'alert-circle' : 'cloud-offline'} size={46} color="onMedia" />
      </View>
      <Text variant="subtitle" color="onMedia" className="text-center">
        {isOnline ? 'This video didn’t play' : 'Videos need a connection'}
      </Text>
      <Text color="border" className="text-center">
        Check your signal and try again.
      </Text>
      <Button
        label="Try again"
        icon="refresh"
        variant="surface"
        onPress={onRetry}
        className="mt-4 w-full max-w-[320px]"
      />
    </View>
  );
}
