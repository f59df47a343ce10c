import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UnitSystem } from '@/domain/units/units';

export interface Settings {
  /** Null follows the phone's region. */
  units: UnitSystem | null;
  hasCompletedOnboarding: boolean;
}

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ units: null, hasCompletedOnboarding: false }), {
    name: 'creel.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
