import type { FakeContext, FakeRoutes } from './types';

export function createFakeIdentification(_context: FakeContext) {
  const routes: FakeRoutes = {};
  return { routes };
}
