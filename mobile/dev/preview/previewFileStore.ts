import type { FileStore } from '@/services/types';

/** Keeps files in the Cache API, so that they survive a reload, and in memory for sync access. */
export async function createPreviewFileStore(): Promise<FileStore> {
  const cache = await caches.open('creel-files');
  const files = new Map<string, { blob: Blob; uri: string }>();

  function registerFile(path: string, blob: Blob) {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function saveFile(path: string, blob: Blob) {
    await cache.put(`/${path}`, new Response(blob));
    registerFile(path, blob);
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`No file at path "${path}".`);
    return file.blob;
  }

  async function deleteFile(path: string) {
    files.delete(path);
    await cache.delete(`/${path}`);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) registerFile(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    getUri: (path) => files.get(path)?.uri ?? '',
    hasFile: (path) => files.has(path),
    // The insertion index stands in for the modification time.
    listFiles: async (directory) =>
      [...files]
        .map(([path, { blob }], index) => ({ path, byteCount: blob.size, modifiedAt: index }))
        .filter(({ path }) => path.startsWith(`${directory}/`)),
    importFile: async (sourceUri, path) => saveFile(path, await (await fetch(sourceUri)).blob()),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) => saveFile(path, new Blob([bytes], { type: 'image/jpeg' })),
    async computeDigest(uri) {
      const digest = await crypto.subtle.digest('SHA-256', await (await fetch(uri)).arrayBuffer());
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    getUploadPart: getBlob,
    deleteFile,
    async deleteDirectory(directoryPath) {
      const paths = [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map(deleteFile));
    },
  };
}
