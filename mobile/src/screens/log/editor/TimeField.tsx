import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/controls/TextField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getFormTime } from '@/domain/catch/catchForm';
import { formatCatchClock, formatCatchDay } from '@/domain/catch/catchTime';
import { toEpochMs, toLocalTime } from '@/domain/time/dateTime';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerProps } from '@/services/types';

import { FieldButton, FieldGroup } from './fieldParts';
import type { CatchFormProps } from './useCatchForm';

export function TimeField({ form: { control } }: CatchFormProps) {
  const { DateTimePicker, locale } = useServices();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'time' });
  const location = useWatch({ control, name: 'location' });
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps['mode'] | null>(null);

  const time = getFormTime({ time: field.value, location }, now);
  const day = formatCatchDay(time, now);
  const clock = formatCatchClock(time, locale.uses24HourClock());
  const pickerValue = new Date(toEpochMs(toLocalTime(time.caughtAt, time.timeZone), 'UTC'));

  function confirmSelection(selection: Date) {
    setPickerMode(null);
    // Confirming the value shown must not drop the stored seconds.
    if (selection.getTime() !== pickerValue.getTime())
      field.onChange(toLocalTime(selection.getTime(), 'UTC'));
  }

  return (
    <FieldGroup label="Caught at">
      <View className="flex-row flex-wrap gap-2">
        <FieldButton
          label={`Date: ${day}`}
          hasError={fieldState.invalid}
          onPress={() => setPickerMode('date')}
        >
          <Icon name="calendar-outline" />
          <Text color="textStrong">{day}</Text>
        </FieldButton>
        <FieldButton
          label={`Time: ${clock}`}
          hasError={fieldState.invalid}
          onPress={() => setPickerMode('time')}
        >
          <Icon name="time-outline" />
          <Text color="textStrong">{clock}</Text>
        </FieldButton>
      </View>
      <FieldError message={fieldState.error?.message} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={pickerValue}
          uses24HourClock={locale.uses24HourClock()}
          onConfirm={confirmSelection}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </FieldGroup>
  );
}
