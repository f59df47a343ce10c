import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { ThemedModal } from './ThemedModal';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  /** A second answer. It has its own button, since `onCancel` must not decide anything. */
  alternative?: { label: string; isDestructive?: boolean; onPress: () => void };
  /** Also runs for Android's back button, so it must only close the dialog. */
  onCancel: () => void;
  /** Extra content above the buttons, such as an error notice. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isVisible, title, message, confirmLabel, cancelLabel = 'Cancel', children } = props;
  const { alternative } = props;
  return (
    <ThemedModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={props.onCancel}
    >
      <View className="flex-1 items-center justify-center bg-scrim/60 px-6 py-10">
        <ScrollView
          className="w-full max-w-[360px] grow-0 rounded-bar bg-surface"
          contentContainerClassName="gap-2 p-5"
        >
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <Text className="mb-2">{message}</Text>
          {children}
          <Button
            label={confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          {alternative && (
            <Button
              label={alternative.label}
              variant={alternative.isDestructive ? 'danger' : 'tinted'}
              isDisabled={props.isLoading}
              onPress={alternative.onPress}
            />
          )}
          <Button label={cancelLabel} variant="link" onPress={props.onCancel} />
        </ScrollView>
      </View>
    </ThemedModal>
  );
}
