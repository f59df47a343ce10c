import { useMemo } from 'react';

import { createClusterMarker, createPinMarker } from '@/components/map/markers';
import { countPins, type Pin, type PinCluster, type PinIndex } from '@/domain/map/clustering';
import { type PinSelection, selectPinsAt } from '@/domain/map/selection';
import type { Waypoint } from '@/domain/map/waypoint';
import type { MapView } from '@/hooks/map/useMapView';
import type { MapMarker } from '@/services/map/mapSurface';

import type { SelectedPin } from './usePinSelection';

interface VisiblePins {
  index: PinIndex;
  catchPins: Pin[];
  waypoints: Pin[];
}

function getPinLabel(pin: Pin | Waypoint): string {
  return 'name' in pin ? `Waypoint ${pin.name}` : 'Catch';
}

/** As in "2 catches and 1 waypoint". */
function getClusterLabel(cluster: PinCluster): string {
  const { catchCount, waypointCount } = cluster;
  if (countPins(cluster) === 1) return getPinLabel(cluster.getPins()[0]);
  const parts = [
    catchCount > 0 && `${catchCount} ${catchCount === 1 ? 'catch' : 'catches'}`,
    waypointCount > 0 && `${waypointCount} ${waypointCount === 1 ? 'waypoint' : 'waypoints'}`,
  ];
  return parts.filter(Boolean).join(' and ');
}

export function usePinMarkers(
  { area, moveCamera }: MapView,
  { index, catchPins, waypoints }: VisiblePins,
  selectedPin: SelectedPin | undefined,
  onSelect: (selection: PinSelection) => void,
): MapMarker[] {
  const clusters = useMemo(() => (area ? index.getClusters(area) : []), [index, area]);
  const pin = selectedPin?.pin;
  const selectedCluster = useMemo(
    () => (area && pin ? index.findCluster(pin, area.zoomLevel) : undefined),
    [index, area, pin],
  );

  function openCluster(cluster: PinCluster) {
    const zoom = cluster.getExpansionZoom();
    if (zoom === null) onSelect(selectPinsAt(cluster, cluster.getPins(), catchPins, waypoints));
    else moveCamera({ center: { lat: cluster.lat, lon: cluster.lon }, zoom });
  }

  // A selected pin that is part of a cluster highlights it, since its own marker would cover it.
  return clusters.map((cluster) => {
    const { key, catchCount } = cluster;
    const count = countPins(cluster);
    const isSelected = key === selectedCluster?.key;
    const label = getClusterLabel(cluster);
    const identity = { key, label, coordinates: cluster, onPress: () => openCluster(cluster) };
    if (count > 1 && catchCount > 0) {
      return createClusterMarker(identity, cluster, isSelected ? selectedPin?.kind : undefined);
    }
    return createPinMarker(catchCount > 0 ? 'catch' : 'waypoint', identity, { count, isSelected });
  });
}
