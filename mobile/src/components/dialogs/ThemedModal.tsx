// eslint-disable-next-line no-restricted-imports -- the one wrapper of Modal
import { Modal, type ModalProps } from 'react-native';

import { useColorScheme } from '@/hooks/useTheme';

import { DoubleTapGuard } from '../controls/DoubleTapGuard';
import { ThemeProvider } from '../ThemeProvider';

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
