import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { useBottomPadding } from '../layout/Screen';
import { Text } from '../Text';
import { ThemedModal } from './ThemedModal';

interface PickerSheetProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A bottom sheet with Cancel and Done around a picker. It is open while it is mounted. */
export function PickerSheet({ title, onConfirm, onCancel, children }: PickerSheetProps) {
  const paddingBottom = useBottomPadding();
  return (
    <ThemedModal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 justify-end bg-scrim/60">
        <View className="gap-2 rounded-t-bar bg-surface pt-2" style={{ paddingBottom }}>
          <View className="flex-row items-center justify-between px-2">
            <Button label="Cancel" variant="link" onPress={onCancel} />
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Button label="Done" variant="link" onPress={onConfirm} />
          </View>
          <View className="items-center">{children}</View>
        </View>
      </View>
    </ThemedModal>
  );
}
