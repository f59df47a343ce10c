import type { Identification } from '@/services/identification';

const QUALITY_HINTS = {
  blurred: 'This photo is blurred. Wipe the lens and hold still.',
  dark: 'This photo is dark. Turn to the light or use the flash.',
};

export function describePhotoQuality({ qualityHint }: Identification): string | undefined {
  return qualityHint ? QUALITY_HINTS[qualityHint] : undefined;
}
