import type { UnitSystem } from '@/domain/units';
import { useServices } from '@/services/ServicesContext';
import { useSettingsStore } from '@/stores/settingsStore';

export function useUnits(): UnitSystem {
  const { locale } = useServices();
  return useSettingsStore((settings) => settings.units) ?? locale.getDefaultUnits();
}
