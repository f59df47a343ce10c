import { Image } from 'expo-image';

import type { Catch, CatchSpecies } from '@/domain/catch/catch';
import { getCatchSpecies } from '@/domain/catch/catchNames';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useColors } from '@/hooks/useTheme';

import { FishTile } from '../fish/FishTile';

interface CatchThumbnailProps {
  record: CatchSpecies & Pick<Catch, 'photoKey'>;
  width?: number;
  height?: number;
}

/** The photo, else the species' illustration, else a neutral fish. Decorative. */
export function CatchThumbnail({ record, width = 84, height = 68 }: CatchThumbnailProps) {
  const colors = useColors();
  const uri = useCatchPhoto(record.photoKey, 'thumbnail');
  if (uri === null)
    return <FishTile species={getCatchSpecies(record)} width={width} height={height} />;
  return (
    <Image
      source={{ uri }}
      recyclingKey={record.photoKey}
      accessibilityLabel=""
      style={{ width, height, borderRadius: 12, backgroundColor: colors.tileEnd }}
    />
  );
}
