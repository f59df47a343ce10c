import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { getWorldSize, projectCoordinates } from '@/domain/map/projection';
import {
  fromScreenPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  toScreenPoint,
  type Viewport,
} from '@/domain/map/viewport';
import { clamp } from '@/domain/numbers';
import { useColors } from '@/hooks/useTheme';
import type { MapMarker, MapShape, MapSurfaceProps } from '@/services/map/mapSurface';

import { PreviewTileLayer } from './PreviewTileLayer';

const NO_OFFSET = { x: 0, y: 0 };
const WHEEL_DELTA_PER_ZOOM = 200;

function toPathData({ path, fillColor }: MapShape, viewport: Viewport): string {
  const positions = path.map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude }));
  // The first vertex picks the copy of the world, so that no path is split between two copies.
  const start = toScreenPoint(viewport, positions[0]);
  const origin = projectCoordinates(positions[0]);
  const scale = getWorldSize(viewport.zoom);
  const points = positions
    .map(projectCoordinates)
    .map(({ x, y }) => `${start.x + (x - origin.x) * scale} ${start.y + (y - origin.y) * scale}`);
  return `M${points.join('L')}${fillColor ? 'Z' : ''}`;
}

function useDragGesture(onEnd: (x: number, y: number) => void) {
  const [offset, setOffset] = useState(NO_OFFSET);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onUpdate((event) => setOffset({ x: event.translationX, y: event.translationY }))
    .onEnd((event) => onEnd(event.translationX, event.translationY))
    .onFinalize(() => setOffset(NO_OFFSET));
  return { gesture, offset };
}

function PreviewMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }) {
  const { width, height, onPress, onDragEnd } = marker;
  const { x, y } = toScreenPoint(viewport, marker.coordinates);
  const drag = useDragGesture((dx, dy) => onDragEnd?.(fromScreenPoint(viewport, x + dx, y + dy)));
  const left = x + drag.offset.x - width / 2;
  const top = y + drag.offset.y - (marker.anchor === 'bottom' ? height : height / 2);
  if (x < -width || x > viewport.width + width || y < -height || y > viewport.height + height)
    return null;
  const style = { position: 'absolute', left, top, width, height } as const;
  if (onPress) {
    return (
      <Pressable role="button" aria-label={marker.label} onPress={onPress} style={style}>
        {marker.content}
      </Pressable>
    );
  }
  return (
    <GestureDetector gesture={drag.gesture}>
      <View
        role="img"
        aria-label={marker.label}
        style={[style, { pointerEvents: onDragEnd ? 'auto' : 'none' }]}
      >
        {marker.content}
      </View>
    </GestureDetector>
  );
}

/** Draws the map as SVG, since react-native-maps has no web build. The wheel zooms. */
export function PreviewMap(props: MapSurfaceProps) {
  const colors = useColors();
  const { size, camera, shapes, userPosition } = props;
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);

  function moveCamera(dx: number, dy: number, zoomDelta: number) {
    const center = fromScreenPoint(viewport, size.width / 2 - dx, size.height / 2 - dy);
    props.onCameraChange({ center, zoom: clamp(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) });
  }

  const drag = useDragGesture((dx, dy) => moveCamera(dx, dy, 0));
  const gesture = Gesture.Race(
    drag.gesture,
    Gesture.Pinch()
      .runOnJS(true)
      .onEnd(({ scale }) => moveCamera(0, 0, Math.log2(scale))),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart(({ x, y }) => props.onLongPress?.(fromScreenPoint(viewport, x, y))),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => props.onPress?.(fromScreenPoint(viewport, x, y))),
  );
  const wheelProps = {
    onWheel: ({ deltaY }: WheelEvent) => moveCamera(0, 0, -deltaY / WHEEL_DELTA_PER_ZOOM),
  };

  const paths = useMemo(
    () =>
      shapes.map((shape) => (
        <Path
          key={shape.key}
          d={toPathData(shape, viewport)}
          fill={shape.fillColor ?? 'none'}
          stroke={shape.strokeColor}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dashPattern}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )),
    [shapes, viewport],
  );
  const userPoint = userPosition && toScreenPoint(viewport, userPosition);

  return (
    <View
      {...wheelProps}
      style={[size, { transform: [{ translateX: drag.offset.x }, { translateY: drag.offset.y }] }]}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <PreviewTileLayer layer={props.tileLayer} viewport={viewport} />
          <Svg {...size} style={{ position: 'absolute', overflow: 'visible' }}>
            {paths}
            {userPoint && (
              <Circle
                cx={userPoint.x}
                cy={userPoint.y}
                r={21}
                fill={colors.primary}
                opacity={0.18}
              />
            )}
            {userPoint && (
              <Circle
                cx={userPoint.x}
                cy={userPoint.y}
                r={8}
                fill={colors.primary}
                stroke={colors.markerRim}
                strokeWidth={3}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      {props.markers.map((marker) => (
        <PreviewMarker key={marker.key} marker={marker} viewport={viewport} />
      ))}
    </View>
  );
}
