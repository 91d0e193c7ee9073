import { z } from 'zod';
import type { ErrorCode } from './errorCodes';

/** A refusal by a product rule. `message` is for developers; users see the translation of `code`. */
export class RefusalError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RefusalError';
    this.code = code;
  }
}

const HTTP_STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  account_deactivated: 401,
  company_suspended: 401,
  forbidden: 403,
  limited_access: 403,
  registration_closed: 403,
  not_found: 404,
  unknown_vehicle: 404,
  route_not_found: 404,
  edit_conflict: 409,
  already_signed_off: 409,
  vin_archived: 409,
  history_lost: 409,
  payload_too_large: 413,
  upgrade_required: 426,
  rate_limited: 429,
  internal_error: 500,
  media_unavailable: 503,
};

/** Returns 409 for a uniqueness conflict, and 422 for any other code without a status of its own. */
export function getHttpStatus(code: ErrorCode): number {
  return HTTP_STATUS_BY_CODE[code] ?? (code.endsWith('_in_use') ? 409 : 422);
}

/** `code` is any string, so that an app accepts codes from a newer server. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** Parses `value`, or throws a RefusalError that names each invalid field. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new RefusalError('invalid_request', problems.join('; '));
}
