import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';
import { getTileZoom } from '@/domain/map/baseMap';
import { selectLabels } from '@/domain/map/labels';
import { MIN_ZOOM, type RenderArea, type Size } from '@/domain/map/viewport';
import { useIsForeground } from '@/hooks/useAppStatus';
import { usePlaces } from '@/hooks/usePlaces';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';
import type { MapMarker, MapSurfaceProps } from '@/services/map/mapSurface';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { createBackdropShapes, createBearingLine, createDetailShapes } from './mapShapes';
import { createLabelMarker } from './markers';
import type { MapView } from './useMapView';
import { useTileArchive } from './useTileArchive';

interface MapCanvasProps extends Partial<
  Pick<
    MapSurfaceProps,
    'userPosition' | 'isInteractive' | 'verticalInset' | 'onPress' | 'onLongPress'
  >
> {
  view: MapView;
  markers: MapMarker[];
  /** A dotted line joins the user's position to this one. */
  destination?: Coordinates;
}

function useBaseShapes(area: RenderArea) {
  const colors = useColors();
  const world = useTileArchive(getTileZoom(MIN_ZOOM));
  const detail = useTileArchive(getTileZoom(area.zoomLevel));
  // The backdrop alone would flash a crude coast while the first detail loads.
  const [hasLoadedDetail, setHasLoadedDetail] = useState(false);
  if (detail.data && !hasLoadedDetail) setHasLoadedDetail(true);
  const worldArchive = hasLoadedDetail ? world.data : undefined;
  const backdrop = useMemo(
    () => worldArchive && createBackdropShapes(worldArchive, colors),
    [worldArchive, colors],
  );
  // The detail waits for the backdrop, because a shape that is added later is drawn on top.
  const shapes = useMemo(
    () =>
      backdrop
        ? [...backdrop, ...(detail.data ? createDetailShapes(detail.data, area, colors) : [])]
        : [],
    [backdrop, detail.data, area, colors],
  );
  return { shapes, failedQuery: [world, detail].find((query) => query.isError) };
}

function MeasuredMap(props: MapCanvasProps & { size: Size; area: RenderArea }) {
  const { view, size, area, markers, destination, userPosition = null } = props;
  const colors = useColors();
  const { Map } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data: places } = usePlaces();
  const { shapes: baseShapes, failedQuery } = useBaseShapes(area);

  const shapes = useMemo(() => {
    const topShape = baseShapes.at(-1);
    if (!userPosition || !destination || !topShape) return baseShapes;
    return [...baseShapes, createBearingLine([userPosition, destination], topShape, colors)];
  }, [baseShapes, userPosition, destination, colors]);

  const labelMarkers = useMemo(() => {
    const obstacles = markers.map((marker) => marker.coordinates);
    if (userPosition) obstacles.push(userPosition);
    return places ? selectLabels(places, area, obstacles).map(createLabelMarker) : [];
  }, [places, area, markers, userPosition]);

  return (
    <>
      <Map
        size={size}
        camera={view.camera}
        requestedCamera={view.requestedCamera}
        shapes={shapes}
        markers={[...labelMarkers, ...markers]}
        userPosition={userPosition}
        isInteractive={props.isInteractive ?? true}
        isActive={isFocused && isForeground}
        verticalInset={props.verticalInset ?? 0}
        onCameraChange={view.reportCamera}
        onPress={props.onPress}
        onLongPress={props.onLongPress}
      />
      {failedQuery && (
        <View className="absolute inset-0 items-center justify-center bg-surfaceMuted">
          <Text role="alert">The map could not be loaded.</Text>
          <Button label="Try again" variant="link" onPress={() => void failedQuery.refetch()} />
        </View>
      )}
    </>
  );
}

/** The bundled map with place names, under the given markers. It fills its parent. */
export function MapCanvas(props: MapCanvasProps) {
  const { size, area, reportSize } = props.view;

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can be laid out with no size.
    if (width > 0 && height > 0) reportSize({ width, height });
  }

  return (
    <View
      testID="map"
      className="absolute inset-0 overflow-hidden bg-mapShore"
      onLayout={handleLayout}
    >
      {size && area && <MeasuredMap {...props} size={size} area={area} />}
    </View>
  );
}
