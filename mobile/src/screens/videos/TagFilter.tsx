import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import type { VideoTag } from '@/services/videos';

import { VIDEO_TAGS } from './videoTags';

const TAGS = Object.keys(VIDEO_TAGS) as VideoTag[];

interface TagFilterProps {
  /** Undefined selects all videos. */
  selectedTag: VideoTag | undefined;
  onSelect: (tag: VideoTag | undefined) => void;
}

export function TagFilter({ selectedTag, onSelect }: TagFilterProps) {
  return (
    <View role="radiogroup" aria-label="Kind of video">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-4 pb-2 pt-3">
          {[undefined, ...TAGS].map((tag) => (
            <Chip
              key={tag ?? 'all'}
              label={tag ? VIDEO_TAGS[tag].label : 'All'}
              isSelected={tag === selectedTag}
              onPress={() => onSelect(tag)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
