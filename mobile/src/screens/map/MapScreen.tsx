import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MissingDetailNote } from '@/components/map/MapNotes';
import { ScaleBar } from '@/components/map/ScaleBar';
import { BAR_RADIUS } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/geo';
import { getNewWaypointPosition, getSpotCamera, getStartCamera } from '@/domain/map/centering';
import { useMapCoverage } from '@/hooks/map/useMapCoverage';
import { useMapView } from '@/hooks/map/useMapView';
import { useTilePruning } from '@/hooks/map/useTilePruning';
import { usePermission } from '@/hooks/usePermission';
import { type PositionState, usePosition } from '@/hooks/usePosition';
import { useIsShortScreen } from '@/hooks/useScreenSize';
import { useColors, useColorScheme } from '@/hooks/useTheme';
import type { TabRoutes } from '@/navigation/routes';

import { CreditsLink, MapButton, PinFilters } from './MapControls';
import { LocationHint, PinsHint } from './MapHints';
import { SaveAreaCard } from './offline/SaveAreaCard';
import { SelectionCard } from './SelectionCard';
import { useAutoCentering } from './useAutoCentering';
import { useCloseOnBack } from './useCloseOnBack';
import { type MapPins, useMapPins } from './useMapPins';
import { usePinMarkers } from './usePinMarkers';
import { type Selection, usePinSelection } from './usePinSelection';

const POSITION_POLL_INTERVAL_MS = 10_000;
const CONTROL_MARGIN = 8;
const BUTTON_COLUMN_WIDTH = 66;

/** The map extends under the rounded corners of the tab bar. */
const MAP_STYLE = { position: 'absolute', inset: 0, bottom: -BAR_RADIUS } as const;

interface LoadedMapProps {
  pins: MapPins;
  ownPosition: PositionState;
  params: TabRoutes['Map'];
}

function LoadedMap({ pins, ownPosition, params }: LoadedMapProps) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const controlsTop = useSafeAreaInsets().top + CONTROL_MARGIN;
  const permission = usePermission('location');
  // After a failure the last fix can be old, and a distance from it would mislead.
  const position = ownPosition.hasFixFailed ? null : ownPosition.position;
  const coverage = useMapCoverage().rectangle;
  const startCamera = getStartCamera(position, pins.newestPin, coverage);
  const view = useMapView(startCamera);
  const { moveCamera } = view;
  const [isSavingArea, setIsSavingArea] = useState(false);
  const [filtersHeight, setFiltersHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const { selection, selectedPin, setSelection, visibility, setVisibility, visiblePins } =
    usePinSelection(view, pins, params);
  const markers = usePinMarkers(view, visiblePins, selectedPin, showSelection);
  const hasCard = selection !== null || isSavingArea;
  const requestedCamera = params?.camera;
  const stopAutoCentering = useAutoCentering(
    view,
    startCamera,
    position !== null,
    hasCard || requestedCamera !== undefined,
  );
  const labelInsets = useMemo(
    () => ({
      top: controlsTop + filtersHeight + CONTROL_MARGIN,
      right: BUTTON_COLUMN_WIDTH,
      bottom: footerHeight + BAR_RADIUS,
      left: CONTROL_MARGIN,
    }),
    [controlsTop, filtersHeight, footerHeight],
  );

  useCloseOnBack(hasCard, () => showSelection(null));
  useEffect(() => {
    if (requestedCamera) moveCamera(requestedCamera);
  }, [requestedCamera, moveCamera]);

  function showSelection(newSelection: Selection | null) {
    setIsSavingArea(false);
    setSelection(newSelection);
  }

  function centerOn(center: Coordinates) {
    moveCamera({ center, zoom: Math.max(view.camera.zoom, getSpotCamera(center, coverage).zoom) });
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
    showSelection({ title: 'Your waypoints', catchIds: [], waypointIds, shouldZoomIn: true });
  }

  function showSaveAreaCard() {
    setSelection(null);
    setIsSavingArea(true);
  }

  function renderCard() {
    if (selection) {
      return (
        <SelectionCard
          selection={selection}
          pins={pins}
          position={position}
          onSelect={showSelection}
        />
      );
    }
    if (isSavingArea && view.viewport) {
      return <SaveAreaCard viewport={view.viewport} onClose={() => setIsSavingArea(false)} />;
    }
    const { requestStatus: status, cancelRequest } = ownPosition;
    const isLocationMissing = !position && (status === 'denied' || status === 'unavailable');
    return isLocationMissing && <LocationHint status={status} onClose={cancelRequest} />;
  }

  const card = renderCard();
  return (
    <>
      <View
        style={MAP_STYLE}
        onStartShouldSetResponderCapture={() => {
          stopAutoCentering();
          return false;
        }}
      >
        <MapCanvas
          view={view}
          markers={markers}
          labelInsets={labelInsets}
          userPosition={position}
          destination={selectedPin?.pin}
          verticalInset={BAR_RADIUS}
          onPress={() => showSelection(null)}
          onLongPress={addWaypoint}
        />
      </View>
      {!(isShortScreen && hasCard) && (
        <View
          pointerEvents="box-none"
          className="flex-row items-start gap-2 px-4"
          style={{ paddingTop: controlsTop }}
        >
          <View
            pointerEvents="box-none"
            className="flex-1 gap-2"
            onLayout={({ nativeEvent }) => setFiltersHeight(nativeEvent.layout.height)}
          >
            <PinFilters visibility={visibility} onChange={setVisibility} />
            <MissingDetailNote detail={view.detail} />
          </View>
          <View className="gap-2">
            <MapButton
              icon="person"
              label="Profile"
              onPress={() => navigation.navigate('Profile')}
            />
            <MapButton
              icon="locate"
              label="Show my location"
              busyLabel={
                ownPosition.requestStatus === 'locating' ? 'Finding your location' : undefined
              }
              onPress={showOwnPosition}
            />
            <MapButton
              icon="add"
              label="Add waypoint"
              onPress={() => addWaypoint(getNewWaypointPosition(view.viewport, position))}
            />
            {pins.waypoints.length > 0 && (
              <MapButton icon="list" label="List waypoints" onPress={showAllWaypoints} />
            )}
            <MapButton icon="download-outline" label="Offline maps" onPress={showSaveAreaCard} />
          </View>
        </View>
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 bottom-0 pb-2.5"
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <View pointerEvents="box-none" className="flex-row items-center justify-between">
          <ScaleBar camera={view.camera} />
          <CreditsLink
            hasDetail={view.detail.rectangles.length > 0}
            onPress={() => navigation.navigate('MapCredits')}
          />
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
  const scheme = useColorScheme();
  const pins = useMapPins();
  const isFocused = useIsFocused();
  const ownPosition = usePosition({
    isWatching: isFocused,
    pollIntervalMs: POSITION_POLL_INTERVAL_MS,
  });
  useTilePruning();
  const [hasLoaded, setHasLoaded] = useState(false);
  // The start camera needs both. Later loading, as after a new permission, must not remount the map.
  if (!hasLoaded && !pins.isLoading && ownPosition.isSettled) setHasLoaded(true);
  return (
    <Screen>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {hasLoaded ? (
        <LoadedMap pins={pins} ownPosition={ownPosition} params={route.params} />
      ) : (
        <ActivityIndicator aria-label="Loading the map" className="flex-1" color={colors.primary} />
      )}
    </Screen>
  );
}
