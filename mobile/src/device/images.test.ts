import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { deviceImagePicker, deviceImageProcessor } from './images';

jest.mock('expo-image-picker');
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
  const nativeObjects = [context];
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

  test('releases the context and both bitmaps', async () => {
    const nativeObjects = mockSourceImage({ width: 4032, height: 3024 });

    await createJpeg();

    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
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
