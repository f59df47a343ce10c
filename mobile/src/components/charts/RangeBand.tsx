import { Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import type { TimeRange } from '@/domain/forecast/solunar';
import { clamp } from '@/domain/numbers';
import { useColors } from '@/hooks/useTheme';

import type { Plot } from './series';

interface RangeBandProps {
  plot: Plot;
  range: TimeRange;
  y: number;
  height: number;
  color: ColorName;
  opacity?: number;
}

/** A rounded rectangle over the part of `range` that is inside the chart. */
export function RangeBand({ plot, range, y, height, color, opacity }: RangeBandProps) {
  const colors = useColors();
  const [left, right] = [range.start, range.end].map((time) =>
    clamp(plot.toX(time), 0, plot.width),
  );
  return (
    <Rect
      x={left}
      y={y}
      width={right - left}
      height={height}
      rx={Math.min(6, height / 2)}
      fill={colors[color]}
      opacity={opacity}
    />
  );
}
