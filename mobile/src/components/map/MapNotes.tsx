/** The small notes that lie on a map. */
import { View } from 'react-native';

import type { MapDetail, MissingDetailReason } from '@/hooks/map/useMapDetail';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const MISSING_DETAIL_NOTES: Record<MissingDetailReason, { icon: IconName; text: string }> = {
  uncovered: { icon: 'map-outline', text: 'No detailed map for this area' },
  offline: { icon: 'cloud-offline-outline', text: 'Offline, and this area isn’t saved' },
  unreachable: { icon: 'cloud-offline-outline', text: 'Can’t reach the detailed map' },
};

export function MapNote({ icon, text }: { icon?: IconName; text: string }) {
  return (
    <View className="shrink flex-row items-center gap-1 self-start rounded-xl border border-border bg-surface px-2 py-0.5">
      {icon && <Icon name={icon} size={14} color="text" />}
      <Text variant="caption" color="text" className="shrink" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

export function MissingDetailNote({ detail: { missingReason } }: { detail: MapDetail }) {
  return missingReason && <MapNote {...MISSING_DETAIL_NOTES[missingReason]} />;
}

export const DETAIL_CREDIT = '© OpenStreetMap';

/** The attribution that the license of the detail tiles requires. */
export function DetailCredit({ detail }: { detail: MapDetail }) {
  return detail.rectangles.length > 0 && <MapNote text={DETAIL_CREDIT} />;
}
