import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { createAreaPath, createLinePath, type Point } from './curvePath';

interface AreaCurveProps {
  runs: Point[][];
  baselineY: number;
  color: ColorName;
}

/** A line over an area that fades towards `baselineY`. */
export function AreaCurve({ runs, baselineY, color }: AreaCurveProps) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {runs.map((points) => (
        <G key={points[0].x}>
          <Path d={createAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
          <Path d={createLinePath(points)} fill="none" stroke={colors[color]} strokeWidth={2.5} />
        </G>
      ))}
    </>
  );
}
