import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { TimeRange } from '@/domain/forecast/solunar';
import { clamp } from '@/domain/numbers';
import { HOUR_MS } from '@/domain/time/dateTime';

import { ChartLabel, CursorLine, CursorPill } from './marks';
import { createScale, type Scale } from './series';
import { useChartWidth } from './useChartWidth';

const AXIS_HEIGHT = 20;
/** A drag belongs to the chart when it moves this far sideways before it does vertically. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** What the charts of one day share, so that they line up and move together. */
export interface Timeline extends TimeRange {
  ticks: { time: number; label: string }[];
  cursorTime: number;
  /** Receives the start of an hour of the day. */
  selectHour: (time: number) => void;
}

export interface Plot {
  toX: Scale;
  width: number;
  cursorX: number;
}

interface DayChartProps {
  timeline: Timeline;
  /** The height above the time axis, including the cursor's pill. */
  plotHeight: number;
  /** The text alternative of the whole chart. */
  description: string;
  /** The time and value at the cursor. */
  cursorLabel: string;
  /** Draws the series. */
  children: (plot: Plot) => ReactNode;
}

/** A day's time axis and cursor. A tap, a sideways drag or a screen reader's swipe picks an hour. */
export function DayChart(props: DayChartProps) {
  const { timeline, plotHeight, description, cursorLabel, children } = props;
  const { width, onLayout } = useChartWidth();
  const toX = createScale([timeline.start, timeline.end], [0, width]);
  const cursorX = toX(timeline.cursorTime);
  const hourCount = Math.ceil((timeline.end - timeline.start) / HOUR_MS);
  const cursorIndex = Math.floor((timeline.cursorTime - timeline.start) / HOUR_MS);

  function selectIndex(index: number) {
    timeline.selectHour(timeline.start + clamp(index, 0, hourCount - 1) * HOUR_MS);
  }

  const selectAtTouch = ({ x }: { x: number }) => selectIndex(Math.round((x / width) * hourCount));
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
          <CursorLine x={cursorX} bottomY={plotHeight} />
          {children({ toX, width, cursorX })}
          <CursorPill label={cursorLabel} x={cursorX} chartWidth={width} />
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
