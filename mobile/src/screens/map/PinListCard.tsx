import type { ReactNode } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { CatchThumbnail } from '@/components/catch/CatchThumbnail';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { type Coordinates, getDistanceKm } from '@/domain/geo/geo';
import type { PinKind } from '@/domain/map/clustering';
import type { Waypoint } from '@/domain/map/waypoint';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useUnits } from '@/hooks/useUnits';

import { MapCard, WaypointDisc } from './MapCard';
import { appendOffset } from './positionText';

/** The share of the window's height that the list may take. */
const MAX_HEIGHT_FRACTION = 0.24;

interface PinRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
  onPress: () => void;
}

function PinRow({ picture, title, detail, onPress }: PinRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-1 active:opacity-70"
    >
      {picture}
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="iconMuted" />
    </Pressable>
  );
}

interface PinListCardProps {
  title: string;
  catches: Catch[];
  waypoints: Waypoint[];
  position: Coordinates | null;
  onSelect: (kind: PinKind, id: string) => void;
  onClose: () => void;
}

/** Waypoints, nearest first when the position is known, then catches. */
export function PinListCard({
  title,
  catches,
  waypoints,
  position,
  onSelect,
  onClose,
}: PinListCardProps) {
  const units = useUnits();
  const formatCatchTime = useCatchTimeFormatter();
  const { height } = useWindowDimensions();
  const sortedWaypoints = position
    ? [...waypoints].sort(
        (first, second) => getDistanceKm(position, first) - getDistanceKm(position, second),
      )
    : waypoints;

  function renderRow({ item }: { item: Catch | Waypoint }) {
    return 'name' in item ? (
      <PinRow
        picture={<WaypointDisc />}
        title={item.name}
        detail={appendOffset('Waypoint', position, item, units)}
        onPress={() => onSelect('waypoint', item.id)}
      />
    ) : (
      <PinRow
        picture={<CatchThumbnail record={item} width={48} height={48} />}
        title={getCatchName(item)}
        detail={formatCatchTime(item)}
        onPress={() => onSelect('catch', item.id)}
      />
    );
  }

  return (
    <MapCard title={title} onClose={onClose}>
      <FlatList
        data={[...sortedWaypoints, ...catches]}
        renderItem={renderRow}
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      />
    </MapCard>
  );
}
