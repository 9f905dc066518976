import { create as createAxios, isAxiosError } from 'axios';
import { ZodError } from 'zod';

import { ApiError } from './ApiError';
import { createClient } from './generated/client';
import * as sdk from './generated/sdk.gen';

export const REQUEST_TIMEOUT_MS = 10_000;

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function convertError(cause) {
  if (cause instanceof ZodError) return new ApiError({ code: 'invalid_response', cause });
  if (!isAxiosError(cause)) return cause;
  if (!cause.response) {
    const code = TIMEOUT_CODES.includes(cause.code) ? 'timeout' : 'network_unreachable';
    return new ApiError({ code, cause });
  }
  const { status, data } = cause.response;
  // An untyped error comes from a proxy or a captive portal, and must never count as a refusal.
  if (typeof data?.code !== 'string') return new ApiError({ code: 'network_unreachable', cause });
  return new ApiError({ code: data.code, status, detail: data.detail });
}

/** The generated client validates no body for a 204 route, where a proxy's page would pass. */
function rejectProxyPage(response) {
  if (response.status === 204 || typeof response.data !== 'string') return response;
  throw new ApiError({ code: 'network_unreachable', detail: 'The response body is not JSON.' });
}

/**
 * Returns one function per OpenAPI operation, without token handling. Each takes
 * `{ path, query, body, token }` and resolves to validated data or throws an ApiError.
 * `adapter` optionally replaces axios's transport.
 */
export function createPublicApi(apiUrl, adapter) {
  const axios = createAxios({ timeout: REQUEST_TIMEOUT_MS, adapter });
  axios.interceptors.response.use(rejectProxyPage);
  const client = createClient({ baseURL: apiUrl, axios });

  const wrapOperation =
    (operation) =>
    async ({ token, ...request } = {}) => {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      try {
        const response = await operation({ ...request, client, headers, throwOnError: true });
        return response.data;
      } catch (error) {
        throw convertError(error);
      }
    };

  return mapOperations(sdk, wrapOperation);
}

export function mapOperations(operations, wrapOperation) {
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [name, wrapOperation(operation)]),
  );
}
