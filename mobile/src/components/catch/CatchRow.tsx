import { View } from 'react-native';

import type { Catch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatQuantity, formatWeight } from '@/domain/units/units';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useUnits } from '@/hooks/useUnits';

import { Card } from '../layout/Card';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { CatchThumbnail } from './CatchThumbnail';

/** Leaves room for a long word beside the size, such as "Largemouth". */
const COMPACT_THUMBNAIL_WIDTH = 56;

interface CatchRowProps {
  record: Catch;
  isPersonalBest?: boolean;
  onPress: () => void;
}

export function CatchRow({ record, isPersonalBest = false, onPress }: CatchRowProps) {
  const units = useUnits();
  const isNarrowScreen = useIsNarrowScreen();
  const name = getCatchName(record);
  const time = useCatchTimeFormatter()(record);
  const { lengthCm, weightKg, bait } = record;
  const sizes = [
    lengthCm === null ? null : formatQuantity('length', lengthCm, units),
    weightKg === null ? null : formatWeight(weightKg, units),
  ].filter((size) => size !== null);
  const isRejected = record.rejectionCode !== null;
  const label = [
    name,
    time,
    ...sizes,
    bait,
    isPersonalBest && 'personal best',
    isRejected && 'not synced',
  ].filter(Boolean);

  return (
    <Card
      className="flex-row items-center gap-3 p-2 pr-3"
      label={label.join(', ')}
      onPress={onPress}
    >
      <CatchThumbnail
        record={record}
        width={isNarrowScreen ? COMPACT_THUMBNAIL_WIDTH : undefined}
      />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="min-w-[55%] flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">{time}</Text>
          </View>
          {sizes.length > 0 && (
            <View className="items-end">
              <Text variant="heading" color="primary">
                {sizes[0]}
              </Text>
              {sizes.length > 1 && <Text variant="caption">{sizes[1]}</Text>}
            </View>
          )}
        </View>
        {(bait !== null || isPersonalBest) && (
          <View className="flex-row gap-1.5">
            {bait !== null && <Pill size="small" label={bait} />}
            {isPersonalBest && (
              <View>
                <Pill size="small" tint="caution" icon="trophy" label="Best" />
              </View>
            )}
          </View>
        )}
        {isRejected && (
          <View className="flex-row">
            <Pill size="small" tint="caution" icon="cloud-offline" label="Not synced" />
          </View>
        )}
      </View>
    </Card>
  );
}
