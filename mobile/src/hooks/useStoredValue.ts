import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { defineAccountValue } from '@/services/accounts/accountStorage';
import { useOwnerId } from '@/stores/sessionStore';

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

  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => storedValue.read(ownerId).catch(() => null),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { mutate: saveValue } = useMutation({
    mutationFn: (value: Value) => storedValue.write(ownerId, value),
  });

  function updateValue(getNewValue: (value: Value) => Value): void {
    const newValue = getNewValue(queryClient.getQueryData<Value>(queryKey) ?? defaultValue);
    queryClient.setQueryData(queryKey, newValue);
    saveValue(newValue);
  }

  return { value: data ?? defaultValue, isLoading: isPending, updateValue };
}
