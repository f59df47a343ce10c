import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '@/domain/errors';
import type { AssetReader, FileStore, StoredFile } from '@/services/types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function listFiles(directoryPath: string): Promise<StoredFile[]> {
  // Listing is synchronous, so each directory waits for its own task to keep the UI responsive.
  await new Promise((resolve) => setTimeout(resolve));
  const directory = new Directory(Paths.document, directoryPath);
  const entries = directory.exists ? directory.list() : [];
  const files = entries
    .filter((entry) => entry instanceof File)
    .map((file) => ({
      path: `${directoryPath}/${file.name}`,
      byteCount: file.size,
      modifiedAt: file.lastModified ?? 0,
    }));
  for (const subdirectory of entries.filter((entry) => entry instanceof Directory)) {
    files.push(...(await listFiles(`${directoryPath}/${subdirectory.name}`)));
  }
  return files;
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  listFiles,
  importFile: (sourceUri, path) =>
    new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
  readBytes: (path) => getFile(path).bytes(),
  async writeBytes(path, bytes) {
    // The rename keeps a write that the OS interrupts from leaving half a file at `path`.
    const partialFile = prepareDestination(`${path}.partial`);
    partialFile.write(bytes);
    await partialFile.move(getFile(path), { overwrite: true });
  },
  async computeDigest(uri) {
    const { md5 } = new File(uri);
    if (md5 === null) throw new AppError('photo_unreadable');
    return md5;
  },
  getUploadPart: getFile,
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};

export const deviceAssetReader: AssetReader = {
  async readBytes(moduleId) {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
};
