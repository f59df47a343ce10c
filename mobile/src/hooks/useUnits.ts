import type { UnitSystem } from '@/domain/units/units';
import { useSettingsStore } from '@/stores/settingsStore';

import { useServices } from './useServices';

export function useUnits(): UnitSystem {
  const { locale } = useServices();
  return useSettingsStore((settings) => settings.units) ?? locale.getDefaultUnits();
}
