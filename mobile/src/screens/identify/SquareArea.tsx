import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

const SIDE_MARGIN = 20;

/** Takes the free height, and centers in it the largest square that fits. */
export function SquareArea({ children }: { children: (size: number) => ReactNode }) {
  const maxSize = useWindowDimensions().width - 2 * SIDE_MARGIN;
  const [availableHeight, setAvailableHeight] = useState(maxSize);
  const size = Math.max(1, Math.floor(Math.min(maxSize, availableHeight)));
  return (
    <View
      className="min-h-0 shrink items-center justify-center"
      style={{ height: maxSize }}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <View style={{ width: size, height: size }}>{children(size)}</View>
    </View>
  );
}
