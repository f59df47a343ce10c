import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { FRAME_RADIUS } from '../FrameGuide';

/** Dims the screen around the rounded frame that fills a square parent of side `size`. */
export function FrameOverlay({ size }: { size: number }) {
  const colors = useColors();
  const { height } = useWindowDimensions();
  return (
    <View className="pointer-events-none absolute inset-0">
      {/* Without `overflow-hidden`, iOS draws this border into a bitmap of about 100 MB. */}
      <View
        className="absolute overflow-hidden"
        style={{ inset: -height, borderWidth: height, borderColor: `${colors.mediaBackground}B3` }}
      />
      {/* A stroke just outside the frame, of which only the corners fall inside the square. */}
      <Svg width={size} height={size}>
        <Rect
          x={-FRAME_RADIUS / 2}
          y={-FRAME_RADIUS / 2}
          width={size + FRAME_RADIUS}
          height={size + FRAME_RADIUS}
          rx={1.5 * FRAME_RADIUS}
          fill="none"
          stroke={`${colors.mediaBackground}B3`}
          strokeWidth={FRAME_RADIUS}
        />
      </Svg>
    </View>
  );
}
