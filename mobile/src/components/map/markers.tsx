import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import type { Place } from '@/domain/geo/places';
import { getLabelWidth, LABEL_HEIGHT } from '@/domain/map/labels';
import { useColors } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapSurface';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** `countColor` has enough contrast for digits in `onPrimary`. */
export const PIN_STYLES = {
  catch: { icon: 'fish', color: 'primary', countColor: 'primaryStrong' },
  waypoint: { icon: 'flag', color: 'waypoint', countColor: 'cautionText' },
} as const;

export type PinKind = keyof typeof PIN_STYLES;

const RIM_WIDTH = 3;
/** Room around a pin's disc for its shadow and tip; it also makes the target 44 points wide. */
const PIN_MARGIN = 4;
const TIP_HEIGHT = 8;
const CLUSTER_HALO_WIDTH = 7;

function CountText({ count }: { count: number }) {
  return (
    <Text variant={count < 100 ? 'heading' : 'rowTitle'} color="onPrimary" allowFontScaling={false}>
      {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
    </Text>
  );
}

/** Shadows are drawn in SVG, because Android omits view shadows from a marker's bitmap. */
function PinGlyph({ kind, radius, count }: { kind: PinKind; radius: number; count: number }) {
  const colors = useColors();
  const center = radius + PIN_MARGIN;
  const height = center + radius + TIP_HEIGHT;
  const shadow = { fill: colors.scrim, opacity: 0.14 };
  return (
    <>
      <Svg width={center * 2} height={height}>
        <Circle cx={center} cy={center + 1.5} r={radius + 1} {...shadow} />
        <Ellipse cx={center} cy={height - 2} rx={6} ry={2} {...shadow} />
        <Path d={`M${center - 8} ${height - 11}h16l-8 10z`} fill={colors.markerRim} />
        <Circle cx={center} cy={center} r={radius} fill={colors.markerRim} />
        <Circle
          cx={center}
          cy={center}
          r={radius - RIM_WIDTH}
          fill={colors[count > 1 ? PIN_STYLES[kind].countColor : PIN_STYLES[kind].color]}
        />
      </Svg>
      <View
        className="absolute items-center justify-center"
        style={{ width: center * 2, height: center * 2 }}
      >
        {count > 1 ? (
          <CountText count={count} />
        ) : (
          <Icon name={PIN_STYLES[kind].icon} size={radius} color="onPrimary" />
        )}
      </View>
    </>
  );
}

function ClusterGlyph({ count, radius }: { count: number; radius: number }) {
  const colors = useColors();
  const center = radius + CLUSTER_HALO_WIDTH;
  const { color, countColor } = PIN_STYLES.catch;
  return (
    <>
      <Svg width={center * 2} height={center * 2}>
        <Circle cx={center} cy={center} r={center} fill={colors[color]} opacity={0.2} />
        <Circle cx={center} cy={center} r={radius} fill={colors.markerRim} />
        <Circle cx={center} cy={center} r={radius - RIM_WIDTH} fill={colors[countColor]} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <CountText count={count} />
      </View>
    </>
  );
}

type MarkerIdentity = Pick<MapMarker, 'key' | 'coordinates' | 'label' | 'onPress' | 'onDragEnd'>;

export function createPinMarker(
  kind: PinKind,
  identity: MarkerIdentity,
  { isSelected = false, count = 1 } = {},
): MapMarker {
  const radius = isSelected ? 25 : 18;
  return {
    ...identity,
    key: `${kind}:${identity.key}:${radius}`,
    anchor: 'bottom',
    width: 2 * (radius + PIN_MARGIN),
    height: 2 * radius + PIN_MARGIN + TIP_HEIGHT,
    content: <PinGlyph kind={kind} radius={radius} count={count} />,
  };
}

export function createCatchClusterMarker(identity: MarkerIdentity, count: number): MapMarker {
  const radius = count < 10 ? 22 : 24;
  const side = 2 * (radius + CLUSTER_HALO_WIDTH);
  return {
    ...identity,
    key: `catchCluster:${identity.key}`,
    anchor: 'center',
    width: side,
    height: side,
    content: <ClusterGlyph count={count} radius={radius} />,
  };
}

function PlaceLabel({ name }: { name: string }) {
  const colors = useColors();
  return (
    <Text
      variant="caption"
      font="label"
      color="text"
      className="text-center"
      style={{ textShadowColor: colors.surface, textShadowRadius: 3 }}
      numberOfLines={1}
      allowFontScaling={false}
    >
      {name}
    </Text>
  );
}

export function createLabelMarker(place: Place): MapMarker {
  return {
    key: `place:${place.id}`,
    coordinates: place,
    label: place.name,
    anchor: 'center',
    width: getLabelWidth(place.name),
    height: LABEL_HEIGHT,
    content: <PlaceLabel name={place.name} />,
  };
}
