import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatDate, toLocalTime } from '@/domain/time/dateTime';
import { useServices } from '@/hooks/useServices';
import type { Video } from '@/services/videos';

import { describeDuration, formatDuration } from './duration';
import { useMediaUrl } from './useMediaUrl';
import { VIDEO_TAGS } from './videoTags';

export function VideoCard({ video }: { video: Video }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const thumbnailUrl = useMediaUrl(video.thumbKey);
  const tag = VIDEO_TAGS[video.tag];
  const publishedAt = toLocalTime(Date.parse(video.publishedAt));
  return (
    <Card
      className="p-2"
      label={`Play ${video.title}, ${tag.label}, ${describeDuration(video.durationS)}`}
      onPress={() => navigation.navigate('VideoPlayer', { video })}
    >
      <View className="aspect-video overflow-hidden rounded-thumbnail bg-tileEnd">
        <Image
          source={thumbnailUrl}
          recyclingKey={video.id}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute bottom-2 right-2 rounded-full bg-mediaBackground/80 px-2.5 py-1">
          <Text variant="label" color="onMedia">
            {formatDuration(video.durationS)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3 px-2 pb-1.5 pt-3">
        <View className="flex-1 gap-1.5">
          <Text variant="heading" numberOfLines={3}>
            {video.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Pill {...tag} />
            <Text variant="caption">{formatDate(publishedAt, toLocalTime(clock.now()).year)}</Text>
          </View>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary pl-0.5">
          <Icon name="play" color="onPrimary" />
        </View>
      </View>
    </Card>
  );
}
