import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UnitPreset } from '@/domain/units/presets';

import type { Account } from './types';

function getKeyPrefix(userId: string): string {
  return `creel.${userId}.`;
}

/** One JSON value per account, and one for the guest. `name` carries the version of its format. */
export function defineAccountValue<Value>(name: string) {
  const getKey = (userId: string) => `${getKeyPrefix(userId)}${name}`;
  return {
    async read(userId: string): Promise<Value | null> {
      return JSON.parse((await AsyncStorage.getItem(getKey(userId))) ?? 'null');
    },
    write: (userId: string, value: Value) =>
      AsyncStorage.setItem(getKey(userId), JSON.stringify(value)),
    remove: (userId: string) => AsyncStorage.removeItem(getKey(userId)),
  };
}

export const cachedAccount = defineAccountValue<Account>('account.v1');

/** A choice of units that the server has not acknowledged. */
export const unsentUnits = defineAccountValue<UnitPreset>('unsentUnits.v1');

/** The owner whose records a sign-in claimed; set until they have all moved. */
export const transferSourceId = defineAccountValue<string | null>('transferSourceId.v1');

/** Removes the account's values, those of other features included. */
export async function clearAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(getKeyPrefix(userId)))
      .map((key) => AsyncStorage.removeItem(key)),
  );
}
