import { ActivityIndicator, Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Icon, type IconName } from '@/components/Icon';
import { DETAIL_CREDIT, MapNote } from '@/components/map/MapNotes';
import { PIN_STYLES } from '@/components/map/markers';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import type { PinVisibility } from './usePinSelection';

const FILTERS = [
  { kind: 'catch', label: 'Catches' },
  { kind: 'waypoint', label: 'Waypoints' },
] as const;

interface PinFiltersProps {
  visibility: PinVisibility;
  onChange: (visibility: PinVisibility) => void;
}

/** The legend; each entry also hides or shows its pins. */
export function PinFilters({ visibility, onChange }: PinFiltersProps) {
  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap gap-2">
      {FILTERS.map(({ kind, label }) => {
        const isShown = visibility[kind];
        return (
          <Pressable
            key={kind}
            role="checkbox"
            aria-label={label}
            aria-checked={isShown}
            onPress={() => onChange({ ...visibility, [kind]: !isShown })}
            className={`h-11 flex-row items-center gap-1.5 rounded-full border border-border px-3 active:opacity-70 ${isShown ? 'bg-surface' : 'bg-surfaceMuted'}`}
            style={shadows.overPhoto}
          >
            <Icon
              name={isShown ? PIN_STYLES[kind].icon : 'eye-off'}
              size={18}
              color={isShown ? PIN_STYLES[kind].color : 'textMuted'}
            />
            <Text
              variant="link"
              color={isShown ? 'textStrong' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Replaces the button with a spinner of this accessible name. */
  busyLabel?: string;
}

export function MapButton({ busyLabel, ...buttonProps }: MapButtonProps) {
  const colors = useColors();
  return (
    <View
      className="h-[46px] w-[46px] items-center justify-center rounded-full border border-border bg-surface"
      style={shadows.overPhoto}
    >
      {busyLabel ? (
        <ActivityIndicator aria-label={busyLabel} color={colors.primary} />
      ) : (
        <IconButton {...buttonProps} />
      )}
    </View>
  );
}

export function CreditsLink({ hasDetail, onPress }: { hasDetail: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="link"
      aria-label="About the map data"
      onPress={onPress}
      className="h-11 justify-center active:opacity-70"
    >
      <MapNote icon="information-circle-outline" text={hasDetail ? DETAIL_CREDIT : 'Map data'} />
    </Pressable>
  );
}
