import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}
