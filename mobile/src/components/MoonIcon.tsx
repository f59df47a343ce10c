import Svg, { Circle, Path } from 'react-native-svg';

import { getTypicalIllumination, isWaxing, type MoonPhase } from '@/domain/forecast/moon';
import { useColors } from '@/hooks/useTheme';

const RADIUS = 11;

interface MoonIconProps {
  phase: MoonPhase;
  /** In percent; defaults to the phase's typical value. */
  illumination?: number;
  /** South of the equator the moon waxes from the left. */
  isSouthernHemisphere?: boolean;
  size?: number;
}

/** Decorative: the text beside it names the phase. */
export function MoonIcon({
  phase,
  illumination = getTypicalIllumination(phase),
  isSouthernHemisphere = false,
  size = 28,
}: MoonIconProps) {
  const colors = useColors();
  const isLitOnRight = isWaxing(phase) !== isSouthernHemisphere;
  const terminatorRadius = RADIUS * Math.abs(illumination / 50 - 1);
  const limbSweep = Number(isLitOnRight);
  const terminatorSweep = Number(illumination > 50 === isLitOnRight);
  const limb = `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}`;
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}`;
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24" aria-hidden>
      <Circle r={RADIUS + 1} fill={colors.moonDark} />
      <Path d={`${limb}${terminator}Z`} fill={colors.moonLight} />
    </Svg>
  );
}
