/** Runs expo-file-system's JavaScript on the in-memory native module that it ships for Jest. */
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { deviceAssetReader, deviceFileStore as files } from './files';

const PATH = 'owner/photos/a.jpg';
const BYTES = new Uint8Array([1, 2, 3]);

function createCacheFile(): File {
  const file = new File(Paths.cache, 'source.jpg');
  file.write(BYTES);
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('owner');
});

test('a path resolves inside the document directory', () => {
  expect(files.getUri(PATH)).toBe(`${Paths.document.uri}${PATH}`);
});

test('importFile creates the missing directories', async () => {
  await files.importFile(createCacheFile().uri, PATH);

  expect(await files.readBytes(PATH)).toEqual(BYTES);
});

test('importFile leaves the source in place', async () => {
  const source = createCacheFile();

  await files.importFile(source.uri, PATH);

  expect(source.exists).toBe(true);
});

test('computeDigest rejects a missing file', async () => {
  const digest = files.computeDigest(files.getUri(PATH));

  await expect(digest).rejects.toMatchObject({ code: 'photo_unreadable' });
});

test('writeBytes replaces an existing file', async () => {
  await files.writeBytes(PATH, new Uint8Array([9]));

  await files.writeBytes(PATH, BYTES);

  expect(await files.readBytes(PATH)).toEqual(BYTES);
});

test('listFiles finds the files of nested directories', async () => {
  await files.writeBytes(PATH, BYTES);

  expect(await files.listFiles('owner')).toEqual([
    { path: PATH, byteCount: 3, modifiedAt: expect.any(Number) },
  ]);
});

test('listFiles is empty for a missing directory', async () => {
  expect(await files.listFiles('missing')).toEqual([]);
});

test('an interrupted write leaves no file at the path', async () => {
  const writeFile = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    writeFile.call(this, bytes.slice(0, 1));
    throw new Error('No space left on device');
  });

  await expect(files.writeBytes(PATH, BYTES)).rejects.toThrow('No space');

  expect(files.hasFile(PATH)).toBe(false);
});

test.each([
  ['deleteFile', PATH],
  ['deleteDirectory', 'owner'],
])('%s removes the file, and can be repeated', async (method, path) => {
  await files.writeBytes(PATH, BYTES);

  await files[method](path);
  await files[method](path);

  expect(files.hasFile(PATH)).toBe(false);
});

test('an asset is read from its local copy', async () => {
  const asset = { uri: 'assets_data_places', localUri: createCacheFile().uri };
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => asset });

  expect(await deviceAssetReader.readBytes(1)).toEqual(BYTES);
});
