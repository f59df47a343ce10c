/** The contract of a map adapter. It only draws and reports gestures; shared code decides what. */
import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@/domain/geo/geo';
import type { MapCamera, Size } from '@/domain/map/viewport';

/** The vertex type of react-native-maps, so that long paths reach it without a copy. */
export interface Vertex {
  latitude: number;
  longitude: number;
}

/** The server's detail tiles, which are drawn under all shapes. */
export interface MapTileLayer {
  /** Holds {z}, {x} and {y}. */
  urlTemplate: string;
  /** In the file store. A tile is read from `z/x/y` in it, and written there after a request. */
  cacheDirectory: string;
  /** Makes no requests, and magnifies a stored ancestor in place of a missing tile. */
  isOffline: boolean;
}

/** A polygon when it has a fill, else a line. A shape that changes needs a new key. */
export interface MapShape {
  key: string;
  path: Vertex[];
  fillColor?: string;
  strokeColor: string;
  strokeWidth: number;
  /** In screen points. */
  dashPattern?: number[];
}

/** Android draws `content` into a bitmap once, so a marker whose content changes needs a new key. */
export interface MapMarker extends Size {
  key: string;
  coordinates: Coordinates;
  /** The point that lies on `coordinates`: the middle or the bottom edge of the content. */
  anchor: 'center' | 'bottom';
  content: ReactElement;
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapSurfaceProps {
  size: Size;
  /** The camera that was last reported or requested; a map that mounts starts here. */
  camera: MapCamera;
  /** The map moves here whenever this is a new object. */
  requestedCamera: MapCamera;
  /** Only `isOffline` may change while the map is mounted. */
  tileLayer: MapTileLayer;
  /** Bottom first. A shape that is added is drawn over all that are already shown. */
  shapes: MapShape[];
  markers: MapMarker[];
  userPosition: Coordinates | null;
  isInteractive: boolean;
  /** False while another screen covers the map or the app is in the background. */
  isActive: boolean;
  /** The height that other views cover at both the top and the bottom edge. */
  verticalInset: number;
  /** Called when a gesture or an animation starts. */
  onMoveStart: () => void;
  /** Called when it ends. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
}

export type MapSurface = ComponentType<MapSurfaceProps>;
