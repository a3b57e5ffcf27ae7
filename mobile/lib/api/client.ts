import { create, isAxiosError, isCancel } from 'axios';

import { convertAxiosError, type ApiError } from './errors';
import type { ApiPath, ApiRequest, ApiResponse, HttpMethod } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** The request argument is optional only when it has no required field. */
type RequestArguments<Request> = object extends Request ? [request?: Request] : [request: Request];

type ApiCall<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...request: RequestArguments<ApiRequest<Method, Path>>
) => Promise<ApiResponse<Method, Path>>;

/** Calls reject with `ApiError`. Example: `api.get('/courses/{id}', { path: { id } })`. */
export type ApiClient = { [Method in HttpMethod]: ApiCall<Method> } & {
  /** Makes a root-relative URL from the server, such as an image's, absolute. */
  resolveUrl(url: string): string;
  /** Headers for a download that does not go through this client. */
  getAuthHeaders(): Record<string, string>;
};

interface TokenSource {
  getState(): { token: string | null };
  /** Called when the server refuses `token`. */
  expire(token: string): Promise<void>;
}

interface UntypedRequest {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function expandPath(template: string, parameters: UntypedRequest['path']): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters?.[name])),
  );
}

export function createApiClient(apiUrl: string, session: TokenSource): ApiClient {
  const http = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    responseType: 'json',
    paramsSerializer: { indexes: null },
  });

  function getAuthHeaders(): Record<string, string> {
    const { token } = session.getState();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function sendRequest(
    method: HttpMethod,
    template: string,
    { path, query, body, signal }: UntypedRequest = {},
  ): Promise<unknown> {
    const { token } = session.getState();
    const url = expandPath(template, path);
    const headers = getAuthHeaders();
    try {
      const response = await http.request({
        method,
        url,
        params: query,
        data: body,
        headers,
        signal,
      });
      return response.data;
    } catch (cause) {
      if (isCancel(cause) || !isAxiosError(cause)) throw cause;
      const error = convertAxiosError(cause);
      if (isSessionRefusal(error) && token) await session.expire(token);
      throw error;
    }
  }

  function bindMethod<Method extends HttpMethod>(method: Method): ApiCall<Method> {
    return sendRequest.bind(null, method) as ApiCall<Method>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    resolveUrl: (url) => (url.startsWith('/') ? `${apiUrl}${url}` : url),
    getAuthHeaders,
  };
}

/** A 401 without an error code comes from a captive portal or a proxy, not from the API. */
function isSessionRefusal(error: ApiError): boolean {
  return error.status === 401 && error.code !== null;
}
