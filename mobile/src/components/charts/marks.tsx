import { Circle, Line, Rect, Text as SvgText } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { fonts } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import type { Point } from './curvePath';
import { estimateTextWidth, fitCenter, LABEL_FONT_SIZE, type LineSegment } from './labelLayout';

export const CURSOR_PILL_HEIGHT = 20;
export const DOT_RADIUS = 5;
const PILL_PADDING = 9;

export interface ChartLabelProps {
  text: string;
  /** The center of the text. */
  x: number;
  /** The baseline of the text. */
  y: number;
  /** When given, the text is moved to fit inside the chart. */
  chartWidth?: number;
  color?: ColorName;
  isBold?: boolean;
}

export function ChartLabel({ text, x, y, chartWidth, color, isBold = false }: ChartLabelProps) {
  const colors = useColors();
  return (
    <SvgText
      x={chartWidth === undefined ? x : fitCenter(x, estimateTextWidth(text), chartWidth)}
      y={y}
      textAnchor="middle"
      fontSize={LABEL_FONT_SIZE}
      fontFamily={isBold ? fonts.heading : fonts.regular}
      fill={colors[color ?? (isBold ? 'textStrong' : 'textMuted')]}
    >
      {text}
    </SvgText>
  );
}

export function ChartDot({ x, y, color }: Point & { color: ColorName }) {
  const colors = useColors();
  return (
    <Circle
      cx={x}
      cy={y}
      r={DOT_RADIUS}
      fill={colors[color]}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}

export function CursorLine({ x, segments }: { x: number; segments: LineSegment[] }) {
  const colors = useColors();
  return segments.map(({ top, bottom }) => (
    <Line
      key={top}
      x1={x}
      x2={x}
      y1={top}
      y2={bottom}
      stroke={colors.textStrong}
      strokeWidth={1.5}
      strokeOpacity={0.6}
      strokeDasharray="2 3"
    />
  ));
}

interface CursorPillProps {
  label: string;
  x: number;
  chartWidth: number;
}

export function CursorPill({ label, x, chartWidth }: CursorPillProps) {
  const colors = useColors();
  const width = estimateTextWidth(label) + 2 * PILL_PADDING;
  const centerX = fitCenter(x, width, chartWidth);
  return (
    <>
      <Rect
        x={centerX - width / 2}
        width={width}
        height={CURSOR_PILL_HEIGHT}
        rx={CURSOR_PILL_HEIGHT / 2}
        fill={colors.surfaceInverse}
      />
      <ChartLabel text={label} x={centerX} y={14} color="onInverse" isBold />
    </>
  );
}
