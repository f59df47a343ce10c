import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatCoordinates } from '@/domain/geo/geo';
import type { SpotFinder } from '@/domain/geo/spots';
import { getPhotoTime, type PhotoDraft } from '@/domain/import/photoDrafts';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';

import { CheckMark } from '../CheckMark';

interface PhotoRowProps {
  draft: PhotoDraft;
  findSpot: SpotFinder;
  isSelected: boolean;
  onPress: () => void;
}

export function PhotoRow({ draft, findSpot, isSelected, onPress }: PhotoRowProps) {
  const colors = useColors();
  const formatTime = useCatchTimeFormatter();
  const width = useIsNarrowScreen() ? 68 : 100;
  const { id, uri, species, spot } = draft;
  const time = getPhotoTime(draft, useServices().clock.now());
  const name = getCatchName(species);
  const timeText = time && formatTime(time);
  const spotName = spot && findSpot(spot)?.name;
  const spotText = spot && (spotName ? `Near ${spotName}` : formatCoordinates(spot));
  return (
    <Pressable
      role="checkbox"
      aria-label={[name, timeText ?? 'needs a date', spotText ?? 'needs a spot'].join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      className={`mb-2.5 flex-row items-center gap-3 rounded-card border-2 bg-surface p-1.5 pr-3 active:opacity-70 ${isSelected ? 'border-primary' : 'border-surface'}`}
      style={shadows.card}
    >
      <Image
        source={{ uri }}
        recyclingKey={id}
        accessibilityLabel=""
        style={{ width, height: 80, borderRadius: 12, backgroundColor: colors.tileEnd }}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        {timeText !== null && <Text variant="caption">{timeText}</Text>}
        {spotText !== null && <Text variant="caption">{spotText}</Text>}
        <View className="flex-row flex-wrap gap-1">
          {timeText === null && (
            <Pill size="small" tint="caution" icon="calendar" label="No date" />
          )}
          {spotText === null && (
            <Pill size="small" tint="caution" icon="location" label="No spot" />
          )}
        </View>
      </View>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}
