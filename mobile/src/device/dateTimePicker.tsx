import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { PickerSheet } from '@/components/dialogs/PickerSheet';
import { useColorScheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/types';

export const PICKER_TITLES = { date: 'Date', time: 'Time' } as const;

function AndroidPicker({ mode, value, uses24HourClock, onConfirm, onCancel }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const scheme = useColorScheme();
  const [selection, setSelection] = useState(value);
  return (
    <PickerSheet
      title={PICKER_TITLES[mode]}
      onConfirm={() => onConfirm(selection)}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        value={selection}
        timeZoneName="UTC"
        display="spinner"
        themeVariant={scheme}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerSheet>
  );
}

export const DeviceDateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
