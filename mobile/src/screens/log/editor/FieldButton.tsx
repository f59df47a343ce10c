import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

interface FieldButtonProps {
  /** The accessible name, with the field's value. */
  label: string;
  hasError: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** Looks like a text field and opens a picker. */
export function FieldButton({ label, hasError, onPress, children }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-[51px] grow flex-row items-center gap-2.5 rounded-control border-[1.5px] bg-surface px-3 py-2 active:opacity-70 ${hasError ? 'border-error' : 'border-border'}`}
    >
      {children}
    </Pressable>
  );
}
