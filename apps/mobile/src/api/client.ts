import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

export function createApiClient(
  apiUrl: string,
  fetch: Fetch,
  timeoutMs = REQUEST_TIMEOUT_MS,
): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(timeoutMs) }),
  });
}

/** Returns the body of a successful ApiClient call, or throws ApiError or NetworkError. */
export async function readResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new NetworkError('The request got no complete response', { cause });
  });
  if (response.ok) {
    if (isBodyTruncated(data, response)) throw new NetworkError('The response body is truncated');
    return data as Data;
  }
  if (isErrorResponse(error)) throw new ApiError(response.status, error.error);
  // A proxy or a captive portal answered, which says nothing about the request itself.
  throw new NetworkError(`A response with status=${response.status} is not from the API`);
}

export function buildBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** The bodySerializer of multipart requests. */
export function serializeFormData(body: object | undefined): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined) formData.append(name, value);
  }
  return formData;
}

/**
 * On Android, Expo's fetch resolves with the bytes that arrived before a disconnect or a timeout.
 * Partial JSON fails to parse, which leaves empty and binary bodies to detect.
 */
function isBodyTruncated(body: unknown, { status, headers }: Response): boolean {
  if (!body) return status !== 204;
  const { byteLength = Infinity } = body as Partial<ArrayBuffer>;
  return byteLength < Number(headers.get('Content-Length'));
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof (body as Partial<Schemas['ErrorResponse']> | undefined)?.error?.code === 'string';
}
