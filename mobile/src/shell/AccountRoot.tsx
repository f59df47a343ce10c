import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { DatabaseProvider } from '@/hooks/log/useDatabase';
import { SyncProvider } from '@/hooks/log/useSync';
import { useColors, useColorScheme } from '@/hooks/useTheme';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

/** Navigators paint each screen's background with this theme. */
function useNavigationTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const background = useColors().page;
  return useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
}

function createQueryClient(): QueryClient {
  // Most queries read the device, so none may pause offline; screens offer their own retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface AccountRootProps {
  initialState: InitialState | undefined;
  onStateChange: (state: NavigationState | undefined) => void;
}

/** The providers and navigator of one owner; remounted when the account changes. */
export function AccountRoot({ initialState, onStateChange }: AccountRootProps) {
  const navigationTheme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseProvider>
        <BackgroundTasks />
        <SyncProvider>
          <NavigationContainer
            theme={navigationTheme}
            initialState={initialState}
            onStateChange={onStateChange}
          >
            <RootNavigator />
          </NavigationContainer>
        </SyncProvider>
      </DatabaseProvider>
    </QueryClientProvider>
  );
}
