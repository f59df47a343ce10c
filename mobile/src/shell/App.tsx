import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_400Regular_Italic } from '@expo-google-fonts/poppins/400Regular_Italic';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import type { InitialState, NavigationState } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ToastHost } from '@/components/feedback/Toast';
import { ServicesContext } from '@/hooks/useServices';
import { migrateGuestData } from '@/services/accounts/sessions';
import type { Services } from '@/services/types';
import { loadSession, saveSession, useOwnerId, useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { AccountRoot } from './AccountRoot';
import { AppTheme } from './AppTheme';
import { getStateAfterSignIn } from './stateAfterSignIn';

const FONTS = {
  Poppins_400Regular,
  Poppins_400Regular_Italic,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

async function loadStoredState(services: Services): Promise<void> {
  const { secureStore } = services;
  // Unreadable secure storage leaves a guest, whose settings must still load.
  await loadSession(secureStore).catch(() => undefined);
  await useSettingsStore.persist.rehydrate();
  const isFirstLaunch =
    useSettingsStore.persist.hasHydrated() && !useSettingsStore.getState().hasCompletedOnboarding;
  // The iOS keychain outlives the app, so a new install can find the session of an earlier one.
  if (isFirstLaunch) await saveSession(secureStore, null);
  // Writing to a store that failed to load would replace the stored settings with defaults.
  if (useSettingsStore.persist.hasHydrated()) await migrateGuestData(services);
}

/** Loads fonts, settings and the session. A part that fails leaves its default in place. */
function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
    void Promise.allSettled([loadFonts(FONTS), loadStoredState(services)]).then(() => {
      setIsReady(true);
      return hideSplashScreen();
    });
  }, [services]);
  return isReady;
}

function CurrentAccountRoot() {
  const ownerId = useOwnerId();
  const navigationStateRef = useRef<NavigationState>(undefined);
  const [initialState, setInitialState] = useState<InitialState>();
  useEffect(
    () =>
      useSessionStore.subscribe((_current, previous) => {
        const wasGuest = previous.session === null;
        setInitialState(wasGuest ? getStateAfterSignIn(navigationStateRef.current) : undefined);
        navigationStateRef.current = undefined;
      }),
    [],
  );
  return (
    <AccountRoot
      key={ownerId}
      initialState={initialState}
      onStateChange={(state) => {
        navigationStateRef.current = state;
      }}
    />
  );
}

export function App({ services }: { services: Services }) {
  const isReady = useStartup(services);
  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <AppTheme>
              <ErrorBoundary>
                <CurrentAccountRoot />
              </ErrorBoundary>
              <ToastHost />
            </AppTheme>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
