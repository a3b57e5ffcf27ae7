import type { components, paths, webhooks } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type SuccessStatus = 200 | 201 | 202 | 204;

export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & SuccessStatus]>
    : never;

type UrlParameters<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type RequestBody<Op> = Op extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : Op extends { requestBody?: infer Body }
    ? { body?: JsonContent<Body> }
    : never;

/** The `path`, `query` and `body` of one operation. */
export type ApiRequest<Method extends HttpMethod, Path extends keyof paths> = UrlParameters<
  Operation<Method, Path>
> &
  RequestBody<Operation<Method, Path>> & { signal?: AbortSignal };

export type User = ApiResponse<'get', '/me'>;
export type Credentials = ApiResponse<'post', '/auth/verify'>;

type SocketOperation = webhooks['socket']['post'];

export type ClientMessage = JsonContent<SocketOperation['requestBody']>;
export type ServerMessage = JsonContent<SocketOperation['responses'][200]>;

/** A message about a topic, as opposed to a reply that manages the connection. */
export type SocketEvent = Exclude<
  ServerMessage,
  { type: 'ready' | 'pong' | 'subscribed' | 'refused' }
>;
