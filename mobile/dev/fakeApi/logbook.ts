import type { FakeContext, FakeRoutes } from './types';

export function createFakeLogbook(_context: FakeContext) {
  const routes: FakeRoutes = {};
  return { routes, openSocket: (_url: string) => ({ close() {} }) as WebSocket };
}
