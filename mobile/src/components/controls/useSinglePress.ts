import { useRef } from 'react';

/**
 * Wraps `onPress` so that a second press is ignored while the first is being handled: until its
 * promise settles, or for the rest of the current task if it returns none.
 */
export function useSinglePress(onPress: () => unknown): () => void {
  const isHandlingPress = useRef(false);

  async function handlePress() {
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return () => void handlePress();
}
