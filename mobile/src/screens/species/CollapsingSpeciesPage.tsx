import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Header } from '@/components/layout/Header';
import { useBottomPadding } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { Species } from '@/domain/species/species';
import { useColors } from '@/hooks/useTheme';

const FISH_SIDE_MARGIN = 28;
/** The illustration's greatest height, as a fraction of the window's. */
const MAX_FISH_HEIGHT_RATIO = 0.21;
const PAGE_MARGIN = 16;

interface CollapsingSpeciesPageProps {
  species: Species;
  children: ReactNode;
}

/** A scrolling body under a header whose illustration collapses, leaving the species' name. */
export function CollapsingSpeciesPage({ species, children }: CollapsingSpeciesPageProps) {
  const window = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const fishHeight = Math.min(
    window.width / 2 - FISH_SIDE_MARGIN,
    MAX_FISH_HEIGHT_RATIO * window.height,
  );
  const [isCollapsed, setIsCollapsed] = useState(false);
  /** From 1 (expanded) to 0 (collapsed). */
  const expansion = useSharedValue(1);

  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) => {
    expansion.set(clamp(1 - contentOffset.y / fishHeight, 0, 1));
  });
  useAnimatedReaction(
    () => expansion.get() === 0,
    (hasCollapsed, hadCollapsed) => {
      if (hasCollapsed !== hadCollapsed) scheduleOnRN(setIsCollapsed, hasCollapsed);
    },
  );
  // The negative margin cancels the illustration's height, so the scroll view is never resized.
  const headerStyle = useAnimatedStyle(() => ({ marginBottom: -fishHeight * expansion.get() }));
  const fishStyle = useAnimatedStyle(() => ({
    height: fishHeight * expansion.get(),
    opacity: expansion.get(),
    transform: [{ scale: expansion.get() }],
  }));

  const collapsedTitle = (
    <Text variant="heading" color="onBrand" role="heading" numberOfLines={1} adjustsFontSizeToFit>
      {species.commonName}
    </Text>
  );

  return (
    <>
      <Animated.View style={[{ zIndex: 1 }, headerStyle]}>
        <Header title={isCollapsed ? collapsedTitle : 'Species'}>
          <Animated.View style={[{ justifyContent: 'center', pointerEvents: 'none' }, fishStyle]}>
            <SpeciesHero species={species} width={2 * fishHeight} />
          </Animated.View>
        </Header>
      </Animated.View>
      <Animated.ScrollView
        onScroll={scrollHandler}
        scrollEventThrottle={16}
        contentContainerStyle={{
          gap: 12,
          padding: PAGE_MARGIN,
          paddingTop: fishHeight + PAGE_MARGIN,
          paddingBottom,
        }}
      >
        {children}
      </Animated.ScrollView>
    </>
  );
}

/** The illustration on a halo, which separates a blue fish from the gradient. */
function SpeciesHero({ species, width }: { species: Species; width: number }) {
  const colors = useColors();
  return (
    <View className="items-center justify-center">
      <View className="absolute">
        <Svg width={width * 1.2} height={width * 1.2} viewBox="-200 -200 400 400" aria-hidden>
          <G fill={colors.onBrand}>
            <Circle r={140} opacity={0.07} />
            <Circle r={98} opacity={0.22} />
            <G fillOpacity={0.2} stroke={colors.onBrand} strokeOpacity={0.45}>
              <Circle cx={-166} cy={-34} r={4} />
              <Circle cx={-158} cy={-54} r={6} />
              <Circle cx={-170} cy={-71} r={3} />
            </G>
          </G>
        </Svg>
      </View>
      <View>
        <FishIllustration species={species} width={width} />
      </View>
    </View>
  );
}
