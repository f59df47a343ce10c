import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page that starts with a WaveBanner, and scrolls as a whole when it does not fit. */
export function BannerPage({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1 bg-surface">
      <ScrollView
        bounces={false}
        contentContainerClassName="grow"
        scrollEventThrottle={50}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      >
        {children}
      </ScrollView>
      {/* Keeps the page from showing through the status bar, whose text is white. */}
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-brandStart" style={{ height: insets.top }} />
      )}
    </View>
  );
}
