/** Everything outside the app's own code. An entry point passes these to `startApp`. */
import type { ComponentType, Ref } from 'react';
import type { View } from 'react-native';

import type { OpenDatabase } from '@/database/driver';
import type { Coordinates } from '@/domain/geo/geo';
import type { ExifTags } from '@/domain/photo/exif';
import type { CropRectangle, Size } from '@/domain/photo/photo';
import type { Clock, RandomSource } from '@/domain/sources';
import type { SecureStore } from '@/stores/sessionStore';
import type { ThemeSetting } from '@/stores/settingsStore';

import type { AccountServices } from './accounts/types';
import type { MapSurface } from './map/mapSurface';
import type { Documents } from './transfer/documents';

/** `denied` can be asked again; `blocked` can only be changed in the phone's settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Locale {
  uses24HourClock(): boolean;
  /** ISO 3166-1, such as `GB`. */
  getRegionCode(): string | null;
  getDecimalMark(): '.' | ',';
}

export interface Appearance {
  /** Applies to what the system draws: dialogs, pickers, the keyboard and the navigation bar. */
  setTheme(theme: ThemeSetting): void;
  /** The color behind the app's views, visible during transitions. */
  setWindowColor(color: string): void;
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
  /** Empty when the user cancels. */
  pickManyFromGallery(): Promise<PickedImage[]>;
  /** The system camera; needs the camera permission. Null when the user cancels. */
  takeWithSystemCamera(): Promise<PickedImage | null>;
  /** The result of a picker that was open when Android ended the app. It is returned once. */
  getPendingImage(): Promise<PickedImage | null>;
}

export interface JpegOptions {
  maxSide: number;
  /** In pixels of the source, which must be no larger than `maxSide`. */
  crop?: CropRectangle;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata to temporary storage; never enlarges. */
  createJpeg(uri: string, options: JpegOptions): Promise<Size & { uri: string }>;
  /** Deletes the temporary file that the camera or picker returned, with its metadata. */
  deleteOriginal(uri: string): Promise<void>;
}

export interface StoredFile {
  path: string;
  byteCount: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

/** Permanent storage. Paths are relative, because the base directory changes with OS updates. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** The files at any depth under `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  importFile(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A hexadecimal hash of the content of the file at `uri`, which may be a temporary one. */
  computeDigest(uri: string): Promise<string>;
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

export interface Links {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Its UTC fields are the wall clock to show, so the phone's own zone plays no part. */
  value: Date;
  uses24HourClock: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface ShareSheet {
  /** Offers an image of `view` to other apps. The image is rendered anew, so it has no EXIF. */
  shareView(view: View): Promise<void>;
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
  appearance: Appearance;
  network: Network;
  location: LocationService;
  camera: Camera;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  files: FileStore;
  documents: Documents;
  assets: AssetReader;
  secureStore: SecureStore;
  links: Links;
  random: RandomSource;
  openDatabase: OpenDatabase;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareSheet: ShareSheet;
  Map: MapSurface;
}
