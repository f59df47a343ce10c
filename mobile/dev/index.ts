/** The dev entry: real adapters, with fake billing, ads and Apple sign-in. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/device/createDeviceServices';
import type { Services } from '@/services/types';
import { startApp } from '@/startApp';

import { createDevAccountServices } from './accounts/createDevAccountServices';
import { createPreviewServices } from './preview/createPreviewServices';
import { exposeSampleCatches } from './sampleCatches/exposeSampleCatches';

/** The API runs on the machine that serves the bundle, unless EXPO_PUBLIC_API_URL says otherwise. */
function getApiUrl(bundlerHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:8000`;
}

function startDevApp(services: Services): void {
  exposeSampleCatches(services);
  // For Playwright, which stubs what a browser cannot produce.
  Object.assign(globalThis, { services });
  startApp({ ...services, ...createDevAccountServices(services) });
}

if (Platform.OS === 'web') {
  void createPreviewServices(getApiUrl(window.location.hostname)).then(startDevApp);
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the native map must not load in a browser
  const { NativeMap }: typeof import('@/device/map/NativeMap') = require('@/device/map/NativeMap');
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  startDevApp(createDeviceServices(getApiUrl(hostname), NativeMap));
}
