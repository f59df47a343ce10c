import { useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BAR_RADIUS } from '@/constants/theme';
import { type Coordinates, formatCoordinates, getDistanceKm } from '@/domain/geo/geo';
import {
  getCloserCamera,
  getSpotCamera,
  isPreciseZoom,
  WORLD_CAMERA,
} from '@/domain/map/centering';
import { countPins, createPinIndex, type PinKind, SAME_POSITION_KM } from '@/domain/map/clustering';
import type { MapCamera } from '@/domain/map/viewport';
import type { Waypoint } from '@/domain/map/waypoint';
import { useCatchPins } from '@/hooks/log/useCatches';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { useMapCoverage } from '@/hooks/map/useMapCoverage';
import { type MapView, useMapView } from '@/hooks/map/useMapView';
import { useLocationSettings } from '@/hooks/useLocationSettings';
import { usePosition } from '@/hooks/usePosition';
import { useColors } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapSurface';

import { Button } from '../controls/Button';
import { ThemedModal } from '../dialogs/ThemedModal';
import { BottomBar } from '../layout/BottomBar';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { Text } from '../Text';
import { MapCanvas } from './MapCanvas';
import { DetailCredit, MissingDetailNote } from './MapNotes';
import { createPinMarker } from './markers';
import { ScaleBar } from './ScaleBar';

const LABEL_INSETS = { top: BAR_RADIUS + 44, right: 8, bottom: 76, left: 8 };

interface LocationPickerProps {
  value: Coordinates | null;
  kind: PinKind;
  /** Where the map starts without a value, in preference to the last catch. */
  initialCenter?: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onCancel: () => void;
}

function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) <= SAME_POSITION_KM;
}

/** A tap on a waypoint calls `onSelect`, and a tap on a cluster of them zooms in. */
function useWaypointMarkers(
  view: MapView,
  waypoints: Waypoint[],
  onSelect: (waypoint: Waypoint) => void,
): MapMarker[] {
  const index = useMemo(() => createPinIndex([], waypoints), [waypoints]);
  return (view.area ? index.getClusters(view.area) : []).map((cluster) => {
    const { key, lat, lon } = cluster;
    const count = countPins(cluster);
    const waypoint = cluster.getPins()[0] as Waypoint;
    function handlePress() {
      const zoom = cluster.getExpansionZoom();
      if (zoom === null) onSelect(waypoint);
      else view.moveCamera({ center: { lat, lon }, zoom });
    }
    const label = count === 1 ? `Waypoint ${waypoint.name}` : `${count} waypoints`;
    return createPinMarker(
      'waypoint',
      { key, label, coordinates: cluster, onPress: handlePress },
      { count },
    );
  });
}

function getInstruction(hasPin: boolean, zoom: number): string {
  if (!isPreciseZoom(zoom)) return 'Tap the map to zoom in on your spot.';
  return hasPin
    ? 'Tap the map, or hold and drag the pin, to move it.'
    : 'Tap the map to place the pin.';
}

interface PickerMapProps extends Pick<LocationPickerProps, 'value' | 'kind' | 'onConfirm'> {
  initialCamera: MapCamera;
  waypoints: Waypoint[];
  userPosition: Coordinates | null;
}

function PickerMap(props: PickerMapProps) {
  const { value, kind, initialCamera, waypoints, userPosition, onConfirm } = props;
  const view = useMapView(initialCamera);
  const [pin, setPin] = useState(value);
  const otherWaypoints = useMemo(
    () => waypoints.filter((waypoint) => !pin || !isSamePosition(waypoint, pin)),
    [waypoints, pin],
  );
  const waypointMarkers = useWaypointMarkers(view, otherWaypoints, ({ lat, lon }) =>
    setPin({ lat, lon }),
  );
  const isPrecise = isPreciseZoom(view.camera.zoom);

  function handlePress(coordinates: Coordinates) {
    if (isPrecise) setPin(coordinates);
    else view.moveCamera(getCloserCamera(view.camera, coordinates));
  }

  const pinMarker =
    pin &&
    createPinMarker(
      kind,
      {
        key: 'value',
        coordinates: pin,
        label: 'Chosen location',
        onDragEnd: isPrecise ? setPin : undefined,
      },
      { isSelected: true },
    );
  const waypointAtPin = pin && waypoints.find((waypoint) => isSamePosition(waypoint, pin));

  return (
    <>
      <View className="flex-1" style={{ marginTop: -BAR_RADIUS }}>
        <MapCanvas
          view={view}
          markers={pinMarker ? [...waypointMarkers, pinMarker] : waypointMarkers}
          labelInsets={LABEL_INSETS}
          userPosition={userPosition}
          onPress={handlePress}
        />
        <View pointerEvents="none" className="flex-1 justify-between px-4 pb-8 pt-9">
          <View className="flex-row">
            <MissingDetailNote detail={view.detail} />
          </View>
          <View className="flex-row items-end justify-between">
            <ScaleBar camera={view.camera} />
            <View>
              <DetailCredit detail={view.detail} />
            </View>
          </View>
        </View>
      </View>
      <BottomBar>
        <View aria-live="polite">
          <Text variant="rowTitle" numberOfLines={1}>
            {pin ? (waypointAtPin?.name ?? formatCoordinates(pin)) : 'No spot chosen yet'}
          </Text>
          <Text variant="caption">{getInstruction(pin !== null, view.camera.zoom)}</Text>
        </View>
        <Button label="Use this spot" isDisabled={!pin} onPress={() => pin && onConfirm(pin)} />
      </BottomBar>
    </>
  );
}

/** A full-screen map on which a pin is placed. It is open while it is mounted. */
export function LocationPicker({ initialCenter, onCancel, ...props }: LocationPickerProps) {
  const colors = useColors();
  const catchQuery = useCatchPins();
  const waypointQuery = useWaypoints();
  const coverage = useMapCoverage().rectangle;
  const { position } = usePosition();
  const waypoints = waypointQuery.data ?? [];
  const { choice, isLoading: isChoiceLoading } = useLocationSettings();
  const forecastPlace = choice.kind === 'place' ? choice.place : null;
  const newestPin = catchQuery.data?.at(0) ?? waypoints.at(0);
  const center = props.value ?? initialCenter ?? newestPin ?? forecastPlace ?? position;
  return (
    <ThemedModal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onCancel}
    >
      <Screen>
        <Header title="Choose the spot" onClose={onCancel} />
        {catchQuery.isPending || waypointQuery.isPending || isChoiceLoading ? (
          <ActivityIndicator
            aria-label="Loading the map"
            className="flex-1"
            color={colors.primary}
          />
        ) : (
          <PickerMap
            {...props}
            initialCamera={center ? getSpotCamera(center, coverage) : WORLD_CAMERA}
            waypoints={waypoints}
            userPosition={position}
          />
        )}
      </Screen>
    </ThemedModal>
  );
}
