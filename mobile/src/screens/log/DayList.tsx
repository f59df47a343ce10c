import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { CatchRow } from '@/components/catch/CatchRow';
import { Icon, type IconName } from '@/components/Icon';
import { SectionTitle } from '@/components/layout/Card';
import { ListCell } from '@/components/layout/ListCell';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import type { ListedCatch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatRankedSize } from '@/domain/catch/catchSize';
import { formatCatchClock, formatCatchDay } from '@/domain/catch/catchTime';
import { buildLogItems, formatCatchCount, listSpots, type LogItem } from '@/domain/catch/logDays';
import { formatSpot, type SpotFinder } from '@/domain/geo/spots';
import { findLargest } from '@/domain/statistics/personalBests';
import { usePersonalBests } from '@/hooks/log/useCatches';
import { useSpotFinder } from '@/hooks/log/useSpotFinder';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';

function SummaryItem({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" color="text" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

function DayHeader({ catches, findSpot }: { catches: ListedCatch[]; findSpot: SpotFinder }) {
  const now = useNow();
  const units = useUnits();
  const [mainSpot, ...otherSpots] = listSpots(catches, findSpot);
  const largest = catches.length > 1 ? findLargest(catches) : null;
  const otherSpotsText = otherSpots.length > 0 ? ` +${otherSpots.length}` : '';
  return (
    <View className="gap-0.5 px-1 pb-2 pt-2.5">
      <SectionTitle
        title={formatCatchDay(catches[0], now)}
        detail={formatCatchCount(catches.length)}
      >
        {mainSpot && (
          <SummaryItem
            icon={mainSpot.kind === 'waypoint' ? 'flag' : 'location'}
            color={mainSpot.kind === 'waypoint' ? 'waypoint' : 'textMuted'}
            text={`${formatSpot(mainSpot)}${otherSpotsText}`}
          />
        )}
      </SectionTitle>
      {largest && (
        <SummaryItem
          icon="ribbon"
          color="cautionText"
          text={`Best: ${formatRankedSize(largest, units)} ${getCatchName(largest)}`}
        />
      )}
    </View>
  );
}

interface DayListProps extends Pick<
  FlashListProps<LogItem>,
  'ListHeaderComponent' | 'refreshControl' | 'onEndReached'
> {
  /** Newest first. */
  catches: ListedCatch[];
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  paddingBottom: number;
}

/** Catches under one summary for each day. */
export function DayList({ catches, scrollResetKey, paddingBottom, ...listProps }: DayListProps) {
  const navigation = useNavigation();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const { findSpot } = useSpotFinder();
  const { data: personalBests = [] } = usePersonalBests();
  const items = useMemo(() => buildLogItems(catches), [catches]);
  const listRef = useRef<FlashListRef<LogItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderItem({ item }: { item: LogItem }) {
    if (item.type === 'day') return <DayHeader catches={item.catches} findSpot={findSpot} />;
    const { record, dayCatches } = item;
    const clock = formatCatchClock(record, uses24HourClock);
    // With one spot, the day's header already names it.
    const spot = listSpots(dayCatches, findSpot).length > 1 ? findSpot(record) : null;
    return (
      <View className="pb-2">
        <CatchRow
          record={record}
          caption={spot ? `${clock} · ${formatSpot(spot)}` : clock}
          isPersonalBest={personalBests.some(({ id }) => id === record.id)}
          onPress={() => navigation.navigate('CatchDetail', { catchId: record.id })}
        />
      </View>
    );
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...listProps}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReachedThreshold={1.5}
      // The default would keep a newly added catch above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
    />
  );
}
