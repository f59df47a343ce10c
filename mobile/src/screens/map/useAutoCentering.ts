import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapView } from '@/components/map/useMapView';
import type { Coordinates } from '@/domain/geo/geo';
import { getStartCamera } from '@/domain/map/centering';

/**
 * Applies the start camera again when a first fix or a newer pin arrives late. It returns a function
 * that ends this, to be called once the angler takes over the map.
 */
export function useAutoCentering(
  view: MapView,
  position: Coordinates | null,
  newestPin: Coordinates | null,
  hasSelection: boolean,
): () => void {
  const isEnabled = useRef(true);
  const centerMap = useEffectEvent(() => {
    if (isEnabled.current && !hasSelection) view.moveCamera(getStartCamera(position, newestPin));
  });
  const target = position ? 'position' : `${newestPin?.lat},${newestPin?.lon}`;
  useEffect(() => centerMap(), [target]);
  return () => {
    isEnabled.current = false;
  };
}
