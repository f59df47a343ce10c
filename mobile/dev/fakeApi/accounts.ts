import type { Clock } from '@/services/types';

import type { FakeRoutes } from './types';

export type TestLoginKind = 'free' | 'free_exhausted' | 'premium';

export function createFakeAccounts(_clock: Clock) {
  const routes: FakeRoutes = {};
  return {
    routes,
    createTestLogin: (_kind: TestLoginKind) => ({
      token: 't',
      userId: 'u',
      email: 'a@example.com',
    }),
  };
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;
