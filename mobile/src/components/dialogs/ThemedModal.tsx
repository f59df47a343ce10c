import { useState } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one wrapper of Modal
import { Modal, type ModalProps, View } from 'react-native';

import { useHasTimedOut } from '@/hooks/useHasTimedOut';
import { useColorScheme } from '@/hooks/useTheme';

import { ThemeProvider } from '../ThemeProvider';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Absorbs the second tap of a double tap, which would press a control of the modal just opened. */
function DoubleTapGuard() {
  const [hasLayout, setHasLayout] = useState(false);
  const hasExpired = useHasTimedOut(hasLayout, DOUBLE_TAP_TIMEOUT_MS);
  if (hasExpired) return null;
  return (
    <View collapsable={false} className="absolute inset-0" onLayout={() => setHasLayout(true)} />
  );
}

/** A modal is a separate view hierarchy, so it declares the theme's color variables again. */
export function ThemedModal({ children, ...props }: ModalProps) {
  const scheme = useColorScheme();
  return (
    <Modal {...props}>
      <ThemeProvider scheme={scheme}>
        {children}
        <DoubleTapGuard />
      </ThemeProvider>
    </Modal>
  );
}
