const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const UNREACHABLE_CODES = ['network_unreachable', 'timeout', 'service_unavailable'];

/** `status` is set only when the Halka server answered with a typed `{ code, detail }` body. */
export class ApiError extends Error {
  constructor({ code, status, detail, cause }) {
    super(detail ? `${code}: ${detail}` : code, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Whether the server rejected the request itself, so that repeating it cannot succeed. */
export function isRefusal(error) {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Whether the server or its database did not answer. The request may still have been committed. */
export function isUnreachable(error) {
  return UNREACHABLE_CODES.includes(error?.code);
}
