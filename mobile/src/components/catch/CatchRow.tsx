import { View } from 'react-native';

import type { ListedCatch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatSizes } from '@/domain/catch/catchSize';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useUnits } from '@/hooks/useUnits';

import { Card } from '../layout/Card';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { CatchThumbnail } from './CatchThumbnail';
import { DISPOSITION_OPTIONS } from './DispositionPicker';

/** Leaves room for a long word beside the size, such as "Largemouth". */
const COMPACT_THUMBNAIL_WIDTH = 56;

interface CatchRowProps {
  record: ListedCatch;
  /** The line under the name; the date and time when omitted. */
  caption?: string;
  isPersonalBest?: boolean;
  onPress: () => void;
}

export function CatchRow({ record, caption, isPersonalBest = false, onPress }: CatchRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const name = getCatchName(record);
  const time = useCatchTimeFormatter()(record);
  const sizes = formatSizes(record, useUnits()).map(({ value }) => value);
  const { bait } = record;
  const disposition = record.disposition && DISPOSITION_OPTIONS[record.disposition].label;
  const isRejected = record.rejectionCode !== null;
  const label = [
    name,
    time,
    ...sizes,
    bait,
    disposition,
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
            <Text variant="caption" numberOfLines={2}>
              {caption ?? time}
            </Text>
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
        {(bait !== null || disposition !== null || isPersonalBest || isRejected) && (
          <View className="flex-row flex-wrap gap-x-1.5 gap-y-1">
            {bait !== null && <Pill size="small" label={bait} />}
            {disposition !== null && <Pill size="small" tint="secondary" label={disposition} />}
            {isPersonalBest && <Pill size="small" tint="caution" icon="trophy" label="Best" />}
            {isRejected && (
              <Pill size="small" tint="caution" icon="cloud-offline" label="Not synced" />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}
