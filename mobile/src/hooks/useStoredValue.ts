import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { defineAccountValue } from '@/services/accounts/accountStorage';
import { getOwnerId, useOwnerId } from '@/stores/sessionStore';

export interface StoredValueDefinition<Value> {
  /** Ends in the version of the value's shape, as in "forecastCache.v1". */
  name: string;
  /** Also replaces a stored value that cannot be read. */
  defaultValue: Value;
}

/** A JSON value of the owner in AsyncStorage, shared by all screens. An update shows before it is saved. */
export function useStoredValue<Value>({ name, defaultValue }: StoredValueDefinition<Value>) {
  const ownerId = useOwnerId();
  const queryClient = useQueryClient();
  const storedValue = defineAccountValue<Value>(name);
  const queryKey = ['storedValue', name];

  const options = queryOptions({
    queryKey,
    queryFn: () => storedValue.read(ownerId).catch(() => null),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { data, isPending } = useQuery(options);
  const { mutate: saveValue } = useMutation({
    mutationFn: (value: Value) => storedValue.write(ownerId, value),
  });

  function updateValue(getNewValue: (value: Value) => Value): void {
    // A reply can arrive after its owner's values have been erased, or moved to an account.
    if (getOwnerId() !== ownerId) return;
    const currentValue = queryClient.getQueryData<Value | null>(queryKey);
    if (currentValue === undefined) {
      // Updating `defaultValue` instead would overwrite the stored value.
      void queryClient.prefetchQuery(options).then(() => updateValue(getNewValue));
      return;
    }
    const newValue = getNewValue(currentValue ?? defaultValue);
    queryClient.setQueryData(queryKey, newValue);
    saveValue(newValue);
  }

  return { value: data ?? defaultValue, isLoading: isPending, updateValue };
}
