import { ActivityIndicator, Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { PIN_STYLES, type PinKind } from '@/components/map/markers';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type PinVisibility = Record<PinKind, boolean>;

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
    <View pointerEvents="box-none" className="flex-1 flex-row flex-wrap gap-2">
      {FILTERS.map(({ kind, label }) => {
        const isShown = visibility[kind];
        return (
          <Pressable
            key={kind}
            role="checkbox"
            aria-label={label}
            aria-checked={isShown}
            onPress={() => onChange({ ...visibility, [kind]: !isShown })}
            className={`h-11 flex-row items-center gap-1.5 rounded-full px-3 active:opacity-70 ${isShown ? 'bg-surface' : 'bg-surfaceMuted'}`}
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

interface MapButtonsProps {
  isLocating: boolean;
  onLocate: () => void;
  onAdd: () => void;
  /** Omitted while there is no waypoint. */
  onList?: () => void;
}

const BUTTON_CLASS = 'h-11 w-11 items-center justify-center rounded-full bg-surface';

export function MapButtons({ isLocating, onLocate, onAdd, onList }: MapButtonsProps) {
  const colors = useColors();
  return (
    <View className="gap-2">
      <View className={BUTTON_CLASS} style={shadows.overPhoto}>
        {isLocating ? (
          <ActivityIndicator aria-label="Finding your location" color={colors.primary} />
        ) : (
          <IconButton icon="locate" label="Show my location" onPress={onLocate} />
        )}
      </View>
      <View className={BUTTON_CLASS} style={shadows.overPhoto}>
        <IconButton icon="add" label="Add waypoint" onPress={onAdd} />
      </View>
      {onList && (
        <View className={BUTTON_CLASS} style={shadows.overPhoto}>
          <IconButton icon="list" label="List waypoints" onPress={onList} />
        </View>
      )}
    </View>
  );
}

export function CreditsLink({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="link"
      aria-label="About the map data"
      onPress={onPress}
      className="h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-surface px-2 py-0.5">
        <Icon name="information-circle-outline" size={14} color="text" />
        <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
          Map data
        </Text>
      </View>
    </Pressable>
  );
}
