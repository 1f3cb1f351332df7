import type { ErrorBody } from './types';

/** `network_error`: no response arrived. `server_error`: the response was not the API's own. */
export type ApiErrorCode = ErrorBody['code'] | 'network_error' | 'server_error';

interface ApiErrorOptions {
  status?: number;
  details?: ErrorBody['details'];
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, if a response arrived. */
  readonly status: number | undefined;
  readonly details: ErrorBody['details'] | undefined;

  constructor(code: ApiErrorCode, message: string, { status, details }: ApiErrorOptions = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
