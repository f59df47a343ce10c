import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/Text';
import { useHasTimedOut } from '@/hooks/useHasTimedOut';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import type { Video } from '@/services/videos';

import { PlaybackError, PlaybackStall } from './PlaybackProblems';
import { useMediaUrl } from './useMediaUrl';

export const STALL_TIMEOUT_MS = 12_000;

export function VideoPlayerScreen({ route, navigation }: ScreenProps<'VideoPlayer'>) {
  const { video } = route.params;
  const insets = useSafeAreaInsets();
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
      <Playback key={attempt} video={video} onRetry={() => setAttempt(attempt + 1)} />
    </View>
  );
}

function Playback({ video, onRetry }: { video: Video; onRetry: () => void }) {
  const colors = useColors();
  const player = useVideoPlayer(useMediaUrl(video.videoKey));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const isStalled = useHasTimedOut(status === 'loading', STALL_TIMEOUT_MS);
  useEffect(() => player.play(), [player]);

  if (status === 'error') return <PlaybackError video={video} onRetry={onRetry} />;
  return (
    <View className="flex-1">
      <VideoView
        player={player}
        contentFit="contain"
        // The app is portrait only; the player's own full-screen button rotates the video.
        fullscreenOptions={{ enable: true, orientation: 'landscape' }}
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={{ width: '100%', height: '100%' }}
      />
      {!hasFirstFrame && status !== 'readyToPlay' && (
        <View className="absolute inset-0 items-center justify-center bg-videoBackground">
          <ActivityIndicator aria-label="Loading video" size="large" color={colors.onMedia} />
        </View>
      )}
      {isStalled && <PlaybackStall onRetry={onRetry} />}
    </View>
  );
}
