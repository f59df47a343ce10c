/** The contract of a map adapter. It only draws and reports gestures; shared code decides what. */
import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@/domain/geo/geo';
import type { Vertex } from '@/domain/map/tileArchive';
import type { MapCamera, Size } from '@/domain/map/viewport';

/** A polygon when it has a fill, else a line. A shape whose look changes needs a new key. */
export interface MapShape {
  key: string;
  path: Vertex[];
  fillColor?: string;
  strokeColor: string;
  strokeWidth: number;
  dashPattern?: number[];
}

/** Android draws `content` into a bitmap once, so a marker whose look changes needs a new key. */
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
  /** Bottom first. A shape that is added is drawn over all that are already shown. */
  shapes: MapShape[];
  markers: MapMarker[];
  userPosition: Coordinates | null;
  isInteractive: boolean;
  /** False while another screen covers the map or the app is in the background. */
  isActive: boolean;
  /** The height that other views cover at both the top and the bottom edge. */
  verticalInset: number;
  /** Called when a gesture or an animation ends. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
}

export type MapSurface = ComponentType<MapSurfaceProps>;
