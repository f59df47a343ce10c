import { Directory, Paths } from 'expo-file-system';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type Camera,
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
import { getWorldSize, projectCoordinates, unprojectPoint } from '@/domain/map/projection';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/viewport';
import { useColorScheme } from '@/hooks/useTheme';
import type { MapMarker, MapShape, MapSurfaceProps, MapTileLayer } from '@/services/map/mapSurface';

import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const IS_ANDROID = Platform.OS === 'android';
const ANIMATION_DURATION_MS = 350;
/** In pixels. */
const TILE_IMAGE_SIZE = 512;
/** MapKit limits zoom by the camera's distance; this one, in meters, is about MAX_ZOOM. */
const MIN_CAMERA_DISTANCE = 1000;
const MAX_CAMERA_DISTANCE = 60_000_000;

const PLATFORM_PROPS = IS_ANDROID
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

/** Google Maps uses the same zoom scale. A region would throw while its view has no size. */
function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: { latitude: center.lat, longitude: center.lon }, zoom, heading: 0, pitch: 0 };
}

/** Android reports the mean of the edge latitudes, which is not the center in Web Mercator. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (!IS_ANDROID) return latitude;
  const top = projectCoordinates({ lat: latitude + latitudeDelta / 2, lon: 0 }).y;
  const bottom = projectCoordinates({ lat: latitude - latitudeDelta / 2, lon: 0 }).y;
  return unprojectPoint({ x: 0, y: (top + bottom) / 2 }).lat;
}

function toCamera(region: Region, width: number): MapCamera {
  // Android reports east minus west, which is negative across the antimeridian.
  const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center: { lat: getCenterLatitude(region), lon: wrapLongitude(region.longitude) },
    zoom: Math.log2((360 * width) / span / getWorldSize(0)),
  };
}

function moveMap(map: MapView, camera: MapCamera, width: number, isAnimated: boolean): void {
  if (!IS_ANDROID) {
    map.animateToRegion(toRegion(camera, width), isAnimated ? ANIMATION_DURATION_MS : 0);
  } else if (isAnimated) {
    map.animateCamera(toGoogleCamera(camera), { duration: ANIMATION_DURATION_MS });
  } else {
    // `animateCamera` replaces a duration of 0 with its default.
    map.setCamera(toGoogleCamera(camera));
  }
}

/**
 * Also replaces Apple's own map, since MapKit has no blank map type. It sets no `tileCacheMaxAge`:
 * on iOS a refresh would overwrite a saved tile with the body of an error response.
 */
function NativeTileLayer({ urlTemplate, cacheDirectory, isOffline }: MapTileLayer) {
  // Android does not decode a file URI, so both platforms get a plain path.
  const cacheUri = new Directory(Paths.document, cacheDirectory).uri;
  const cachePath = decodeURIComponent(cacheUri).replace(/^file:\/\/|\/$/g, '');
  return (
    <UrlTile
      shouldReplaceMapContent
      urlTemplate={urlTemplate}
      tileCachePath={cachePath}
      offlineMode={isOffline}
      tileSize={TILE_IMAGE_SIZE}
      maximumNativeZ={MAX_ZOOM}
    />
  );
}

function NativeShape({ shape }: { shape: MapShape }) {
  const { path, fillColor, strokeColor, strokeWidth, dashPattern } = shape;
  const props = { coordinates: path, strokeColor, strokeWidth, lineJoin: 'round' } as const;
  if (fillColor) return <Polygon {...props} fillColor={fillColor} />;
  // Android scales the stroke width to pixels, but not the dash lengths.
  const dashScale = IS_ANDROID ? PixelRatio.get() : 1;
  return <Polyline {...props} lineDashPattern={dashPattern?.map((length) => length * dashScale)} />;
}

/** A key identifies a shape's content, so a shape that stays is never sent to the map again. */
const StaticShape = memo(NativeShape, () => true);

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
  const [initialCameraProps] = useState(() =>
    IS_ANDROID
      ? { initialCamera: toGoogleCamera(props.camera) }
      : { initialRegion: toRegion(props.camera, width) },
  );
  const [initialRequest] = useState(requestedCamera);
  const [isReady, setIsReady] = useState(false);
  const isAnimated = !useReducedMotion();
  const scheme = useColorScheme();

  const applyRequest = useEffectEvent(() => {
    if (mapRef.current) moveMap(mapRef.current, requestedCamera, width, isAnimated);
  });
  // A move that is requested before the map is ready would be dropped.
  useEffect(() => {
    if (isReady && requestedCamera !== initialRequest) applyRequest();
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
        {...initialCameraProps}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        mapPadding={{ top: verticalInset, bottom: verticalInset, left: 0, right: 0 }}
        userInterfaceStyle={scheme}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        showsUserLocation={props.userPosition !== null}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={props.onMoveStart}
        onRegionChangeComplete={(region) => props.onCameraChange(toCamera(region, width))}
        onPress={handlePress}
        onLongPress={(event) => onLongPress?.(toCoordinates(event.nativeEvent.coordinate))}
      >
        <NativeTileLayer {...props.tileLayer} />
        {children.map((child) =>
          'path' in child ? (
            <StaticShape key={child.key} shape={child} />
          ) : (
            <NativeMarker key={child.key} marker={child} />
          ),
        )}
      </MapView>
      {/* Children mount only once the map is ready; until then MapKit draws Apple's own map. */}
      {!isReady && <View testID="mapCover" className="absolute inset-0 bg-mapLand" />}
    </>
  );
}

const ActiveMapInstance = memo(MapInstance, (_previous, next) => !next.isActive);

/**
 * On Android, react-native-maps holds every removed polygon and polyline until its view is destroyed.
 * So an inactive map takes no updates, and Android gets a new view when it is active again.
 */
export function NativeMap(props: MapSurfaceProps) {
  const { isActive } = props;
  const [activation, setActivation] = useState({ isActive, count: 0 });
  if (isActive !== activation.isActive) {
    setActivation({ isActive, count: activation.count + Number(isActive) });
  }
  return <ActiveMapInstance key={IS_ANDROID ? activation.count : 0} {...props} />;
}
