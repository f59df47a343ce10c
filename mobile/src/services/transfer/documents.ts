import type { ByteSource } from '@/domain/import/zipArchive';

/** A temporary copy of a file that the user picked. */
export interface PickedDocument {
  name: string;
  uri: string;
}

export type ExportFormat = 'csv' | 'gpx' | 'zip';

/** A temporary file that is written piece by piece. */
export interface ExportFile {
  writeBytes(bytes: Uint8Array): void;
  /** Closes the file and offers it to other apps. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  discard(): void;
}

/** Files that come from other apps or go to them. */
export interface Documents {
  /** Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  openDocument(uri: string): Promise<ByteSource>;
  /** Deletes the copy that `pickDocument` made; the user's own file stays. */
  deleteDocument(uri: string): void;
  createExportFile(name: string, format: ExportFormat): ExportFile;
  /** Deletes the picked copies and the exports, which hold exact positions. */
  deleteTemporaryFiles(): void;
}
