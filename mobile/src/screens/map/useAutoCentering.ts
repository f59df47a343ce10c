import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera } from '@/domain/map/viewport';
import type { MapView } from '@/hooks/map/useMapView';

/**
 * Applies `startCamera` again when a first fix, a newer pin or the coverage arrives late. Returns a
 * function that ends this, to be called at the first gesture.
 */
export function useAutoCentering(
  view: MapView,
  startCamera: MapCamera,
  isOwnPosition: boolean,
  isSuspended: boolean,
): () => void {
  const isEnabled = useRef(true);
  const centerMap = useEffectEvent(() => {
    if (isEnabled.current && !isSuspended) view.moveCamera(startCamera);
  });
  // The map does not follow later fixes.
  const target = isOwnPosition ? 'position' : JSON.stringify(startCamera.center);
  useEffect(() => centerMap(), [target, startCamera.zoom]);
  return () => {
    isEnabled.current = false;
  };
}
