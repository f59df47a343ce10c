import { deviceDocuments } from '@/device/documents';
import type { Documents } from '@/services/transfer/documents';

/** Holds whole files in memory, and downloads an export instead of sharing it. */
export const previewDocuments: Documents = {
  pickDocument: deviceDocuments.pickDocument,
  async openDocument(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return {
      size: bytes.length,
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
    };
  },
  deleteDocument: (uri) => URL.revokeObjectURL(uri),
  createExportFile(name) {
    const parts: Uint8Array<ArrayBuffer>[] = [];
    return {
      writeBytes: (bytes) => void parts.push(bytes.slice()),
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts));
        link.download = name;
        link.click();
      },
      discard() {},
    };
  },
  deleteTemporaryFiles() {},
};
