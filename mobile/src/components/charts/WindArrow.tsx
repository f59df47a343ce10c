import { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import type { Point } from './curvePath';

interface WindArrowProps extends Point {
  /** The origin of the wind; the arrow points the other way, as the wind blows. */
  windDirDeg: number;
  color: ColorName;
}

/** A 14 pt arrow centred on `x` and `y`. */
export function WindArrow({ x, y, windDirDeg, color }: WindArrowProps) {
  const colors = useColors();
  return (
    <Path
      d="M0 7L-5 -6L0 -3L5 -6Z"
      fill={colors[color]}
      transform={`translate(${x} ${y}) rotate(${windDirDeg})`}
    />
  );
}
