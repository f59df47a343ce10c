import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';

/** A label above controls that are not a text field. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="link" color="text">
        {label}
      </Text>
      {children}
    </View>
  );
}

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

/** One row of chips that scrolls sideways, to the edges of the screen. */
export function SuggestionRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
