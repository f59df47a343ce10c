import type { ByteSource } from '@/domain/import/zipArchive';
import type { Documents, PickedDocument } from '@/services/transfer/documents';

export function createByteSource(content: string | Uint8Array): ByteSource {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    size: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function createMemoryDocuments() {
  const contents = new Map<string, string | Uint8Array>();
  const sharedFiles: { name: string; bytes: Buffer }[] = [];
  let nextDocument: PickedDocument | null = null;
  const documents: Documents = {
    pickDocument: async () => nextDocument,
    openDocument: async (uri) => createByteSource(contents.get(uri) ?? ''),
    deleteDocument() {},
    createExportFile(name) {
      const parts: Uint8Array[] = [];
      return {
        writeBytes: (bytes) => void parts.push(bytes.slice()),
        share: async () => void sharedFiles.push({ name, bytes: Buffer.concat(parts) }),
        discard() {},
      };
    },
    deleteTemporaryFiles() {},
  };
  return {
    ...documents,
    sharedFiles,
    /** Sets the file that the picker returns. */
    setNextDocument(name: string, content: string | Uint8Array) {
      nextDocument = { name, uri: `file:///cache/${name}` };
      contents.set(nextDocument.uri, content);
    },
  };
}
