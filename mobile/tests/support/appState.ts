import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Replaces AppState's mock with one that can emit, and returns the emitter. */
export function mockAppState(): (status: AppStateStatus) => Promise<void> {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (status) => act(async () => listeners.forEach((listener) => listener(status)));
}
