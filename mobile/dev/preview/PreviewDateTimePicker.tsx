import { useState } from 'react';

import { PickerSheet } from '@/components/dialogs/PickerSheet';
import { fonts } from '@/constants/theme';
import { PICKER_TITLES } from '@/device/dateTimePicker';
import type { DateTimePickerProps } from '@/services/types';

export function PreviewDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [date, time] = value.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length).split('T');
  const [parts, setParts] = useState({ date, time });
  return (
    <PickerSheet
      title={PICKER_TITLES[mode]}
      onConfirm={() => onConfirm(new Date(`${parts.date || date}T${parts.time || time}Z`))}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={`${PICKER_TITLES[mode]} picker`}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{ fontFamily: fonts.regular, fontSize: 24, margin: 32, border: 0 }}
      />
    </PickerSheet>
  );
}
