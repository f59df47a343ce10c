import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';

import { MapCanvas } from './MapCanvas';
import { createPinMarker } from './markers';
import { useMapView } from './useMapView';

/** Wide enough that an inland spot usually has a town or a river in view. */
const MINI_MAP_ZOOM = 11;

/** A still map around one catch. It fills its parent and lets touches through to it. */
export function MiniMap({ coordinates: { lat, lon } }: { coordinates: Coordinates }) {
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: MINI_MAP_ZOOM }), [lat, lon]);
  const view = useMapView(camera);
  const { moveCamera } = view;
  useEffect(() => moveCamera(camera), [camera, moveCamera]);
  const markers = useMemo(
    () => [
      createPinMarker('catch', {
        key: 'spot',
        coordinates: camera.center,
        label: 'Catch location',
      }),
    ],
    [camera],
  );
  return (
    <View aria-hidden className="flex-1" style={{ pointerEvents: 'none' }}>
      <MapCanvas view={view} markers={markers} isInteractive={false} />
    </View>
  );
}
