import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { TimeRange } from '@/domain/forecast/solunar';
import { clamp } from '@/domain/numbers';
import { HOUR_MS } from '@/domain/time/dateTime';

import { getLabelBox, overlapsCircle, splitLine } from './labelLayout';
import {
  ChartDot,
  ChartLabel,
  type ChartLabelProps,
  CURSOR_PILL_HEIGHT,
  CursorLine,
  CursorPill,
  DOT_RADIUS,
} from './marks';
import { createScale, type Plot } from './series';
import { useChartWidth } from './useChartWidth';

const AXIS_HEIGHT = 20;
/** The pan gesture activates when it moves this far horizontally before it does vertically. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The time axis and cursor that the charts of one screen share. */
export interface Timeline extends TimeRange {
  ticks: { time: number; label: string }[];
  cursorTime: number;
  /** Receives the start of an hour of the range. */
  selectHour: (time: number) => void;
}

/** Text at a time of the chart. `y` is its baseline, and must be below the cursor's pill. */
export interface SeriesLabel extends Omit<ChartLabelProps, 'x' | 'chartWidth'> {
  time: number;
}

interface DayChartProps {
  timeline: Timeline;
  /** The height above the time axis, including the cursor's pill. */
  plotHeight: number;
  /** The text alternative of the whole chart. */
  description: string;
  /** The time and value at the cursor. */
  cursorLabel: string;
  /** The y of the curve at the cursor; without it, the cursor has no dot. */
  cursorY?: number;
  labels?: SeriesLabel[];
  /** A touch selects the hour whose bar it is on, instead of the nearest start of an hour. */
  hasHourBars?: boolean;
  /** Draws the series. */
  children: (plot: Plot) => ReactNode;
}

/** A time axis and cursor. A tap, a horizontal drag or a screen reader's swipe selects an hour. */
export function DayChart(props: DayChartProps) {
  const { timeline, plotHeight, description, cursorLabel, cursorY, children } = props;
  const { labels = [], hasHourBars = false } = props;
  const { width, onLayout } = useChartWidth();
  const toX = createScale([timeline.start, timeline.end], [0, width]);
  const hourCount = Math.ceil((timeline.end - timeline.start) / HOUR_MS);
  const cursorIndex = Math.floor((timeline.cursorTime - timeline.start) / HOUR_MS);
  const barCenterTime = timeline.start + (cursorIndex + 0.5) * HOUR_MS;
  const cursorX = toX(hasHourBars ? barCenterTime : timeline.cursorTime);

  const labelBoxes = labels.map(({ text, time, y }) =>
    getLabelBox(text, { x: toX(time), y }, width),
  );
  const cursorLine = { top: CURSOR_PILL_HEIGHT, bottom: plotHeight };
  const hasCursorDot =
    cursorY !== undefined &&
    !labelBoxes.some((box) => overlapsCircle(box, { x: cursorX, y: cursorY }, DOT_RADIUS));

  function selectIndex(index: number) {
    timeline.selectHour(timeline.start + clamp(index, 0, hourCount - 1) * HOUR_MS);
  }

  function selectAtTouch({ x }: { x: number }) {
    const hours = (x / width) * hourCount;
    selectIndex(hasHourBars ? Math.floor(hours) : Math.round(hours));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectAtTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the trait that enables VoiceOver's swipes.
        accessibilityRole="adjustable"
        aria-label={description}
        aria-valuetext={cursorLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(cursorIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={onLayout}
      >
        <Svg width={width} height={plotHeight + AXIS_HEIGHT}>
          <CursorLine x={cursorX} segments={splitLine(cursorX, cursorLine, labelBoxes)} />
          {children({ toX, width })}
          {hasCursorDot && <ChartDot x={cursorX} y={cursorY} color="textStrong" />}
          <CursorPill label={cursorLabel} x={cursorX} chartWidth={width} />
          {labels.map(({ time, ...label }) => (
            <ChartLabel key={`${time},${label.y}`} {...label} x={toX(time)} chartWidth={width} />
          ))}
          {timeline.ticks.map(({ time, label }) => (
            <ChartLabel
              key={time}
              text={label}
              x={toX(time)}
              y={plotHeight + AXIS_HEIGHT - 4}
              chartWidth={width}
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
