import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_UNIT_CHOICE, type UnitChoice, type UnitPreset } from '@/domain/units/presets';

import { getOwnerId } from './sessionStore';

export type ThemeSetting = 'system' | 'light' | 'dark';

export interface Settings {
  theme: ThemeSetting;
  /** By owner id, so that one person's units do not apply to the next. */
  unitChoices: Partial<Record<string, UnitChoice>>;
  hasCompletedOnboarding: boolean;
  /** The guest's data joins no account unasked. Null until `migrateGuestData` has run. */
  isGuestLogSeparate: boolean | null;
}

interface SettingsV1 {
  units: UnitPreset | null;
  hasCompletedOnboarding: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  unitChoices: {},
  hasCompletedOnboarding: false,
  isGuestLogSeparate: null,
};

/** Version 1 had one preset for the phone. It goes to the current owner, so load the session first. */
function migrateFromV1({ units, hasCompletedOnboarding }: SettingsV1): Settings {
  const unitChoices = { [getOwnerId()]: { preset: units, overrides: {} } };
  return { ...DEFAULT_SETTINGS, unitChoices, hasCompletedOnboarding };
}

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'creel.settings',
    version: 2,
    migrate: (storedSettings) => migrateFromV1(storedSettings as SettingsV1),
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getUnitChoice(ownerId: string): UnitChoice {
  return useSettingsStore.getState().unitChoices[ownerId] ?? DEFAULT_UNIT_CHOICE;
}

/** An undefined `choice` removes the owner's entry from storage. */
export function setUnitChoice(ownerId: string, choice: UnitChoice | undefined): void {
  useSettingsStore.setState(({ unitChoices }) => ({
    unitChoices: { ...unitChoices, [ownerId]: choice },
  }));
}
