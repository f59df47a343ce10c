import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { MapCanvas } from '@/components/map/MapCanvas';
import { ScaleBar } from '@/components/map/ScaleBar';
import { useMapView } from '@/components/map/useMapView';
import { BAR_RADIUS } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/geo';
import { getNewWaypointPosition, getStartCamera, SPOT_ZOOM } from '@/domain/map/centering';
import { usePermission } from '@/hooks/usePermission';
import { type PositionState, usePosition } from '@/hooks/usePosition';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useColors } from '@/hooks/useTheme';
import type { TabRoutes } from '@/navigation/routes';

import { CreditsLink, MapButtons, PinFilters, type PinVisibility } from './MapControls';
import { LocationHint, PinsHint } from './MapHints';
import { SelectionCard } from './SelectionCard';
import { useAutoCentering } from './useAutoCentering';
import { useCloseOnBack } from './useCloseOnBack';
import { type MapPins, NO_PINS, useMapPins } from './useMapPins';
import { usePinMarkers } from './usePinMarkers';
import { usePinSelection } from './usePinSelection';

const POSITION_POLL_INTERVAL_MS = 10_000;

/** The map runs under the rounded corners of the header and the tab bar. */
const FULL_BLEED_STYLE = {
  position: 'absolute',
  left: 0,
  right: 0,
  top: -BAR_RADIUS,
  bottom: -BAR_RADIUS,
} as const;

interface LoadedMapProps {
  pins: MapPins;
  ownPosition: PositionState;
  params: TabRoutes['Map'];
}

function LoadedMap({ pins, ownPosition, params }: LoadedMapProps) {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const permission = usePermission('location');
  // After a failure the last fix can be old, and a distance from it would mislead.
  const position = ownPosition.hasFixFailed ? null : ownPosition.position;
  const view = useMapView(getStartCamera(position, pins.newestPin));
  const [visibility, setVisibility] = useState<PinVisibility>({ catch: true, waypoint: true });
  const { selection, selectedPin, setSelection } = usePinSelection(view, pins, params);
  const stopAutoCentering = useAutoCentering(view, position, pins.newestPin, selection !== null);
  const markers = usePinMarkers({
    view,
    catchPins: visibility.catch ? pins.catchPins : NO_PINS,
    waypoints: visibility.waypoint ? pins.waypoints : NO_PINS,
    selectedPin,
    onSelect: setSelection,
  });

  useCloseOnBack(selection !== null, () => setSelection(null));

  function centerOn(center: Coordinates) {
    view.moveCamera({ center, zoom: Math.max(view.camera.zoom, SPOT_ZOOM) });
  }

  function showOwnPosition() {
    setSelection(null);
    if (position) return centerOn(position);
    void ownPosition.requestPosition(centerOn, permission.requestPermission);
  }

  function addWaypoint(waypointPosition: Coordinates | null) {
    navigation.navigate('WaypointEditor', { position: waypointPosition });
  }

  function showAllWaypoints() {
    const waypointIds = pins.waypoints.map(({ id }) => id);
    setSelection({ title: 'Your waypoints', catchIds: [], waypointIds, shouldZoomIn: true });
  }

  function renderCard() {
    if (selection)
      return (
        <SelectionCard
          selection={selection}
          pins={pins}
          position={position}
          onSelect={setSelection}
        />
      );
    const { requestStatus: status, cancelRequest } = ownPosition;
    const isLocationMissing = !position && (status === 'denied' || status === 'unavailable');
    return isLocationMissing && <LocationHint status={status} onClose={cancelRequest} />;
  }

  const card = renderCard();
  return (
    <>
      <View
        style={FULL_BLEED_STYLE}
        onStartShouldSetResponderCapture={() => {
          stopAutoCentering();
          return false;
        }}
      >
        <MapCanvas
          view={view}
          markers={markers}
          userPosition={position}
          destination={selectedPin?.pin}
          verticalInset={BAR_RADIUS}
          onPress={() => setSelection(null)}
          onLongPress={addWaypoint}
        />
      </View>
      {!(isNarrowScreen && selection) && (
        <View pointerEvents="box-none" className="flex-row items-start gap-2 px-4 pt-3">
          <PinFilters visibility={visibility} onChange={setVisibility} />
          <MapButtons
            isLocating={ownPosition.requestStatus === 'locating'}
            onLocate={showOwnPosition}
            onAdd={() => addWaypoint(getNewWaypointPosition(view.viewport, position))}
            onList={pins.waypoints.length > 0 ? showAllWaypoints : undefined}
          />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-4 bottom-2.5">
        <View pointerEvents="box-none" className="flex-row items-center justify-between">
          <ScaleBar camera={view.camera} />
          <CreditsLink onPress={() => navigation.navigate('MapCredits')} />
        </View>
        {/* The minimum height keeps the scale bar above the platform's logo. */}
        <View pointerEvents="box-none" className="min-h-5">
          {card}
          <PinsHint pins={pins} isHidden={Boolean(card)} />
        </View>
      </View>
    </>
  );
}

export function MapScreen({ route }: BottomTabScreenProps<TabRoutes, 'Map'>) {
  const colors = useColors();
  const pins = useMapPins();
  const isFocused = useIsFocused();
  const ownPosition = usePosition({
    isWatching: isFocused,
    pollIntervalMs: POSITION_POLL_INTERVAL_MS,
  });
  const [hasLoaded, setHasLoaded] = useState(false);
  // The start camera needs both. Later loading, as after a new permission, must not remount the map.
  if (!hasLoaded && !pins.isLoading && ownPosition.isSettled) setHasLoaded(true);
  return (
    <Screen>
      <Header isTab title="Map" />
      <View className="flex-1">
        {hasLoaded ? (
          <LoadedMap pins={pins} ownPosition={ownPosition} params={route.params} />
        ) : (
          <ActivityIndicator
            aria-label="Loading the map"
            className="flex-1"
            color={colors.primary}
          />
        )}
      </View>
    </Screen>
  );
}
