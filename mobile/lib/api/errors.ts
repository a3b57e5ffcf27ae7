import { AxiosError } from 'axios';

/** `network` and `timeout`: no response arrived. `response`: the server answered with an error. */
type ApiErrorKind = 'network' | 'timeout' | 'response';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly status: number | null = null,
    /** The server's stable error code. Null if the response did not come from the API itself. */
    readonly code: string | null = null,
  ) {
    super(message);
  }

  /** True if the same request can succeed later: the API itself has not refused it. */
  get isRetryable(): boolean {
    if (this.status === null || this.code === null) return true;
    return this.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(this.status);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function convertAxiosError(error: AxiosError<Partial<Record<string, unknown>>>): ApiError {
  if (!error.response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', error.message);
  }
  const { status, data } = error.response;
  return typeof data?.code === 'string'
    ? new ApiError('response', String(data.message), status, data.code)
    : new ApiError('response', error.message, status);
}
