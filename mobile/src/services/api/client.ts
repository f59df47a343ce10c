import createClient, { type Client } from 'openapi-fetch';

import { AppError } from '@/domain/errors';

import type { Transport } from '../types';
import type { components, paths } from './schema.generated';

export type ApiClient = Client<paths>;
export type Schemas = components['schemas'];

const READ_TIMEOUT_MS = 15_000;
/** Leaves room for a photo upload on a weak signal. */
const WRITE_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  token?: string;
  /** Called when the server refuses `token`. */
  onUnauthorized?: () => void;
}

async function createResponseError(response: Response): Promise<AppError> {
  // A proxy's error page is not JSON.
  const body: { code?: string } | null = await response.json().catch(() => null);
  return new AppError(body?.code ?? 'server_error', {
    status: response.status,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}

export function createApiClient(
  transport: Transport,
  { token, onUnauthorized }: ApiClientOptions = {},
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const signal = AbortSignal.timeout(
      request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    );
    const response = await transport.fetch(request, { signal }).catch((cause: unknown) => {
      throw new AppError(signal.aborted ? 'timeout' : 'network', { cause });
    });
    if (response.ok) return response;
    if (response.status === 401 && token) onUnauthorized?.();
    throw await createResponseError(response);
  }

  return createClient<paths>({
    baseUrl: transport.baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: sendRequest,
  });
}

/** Resolves to the response body, or rejects with an AppError. */
export async function getResponseData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await request).data as Data;
  } catch (error) {
    // Any other error comes from a body that was cut off or is not the API's.
    throw error instanceof AppError ? error : new AppError('network', { cause: error });
  }
}
