/** Everything outside the app's own code. An entry point passes these to `startApp`. */
import type { ComponentType, Ref } from 'react';

import type { OpenDatabase } from '@/database/driver';
import type { ExifTags } from '@/domain/exif';
import type { Coordinates } from '@/domain/geo';
import type { CropRectangle, Size } from '@/domain/photo';
import type { UnitSystem } from '@/domain/units';

import type { AccountServices } from './accounts/types';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { MapSurface } from './map/mapSurface';
import type { ShareSheet } from './shareSheet';

/** `denied` can be asked again; `blocked` can only be changed in the phone's settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Locale {
  uses24HourClock(): boolean;
  getDefaultUnits(): UnitSystem;
}

export interface Network {
  /** Calls `listener` with the current state and on each change; returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LocationService extends Permission {
  /** A fresh fix. Rejects when location is off, and has no timeout of its own. */
  getCurrentPosition(): Promise<Coordinates>;
  /** A fix from the last hour that the phone already has. */
  getLastKnownPosition(): Promise<Coordinates | null>;
}

export interface CameraHandle {
  /** Resolves to the URI of the captured image. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera extends Permission {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PickedImage {
  uri: string;
  exif: ExifTags;
}

export interface ImagePicker {
  /** Null when the user cancels. */
  pickFromGallery(): Promise<PickedImage | null>;
  /** The system camera; needs the camera permission. Null when the user cancels. */
  takeWithSystemCamera(): Promise<PickedImage | null>;
}

export interface JpegOptions {
  maxSide: number;
  crop?: CropRectangle;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata to temporary storage; never enlarges. */
  createJpeg(uri: string, options: JpegOptions): Promise<Size & { uri: string }>;
}

/** Permanent storage. Paths are relative, because the base directory changes with OS updates. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  importFile(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The file as a part for FormData. */
  getUploadPart(path: string): Blob;
  /** Both succeed when nothing is at `path`. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

export interface AssetReader {
  /** `moduleId` is the value of a required Metro asset. */
  readBytes(moduleId: number): Promise<Uint8Array>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface RandomSource {
  createUuid(): string;
  /** Cryptographically random, in [0, 1). */
  getRandomFraction(): number;
}

export interface Transport {
  baseUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string): WebSocket;
}

export interface Services extends AccountServices {
  transport: Transport;
  clock: Clock;
  locale: Locale;
  network: Network;
  location: LocationService;
  camera: Camera;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  files: FileStore;
  assets: AssetReader;
  secureStore: SecureStore;
  links: Links;
  random: RandomSource;
  openDatabase: OpenDatabase;
  DateTimePicker: DateTimePickerComponent;
  shareSheet: ShareSheet;
  Map: MapSurface;
}
