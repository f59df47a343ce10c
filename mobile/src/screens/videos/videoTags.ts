import type { IconName } from '@/components/Icon';
import type { TintName } from '@/constants/theme';
import type { VideoTag } from '@/services/videos';

export const VIDEO_TAGS: Record<VideoTag, { label: string; icon: IconName; tint: TintName }> = {
  technique: { label: 'Technique', icon: 'bulb', tint: 'blue' },
  rig: { label: 'Rig', icon: 'link', tint: 'violet' },
  species: { label: 'Species', icon: 'fish', tint: 'teal' },
  catch: { label: 'Catch', icon: 'trophy', tint: 'amber' },
};
