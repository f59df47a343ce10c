import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { colors } from '@/constants/theme';
import { DatabaseProvider } from '@/hooks/log/useDatabase';
import { SyncProvider } from '@/hooks/log/useSync';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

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

/** Everything that belongs to one account or to the guest; remounted when the account changes. */
export function AccountRoot({ initialState, onStateChange }: AccountRootProps) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseProvider>
        <BackgroundTasks />
        <SyncProvider>
          <NavigationContainer
            theme={NAVIGATION_THEME}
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
