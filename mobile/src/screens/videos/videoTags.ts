import type { IconName } from '@/components/Icon';
import type { TintName } from '@/constants/colors';
import type { VideoTag } from '@/services/videos';

export const VIDEO_TAGS: Record<VideoTag, { label: string; icon: IconName; tint: TintName }> = {
  technique: { label: 'Technique', icon: 'bulb', tint: 'primary' },
  rig: { label: 'Rig', icon: 'link', tint: 'tertiary' },
  species: { label: 'Species', icon: 'fish', tint: 'secondary' },
  catch: { label: 'Catch', icon: 'trophy', tint: 'caution' },
};
