import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonProps {
  /** Heights of the placeholder cards, top to bottom. */
  heights: number[];
  /** What is loading, for screen readers. */
  label: string;
}

/** Reanimated skips the pulse when the phone asks for reduced motion. */
export function Skeleton({ heights, label }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <View className="gap-3">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-border" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
