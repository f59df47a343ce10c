import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';
import { DETAIL_SPOT_ZOOM } from '@/domain/map/centering';
import type { PinKind } from '@/domain/map/clustering';
import { isPositionCovered } from '@/domain/map/detail';
import { useMapCoverage } from '@/hooks/map/useMapCoverage';
import { useMapView } from '@/hooks/map/useMapView';

import { MapCanvas } from './MapCanvas';
import { DetailCredit, MissingDetailNote } from './MapNotes';
import { createPinMarker } from './markers';

/** Low enough that an inland spot usually has a town or a river of the bundled map in view. */
const OVERVIEW_ZOOM = 11;
const LABEL_INSETS = { top: 30, right: 6, bottom: 6, left: 6 };

interface MiniMapProps {
  coordinates: Coordinates;
  kind?: PinKind;
}

/** A still map around one pin. It fills its parent and lets touches through to it. */
export function MiniMap({ coordinates: { lat, lon }, kind = 'catch' }: MiniMapProps) {
  const { rectangle } = useMapCoverage();
  const isCovered = isPositionCovered({ lat, lon }, rectangle);
  const camera = useMemo(
    () => ({ center: { lat, lon }, zoom: isCovered ? DETAIL_SPOT_ZOOM : OVERVIEW_ZOOM }),
    [lat, lon, isCovered],
  );
  const view = useMapView(camera);
  const { moveCamera } = view;
  useEffect(() => moveCamera(camera), [camera, moveCamera]);
  const markers = useMemo(
    () => [createPinMarker(kind, { key: 'spot', coordinates: camera.center, label: 'Location' })],
    [kind, camera],
  );
  return (
    <View aria-hidden className="flex-1" style={{ pointerEvents: 'none' }}>
      <MapCanvas view={view} markers={markers} labelInsets={LABEL_INSETS} isInteractive={false} />
      <View className="absolute left-1.5 right-12 top-1.5 flex-row">
        <MissingDetailNote detail={view.detail} />
      </View>
      <View className="absolute bottom-1.5 right-1.5">
        <DetailCredit detail={view.detail} />
      </View>
    </View>
  );
}
