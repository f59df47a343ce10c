import { useMemo } from 'react';

import { createCatchClusterMarker, createPinMarker, type PinKind } from '@/components/map/markers';
import type { MapView } from '@/components/map/useMapView';
import type { CatchPin } from '@/domain/catch/catch';
import { createPinIndex, type Pin, type PinCluster } from '@/domain/map/clustering';
import { type PinSelection, selectPinsAt } from '@/domain/map/selection';
import type { Waypoint } from '@/domain/map/waypoint';
import type { MapMarker } from '@/services/map/mapSurface';

import type { SelectedPin } from './usePinSelection';

interface PinMarkerOptions {
  view: MapView;
  catchPins: CatchPin[];
  waypoints: Waypoint[];
  selectedPin: SelectedPin | undefined;
  onSelect: (selection: PinSelection) => void;
}

const PLURAL_NAMES = { catch: 'catches', waypoint: 'waypoints' };

function getPinLabel(pin: Pin | Waypoint): string {
  return 'name' in pin ? `Waypoint ${pin.name}` : 'Catch';
}

function useClusters(pins: Pin[], { area }: MapView): PinCluster<Pin>[] {
  const index = useMemo(() => createPinIndex(pins), [pins]);
  return useMemo(() => (area ? index.getClusters(area) : []), [index, area]);
}

export function usePinMarkers({
  view,
  catchPins,
  waypoints,
  selectedPin,
  onSelect,
}: PinMarkerOptions): MapMarker[] {
  const catchClusters = useClusters(catchPins, view);
  const waypointClusters = useClusters(waypoints, view);

  function openCluster(cluster: PinCluster<Pin>) {
    const zoom = cluster.getExpansionZoom();
    if (zoom === null) onSelect(selectPinsAt(cluster, cluster.getPins(), catchPins, waypoints));
    else view.moveCamera({ center: { lat: cluster.lat, lon: cluster.lon }, zoom });
  }

  function createMarkers(kind: PinKind, clusters: PinCluster<Pin>[]): MapMarker[] {
    return clusters
      .filter((cluster) => cluster.key !== selectedPin?.pin.id)
      .map((cluster) => {
        const { key, count } = cluster;
        const label =
          count === 1 ? getPinLabel(cluster.getPins()[0]) : `${count} ${PLURAL_NAMES[kind]}`;
        const identity = { key, label, coordinates: cluster, onPress: () => openCluster(cluster) };
        // A waypoint cluster keeps the pin's shape, so it stands above a catch cluster at the same spot.
        return kind === 'catch' && count > 1
          ? createCatchClusterMarker(identity, count)
          : createPinMarker(kind, identity, { count });
      });
  }

  const markers = [
    ...createMarkers('catch', catchClusters),
    ...createMarkers('waypoint', waypointClusters),
  ];
  if (selectedPin) {
    const { kind, pin } = selectedPin;
    const onPress = () => onSelect(selectPinsAt(pin, [pin], catchPins, waypoints));
    markers.push(
      createPinMarker(
        kind,
        { key: pin.id, coordinates: pin, label: getPinLabel(pin), onPress },
        { isSelected: true },
      ),
    );
  }
  return markers;
}
