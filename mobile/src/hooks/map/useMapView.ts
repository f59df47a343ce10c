import { useCallback, useReducer } from 'react';

import {
  getRenderArea,
  type MapCamera,
  type RenderArea,
  type Size,
  type Viewport,
} from '@/domain/map/viewport';

import { type MapDetail, useMapDetail } from './useMapDetail';

interface MapViewState {
  requestedCamera: MapCamera;
  camera: MapCamera;
  /** While true, `camera` is not what the map shows. */
  isMoving: boolean;
  /** These three are null until the map has been laid out. */
  size: Size | null;
  viewport: Viewport | null;
  area: RenderArea | null;
}

export interface MapView extends MapViewState {
  detail: MapDetail;
  reportMoveStart: () => void;
  moveCamera: (camera: MapCamera) => void;
  reportCamera: (camera: MapCamera) => void;
  reportSize: (size: Size) => void;
}

type Change = Partial<Pick<MapViewState, 'requestedCamera' | 'camera' | 'isMoving' | 'size'>>;

function applyChange(state: MapViewState, change: Change): MapViewState {
  const next = { ...state, ...change };
  if (!next.size || (next.camera === state.camera && next.size === state.size)) return next;
  const viewport = { ...next.camera, ...next.size };
  return { ...next, viewport, area: getRenderArea(viewport, state.area ?? undefined) };
}

/** The camera and size of one `MapCanvas`. Its owner holds them, to cluster and to move the map. */
export function useMapView(initialCamera: MapCamera): MapView {
  const [state, dispatch] = useReducer(applyChange, {
    requestedCamera: initialCamera,
    camera: initialCamera,
    isMoving: false,
    size: null,
    viewport: null,
    area: null,
  });
  const detail = useMapDetail(state.area, state.camera.center);
  const moveCamera = useCallback(
    (camera: MapCamera) => dispatch({ camera, requestedCamera: { ...camera } }),
    [],
  );
  return {
    ...state,
    detail,
    moveCamera,
    reportMoveStart: () => dispatch({ isMoving: true }),
    reportCamera: (camera) => dispatch({ camera, isMoving: false }),
    reportSize: (size) => dispatch({ size }),
  };
}
