import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { defineAccountValue } from '@/services/accounts/accountStorage';
import { GUEST_OWNER_ID, useSessionStore } from '@/stores/sessionStore';

import { useStoredValue } from './useStoredValue';

const TOWNS = { name: 'towns.v1', defaultValue: [] };
const storedTowns = defineAccountValue<string[]>(TOWNS.name);

beforeEach(async () => {
  useSessionStore.setState({ session: null });
  await AsyncStorage.clear();
});

function renderTowns() {
  const options = { gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  return renderHook(() => useStoredValue(TOWNS), { wrapper });
}

test('an update before the first read applies to the stored value', async () => {
  await storedTowns.write(GUEST_OWNER_ID, ['Montauk']);
  const { result } = renderTowns();

  act(() => result.current.updateValue((towns) => [...towns, 'Perth']));

  await waitFor(() => expect(result.current.value).toEqual(['Montauk', 'Perth']));
});

test('an update after the owner has changed is not stored', async () => {
  const { result, unmount } = renderTowns();
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  unmount();
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1', email: null } });

  result.current.updateValue(() => ['Perth']);
  await new Promise(setImmediate);

  expect(await storedTowns.read(GUEST_OWNER_ID)).toBeNull();
});
