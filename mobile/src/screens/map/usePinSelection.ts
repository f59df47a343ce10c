import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { getSpotCamera } from '@/domain/map/centering';
import {
  createPinIndex,
  findSeparationZoom,
  type Pin,
  type PinKind,
} from '@/domain/map/clustering';
import { getRevealCamera, type PinSelection } from '@/domain/map/selection';
import { useMapCoverage } from '@/hooks/map/useMapCoverage';
import type { MapView } from '@/hooks/map/useMapView';
import type { TabRoutes } from '@/navigation/routes';

import { type MapPins, NO_PINS } from './useMapPins';

export interface Selection extends PinSelection {
  /** The heading of the list, when the pins are not at one position. */
  title?: string;
  /** Set for a pin that was not picked on the map and may be far away. */
  shouldZoomIn?: boolean;
}

export type PinVisibility = Record<PinKind, boolean>;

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

/**
 * Holds the selection and the filters, follows the route's parameters, and keeps a selected pin
 * clear of its card.
 */
export function usePinSelection(view: MapView, pins: MapPins, params: TabRoutes['Map']) {
  const [storedSelection, setStoredSelection] = useState<Selection | null>(null);
  const [visibility, setVisibility] = useState<PinVisibility>({ catch: true, waypoint: true });
  const coverage = useMapCoverage().rectangle;
  const catchPins = visibility.catch ? pins.catchPins : NO_PINS;
  const waypoints = visibility.waypoint ? pins.waypoints : NO_PINS;
  const index = useMemo(() => createPinIndex(catchPins, waypoints), [catchPins, waypoints]);

  /** Also clears the filter that hides the selected pins, such as a waypoint that was just saved. */
  function setSelection(newSelection: Selection | null) {
    setStoredSelection(newSelection);
    if (!newSelection) return;
    setVisibility({
      catch: visibility.catch || newSelection.catchIds.length > 0,
      waypoint: visibility.waypoint || newSelection.waypointIds.length > 0,
    });
  }

  const [appliedParams, setAppliedParams] = useState<TabRoutes['Map']>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.catchId) setSelection(selectOnePin('catch', params.catchId));
    if (params?.waypointId) setSelection(selectOnePin('waypoint', params.waypointId));
    if (params?.camera) setSelection(null);
  }

  const selection =
    storedSelection && hasExistingPin(storedSelection, pins) ? storedSelection : null;
  const selectedPin = findSelectedPin(selection, pins);
  const revealPin = useEffectEvent(() => {
    if (!selectedPin || !view.viewport) return;
    const { pin } = selectedPin;
    const { zoom } = getSpotCamera(pin, coverage);
    const minZoom = selection?.shouldZoomIn ? findSeparationZoom(index, pin, zoom) : 0;
    const camera = getRevealCamera(view.viewport, pin, minZoom);
    if (camera) view.moveCamera(camera);
  });
  const isMeasured = view.viewport !== null;
  useEffect(() => revealPin(), [selection, selectedPin?.pin.lat, selectedPin?.pin.lon, isMeasured]);

  return {
    selection,
    selectedPin,
    setSelection,
    visibility,
    setVisibility,
    visiblePins: { index, catchPins, waypoints },
  };
}
