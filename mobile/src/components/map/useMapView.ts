import { useCallback, useReducer } from 'react';

import {
  getRenderArea,
  type MapCamera,
  type RenderArea,
  type Size,
  type Viewport,
} from '@/domain/map/viewport';

interface MapViewState {
  requestedCamera: MapCamera;
  camera: MapCamera;
  /** These three are null until the map has been laid out. */
  size: Size | null;
  viewport: Viewport | null;
  area: RenderArea | null;
}

export interface MapView extends MapViewState {
  moveCamera: (camera: MapCamera) => void;
  reportCamera: (camera: MapCamera) => void;
  reportSize: (size: Size) => void;
}

type Change = Partial<Pick<MapViewState, 'requestedCamera' | 'camera' | 'size'>>;

function applyChange(state: MapViewState, change: Change): MapViewState {
  const next = { ...state, ...change };
  if (!next.size) return next;
  const viewport = { ...next.camera, ...next.size };
  return { ...next, viewport, area: getRenderArea(viewport, state.area ?? undefined) };
}

/** The camera and size of one `MapCanvas`. Its owner holds them, to cluster and to move the map. */
export function useMapView(initialCamera: MapCamera): MapView {
  const [state, dispatch] = useReducer(applyChange, {
    requestedCamera: initialCamera,
    camera: initialCamera,
    size: null,
    viewport: null,
    area: null,
  });
  const moveCamera = useCallback(
    (camera: MapCamera) => dispatch({ camera, requestedCamera: { ...camera } }),
    [],
  );
  return {
    ...state,
    moveCamera,
    reportCamera: (camera) => dispatch({ camera }),
    reportSize: (size) => dispatch({ size }),
  };
}
