import { View } from 'react-native';

import { type Catch, DISPOSITIONS } from '@/domain/catch/catch';

import { Chip } from '../controls/Chip';

export const DISPOSITION_OPTIONS = {
  kept: { label: 'Kept', icon: 'basket' },
  released: { label: 'Released', icon: 'water' },
} as const;

interface DispositionPickerProps {
  value: Catch['disposition'];
  onChange: (value: Catch['disposition']) => void;
}

/** The choice is optional: pressing the selected chip clears it. */
export function DispositionPicker({ value, onChange }: DispositionPickerProps) {
  return (
    <View role="radiogroup" aria-label="Kept or released" className="flex-row flex-wrap gap-2">
      {DISPOSITIONS.map((disposition) => (
        <Chip
          key={disposition}
          {...DISPOSITION_OPTIONS[disposition]}
          isSelected={disposition === value}
          onPress={() => onChange(disposition === value ? null : disposition)}
        />
      ))}
    </View>
  );
}
