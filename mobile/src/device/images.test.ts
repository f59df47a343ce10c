import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { deviceImagePicker, deviceImageProcessor } from './images';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Returns the native objects that the manipulation creates, as it creates them. */
function mockSourceImage(uprightSize) {
  let size = uprightSize;
  const applySize = ({ width, height }) => {
    size = { width, height };
    return context;
  };
  const context = {
    crop: applySize,
    resize: applySize,
    release: jest.fn(),
    async renderAsync() {
      const saveAsync = jest.fn().mockResolvedValue({ ...size, uri: 'file:///cache/out.jpg' });
      nativeObjects.push({ ...size, saveAsync, release: jest.fn() });
      return nativeObjects.at(-1);
    },
  };
  const sourceImage = { release: jest.fn() };
  const nativeObjects = [sourceImage, context];
  jest.mocked(Image.loadAsync).mockResolvedValue(sourceImage);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return nativeObjects;
}

function createJpeg(crop?) {
  return deviceImageProcessor.createJpeg('file:///in.heic', { maxSide: 1280, crop });
}

describe('createJpeg', () => {
  test.each([
    [4032, 3024, 1280, 960],
    [3024, 4032, 960, 1280],
    [800, 600, 800, 600],
  ])('turns %i×%i into %i×%i', async (sourceWidth, sourceHeight, width, height) => {
    mockSourceImage({ width: sourceWidth, height: sourceHeight });

    expect(await createJpeg()).toEqual({ uri: 'file:///cache/out.jpg', width, height });
  });

  test('crops before it downscales', async () => {
    mockSourceImage({ width: 4032, height: 3024 });

    const jpeg = await createJpeg({ originX: 10, originY: 20, width: 2000, height: 2000 });

    expect(jpeg).toMatchObject({ width: 1280, height: 1280 });
  });

  test('saves a JPEG at quality 0.8', async () => {
    const nativeObjects = mockSourceImage({ width: 4032, height: 3024 });

    await createJpeg();

    expect(nativeObjects.at(-1).saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases the context and every bitmap', async () => {
    const nativeObjects = mockSourceImage({ width: 4032, height: 3024 });

    await createJpeg();

    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1, 1]);
  });

  test('releases what it has created when a step fails', async () => {
    const nativeObjects = mockSourceImage({ width: 4032, height: 3024 });
    nativeObjects[1].renderAsync = () => Promise.reject(new Error('Out of memory'));

    await createJpeg().catch(() => {});

    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
  });

  test('decodes no larger than maxSide', async () => {
    mockSourceImage({ width: 1280, height: 960 });

    await createJpeg();

    expect(Image.loadAsync).toHaveBeenLastCalledWith('file:///in.heic', {
      maxWidth: 1280,
      maxHeight: 1280,
    });
  });
});

test('deleteOriginal removes the file and its cached copy', async () => {
  const file = { exists: true, delete: jest.fn() };
  jest.mocked(File).mockReturnValue(file);

  await deviceImageProcessor.deleteOriginal('file:///cache/original.jpg');

  expect(file.delete).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('pickManyFromGallery resolves to every selected image', async () => {
  const assets = [
    { uri: 'file:///a.jpg', exif: {} },
    { uri: 'file:///b.jpg', exif: {} },
  ];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await deviceImagePicker.pickManyFromGallery()).toEqual(assets);
});

test.each([
  [
    { canceled: false, assets: [{ uri: 'file:///a.jpg' }] },
    { uri: 'file:///a.jpg', exif: {} },
  ],
  [{ code: 'E_FAILED', message: 'No image' }, null],
  [null, null],
])('getPendingImage turns the pending result %j into %j', async (result, expectedImage) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await deviceImagePicker.getPendingImage()).toEqual(expectedImage);
});

describe.each([
  ['pickFromGallery', jest.mocked(launchImageLibraryAsync)],
  ['takeWithSystemCamera', jest.mocked(launchCameraAsync)],
])('%s', (method, launchPicker) => {
  test('resolves to null on cancel', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceImagePicker[method]()).toBeNull();
  });

  test.each([
    [{ GPSLatitude: 59.3 }, { GPSLatitude: 59.3 }],
    [null, {}],
  ])('turns the EXIF %j into the tags %j', async (exif, expectedTags) => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg', exif }] });

    expect(await deviceImagePicker[method]()).toEqual({ uri: 'file:///a.jpg', exif: expectedTags });
  });
});
