import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone or with large text, where screens use their compact layouts. */
export function useIsSmallScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
