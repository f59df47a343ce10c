import { useState } from 'react';
import { View } from 'react-native';

import { useHasTimedOut } from '@/hooks/useHasTimedOut';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent for `DOUBLE_TAP_TIMEOUT_MS` after the first layout, so that the second tap of
 * a double tap cannot press a control that the first tap revealed. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [hasLayout, setHasLayout] = useState(false);
  const hasExpired = useHasTimedOut(hasLayout, DOUBLE_TAP_TIMEOUT_MS);
  if (hasExpired) return null;
  return (
    <View collapsable={false} className="absolute inset-0" onLayout={() => setHasLayout(true)} />
  );
}
