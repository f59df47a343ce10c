import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UnitPreset } from '@/domain/units/presets';

import type { Account } from './types';

/** A user id is a UUID. */
const ACCOUNT_KEY_PATTERN = /^creel\.[0-9a-f-]{36}\./;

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

/** Set before `DELETE /account`, so that a deletion whose reply is lost can be finished. */
export const isDeletionRequested = defineAccountValue<boolean>('isDeletionRequested.v1');

/** The owner whose records this owner takes over; set until they have all moved. */
export const transferSourceId = defineAccountValue<string | null>('transferSourceId.v1');

/** The names of the owner's values, those of other features included. */
async function listValueNames(ownerId: string): Promise<string[]> {
  const prefix = getKeyPrefix(ownerId);
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function clearAccountStorage(ownerId: string): Promise<void> {
  for (const name of await listValueNames(ownerId)) await defineAccountValue(name).remove(ownerId);
}

/** A value that `targetId` already has takes precedence. */
export async function moveAccountValues(sourceId: string, targetId: string): Promise<void> {
  const targetNames = await listValueNames(targetId);
  for (const name of await listValueNames(sourceId)) {
    const sourceKey = `${getKeyPrefix(sourceId)}${name}`;
    const text = await AsyncStorage.getItem(sourceKey);
    if (text !== null && !targetNames.includes(name)) {
      await AsyncStorage.setItem(`${getKeyPrefix(targetId)}${name}`, text);
    }
    await AsyncStorage.removeItem(sourceKey);
  }
}

export async function hasValuesOfAnyAccount(): Promise<boolean> {
  return (await AsyncStorage.getAllKeys()).some((key) => ACCOUNT_KEY_PATTERN.test(key));
}
