import type { Clock } from '@/domain/sources';
import type { Transport } from '@/services/types';

import { createFakeAccounts } from './accounts';
import { createFakeIdentification } from './identification';
import { createFakeLogbook } from './logbook';
import { createFakeMap } from './map';
import { FakeApiError, type FakeRequest, type FakeRoutes } from './types';
import { createFakeVideos } from './videos';
import { createFakeWeather } from './weather';

type AnyHandler = (request: FakeRequest) => unknown;

/** Wraps the fake server, to delay, drop or replace a reply. */
export type Interceptor = (request: Request, respond: () => Promise<Response>) => Promise<Response>;

function findHandler(routes: FakeRoutes, method: string, pathname: string): AnyHandler {
  const [, handlers] =
    Object.entries(routes).find(([path]) =>
      new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
    ) ?? [];
  const handler = (handlers as Record<string, AnyHandler> | undefined)?.[method.toLowerCase()];
  if (!handler) throw new FakeApiError(404, 'not_found');
  return handler;
}

async function handleRequest(routes: FakeRoutes, request: Request): Promise<Response> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  try {
    const handler = findHandler(routes, request.method, url.pathname);
    const result = await handler({ request, url, body: isJson ? await request.json() : undefined });
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    return Response.json({ code: error.code, message: error.message }, { status: error.status });
  }
}

/** The API in memory, for Jest. e2e/contract holds it to the real server's behavior. */
export function createFakeApi(clock: Clock) {
  const accounts = createFakeAccounts(clock);
  const context = { clock, accounts };
  const features = {
    accounts,
    identification: createFakeIdentification(context),
    logbook: createFakeLogbook(context),
    map: createFakeMap(),
    videos: createFakeVideos(context),
    weather: createFakeWeather(context),
  };
  const routes: FakeRoutes = Object.assign(
    {},
    ...Object.values(features).map((feature) => feature.routes),
  );

  /** Such as "POST /identify", oldest first. */
  const requestLog: string[] = [];
  let interceptor: Interceptor | null = null;

  const transport: Transport = {
    baseUrl: 'https://api.creel.test',
    fetch(request) {
      requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
      const respond = () => handleRequest(routes, request);
      return interceptor ? interceptor(request, respond) : respond();
    },
    openSocket: features.logbook.openSocket,
  };

  function setInterceptor(newInterceptor: Interceptor | null): void {
    interceptor = newInterceptor;
  }

  return { ...features, transport, requestLog, setInterceptor };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
