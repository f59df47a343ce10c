import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents, ExportFormat } from '@/services/transfer/documents';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const FILE_TYPES: Record<ExportFormat, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

function readFileRange(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
  if (length === 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const deviceDocuments: Documents = {
  async pickDocument() {
    // No type filter: phones know no type for GPX and KMZ, and would grey those files out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets && { name: assets[0].name, uri: assets[0].uri };
  },

  async openDocument(uri) {
    const file = new File(uri);
    return { size: file.size, readBytes: (offset, length) => readFileRange(file, offset, length) };
  },

  deleteDocument(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  createExportFile(name, format) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes(bytes) {
        if (bytes.length > 0) handle.writeBytes(bytes);
      },
      // The file stays afterwards: on Android the receiving app reads it after the sheet closes.
      async share() {
        handle.close();
        await shareAsync(file.uri, { ...FILE_TYPES[format], dialogTitle: name });
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },

  deleteTemporaryFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
