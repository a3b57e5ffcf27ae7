import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { ApiPath, ApiRequest, ApiResponse, HttpMethod } from '@/lib/api/types';

import { FakeSocketServer } from './socket-server';

export interface FakeRequest<Body = unknown> {
  method: string;
  url: string;
  path: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | null;
}

type RequestBody<Request> = Request extends { body?: infer Body } ? Body : never;

type RouteHandler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: FakeRequest<RequestBody<ApiRequest<Method, Path>>>,
) => ApiResponse<Method, Path> | Promise<ApiResponse<Method, Path>>;

interface Route {
  method: HttpMethod;
  pattern: RegExp;
  handler: (request: FakeRequest<never>) => unknown;
}

/** Throw this from a route handler to answer with an API error. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Fake API error ${code}`);
  }
}

/** An in-memory stand-in for the server, on a free loopback port. Tests add the routes they use. */
export class FakeApiServer {
  /** Every request that reached the server, in order. */
  readonly requests: FakeRequest[] = [];
  /** While false, each request fails as it does without a network. */
  isReachable = true;

  private readonly routes: Route[] = [];
  private readonly server = createServer((request, response) => {
    void this.handleRequest(request, response);
  });

  readonly socket = new FakeSocketServer(this.server);

  /** Resolves to the server's origin. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.socket.dropConnections();
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  /** Adds a route, which takes precedence over earlier routes for the same path. */
  route<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<Method, Path>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  /** Adds a route that always answers with an API error. */
  fail<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    status: number,
    code: string,
  ): void {
    this.route(method, path, () => Promise.reject(new FakeApiError(status, code)));
  }

  private async dispatch(message: IncomingMessage): Promise<unknown> {
    const url = new URL(message.url ?? '/', 'http://127.0.0.1');
    const method = String(message.method).toLowerCase();
    const route = this.routes.find(
      (candidate) => candidate.method === method && candidate.pattern.test(url.pathname),
    );
    const bodyText = await text(message);
    const request: FakeRequest = {
      method,
      url: url.pathname,
      path: { ...route?.pattern.exec(url.pathname)?.groups },
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      token: message.headers.authorization?.replace('Bearer ', '') ?? null,
    };
    this.requests.push(request);
    if (!route) throw new FakeApiError(404, 'not_found');
    return route.handler(request as FakeRequest<never>);
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!this.isReachable) return void request.destroy();
    const sendJson = (status: number, body: unknown): void => {
      response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
      response.end(JSON.stringify(body));
    };
    try {
      const body = await this.dispatch(request);
      sendJson(body === undefined ? 204 : 200, body);
    } catch (error) {
      const { status, code } =
        error instanceof FakeApiError ? error : { status: 500, code: 'internal_error' };
      sendJson(status, { code, message: String(error) });
    }
  }
}
