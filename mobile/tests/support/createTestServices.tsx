import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { useEffect, useImperativeHandle } from 'react';

import { fitWithin } from '@/domain/photo/photo';
import type { CameraPreviewProps, PermissionStatus, Services } from '@/services/types';

import { createDevAccountServices } from '../../dev/accounts/createDevAccountServices';
import { createFakeApi, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { PreviewMap } from '../../dev/preview/PreviewMap';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createMemoryDatabaseOpener } from './memoryDatabase';
import { createMemoryDocuments } from './memoryDocuments';
import { createMemoryFileStore } from './memoryFileStore';

export const TEST_NOW = Date.parse('2027-05-11T11:41:00Z');
/** Charleston Harbor, in America/New_York. */
export const TEST_POSITION = { lat: 32.7712, lon: -79.8946 };

/** A request grants an undetermined permission and leaves any other status as it is. */
function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(
      async () => (status = status === 'undetermined' ? 'granted' : status),
    ),
  };
}

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePicture: async () => 'file:///cache/camera.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

function createFakeNetwork(initiallyOnline: boolean) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = initiallyOnline;
  return {
    isOnline: () => isOnline,
    setOnline(newState: boolean) {
      isOnline = newState;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}

export interface TestServiceOptions {
  now?: number;
  isOnline?: boolean;
  regionCode?: string;
  cameraPermission?: PermissionStatus;
  locationPermission?: PermissionStatus;
  /** The server of another phone, to share it. */
  api?: FakeApi;
}

export function createTestServices(options: TestServiceOptions = {}) {
  let now = options.now ?? TEST_NOW;
  const clock = { now: () => now, setNow: (newNow: number) => void (now = newNow) };
  const api = options.api ?? createFakeApi(clock);
  const network = createFakeNetwork(options.isOnline ?? true);
  const secrets = new Map<string, string>();
  const transport: Services['transport'] = {
    ...api.transport,
    fetch: (request, init) =>
      network.isOnline()
        ? api.transport.fetch(request, init)
        : Promise.reject(new TypeError('Network request failed')),
  };
  return {
    ...createDevAccountServices({ transport, clock }),
    api,
    transport,
    clock,
    network,
    locale: {
      uses24HourClock: () => true,
      getRegionCode: () => options.regionCode ?? null,
      getDecimalMark: () => '.',
    },
    appearance: { setTheme: jest.fn(), setWindowColor: jest.fn() },
    location: {
      ...createFakePermission(options.locationPermission ?? 'granted'),
      getCurrentPosition: jest.fn(async () => TEST_POSITION),
      getLastKnownPosition: jest.fn(async () => TEST_POSITION),
    },
    camera: {
      ...createFakePermission(options.cameraPermission ?? 'granted'),
      Preview: FakeCameraPreview,
    },
    imagePicker: {
      pickFromGallery: jest.fn(async () => ({ uri: 'file:///cache/gallery.jpg', exif: {} })),
      pickManyFromGallery: jest.fn(async () => []),
      getPendingImage: jest.fn(async () => null),
      takeWithSystemCamera: jest.fn(async () => ({ uri: 'file:///cache/camera.jpg', exif: {} })),
    },
    imageProcessor: {
      deleteOriginal: jest.fn(async () => {}),
      createJpeg: jest.fn(async (uri, { maxSide, crop }) => ({
        uri,
        ...fitWithin(crop ?? { width: 4000, height: 3000 }, maxSide),
      })),
    },
    files: createMemoryFileStore(),
    documents: createMemoryDocuments(),
    assets: { readBytes: async (filePath) => new Uint8Array(await readFile(String(filePath))) },
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    random: { createUuid: randomUUID, getRandomFraction: Math.random },
    openDatabase: createMemoryDatabaseOpener(),
    DateTimePicker: FakeDateTimePicker,
    shareSheet: { shareView: jest.fn(async () => {}) },
    Map: PreviewMap,
  } satisfies Services & { api: FakeApi };
}

export type TestServices = ReturnType<typeof createTestServices>;
