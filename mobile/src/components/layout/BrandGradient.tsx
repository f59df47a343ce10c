import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

/** Fills its parent with the blue-to-cyan gradient and two faint waves. */
export function BrandGradient() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={colors.brandStart} />
            <Stop offset={0.76} stopColor={colors.brandMiddle} />
            <Stop offset={1} stopColor={colors.brandEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-x-0 bottom-0 h-11">
        <Svg width="100%" height="100%" viewBox="0 0 390 44" preserveAspectRatio="none">
          <Path d="M0 26Q70 10 160 24T390 4V44H0Z" fill={colors.onBrand} opacity={0.06} />
          <Path d="M0 36Q110 46 220 30T390 28V44H0Z" fill={colors.onBrand} opacity={0.06} />
        </Svg>
      </View>
    </View>
  );
}
