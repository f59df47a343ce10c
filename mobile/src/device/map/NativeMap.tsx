import { Paths } from 'expo-file-system';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  Polygon,
  Polyline,
  type Region,
  UrlTile,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { type Coordinates, wrapLongitude } from '@/domain/geo/geo';
import { getWorldSize } from '@/domain/map/projection';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/viewport';
import type { MapMarker, MapShape, MapSurfaceProps } from '@/services/map/mapSurface';

import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const ANIMATION_DURATION_MS = 350;
/** MapKit limits zoom by the camera's distance; this one, in metres, is about MAX_ZOOM. */
const MIN_CAMERA_DISTANCE = 1000;
const MAX_CAMERA_DISTANCE = 60_000_000;

const PLATFORM_PROPS =
  Platform.OS === 'android'
    ? ({ mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM } as const)
    : {
        cameraZoomRange: {
          minCenterCoordinateDistance: MIN_CAMERA_DISTANCE,
          maxCenterCoordinateDistance: MAX_CAMERA_DISTANCE,
        },
      };

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

function toRegion({ center, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = (360 * width) / getWorldSize(zoom);
  // The map fits the whole region, so with a flat one the width alone sets the zoom.
  const latitudeDelta = longitudeDelta / 100;
  return { latitude: center.lat, longitude: center.lon, latitudeDelta, longitudeDelta };
}

function toCamera(region: Region, width: number): MapCamera {
  // Android reports east minus west, which is negative across the antimeridian.
  const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { center: toCoordinates(region), zoom: Math.log2((360 * width) / span / getWorldSize(0)) };
}

/** MapKit has no blank map type; an offline overlay without tiles replaces Apple's own map. */
function BlankTileLayer() {
  const cachePath = `${Paths.cache.uri}blank-map-tiles`;
  return (
    <UrlTile
      shouldReplaceMapContent
      offlineMode
      tileCachePath={cachePath}
      urlTemplate={`${cachePath}/{z}/{x}/{y}`}
    />
  );
}

const NativeShape = memo(function NativeShape({ shape }: { shape: MapShape }) {
  const { path, fillColor, strokeColor, strokeWidth, dashPattern } = shape;
  const props = { coordinates: path, strokeColor, strokeWidth, lineJoin: 'round' } as const;
  return fillColor ? (
    <Polygon {...props} fillColor={fillColor} />
  ) : (
    <Polyline {...props} lineDashPattern={dashPattern} />
  );
});

function NativeMarker({ marker }: { marker: MapMarker }) {
  const { coordinates, width, height, label, onPress, onDragEnd } = marker;
  const anchorY = marker.anchor === 'bottom' ? 1 : 0.5;
  return (
    <Marker
      stopPropagation
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lon }}
      // Google Maps reads `anchor`, and MapKit `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      accessibilityLabel={label}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={(event) => onDragEnd?.(toCoordinates(event.nativeEvent.coordinate))}
    >
      <View
        accessible
        collapsable={false}
        role={onPress ? 'button' : undefined}
        aria-label={label}
        style={{ width, height }}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

function MapInstance(props: MapSurfaceProps) {
  const { requestedCamera, isInteractive, verticalInset, onPress, onLongPress } = props;
  const { width } = props.size;
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(props.camera, width));
  const [initialRequest] = useState(requestedCamera);
  const [isReady, setIsReady] = useState(false);
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  const moveMap = useEffectEvent(() =>
    mapRef.current?.animateToRegion(toRegion(requestedCamera, width), duration),
  );
  // A move that is requested before the map is ready would be dropped.
  useEffect(() => {
    if (isReady && requestedCamera !== initialRequest) moveMap();
  }, [isReady, requestedCamera, initialRequest]);

  // No child has a zIndex: React Native sorts children by it, which would undo this order.
  const children = useAppendOnlyOrder([...props.shapes, ...props.markers]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <>
      <MapView
        {...PLATFORM_PROPS}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={{ top: verticalInset, bottom: verticalInset, left: 0, right: 0 }}
        userInterfaceStyle="light"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        showsUserLocation={props.userPosition !== null}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => props.onCameraChange(toCamera(region, width))}
        onPress={handlePress}
        onLongPress={(event) => onLongPress?.(toCoordinates(event.nativeEvent.coordinate))}
      >
        {Platform.OS === 'ios' && <BlankTileLayer />}
        {children.map((child) =>
          'path' in child ? (
            <NativeShape key={child.key} shape={child} />
          ) : (
            <NativeMarker key={child.key} marker={child} />
          ),
        )}
      </MapView>
      {/* Children mount only once the map is ready; until then MapKit draws Apple's own map. */}
      {!isReady && <View testID="mapCover" className="absolute inset-0 bg-mapShore" />}
    </>
  );
}

const ActiveMapInstance = memo(MapInstance, (_previous, next) => !next.isActive);

/**
 * On Android, react-native-maps 1.27 loses track of children that change while its view is detached
 * or paused. So an inactive map takes no updates, and Android gets a new one when it is active again.
 */
export function NativeMap(props: MapSurfaceProps) {
  const { isActive } = props;
  const [activation, setActivation] = useState({ isActive, count: 0 });
  if (isActive !== activation.isActive) {
    setActivation({ isActive, count: activation.count + Number(isActive) });
  }
  return <ActiveMapInstance key={Platform.OS === 'android' ? activation.count : 0} {...props} />;
}
