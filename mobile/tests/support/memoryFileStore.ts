import type { FileStore } from '@/services/types';

/** An imported file's content is the text of its source URI. */
export function createMemoryFileStore(baseUri = 'file:///documents') {
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();
  function getContent(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file at path "${path}".`);
    return bytes;
  }
  const store: FileStore = {
    getUri: (path) => `${baseUri}/${path}`,
    hasFile: (path) => contents.has(path),
    importFile: async (uri, path) => void contents.set(path, new TextEncoder().encode(uri)),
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
