import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** The page margins and the card's padding. */
const HORIZONTAL_INSET = 64;

/** The measured width; until the first layout, that of a chart in a full-width card. */
export function useChartWidth() {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth - HORIZONTAL_INSET,
    onLayout: (event: LayoutChangeEvent) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
