import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { NativeMap } from './NativeMap';

const mockMap = { animateToRegion: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() };

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///My%20Files' },
  Directory: function Directory(parentUri, path) {
    return { uri: `${parentUri}/${path}/` };
  },
}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

const CENTER = { lat: 32.77, lon: -79.89 };
const COORDINATE = { latitude: 32.77, longitude: -79.89 };
const SHAPE = { key: 'shape', path: [COORDINATE], strokeColor: 'blue', strokeWidth: 1 };
const TILE_LAYER = {
  urlTemplate: 'https://api.creel.test/map/tiles/light/{z}/{x}/{y}.png',
  cacheDirectory: 'guest/map-tiles/light',
  isOffline: false,
};
const DEFAULT_PROPS = {
  tileLayer: TILE_LAYER,
  onMoveStart() {},
  size: { width: 256, height: 500 },
  camera: { center: CENTER, zoom: 10 },
  requestedCamera: { center: CENTER, zoom: 10 },
  isActive: true,
  shapes: [],
  markers: [],
  userPosition: null,
  isInteractive: true,
  verticalInset: 24,
  onCameraChange() {},
};

const createMap = (props = {}) => <NativeMap {...DEFAULT_PROPS} {...props} />;
const createMarker = (key, overrides = {}) => ({
  key,
  label: key,
  coordinates: CENTER,
  anchor: 'bottom',
  width: 44,
  height: 48,
  content: null,
  ...overrides,
});
const getNode = (type) => screen.UNSAFE_getByType(type);

beforeEach(() => jest.clearAllMocks());

const getChildNames = () =>
  getNode('MapView')
    .findAll((node) => ['UrlTile', 'Marker', 'Polyline'].includes(node.type))
    .map((node) => node.props.accessibilityLabel ?? node.type);

function getInitialCameraProps() {
  const { initialCamera, initialRegion } = getNode('MapView').props;
  return { initialCamera, initialRegion };
}

test('mapType none removes the hosted base map on Android', () => {
  render(createMap());

  expect(getNode('MapView').props.mapType).toBe(Platform.select({ android: 'none' }));
});

test('the tile layer replaces the base map and caches in a decoded path, without a maximum age', () => {
  render(createMap());

  expect(getNode('UrlTile').props).toEqual({
    shouldReplaceMapContent: true,
    urlTemplate: TILE_LAYER.urlTemplate,
    tileCachePath: '/My Files/guest/map-tiles/light',
    offlineMode: false,
    tileSize: 512,
    maximumNativeZ: 17,
  });
});

test('going offline sets offlineMode on the mounted tile layer', () => {
  render(createMap());
  const tileLayer = getNode('UrlTile');

  screen.rerender(createMap({ tileLayer: { ...TILE_LAYER, isOffline: true } }));

  expect(tileLayer.props.offlineMode).toBe(true);
});

test('Android starts from a camera, and iOS from a region that spans the width', () => {
  render(createMap());

  expect(getInitialCameraProps()).toEqual(
    Platform.select({
      android: { initialCamera: { center: COORDINATE, zoom: 10, heading: 0, pitch: 0 } },
      ios: {
        initialRegion: expect.objectContaining({ ...COORDINATE, longitudeDelta: 360 / 1024 }),
      },
    }),
  );
});

test('the map stays flat and north-up, which the shared geometry assumes', () => {
  render(createMap());

  expect(getNode('MapView').props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test('a non-interactive map neither pans nor zooms', () => {
  render(createMap({ isInteractive: false }));

  expect(getNode('MapView').props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test.each([
  [null, false],
  [CENTER, true],
])('with the position %j, showsUserLocation is %s', (userPosition, expected) => {
  render(createMap({ userPosition }));

  expect(getNode('MapView').props.showsUserLocation).toBe(expected);
});

describe('a move that is requested before the map is ready', () => {
  const moveMethod = Platform.select({
    android: mockMap.animateCamera,
    ios: mockMap.animateToRegion,
  });

  beforeEach(() => {
    render(createMap());
    screen.rerender(createMap({ requestedCamera: { center: { lat: 60, lon: 20 }, zoom: 12 } }));
  });

  test('is not sent to the map', () => {
    expect(moveMethod).not.toHaveBeenCalled();
  });

  test('is sent on mapReady', () => {
    fireEvent(getNode('MapView'), 'mapReady');

    const center = { latitude: 60, longitude: 20 };
    expect(moveMethod.mock.calls).toMatchObject([
      Platform.select({ android: [{ center, zoom: 12 }, { duration: 350 }], ios: [center, 350] }),
    ]);
  });
});

function reportRegion(region) {
  const onCameraChange = jest.fn();
  render(createMap({ onCameraChange }));
  fireEvent(getNode('MapView'), 'regionChangeComplete', { longitude: 0, ...region });
  return onCameraChange.mock.calls[0][0];
}

test.each([45, 45 - 360])('a region with longitudeDelta %d has zoom 3', (longitudeDelta) => {
  expect(reportRegion({ latitude: 0, latitudeDelta: 60, longitudeDelta }).zoom).toBe(3);
});

test('the mean latitude that Android reports is converted to the Mercator center', () => {
  const { center } = reportRegion({ latitude: 30, latitudeDelta: 60, longitudeDelta: 45 });

  // Halfway between the equator and 60 degrees north on the screen.
  expect(center.lat).toBeCloseTo(Platform.select({ android: 35.264, ios: 30 }));
});

test('regionChangeStart calls onMoveStart', () => {
  const onMoveStart = jest.fn();
  render(createMap({ onMoveStart }));

  fireEvent(getNode('MapView'), 'regionChangeStart');

  expect(onMoveStart).toHaveBeenCalledTimes(1);
});

test('the map is covered before mapReady', () => {
  render(createMap());

  expect(screen.getByTestId('mapCover')).toBeOnTheScreen();
});

test('mapReady removes the cover', () => {
  render(createMap());

  fireEvent(getNode('MapView'), 'mapReady');

  expect(screen.queryByTestId('mapCover')).toBeNull();
});

test('an inactive map keeps its children', () => {
  render(createMap({ markers: [createMarker('old')] }));

  screen.rerender(createMap({ isActive: false, markers: [createMarker('new')] }));

  expect(getNode('Marker').props.accessibilityLabel).toBe('old');
});

test('only Android gets a new map, at the last camera, when it is active again', () => {
  const camera = { center: { lat: 60, lon: 20 }, zoom: 12 };
  render(createMap());
  screen.rerender(createMap({ camera, isActive: false }));

  screen.rerender(createMap({ camera }));

  expect(getInitialCameraProps()).toMatchObject(
    Platform.select({
      android: { initialCamera: { center: { latitude: 60 } } },
      ios: { initialRegion: { latitude: CENTER.lat } },
    }),
  );
});

test('a filled shape is a polygon', () => {
  render(createMap({ shapes: [{ ...SHAPE, fillColor: 'green' }] }));

  expect(getNode('Polygon').props).toMatchObject({ coordinates: [COORDINATE], fillColor: 'green' });
});

test('dash lengths are pixels on Android and points on iOS', () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  render(createMap({ shapes: [{ ...SHAPE, dashPattern: [1, 7] }] }));

  expect(getNode('Polyline').props.lineDashPattern).toEqual(
    Platform.select({ android: [3, 21], ios: [1, 7] }),
  );
});

test('a shape with an unchanged key keeps its native props', () => {
  render(createMap({ shapes: [SHAPE] }));

  screen.rerender(createMap({ shapes: [{ ...SHAPE, path: [...SHAPE.path] }] }));

  expect(getNode('Polyline').props.coordinates).toBe(SHAPE.path);
});

test('new children are appended after the tile layer and those that stay', () => {
  render(createMap({ markers: [createMarker('removed'), createMarker('kept')] }));

  screen.rerender(
    createMap({ shapes: [SHAPE], markers: [createMarker('added'), createMarker('kept')] }),
  );

  expect(getChildNames()).toEqual(['UrlTile', 'kept', 'Polyline', 'added']);
});

test('the tip of a pin is anchored on both platforms', () => {
  render(createMap({ markers: [createMarker('pin')] }));

  expect(getNode('Marker').props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -24 },
  });
});

test('a marker with onDragEnd is draggable', () => {
  render(createMap({ markers: [createMarker('pin', { onDragEnd() {} })] }));

  expect(getNode('Marker').props.draggable).toBe(true);
});

test('a dragged pin reports where it was dropped', () => {
  const onDragEnd = jest.fn();
  render(createMap({ markers: [createMarker('pin', { onDragEnd })] }));

  fireEvent(getNode('Marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

  expect(onDragEnd).toHaveBeenCalledWith(CENTER);
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  fireEvent(getNode('MapView'), 'press', {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('a long press reports its position', () => {
  const onLongPress = jest.fn();
  render(createMap({ onLongPress }));

  fireEvent(getNode('MapView'), 'longPress', { nativeEvent: { coordinate: COORDINATE } });

  expect(onLongPress).toHaveBeenCalledWith(CENTER);
});
