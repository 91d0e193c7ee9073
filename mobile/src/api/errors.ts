/** The API itself answered with an error. */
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

const RETRYABLE_STATUSES = [401, 408, 429];

/** Returns true when sending the same request again cannot succeed. An unknown route can, after a server upgrade. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status) &&
    error.code !== 'route_not_found'
  );
}
