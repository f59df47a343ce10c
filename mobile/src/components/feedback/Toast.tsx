import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { shadows } from '@/constants/theme';
import type { ToastType } from '@/services/toast';

import { Icon } from '../Icon';
import { Text } from '../Text';

function ToastMessage({ type, message }: { type: ToastType; message?: string }) {
  return (
    <View
      className="mx-16 flex-row items-center gap-2 rounded-card bg-surfaceInverse px-4 py-3"
      style={shadows.overMap}
    >
      <Icon
        name={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color={type === 'error' ? 'caution' : 'success'}
      />
      <Text variant="link" color="onInverse" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage type="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage type="error" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 4} />;
}
