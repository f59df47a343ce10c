import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True on a narrow phone or with large text, where screens use their compact layouts. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True where illustrations must shrink for the first button to show without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
