import type { IconName } from '@/components/Icon';
import type { TintName } from '@/constants/theme';
import { getPressureTendency, type PressureTendency } from '@/domain/forecast/biteScore';

interface TendencyDescription {
  name: string;
  arrow: IconName;
  /** Green is best for the bite and amber is worst. */
  tint: TintName;
}

const DESCRIPTIONS: Record<PressureTendency, TendencyDescription> = {
  fallingFast: { name: 'Falling fast', arrow: 'arrow-down', tint: 'amber' },
  fallingSlowly: { name: 'Falling slowly', arrow: 'arrow-down', tint: 'green' },
  steady: { name: 'Steady', arrow: 'arrow-forward', tint: 'slate' },
  risingSlowly: { name: 'Rising slowly', arrow: 'arrow-up', tint: 'amber' },
  risingFast: { name: 'Rising fast', arrow: 'arrow-up', tint: 'amber' },
};

export function describeTendency(changeMb: number | null): TendencyDescription | undefined {
  return changeMb === null ? undefined : DESCRIPTIONS[getPressureTendency(changeMb)];
}
