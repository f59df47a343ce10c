import { Circle, Line, Rect, Text as SvgText } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { fonts } from '@/constants/theme';
import { clamp } from '@/domain/numbers';
import { useColors } from '@/hooks/useTheme';

import { getCurveY, type Point } from './curvePath';

export const CURSOR_PILL_HEIGHT = 20;
const FONT_SIZE = 12;
/** The mean advance of Poppins at FONT_SIZE; SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.6;
const PILL_PADDING = 10;

/** The centre nearest to `x` at which something `itemWidth` wide fits in the chart. */
function fitCentre(x: number, itemWidth: number, chartWidth: number): number {
  return clamp(x, itemWidth / 2, chartWidth - itemWidth / 2);
}

interface ChartLabelProps {
  text: string;
  /** The centre of the text; `y` is its baseline. */
  x: number;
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
      x={chartWidth === undefined ? x : fitCentre(x, text.length * CHARACTER_WIDTH + 2, chartWidth)}
      y={y}
      textAnchor="middle"
      fontSize={FONT_SIZE}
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
    <Circle cx={x} cy={y} r={5} fill={colors[color]} stroke={colors.surface} strokeWidth={2} />
  );
}

/** A dot on the curve at `x`; nothing in a gap. */
export function CurveDot({ runs, x }: { runs: Point[][]; x: number }) {
  const y = getCurveY(runs, x);
  return y === undefined ? null : <ChartDot x={x} y={y} color="textStrong" />;
}

export function CursorLine({ x, bottomY }: { x: number; bottomY: number }) {
  const colors = useColors();
  return (
    <Line
      x1={x}
      x2={x}
      y1={CURSOR_PILL_HEIGHT}
      y2={bottomY}
      stroke={colors.textStrong}
      strokeWidth={1.5}
      strokeOpacity={0.6}
      strokeDasharray="2 3"
    />
  );
}

interface CursorPillProps {
  label: string;
  x: number;
  chartWidth: number;
}

export function CursorPill({ label, x, chartWidth }: CursorPillProps) {
  const colors = useColors();
  const width = label.length * CHARACTER_WIDTH + 2 * PILL_PADDING;
  const centreX = fitCentre(x, width, chartWidth);
  return (
    <>
      <Rect
        x={centreX - width / 2}
        width={width}
        height={CURSOR_PILL_HEIGHT}
        rx={CURSOR_PILL_HEIGHT / 2}
        fill={colors.surfaceInverse}
      />
      <ChartLabel text={label} x={centreX} y={14} color="onInverse" isBold />
    </>
  );
}
