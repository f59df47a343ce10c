import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** Fills its parent with the blue-to-cyan gradient and two faint waves. */
export function BrandGradient() {
  return (
    <View className="pointer-events-none absolute inset-0">
      <LinearGradient
        colors={[colors.primary, colors.gradientMiddle, colors.gradientEnd]}
        locations={[0, 0.6, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-x-0 bottom-0 h-11">
        <Svg width="100%" height="100%" viewBox="0 0 390 44" preserveAspectRatio="none">
          <Path d="M0 26Q70 10 160 24T390 4V44H0Z" fill={colors.white} opacity={0.08} />
          <Path d="M0 36Q110 46 220 30T390 28V44H0Z" fill={colors.white} opacity={0.08} />
        </Svg>
      </View>
    </View>
  );
}
