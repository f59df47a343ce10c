/** Sends requests through a phone's JavaScript layers, down to expo/fetch's native classes. */
import { fetch as expoFetch } from 'expo/fetch';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { Headers, Request } from 'whatwg-fetch';

import { createApiClient, getResponseData } from '@/services/api/client';
import { requestIdentification } from '@/services/identification/request';
import { downloadPhoto, uploadPhoto } from '@/sync/photoTransfer';

import { createDeviceServices } from './createDeviceServices';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
Object.assign(globalThis, {
  fetch: expoFetch,
  FormData: installFormDataPatch(NativeFormData),
  Headers,
  Request,
});

const { files, transport } = createDeviceServices('https://api.example.com/');
const api = createApiClient(transport, { token: 'secret' });
const startRequest = jest.spyOn(NativeRequest.prototype, 'start');

function encodeText(text: string) {
  return Uint8Array.from(new TextEncoder().encode(text));
}

function mockResponse({ status = 200, body = '{}', contentLength = body.length } = {}) {
  Object.defineProperties(NativeResponse.prototype, {
    status: { configurable: true, get: () => status },
    _rawHeaders: { configurable: true, get: () => [['content-length', String(contentLength)]] },
    text: { configurable: true, value: async () => body },
    arrayBuffer: { configurable: true, value: async () => encodeText(body).buffer },
  });
}

function getSentRequest() {
  const [url, { method, headers }, body] = startRequest.mock.lastCall;
  return {
    url,
    method,
    headers: new Headers(headers),
    body: body && new TextDecoder().decode(body),
  };
}

beforeEach(() => mockResponse());

afterEach(() => files.deleteDirectory('owner'));

test('a request carries the token to the configured address', async () => {
  await api.GET('/auth/methods');

  const { url, headers } = getSentRequest();
  expect(url).toBe('https://api.example.com/auth/methods');
  expect(headers.get('Authorization')).toBe('Bearer secret');
});

test('a stored photo is sent as a multipart file', async () => {
  await files.writeBytes('owner/record/crop.jpg', encodeText('JPEG'));
  const record = { idempotencyKey: 'key', directoryPath: 'owner/record', photo: {} };

  await requestIdentification(api, files, record);

  const { headers, body } = getSentRequest();
  const [, boundary] = headers.get('Content-Type').split('multipart/form-data; boundary=');
  expect(body).toContain('name="photo"; filename="crop.jpg"');
  expect(body).toContain(`\r\n\r\nJPEG\r\n--${boundary}--`);
});

test('a catch photo is sent as raw bytes', async () => {
  await files.writeBytes('owner/photos/a.jpg', encodeText('JPEG'));
  mockResponse({ status: 204, body: '' });

  await uploadPhoto({ api, files, ownerId: 'owner' }, 'a.jpg');

  const { method, headers, body } = getSentRequest();
  expect([method, headers.get('Content-Type'), body]).toEqual(['PUT', 'image/jpeg', 'JPEG']);
});

test('a downloaded photo is stored', async () => {
  mockResponse({ body: 'JPEG' });

  await downloadPhoto({ api, files, ownerId: 'owner' }, 'a.jpg');

  expect(await files.readBytes('owner/photos/a.jpg')).toEqual(encodeText('JPEG'));
});

test('a download that was cut off is not stored', async () => {
  mockResponse({ body: 'JP', contentLength: 4 });

  const download = downloadPhoto({ api, files, ownerId: 'owner' }, 'a.jpg');

  await expect(download).rejects.toMatchObject({ code: 'network' });
  expect(files.hasFile('owner/photos/a.jpg')).toBe(false);
});

test('a refusal rejects with the server’s code', async () => {
  mockResponse({ status: 429, body: '{"code":"rate_limited"}' });

  await expect(getResponseData(api.GET('/auth/methods'))).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('a timeout cancels the native request', async () => {
  const controller = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  startRequest.mockImplementationOnce(function () {
    return new Promise((_resolve, reject) => {
      this.cancel = () => reject(new Error('Request canceled'));
      controller.abort();
    });
  });

  await expect(getResponseData(api.GET('/auth/methods'))).rejects.toMatchObject({
    code: 'timeout',
  });
});
