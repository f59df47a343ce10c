import type { FakeContext, FakeRoutes } from './types';

export function createFakeWeather(_context: FakeContext) {
  const routes: FakeRoutes = {};
  return { routes };
}
