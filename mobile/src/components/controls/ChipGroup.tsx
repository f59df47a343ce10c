import { View } from 'react-native';

import { Chip } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice of one option, as chips that wrap. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
