import { createTestServices } from '../../tests/support/createTestServices';
import { pickGalleryPhoto, prepareCameraPhoto } from './photos';

test('the camera’s original is deleted once the photo is prepared', async () => {
  const services = createTestServices();

  await prepareCameraPhoto(services, 'file:///cache/camera.jpg');

  expect(services.imageProcessor.deleteOriginal).toHaveBeenCalledWith('file:///cache/camera.jpg');
});

test('the picker’s original is deleted when it cannot be decoded', async () => {
  const services = createTestServices();
  services.imageProcessor.createJpeg.mockRejectedValue(new Error('Unsupported format'));

  await pickGalleryPhoto(services).catch(() => {});

  expect(services.imageProcessor.deleteOriginal).toHaveBeenCalledWith('file:///cache/gallery.jpg');
});
