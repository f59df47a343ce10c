import type { FakeContext, FakeRoutes } from './types';

export function createFakeVideos(_context: FakeContext) {
  const routes: FakeRoutes = {};
  return { routes };
}
