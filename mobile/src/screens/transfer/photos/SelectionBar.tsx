import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon, type IconName } from '@/components/Icon';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import { Text } from '@/components/Text';
import type { Coordinates } from '@/domain/geo/geo';
import { toRowSpot } from '@/domain/import/catchChoices';
import {
  getPhotoTime,
  isPossibleCatchDate,
  type PhotoDraft,
  setPhotoDate,
} from '@/domain/import/photoDrafts';
import { toEpochMs, toLocalTime } from '@/domain/time/dateTime';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

import { SpotPicker } from '../SpotPicker';
import { formatCount } from '../transferText';

interface ActionProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function Action({ icon, label, isDestructive = false, onPress }: ActionProps) {
  const color = isDestructive ? 'errorText' : 'primary';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      aria-label={label}
      className={`min-h-14 grow items-center justify-center gap-0.5 rounded-control px-1 py-1.5 active:opacity-70 ${isDestructive ? 'bg-errorContainer' : 'bg-primaryContainer'}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

interface SelectionBarProps {
  /** At least one. */
  selection: PhotoDraft[];
  /** Where the map starts for photos without a spot. */
  nearbySpot: Coordinates | null;
  onUpdate: (update: (draft: PhotoDraft) => PhotoDraft) => void;
  onRemove: () => void;
  onDone: () => void;
}

/** Sets the species, spot or date of all selected photos at once. */
export function SelectionBar({
  selection,
  nearbySpot,
  onUpdate,
  onRemove,
  onDone,
}: SelectionBarProps) {
  const { clock, DateTimePicker, locale } = useServices();
  const [picker, setPicker] = useState<'species' | 'spot' | 'date' | null>(null);
  const closePicker = () => setPicker(null);
  const countText = formatCount(selection.length, 'photo');
  const [{ spot }] = selection;

  function applyUpdate(update: (draft: PhotoDraft) => PhotoDraft) {
    closePicker();
    onUpdate(update);
  }

  function selectDate(value: Date) {
    const date = toLocalTime(value.getTime(), 'UTC');
    if (isPossibleCatchDate(date, clock.now()))
      return applyUpdate((draft) => setPhotoDate(draft, date, clock.now()));
    closePicker();
    showToast('Choose today or an earlier day', 'error');
  }

  function getPickerDate(): Date {
    const instant = getPhotoTime(selection[0], clock.now())?.caughtAt ?? clock.now();
    return new Date(toEpochMs(toLocalTime(instant, spot?.timeZone), 'UTC'));
  }

  return (
    <>
      <View className="-mt-2 flex-row items-center justify-between">
        <Text
          variant="rowTitle"
          aria-live="polite"
          className="shrink"
        >{`${countText} selected`}</Text>
        <Button label="Done" variant="link" onPress={onDone} />
      </View>
      <View className="-mt-1 flex-row gap-2">
        <Action icon="fish" label="Species" onPress={() => setPicker('species')} />
        <Action icon="location" label="Spot" onPress={() => setPicker('spot')} />
        <Action icon="calendar" label="Date" onPress={() => setPicker('date')} />
        <Action isDestructive icon="remove-circle" label="Remove" onPress={onRemove} />
      </View>
      {picker === 'species' && (
        <SpeciesPicker
          position={spot}
          onSelect={(species) => applyUpdate((draft) => ({ ...draft, species }))}
          onClose={closePicker}
        />
      )}
      {picker === 'spot' && (
        <SpotPicker
          subject="Where was this?"
          detail={countText}
          value={spot}
          initialCenter={nearbySpot}
          onSelect={(position) => applyUpdate((draft) => ({ ...draft, spot: toRowSpot(position) }))}
          onClose={closePicker}
        />
      )}
      {picker === 'date' && (
        <DateTimePicker
          mode="date"
          value={getPickerDate()}
          uses24HourClock={locale.uses24HourClock()}
          onConfirm={selectDate}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
