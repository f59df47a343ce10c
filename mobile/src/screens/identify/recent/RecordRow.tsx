import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { TintName } from '@/constants/colors';
import { formatConfidence, isLowConfidence } from '@/domain/identification/confidence';
import { resolveMatches } from '@/domain/identification/matches';
import { formatDate, formatTime, toLocalTime } from '@/domain/time/dateTime';
import { useNow } from '@/hooks/useNow';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/hooks/useServices';
import { getCropPath, type IdentificationRecord } from '@/services/identification/history';

interface RecordSummary {
  title: string;
  status: string;
  tint: TintName;
}

function summarizeRecord({ result }: IdentificationRecord): RecordSummary {
  if (!result) return { title: 'No result yet', status: 'Get its result', tint: 'primary' };
  const [bestMatch] = resolveMatches(result.matches);
  if (!bestMatch) return { title: 'Unknown fish', status: 'No match', tint: 'neutral' };
  const title = bestMatch.species.commonName;
  const confidence = formatConfidence(bestMatch.confidence);
  return isLowConfidence(bestMatch.confidence)
    ? { title, status: `${confidence} · unsure`, tint: 'caution' }
    : { title, status: `${confidence} match`, tint: 'success' };
}

interface RecordRowProps {
  record: IdentificationRecord;
  onOpen: () => void;
  onRemove: () => void;
}

export function RecordRow({ record, onOpen, onRemove }: RecordRowProps) {
  const { files, locale } = useServices();
  const thumbnailWidth = useIsNarrowScreen() ? 64 : 92;
  const localTime = toLocalTime(record.createdAt);
  const date = formatDate(localTime, toLocalTime(useNow()).year);
  const time = `${date}, ${formatTime(localTime, locale.uses24HourClock())}`;
  const { title, status, tint } = summarizeRecord(record);
  return (
    <Card className="flex-row items-center p-2">
      <Pressable
        role="button"
        aria-label={`${title}, ${status}, ${time}`}
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Image
          source={files.getUri(getCropPath(record))}
          recyclingKey={record.id}
          style={{ width: thumbnailWidth, height: 72, borderRadius: 12 }}
        />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">{time}</Text>
          <Pill label={status} tint={tint} size="small" />
        </View>
      </Pressable>
      <IconButton
        icon="trash-outline"
        label={`Remove the photo of ${time}`}
        variant="plain"
        onPress={onRemove}
      />
    </Card>
  );
}
