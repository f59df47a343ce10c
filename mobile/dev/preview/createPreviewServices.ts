import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import { createDeviceServices } from '@/device/createDeviceServices';
import type { Coordinates } from '@/domain/geo/geo';
import { showToast } from '@/services/toast';
import type { Services } from '@/services/types';

import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewDocuments } from './previewDocuments';
import { createPreviewFileStore } from './previewFileStore';
import { PreviewMap } from './PreviewMap';
import { previewShareSheet } from './previewShareSheet';

/** In a browser expo-location accepts a cached position of any age, unless given `maximumAge`. */
async function getCurrentPosition(): Promise<Coordinates> {
  const options = { accuracy: Accuracy.High, maximumAge: 0 };
  const { coords } = await getCurrentPositionAsync(options);
  return { lat: coords.latitude, lon: coords.longitude };
}

/** In a browser expo-localization reports no hour cycle: its `DateTimeFormat` has no hour field. */
function uses24HourClock(): boolean {
  return !Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}

/** The device adapters, with a browser version of each one that works only on a phone. */
export async function createPreviewServices(apiUrl: string): Promise<Services> {
  const services = createDeviceServices(apiUrl, PreviewMap);
  return {
    ...services,
    files: await createPreviewFileStore(),
    documents: previewDocuments,
    assets: {
      async readBytes(moduleId) {
        const response = await fetch(Asset.fromModule(moduleId).uri);
        return new Uint8Array(await response.arrayBuffer());
      },
    },
    appearance: { ...services.appearance, setTheme: () => {} },
    imageProcessor: {
      ...services.imageProcessor,
      deleteOriginal: async (uri) => URL.revokeObjectURL(uri),
    },
    locale: { ...services.locale, uses24HourClock },
    location: { ...services.location, getCurrentPosition },
    secureStore: AsyncStorage,
    links: {
      ...services.links,
      openSettings: async () => showToast('On a phone this opens Settings'),
    },
    DateTimePicker: PreviewDateTimePicker,
    shareSheet: previewShareSheet,
  };
}
