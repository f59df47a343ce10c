import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import type { PinCluster, PinKind } from '@/domain/map/clustering';
import { useColors } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapSurface';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** `countColor` has enough contrast for digits in `onPrimary`. */
export const PIN_STYLES = {
  catch: { icon: 'fish', color: 'primary', countColor: 'primaryStrong' },
  waypoint: { icon: 'flag', color: 'waypoint', countColor: 'cautionText' },
} as const;

const RIM_WIDTH = 3;
/** Room around a pin's disc for its shadow and tip; it also makes the target 44 points wide. */
const PIN_MARGIN = 4;
const TIP_HEIGHT = 8;
const CLUSTER_HALO_WIDTH = 7;
const BADGE_RADIUS = 12;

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

type ClusterCounts = Pick<PinCluster, 'catchCount' | 'waypointCount'>;

interface ClusterGlyphProps extends ClusterCounts {
  radius: number;
  /** The kind of the selected pin, if it is in the cluster. */
  selectedKind: PinKind | undefined;
}

/** The count of catches, with a flag at the rim if the cluster also holds waypoints. */
function ClusterGlyph({ catchCount, waypointCount, radius, selectedKind }: ClusterGlyphProps) {
  const colors = useColors();
  const center = radius + CLUSTER_HALO_WIDTH;
  const { countColor, icon } = PIN_STYLES.catch;
  const badgeCenter = { cx: 2 * center - BADGE_RADIUS, cy: BADGE_RADIUS };
  return (
    <>
      <Svg width={center * 2} height={center * 2}>
        <Circle
          cx={center}
          cy={center}
          r={center}
          fill={colors[PIN_STYLES[selectedKind ?? 'catch'].color]}
          opacity={selectedKind ? 0.75 : 0.2}
        />
        <Circle cx={center} cy={center} r={radius} fill={colors.markerRim} />
        <Circle cx={center} cy={center} r={radius - RIM_WIDTH} fill={colors[countColor]} />
        {waypointCount > 0 && (
          <>
            <Circle {...badgeCenter} r={BADGE_RADIUS} fill={colors.markerRim} />
            <Circle {...badgeCenter} r={BADGE_RADIUS - 2} fill={colors.waypoint} />
          </>
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {catchCount > 1 ? (
          <CountText count={catchCount} />
        ) : (
          <Icon name={icon} size={20} color="onPrimary" />
        )}
      </View>
      {waypointCount > 0 && (
        <View
          className="absolute right-0 top-0 items-center justify-center"
          style={{ width: 2 * BADGE_RADIUS, height: 2 * BADGE_RADIUS }}
        >
          <Icon name={PIN_STYLES.waypoint.icon} size={12} color="onPrimary" />
        </View>
      )}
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

/** For two or more pins, of which at least one is a catch. */
export function createClusterMarker(
  identity: MarkerIdentity,
  { catchCount, waypointCount }: ClusterCounts,
  selectedKind: PinKind | undefined,
): MapMarker {
  const radius = catchCount < 10 ? 22 : 24;
  const side = 2 * (radius + CLUSTER_HALO_WIDTH);
  return {
    ...identity,
    key: `cluster:${identity.key}:${selectedKind}`,
    anchor: 'center',
    width: side,
    height: side,
    content: (
      <ClusterGlyph
        catchCount={catchCount}
        waypointCount={waypointCount}
        radius={radius}
        selectedKind={selectedKind}
      />
    ),
  };
}
