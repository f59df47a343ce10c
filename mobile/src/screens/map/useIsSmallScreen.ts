import { useWindowDimensions } from 'react-native';

/** Below this width in points a card, the legend and the selected pin do not all fit. */
const MIN_REGULAR_WIDTH = 360;

export function useIsSmallScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
