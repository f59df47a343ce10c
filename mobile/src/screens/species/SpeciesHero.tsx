import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { FishIllustration } from '@/components/fish/FishIllustration';
import type { Species } from '@/domain/species/species';
import { useColors } from '@/hooks/useTheme';

const SIDE_MARGIN = 28;
/** The header does not scroll, so the fish may take only this fraction of the window's height. */
const MAX_HEIGHT_RATIO = 0.195;

/** The large illustration in the header, on a halo that lifts a blue fish off the gradient. */
export function SpeciesHero({ species }: { species: Species }) {
  const colors = useColors();
  const window = useWindowDimensions();
  const width = Math.min(window.width - 2 * SIDE_MARGIN, 2 * MAX_HEIGHT_RATIO * window.height);
  return (
    <View className="pointer-events-none items-center justify-center">
      <View className="absolute">
        <Svg width={width * 1.2} height={width * 1.2} viewBox="-200 -200 400 400" aria-hidden>
          <G fill={colors.onBrand}>
            <Circle r={140} opacity={0.07} />
            <Circle r={98} opacity={0.22} />
            <G fillOpacity={0.2} stroke={colors.onBrand} strokeOpacity={0.45}>
              <Circle cx={-166} cy={-34} r={4} />
              <Circle cx={-158} cy={-54} r={6} />
              <Circle cx={-170} cy={-71} r={3} />
            </G>
          </G>
        </Svg>
      </View>
      <View>
        <FishIllustration species={species} width={width} />
      </View>
    </View>
  );
}
