import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { type Coordinates, getDistanceKm } from '@/domain/geo/geo';
import { getSpotCamera, getStartCamera, MIN_PRECISE_ZOOM, SPOT_ZOOM } from '@/domain/map/centering';
import { SAME_POSITION_KM } from '@/domain/map/clustering';
import { isInViewport } from '@/domain/map/viewport';

import { Text } from '../Text';
import { MapCanvas } from './MapCanvas';
import { createPinMarker, type PinKind } from './markers';
import { ScaleBar } from './ScaleBar';
import { useMapView } from './useMapView';

/** After a tap below MIN_PRECISE_ZOOM the map closes in by this much, for the next tap. */
const ZOOM_STEP = 3;

interface LocationPickerProps {
  value: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
  /** Where the map starts without a value, such as the previous catch; else it shows the world. */
  initialCenter?: Coordinates | null;
  kind?: PinKind;
}

export function LocationPicker({
  value,
  onChange,
  initialCenter = null,
  kind = 'catch',
}: LocationPickerProps) {
  const view = useMapView(getStartCamera(value, initialCenter));
  const { viewport, moveCamera } = view;

  // A value from GPS or from typing can be anywhere; one from a tap is in view or was just centred.
  const revealValue = useEffectEvent(() => {
    if (!value) return;
    const isShown = viewport && isInViewport(viewport, value) && viewport.zoom >= MIN_PRECISE_ZOOM;
    const isCentered = getDistanceKm(view.camera.center, value) < SAME_POSITION_KM;
    if (!isShown && !isCentered) moveCamera(getSpotCamera(value));
  });
  useEffect(() => revealValue(), [value?.lat, value?.lon]);

  function placePin(coordinates: Coordinates) {
    const { zoom } = view.camera;
    if (zoom < MIN_PRECISE_ZOOM)
      moveCamera({ center: coordinates, zoom: Math.min(zoom + ZOOM_STEP, SPOT_ZOOM) });
    onChange(coordinates);
  }

  const markers = value
    ? [
        createPinMarker(kind, {
          key: 'value',
          coordinates: value,
          label: 'Chosen location',
          onDragEnd: placePin,
        }),
      ]
    : [];

  return (
    <View className="gap-1.5">
      <View className="h-[220px] overflow-hidden rounded-control border border-border">
        <MapCanvas view={view} markers={markers} onPress={placePin} />
        <View className="absolute left-3 top-2">{viewport && <ScaleBar camera={viewport} />}</View>
      </View>
      <Text variant="caption">
        {value
          ? 'Tap the map, or hold and drag the pin, to move it.'
          : 'Tap the map to place the pin.'}
      </Text>
    </View>
  );
}
