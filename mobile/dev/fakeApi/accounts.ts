import { normalizeEmail } from '@/domain/account/signIn';
import type { Clock } from '@/domain/sources';
import { DAY_MS, MINUTE_MS } from '@/domain/time/dateTime';
import type { Login } from '@/services/accounts/types';

import { FakeAccount } from './FakeAccount';
import { FakeApiError, type FakeRequest, type FakeRoutes } from './types';

export type TestLoginKind = 'free' | 'free_exhausted' | 'premium';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

interface LoginCode {
  code: string;
  createdAt: number;
  wrongAttemptCount: number;
  /** Set once the code is used. */
  redemption?: { attemptId: string | null | undefined; login: Login };
}

export function createFakeAccounts(clock: Clock) {
  const accountsByEmail = new Map<string, FakeAccount>();
  const accountsByToken = new Map<string, FakeAccount>();
  const codesByEmail = new Map<string, LoginCode>();
  /** Also holds revoked tokens. */
  const accountsByIssuedToken = new Map<string, FakeAccount>();
  const deletedAccountsByEmail = new Map<string, FakeAccount>();
  let codeCount = 0;

  function startSession(email: string): Login {
    const isNewAccount = !accountsByEmail.has(email);
    const account =
      accountsByEmail.get(email) ??
      new FakeAccount(email, clock, deletedAccountsByEmail.get(email));
    const token = crypto.randomUUID();
    accountsByEmail.set(email, account);
    accountsByToken.set(token, account);
    accountsByIssuedToken.set(token, account);
    return { token, userId: account.userId, email, isNewAccount };
  }

  function getAccount(token: string): FakeAccount {
    const account = accountsByToken.get(token);
    if (!account) throw new FakeApiError(401, 'unauthorized');
    return account;
  }

  function getToken(request: Request): string {
    return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  }

  /** The caller's account, which a handler may change. Throws the 401. */
  function authenticate(request: Request): FakeAccount {
    return getAccount(getToken(request));
  }

  function revokeSessions(userId: string): void {
    for (const [token, account] of accountsByToken) {
      if (account.userId === userId) accountsByToken.delete(token);
    }
  }

  function deleteAccount(email: string): void {
    const account = accountsByEmail.get(email);
    if (!account) return;
    revokeSessions(account.userId);
    accountsByEmail.delete(email);
    deletedAccountsByEmail.set(email, account);
  }

  function createTestLogin(kind: TestLoginKind): Login {
    const login = startSession(`angler-${crypto.randomUUID().slice(0, 8)}@example.com`);
    const account = getAccount(login.token);
    if (kind === 'free_exhausted') account.quota.used = account.quota.limit;
    if (kind === 'premium') {
      account.recordPurchase({
        subscriptionId: crypto.randomUUID(),
        plan: 'annual',
        isTrial: false,
        willRenew: true,
        periodStart: new Date(clock.now()).toISOString(),
        periodEnd: new Date(clock.now() + 365 * DAY_MS).toISOString(),
      });
    }
    return login;
  }

  function redeemCode(email: string, code: string, attemptId: string | null | undefined): Login {
    const stored = codesByEmail.get(email);
    if (!stored) throw new FakeApiError(400, 'code_wrong');
    if (stored.wrongAttemptCount >= MAX_ATTEMPT_COUNT) {
      throw new FakeApiError(429, 'too_many_attempts');
    }
    if (stored.code !== code) {
      stored.wrongAttemptCount += 1;
      throw new FakeApiError(400, 'code_wrong');
    }
    if (clock.now() >= stored.createdAt + CODE_LIFETIME_MS) {
      throw new FakeApiError(400, 'code_expired');
    }
    if (!stored.redemption) {
      stored.redemption = { attemptId, login: startSession(email) };
    } else if (!attemptId || attemptId !== stored.redemption.attemptId) {
      throw new FakeApiError(400, 'code_used');
    }
    return stored.redemption.login;
  }

  function isAccountDeleted(token: string): boolean {
    const account = accountsByIssuedToken.get(token);
    if (!account) throw new FakeApiError(401, 'unauthorized');
    return accountsByEmail.get(account.email) !== account;
  }

  const routes: FakeRoutes = {
    '/auth/methods': { get: () => ({ apple: false }) },
    '/auth/code': {
      post({ body }) {
        const email = normalizeEmail(body.email);
        const previous = codesByEmail.get(email);
        const waitMs = previous ? previous.createdAt + RESEND_INTERVAL_MS - clock.now() : 0;
        if (waitMs > 0 && !previous?.redemption) {
          return Response.json(
            { code: 'rate_limited', message: 'A code was just sent.' },
            { status: 429, headers: { 'Retry-After': String(Math.ceil(waitMs / 1000)) } },
          );
        }
        const code = String(482_915 + codeCount++);
        codesByEmail.set(email, {
          code,
          createdAt: clock.now(),
          wrongAttemptCount: 0,
        });
        return {
          resendAfterSeconds: RESEND_INTERVAL_MS / 1000,
          expiresAfterSeconds: CODE_LIFETIME_MS / 1000,
        };
      },
    },
    '/auth/verify': {
      post: ({ body }) => redeemCode(normalizeEmail(body.email), body.code, body.attemptId),
    },
    '/auth/session': {
      get({ request }) {
        const token = getToken(request);
        if (isAccountDeleted(token)) return { state: 'account_deleted' };
        return { state: accountsByToken.has(token) ? 'active' : 'expired' };
      },
    },
    '/auth/sign-out': {
      post({ request }) {
        authenticate(request);
        accountsByToken.delete(getToken(request));
      },
    },
    '/account': {
      get: ({ request }) => authenticate(request).toResponse(),
      patch({ request, body }) {
        const account = authenticate(request);
        account.units = body.units;
        return account.toResponse();
      },
      delete({ request }) {
        if (!isAccountDeleted(getToken(request))) deleteAccount(authenticate(request).email);
      },
    },
    '/quota': { get: ({ request }) => authenticate(request).quota },
    '/entitlement/receipt': {
      post({ request, body }) {
        const account = authenticate(request);
        if (!body.receipt.startsWith('{')) throw new FakeApiError(422, 'receipt_invalid');
        account.recordPurchase(JSON.parse(body.receipt));
        return account.toResponse();
      },
    },
  };

  /** The newest code that was sent to `email`. */
  function getLoginCode(email: string): string | undefined {
    return codesByEmail.get(email)?.code;
  }

  // The dev server's own route, which the OpenAPI file does not describe.
  const devRoutes = {
    '/dev/login-code': {
      get: ({ url }: FakeRequest) => ({ code: getLoginCode(url.searchParams.get('email') ?? '') }),
    },
  };

  return {
    routes: { ...routes, ...devRoutes },
    authenticate,
    createTestLogin,
    deleteAccount,
    getAccount,
    revokeSessions,
    getLoginCode,
  };
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;
