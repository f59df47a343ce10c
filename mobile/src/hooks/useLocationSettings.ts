import {
  applyLocationChoice,
  DEFAULT_LOCATION_SETTINGS,
  type LocationChoice,
  type LocationSettings,
} from '@/domain/forecast/location';

import { type StoredValueDefinition, useStoredValue } from './useStoredValue';

const LOCATION_SETTINGS: StoredValueDefinition<LocationSettings> = {
  name: 'forecastLocation.v1',
  defaultValue: DEFAULT_LOCATION_SETTINGS,
};

/** The forecast's chosen location and recent places. */
export function useLocationSettings() {
  const { value, isLoading, updateValue } = useStoredValue(LOCATION_SETTINGS);
  return {
    ...value,
    isLoading,
    saveChoice: (choice: LocationChoice) =>
      updateValue((settings) => applyLocationChoice(settings, choice)),
  };
}
