import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/types';

/** Confirms the wall clock that a test enters, as in "2027-05-11T15:00". */
export function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Date and time picker"
      onChangeText={(text) => onConfirm(new Date(`${text}Z`))}
    />
  );
}
