import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Returns a function that presses Android's back button: the newest listener may consume it. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<() => boolean | null | undefined>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].findLast((listener) => listener()));
}
