import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

export const FRAME_RADIUS = 26;
const STROKE_WIDTH = 5;

/** Corner marks and a grid of thirds, over a square parent of side `size`. */
export function FrameGuide({ size }: { size: number }) {
  const colors = useColors();
  const inset = STROKE_WIDTH / 2;
  const armLength = size / 6;
  const radius = FRAME_RADIUS - inset;
  const cornerPath = `M${inset} ${armLength}V${FRAME_RADIUS}a${radius} ${radius} 0 0 1 ${radius} ${-radius}H${armLength}`;
  const gridPath = [size / 3, (2 * size) / 3]
    .map((offset) => `M${offset} 0V${size}M0 ${offset}H${size}`)
    .join('');
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width={size} height={size}>
        <Path d={gridPath} stroke={colors.onMedia} strokeOpacity={0.22} />
        {[0, 90, 180, 270].map((degrees) => (
          <G key={degrees} transform={`rotate(${degrees} ${size / 2} ${size / 2})`}>
            <Path
              d={cornerPath}
              fill="none"
              stroke={colors.onMedia}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
