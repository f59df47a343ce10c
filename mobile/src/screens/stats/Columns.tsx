import { View } from 'react-native';

import { Text } from '@/components/Text';
import { findLeadingIndex } from '@/domain/statistics/statistics';
import { useColors } from '@/hooks/useTheme';

const MAX_COLUMN_HEIGHT = 52;
const MIN_COLUMN_HEIGHT = 3;
/** With more columns than this, only the leading one has room for its count. */
const MAX_LABELLED_COLUMN_COUNT = 8;

interface ColumnsProps {
  counts: number[];
  /** Names the columns in the text alternative. */
  names: string[];
}

export function Columns({ counts, names }: ColumnsProps) {
  const colors = useColors();
  const maxCount = counts[findLeadingIndex(counts)];
  const description = counts
    .flatMap((count, index) => (count > 0 ? [`${names[index]}: ${count}`] : []))
    .join(', ');
  const labelsAll = counts.length <= MAX_LABELLED_COLUMN_COUNT;
  return (
    <View accessible role="img" aria-label={description} className="flex-row items-end">
      {counts.map((count, index) => {
        const isLeading = count === maxCount;
        const fill = isLeading ? colors.primary : count > 0 ? colors.chartBar : colors.border;
        const height = Math.max(MIN_COLUMN_HEIGHT, (MAX_COLUMN_HEIGHT * count) / maxCount);
        return (
          <View key={index} className="flex-1 items-center gap-0.5">
            {(labelsAll || index === findLeadingIndex(counts)) && (
              <Text
                variant={isLeading ? 'label' : 'caption'}
                maxFontSizeMultiplier={1.1}
                className="w-10 text-center"
              >
                {count}
              </Text>
            )}
            <View className="w-3/4 max-w-5 rounded" style={{ height, backgroundColor: fill }} />
          </View>
        );
      })}
    </View>
  );
}
