import { useMemo } from 'react';

import { DEFAULT_UNIT_CHOICE, resolveUnits } from '@/domain/units/presets';
import type { Units } from '@/domain/units/units';
import { useOwnerId } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { useServices } from './useServices';

/** The current owner's unit for each quantity. */
export function useUnits(): Units {
  const { locale } = useServices();
  const ownerId = useOwnerId();
  const choice = useSettingsStore(({ unitChoices }) => unitChoices[ownerId] ?? DEFAULT_UNIT_CHOICE);
  return useMemo(() => resolveUnits(choice, locale.getRegionCode()), [choice, locale]);
}
