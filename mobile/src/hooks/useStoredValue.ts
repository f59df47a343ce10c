import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { GUEST_OWNER_ID, useOwnerId } from '@/stores/sessionStore';

export interface StoredValueDefinition<Value> {
  /** Ends in the version of the value's shape, as in "forecastCache.v1". */
  name: string;
  /** Also replaces a stored value that cannot be read. */
  defaultValue: Value;
}

function getStorageKey(ownerId: string, name: string): string {
  return `creel.${ownerId}.${name}`;
}

async function loadValue<Value>(ownerId: string, name: string): Promise<Value | null> {
  const json =
    (await AsyncStorage.getItem(getStorageKey(ownerId, name))) ??
    (await AsyncStorage.getItem(getStorageKey(GUEST_OWNER_ID, name)));
  return json === null ? null : JSON.parse(json);
}

/**
 * A JSON value of the account in AsyncStorage, shared by all screens. An account that has none
 * continues with the guest's, so signing in loses nothing. An update shows before it is saved.
 */
export function useStoredValue<Value>({ name, defaultValue }: StoredValueDefinition<Value>) {
  const ownerId = useOwnerId();
  const queryClient = useQueryClient();
  const storageKey = getStorageKey(ownerId, name);
  const queryKey = [storageKey];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => loadValue<Value>(ownerId, name).catch(() => null),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { mutate: saveValue } = useMutation({
    mutationFn: (value: Value) => AsyncStorage.setItem(storageKey, JSON.stringify(value)),
  });

  function updateValue(getNewValue: (value: Value) => Value): void {
    const newValue = getNewValue(queryClient.getQueryData<Value>(queryKey) ?? defaultValue);
    queryClient.setQueryData(queryKey, newValue);
    saveValue(newValue);
  }

  return { value: data ?? defaultValue, isLoading: isPending, updateValue };
}
