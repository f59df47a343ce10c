import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event is asynchronous, and FlashList
 * throws on one for an index that a shrunken list no longer has. This delivers it to the cell's
 * current handler, and drops it once the cell has unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
