import type { Clock } from '@/domain/sources';
import type { paths } from '@/services/api/schema.generated';

import type { FakeAccounts } from './accounts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type SuccessBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

type RequestBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

export interface FakeRequest<Body = unknown> {
  request: Request;
  url: URL;
  body: Body;
}

type Handler<Operation> = (
  request: FakeRequest<RequestBody<Operation>>,
) => SuccessBody<Operation> | Response | Promise<SuccessBody<Operation> | Response>;

/** Handlers by path and method, typed by the server's OpenAPI file. */
export type FakeRoutes = {
  [Path in keyof paths]?: { [Name in Method]?: Handler<paths[Path][Name]> };
};

export interface FakeContext {
  clock: Clock;
  accounts: FakeAccounts;
}

/** Thrown by a handler to answer with a coded error. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}
