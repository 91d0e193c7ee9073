import { RefusalError, type ErrorCode } from '@dutyline/core';

/** The API, or for status 500 and above the proxy in front of it, answered with an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/** No answer from the API arrived: a network failure, a timeout, or a page from a proxy or captive portal. */
export class ConnectionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ConnectionError';
  }
}

/** The API answered with JSON that this version of the app cannot read. */
export class ResponseFormatError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ResponseFormatError';
  }
}

/** The same request can succeed later: after a sign-in, a delay, or an upgrade of the app or the server. */
const RETRYABLE_CODES: string[] = [
  'unauthorized',
  'company_suspended',
  'rate_limited',
  'route_not_found',
  'upgrade_required',
  'history_lost',
] satisfies ErrorCode[];
const REQUEST_TIMEOUT_STATUS = 408;

/** Returns true when sending the same request again cannot succeed. */
export function isFinalRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status < 500 && error.status !== REQUEST_TIMEOUT_STATUS && !RETRYABLE_CODES.includes(error.code);
}

/** Why a request failed, in a form that can be stored. */
export interface Failure {
  /** An API error code, or one of `CLIENT_FAILURE_CODES`. */
  code: string;
  message: string;
}

export const CLIENT_FAILURE_CODES = ['connection_failed', 'unreadable_response', 'app_error'] as const;

export function describeFailure(error: unknown): Failure {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof ApiError || error instanceof RefusalError) return { code: error.code, message };
  if (error instanceof ConnectionError) return { code: 'connection_failed', message };
  if (error instanceof ResponseFormatError) return { code: 'unreadable_response', message };
  return { code: 'app_error', message };
}
