import { test } from '@playwright/test';

import { createFakeApi } from '../../mobile/dev/fakeApi/createFakeApi';
import { type ApiClient, createApiClient } from '../../mobile/src/services/api/client';
import type { Transport } from '../../mobile/src/services/types';
import { createLogin, type Login, type LoginKind } from '../support/app';
import { API_URL } from '../support/environment';

export interface Backend {
  transport: Transport;
  createLogin(kind: LoginKind): Promise<Pick<Login, 'token'>>;
}

const BACKEND_FACTORIES: Record<string, () => Backend> = {
  'real server': () => ({
    transport: { baseUrl: API_URL, fetch, openSocket: (url) => new WebSocket(url) },
    createLogin,
  }),
  'fake API': () => {
    const api = createFakeApi({ now: () => Date.now() });
    return {
      transport: api.transport,
      createLogin: async (kind) => api.accounts.createTestLogin(kind),
    };
  },
};

/** Declares the same test once for the real server and once for the fake, to detect differences. */
export function testContract(title: string, body: (backend: Backend) => Promise<void>): void {
  for (const [name, createBackend] of Object.entries(BACKEND_FACTORIES)) {
    test(`${name}: ${title}`, () => body(createBackend()));
  }
}

/** The app's own client, for a fresh account of `kind` or for a guest. */
export async function createClient(backend: Backend, kind?: LoginKind): Promise<ApiClient> {
  const login = kind && (await backend.createLogin(kind));
  return createApiClient(backend.transport, { token: login?.token });
}
