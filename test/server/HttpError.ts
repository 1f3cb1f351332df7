import type { ErrorBody } from '@api/types';

const STATUS_BY_CODE: Partial<Record<ErrorBody['code'], number>> = {
  invalid_code: 400,
  unauthorized: 401,
  not_patient: 403,
  not_found: 404,
  invite_not_found: 404,
  payload_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
};

export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorBody['code'], details: ErrorBody['details'] = {}) {
    super(code);
    this.status = STATUS_BY_CODE[code] ?? 409;
    this.body = { code, message: code, details };
  }
}
