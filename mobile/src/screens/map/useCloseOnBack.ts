import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isOpen` and the screen is focused, Android's back button only calls `onClose`. */
export function useCloseOnBack(isOpen: boolean, onClose: () => void): void {
  const isActive = useIsFocused() && isOpen;
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
