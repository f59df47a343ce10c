import { getRandomValues, randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as NativeAppearance, AppState } from 'react-native';

import type { RandomSource } from '@/domain/sources';
import type { Appearance, Links, Locale, Network } from '@/services/types';
import type { SecureStore } from '@/stores/sessionStore';

export const deviceLocale: Locale = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getRegionCode: () => getLocales()[0].regionCode,
  getDecimalMark: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
};

export const deviceAppearance: Appearance = {
  setTheme: (theme) => NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setWindowColor: (color) => void setBackgroundColorAsync(color),
};

export const deviceNetwork: Network = {
  subscribe(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android blocks a background app's network, and expo-network sends no event when that ends.
      AppState.addEventListener('change', (appState) => appState === 'active' && readState()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

export const deviceSecureStore: SecureStore = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};

export const deviceLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
};

export const deviceRandomSource: RandomSource = {
  createUuid: randomUUID,
  getRandomFraction: () => getRandomValues(new Uint32Array(1))[0] / 2 ** 32,
};
