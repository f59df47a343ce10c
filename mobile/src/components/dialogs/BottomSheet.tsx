import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { useBottomPadding } from '../layout/Screen';
import { Text } from '../Text';
import { ThemedModal } from './ThemedModal';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Content that can overflow must scroll itself. */
  children: ReactNode;
}

/** A sheet over the lower part of the screen. It is open while it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(useBottomPadding(), insets.bottom);
  return (
    <ThemedModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/60" style={{ paddingTop: insets.top }}>
        <Pressable accessible={false} tabIndex={-1} className="min-h-4 grow" onPress={onClose} />
        <View className="shrink gap-2 rounded-t-bar bg-surface pt-3" style={{ paddingBottom }}>
          <View className="flex-row items-center gap-2 pl-5 pr-4">
            <Text variant="subtitle" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </View>
    </ThemedModal>
  );
}
