import { useEffect, useEffectEvent, useState } from 'react';

import type { PinKind } from '@/components/map/markers';
import type { MapView } from '@/components/map/useMapView';
import type { Pin } from '@/domain/map/clustering';
import { getRevealCamera, type PinSelection } from '@/domain/map/selection';
import type { TabRoutes } from '@/navigation/routes';

import type { MapPins } from './useMapPins';

export interface Selection extends PinSelection {
  /** The heading of the list, when the pins are not at one position. */
  title?: string;
  /** Set for a pin that was not picked on the map and may be far away. */
  shouldZoomIn?: boolean;
}

export interface SelectedPin {
  kind: PinKind;
  pin: Pin;
}

export function selectOnePin(kind: PinKind, id: string): Selection {
  return {
    catchIds: kind === 'catch' ? [id] : [],
    waypointIds: kind === 'waypoint' ? [id] : [],
    shouldZoomIn: true,
  };
}

/** False once all the selected pins have been deleted, as on another screen or by sync. */
function hasExistingPin(
  { catchIds, waypointIds }: Selection,
  { catchPins, waypoints }: MapPins,
): boolean {
  const ids = new Set([...catchIds, ...waypointIds]);
  const isSelected = ({ id }: Pin) => ids.has(id);
  return waypoints.some(isSelected) || catchPins.some(isSelected);
}

function findSelectedPin(
  selection: Selection | null,
  { catchPins, waypoints }: MapPins,
): SelectedPin | undefined {
  if (!selection) return undefined;
  const [id, ...otherIds] = [...selection.catchIds, ...selection.waypointIds];
  if (otherIds.length > 0) return undefined;
  const kind = selection.catchIds.length > 0 ? 'catch' : 'waypoint';
  const pin = (kind === 'catch' ? catchPins : waypoints).find((candidate) => candidate.id === id);
  return pin && { kind, pin };
}

/** Holds the selection, follows the route's parameters, and keeps a selected pin clear of its card. */
export function usePinSelection(view: MapView, pins: MapPins, params: TabRoutes['Map']) {
  const [storedSelection, setSelection] = useState<Selection | null>(null);
  const [appliedParams, setAppliedParams] = useState<TabRoutes['Map']>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.catchId) setSelection(selectOnePin('catch', params.catchId));
    if (params?.waypointId) setSelection(selectOnePin('waypoint', params.waypointId));
  }

  const selection =
    storedSelection && hasExistingPin(storedSelection, pins) ? storedSelection : null;
  const selectedPin = findSelectedPin(selection, pins);
  const revealPin = useEffectEvent(() => {
    if (!selectedPin || !view.viewport) return;
    const camera = getRevealCamera(
      view.viewport,
      selectedPin.pin,
      selection?.shouldZoomIn ?? false,
    );
    if (camera) view.moveCamera(camera);
  });
  const isMeasured = view.viewport !== null;
  useEffect(() => revealPin(), [selection, selectedPin?.pin.lat, selectedPin?.pin.lon, isMeasured]);

  return { selection, selectedPin, setSelection };
}
