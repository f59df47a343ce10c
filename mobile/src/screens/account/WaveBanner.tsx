import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { BrandGradient } from '@/components/layout/BrandGradient';
import { useColors } from '@/hooks/useTheme';

interface WaveBannerProps {
  children: ReactNode;
  /** Layout classes, such as `grow`. */
  className?: string;
}

/** The gradient at the top of a page, with a wave as its lower edge. */
export function WaveBanner({ children, className = '' }: WaveBannerProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`overflow-hidden px-6 pb-14 ${className}`}
      style={{ paddingTop: insets.top + 4 }}
    >
      <BrandGradient />
      {children}
      {/* One point below the edge, so that rounding leaves no line of gradient under the wave. */}
      <View className="pointer-events-none absolute inset-x-0 -bottom-px h-16">
        <Svg width="100%" height="100%" viewBox="0 0 390 64" preserveAspectRatio="none">
          <Path
            d="M0 22C45 6 95 8 150 20S255 34 305 14C335 2 365 0 390 8V64H0Z"
            fill={colors.surface}
            opacity={0.25}
          />
          <Path
            d="M0 38C50 60 105 64 170 44S275 18 325 32C350 40 372 44 390 40V64H0Z"
            fill={colors.surface}
          />
        </Svg>
      </View>
    </View>
  );
}
