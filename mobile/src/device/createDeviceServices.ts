import { createAccountServices } from '@/services/accounts/createAccountServices';
import type { Services } from '@/services/types';

import { deviceCamera } from './camera';
import { DeviceDateTimePicker } from './dateTimePicker';
import { openDeviceDatabase } from './deviceDriver';
import { deviceDocuments } from './documents';
import { deviceAssetReader, deviceFileStore } from './files';
import { deviceImagePicker, deviceImageProcessor } from './images';
import { deviceLocation } from './location';
import { deviceShareSheet } from './shareSheet';
import {
  deviceAppearance,
  deviceLinks,
  deviceLocale,
  deviceNetwork,
  deviceRandomSource,
  deviceSecureStore,
} from './system';

/** `Map` is a parameter because importing its native module fails anywhere but on a phone. */
export function createDeviceServices(apiUrl: string, Map: Services['Map']): Services {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    ...createAccountServices(baseUrl),
    transport: {
      baseUrl,
      fetch: (request, init) => fetch(request, init),
      openSocket: (url) => new WebSocket(url),
    },
    clock: { now: () => Date.now() },
    locale: deviceLocale,
    appearance: deviceAppearance,
    network: deviceNetwork,
    location: deviceLocation,
    camera: deviceCamera,
    imagePicker: deviceImagePicker,
    imageProcessor: deviceImageProcessor,
    files: deviceFileStore,
    documents: deviceDocuments,
    assets: deviceAssetReader,
    secureStore: deviceSecureStore,
    links: deviceLinks,
    random: deviceRandomSource,
    openDatabase: openDeviceDatabase,
    DateTimePicker: DeviceDateTimePicker,
    shareSheet: deviceShareSheet,
    Map,
  };
}
