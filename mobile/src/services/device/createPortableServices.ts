import { openDeviceDatabase } from '@/database/deviceDriver';

import { createAccountServices } from '../accounts/createAccountServices';
import { DeviceDateTimePicker } from '../dateTimePicker';
import { deviceShareSheet } from '../shareSheet';
import type { Services } from '../types';
import { deviceCamera } from './camera';
import { deviceAssetReader, deviceFileStore } from './files';
import { deviceImagePicker, deviceImageProcessor } from './images';
import { deviceLocation } from './location';
import {
  deviceLinks,
  deviceLocale,
  deviceNetwork,
  deviceRandomSource,
  deviceSecureStore,
} from './system';

/** Every device adapter but the map, whose native module loads only on a phone. */
export function createPortableServices(apiUrl: string): Omit<Services, 'Map'> {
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
    network: deviceNetwork,
    location: deviceLocation,
    camera: deviceCamera,
    imagePicker: deviceImagePicker,
    imageProcessor: deviceImageProcessor,
    files: deviceFileStore,
    assets: deviceAssetReader,
    secureStore: deviceSecureStore,
    links: deviceLinks,
    random: deviceRandomSource,
    openDatabase: openDeviceDatabase,
    DateTimePicker: DeviceDateTimePicker,
    shareSheet: deviceShareSheet,
  };
}
