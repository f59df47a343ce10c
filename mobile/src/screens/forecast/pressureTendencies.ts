import type { IconName } from '@/components/Icon';
import type { TintName } from '@/constants/colors';
import { getPressureTendency, type PressureTendency } from '@/domain/forecast/biteScore';

interface TendencyDescription {
  name: string;
  arrow: IconName;
  /** Green is best for the bite and amber is worst. */
  tint: TintName;
}

const DESCRIPTIONS: Record<PressureTendency, TendencyDescription> = {
  fallingFast: { name: 'Falling fast', arrow: 'arrow-down', tint: 'caution' },
  fallingSlowly: { name: 'Falling slowly', arrow: 'arrow-down', tint: 'success' },
  steady: { name: 'Steady', arrow: 'arrow-forward', tint: 'neutral' },
  risingSlowly: { name: 'Rising slowly', arrow: 'arrow-up', tint: 'caution' },
  risingFast: { name: 'Rising fast', arrow: 'arrow-up', tint: 'caution' },
};

export function describeTendency(changeMb: number | null): TendencyDescription | undefined {
  return changeMb === null ? undefined : DESCRIPTIONS[getPressureTendency(changeMb)];
}
