import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeMap } from './NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///cache/' } } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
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
const DEFAULT_PROPS = {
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

beforeEach(() => mockAnimateToRegion.mockClear());

test('no hosted base map is shown', () => {
  render(createMap());

  const tileLayers = screen.UNSAFE_queryAllByType('UrlTile').map((node) => node.props);
  expect({ mapType: getNode('MapView').props.mapType, tileLayers }).toEqual(
    Platform.select({
      android: { mapType: 'none', tileLayers: [] },
      ios: {
        tileLayers: [
          {
            shouldReplaceMapContent: true,
            offlineMode: true,
            tileCachePath: 'file:///cache/blank-map-tiles',
            urlTemplate: 'file:///cache/blank-map-tiles/{z}/{x}/{y}',
          },
        ],
      },
    }),
  );
});

test('the initial region spans the width at the requested zoom', () => {
  render(createMap());

  expect(getNode('MapView').props.initialRegion).toMatchObject({
    ...COORDINATE,
    longitudeDelta: 360 / 1024,
  });
});

test('the map stays flat and north-up, which the shared geometry assumes', () => {
  render(createMap());

  expect(getNode('MapView').props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test('a still map neither pans nor zooms', () => {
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

test('a move that is requested early happens once the map is ready', () => {
  render(createMap());
  screen.rerender(createMap({ requestedCamera: { center: { lat: 60, lon: 20 }, zoom: 12 } }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(getNode('MapView'), 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining({ latitude: 60, longitude: 20 }), expect.any(Number)],
  ]);
});

test.each([45, 45 - 360])(
  'a region with longitudeDelta %d is reported as zoom 3',
  (longitudeDelta) => {
    const onCameraChange = jest.fn();
    render(createMap({ onCameraChange }));

    fireEvent(getNode('MapView'), 'regionChangeComplete', {
      ...COORDINATE,
      latitudeDelta: 60,
      longitudeDelta,
    });

    expect(onCameraChange).toHaveBeenCalledWith({ center: CENTER, zoom: 3 });
  },
);

test('the map is covered until it is ready', () => {
  render(createMap());
  expect(screen.getByTestId('mapCover')).toBeOnTheScreen();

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

  expect(getNode('MapView').props.initialRegion.latitude).toBe(
    Platform.select({ android: 60, ios: CENTER.lat }),
  );
});

test('a filled shape is a polygon and an unfilled one a polyline', () => {
  render(
    createMap({
      shapes: [
        { ...SHAPE, key: 'land', fillColor: 'green' },
        { ...SHAPE, dashPattern: [1, 7] },
      ],
    }),
  );

  expect(getNode('Polygon').props).toMatchObject({ coordinates: [COORDINATE], fillColor: 'green' });
  expect(getNode('Polyline').props).toMatchObject({ strokeColor: 'blue', lineDashPattern: [1, 7] });
});

test('new children are appended after those that stay', () => {
  render(createMap({ markers: [createMarker('removed'), createMarker('kept')] }));

  screen.rerender(
    createMap({ shapes: [SHAPE], markers: [createMarker('added'), createMarker('kept')] }),
  );

  const children = getNode('MapView').findAll((node) => ['Marker', 'Polyline'].includes(node.type));
  expect(children.map((node) => node.props.accessibilityLabel ?? node.type)).toEqual([
    'kept',
    'Polyline',
    'added',
  ]);
});

test('the tip of a pin is anchored on both platforms', () => {
  render(createMap({ markers: [createMarker('pin')] }));

  expect(getNode('Marker').props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -24 },
  });
});

test('a dragged pin reports where it was dropped', () => {
  const onDragEnd = jest.fn();
  render(createMap({ markers: [createMarker('pin', { onDragEnd })] }));

  fireEvent(getNode('Marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

  expect(getNode('Marker').props.draggable).toBe(true);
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
