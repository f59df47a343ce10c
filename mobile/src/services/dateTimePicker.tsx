import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { PickerSheet } from '@/components/PickerSheet';

export const PICKER_TITLES = { date: 'Date', time: 'Time' } as const;

export interface DateTimePickerProps {
  mode: keyof typeof PICKER_TITLES;
  /** Its UTC fields are the wall clock to show, so the phone's own zone plays no part. */
  value: Date;
  uses24HourClock: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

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
        themeVariant="light"
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerSheet>
  );
}

export const DeviceDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
