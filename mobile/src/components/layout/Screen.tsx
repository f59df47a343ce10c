import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type RefAttributes, useContext } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PAGE_MARGIN = 16;

export function Screen({ children }: { children: ReactNode }) {
  return <View className="flex-1 bg-page">{children}</View>;
}

/** The padding that keeps content clear of the home bar; inside a tab, the tab bar does that. */
export function useBottomPadding(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTab ? PAGE_MARGIN : Math.max(insets.bottom + 4, PAGE_MARGIN);
}

/** The scrolling body of a screen, with the page margin and the gap between cards. */
export function ScreenBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & RefAttributes<ScrollView>) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, gap: 12, padding: PAGE_MARGIN, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
