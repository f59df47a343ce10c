/** Routes of the dev server, which are not in the OpenAPI file. */
import { AppError } from '@/domain/errors';
import type { Account, Login } from '@/services/accounts/types';
import type { Transport } from '@/services/types';

import type { TestLoginKind } from '../fakeApi/accounts';

const TIMEOUT_MS = 15_000;

async function sendPost<Reply>(
  transport: Transport,
  path: string,
  init: RequestInit,
): Promise<Reply> {
  const request = new Request(`${transport.baseUrl}${path}`, { method: 'POST', ...init });
  const response = await transport.fetch(request, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new AppError('server_error', { status: response.status });
  return response.json();
}

export function requestTestLogin(transport: Transport, kind: TestLoginKind): Promise<Login> {
  return sendPost(transport, '/dev/test-login', {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ kind }),
  });
}

export function expirePlan(transport: Transport, token: string): Promise<Account> {
  return sendPost(transport, '/dev/expire-plan', { headers: { Authorization: `Bearer ${token}` } });
}
