import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

export type ExclusiveMutation<Data, Variables> = UseMutationResult<Data, Error, Variables> & {
  mutateOnce: (variables: Variables) => void;
};

/**
 * A mutation whose `mutateOnce` ignores every call after the first, unless that one failed.
 * Disabling the button is not enough: two taps can arrive before the next render.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): ExclusiveMutation<Data, Variables> {
  const mutation = useMutation(options);
  const hasStartedRef = useRef(false);

  function mutateOnce(variables: Variables) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    mutation.mutateAsync(variables).catch(() => {
      hasStartedRef.current = false;
    });
  }

  return { ...mutation, mutateOnce };
}
