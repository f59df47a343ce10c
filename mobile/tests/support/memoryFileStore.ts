import { createHash } from 'node:crypto';

import type { FileStore } from '@/services/types';

/** The content of a file outside the store is the text of its URI. */
export function createMemoryFileStore(baseUri = 'file:///documents') {
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();
  function getContent(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file at path "${path}".`);
    return bytes;
  }
  function readUri(uri: string) {
    return contents.get(uri.replace(`${baseUri}/`, '')) ?? new TextEncoder().encode(uri);
  }
  const store: FileStore = {
    getUri: (path) => `${baseUri}/${path}`,
    hasFile: (path) => contents.has(path),
    // The insertion index stands in for the modification time.
    listFiles: async (directory) =>
      [...contents]
        .map(([path, bytes], index) => ({ path, byteCount: bytes.length, modifiedAt: index }))
        .filter(({ path }) => path.startsWith(`${directory}/`)),
    importFile: async (uri, path) => void contents.set(path, readUri(uri)),
    computeDigest: async (uri) => createHash('md5').update(readUri(uri)).digest('hex'),
    readBytes: async (path) => getContent(path),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    getUploadPart: (path) => new Blob([getContent(path)], { type: 'image/jpeg' }),
    deleteFile: async (path) => void contents.delete(path),
    async deleteDirectory(directory) {
      for (const path of contents.keys())
        if (path.startsWith(`${directory}/`)) contents.delete(path);
    },
  };
  return { ...store, contents };
}
