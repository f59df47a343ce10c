import { LinearGradient } from 'expo-linear-gradient';

import type { Species } from '@/domain/species/species';
import { useColors } from '@/hooks/useTheme';

import { FishIllustration } from './FishIllustration';

const TILE_PADDING = 4;

interface FishTileProps {
  species: Species | undefined;
  width?: number;
  height?: number;
}

/** A species' illustration on a pale rounded tile, as the thumbnail of a row. */
export function FishTile({ species, width = 72, height = 52 }: FishTileProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.tileStart, colors.tileEnd]}
      style={{ width, height, borderRadius: 12, alignItems: 'center', justifyContent: 'center' }}
    >
      <FishIllustration species={species} width={width - 2 * TILE_PADDING} />
    </LinearGradient>
  );
}
