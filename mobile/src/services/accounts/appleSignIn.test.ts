import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createApiClient } from '../api/client';
import { createAppleSignIn } from './appleSignIn';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('base64'),
  };
});

const BASE_URL = 'https://api.creel.test';
const LOGIN = { token: 'token', userId: 'user', email: null, isNewAccount: true };

/** Runs expo-auth-session against a browser that the relay sends back with `getQuery(state)`. */
function startSignIn(getQuery: (state: string) => string) {
  const openBrowser = jest.mocked(openAuthSessionAsync);
  openBrowser.mockReset().mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${getQuery(new URL(url).searchParams.get('state')!)}`,
  }));
  const fetch = jest.fn(async (_request: Request) => Response.json(LOGIN));
  const api = createApiClient({ baseUrl: BASE_URL, fetch, openSocket: jest.fn() });
  return { result: createAppleSignIn(BASE_URL).signIn(api), fetch, openBrowser };
}

test('exchanges the code with the verifier of the challenge that it sent', async () => {
  const { result, fetch, openBrowser } = startSignIn((state) => `code=one-time&state=${state}`);

  expect(await result).toEqual(LOGIN);
  const { code, codeVerifier } = await fetch.mock.calls[0][0].json();
  const authorizationUrl = new URL(openBrowser.mock.calls[0][0]);
  expect(code).toBe('one-time');
  expect(authorizationUrl.pathname).toBe('/auth/apple/authorize');
  expect(authorizationUrl.searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

test('cancelling at Apple is not an error', async () => {
  const { result } = startSignIn((state) => `error=access_denied&state=${state}`);

  expect(await result).toBeNull();
});

test('a token that the relay refuses is an error', async () => {
  const { result } = startSignIn((state) => `error=server_error&state=${state}`);

  await expect(result).rejects.toMatchObject({ code: 'apple_sign_in_failed' });
});

test('a redirect with another state is refused', async () => {
  const { result, fetch } = startSignIn(() => 'code=one-time&state=other');

  await expect(result).rejects.toMatchObject({ code: 'apple_sign_in_failed' });
  expect(fetch).not.toHaveBeenCalled();
});
