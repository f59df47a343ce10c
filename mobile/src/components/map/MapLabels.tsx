import { useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';

import { shadows } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/geo';
import type { Graticule } from '@/domain/map/graticule';
import {
  type Box,
  createPinBox,
  type DirectionLabel,
  type Insets,
  placeDirectionLabels,
  placeGridLabels,
  placeTownLabels,
} from '@/domain/map/labels';
import type { Viewport } from '@/domain/map/viewport';
import { formatDistance } from '@/domain/units/units';
import type { MapDetail } from '@/hooks/map/useMapDetail';
import { usePlaces } from '@/hooks/usePlaces';
import { useColors } from '@/hooks/useTheme';
import { useUnits } from '@/hooks/useUnits';

import { Icon } from '../Icon';
import { Text } from '../Text';

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function DirectionChip({ label }: { label: DirectionLabel }) {
  const distance = formatDistance(label.distanceKm, useUnits());
  return (
    <View className="items-center justify-center" style={getBoxStyle(label)}>
      <View
        accessible
        role="img"
        aria-label={`${label.text}, ${distance} ${label.compassPoint}`}
        className="flex-row items-center gap-1 rounded-full border border-border bg-surface py-1 pl-1.5 pr-2.5"
        style={shadows.card}
      >
        <View style={{ transform: [{ rotate: `${label.bearingDegrees}deg` }] }}>
          <Icon name="arrow-up" size={14} color="primary" />
        </View>
        <Text variant="label" numberOfLines={1} allowFontScaling={false}>
          {label.text}
        </Text>
        <Text variant="caption" numberOfLines={1} allowFontScaling={false}>
          {distance}
        </Text>
      </View>
    </View>
  );
}

interface MapLabelsProps {
  viewport: Viewport;
  detail: MapDetail;
  graticule: Graticule | null;
  pinPositions: Coordinates[];
  insets: Insets;
}

/** Views over the map rather than markers in it, since a marker takes the taps that hit it. */
export function MapLabels({ viewport, detail, graticule, pinPositions, insets }: MapLabelsProps) {
  const colors = useColors();
  const { data: places } = usePlaces();
  const { rectangles } = detail;

  const { towns, directions, gridLabels } = useMemo(() => {
    const pinBoxes = pinPositions.map((position) => createPinBox(viewport, position));
    const towns = places ? placeTownLabels(places, viewport, insets, pinBoxes, rectangles) : [];
    if (!graticule) return { towns, directions: [], gridLabels: [] };
    const directions = places
      ? placeDirectionLabels(places, viewport, insets, towns, pinBoxes)
      : [];
    const obstacles = [...pinBoxes, ...towns, ...directions];
    return {
      towns,
      directions,
      gridLabels: placeGridLabels(graticule, viewport, insets, obstacles),
    };
  }, [places, viewport, rectangles, graticule, pinPositions, insets]);

  const textProps = { numberOfLines: 1, allowFontScaling: false, className: 'text-center' };
  return (
    <View testID="mapLabels" className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      {gridLabels.map((label) => (
        <View aria-hidden key={label.text} style={getBoxStyle(label)}>
          <Text {...textProps} variant="caption" color="mapText">
            {label.text}
          </Text>
        </View>
      ))}
      {towns.map((label) => (
        <View key={`${label.x},${label.y}`} style={getBoxStyle(label)}>
          <Text
            {...textProps}
            variant="label"
            color="mapText"
            style={{ textShadowColor: colors.mapLand, textShadowRadius: 3 }}
          >
            {label.text}
          </Text>
        </View>
      ))}
      {directions.map((label) => (
        <DirectionChip key={`${label.x},${label.y}`} label={label} />
      ))}
    </View>
  );
}
