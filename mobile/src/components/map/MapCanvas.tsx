import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';
import { buildBaseMap, getTileZoom } from '@/domain/map/baseMap';
import { MIN_DETAIL_ZOOM } from '@/domain/map/detail';
import { getGraticule } from '@/domain/map/graticule';
import type { Insets } from '@/domain/map/labels';
import type { WorldRectangle } from '@/domain/map/projection';
import { splitAtAntimeridian, subtractHoles } from '@/domain/map/tiles';
import type { RenderArea, Size, Viewport } from '@/domain/map/viewport';
import type { MapView } from '@/hooks/map/useMapView';
import { useTileArchive } from '@/hooks/map/useTileArchive';
import { useIsForeground } from '@/hooks/useAppStatus';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';
import type { MapMarker, MapSurfaceProps } from '@/services/map/mapSurface';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { MapLabels } from './MapLabels';
import { appendLines, createBearingLine, createGraticuleShape, toMapShape } from './mapShapes';

interface MapCanvasProps extends Partial<
  Pick<
    MapSurfaceProps,
    'userPosition' | 'isInteractive' | 'verticalInset' | 'onPress' | 'onLongPress'
  >
> {
  view: MapView;
  markers: MapMarker[];
  /** The edges that the owner's controls cover, which labels avoid. */
  labelInsets: Insets;
  /** A dotted line joins the user's position to this one. */
  destination?: Coordinates;
}

/** `isNeeded` is false when `holes` cover the whole area. */
function useBaseShapes(area: RenderArea, holes: WorldRectangle[]) {
  const colors = useColors();
  const isNeeded = splitAtAntimeridian(area).some((part) => subtractHoles(part, holes).length > 0);
  const archiveQuery = useTileArchive(getTileZoom(area.zoomLevel));
  const archive = archiveQuery.data;
  const baseShapes = useMemo(
    () =>
      archive ? buildBaseMap(archive, area, holes).map((shape) => toMapShape(shape, colors)) : [],
    [archive, area, holes, colors],
  );
  return { baseShapes, isNeeded, archiveQuery };
}

interface MeasuredMapProps extends MapCanvasProps {
  size: Size;
  viewport: Viewport;
  area: RenderArea;
}

function MeasuredMap(props: MeasuredMapProps) {
  const { view, size, viewport, area, markers, destination, userPosition = null } = props;
  const { detail } = view;
  const colors = useColors();
  const { Map } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { baseShapes, isNeeded, archiveQuery } = useBaseShapes(area, detail.rectangles);

  const hasGraticule = area.zoomLevel >= MIN_DETAIL_ZOOM && detail.rectangles.length === 0;
  const graticule = useMemo(() => (hasGraticule ? getGraticule(area) : null), [hasGraticule, area]);
  const shapes = useMemo(
    () =>
      appendLines(baseShapes, [
        ...(graticule ? [createGraticuleShape(graticule, colors)] : []),
        ...(userPosition && destination
          ? [createBearingLine(userPosition, destination, colors)]
          : []),
      ]),
    [baseShapes, graticule, userPosition, destination, colors],
  );
  const pinPositions = useMemo(
    () => [...markers.map((marker) => marker.coordinates), ...(userPosition ? [userPosition] : [])],
    [markers, userPosition],
  );

  return (
    <>
      <Map
        // The directory changes with the theme, and a native map keeps its layer and its colors.
        key={detail.tileLayer.cacheDirectory}
        size={size}
        camera={view.camera}
        requestedCamera={view.requestedCamera}
        tileLayer={detail.tileLayer}
        shapes={shapes}
        markers={markers}
        userPosition={userPosition}
        isInteractive={props.isInteractive ?? true}
        isActive={isFocused && isForeground}
        verticalInset={props.verticalInset ?? 0}
        onMoveStart={view.reportMoveStart}
        onCameraChange={view.reportCamera}
        onPress={props.onPress}
        onLongPress={props.onLongPress}
      />
      {isNeeded && !view.isMoving && (
        <MapLabels
          viewport={viewport}
          detail={detail}
          graticule={graticule}
          pinPositions={pinPositions}
          insets={props.labelInsets}
        />
      )}
      {isNeeded && archiveQuery.isError && (
        <View className="absolute inset-0 items-center justify-center bg-surfaceMuted">
          <Text role="alert">The map could not be loaded.</Text>
          {(props.isInteractive ?? true) && (
            <Button label="Try again" variant="link" onPress={() => archiveQuery.refetch()} />
          )}
        </View>
      )}
    </>
  );
}

/** Detail tiles where there are any, and else the bundled map, under `markers`. Fills its parent. */
export function MapCanvas(props: MapCanvasProps) {
  const { size, viewport, area, reportSize } = props.view;

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can be laid out with no size.
    if (width > 0 && height > 0) reportSize({ width, height });
  }

  return (
    <View
      testID="map"
      className="absolute inset-0 overflow-hidden bg-mapLand"
      onLayout={handleLayout}
    >
      {size && viewport && area && (
        <MeasuredMap {...props} size={size} viewport={viewport} area={area} />
      )}
    </View>
  );
}
