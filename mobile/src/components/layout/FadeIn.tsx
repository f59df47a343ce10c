import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 60;

/** Fades cards in one after another, by `index`. Reanimated skips it under reduced motion. */
export function FadeIn({ index = 0, children }: { index?: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: 220 }))),
    [index, progress],
  );
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 10 }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
