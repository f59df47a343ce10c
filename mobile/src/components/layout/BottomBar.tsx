import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from './Screen';

const BAR_PADDING = 12;

interface BottomBarProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's main action below its scrolling body, and above the keyboard. */
export function BottomBar({ children, onHeightChange }: BottomBarProps) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - BAR_PADDING }}>
      <View
        className="gap-2 border-t border-divider bg-surface px-4"
        style={{ paddingTop: BAR_PADDING, paddingBottom }}
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
