import type { Schemas } from './types';

export type FieldErrors = Record<string, string[]>;

/** The server answered and refused the request. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldErrors;

  constructor(status: number, { code, message, fields = {} }: Schemas['ErrorDetail']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fields;
  }
}

/** No reply from the server arrived. The request may or may not have been executed. */
export class NetworkError extends Error {}

/** Returns whether sending the same request again would be refused again. */
export function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}
