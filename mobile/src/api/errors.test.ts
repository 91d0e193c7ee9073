import { expect, it } from 'vitest';
import { ApiError, ConnectionError, isFinalRefusal } from './errors';

it('treats a conflict as final', () => {
  expect(isFinalRefusal(new ApiError(409, 'edit_outdated', ''))).toBe(true);
});

it.each([
  [401, 'unauthorized'],
  [403, 'company_suspended'],
  [404, 'route_not_found'],
  [408, 'request_timeout'],
  [426, 'upgrade_required'],
  [429, 'rate_limited'],
  [503, 'internal_error'],
])('retries after %i %s', (status, code) => {
  expect(isFinalRefusal(new ApiError(status, code, ''))).toBe(false);
});

it('retries after a network failure', () => {
  expect(isFinalRefusal(new ConnectionError('timeout'))).toBe(false);
});
